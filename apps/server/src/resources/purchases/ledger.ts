import type { StoreName } from '@traffic-law/api/purchases';
import type { Services } from '../../resource.ts';
import type { AppStore } from './appStore.ts';
import { blankRecord, purchaseRecords, recordId, type PurchaseRecord } from './records.ts';

export type AppStores = Partial<Record<StoreName, AppStore>>;

/** Only the message: a client's error also holds its request, with the token and our credentials. */
export const reasonOf = (error: unknown): string => String((Object(error) as Error).message || error);

/** Keeps the records in step with the stores. Every step can be repeated, on any replica. */
export function createLedger({ store, log, inBackground }: Services, appStores: AppStores) {
  const records = store.collection(purchaseRecords);

  function appStore(name: StoreName): AppStore {
    const found = appStores[name];
    if (!found) throw new Error(`The ${name} store is not set up`);
    return found;
  }

  async function retire(name: StoreName, key: string) {
    await records.insert(blankRecord(name, key));
    await records.update(recordId(name, key), { set: { replaced: true } });
  }

  /** Records the store's word, and gives the acknowledgement that is still owed. */
  async function ask(name: StoreName, key: string) {
    const id = recordId(name, key);
    const askedAt = Date.now();
    const finding = await appStore(name).lookUp(key);
    if (!finding) return null;
    const { subscription, orderId = null, replaces, acknowledge } = finding;
    await records.insert(blankRecord(name, key));
    // A slow answer to an earlier question must not undo a later one.
    await records.update(id, {
      set: { subscription, orderId, askedAt, toAcknowledge: acknowledge ? key : null },
      if: { askedAt: { lte: askedAt } },
    });
    if (replaces) await retire(name, replaces);
    const settle = async () => {
      await acknowledge?.();
      await records.update(id, { set: { toAcknowledge: null } });
    };
    return { settle: acknowledge && settle };
  }

  const notAcknowledged = (error: unknown) =>
    log.warn({ reason: reasonOf(error) }, 'purchase not acknowledged');

  return {
    appStore,
    recorded: (name: StoreName, key: string) => records.get(recordId(name, key)),

    /** Null if the store does not know the subscription. */
    async refresh(name: StoreName, key: string): Promise<PurchaseRecord | null> {
      const answer = await ask(name, key);
      if (!answer) return null;
      const { settle } = answer;
      if (settle) inBackground(() => settle().catch(notAcknowledged));
      return records.get(recordId(name, key));
    },

    /** A refund of an earlier period leaves the present one alone. */
    async markRefunded(name: StoreName, key: string, orderId: string): Promise<void> {
      await records.update(recordId(name, key), { set: { refundedOrderId: orderId }, if: { orderId } });
    },

    /** Google refunds a purchase that is not acknowledged within three days. */
    async acknowledgeOwed(signal: AbortSignal): Promise<{ done: number; failed: number }> {
      const count = { done: 0, failed: 0 };
      for (const record of await records.find({ where: { toAcknowledge: { ne: null } } })) {
        if (signal.aborted || !record.toAcknowledge) break;
        try {
          const answer = await ask(record.store, record.toAcknowledge);
          if (answer) await answer.settle?.();
          else await records.update(record.id, { set: { toAcknowledge: null } });
          count.done += 1;
        } catch (error) {
          notAcknowledged(error);
          count.failed += 1;
        }
      }
      return count;
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
