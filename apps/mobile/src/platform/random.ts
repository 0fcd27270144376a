import type { RandomBytes } from '@traffic-law/core/sync';
import { getRandomValues } from 'expo-crypto';

export const randomBytes: RandomBytes = (length) => getRandomValues(new Uint8Array(length));
