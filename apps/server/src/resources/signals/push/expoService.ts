import type { Expo } from 'expo-server-sdk';

const TIMEOUT_MS = 8000;

export type PushService = Pick<Expo, 'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'>;

export type WithPushService = <Result>(work: (service: PushService) => Promise<Result>) => Promise<Result>;

/** Expo's own client, loaded when there is first something to send. */
export const expoService =
  (origin: string, accessToken?: string): WithPushService =>
  async (work) => {
    const [{ Expo }, { Pool }] = await Promise.all([import('expo-server-sdk'), import('undici')]);
    // The SDK has no option for its address or a time limit. A pool connects only to its own origin, and has both.
    const httpAgent = new Pool(origin, {
      connectTimeout: TIMEOUT_MS,
      headersTimeout: TIMEOUT_MS,
      bodyTimeout: TIMEOUT_MS,
    });
    try {
      return await work(new Expo({ httpAgent, accessToken }));
    } finally {
      await httpAgent.destroy();
    }
  };
