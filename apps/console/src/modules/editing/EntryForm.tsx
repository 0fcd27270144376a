import { Alert, AlertTitle, Box, Button } from '@mui/material';
import {
  entryEndpoints,
  entryIdSchema,
  SAVE_TIMEOUT_MS,
  type Entry,
  type EntryKind,
} from '@traffic-law/api/editing';
import { useState, type ComponentType } from 'react';
import {
  Form,
  ListButton,
  Loading,
  TextInput,
  Title,
  useNotify,
  useRecordContext,
  useRedirect,
  useRefresh,
} from 'react-admin';
import { useFormContext, type FieldValues } from 'react-hook-form';
import { staffApi } from '../../api/staffApi.ts';
import { validateBy } from '../../api/validation.ts';
import { withUsedLabels } from './FabulaFields.tsx';
import { Origin } from './Origin.tsx';
import { Revert } from './Revert.tsx';
import { withoutBlanks } from './withoutBlanks.ts';

const validId = validateBy(entryIdSchema, 'Лише малі латинські літери, цифри й дефіси');

/** A refusal stays beside the form, with everything that was typed. */
function Save({ kind, entry }: { kind: EntryKind; entry?: Entry }) {
  const { handleSubmit, reset, formState } = useFormContext();
  const [fault, setFault] = useState<string | null>(null);
  const [notify, refresh, redirect] = [useNotify(), useRefresh(), useRedirect()];

  async function save(values: FieldValues) {
    const fields = withoutBlanks(kind === 'fabulas' ? withUsedLabels(values) : values);
    const input = { id: entry?.id ?? (values.id as string), fields, editedAt: entry?.editedAt ?? null };
    setFault(null);
    try {
      await staffApi.call(entryEndpoints(kind)[entry ? 'save' : 'create'], input, {
        timeoutMs: SAVE_TIMEOUT_MS,
      });
    } catch (error) {
      return setFault((error as Error).message);
    }
    reset(values);
    notify('Збережено. Правка увійде до наступної чернетки.', { type: 'success' });
    if (entry) refresh();
    else redirect('edit', kind, input.id);
  }

  return (
    <Box sx={{ position: 'sticky', bottom: 0, zIndex: 2, py: 2, bgcolor: 'background.default' }}>
      {fault && (
        <Alert severity="error" sx={{ mb: 2, overflowWrap: 'anywhere' }}>
          <AlertTitle>Не збережено</AlertTitle>
          {fault}
        </Alert>
      )}
      <Button
        type="submit"
        variant="contained"
        size="large"
        disabled={formState.isSubmitting}
        onClick={handleSubmit(save)}
      >
        {formState.isSubmitting ? 'Звіряємо з текстами законів…' : 'Перевірити й зберегти'}
      </Button>
    </Box>
  );
}

interface EntryFormProps {
  kind: EntryKind;
  label: string;
  Fields: ComponentType;
  isNew?: boolean;
}

export function EntryForm({ kind, label, Fields, isNew }: EntryFormProps) {
  const record = useRecordContext<Entry>();
  const entry = isNew ? undefined : record;
  // Until the entry comes, the record is the list's row.
  if (!isNew && !entry?.fields) return <Loading />;

  return (
    <Box sx={{ maxWidth: 900, py: 2 }}>
      <Title title={label} />
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 2, mb: 2 }}>
        <ListButton />
        {entry && <b>{entry.id}</b>}
        {entry && <Origin {...entry} />}
        {entry && entry.origin !== 'file' && <Revert kind={kind} entry={entry} />}
      </Box>
      {entry?.warnings.map((warning) => (
        <Alert key={warning} severity="warning" sx={{ mb: 2 }}>
          {warning}
        </Alert>
      ))}
      <Form key={entry?.editedAt} record={entry?.fields ?? {}} warnWhenUnsavedChanges>
        {isNew && <TextInput source="id" label="Ідентифікатор" validate={validId} />}
        <Fields />
        <Save kind={kind} entry={entry} />
      </Form>
    </Box>
  );
}
