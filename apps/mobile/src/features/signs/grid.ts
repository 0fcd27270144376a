import { filterBy, fold } from '@traffic-law/core/text';
import type { Sign, SignGroup } from '@traffic-law/pack/signs';

export type GridLine = { group: SignGroup } | { signs: Sign[] };

/** A code matches from its start, typed with a comma or a space for the dot; words match anywhere in the name. */
export function filterSigns(signs: readonly Sign[], typed: string): Sign[] {
  const code =
    /\d[\d.,\s]*/
      .exec(typed)?.[0]
      .trim()
      .replace(/[.,\s]+/g, '.') ?? '';
  const named = filterBy(typed.replace(/\d[\d.,\s]*|знак\S*|розмітк\S*/gi, ' '));
  return signs.filter((sign) => sign.code.startsWith(code) && named(fold(sign.name)));
}

/** Each group's heading, then its signs in rows. */
export function gridOf(signs: readonly Sign[], columns: number): GridLine[] {
  const lines: GridLine[] = [];
  let row: Sign[] = [];
  for (const sign of signs) {
    const opensGroup = sign.group !== row[0]?.group;
    if (opensGroup) lines.push({ group: sign.group });
    if (opensGroup || row.length === columns) lines.push({ signs: (row = []) });
    row.push(sign);
  }
  return lines;
}
