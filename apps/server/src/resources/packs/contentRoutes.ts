import { checksumSchema, latestPack } from '@traffic-law/api/content';
import { sendFile } from '../../files/index.ts';
import { notFound, Refusal } from '../../http/refusal.ts';
import type { Services } from '../../resource.ts';
import { releases } from './collections.ts';
import type { Latest } from './latest.ts';
import { compressedKey, packKey } from './packFiles.ts';

const contentType = 'application/octet-stream';

export function addContentRoutes({ routes, store, files }: Services, latest: Latest): void {
  routes.router.get(latestPack.path, async (ctx) => {
    const json = await latest.json();
    if (!json) throw new Refusal(404, 'no-pack', 'No pack is published yet');
    ctx.set('Cache-Control', 'no-cache');
    ctx.set('Content-Type', 'application/json; charset=utf-8');
    ctx.body = json;
  });

  routes.router.get('/content/packs/:checksum.db', async (ctx) => {
    const packId = checksumSchema.safeParse(ctx.params.checksum).data;
    // A draft is not for the public, even for one who knows its checksum.
    if (!packId || (await store.collection(releases).count({ packId })) === 0) throw notFound('pack');
    ctx.vary('Accept-Encoding');
    // The app keeps its own copy, and a damaged download must not be replayed from a cache.
    ctx.set('Cache-Control', 'no-store');
    const sent =
      (ctx.acceptsEncodings('br') &&
        (await sendFile(ctx, files, compressedKey(packId), { contentType, contentEncoding: 'br' }))) ||
      (await sendFile(ctx, files, packKey(packId), { contentType }));
    if (!sent) throw notFound('pack');
  });
}
