import type { Block } from '@traffic-law/pack/law';

const STRUCK_DOWN = /неконституційн|не відповіда/;
const QUOTED = /а саме:? ?[„"«“](.+?)[“"»”]/;

/** The Constitutional Court's rulings on a part that the parser left in force. */
export const rulingsOn = (part: string, blocks: readonly Block[]): string[] =>
  blocks
    .filter((block) => block.kind === 'notice' && block.part === part && STRUCK_DOWN.test(block.text))
    .map(({ text }) => text);

/** The sanction as a ruling on some of its words leaves it, or null where that is for a lawyer to say. */
export function afterRuling(sanction: string, ruling: string): string | null {
  const struck = QUOTED.exec(ruling)?.[1];
  if (!struck || !sanction.includes(struck)) return sanction;
  // КУпАП 204³: what was struck down is that the court had no choice.
  return ruling.includes('безальтернативн') ? sanction.replace(struck, `${struck} або без такого`) : null;
}
