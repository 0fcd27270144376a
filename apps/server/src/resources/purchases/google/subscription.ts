import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { planOf, type State, type Subscription } from '@traffic-law/core/entitlement';

export type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;
type LineItem = androidpublisher_v3.Schema$SubscriptionPurchaseLineItem;

const STATES: Partial<Record<string, State>> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'billing-grace',
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ON_HOLD: 'on-hold',
  SUBSCRIPTION_STATE_PAUSED: 'paused',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};

const endOf = ({ expiryTime }: LineItem) => (expiryTime ? Date.parse(expiryTime) : 0);

/** During a deferred change of plan there are two items, and the one in force ends last. */
export const ourItem = ({ lineItems = [] }: PlayPurchase): LineItem | undefined =>
  lineItems.filter(({ productId }) => planOf(productId)).sort((a, b) => endOf(b) - endOf(a))[0];

function stateOf({ subscriptionState }: PlayPurchase, end: number): State {
  // Cancelling only stops the renewal.
  if (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED') return end > Date.now() ? 'active' : 'expired';
  const state = STATES[subscriptionState ?? ''];
  if (!state) throw new Error(`Google Play gave a state that is not known here: ${subscriptionState}`);
  return state;
}

export function subscriptionOf(purchase: PlayPurchase, item: LineItem): Subscription {
  const end = endOf(item);
  return {
    state: stateOf(purchase, end),
    plan: planOf(item.productId) ?? null,
    trial: Boolean(item.offerPhase?.freeTrial),
    renews: Boolean(item.autoRenewingPlan?.autoRenewEnabled || item.deferredItemReplacement),
    expiresAt: end ? new Date(end).toISOString() : null,
  };
}
