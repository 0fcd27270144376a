import { execFile } from 'node:child_process';
import { readdir, readFile, rm, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { readCatalogue } from '@traffic-law/builder/law';
import { readPackInfo } from '@traffic-law/pack/manifest';
import { getPicture } from '@traffic-law/pack/signs';
import { bundleCommandLine } from '../../../../../scripts/commandLine.ts';
import { describeWith } from '../../../../../testing/describeWith.ts';
import { paths } from '../../paths.ts';
import { freePorts } from '../../testing/loopback.ts';
import { removeFolder, scratchFolder } from '../../testing/testServer.ts';
import { readPack } from '../packs/packFiles.ts';
import { fileForSign, readCommonsList } from './commons/list.ts';
import { startCommonsMock } from './testing/commonsMock.ts';
import { startPortalMock } from './testing/portalMock.ts';

// The command line as it is installed, in a folder, beside which there is no corpus.
let folder: string;
let commons: Awaited<ReturnType<typeof startCommonsMock>>;
const inPackage = (path: string) => join(folder, 'package', path);

beforeAll(async () => {
  folder = await scratchFolder();
  const { file, sha1 } = fileForSign(readCommonsList(paths.content), '3.29');
  commons = await startCommonsMock({ [file]: { sha1 } });
  await bundleCommandLine(inPackage('dist/main.mjs'));
  for (const name of ['content', 'node_modules'])
    await symlink(join(paths.content, '..', name), inPackage(name));
});
afterEach(() => rm(inPackage('.data'), { recursive: true, force: true }));
afterAll(() => Promise.all([removeFolder(folder), commons.close()]));

function cli(PORTAL_URL: string, ...args: string[]) {
  const env = {
    PORTAL_URL,
    PORTAL_PAUSE_MS: '0',
    DATA_DIR: inPackage('.data'),
    COMMONS_URL: commons.url,
    COMMONS_CONTACT: 'law@example.org',
  };
  return new Promise<{ failed: boolean; out: string; progress: string }>((resolve) =>
    execFile(
      process.execPath,
      [inPackage('dist/main.mjs'), ...args],
      { env, cwd: inPackage('.') },
      (error, out, progress) => resolve({ failed: error !== null, out, progress }),
    ),
  );
}
const built = () => readFile(inPackage('.data/build/pack.db'));
const builtPack = async () => readPack(await built(), readPackInfo);
const closedPort = async () => `http://127.0.0.1:${(await freePorts(1))[0]}`;

test('with neither a corpus nor the portal, builds the content alone and says why', async () => {
  const { failed, out } = await cli(await closedPort(), 'build');
  expect([failed, out]).toEqual([
    false,
    expect.stringMatching(/texts are missing.*ECONNREFUSED.*CORPUS_DIR/),
  ]);
  expect(await builtPack()).toMatchObject({
    actsWithText: 0,
    missingReason: expect.stringContaining('portal'),
  });
});

test('a named corpus that is missing is an error', async () => {
  const { failed, progress } = await cli(await closedPort(), 'build', '--corpus', inPackage('nowhere'));
  expect([failed, progress]).toEqual([true, expect.stringContaining('There is no corpus folder')]);
});

describeWith(['corpus'], 'against a portal that serves real pages', ({ corpus }) => {
  test('a first build fetches them, and the job then takes only the amended act into a draft', async () => {
    const names = (await readdir(join(corpus, 'acts'))).filter((name) => /^(254k|1103-2008)/.test(name));
    const files = [...names.map((name) => `acts/${name}`), 'older/1306-2001-p.html'];
    const portal = await startPortalMock(
      await Promise.all(files.map((file) => readFile(join(corpus, file)))),
    );
    const pages = () => portal.requests.splice(0).filter(({ path }) => path.includes('/show/'));
    try {
      const first = await cli(portal.url, 'build');
      expect(first.progress).toContain(`Checking 1/${readCatalogue(paths.content).length}`);
      expect([pages().length, (await builtPack()).actsWithText]).toEqual([3, 3]);
      expect(await readPack(await built(), (db) => getPicture(db, 'sign:3.29'))).toContain('image/png');

      portal.add(await readFile(join(corpus, 'acts/1306-2001-p.html')));
      const second = await cli(portal.url, 'fetch');
      expect(second.out).toMatch(/^Built the draft .*\nActs fetched: 1; unchanged: 2/);
      expect(pages()).toMatchObject([{ path: expect.stringContaining('1306-2001-п') }]);
      // The other acts of the catalogue were not obtained, which must not pass for success.
      expect(second.failed).toBe(true);
    } finally {
      await portal.close();
    }
  });
});
