import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToUtf8, concatBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64urlnopad as base64 } from '@scure/base';
import type { RandomBytes } from './replica.ts';

const NONCE_BYTES = 24;

/** Encrypts texts, each bound to its name, so that one cannot be passed off as another. */
export interface SecretBox {
  seal(name: string, text: string): string;
  /** Null for data that was changed, or sealed under another key or name. */
  open(name: string, data: string): string | null;
}

export function secretBox(key: Uint8Array, randomBytes: RandomBytes): SecretBox {
  const cipher = (nonce: Uint8Array, name: string) => xchacha20poly1305(key, nonce, utf8ToBytes(name));
  return {
    seal(name, text) {
      const nonce = randomBytes(NONCE_BYTES);
      return base64.encode(concatBytes(nonce, cipher(nonce, name).encrypt(utf8ToBytes(text))));
    },
    open(name, data) {
      try {
        const bytes = base64.decode(data);
        return bytesToUtf8(cipher(bytes.subarray(0, NONCE_BYTES), name).decrypt(bytes.subarray(NONCE_BYTES)));
      } catch {
        return null;
      }
    },
  };
}
