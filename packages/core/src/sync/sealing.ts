import { utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64urlnopad as base64 } from '@scure/base';
import { secretOf } from './code.ts';
import { keyOf, type Entry } from './entry.ts';
import { readParcel, writeParcel } from './parcel.ts';
import type { RandomBytes } from './replica.ts';
import { secretBox } from './secretBox.ts';

/** An entry as the server holds it. `key` is the same for all versions of a record, and says nothing about it. */
export interface Sealed {
  key: string;
  data: string;
}

export interface SpaceKeys {
  /** Names the space on this device, and opens nothing. */
  label: string;
  /** Admits to the space on the server. Neither the code nor the other keys follow from it. */
  token: string;
  seal(entry: Entry): Sealed;
  open(sealed: Sealed): Entry[] | 'newer' | 'damaged';
}

export function keysOf(code: string, randomBytes: RandomBytes): SpaceKeys {
  const secret = secretOf(code);
  const derive = (use: string) => hkdf(sha256, secret, undefined, utf8ToBytes(`traffic-law sync ${use}`), 32);
  const naming = derive('names');
  const box = secretBox(derive('records'), randomBytes);

  return {
    label: base64.encode(derive('label')),
    token: base64.encode(derive('token')),
    seal(entry) {
      const key = base64.encode(hmac(sha256, naming, utf8ToBytes(keyOf(entry))).subarray(0, 18));
      return { key, data: box.seal(key, writeParcel([entry])) };
    },
    open({ key, data }) {
      const text = box.open(key, data);
      return text === null ? 'damaged' : readParcel(text);
    },
  };
}
