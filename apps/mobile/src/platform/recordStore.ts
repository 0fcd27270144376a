import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { STORE_VERSION, type Change, type RecordStore, type StoredRecord } from './recordStore.types';

/** The statements that lead to each version, from the first. */
const MIGRATIONS = [
  `CREATE TABLE records (
     collection TEXT NOT NULL, id TEXT NOT NULL, "group" TEXT NOT NULL, "order" REAL NOT NULL, value TEXT NOT NULL,
     PRIMARY KEY (collection, id)
   );
   CREATE INDEX records_in_order ON records (collection, "order", id);
   CREATE INDEX records_by_group ON records (collection, "group", "order", id);`,
];

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('personal.db');
  await db.execAsync('PRAGMA journal_mode = WAL');
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > STORE_VERSION) throw new Error('Personal data was saved by a newer version of the app');
  if (version < STORE_VERSION) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${STORE_VERSION};`),
    );
  }
  return db;
}

let opened: Promise<SQLiteDatabase> | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

// One connection has one transaction at a time, and a read must not see half of it.
function inTurn<T>(job: (db: SQLiteDatabase) => Promise<T>): Promise<T> {
  const result = lastJob.then(async () => job(await (opened ??= open())));
  lastJob = result.catch(() => undefined);
  return result;
}

const select = (where: string, args: (string | number)[]) =>
  inTurn(async (db) => {
    const rows = await db.getAllAsync<StoredRecord & { value: string }>(
      `SELECT * FROM records WHERE ${where}`,
      args,
    );
    return rows.map((row): StoredRecord => ({ ...row, value: JSON.parse(row.value) }));
  });

function apply(db: SQLiteDatabase, change: Change) {
  if ('remove' in change) {
    const { collection, id } = change.remove;
    return db.runAsync('DELETE FROM records WHERE collection = ? AND id = ?', [collection, id]);
  }
  const { collection, id, group, order, value } = change.put;
  return db.runAsync('REPLACE INTO records VALUES (?, ?, ?, ?, ?)', [
    collection,
    id,
    group,
    order,
    JSON.stringify(value),
  ]);
}

const NEWEST_FIRST = 'ORDER BY "order" DESC, id DESC LIMIT ?';

export const recordStore: RecordStore = {
  get: async (collection, id) => (await select('collection = ? AND id = ?', [collection, id]))[0] ?? null,
  list: (collection, { group, limit = -1 } = {}) =>
    group === undefined
      ? select(`collection = ? ${NEWEST_FIRST}`, [collection, limit])
      : select(`collection = ? AND "group" = ? ${NEWEST_FIRST}`, [collection, group, limit]),
  write: (changes) =>
    inTurn((db) =>
      db.withTransactionAsync(async () => {
        for (const change of changes) await apply(db, change);
      }),
    ),
  onOutsideChange: () => undefined,
};
