import { listJobs, runJob } from '@traffic-law/api/staff';
import { notFound, Refusal } from '../../http/refusal.ts';
import { defineResource } from '../../resource.ts';

export const jobs = defineResource({
  setup({ routes, jobs: scheduler, inBackground }) {
    routes.staff(listJobs, async () => {
      const data = await scheduler.statuses();
      return { data, total: data.length };
    });

    routes.staff(runJob, async ({ id }, { audit }) => {
      const job = (await scheduler.statuses()).find((status) => status.id === id);
      if (!job) throw notFound('job');
      if (job.running) throw new Refusal(409, 'job-running', 'The job is already running');
      await audit('job.run', id);
      inBackground(() => scheduler.run(id));
      return { id };
    });
  },
});
