import type { Comparison } from '@traffic-law/api/packs';
import { comparePacks, findLosses, type FineChange, type PackChanges } from '@traffic-law/pack/changes';
import { summaryOf } from '@traffic-law/pack/fines';
import type { FileStore } from '../../files/index.ts';
import type { StoredPack } from './collections.ts';
import { readJsonFile, writeJsonFile } from './jsonFile.ts';
import { changesKey, packBytes, readPack } from './packFiles.ts';

/** Packs never change, so each pair is compared once. */
export async function changesBetween(files: FileStore, older: string, newer: string): Promise<PackChanges> {
  const known = await readJsonFile<PackChanges>(files, changesKey(newer, older));
  if (known) return known;
  const [before, after] = await Promise.all([packBytes(files, older), packBytes(files, newer)]);
  const changes = await readPack(before, (from) => readPack(after, (to) => comparePacks(from, to)));
  await writeJsonFile(files, changesKey(newer, older), changes);
  return changes;
}

const inWords = (liabilities: FineChange['after']) => liabilities && summaryOf({ liabilities });

export const presentChanges = (against: StoredPack, changes: PackChanges): Comparison => ({
  ...changes,
  against,
  losses: findLosses(changes),
  fines: changes.fines.map((fine) => ({ ...fine, before: inWords(fine.before), after: inWords(fine.after) })),
});
