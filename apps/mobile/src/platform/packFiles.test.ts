// On expo-file-system's own JavaScript and its makers' in-memory disk. Downloads are tested in data/pack.
import { createHash } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { packFiles } from './packFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => ({})) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///mock/bundle/pack.db' }) }) },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  digest: async (_algorithm, bytes) => require('node:crypto').createHash('sha256').update(bytes).digest(),
}));

const { bundled } = packFiles;
const [documents, caches] = [Paths.document, Paths.cache].map((place) => new Directory(place, 'packs'));
const copies = Platform.OS === 'ios' ? caches : documents;
const names = (folder) => (folder.exists ? folder.list().map(({ name }) => name) : []);

function stored(folder, text) {
  const checksum = createHash('sha256').update(text).digest('hex');
  folder.create({ idempotent: true });
  new File(folder, `${checksum}.db`).write(text);
  return { checksum };
}

beforeEach(() => {
  for (const folder of [documents, caches]) if (folder.exists) folder.delete();
  new File(Paths.bundle, 'pack.db').write('bundled');
});

test('the bundled pack is opened from a copy, which on iOS is outside the backup, and is made again if purged', async () => {
  await packFiles.open(bundled);
  copies.delete();
  await packFiles.open(bundled);
  const [name, , folder] = openDatabaseAsync.mock.lastCall;
  expect(await new File(folder, name).text()).toBe('bundled');
  expect(names(copies)).toEqual([name]);
  expect(documents.exists).toBe(Platform.OS === 'android');
});

test('a pack that is not on the device is refused, where SQLite would create an empty one', async () => {
  await expect(packFiles.open({ checksum: 'a'.repeat(64) })).rejects.toThrow('not on this device');
});

test('tells a whole pack from a damaged and a missing one, an earlier release’s copy included', async () => {
  const [downloaded, earlier] = [stored(documents, 'downloaded'), stored(copies, 'earlier')];
  new File(documents, `${downloaded.checksum}.db`).write('changed');
  expect(await Promise.all([earlier, downloaded, bundled].map(packFiles.inspect))).toEqual([
    'intact',
    'damaged',
    'missing',
  ]);
});

test('keeps one pack and one text, and removes the rest', async () => {
  await packFiles.keepOnly(bundled);
  await packFiles.open(bundled);
  const downloaded = stored(documents, 'downloaded');
  for (const name of ['old.json', 'new.json', 'new.json']) await packFiles.writeText(name, 'зміни');
  await packFiles.keepOnly(downloaded, 'new.json');
  expect([...names(documents), ...names(caches)]).toEqual([`${downloaded.checksum}.db`, 'new.json']);
  expect([await packFiles.readText('new.json'), await packFiles.readText('old.json')]).toEqual([
    'зміни',
    null,
  ]);
});
