import { openDB, type DBSchema } from 'idb';
import { collectionsOf, STORE_VERSION, type RecordStore, type StoredRecord } from './recordStore.types';

interface Schema extends DBSchema {
  records: {
    key: [string, string];
    value: StoredRecord;
    indexes: { inOrder: [string, number]; byGroup: [string, string, number] };
  };
}

const opened = openDB<Schema>('personal', STORE_VERSION, {
  upgrade(db, oldVersion) {
    if (oldVersion < 1) {
      const records = db.createObjectStore('records', { keyPath: ['collection', 'id'] });
      records.createIndex('inOrder', ['collection', 'order']);
      records.createIndex('byGroup', ['collection', 'group', 'order']);
    }
  },
  // A newer version in another tab is waiting to migrate.
  blocking: () => location.reload(),
});

const otherTabs = new BroadcastChannel('personal');

export const recordStore: RecordStore = {
  get: async (collection, id) => (await (await opened).get('records', [collection, id])) ?? null,

  async list(collection, { group, limit } = {}) {
    const prefix = group === undefined ? [collection] : [collection, group];
    const range = IDBKeyRange.bound([...prefix, -Infinity], [...prefix, Infinity]);
    const index = (await opened)
      .transaction('records')
      .store.index(group === undefined ? 'inOrder' : 'byGroup');
    if (limit === undefined) return (await index.getAll(range)).reverse();
    const records: StoredRecord[] = [];
    let cursor = await index.openCursor(range, 'prev');
    for (; cursor && records.length < limit; cursor = await cursor.continue()) records.push(cursor.value);
    return records;
  },

  async write(changes) {
    const { store, done } = (await opened).transaction('records', 'readwrite');
    const requests = changes.map((change) =>
      'put' in change ? store.put(change.put) : store.delete([change.remove.collection, change.remove.id]),
    );
    await Promise.all([...requests, done]);
    otherTabs.postMessage(collectionsOf(changes));
  },

  onOutsideChange: (listener) =>
    otherTabs.addEventListener('message', ({ data }: MessageEvent<string[]>) => listener(data)),
};
