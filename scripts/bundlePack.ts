import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { contentPackSchema, type ContentPack } from '@traffic-law/api/content';
import { packFaults, refuseIfAny } from '../apps/mobile/config/storeFaults.ts';
import { describePack } from '../apps/server/src/resources/packs/packFiles.ts';
import { root } from './run.ts';

/** Puts a pack where a phone build takes it from. It counts as published now, so it wins over the server's earlier ones. */
export async function bundlePack(
  file: string,
  { forStore = false, folder = join(root, 'apps/mobile/assets/pack') } = {},
): Promise<ContentPack> {
  const bytes = await readFile(file);
  const { id, createdAt, ...info } = await describePack(bytes);
  const manifest = contentPackSchema.parse({ ...info, checksum: id, publishedAt: createdAt, url: '' });
  if (forStore) refuseIfAny(packFaults(manifest));
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, 'pack.db'), bytes);
  await writeFile(join(folder, 'manifest.json'), `${JSON.stringify(manifest, null, 2)}\n`);
  return manifest;
}
