import { randomBytes } from 'node:crypto';
import { defineCollection, type DocumentStore } from '../store/index.ts';

export const secrets = defineCollection<{ id: string; value: string }>('secrets');

/** Outside production the signing secret is made on the first start, and kept. */
export async function localSecret(store: DocumentStore): Promise<string> {
  const id = 'tokens';
  const value = randomBytes(32).toString('base64url');
  await store.collection(secrets).insert({ id, value });
  return (await store.collection(secrets).get(id))?.value ?? value;
}
