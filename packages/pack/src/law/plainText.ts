import { formatDate } from '@traffic-law/core/dates';
import { displayNumber } from '@traffic-law/core/ids';
import { headingOf, visibleBlocks } from './cite.ts';
import { unprintedPartAt } from './paragraphs.ts';
import type { Act, Provision } from './types.ts';

/** A provision as it is shared: always in Ukrainian, with its citation, date, source and whatever is not in force. */
export function plainTextOf(provision: Provision, act: Act): string {
  const blocks = visibleBlocks(provision.blocks);
  const paragraphs = blocks.map((block, index) => {
    const part = unprintedPartAt(blocks, index);
    return `${part ? `[ч. ${displayNumber(part)}] ` : ''}${block.void ? '[Не діє] ' : ''}${block.text}`;
  });
  return [
    `${act.title}\n${headingOf(provision)}`,
    ...(provision.inForce ? [] : ['НЕ ДІЄ']),
    paragraphs.join('\n'),
    `Текст станом на ${formatDate(act.asOf ?? '')}. Джерело: ${act.sourceUrl}`,
  ].join('\n\n');
}
