import type { Block } from '@traffic-law/pack/law';
import { readOrdinals } from './jurisdiction/ordinals.ts';

const STRUCK_DOWN = /неконституційн|не відповіда/;
/** The ruling is about some of the words, or some of the cases. */
const IN_PART = /^Окремі|^Щодо|в тім|[ву] частині|щодо |а саме|за яким/;
const PART_NAMED = /частин[ауи] (\S+) статті/i;
const QUOTED = /а саме:? ?[„"«“](.+?)[“"»”]/;

/** The Constitutional Court's rulings that are noted within a part, or right after it, and name it. */
export function rulingsOn(part: string, blocks: readonly Block[]): string[] {
  let above: string | undefined;
  return blocks.flatMap(({ kind, text, part: own }) => {
    if (kind === 'text' || kind === 'sanction') above = own;
    if (kind !== 'notice' || above !== part || !STRUCK_DOWN.test(text)) return [];
    const named = readOrdinals(PART_NAMED.exec(text.replaceAll("'", '’'))?.[1] ?? '');
    return named.includes(Number(part)) ? [text] : [];
  });
}

export const strikesWhole = (ruling: string): boolean => !IN_PART.test(ruling);

/** The sanction as a ruling on some of its words leaves it, or null where that is for a lawyer to say. */
export function afterRuling(sanction: string, ruling: string): string | null {
  const struck = QUOTED.exec(ruling)?.[1];
  if (!struck || !sanction.includes(struck)) return sanction;
  // КУпАП 204³: what was struck down is that the court had no choice.
  return ruling.includes('безальтернативн') ? sanction.replace(struck, `${struck} або без такого`) : null;
}
