import { folderFiles } from '../../../files/folderFiles.ts';
import { paths } from '../../../paths.ts';
import { removeFolder, scratchFolder } from '../../../testing/testServer.ts';
import { pictureShelf } from '../../editing/pictures/pictureShelf.ts';
import { PNG } from '../../packs/testing/invented.ts';
import { startCommonsMock } from '../testing/commonsMock.ts';
import { fetchPictures } from './fetchPictures.ts';
import { fileForSign, readCommonsList } from './list.ts';

test('uses a listed file, proposes any other free one, and fetches nothing twice', async () => {
  const list = readCommonsList(paths.content);
  const listed = fileForSign(list, '3.29');
  const mock = await startCommonsMock({
    [listed.file]: { sha1: listed.sha1 },
    'UA road sign 3.34.svg': { sha1: 'f'.repeat(40) },
    'UA road sign 9.1.svg': {},
    'UA road sign 9.2.svg': { licence: 'CC BY-SA 4.0' },
    'UA road sign 9.3.svg': { body: Buffer.from('<html>Error</html>') },
    'UA road sign 9.4.svg': {},
    'UA road sign 9.5.svg': {},
  });
  const folder = await scratchFolder();
  const files = folderFiles(folder);
  const shelf = pictureShelf(files);
  await shelf.put('uploaded', 'sign:9.4', PNG, 'png');
  await shelf.decline('sign:9.5');
  const codes = ['3.29', '3.34', ...Array.from({ length: 60 }, (_, at) => `9.${at + 1}`)];
  const fetchAll = () =>
    fetchPictures({
      commons: { url: mock.url, contact: 'law@example.org', pauseMs: 0 },
      files,
      wanted: codes.map((code) => fileForSign(list, code)),
      signal: new AbortController().signal,
    });

  try {
    expect(await fetchAll()).toBe(
      'Pictures from Commons: 1 used, 2 to review, 55 not found, 1 not free, 1 unusable.',
    );
    expect(Object.fromEntries([...(await shelf.all())].map(([id, { place }]) => [id, place]))).toEqual({
      'sign:3.29': 'commons',
      'sign:3.34': 'proposed',
      'sign:9.1': 'proposed',
      'sign:9.4': 'uploaded',
    });
    expect(mock.requests[0]?.userAgent).toContain('(law@example.org)');
    expect(await fetchAll()).not.toMatch(/used|review/);
  } finally {
    await Promise.all([mock.close(), removeFolder(folder)]);
  }
});
