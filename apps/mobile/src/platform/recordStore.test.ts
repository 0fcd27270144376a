import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { plainPut } from '@traffic-law/core/records';
import { nodeSqlite } from '../../../../testing/personal/nodeSqlite';
import { storeContract } from '../../../../testing/personal/storeContract';
import { STORE_VERSION } from './recordStore.types';
import { sqliteRecordStore } from './recordStoreSql';

const storeOn = (db) => sqliteRecordStore(async () => db);

test.each(storeContract)('$title', async ({ run, expected }) => {
  expect(await run(storeOn(nodeSqlite()), 'things')).toEqual(expected);
});

test('what was written is there when the file is opened again', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'personal-'));
  const [first, second] = [nodeSqlite(join(folder, 'db')), nodeSqlite(join(folder, 'db'))];
  await storeOn(first).write([plainPut('things', 'a', 'ціле')]);
  first.raw.close();
  expect(await storeOn(second).get('things', 'a')).toMatchObject({ value: 'ціле' });
  second.raw.close();
  rmSync(folder, { recursive: true });
});

test('a store of a later version is refused and left as it is', async () => {
  const db = nodeSqlite();
  db.raw.pragma(`user_version = ${STORE_VERSION + 1}`);
  await expect(storeOn(db).write([plainPut('things', 'a', 1)])).rejects.toThrow('newer version');
  expect(db.raw.prepare('SELECT * FROM sqlite_schema').all()).toEqual([]);
});

test('a store that failed to open is tried again', async () => {
  const store = sqliteRecordStore(
    jest.fn().mockRejectedValueOnce(new Error('Locked')).mockResolvedValue(nodeSqlite()),
  );
  await expect(store.list('things')).rejects.toThrow('Locked');
  expect(await store.list('things')).toEqual([]);
});
