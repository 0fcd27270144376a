import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';
import { checksumSchema } from '../content/index.ts';
import { defineList, STAFF_API } from '../staff/index.ts';
import { packDetailsSchema, packRowSchema, passageSchema } from './schemas.ts';

/** The job that builds a draft from the server's texts, pictures and edits. */
export const DRAFT_JOB = 'draft';

const byChecksum = z.object({ id: checksumSchema });

export const listPacks = defineList('packs', { row: packRowSchema, sortable: ['createdAt'], filters: {} });

export const getPack = defineEndpoint({
  method: 'GET',
  path: `${STAFF_API}/packs/:id`,
  request: byChecksum,
  reply: packDetailsSchema,
});

export const getProvisionChange = defineEndpoint({
  method: 'GET',
  path: `${STAFF_API}/packs/:id/change`,
  request: byChecksum.extend({ provision: z.string().max(200) }),
  reply: z.array(passageSchema),
});

/** Publishes a draft, or a former pack anew. */
export const publishPack = defineEndpoint({
  method: 'POST',
  path: `${STAFF_API}/packs/:id/releases`,
  request: byChecksum.extend({
    /** The published pack that this one was compared with, so that nobody confirms changes they have not seen. */
    against: checksumSchema.nullable(),
    acceptLosses: z.boolean().default(false),
  }),
  reply: packRowSchema,
});
