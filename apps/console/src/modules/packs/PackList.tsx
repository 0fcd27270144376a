import { Alert, Button } from '@mui/material';
import { DRAFT_JOB, type PackRow } from '@traffic-law/api/packs';
import { runJob, type JobStatus } from '@traffic-law/api/staff';
import { DataTable, List, TopToolbar, useGetList } from 'react-admin';
import { staffApi } from '../../api/staffApi.ts';
import { useStaffAction } from '../../api/useStaffAction.ts';
import { Empty } from '../../ui/Empty.tsx';
import { Moment, MomentField } from '../../ui/Moment.tsx';
import { StateChip } from './StateChip.tsx';

const Column = DataTable.Col<PackRow>;
const LIVE = { refetchInterval: 2000 };

function LastBuild({ running, lastSuccessAt, lastResult, lastErrorAt, lastError }: JobStatus) {
  if (running) return <Alert severity="info">Збираємо чернетку. Вона з’явиться в списку.</Alert>;
  if (lastErrorAt && lastErrorAt > (lastSuccessAt ?? '')) {
    return <Alert severity="error">Чернетку не зібрано: {lastError}</Alert>;
  }
  return (
    lastResult && (
      <Alert severity="success">
        Останнє збирання, <Moment at={lastSuccessAt} />: {lastResult}
      </Alert>
    )
  );
}

function Building() {
  const job = useGetList<JobStatus>('jobs', {}, LIVE).data?.find(({ id }) => id === DRAFT_JOB);
  const { run, pending } = useStaffAction();
  const start = () => run(() => staffApi.call(runJob, { id: DRAFT_JOB }), 'Збирання розпочато');
  return (
    <TopToolbar
      sx={{
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-start',
        whiteSpace: 'normal',
        gap: 2,
        py: 2,
        flex: 1,
      }}
    >
      <Button variant="contained" onClick={start} disabled={pending || job?.running}>
        Зібрати чернетку
      </Button>
      {job && <LastBuild {...job} />}
    </TopToolbar>
  );
}

export const PackList = () => (
  <List
    actions={<Building />}
    sort={{ field: 'createdAt', order: 'DESC' }}
    perPage={25}
    empty={false}
    queryOptions={LIVE}
  >
    <DataTable
      bulkActionButtons={false}
      rowClick="show"
      empty={<Empty>Пакетів ще немає. Зберіть чернетку.</Empty>}
    >
      <Column label="Версія" sx={{ whiteSpace: 'nowrap' }} render={({ version }) => version} />
      <Column label="Стан" render={({ state }) => <StateChip state={state} />} />
      <Column source="createdAt" label="Зібрано" field={MomentField} />
      <Column label="Актів із текстом" render={({ actsWithText }) => actsWithText} />
      <Column label="Розмір" render={({ sizeBytes }) => `${Math.ceil(sizeBytes / 1e6)} МБ`} />
      <Column label="Опубліковано" render={({ publishedAt }) => <Moment at={publishedAt} />} />
      <Column
        label="Ким"
        render={({ publishedAt, publishedBy }) =>
          publishedBy ?? (publishedAt ? 'Сервером під час запуску' : '—')
        }
      />
    </DataTable>
  </List>
);
