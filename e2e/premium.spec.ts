import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createApi } from '@traffic-law/api/client';
import { causeTestEvent } from '@traffic-law/api/purchases';
import { expect, grantPremium, openApp, openTab, screen, startServer, test } from './support/index.ts';

const DAY_MS = 86_400_000;
const inDays = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

const press = (page, name) => page.getByRole('button', { name }).last().click();
const paywall = (page) => screen(page).getByTestId('paywall');
const shown = (page, text) => expect(screen(page).getByText(text)).toBeVisible();
const vinField = (page) => screen(page).getByRole('textbox');

async function pay(page, how = 'Approve the payment') {
  await press(page, /^(Start free trial|Subscribe)$/);
  await press(page, how);
}

test('acceptance 3: a free user’s tap on Find in page opens the Paywall, and a purchase carries it out', async ({
  page,
}) => {
  await openApp(page, '/law/kupap:122');
  await press(page, 'Find in page');
  await expect(paywall(page)).toBeVisible();
  await expect(page).toHaveURL(/\/premium$/);
  await shown(page, /^Test store$/);

  await pay(page, 'Decline the payment');
  await shown(page, 'Payment not completed');
  await shown(page, /7 days free, then 399\s₴ a year/);

  await pay(page);
  await expect(screen(page).getByRole('searchbox')).toBeFocused();
  await expect(page).toHaveURL(/\/law\/kupap(:|%3A)122/);
});

test('trial, expiry and restore', async ({ page, server }) => {
  await openApp(page, '/tools/vin');
  await shown(page, 'VIN decoder: part of Premium');
  await page.getByRole('radio', { name: /Monthly/ }).click();
  await pay(page);
  await expect(vinField(page)).toBeVisible();

  await openTab(page, 'Profile');
  await shown(page, 'Premium: free trial');
  await shown(page, /^Free until \d\d\.\d\d\.\d{4}/);
  await press(page, 'Manage subscription');
  await press(page, 'Expire now');
  await shown(page, 'Premium has ended');

  await page.goto('/tools/vin');
  await expect(page.getByRole('button', { name: 'Subscribe', exact: true })).toBeVisible();
  await expect(screen(page).getByText(/days free/)).toHaveCount(0);
  await press(page, 'Restore purchases');
  await shown(page, 'No active subscription was found');

  // The user subscribes again in the store itself.
  const account = await page.evaluate(() => localStorage.getItem('secret:test-store-account'));
  await createApi(server.url).call(causeTestEvent, { account: String(account), event: 'renew' });
  await press(page, 'Restore purchases');
  await expect(vinField(page)).toBeVisible();
  await openTab(page, 'Profile');
  await shown(page, 'Premium: monthly plan');
});

test.describe('with a connection that fails', () => {
  // Requests that pass through the service worker cannot be intercepted.
  test.use({ serviceWorkers: 'block' });

  test('a pending purchase whose verification was cut off completes by itself', async ({ page }) => {
    await openApp(page, '/tools/vin');
    await page.route('**/purchases/verify', (route) => route.abort());
    await pay(page, 'Approve in a few seconds');
    await shown(page, 'Confirming your purchase');
    await page.reload();
    await shown(page, 'Confirming your purchase');
    await expect(page.getByRole('radio')).toHaveCount(0);
    await page.unroute('**/purchases/verify');
    await expect(vinField(page)).toBeVisible();
  });

  test('premium holds for three days past its end, and setting the clock back does not return it', async ({
    page,
  }) => {
    await openApp(page, '/premium');
    await pay(page);
    await shown(page, 'Premium: free trial');
    await page.route('**/purchases/**', (route) => route.fulfill({ status: 503 }));
    const reopenOnDay = async (day) => {
      await page.clock.setSystemTime(inDays(day));
      await page.reload();
    };

    await reopenOnDay(9.9);
    await shown(page, /^No renewal is confirmed yet/);
    await reopenOnDay(10.1);
    await shown(page, 'Could not check the subscription');
    await shown(page, 'Could not get the prices');
    await reopenOnDay(1);
    await shown(page, 'Could not check the subscription');

    await page.unroute('**/purchases/**');
    await shown(page, 'Premium: free trial');
  });
});

