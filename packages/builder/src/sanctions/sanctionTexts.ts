import type { Block } from '@traffic-law/pack/law';

export interface SanctionText {
  text: string;
  /** The line above it. */
  above: string;
}

/** A sanction whose opening is unusual is an ordinary paragraph to the reader. */
export const isSanction = ({ kind, text }: Block): boolean =>
  kind === 'sanction' || (kind === 'text' && /^тягн(?:е|уть) .*(?:штраф|попередження)/i.test(text));

/** The sanctions among a part's paragraphs. One that has not reached its full stop runs on through the paragraphs under it. */
export function sanctionTexts(blocks: readonly Block[]): SanctionText[] {
  return blocks.flatMap((block, at) => {
    if (!isSanction(block)) return [];
    const following = blocks.slice(at + 1);
    let { text } = block;
    if (!following.some(isSanction))
      for (const next of following) if (!text.endsWith('.')) text += ` ${next.text}`;
    return [{ text, above: blocks[at - 1]?.text ?? '' }];
  });
}
