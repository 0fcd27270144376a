/** An expression of several words, by their stems. It is looked for around its first, which is its rarest. */
export type Pattern = readonly string[];

/**
 * The places of a pattern's words, in any order and with a word or two between them, given that its first is at `anchor`.
 * Null where one is missing.
 */
export function matchPattern(
  pattern: Pattern,
  anchor: number,
  hasStem: (at: number, stem: string) => boolean,
): number[] | null {
  const places = [anchor];
  const reach = pattern.length + 1;
  for (const stem of pattern.slice(1)) {
    let found: number | undefined;
    for (let distance = 1; distance <= reach && found === undefined; distance++) {
      found = [anchor - distance, anchor + distance].find((at) => hasStem(at, stem) && !places.includes(at));
    }
    if (found === undefined) return null;
    places.push(found);
  }
  return places;
}
