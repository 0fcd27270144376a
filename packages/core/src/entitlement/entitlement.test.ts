import { bestOf, entitlementOf, isOver, isPremium, STATES, yearlySaving } from './index.ts';

const DAY_MS = 86_400_000;
const NOW = Date.parse('2027-03-01T12:00:00Z');

const subscription = (state, days, change = {}) => ({
  state,
  plan: 'monthly',
  trial: false,
  renews: true,
  expiresAt: new Date(NOW + days * DAY_MS).toISOString(),
  ...change,
});

test.each([
  ['trial', subscription('active', 7, { trial: true }), 'trial', true],
  ['paid', subscription('active', 30), 'monthly', true],
  ['the store’s grace period', subscription('billing-grace', 5), 'monthly', true],
  ['the last moment of the offline grace', subscription('active', -3), 'monthly', true],
  ['just past the offline grace', subscription('active', -3.0001), 'monthly', false],
  ['expired, by the store’s word', subscription('expired', -1), 'none', false],
  ['refunded before its end', subscription('refunded', 20), 'none', false],
  ['pending', subscription('pending', 30), 'none', false],
  ['without an end', subscription('active', 0, { expiresAt: null }), 'none', false],
])('%s', (_, given, plan, premium) => {
  const entitlement = entitlementOf(given, NOW);
  expect([entitlement.plan, isPremium(entitlement, NOW)]).toEqual([plan, premium]);
});

test('no entitlement is no premium', () => {
  expect(isPremium(null, NOW)).toBe(false);
});

test('the best subscription is the longest that grants access, or else the nearest to it', () => {
  const longest = subscription('billing-grace', 9);
  expect(bestOf([subscription('refunded', 300), subscription('active', 2), longest])).toBe(longest);
  expect(bestOf([subscription('expired', -1), subscription('on-hold', -9)]).state).toBe('on-hold');
  expect(bestOf([]).state).toBe('unknown');
});

test('a receipt is worth keeping while its subscription may still grant access', () => {
  expect(STATES.filter(isOver)).toEqual(['refunded', 'expired', 'replaced', 'unknown']);
});

test.each([
  [49, 399, 32],
  [10, 120, 0],
  [10, 150, 0],
  [0, 100, 0],
  [10, 0, 0],
])('%d a month against %d a year saves %d percent', (monthly, yearly, saving) => {
  expect(yearlySaving(monthly, yearly)).toBe(saving);
});
