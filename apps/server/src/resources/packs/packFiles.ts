import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { addAbortSignal } from 'node:stream';
import { constants, createBrotliCompress } from 'node:zlib';
import { readPackInfo } from '@traffic-law/pack/manifest';
import type { Sql } from '@traffic-law/pack/sql';
import Database from 'better-sqlite3';
import type { Storage } from '../../storage.ts';
import { withLease } from '../../store/index.ts';
import { storedPacks, type StoredPack } from './collections.ts';

export const packKey = (checksum: string): string => `packs/${checksum}.db`;
export const compressedKey = (checksum: string): string => `${packKey(checksum)}.br`;

/** Opens a copy in memory for as long as `read` takes. */
export async function readPack<Result>(bytes: Buffer, read: (db: Sql) => Promise<Result>): Promise<Result> {
  const db = new Database(bytes, { readonly: true });
  try {
    return await read({
      query: async <Row>(sql: string, args: readonly unknown[] = []) => db.prepare(sql).all(...args) as Row[],
    });
  } finally {
    db.close();
  }
}

/** Rejects for bytes that are no pack of this format. */
export async function describePack(bytes: Buffer): Promise<StoredPack> {
  return {
    id: createHash('sha256').update(bytes).digest('hex'),
    ...(await readPack(bytes, readPackInfo)),
    sizeBytes: bytes.length,
    createdAt: new Date().toISOString(),
  };
}

/** The file goes first, so that no record names a file that is missing. */
export async function storePack({ store, files }: Storage, pack: StoredPack, bytes: Buffer): Promise<void> {
  if (!(await files.has(packKey(pack.id)))) await files.put(packKey(pack.id), bytes);
  await store.collection(storedPacks).insert(pack);
}

/** Takes seconds, so nothing waits for it: until it is done, the plain file is served. */
export async function compressPack(
  { store, files }: Storage,
  checksum: string,
  stop: AbortSignal,
): Promise<void> {
  await withLease(store, `compress:${checksum}`, async () => {
    if (await files.has(compressedKey(checksum))) return;
    const bytes = await files.get(packKey(checksum));
    if (!bytes) throw new Error(`The file of pack ${checksum} is missing`);
    // The highest quality takes ten times as long for a tenth less.
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
    const compressor = addAbortSignal(stop, createBrotliCompress({ params }));
    await files.put(compressedKey(checksum), await buffer(compressor.end(bytes)));
  });
}
