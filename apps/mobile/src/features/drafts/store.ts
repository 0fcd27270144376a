import { draftSchema, type Draft } from '@traffic-law/core/draft';
import { defineCollection } from '../../data/personal';

/** Drafts hold other people's data, so they never leave the device. */
export const drafts = defineCollection<Draft>({
  name: 'drafts',
  schema: draftSchema,
  synced: false,
  order: ({ updatedAt }) => updatedAt,
});
