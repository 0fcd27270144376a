import { Button, Chip, Typography } from '@mui/material';
import { runJob, type JobStatus } from '@traffic-law/api/staff';
import { useContext } from 'react';
import { DataTable, List } from 'react-admin';
import { staffApi } from '../../api/staffApi.ts';
import { useStaffAction } from '../../api/useStaffAction.ts';
import { Moment } from '../../ui/Moment.tsx';
import { Names } from '../Names.ts';

const Column = DataTable.Col<JobStatus>;

function State({ running, lastSuccessAt, lastErrorAt }: JobStatus) {
  if (running) return <Chip color="warning" label="Виконується" />;
  if (lastErrorAt && lastErrorAt > (lastSuccessAt ?? '')) return <Chip color="error" label="Збій" />;
  return lastSuccessAt ? <Chip color="success" label="Гаразд" /> : <Chip label="Ще не запускалося" />;
}

const Run = ({ at, text }: { at: string | null; text: string | null }) => (
  <>
    <Moment at={at} />
    <Typography
      variant="body2"
      sx={{ color: 'text.secondary', overflowWrap: 'anywhere', whiteSpace: 'pre-wrap' }}
    >
      {text}
    </Typography>
  </>
);

function RunButton({ id, running }: JobStatus) {
  const { run, pending } = useStaffAction();
  const start = () => run(() => staffApi.call(runJob, { id }), 'Завдання запущено');
  return (
    <Button onClick={start} disabled={running || pending}>
      Запустити
    </Button>
  );
}

export function JobList() {
  const { jobs } = useContext(Names);
  return (
    <List actions={false} pagination={false} queryOptions={{ refetchInterval: 3000 }}>
      <DataTable bulkActionButtons={false} rowClick={false}>
        <Column label="Завдання" render={({ id }) => jobs[id] ?? id} />
        <Column label="Стан" render={(job) => <State {...job} />} />
        <Column
          label="Останній успіх"
          render={(job) => <Run at={job.lastSuccessAt} text={job.lastResult} />}
        />
        <Column label="Остання помилка" render={(job) => <Run at={job.lastErrorAt} text={job.lastError} />} />
        <Column
          label="Наступний запуск"
          render={({ nextRunAt }) => (nextRunAt ? <Moment at={nextRunAt} /> : 'Лише вручну')}
        />
        <Column label="Дія" render={(job) => <RunButton {...job} />} />
      </DataTable>
    </List>
  );
}
