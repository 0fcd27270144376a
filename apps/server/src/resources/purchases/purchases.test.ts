import { randomUUID } from 'node:crypto';
import { buyInTestStore, causeTestEvent, getTestOffers, listStores } from '@traffic-law/api/purchases';
import { saved, startPurchases, verifyAt } from './testing/harness.ts';
import { subscribed, subscriptionOf } from './testStore/account.ts';

const PRODUCTION = { NODE_ENV: 'production', TOKEN_SECRET: 'a secret for tests, of enough length' };
const DAY_MS = 86_400_000;

let server;
beforeAll(async () => (server = await startPurchases()));
afterAll(() => server.close());

const buy = (account, payment = 'approved', at = server) =>
  at.api.call(buyInTestStore, { account, plan: 'monthly', payment });
const verify = (...accounts) => verifyAt(server, 'test', ...accounts);
const trialDays = async (account) => (await server.api.call(getTestOffers, { account }))[0].trialDays;

describe('the test store', () => {
  test('gives one trial, then sells the plan', async () => {
    const account = randomUUID();
    expect(await buy(account, 'declined')).toEqual({ accepted: false });
    expect(await verify(account)).toMatchObject({ active: false, state: 'unknown' });
    expect(await trialDays(account)).toBe(7);

    await buy(account);
    expect(await verify(account)).toMatchObject({ active: true, plan: 'trial', renews: true });
    expect(await trialDays(account)).toBeNull();
    await buy(account);
    expect(await verify(account)).toMatchObject({ active: true, plan: 'monthly' });
  });

  test.each([
    ['cancel', { active: true, renews: false }],
    ['expire', { active: false, state: 'expired' }],
    ['refund', { active: false, state: 'refunded' }],
    ['renew', { active: true, plan: 'monthly' }],
  ])('can %s a subscription', async (event, expected) => {
    const account = randomUUID();
    await buy(account);
    await server.api.call(causeTestEvent, { account, event });
    expect(await verify(account)).toMatchObject(expected);
  });

  test('completes a slow payment and renews as time passes', () => {
    const account = subscribed({ id: 'a', plan: 'monthly', trial: true, slow: true }, 0);
    expect(subscriptionOf(account, 1000)).toMatchObject({ state: 'pending' });
    expect(subscriptionOf(account, DAY_MS)).toMatchObject({ state: 'active', trial: true });
    expect(subscriptionOf(account, 40 * DAY_MS)).toMatchObject({
      state: 'active',
      trial: false,
      expiresAt: new Date(account.paidAt + 67 * DAY_MS).toISOString(),
    });
  });

  test('does not exist in production, even over the same data', async () => {
    const account = randomUUID();
    await buy(account);
    await verify(account);
    const production = await startPurchases({ ...PRODUCTION, DATA_DIR: server.dataDir });
    try {
      expect(await production.api.call(listStores, {})).toEqual({ stores: [] });
      expect(await verifyAt(production, 'test', account)).toMatchObject({ active: false });
      await expect(buy(randomUUID(), 'approved', production)).rejects.toMatchObject({ status: 404 });
    } finally {
      await production.close();
    }
  });

  test('cannot be turned on in production', async () => {
    await expect(startPurchases({ ...PRODUCTION, TEST_STORE: 'true' })).rejects.toThrow(
      'the test store cannot be turned on in production',
    );
  });
});

test('a store that is not set up ends nobody’s premium', async () => {
  await expect(verifyAt(server, 'google', 'token')).rejects.toMatchObject({ status: 503, temporary: true });
});

test.each([[[]], [['']], [['../other']], [['a'.repeat(16_001)]], [Array(7).fill('a')]])(
  'bad receipts are refused (%#)',
  async (tokens) => {
    await expect(verify(...tokens)).rejects.toMatchObject({ status: 400, code: 'invalid' });
  },
);

test('an address has a limit of checks', async () => {
  const strict = await startPurchases({ PURCHASE_CHECKS_PER_ADDRESS: '1' });
  await verifyAt(strict, 'test', 'a');
  await expect(verifyAt(strict, 'test', 'a').finally(strict.close)).rejects.toMatchObject({ status: 429 });
});

test('half a store’s settings, or a wrong key file, stop the start and name the setting', async () => {
  await expect(startPurchases({ APPLE_KEY_ID: 'ABC' })).rejects.toThrow(/APPLE_KEY_FILE.*APPLE_ROOT_FILES/);
  const google = {
    GOOGLE_KEY_FILE: saved(server.dataDir, 'key.json', '{"type":"external_account"}'),
    GOOGLE_PUSH_ACCOUNT: 'push@example.test',
    GOOGLE_PUSH_AUDIENCE: 'audience',
    GOOGLE_API_URL: server.url,
    GOOGLE_TOKEN_URL: server.url,
    GOOGLE_CERTS_URL: server.url,
  };
  await expect(startPurchases(google)).rejects.toThrow('GOOGLE_KEY_FILE: the file is missing, or is not');
});
