import { parseRef, type ProvisionId } from '@traffic-law/core/ids';
import { getProvisionPenalties, summaryOf, type PartPenalties } from '../fines/index.ts';
import { getProvision } from '../law/index.ts';
import type { Sql } from '../sql/index.ts';
import { paragraphKey } from './spelling.ts';
import type { FineChange, ProvisionChange } from './types.ts';

interface Part extends PartPenalties {
  disposition: string;
}

async function readParts(db: Sql, id: ProvisionId): Promise<Part[]> {
  const parts = await getProvisionPenalties(db, id);
  const blocks = (parts.length > 0 && (await getProvision(db, id))?.blocks) || [];
  return parts.map((penalties) => {
    const own = blocks.filter(({ kind, part }) => kind === 'text' && part === parseRef(penalties.ref).part);
    return { ...penalties, disposition: paragraphKey(own.map(({ text }) => text).join('')) };
  });
}

/** A new part shifts the numbers after it, so parts are paired by their words first, and only the rest by number. */
function pair(olds: Part[], news: Part[]): [Part | undefined, Part | undefined][] {
  const unpaired = new Set(olds);
  const earlier = new Map<Part, Part>();
  for (const field of ['disposition', 'ref'] as const) {
    for (const part of news.filter((each) => !earlier.has(each))) {
      const old = [...unpaired].find((each) => each[field] === part[field]);
      if (old && unpaired.delete(old)) earlier.set(part, old);
    }
  }
  return [
    ...news.map((part): [Part | undefined, Part] => [earlier.get(part), part]),
    ...[...unpaired].map((old): [Part, undefined] => [old, undefined]),
  ];
}

const summary = (part?: Part) => part && summaryOf(part);

/** The parts of changed provisions whose penalty, as a user reads it, is no longer the same. */
export async function compareFines(
  older: Sql,
  newer: Sql,
  changed: ProvisionChange[],
): Promise<FineChange[]> {
  const fines: FineChange[] = [];
  for (const { id, title } of changed) {
    for (const [before, after] of pair(await readParts(older, id), await readParts(newer, id))) {
      const part = after ?? before;
      if (!part || summary(before) === summary(after)) continue;
      const { ref, citation } = part;
      fines.push({
        ref,
        citation,
        title,
        before: before?.liabilities ?? null,
        after: after?.liabilities ?? null,
      });
    }
  }
  return fines;
}
