import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import type { DocumentStore } from '../../../store/index.ts';
import { pushTokens, storedSignals, type PushTicket, type StoredSignal } from '../collections.ts';

/** Waits of 1, 2, 4… minutes add up to most of a day. After that the badge tells the user. */
const MAX_TRIES = 10;

export const inMinutes = (minutes: number): string => new Date(Date.now() + minutes * 60_000).toISOString();

/** Leaves alone a signal that was answered again meanwhile, which has a push of its own due. */
export async function settle(
  store: DocumentStore,
  { id, updatedAt }: StoredSignal,
  pushDueAt: string | null = null,
): Promise<void> {
  await store
    .collection(storedSignals)
    .update(id, { set: { pushDueAt }, increment: { pushTries: 1 }, if: { updatedAt } });
}

export const retryLater = (store: DocumentStore, signal: StoredSignal): Promise<void> =>
  settle(store, signal, signal.pushTries < MAX_TRIES ? inMinutes(2 ** signal.pushTries) : null);

/** Acts on an error in a ticket or a receipt. Returns its code if staff should hear of it; Expo's message quotes the token. */
export async function handlePushError(
  store: DocumentStore,
  { details }: ExpoPushErrorReceipt,
  { signalId, sender, token }: Pick<PushTicket, 'signalId' | 'sender' | 'token'>,
): Promise<string | null> {
  const code = details?.error ?? 'UnknownError';
  if (code === 'DeviceNotRegistered') {
    // The device may have registered a new token since.
    await store.collection(pushTokens).deleteMany({ id: sender, token });
    return null;
  }
  if (code !== 'MessageRateExceeded') return code;
  const signal = await store.collection(storedSignals).get(signalId);
  if (signal && !signal.pushDueAt) await retryLater(store, signal);
  return null;
}

export function throwIfAny(faults: (string | null)[]): void {
  const codes = new Set(faults.filter((code) => code !== null));
  if (codes.size > 0) throw new Error(`Expo: ${[...codes].join(', ')}`);
}
