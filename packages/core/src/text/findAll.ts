import { fold, foldWithOffsets } from './fold.ts';

/** Prepares texts once, and gives the function that finds a phrase in them, blind to all that `fold` is. */
export function finderOver(
  texts: readonly string[],
): (phrase: string) => { index: number; start: number; end: number }[] {
  const prepared = texts.map(foldWithOffsets);
  return (phrase) => {
    const wanted = fold(phrase).trim().replace(/\s+/g, ' ');
    if (!wanted) return [];
    return prepared.flatMap(({ folded, offsets }, index) => {
      const found = [];
      for (let at = folded.indexOf(wanted); at >= 0; at = folded.indexOf(wanted, at + wanted.length)) {
        found.push({ index, start: offsets[at] ?? 0, end: offsets[at + wanted.length] ?? 0 });
      }
      return found;
    });
  };
}
