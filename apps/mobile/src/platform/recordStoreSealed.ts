import type { Change, Records, RecordStore, StoredRecord } from '@traffic-law/core/records';
import type { SecretBox } from '@traffic-law/core/sync';

/** A store whose values are encrypted. A record sealed under another key, as in a backup from another phone, is not seen. */
export function sealedStore(store: RecordStore, openBox: () => Promise<SecretBox>): RecordStore {
  async function opened(records: StoredRecord[]): Promise<StoredRecord[]> {
    if (records.length === 0) return [];
    const box = await openBox();
    return records.flatMap((record) => {
      const text = box.open(record.id, record.value as string);
      return text === null ? [] : { ...record, value: JSON.parse(text) as unknown };
    });
  }

  async function sealed(change: Change): Promise<Change> {
    if (!('put' in change)) return change;
    const { id, value } = change.put;
    return { put: { ...change.put, value: (await openBox()).seal(id, JSON.stringify(value)) } };
  }

  const over = (records: Records): Records => ({
    async get(collection, id) {
      const record = await records.get(collection, id);
      return (await opened(record ? [record] : []))[0] ?? null;
    },
    list: async (collection, options) => opened(await records.list(collection, options)),
    write: async (changes) => records.write(await Promise.all(changes.map(sealed))),
  });

  const transact: RecordStore['transact'] = (job) => store.transact((records) => job(over(records)));
  // A write takes its turn before it waits for the key, so that a later read sees it.
  return { ...over(store), write: (changes) => transact((records) => records.write(changes)), transact };
}
