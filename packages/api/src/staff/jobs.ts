import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';
import { byIdSchema, defineList, STAFF_API } from './lists.ts';

const jobStatusSchema = z.object({
  id: z.string(),
  running: z.boolean(),
  /** Null while the job runs only on request. */
  nextRunAt: z.string().nullable(),
  lastSuccessAt: z.string().nullable(),
  lastResult: z.string().nullable(),
  lastErrorAt: z.string().nullable(),
  lastError: z.string().nullable(),
});
export type JobStatus = z.infer<typeof jobStatusSchema>;

export const listJobs = defineList('jobs', { row: jobStatusSchema, sortable: ['id'], filters: {} });

/** Answers once the job has started. */
export const runJob = defineEndpoint({
  method: 'POST',
  path: `${STAFF_API}/jobs/:id/runs`,
  request: byIdSchema,
  reply: byIdSchema,
});
