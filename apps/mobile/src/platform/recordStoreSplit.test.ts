import { plainPut } from '@traffic-law/core/records';
import { openDatabaseAsync } from 'expo-sqlite';
import { nodeSqlite } from '../../../../testing/personal/nodeSqlite';
import { storeContract } from '../../../../testing/personal/storeContract';
import { drafts } from '../features/drafts/store';
import { recordStore } from './recordStore';
import { splitStore } from './recordStoreSplit';
import { sqliteRecordStore } from './recordStoreSql';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

jest.mock('./secrets', () => ({ secrets: { get: async () => null, set: async () => undefined } }));

const inMemory = () => sqliteRecordStore(async () => nodeSqlite());

describe.each(['things', 'others'])('with %s kept apart', (apart) => {
  test.each(storeContract)('$title', async ({ run, expected }) => {
    expect(await run(splitStore(inMemory(), inMemory(), apart), 'things')).toEqual(expected);
  });
});

test('a step that fails leaves both files as they were', async () => {
  const store = splitStore(inMemory(), inMemory(), 'drafts');
  const failing = store.transact(async (records) => {
    await records.write([plainPut('notes', 'a', 1), plainPut('drafts', 'b', 2)]);
    throw new Error('Stopped');
  });
  await expect(failing).rejects.toThrow('Stopped');
  expect([await store.list('notes'), await store.list('drafts')]).toEqual([[], []]);
});

test('offence drafts are not in the file that Android backs up, and are encrypted in their own', async () => {
  const files = {};
  openDatabaseAsync.mockImplementation(async (name) => (files[name] = nodeSqlite()));
  await recordStore.write([plainPut('notes', 'a', 1), plainPut(drafts.name, 'b', 'AA0001AA')]);
  const collectionsIn = (name) => files[name].raw.prepare('SELECT collection FROM records').pluck().all();
  expect([collectionsIn('personal.db'), collectionsIn('drafts.db')]).toEqual([['notes'], ['drafts']]);
  expect(files['drafts.db'].raw.serialize().includes('AA0001AA')).toBe(false);
  expect(await recordStore.get(drafts.name, 'b')).toMatchObject({ value: 'AA0001AA' });
});
