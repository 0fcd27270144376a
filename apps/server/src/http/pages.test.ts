import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { removeFolder, scratchFolder, startTestServer } from '../testing/testServer.ts';

const BUNDLE = `/js/main-${'a1'.repeat(16)}.js`;
let folder, server;

beforeAll(async () => {
  folder = await scratchFolder();
  await mkdir(join(folder, 'web/js'), { recursive: true });
  for (const name of [
    '/index.html',
    '/sw.js',
    '/a.mjs',
    '/a.wasm',
    '/.env',
    BUNDLE,
    `${BUNDLE}.br`,
    '/../secret.txt',
  ]) {
    await writeFile(join(folder, 'web', name), `file ${name}`);
  }
  server = await startTestServer({ WEB_APP_DIR: join(folder, 'web') }, []);
});
afterAll(() => server.close().then(() => removeFolder(folder)));

// `fetch` would tidy the path and decode the body.
async function ask(path, headers = {}) {
  const [response] = await once(get(server.url, { path, headers }), 'response');
  return { status: response.statusCode, body: await text(response), ...response.headers };
}

test.each(['/', '/library', '/law/pdr:12.4', '/js', '/search?q=%25', `/law/${'a'.repeat(300)}`])(
  '%s is the app to a browser',
  async (path) => {
    expect(await ask(path, { Accept: 'text/html,*/*' })).toMatchObject({
      status: 200,
      body: 'file /index.html',
      'cache-control': 'no-cache',
    });
  },
);

test('a missing file is a 404, not the app', async () => {
  expect(await ask('/js/old.js', { Accept: '*/*' })).toMatchObject({
    status: 404,
    body: expect.stringContaining('not-found'),
  });
});

test.each([
  ['/sw.js', 'text/javascript', 'no-cache'],
  ['/a.mjs', 'text/javascript', 'no-cache'],
  ['/a.wasm', 'application/wasm', 'no-cache'],
  [BUNDLE, 'text/javascript', 'immutable'],
])('%s is %s and %s', async (path, type, caching) => {
  expect(await ask(path)).toMatchObject({
    body: `file ${path}`,
    'content-type': expect.stringContaining(type),
    'cache-control': expect.stringContaining(caching),
  });
});

test('the compressed twin goes to those who accept it', async () => {
  expect(await ask(BUNDLE, { 'Accept-Encoding': 'gzip, br' })).toMatchObject({
    body: `file ${BUNDLE}.br`,
    'content-encoding': 'br',
    vary: 'Accept-Encoding',
  });
});

test('an unchanged file is not sent again', async () => {
  expect(await ask('/sw.js', { 'If-None-Match': (await ask('/sw.js')).etag })).toMatchObject({
    status: 304,
    body: '',
  });
});

test.each([
  '/../secret.txt',
  '/%2e%2e/secret.txt',
  '/..%2fsecret.txt',
  '/.env',
  '/a%00.js',
  '/%E0%A4%A',
  '/admin/../../package.json',
])('%s gives nothing away', async (path) => {
  const { status, body } = await ask(path);
  expect([400, 403, 404]).toContain(status);
  expect(Object.keys(JSON.parse(body))).toEqual(['error', 'message']);
});
