import type { Citation } from '@traffic-law/core/citation';
import { JSON_LIST, type Sql } from '../sql/index.ts';
import type { Catalogue } from './catalogue.ts';
import { NOT_IN_FORCE } from './schema.ts';

export interface CitedDocument {
  doc: number;
  part: string | null;
  /** Higher for the likelier; negative for one whose number only begins as typed. */
  likelihood: number;
}

const MOST_FOLLOWERS = 12;

/** The provisions that a citation may mean. Where it names an act outright, only that act's. */
export async function findCited(db: Sql, catalogue: Catalogue, citation: Citation): Promise<CitedDocument[]> {
  const { readings, kind, act, firm } = citation;
  const [first] = readings;
  if (!first) return [];
  const rows = await db.query<{ number: string; doc: number }>(
    `SELECT number, doc FROM search_numbers WHERE number IN ${JSON_LIST}
     UNION SELECT number, doc FROM search_numbers WHERE number > ? AND number < ? ORDER BY doc`,
    // What follows 122 with a hyphen or a dot: 122-1, or 8.7.3 under 8.7.
    [JSON.stringify(readings.map(({ number }) => number)), `${first.number}-`, `${first.number}/`],
  );

  const pictured = kind === 'sign' || kind === 'marking';
  const cited = rows.flatMap(({ number, doc }): CitedDocument[] => {
    const shelf = catalogue.shelf(doc);
    const actRank = act?.actIds.indexOf(shelf.actId) ?? -1;
    const rank = readings.findIndex((reading) => reading.number === number);
    if ((act?.explicit && actRank < 0) || (pictured && shelf.kind !== kind)) return [];
    if (rank < 0)
      return firm && !first.part ? [{ doc, part: null, likelihood: catalogue.prior(doc) - 2 }] : [];

    const isPicture = shelf.kind === 'sign' || shelf.kind === 'marking';
    const likelihood =
      // The number as typed comes first. Between guesses, as for «130 1», what is more sought decides.
      (rank ? 2 - rank * 0.15 : 4) +
      (actRank < 0 ? 0 : 4 - Math.min(actRank, 3) * 0.2) +
      // «Кримінальний кодекс» is not the procedural one, even where its article is repealed.
      (act?.inFull?.includes(shelf.actId) ? 2.5 : 0) +
      (shelf.kind === kind ? 1 : isPicture ? -0.15 : 0) +
      (catalogue.has(doc, NOT_IN_FORCE) ? 0 : 1 + catalogue.prior(doc));
    return [{ doc, part: readings[rank]?.part ?? null, likelihood }];
  });
  cited.sort((a, b) => b.likelihood - a.likelihood);
  const distinct = cited.filter(({ doc }, at) => cited.findIndex((other) => other.doc === doc) === at);
  return distinct.slice(0, distinct.filter(({ likelihood }) => likelihood >= 0).length + MOST_FOLLOWERS);
}
