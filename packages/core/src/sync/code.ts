import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';
import type { RandomBytes } from './replica.ts';

const SECRET_BYTES = 16;
const CODE_LENGTH = 32;

const CYRILLIC = 'АВСЕНКМРТХУОІЗ';
const LATIN = 'ABCEHKMPTXY013';

/** 128 random bits and 32 that check them, in Crockford's base 32 and in groups of four. */
function codeOf(secret: Uint8Array): string {
  const letters = base32crockford.encode(concatBytes(secret, sha256(secret).subarray(0, 4)));
  return letters.replace(/.{4}(?!$)/g, '$&-');
}

export const newCode = (randomBytes: RandomBytes): string => codeOf(randomBytes(SECRET_BYTES));

export const secretOf = (code: string): Uint8Array =>
  base32crockford.decode(code.replace(/-/g, '')).subarray(0, SECRET_BYTES);

export type CodeFault = 'length' | 'mistyped';

/** Blind to case, spaces, dashes and look-alikes. A slip is caught here, before any server is asked. */
export function readCode(typed: string): { code: string } | { fault: CodeFault } {
  const letters = typed
    .toUpperCase()
    .replace(/[^0-9A-ZА-ЯІЇЄҐ]/g, '')
    .replace(/[А-ЯІ]/g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter)
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (letters.length !== CODE_LENGTH) return { fault: 'length' };
  if (/[^0-9A-TV-Z]/.test(letters)) return { fault: 'mistyped' };
  const code = codeOf(secretOf(letters));
  return code.replace(/-/g, '') === letters ? { code } : { fault: 'mistyped' };
}
