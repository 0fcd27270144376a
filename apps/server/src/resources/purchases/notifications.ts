import { defineEndpoint } from '@traffic-law/api/client';
import type { Logger } from 'pino';
import { z } from 'zod';
import { Refusal } from '../../http/refusal.ts';
import { reasonOf } from './ledger.ts';

export const notificationEndpoint = <Request extends z.ZodType>(
  store: 'google' | 'apple',
  request: Request,
) =>
  defineEndpoint({ method: 'POST', path: `/purchases/${store}/notifications`, request, reply: z.object({}) });

export const notFromStore = (): Refusal => new Refusal(401, 'not-from-store', 'The store did not sign this');

/** Both stores send a notification again until it is answered with success. */
export async function orAskAgain<T>(log: Logger, work: Promise<T>): Promise<T> {
  try {
    return await work;
  } catch (error) {
    log.warn({ reason: reasonOf(error) }, 'store notification not handled');
    throw new Refusal(503, 'store-unavailable', 'The store could not be asked. Send this again');
  }
}
