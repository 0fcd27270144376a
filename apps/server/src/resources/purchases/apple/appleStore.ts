import {
  APIError,
  APIException,
  AutoRenewStatus,
  OfferDiscountType,
  Status,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { bestOf, planOf, type State, type Subscription } from '@traffic-law/core/entitlement';
import type { AppStore } from '../appStore.ts';
import { inAnyEnvironment, type AppleEnvironment } from './environments.ts';

const STATES: Partial<Record<number, State>> = {
  [Status.ACTIVE]: 'active',
  [Status.EXPIRED]: 'expired',
  [Status.BILLING_RETRY]: 'on-hold',
  [Status.BILLING_GRACE_PERIOD]: 'billing-grace',
  [Status.REVOKED]: 'refunded',
};

const NOT_FOUND: unknown[] = [APIError.TRANSACTION_ID_NOT_FOUND, APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND];

/** Every renewal is a new transaction, and all share the first one's id. */
export const keyOfTransaction = (
  { name }: AppleEnvironment,
  { productId, originalTransactionId }: JWSTransactionDecodedPayload,
): string | null => (planOf(productId) && originalTransactionId ? `${name}:${originalTransactionId}` : null);

async function subscriptionOf(
  { verifier }: AppleEnvironment,
  item: LastTransactionsItem,
): Promise<Subscription> {
  const transaction = await verifier.verifyAndDecodeTransaction(item.signedTransactionInfo ?? '');
  const renewal = await verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo ?? '');
  const state = transaction.revocationDate ? 'refunded' : STATES[item.status ?? 0];
  if (!state) throw new Error(`The App Store gave a status that is not known here: ${item.status}`);
  const end = (state === 'billing-grace' && renewal.gracePeriodExpiresDate) || transaction.expiresDate;
  return {
    state,
    plan: planOf(transaction.productId) ?? null,
    trial: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
    renews: renewal.autoRenewStatus === AutoRenewStatus.ON,
    expiresAt: end ? new Date(end).toISOString() : null,
  };
}

async function latestTransactions({ client }: AppleEnvironment, id: string): Promise<LastTransactionsItem[]> {
  try {
    const { data = [] } = await client.getAllSubscriptionStatuses(id);
    return data.flatMap(({ lastTransactions = [] }) => lastTransactions);
  } catch (error) {
    if (!(error instanceof APIException)) throw error;
    if (NOT_FOUND.includes(error.apiError)) return [];
    throw new Error(`The App Store answered ${error.httpStatusCode}, code ${error.apiError}`, {
      cause: error,
    });
  }
}

/** The phone's signed transaction only names the subscription. Its state always comes from Apple's server. */
export const appleStore = (environments: readonly AppleEnvironment[]): AppStore => ({
  keyOf: (token) =>
    inAnyEnvironment(environments, async (environment) =>
      keyOfTransaction(environment, await environment.receiptVerifier.verifyAndDecodeTransaction(token)),
    ),

  async lookUp(key) {
    const [name, id] = key.split(':');
    const environment = environments.find((one) => one.name === name);
    if (!environment || !id) return null;
    const items = await latestTransactions(environment, id);
    const all = await Promise.all(items.map((item) => subscriptionOf(environment, item)));
    const ours = all.filter(({ plan }) => plan);
    return ours.length > 0 ? { subscription: bestOf(ours) } : null;
  },
});
