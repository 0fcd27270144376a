import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker');

test('gives the size and the text of the chosen file', async () => {
  const file = new File(Paths.cache, 'export.json');
  file.create();
  file.write('дані');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  const picked = await pickFile();
  expect([picked.bytes, await picked.text()]).toEqual([8, 'дані']);
});

test('gives nothing when the user backs out', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
