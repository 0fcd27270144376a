import { parseRef } from '@traffic-law/core/ids';
import { listAllPenalties, summaryOf, type PartPenalties } from '../fines/index.ts';
import type { Sql } from '../sql/index.ts';
import type { FineChange, ProvisionChange } from './types.ts';

const summary = (part?: PartPenalties) => part && summaryOf(part);

/** The parts of changed provisions whose penalty, as a user reads it, is no longer the same. */
export async function compareFines(
  older: Sql,
  newer: Sql,
  changed: ProvisionChange[],
): Promise<FineChange[]> {
  if (changed.length === 0) return [];
  const partsIn = async (db: Sql) => new Map((await listAllPenalties(db)).map((part) => [part.ref, part]));
  const [olds, news] = await Promise.all([partsIn(older), partsIn(newer)]);
  const titles = new Map(changed.map(({ id, title }) => [id, title]));

  return [...new Set([...news.keys(), ...olds.keys()])].flatMap((ref) => {
    const [before, after] = [olds.get(ref), news.get(ref)];
    const title = titles.get(parseRef(ref).id);
    const citation = (after ?? before)?.citation;
    if (title === undefined || !citation || summary(before) === summary(after)) return [];
    return { ref, citation, title, before: before?.liabilities ?? null, after: after?.liabilities ?? null };
  });
}
