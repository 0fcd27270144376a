import type { Plan } from './plans.ts';
import { grantsAccess, type State, type Subscription } from './subscription.ts';

export interface Entitlement {
  active: boolean;
  plan: Plan | 'trial' | 'none';
  expiresAt: string | null;
  /** The server's time. */
  checkedAt: string;
  state: State;
  renews: boolean;
}

/** A cached entitlement outlives its expiry, since the renewal may not have reached the device. */
const OFFLINE_GRACE_MS = 3 * 86_400_000;

export function entitlementOf(
  { state, plan, trial, renews, expiresAt }: Subscription,
  now: number,
): Entitlement {
  const checkedAt = new Date(now).toISOString();
  if (!plan || !expiresAt || !grantsAccess(state)) {
    return { active: false, plan: 'none', expiresAt, checkedAt, state, renews: false };
  }
  return { active: true, plan: trial ? 'trial' : plan, expiresAt, checkedAt, state, renews };
}

/** When premium stops if the server is never heard from again; null if there is none. */
export const heldUntil = (entitlement: Entitlement | null): number | null =>
  entitlement?.active && entitlement.expiresAt ? Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS : null;

/** The one rule behind every gate. `now` is the trusted clock's. */
export const isPremium = (entitlement: Entitlement | null, now: number): boolean =>
  now <= (heldUntil(entitlement) ?? -Infinity);
