import { Alert, Button, Stack } from '@mui/material';
import { runJob, type JobStatus } from '@traffic-law/api/staff';
import { useContext, useEffect } from 'react';
import { useGetList, useListContext } from 'react-admin';
import { staffApi } from '../../api/staffApi.ts';
import { useStaffAction } from '../../api/useStaffAction.ts';
import { Moment } from '../../ui/Moment.tsx';
import { Names } from '../Names.ts';
import { useFeedView } from './feedViews.ts';

function Health({ id, running, lastSuccessAt, lastResult, lastErrorAt, lastError }: JobStatus) {
  const { jobs } = useContext(Names);
  const { run, pending } = useStaffAction();
  const { refetch } = useListContext();
  useEffect(() => void (lastSuccessAt && refetch()), [lastSuccessAt, refetch]);

  const failed = (lastErrorAt ?? '') > (lastSuccessAt ?? '');
  const read = () => run(() => staffApi.call(runJob, { id }), 'Читаємо джерело');
  return (
    <Alert
      severity={failed ? 'error' : lastSuccessAt ? 'success' : 'info'}
      sx={{ overflowWrap: 'anywhere' }}
      action={
        <Button
          color="inherit"
          size="small"
          onClick={read}
          disabled={running || pending}
          sx={{ whiteSpace: 'nowrap' }}
        >
          Прочитати зараз
        </Button>
      }
    >
      <b>{jobs[id]}.</b>{' '}
      {failed && (
        <>
          Збій <Moment at={lastErrorAt} />: {lastError}. Застосунок показує останні справні дані.{' '}
        </>
      )}
      {lastSuccessAt ? (
        <>
          Прочитано <Moment at={lastSuccessAt} />. {lastResult}
        </>
      ) : (
        'Джерело ще не прочитано.'
      )}
    </Alert>
  );
}

/** How the last reading of each of the feed's sources went. */
export function SourceHealth() {
  const { jobs, setting } = useFeedView();
  const { data } = useGetList<JobStatus>('jobs', {}, { refetchInterval: 3000 });
  if (!data) return null;
  return (
    <Stack spacing={1} sx={{ p: 1 }}>
      {!data.some(({ id }) => id === jobs[0]) && (
        <Alert severity="warning">
          Дані не оновлюються: на сервері не задано адресу джерела ({setting}).
        </Alert>
      )}
      {data.map((job) => jobs.includes(job.id) && <Health key={job.id} {...job} />)}
    </Stack>
  );
}
