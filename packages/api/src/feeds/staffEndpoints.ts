import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';
import { byIdSchema, defineList, STAFF_API } from '../staff/index.ts';

export type FeedName = 'border' | 'cameras';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
/** Also the most rows that one file may hold. */
export const MAX_CORRECTIONS = 5000;

/** Fields of the feed's entry schema, against which the server checks the whole row. */
const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]));
export type FeedValues = z.infer<typeof valuesSchema>;

const feedRowSchema = z.object({
  id: z.string(),
  /** As the app shows them. */
  values: valuesSchema,
  /** As last read; null for a row that staff added. */
  source: valuesSchema.nullable(),
  hidden: z.boolean(),
  correction: z.object({ fields: z.array(z.string()), at: z.string(), by: z.string() }).nullable(),
});
export type FeedRow = z.infer<typeof feedRowSchema>;

export function feedEndpoints(feed: FeedName) {
  const path = `${STAFF_API}/${feed}`;
  const one = { path: `${path}/:id`, request: byIdSchema };
  return {
    list: defineList(feed, {
      row: feedRowSchema,
      sortable: ['id'],
      filters: { q: z.string().max(200).optional(), corrected: z.stringbool().optional() },
    }),
    get: defineEndpoint({ method: 'GET', ...one, reply: feedRowSchema }),
    add: defineEndpoint({
      method: 'POST',
      path,
      request: z.object({ values: valuesSchema }),
      reply: feedRowSchema,
    }),
    /** Takes only the changed fields, so that a form left open does not pin the figures that it was opened with. */
    correct: defineEndpoint({
      method: 'PUT',
      path: one.path,
      request: byIdSchema.extend({ values: valuesSchema.default({}), hidden: z.boolean().optional() }),
      reply: feedRowSchema,
    }),
    revert: defineEndpoint({ method: 'DELETE', ...one, reply: byIdSchema }),
    /** A CSV or XLSX file: all of its rows, or none. */
    import: defineEndpoint({
      method: 'POST',
      path: `${path}/imports`,
      request: z.object({}),
      reply: z.object({
        added: z.int(),
        changed: z.int(),
        same: z.int(),
        ignoredColumns: z.array(z.string()),
      }),
    }),
  };
}
