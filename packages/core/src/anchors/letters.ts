import { foldWithOffsets } from '../text/index.ts';

/** A text's letters and digits alone, folded, with the offset of each in the original. */
export function lettersOf(text: string): { letters: string; offsets: number[] } {
  const { folded, offsets } = foldWithOffsets(text);
  let letters = '';
  const kept: number[] = [];
  for (const { 0: word, index } of folded.matchAll(/[\dа-яёєіїґa-z⁰¹²³⁴-⁹]+/g)) {
    letters += word;
    kept.push(...offsets.slice(index, index + word.length));
  }
  return { letters, offsets: kept };
}

export function sharedStart(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

export function sharedEnd(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[a.length - 1 - length] === b[b.length - 1 - length]) length++;
  return length;
}
