import { collectionsOf, type ListOptions, type Records, type StoredRecord } from '@traffic-law/core/records';
import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import { STORE_VERSION, type DeviceStore } from './recordStore.types';

interface Schema extends DBSchema {
  records: {
    key: [string, string];
    value: StoredRecord;
    indexes: { inOrder: [string, number]; byGroup: [string, string, number] };
  };
}

type Table = IDBPObjectStore<Schema, ['records'], 'records', 'readonly' | 'readwrite'>;

let opened: Promise<IDBPDatabase<Schema>> | undefined;

function open(): Promise<IDBPDatabase<Schema>> {
  if (opened) return opened;
  const forget = () => (opened = undefined);
  opened = openDB<Schema>('personal', STORE_VERSION, {
    upgrade(db, oldVersion) {
      if (oldVersion < 1) {
        const records = db.createObjectStore('records', { keyPath: ['collection', 'id'] });
        records.createIndex('inOrder', ['collection', 'order']);
        records.createIndex('byGroup', ['collection', 'group', 'order']);
      }
    },
    // A newer version in another tab is waiting to migrate.
    blocking: () => location.reload(),
    terminated: forget,
  });
  opened.catch(forget);
  return opened;
}

const get = async (table: Table, collection: string, id: string) =>
  (await table.get([collection, id])) ?? null;

async function list(table: Table, collection: string, { group, limit }: ListOptions = {}) {
  const prefix = group === undefined ? [collection] : [collection, group];
  const range = IDBKeyRange.bound([...prefix, -Infinity], [...prefix, Infinity]);
  const index = table.index(group === undefined ? 'inOrder' : 'byGroup');
  if (limit === undefined) return (await index.getAll(range)).reverse();
  const records: StoredRecord[] = [];
  let cursor = await index.openCursor(range, 'prev');
  for (; cursor && records.length < limit; cursor = await cursor.continue()) records.push(cursor.value);
  return records;
}

const otherTabs = new BroadcastChannel('personal');

async function transact<T>(job: (records: Records) => Promise<T>): Promise<T> {
  const transaction = (await open()).transaction('records', 'readwrite');
  const table = transaction.store;
  const written = new Set<string>();
  const work = job({
    get: (collection, id) => get(table, collection, id),
    list: (collection, options) => list(table, collection, options),
    async write(changes) {
      for (const collection of collectionsOf(changes)) written.add(collection);
      await Promise.all(
        changes.map(async (change) =>
          'put' in change
            ? table.put(change.put)
            : table.delete([change.remove.collection, change.remove.id]),
        ),
      );
    },
  }).catch((error: unknown) => {
    // Only a failed request aborts by itself; after any other throw the earlier writes would be committed.
    if (!transaction.error) transaction.abort();
    throw error;
  });
  const [result] = await Promise.all([work, transaction.done]);
  if (written.size > 0) otherTabs.postMessage([...written]);
  return result;
}

let askedToKeep = false;

export const recordStore: DeviceStore = {
  get: async (collection, id) => get((await open()).transaction('records').store, collection, id),
  list: async (collection, options) => list((await open()).transaction('records').store, collection, options),
  write: (changes) => transact((records) => records.write(changes)),
  transact,
  onOutsideChange: (listener) =>
    otherTabs.addEventListener('message', ({ data }: MessageEvent<string[]>) => listener(data)),
  keep() {
    if (!askedToKeep) void navigator.storage?.persist?.();
    askedToKeep = true;
  },
};
