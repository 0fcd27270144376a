import type { Provision } from './types.ts';

export interface WartimePart {
  part: string;
  /** The index of its first block. */
  block: number;
  when: 'martialLaw' | 'specialPeriod';
}

const MARTIAL_LAW =
  /(?:в умовах|під час)(?: дії)?(?: надзвичайного (?:або|чи))? воєнного(?: (?:або|чи) надзвичайного)? стану/;
// «Особливого періоду, крім воєнного стану» is the one part that does not apply in a war.
const SPECIAL_PERIOD = /(?:в особливий період|особливого періоду)(?!, крім воєнного стану)/;

/** The punished parts, past the first, whose dispositions name martial law or a special period. */
export function wartimePartsOf({ blocks }: Pick<Provision, 'blocks'>): WartimePart[] {
  const punished = new Set(
    blocks.flatMap((block) => (block.kind === 'sanction' && !block.void && block.part) || []),
  );
  return [...punished].slice(1).flatMap((part) => {
    const words = blocks
      .filter((block) => block.part === part && block.kind === 'text' && !block.void)
      .map(({ text }) => text)
      .join(' ');
    const when = MARTIAL_LAW.test(words) ? 'martialLaw' : SPECIAL_PERIOD.test(words) && 'specialPeriod';
    return when ? { part, when, block: blocks.findIndex((block) => block.part === part) } : [];
  });
}
