import type { Block, Provision } from './types.ts';

/** Whether a block is the law's own words, and not an editor's note on them. */
export const isLawText = ({ kind }: Block): boolean => kind !== 'history' && kind !== 'notice';

/** A text for each block, at the block's own index; empty for an editorial note. */
export const paragraphsOf = ({ blocks }: Pick<Provision, 'blocks'>): string[] =>
  blocks.map((block) => (isLawText(block) ? block.text : ''));

/** The number of the part that opens at a block, where the source prints none and there is more than one. */
export function unprintedPartAt(blocks: readonly Block[], index: number): string | null {
  const { part, derived } = blocks[index] ?? {};
  if (!part || !derived || blocks.findIndex((block) => block.part === part) !== index) return null;
  return blocks.some((block) => block.part && block.part !== part) ? part : null;
}
