import { getContents, type ProvisionHead } from '@traffic-law/pack/law';
import type { Storage } from '../../../storage.ts';
import { storedPacks } from '../../packs/collections.ts';
import { packBytes, readPack } from '../../packs/packFiles.ts';

let last: { packId: string; heads: ProvisionHead[] } | null = null;

/** The signs and markings in force, by the newest pack that has texts, which may be a draft. */
export async function readPictured({ store, files }: Storage): Promise<ProvisionHead[]> {
  const query = { where: { actsWithText: { gt: 0 } }, sort: { createdAt: 'desc' }, limit: 1 } as const;
  const [pack] = await store.collection(storedPacks).find(query);
  if (!pack) return [];
  if (last?.packId !== pack.id) {
    const { provisions } = await readPack(await packBytes(files, pack.id), (db) => getContents(db, 'pdr'));
    const heads = provisions.filter(
      ({ kind, inForce }) => inForce && (kind === 'sign' || kind === 'marking'),
    );
    last = { packId: pack.id, heads };
  }
  return last.heads;
}
