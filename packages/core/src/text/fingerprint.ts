import { sha256Hex } from '../digest/index.ts';
import { fold } from './fold.ts';

/** Tells whether a text still has the same words, whatever its spacing, punctuation and apostrophes. */
export function fingerprint(text: string): string {
  const letters = fold(text).replace(/[^\dа-яёєіїґa-z⁰¹²³⁴-⁹]/g, '');
  return sha256Hex(letters).slice(0, 10);
}
