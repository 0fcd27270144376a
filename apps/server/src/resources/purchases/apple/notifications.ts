import { z } from 'zod';
import type { Services } from '../../../resource.ts';
import type { Ledger } from '../ledger.ts';
import { notFromStore, notificationEndpoint, orAskAgain } from '../notifications.ts';
import { keyOfTransaction } from './appleStore.ts';
import { inAnyEnvironment, type AppleEnvironment } from './environments.ts';

const notified = notificationEndpoint('apple', z.object({ signedPayload: z.string() }));

/** A test or a summary names no transaction, and so has no key. */
async function readNotice(environment: AppleEnvironment, signedPayload: string) {
  const { verifier } = environment;
  const signed = (await verifier.verifyAndDecodeNotification(signedPayload)).data?.signedTransactionInfo;
  return { key: signed && keyOfTransaction(environment, await verifier.verifyAndDecodeTransaction(signed)) };
}

/** App Store Server Notifications, version 2. They may repeat or come out of order, so each only prompts a fresh look. */
export function addAppleNotifications(
  { routes, log }: Services,
  environments: readonly AppleEnvironment[],
  ledger: Ledger,
): void {
  routes.public(notified, async ({ signedPayload }) => {
    const notice = await orAskAgain(
      log,
      inAnyEnvironment(environments, (one) => readNotice(one, signedPayload)),
    );
    if (!notice) throw notFromStore();
    if (notice.key) await orAskAgain(log, ledger.refresh('apple', notice.key));
    return {};
  });
}
