import type { TestEvent } from '@traffic-law/api/purchases';
import type { Plan, Subscription } from '@traffic-law/core/entitlement';
import { defineCollection } from '../../../store/index.ts';

const DAY_MS = 86_400_000;
const SLOW_PAYMENT_MS = 5000;
const PERIOD_DAYS: Record<Plan, number> = { monthly: 30, yearly: 365 };

export const TRIAL_DAYS = 7;
export const TEST_PRICES: Record<Plan, number> = { monthly: 49, yearly: 399 };

/** A test buyer and their one subscription. Times are in milliseconds. */
export interface TestAccount {
  id: string;
  plan: Plan;
  paidAt: number;
  periodEnd: number;
  trial: boolean;
  renews: boolean;
  refunded: boolean;
}

export const testAccounts = defineCollection<TestAccount>('testStoreAccounts');

export function subscribed(
  { id, plan, trial, slow }: Pick<TestAccount, 'id' | 'plan' | 'trial'> & { slow: boolean },
  now: number,
): TestAccount {
  const paidAt = now + (slow ? SLOW_PAYMENT_MS : 0);
  const periodEnd = paidAt + (trial ? TRIAL_DAYS : PERIOD_DAYS[plan]) * DAY_MS;
  return { id, plan, paidAt, periodEnd, trial, renews: true, refunded: false };
}

/** The account with every renewal that has fallen due. */
function renewedTo(account: TestAccount, now: number): TestAccount {
  if (!account.renews || now < account.periodEnd) return account;
  const period = PERIOD_DAYS[account.plan] * DAY_MS;
  const periods = Math.floor((now - account.periodEnd) / period) + 1;
  return { ...account, trial: false, periodEnd: account.periodEnd + periods * period };
}

export function after(event: TestEvent, stored: TestAccount, now: number): TestAccount {
  const account = renewedTo(stored, now);
  if (event === 'renew') return subscribed({ ...account, trial: false, slow: false }, now);
  if (event === 'cancel') return { ...account, renews: false };
  const periodEnd = Math.min(now, account.periodEnd);
  return { ...account, renews: false, periodEnd, refunded: event === 'refund' };
}

export function subscriptionOf(stored: TestAccount, now: number): Subscription {
  const { plan, trial, renews, periodEnd, paidAt, refunded } = renewedTo(stored, now);
  const running = now < paidAt ? 'pending' : 'active';
  const ended = refunded ? 'refunded' : 'expired';
  const expiresAt = new Date(periodEnd).toISOString();
  return { state: now < periodEnd ? running : ended, plan, trial, renews, expiresAt };
}
