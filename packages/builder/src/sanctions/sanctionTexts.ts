import type { Block } from '@traffic-law/pack/law';

export interface SanctionText {
  text: string;
  /** The line above it. */
  above: string;
}

const isSanction = ({ kind }: Block) => kind === 'sanction';

/** A part's sanctions that are law. One that has not reached its full stop runs on through the paragraphs under it. */
export function sanctionTexts(article: readonly Block[], part: string | null): SanctionText[] {
  const blocks = article.filter(
    (block) => block.part === part && !block.void && (block.kind === 'text' || isSanction(block)),
  );
  return blocks.flatMap((block, at) => {
    if (!isSanction(block)) return [];
    const following = blocks.slice(at + 1);
    let { text } = block;
    if (!following.some(isSanction))
      for (const next of following) if (!text.endsWith('.')) text += ` ${next.text}`;
    return [{ text, above: blocks[at - 1]?.text ?? '' }];
  });
}
