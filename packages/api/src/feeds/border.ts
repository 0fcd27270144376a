import { NEIGHBOURS } from '@traffic-law/core/border';
import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';

const count = z.int().min(0).max(100_000).nullable();

/** What a source, a member of staff or an imported row says of a crossing. */
export const borderEntrySchema = z.object({
  name: z.string().trim().min(1).max(200),
  neighbour: z.enum(NEIGHBOURS),
  closed: z.boolean(),
  carsBarred: z.boolean(),
  cars: count,
  carsPerHour: count,
  lorries: count,
  /** When the vehicles were counted; null where nobody has. */
  countedAt: z.iso.datetime().nullable(),
});
export type BorderEntry = z.infer<typeof borderEntrySchema>;

const lorryQueueSchema = z.object({
  /** Which lorries it is for, in the source's words. */
  title: z.string(),
  vehicles: count,
  waitMinutes: z.int().min(0).nullable(),
  paused: z.boolean(),
});
export type LorryQueue = z.infer<typeof lorryQueueSchema>;

const dated = { updatedAt: z.iso.datetime(), monthOnly: z.boolean() };

const borderPointSchema = z.object({
  id: z.string(),
  ...borderEntrySchema.shape,
  /** Cars and lorries together. */
  vehiclesWaiting: z.int().nullable(),
  /** An estimate, and for cars only. */
  waitMinutes: z.int().nullable(),
  ...dated,
  /** Staff, not the source, gave some of this. */
  corrected: z.boolean(),
  /** єЧерга's virtual queues, which are not the lorries that stand at the crossing. */
  eQueue: z.object({ ...dated, queues: z.array(lorryQueueSchema) }).nullable(),
});
export type BorderPoint = z.infer<typeof borderPointSchema>;

export const getBorder = defineEndpoint({
  method: 'GET',
  path: '/border',
  request: z.object({}),
  reply: z.array(borderPointSchema),
});
