import { announcementOf, NOTIFICATION_CHANNEL } from '@traffic-law/api/signals';
import type { DocumentStore } from '../../../store/index.ts';
import { pushTickets, pushTokens, storedSignals, type StoredSignal } from '../collections.ts';
import type { WithPushService } from './expoService.ts';
import { handlePushError, inMinutes, retryLater, settle, throwIfAny } from './outcomes.ts';

/** Expo advises reading a receipt after 15 minutes, and keeps it for a day. */
export const RECEIPT_MINUTES = 15;

/** Sends the pushes that are due, and returns how many Expo accepted. */
export async function sendDue(
  store: DocumentStore,
  withService: WithPushService,
  stop: AbortSignal,
): Promise<number> {
  const faults: (string | null)[] = [];
  let accepted = 0;

  // One a request: Expo refuses a whole batch if a stranger has put in a token of another app.
  async function send(signal: StoredSignal) {
    const device = await store.collection(pushTokens).get(signal.sender);
    const words = device && announcementOf(signal.status, device.language);
    if (!device || !words) return settle(store, signal);

    const message = {
      to: device.token,
      ...words,
      data: { subject: signal.id },
      channelId: NOTIFICATION_CHANNEL,
    };
    const [ticket] = await withService((service) => service.sendPushNotificationsAsync([message])).catch(
      async ({ statusCode, code }: { statusCode?: number; code?: string }) => {
        await retryLater(store, signal);
        throw new Error(
          statusCode ? `Expo answered ${statusCode} ${code ?? ''}`.trim() : 'Expo cannot be reached',
        );
      },
    );
    await settle(store, signal);
    const push = { signalId: signal.id, sender: signal.sender, token: device.token };
    if (ticket?.status === 'error') faults.push(await handlePushError(store, ticket, push));
    if (ticket?.status !== 'ok') return;
    accepted++;
    await store
      .collection(pushTickets)
      .put({ id: ticket.id, ...push, checkAt: inMinutes(RECEIPT_MINUTES), expiresAt: inMinutes(24 * 60) });
  }

  while (!stop.aborted) {
    const where = { pushDueAt: { lte: inMinutes(0) } };
    const [signal] = await store
      .collection(storedSignals)
      .find({ where, sort: { pushDueAt: 'asc' }, limit: 1 });
    if (!signal) break;
    await send(signal);
  }
  throwIfAny(faults);
  return accepted;
}
