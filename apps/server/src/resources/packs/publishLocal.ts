import { readFile } from 'node:fs/promises';
import type { Services } from '../../resource.ts';
import { releases } from './collections.ts';
import { describePack, storePack } from './packFiles.ts';
import { findPublished, publish } from './releases.ts';

/** Publishes a local build once: a restart never undoes what staff published or rolled back since. */
export async function publishLocal(services: Services, file: string): Promise<void> {
  const { store, log } = services;
  const bytes = await readFile(file);
  const pack = await describePack(bytes);
  if ((await store.collection(releases).count({ packId: pack.id })) > 0) return;
  const current = await findPublished(store);
  if (current && current.pack.actsWithText > 0 && pack.actsWithText === 0) {
    log.warn(`The local pack has no legal texts, so ${current.pack.version} stays published`);
    return;
  }
  await storePack(services, pack, bytes);
  await publish(store, pack.id, null);
  log.info(`Published the local pack ${pack.version}`);
}
