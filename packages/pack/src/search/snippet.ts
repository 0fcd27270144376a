import { locateWords, type LocatedWord } from '@traffic-law/core/query';
import type { Slot } from './slots.ts';

export interface MarkedText {
  text: string;
  marks: { start: number; end: number }[];
}

export interface FoundWord extends LocatedWord {
  slot: number;
  weight: number;
}

export type WordFinder = (text: string) => FoundWord[];

const SNIPPET_LENGTH = 170;
const LEAD_IN = 40;
const LEAST_MARKED_QUALITY = 0.55;

/** Finds the query's words in a text, in whatever form or synonym they stand there. */
export function wordFinder(slots: readonly Slot[]): WordFinder {
  const byForm = new Map<string, { slot: number; weight: number }>();
  slots.forEach(({ weight, alternatives }, slot) => {
    for (const { list, quality } of alternatives) {
      if (quality < LEAST_MARKED_QUALITY) break;
      for (const form of list.forms)
        if (!byForm.has(form)) byForm.set(form, { slot, weight: weight * quality });
    }
  });
  return (text) => {
    const found: FoundWord[] = [];
    for (const located of byForm.size ? locateWords(text) : []) {
      const answer = byForm.get(located.word);
      if (answer) found.push({ ...located, ...answer });
    }
    return found;
  };
}

/** How much of the query some found words answer; a word counts once. */
export function weightOfWords(words: readonly FoundWord[]): number {
  const bySlot: number[] = [];
  for (const { slot, weight } of words) bySlot[slot] = Math.max(bySlot[slot] ?? 0, weight);
  return bySlot.reduce((sum, weight) => sum + weight, 0);
}

export const marked = (text: string, words: readonly FoundWord[], shift = 0): MarkedText => ({
  text,
  marks: words.map(({ start, end }) => ({ start: start + shift, end: end + shift })),
});

/** The stretch of a paragraph that answers most, cut between words. */
export function snippetOf(text: string, words: readonly FoundWord[]): MarkedText {
  let [first, best] = [0, 0];
  words.forEach(({ start }, at) => {
    const near = words.slice(at, at + 12).filter(({ end }) => end <= start + SNIPPET_LENGTH - LEAD_IN);
    const weight = weightOfWords(near);
    if (weight > best) [first, best] = [start, weight];
  });
  const from = first <= LEAD_IN * 1.5 ? 0 : Math.min(first, text.indexOf(' ', first - LEAD_IN) + 1 || first);
  const space = text.indexOf(' ', from + SNIPPET_LENGTH);
  const to = space < 0 ? Math.min(text.length, from + SNIPPET_LENGTH * 2) : space;
  const opening = from ? '…' : '';
  return marked(
    `${opening}${text.slice(from, to).replace(/\s/g, ' ')}${to < text.length ? '…' : ''}`,
    words.filter(({ start, end }) => start >= from && end <= to),
    opening.length - from,
  );
}
