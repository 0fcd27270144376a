import type { ContentPack } from '@traffic-law/api/content';
import { comparePacks, type PackChanges } from '@traffic-law/pack/changes';
import type { Sql } from '@traffic-law/pack/sql';
import { packFiles } from '../../platform/packFiles';

/** The little that is needed at launch; the changes themselves are in a file, since the old pack is removed. */
export interface ChangesNote {
  file: string;
  publishedAt: string;
  provisions: number;
  fines: number;
}

/** Null if the law is the same in both. */
export async function recordChanges(
  older: Sql,
  newer: Sql,
  { publishedAt }: ContentPack,
): Promise<ChangesNote | null> {
  const changes = await comparePacks(older, newer);
  if (changes.acts.length === 0) return null;
  const file = `changes-${Date.parse(publishedAt)}.json`;
  await packFiles.writeText(file, JSON.stringify(changes));
  return { file, publishedAt, provisions: changes.provisions.length, fines: changes.fines.length };
}

export async function readChanges({ file }: ChangesNote): Promise<PackChanges | null> {
  const text = await packFiles.readText(file);
  return text === null ? null : (JSON.parse(text) as PackChanges);
}
