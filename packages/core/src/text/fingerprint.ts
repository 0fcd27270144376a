import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fold } from './fold.ts';

/** Tells whether a text still has the same words, whatever its spacing, punctuation and apostrophes. */
export function fingerprint(text: string): string {
  const letters = fold(text).replace(/[^\dа-яёєіїґa-z⁰¹²³⁴-⁹]/g, '');
  return bytesToHex(sha256(utf8ToBytes(letters))).slice(0, 10);
}
