import { wholeDigits } from '@traffic-law/core/numbers';

const ALPHABETS = { latin: 'abcdefgh', cyrillic: 'абвгдеєж' };
export type Alphabet = keyof typeof ALPHABETS;

/** How a column's name or an answer points at an option. */
export interface Label {
  index: number;
  /** Null for a number, and for the letter that is first in both alphabets. */
  alphabet: Alphabet | null;
}

/** Reads `2`, `2E+00`, `Б`, `b)` or `Варіант 2`. */
export function readLabel(text: string): Label | null {
  const label = /^(?:(?:варіант|відповідь|option) ?)?[№(]? ?(\d\d?|\p{L})(?:[.,]0+|[.)])?$/u.exec(
    wholeDigits(text) ?? text.toLowerCase(),
  )?.[1];
  if (!label) return null;
  if (/\d/.test(label)) return { index: Number(label) - 1, alphabet: null };
  const alphabet = /[a-z]/.test(label) ? 'latin' : 'cyrillic';
  const index = ALPHABETS[alphabet].indexOf(label);
  return index < 0 ? null : { index, alphabet: index === 0 ? null : alphabet };
}

export const alphabetsOf = (labels: readonly (Label | null)[]): Set<Alphabet> =>
  new Set(labels.flatMap((label) => label?.alphabet ?? []));

/** Latin B is second and Cyrillic В third, and Latin E is fifth and Cyrillic Е sixth, yet they look the same. */
export const hasLookAlike = ({ index, alphabet }: Label): boolean =>
  alphabet !== null && 'bвeе'.includes(ALPHABETS[alphabet].charAt(index));
