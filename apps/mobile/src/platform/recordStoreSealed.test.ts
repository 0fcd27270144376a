import { randomBytes } from 'node:crypto';
import { plainPut } from '@traffic-law/core/records';
import { secretBox } from '@traffic-law/core/sync';
import { nodeSqlite } from '../../../../testing/personal/nodeSqlite';
import { storeContract } from '../../../../testing/personal/storeContract';
import { sealedStore } from './recordStoreSealed';
import { sqliteRecordStore } from './recordStoreSql';

const inMemory = () => sqliteRecordStore(async () => nodeSqlite());
const bytes = (length) => Uint8Array.from(randomBytes(length));

function withNewKey(store) {
  const box = secretBox(bytes(32), bytes);
  return sealedStore(store, async () => box);
}

test.each(storeContract)('$title', async ({ run, expected }) => {
  expect(await run(withNewKey(inMemory()), 'things')).toEqual(expected);
});

test('a file restored onto another phone shows nothing, and takes new records', async () => {
  const file = inMemory();
  await withNewKey(file).write([plainPut('drafts', 'old', 'чуже')]);
  const otherPhone = withNewKey(file);
  await otherPhone.write([plainPut('drafts', 'new', 'своє')]);
  expect(await otherPhone.get('drafts', 'old')).toBeNull();
  expect(await otherPhone.list('drafts')).toMatchObject([{ value: 'своє' }]);
});
