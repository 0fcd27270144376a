import { parseRef } from '@traffic-law/core/ids';
import { getOffence, getProvisionPenalties, type Offence, type PartPenalties } from '@traffic-law/pack/fines';
import {
  isExtra,
  openSearch,
  type Answer,
  type Hit,
  type Match,
  type SearchCollection,
} from '@traffic-law/pack/search';
import type { Sql } from '@traffic-law/pack/sql';
import { arrange } from './arrange';

export interface Result extends Hit {
  /** Those of the part that is shown, or of the article's only part. */
  penalties: PartPenalties | null;
  /** The article has several penalties, and the query points at none. */
  penaltiesByPart: boolean;
  offence: Offence | null;
}

export interface Results {
  query: string;
  collection: SearchCollection | null;
  answer: Answer;
  /** Those of the first screen, by document. The rest are read once typing pauses. */
  ready: Map<number, Result>;
}

const FIRST_SCREEN = 3;

async function withPenalties(db: Sql, hit: Hit): Promise<Result> {
  const all = hit.punishes && hit.inForce && !isExtra(hit) ? await getProvisionPenalties(db, hit.id) : [];
  const own = all.find(({ ref }) => (hit.part ? parseRef(ref).part === hit.part : all.length === 1));
  return {
    ...hit,
    penalties: own ?? null,
    penaltiesByPart: !own && !hit.part && all.length > 1,
    offence: hit.kind === 'offence' ? await getOffence(db, hit.id) : null,
  };
}

export const readResults = async (db: Sql, answer: Answer, matches: readonly Match[]): Promise<Result[]> =>
  Promise.all((await answer.describe(matches)).map((hit) => withPenalties(db, hit)));

export async function search(db: Sql, query: string, collection: SearchCollection | null): Promise<Results> {
  const answer = await (await openSearch(db)).find(query, collection ?? undefined);
  const first = arrange(answer, []).flatMap((line) => (line.type === 'hit' ? line.match : []));
  const ready = await readResults(db, answer, first.slice(0, FIRST_SCREEN));
  return { query, collection, answer, ready: new Map(ready.map((result) => [result.doc, result])) };
}
