import { createHash } from 'node:crypto';
import type { StoreName } from '@traffic-law/api/purchases';
import { NO_SUBSCRIPTION, type Subscription } from '@traffic-law/core/entitlement';
import { defineCollection } from '../../store/index.ts';

/** The last that a store said of a subscription. */
export interface PurchaseRecord {
  id: string;
  store: StoreName;
  subscription: Subscription;
  /** When the store was asked, in milliseconds. */
  askedAt: number;
  orderId: string | null;
  refundedOrderId: string | null;
  replaced: boolean;
  /** The key itself, kept only until the purchase has been acknowledged. */
  toAcknowledge: string | null;
}

export const purchaseRecords = defineCollection<PurchaseRecord>('purchases', {
  indexes: [['toAcknowledge']],
});

/** A digest, since a purchase token gives premium to whoever holds it. */
export const recordId = (store: StoreName, key: string): string =>
  `${store}:${createHash('sha256').update(key).digest('base64url')}`;

export const blankRecord = (store: StoreName, key: string): PurchaseRecord => ({
  id: recordId(store, key),
  store,
  subscription: NO_SUBSCRIPTION,
  askedAt: 0,
  orderId: null,
  refundedOrderId: null,
  replaced: false,
  toAcknowledge: null,
});

/** Google may go on calling a replaced or refunded token active, so those two marks outrank its word. */
export function subscriptionIn({
  subscription,
  replaced,
  orderId,
  refundedOrderId,
}: PurchaseRecord): Subscription {
  if (replaced) return { ...subscription, state: 'replaced' };
  return orderId && orderId === refundedOrderId ? { ...subscription, state: 'refunded' } : subscription;
}
