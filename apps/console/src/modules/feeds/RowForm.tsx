import { Box, Typography } from '@mui/material';
import type { FeedRow } from '@traffic-law/api/feeds';
import {
  BooleanInput,
  Create,
  DeleteWithConfirmButton,
  Edit,
  SaveButton,
  SimpleForm,
  Toolbar,
  useRecordContext,
} from 'react-admin';
import { Moment } from '../../ui/Moment.tsx';
import { useFeedView } from './feedViews.ts';
import { RowInput } from './RowInput.tsx';

/** Only what was changed is sent: the source may have moved on since the form was opened. */
function changesOf({ values, hidden }: FeedRow, options?: { previousData?: FeedRow }) {
  const before = options?.previousData?.values ?? {};
  const changed = Object.entries(values).filter(([name, value]) => (value ?? '') !== (before[name] ?? ''));
  return { values: Object.fromEntries(changed), hidden };
}

function Buttons() {
  const { correction, source } = useRecordContext<FeedRow>() ?? {};
  return (
    <Toolbar sx={{ justifyContent: 'space-between' }}>
      <SaveButton />
      {correction && (
        <DeleteWithConfirmButton
          label={source ? 'Скасувати виправлення' : 'Видалити'}
          confirmTitle={source ? 'Скасувати виправлення?' : 'Видалити рядок?'}
          confirmContent={
            source ? 'Застосунок знову показуватиме дані джерела.' : 'Рядок зникне із застосунку.'
          }
          successMessage={source ? 'Виправлення скасовано' : 'Рядок видалено'}
          mutationMode="pessimistic"
        />
      )}
    </Toolbar>
  );
}

function RowForm() {
  const { fields, advice } = useFeedView();
  const row = useRecordContext<FeedRow>();
  return (
    <SimpleForm toolbar={<Buttons />} warnWhenUnsavedChanges>
      <Typography sx={{ mb: 2, maxWidth: 720, color: 'text.secondary' }}>
        {advice}{' '}
        {row?.correction && (
          <>
            Остання зміна: {row.correction.by}, <Moment at={row.correction.at} />.
          </>
        )}
      </Typography>
      <Box
        sx={{
          display: 'grid',
          columnGap: 2,
          gridTemplateColumns: { md: '1fr 1fr' },
          width: 1,
          maxWidth: 720,
        }}
      >
        {fields.map((field) => (
          <RowInput key={field.name} field={field} />
        ))}
      </Box>
      {row?.id && <BooleanInput source="hidden" label="Приховати в застосунку" />}
    </SimpleForm>
  );
}

export const RowEdit = () => (
  <Edit
    title="Виправлення"
    mutationMode="pessimistic"
    transform={changesOf}
    queryOptions={{ refetchOnWindowFocus: false }}
  >
    <RowForm />
  </Edit>
);

export const RowCreate = () => (
  <Create title="Новий рядок" redirect="list" transform={changesOf}>
    <RowForm />
  </Create>
);
