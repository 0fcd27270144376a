import { isSignRef, parseRef, type Ref } from '@traffic-law/core/ids';
import type { Link } from '@traffic-law/pack/law';
import { create } from 'zustand';
import { go } from '../navigation/go';

export const usePreviewed = create<{ target: Ref | null }>(() => ({ target: null }));

/** Shows a provision over the current screen, which keeps its place. */
export const previewRef = (target: Ref): void => usePreviewed.setState({ target });

export const closePreview = (): void => usePreviewed.setState({ target: null });

/** Opens a provision at its part, or a sign's own page. */
export function openRef(target: Ref): void {
  const { id, part } = parseRef(target);
  closePreview();
  if (isSignRef(id)) go('Sign', { id });
  else go('Reader', part ? { id, part } : { id });
}

/** A preview shows a text's opening, so a link to a paragraph deep in it opens the reader there. */
export function followLink({ to, block }: Link): void {
  if (block === undefined) return previewRef(to);
  closePreview();
  go('Reader', { id: to, block: String(block) });
}
