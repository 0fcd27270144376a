import jwt from 'jsonwebtoken';
import { listen } from '../../../testing/loopback.ts';
import { ecKeys, makeAppleChain } from './appleChain.ts';
import { APP_ID, daysFromNow, saved } from './harness.ts';

const ISSUER = '11111111-2222-3333-4444-555555555555';
export const APPLE_APP_ID = 1234567890;

export interface AppleSubscription {
  status: number;
  transaction?: object;
  renewal?: object;
}

/** A JWSTransactionDecodedPayload as the App Store Server API documents it. */
export const appleTransaction = (id: string, change: object = {}): object => ({
  transactionId: `${id}1`,
  originalTransactionId: id,
  bundleId: APP_ID,
  productId: 'premium_yearly',
  type: 'Auto-Renewable Subscription',
  inAppOwnershipType: 'PURCHASED',
  environment: 'Production',
  expiresDate: daysFromNow(365),
  ...change,
});

/** The App Store Server API's subscription statuses, on loopback: production at one address and the sandbox at another. */
export async function startAppleMock(folder: string) {
  const chain = makeAppleChain();
  const apiKey = ecKeys();
  /** By environment and id, as in `Production:1`. A number is the error code that Apple answers with. */
  const subscriptions = new Map<string, AppleSubscription | number>();

  function statuses(environment: string, id: string, { status, transaction, renewal }: AppleSubscription) {
    const last = {
      status,
      originalTransactionId: id,
      signedTransactionInfo: chain.sign(appleTransaction(id, { environment, ...transaction })),
      signedRenewalInfo: chain.sign({
        originalTransactionId: id,
        autoRenewStatus: 1,
        environment,
        ...renewal,
      }),
    };
    const data = [{ subscriptionGroupIdentifier: '21000000', lastTransactions: [last] }];
    return { environment, bundleId: APP_ID, appAppleId: APPLE_APP_ID, data };
  }

  const serve = (environment: string) =>
    listen(({ url = '', headers }, response) => {
      const bearer = headers.authorization?.replace('Bearer ', '') ?? '';
      jwt.verify(bearer, apiKey.publicKey, { issuer: ISSUER, audience: 'appstoreconnect-v1' }, (error) => {
        if (error) return void response.writeHead(401).end('Unauthenticated');
        const [, id = ''] = /^\/inApps\/v1\/subscriptions\/(\d+)/.exec(url) ?? [];
        const found = subscriptions.get(`${environment}:${id}`) ?? 4040010;
        const failed = typeof found === 'number';
        response
          .writeHead(failed ? Math.floor(found / 10_000) : 200, { 'Content-Type': 'application/json' })
          .end(
            JSON.stringify(
              failed ? { errorCode: found, errorMessage: 'Refused.' } : statuses(environment, id, found),
            ),
          );
      });
    });

  const [production, sandbox] = await Promise.all([serve('Production'), serve('Sandbox')]);
  return {
    subscriptions,
    sign: chain.sign,
    close: () => Promise.all([production.close(), sandbox.close()]),
    env: {
      APPLE_KEY_FILE: saved(folder, 'apple.p8', apiKey.privateKey),
      APPLE_KEY_ID: 'TESTKEY123',
      APPLE_ISSUER_ID: ISSUER,
      APPLE_APP_ID: String(APPLE_APP_ID),
      APPLE_ROOT_FILES: saved(folder, 'root.cer', chain.root),
      APPLE_REVOCATION_CHECKS: 'false',
      APPLE_API_URL: production.url,
      APPLE_SANDBOX_API_URL: sandbox.url,
    },
  };
}