const STANDINGS = [
  ['free', false, { active: false, plan: 'none', state: 'unknown', expiresAt: null }],
  ['trial', true, { plan: 'trial', expiresAt: inDays(7) }],
  ['expired', false, { expiresAt: inDays(-3.1) }],
  ['paid', true, { expiresAt: inDays(30) }],
  ['ended by the store', false, { active: false, plan: 'none', state: 'refunded', expiresAt: inDays(30) }],
  ['grace', true, { expiresAt: inDays(-2.9) }],
] as const;

const TOOLS = [
  'shifts',
  'drafts',
  'draft',
  'vin',
  'calculator',
  'checklist',
  'standards',
  'border',
  'cameras',
];

test('every gate, for free, trial, paid, grace and expired', async ({ page }) => {
  const inEachStanding = async (gate, check) => {
    for (const [name, premium, entitlement] of STANDINGS) {
      await grantPremium(page, entitlement);
      await test.step(`${gate}: ${name}`, () => check(premium));
    }
  };

  await openApp(page, '/');
  await inEachStanding('ads', (premium) =>
    expect(screen(page).getByTestId('ad-banner')).toHaveCount(premium ? 0 : 1),
  );

  for (const tool of TOOLS) {
    await page.goto(`/tools/${tool}`);
    await expect(page).toHaveURL(new RegExp(`/tools/${tool}`));
    await inEachStanding(tool, async (premium) => {
      await expect(paywall(page)).toHaveCount(premium ? 0 : 1);
      await expect(screen(page)).toBeVisible();
    });
  }

  await page.goto('/law/kupap:122');
  await expect(screen(page).getByRole('button', { name: 'Find in page' })).toBeVisible();
  for (const action of ['Find in page', 'Add a bookmark']) {
    await inEachStanding(action, async (premium) => {
      await press(page, action);
      await expect(page.getByRole('button', { name: action })).toHaveCount(0);
      await expect(paywall(page)).toHaveCount(premium ? 0 : 1);
      await press(page, premium ? /^(Close|Cancel)/ : 'Back');
    });
  }
});

test('a draft outlives premium, and can still be exported', async ({ page }) => {
  await openApp(page, '/tools/draft');
  await grantPremium(page);
  await screen(page).getByRole('textbox', { name: 'Plate' }).fill('AA1234BC');
  await grantPremium(page, { expiresAt: inDays(-4) });
  await expect(paywall(page)).toBeVisible();

  await page.goto('/profile/backup');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save to a file')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/[AА]{2} ?1234 ?[BВ][CС]/);
});

test('no banner stands over an article, a fine or the crash memo', async ({ page }) => {
  await openApp(page, '/fines');
  await expect(screen(page).getByTestId('ad-banner')).toBeVisible();
  await press(page, /₴/);
  await expect(page).not.toHaveURL(/\/fines$/);
  await expect(screen(page).getByTestId('ad-banner')).toHaveCount(0);
  for (const path of ['/law/kupap:122', '/memos/after-crash']) {
    await page.goto(path);
    await expect(screen(page).getByRole('button', { name: 'Back' })).toBeVisible();
    await expect(screen(page).getByTestId('ad-banner')).toHaveCount(0);
  }
});

test('in production the web app says that premium is bought in the phone app', async ({ page }) => {
  const production = await startServer({
    env: { NODE_ENV: 'production', TOKEN_SECRET: randomBytes(32).toString('hex'), OUTSIDE_JOBS: 'false' },
  });
  try {
    await openApp(page, `${production.url}/premium`);
    await shown(page, 'Premium is bought in the phone app');
    await expect(screen(page).getByText('Test store')).toHaveCount(0);
  } finally {
    await production.stop();
  }
});
