import type { DocumentStore } from '../../../store/index.ts';
import { pushTickets } from '../collections.ts';
import type { WithPushService } from './expoService.ts';
import { handlePushError, inMinutes, throwIfAny } from './outcomes.ts';
import { RECEIPT_MINUTES } from './sendDue.ts';

/** What Expo's own client asks for at a time. */
const BATCH = 300;

/** Reads the receipts that should be ready, and returns how many there were. */
export async function readReceipts(store: DocumentStore, withService: WithPushService): Promise<number> {
  const tickets = store.collection(pushTickets);
  const due = await tickets.find({
    where: { checkAt: { lte: inMinutes(0) } },
    sort: { checkAt: 'asc' },
    limit: BATCH,
  });
  if (due.length === 0) return 0;

  // Put off first, so that a failed request or a missing receipt is asked about again later, and not at once.
  for (const { id } of due) await tickets.update(id, { set: { checkAt: inMinutes(RECEIPT_MINUTES) } });
  const receipts = await withService((service) =>
    service.getPushNotificationReceiptsAsync(due.map(({ id }) => id)),
  );
  const faults: (string | null)[] = [];
  for (const ticket of due) {
    const receipt = receipts[ticket.id];
    if (receipt?.status === 'error') faults.push(await handlePushError(store, receipt, ticket));
    if (receipt) await tickets.delete(ticket.id);
  }
  throwIfAny(faults);
  return Object.keys(receipts).length;
}
