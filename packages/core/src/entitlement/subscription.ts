import type { Plan } from './plans.ts';

/**
 * A subscription's state in either store, the most useful to its owner first.
 * `billing-grace`: a renewal failed, and the store still grants access. `on-hold`: it no longer does.
 */
export const STATES = [
  'active',
  'billing-grace',
  'pending',
  'on-hold',
  'paused',
  'refunded',
  'expired',
  'replaced',
  'unknown',
] as const;
export type State = (typeof STATES)[number];

export interface Subscription {
  state: State;
  plan: Plan | null;
  trial: boolean;
  renews: boolean;
  expiresAt: string | null;
}

export const NO_SUBSCRIPTION: Subscription = {
  state: 'unknown',
  plan: null,
  trial: false,
  renews: false,
  expiresAt: null,
};

export const grantsAccess = (state: State): boolean => state === 'active' || state === 'billing-grace';

/** Whether there is no point in asking about this receipt again. */
export const isOver = (state: State): boolean => STATES.indexOf(state) >= STATES.indexOf('refunded');

const end = ({ expiresAt }: Subscription) => (expiresAt ? Date.parse(expiresAt) : 0);
const rank = ({ state }: Subscription) => (grantsAccess(state) ? 0 : STATES.indexOf(state));

/** Of those that grant access, the one that lasts longest; failing that, the one nearest to granting it. */
export const bestOf = (subscriptions: readonly Subscription[]): Subscription =>
  [...subscriptions].sort((a, b) => rank(a) - rank(b) || end(b) - end(a))[0] ?? NO_SUBSCRIPTION;
