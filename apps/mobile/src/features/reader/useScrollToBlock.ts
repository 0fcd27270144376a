import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../../ui';

/** A block to bring into sight, and how far down it the wanted words are, from 0 to 1. */
export interface Spot {
  index: number;
  share?: number;
}

interface Refs {
  scroller: RefObject<ScrollView | null>;
  /** The scroller's one child. */
  page: RefObject<View | null>;
  /** The spot's block. */
  target: RefObject<View | null>;
}

/** Room above found words, so that the line before them shows too. */
const LEAD = 96;

/** Scrolls to each new spot. `scrollAgain` is for when what stands above it has changed its height. */
export function useScrollToBlock(spot: Spot | null): Refs & { scrollAgain(): void } {
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const target = useRef<View>(null);
  const scroll = useCallback(() => {
    if (!spot || !page.current) return;
    target.current?.measureLayout(page.current, (_x, top, _width, height) => {
      const y = top + Math.max(-space.s, (spot.share ?? 0) * height - LEAD);
      scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }, [spot]);
  useEffect(scroll, [scroll]);
  return { scroller, page, target, scrollAgain: scroll };
}
