import { createHash } from 'node:crypto';
import {
  BATCH_BYTES,
  createSpace,
  deleteSpace,
  pullRecords,
  pushRecords,
  RECORD_BYTES,
} from '@traffic-law/api/sync';
import { z } from 'zod';
import { addressOf } from '../../http/limits.ts';
import { defineResource } from '../../resource.ts';
import { sealedRecords, spaces } from './collections.ts';
import { createSpaceLog } from './spaceLog.ts';

const HOUR_MS = 3_600_000;
/** A mobile operator puts many people behind one address. */
const NEW_SPACES = { name: 'sync-spaces', max: 60, windowMs: HOUR_MS };
const PUSHES = { name: 'sync-pushes', max: 5000, windowMs: HOUR_MS };
/** A full batch, one more record of the largest size, and the keys of all. */
const PUSH_BYTES = BATCH_BYTES + RECORD_BYTES + 64 * 1024;

const idOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export const sync = defineResource({
  settings: z.object({ SYNC_SPACE_MB: z.coerce.number().positive().default(50) }),
  collections: [spaces, sealedRecords],
  setup({ routes, store, limits }, { SYNC_SPACE_MB }) {
    const log = createSpaceLog(store, Math.round(SYNC_SPACE_MB * 1024 * 1024));

    routes.public(createSpace, async ({ token }, { ctx }) => {
      await limits.take(NEW_SPACES, addressOf(ctx));
      await log.create(idOf(token));
      return {};
    });

    routes.public(deleteSpace, async ({ token }) => {
      await log.remove(idOf(token));
      return {};
    });

    routes.public(pullRecords, ({ token, cursor }) => log.pull(idOf(token), cursor));

    routes.public(
      pushRecords,
      async ({ token, cursor, records }) => {
        await limits.take(PUSHES, idOf(token));
        return log.push(idOf(token), cursor, records);
      },
      { maxBodyBytes: PUSH_BYTES },
    );
  },
});
