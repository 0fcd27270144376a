import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const sha256Hex = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));

/** For a digest from the platform's own crypto, which is quicker on a large file. */
export const hexOf = (digest: ArrayBuffer): string => bytesToHex(new Uint8Array(digest));
