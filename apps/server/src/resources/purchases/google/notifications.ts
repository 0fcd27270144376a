import { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import type { Services } from '../../../resource.ts';
import type { Ledger } from '../ledger.ts';
import { notFromStore, notificationEndpoint, orAskAgain } from '../notifications.ts';
import type { GoogleSettings } from '../settings.ts';
import { transportTo } from './transport.ts';

const pushed = notificationEndpoint(
  'google',
  z.object({ message: z.object({ data: z.string().default('') }) }),
);

const noticeSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: z.string(), orderId: z.string() }).optional(),
});

function readNotice(data: string): z.infer<typeof noticeSchema> | null {
  try {
    return noticeSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
  } catch {
    return null;
  }
}

/** Real-time notifications, pushed by Pub/Sub. They may repeat or come out of order, so each only prompts a fresh look. */
export function addGoogleNotifications(
  { routes, log }: Services,
  settings: GoogleSettings,
  ledger: Ledger,
): void {
  const verifier = new OAuth2Client({
    endpoints: { oauth2FederatedSignonPemCertsUrl: settings.GOOGLE_CERTS_URL },
    transporterOptions: transportTo(settings.GOOGLE_TOKEN_URL),
  });

  /** Anyone with a Google project can have a token signed, so the sender's account is checked too. */
  async function isFromPubSub(authorization: string): Promise<boolean> {
    const idToken = authorization.replace(/^Bearer /, '');
    const audience = settings.GOOGLE_PUSH_AUDIENCE;
    const claims = (await verifier.verifyIdToken({ idToken, audience }).catch(() => null))?.getPayload();
    return claims?.email_verified === true && claims.email === settings.GOOGLE_PUSH_ACCOUNT;
  }

  routes.public(pushed, async ({ message }, { ctx }) => {
    if (!(await isFromPubSub(ctx.get('Authorization')))) throw notFromStore();
    const notice = readNotice(message.data);
    if (notice?.packageName !== settings.APP_ID) {
      // A refusal would only have it sent again.
      log.warn('a Google notification was unreadable, or about another app');
      return {};
    }
    const voided = notice.voidedPurchaseNotification;
    const token = (notice.subscriptionNotification ?? voided)?.purchaseToken;
    if (token) await orAskAgain(log, ledger.refresh('google', token));
    if (voided) await ledger.markRefunded('google', voided.purchaseToken, voided.orderId);
    return {};
  });
}
