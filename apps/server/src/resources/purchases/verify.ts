import type { ReplyOf } from '@traffic-law/api/client';
import type { Receipt, verifyReceipts } from '@traffic-law/api/purchases';
import {
  bestOf,
  entitlementOf,
  grantsAccess,
  NO_SUBSCRIPTION,
  type Subscription,
} from '@traffic-law/core/entitlement';
import type { Logger } from 'pino';
import { Refusal } from '../../http/refusal.ts';
import { reasonOf, type Ledger } from './ledger.ts';
import { subscriptionIn, type PurchaseRecord } from './records.ts';

const RETRY_AFTER_MS = 60_000;

/** A record speaks for a silent store only while it grants access: past that, there may have been a renewal. */
function stillPaidFor(record: PurchaseRecord | null): Subscription | null {
  const subscription = record && subscriptionIn(record);
  if (!subscription?.expiresAt || !grantsAccess(subscription.state)) return null;
  return Date.parse(subscription.expiresAt) > Date.now() ? subscription : null;
}

/** Null when nobody can say. */
async function check(ledger: Ledger, log: Logger, { store, token }: Receipt): Promise<Subscription | null> {
  let key: string | null = null;
  try {
    key = await ledger.appStore(store).keyOf(token);
    if (!key) return NO_SUBSCRIPTION;
    const fresh = await ledger.refresh(store, key);
    if (fresh) return subscriptionIn(fresh);
    return stillPaidFor(await ledger.recorded(store, key)) ?? NO_SUBSCRIPTION;
  } catch (error) {
    log.warn({ store, reason: reasonOf(error) }, 'store not reached');
    return key ? stillPaidFor(await ledger.recorded(store, key)) : null;
  }
}

export async function verify(
  ledger: Ledger,
  log: Logger,
  receipts: readonly Receipt[],
): Promise<ReplyOf<typeof verifyReceipts>> {
  const found = await Promise.all(receipts.map((receipt) => check(ledger, log, receipt)));
  const entitlement = entitlementOf(bestOf(found.filter((one) => one !== null)), Date.now());
  // "Not active" would end premium on the device, so it is said only when every store has answered.
  if (!entitlement.active && found.includes(null)) {
    throw new Refusal(
      503,
      'store-unavailable',
      'The store could not be asked. Try again later',
      RETRY_AFTER_MS,
    );
  }
  return { ...entitlement, states: found.map((one) => one?.state ?? null) };
}
