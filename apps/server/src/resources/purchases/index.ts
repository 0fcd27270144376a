import { listStores, verifyReceipts, type StoreName } from '@traffic-law/api/purchases';
import { addressOf } from '../../http/limits.ts';
import { defineResource } from '../../resource.ts';
import { createLedger, type AppStores } from './ledger.ts';
import { purchaseRecords } from './records.ts';
import { hasApple, hasGoogle, purchaseSettings } from './settings.ts';
import { closedTestStore, openTestStore, testAccounts } from './testStore/index.ts';
import { verify } from './verify.ts';

const MAX_BODY_BYTES = 128 * 1024;

export const purchases = defineResource({
  settings: purchaseSettings,
  collections: [purchaseRecords, testAccounts],

  async setup(services, settings) {
    const { core, routes, limits, log } = services;
    if (core.production && settings.TEST_STORE) {
      throw new Error('Bad settings. TEST_STORE: the test store cannot be turned on in production');
    }
    const testing = settings.TEST_STORE ?? !(core.production || hasGoogle(settings) || hasApple(settings));
    const appStores: AppStores = { test: testing ? openTestStore(services) : closedTestStore };
    const ledger = createLedger(services, appStores);
    // The stores' libraries are slow to load, which a local start need not wait for.
    if (hasGoogle(settings)) {
      appStores.google = (await import('./google/index.ts')).openPlayStore(services, settings, ledger);
    }
    if (hasApple(settings)) {
      appStores.apple = (await import('./apple/index.ts')).openAppleStore(services, settings, ledger);
    }

    const stores = (Object.keys(appStores) as StoreName[]).filter(
      (name) => appStores[name] !== closedTestStore,
    );
    routes.public(listStores, () => ({ stores }));

    const checks = {
      name: 'purchase-checks',
      max: settings.PURCHASE_CHECKS_PER_ADDRESS,
      windowMs: 3_600_000,
    };
    routes.public(
      verifyReceipts,
      async ({ receipts }, { ctx }) => {
        await limits.take(checks, addressOf(ctx));
        return verify(ledger, log, receipts);
      },
      { maxBodyBytes: MAX_BODY_BYTES },
    );
  },
});
