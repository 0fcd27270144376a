import { randomUUID } from 'node:crypto';
import { defineCollection } from './defineCollection.ts';
import type { DocumentStore } from './types.ts';

export const leases = defineCollection<{ id: string; holder: string; until: number }>('leases');

const LEASE_MS = 60_000;

export const isLeased = async (store: DocumentStore, name: string): Promise<boolean> =>
  ((await store.collection(leases).get(name))?.until ?? 0) > Date.now();

/**
 * Runs `work` unless the lease is held, here or on another replica, and says whether it ran.
 * The lease is renewed meanwhile; a crashed holder's runs out. `lost` aborts if it could not be kept.
 */
export async function withLease(
  store: DocumentStore,
  name: string,
  work: (lost: AbortSignal) => Promise<void>,
  leaseMs = LEASE_MS,
): Promise<boolean> {
  const held = store.collection(leases);
  const holder = randomUUID();
  const term = () => ({ holder, until: Date.now() + leaseMs });
  const taken =
    (await held.update(name, { set: term(), if: { until: { lte: Date.now() } } })) ??
    (await held.insert({ id: name, ...term() }));
  if (!taken) return false;

  const lost = new AbortController();
  const renewal = setInterval(async () => {
    const kept = await held.update(name, { set: term(), if: { holder } }).catch(() => null);
    if (!kept) lost.abort(new Error('The lease was lost'));
  }, leaseMs / 3);
  try {
    await work(lost.signal);
    return true;
  } finally {
    clearInterval(renewal);
    await held.deleteMany({ id: name, holder });
  }
}
