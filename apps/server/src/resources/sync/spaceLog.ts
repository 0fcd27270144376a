import { randomUUID } from 'node:crypto';
import { BATCH_BYTES, BATCH_RECORDS } from '@traffic-law/api/sync';
import type { Sealed } from '@traffic-law/core/sync';
import { Refusal } from '../../http/refusal.ts';
import type { DocumentStore } from '../../store/index.ts';
import { sealedRecords, spaces as spaceSpec, type Space } from './collections.ts';

/** What a record costs beside its data, so that the quota also bounds their number. */
const OVERHEAD_BYTES = 256;

const costOf = (records: readonly { data: string }[]) =>
  records.reduce((sum, { data }) => sum + data.length + OVERHEAD_BYTES, 0);

const cursorAt = ({ epoch }: Space, seq: number) => `${epoch}:${seq}`;

/** Null for a cursor of another epoch. */
function seqOf(space: Space, cursor: string | null): number | null {
  const [epoch, seq] = cursor?.split(':') ?? [];
  return epoch === space.epoch ? Number(seq) : null;
}

/**
 * Each space is a log of ciphertext. The store has no transactions, so a push takes effect in one conditional
 * write to the space's own document, and whoever reads that next moves it into the records. A reader thus never
 * passes a number whose record is still on its way, whichever replica stalls or dies.
 */
export function createSpaceLog(store: DocumentStore, quotaBytes: number) {
  const spaces = store.collection(spaceSpec);
  const records = store.collection(sealedRecords);

  async function moveTail({ id, epoch, head, tail }: Space): Promise<void> {
    if (!tail) return;
    await records.insertMany(tail.records).catch(async () => {
      // Another request has moved some or all of them. Any other failure comes again here.
      for (const record of tail.records) await records.insert(record);
    });
    if (tail.replaces.length > 0) await records.deleteMany({ id: { in: tail.replaces } });
    await spaces.update(id, { set: { tail: null }, if: { epoch, head } });
  }

  async function open(id: string, cursor: string | null): Promise<Space> {
    const space = await spaces.get(id);
    if (!space) throw new Refusal(404, 'no-space', 'There is no such space');
    await moveTail(space);
    if ((seqOf(space, cursor) ?? 0) <= space.head) return space;
    // A device has read further than the log goes: the database was restored from a backup.
    await spaces.update(id, { set: { epoch: randomUUID() }, if: { epoch: space.epoch } });
    return open(id, cursor);
  }

  async function pull(id: string, cursor: string | null) {
    const space = await open(id, cursor);
    const after = seqOf(space, cursor);
    const between = (gt: number, lte: number, limit: number) =>
      gt < lte ? records.find({ where: { space: id, seq: { gt, lte } }, sort: { seq: 'asc' }, limit }) : [];

    const [first] = await between(after ?? 0, space.head, 1);
    const end = Math.min(space.head, (first?.seq ?? space.head) + BATCH_BYTES);
    const page = first ? [first, ...(await between(first.seq, end, BATCH_RECORDS - 1))] : [];
    const reached = page[BATCH_RECORDS - 1]?.seq ?? end;
    return {
      records: page.map(({ slot, data }) => ({ key: slot.slice(id.length + 1), data })),
      cursor: cursorAt(space, reached),
      more: reached < space.head,
      restarted: cursor !== null && after === null,
    };
  }

  async function push(id: string, cursor: string, sealed: readonly Sealed[]): Promise<{ cursor: string }> {
    for (;;) {
      const space = await open(id, cursor);
      const after = seqOf(space, cursor);
      let head = space.head;
      const added = sealed.map(({ key, data }) => {
        head += data.length;
        return { id: `${space.epoch}:${head}`, space: id, seq: head, slot: `${id}:${key}`, data };
      });
      const earlier = await records.find({ where: { slot: { in: added.map(({ slot }) => slot) } } });
      const replaced = earlier.filter(({ seq }) => seq <= (after ?? 0));
      const growth = costOf(added) - costOf(replaced);
      if (growth > 0 && space.bytes + growth > quotaBytes) {
        throw new Refusal(413, 'space-full', `A space holds at most ${quotaBytes} bytes`);
      }
      const tail = { records: added, replaces: replaced.map((record) => record.id) };
      const unchanged = { epoch: space.epoch, head: space.head };
      const stored = await spaces.update(id, {
        set: { head, tail, bytes: space.bytes + growth },
        if: unchanged,
      });
      if (!stored) continue;
      await moveTail(stored);
      return { cursor: after === space.head ? cursorAt(space, head) : cursor };
    }
  }

  return {
    pull,
    push,
    create: (id: string) => spaces.insert({ id, epoch: randomUUID(), head: 0, bytes: 0, tail: null }),
    async remove(id: string): Promise<void> {
      await spaces.delete(id);
      await records.deleteMany({ space: id });
    },
  };
}
