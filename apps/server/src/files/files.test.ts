import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { latestPack } from '@traffic-law/api/content';
import Koa from 'koa';
import { describeWith } from '../../../../testing/describeWith.ts';
import { startSeaweed } from '../testing/daemons.ts';
import { eventually, listen } from '../testing/loopback.ts';
import { writeSmallPack } from '../testing/smallPack.ts';
import { removeFolder, scratchFolder, startTestServer } from '../testing/testServer.ts';
import { folderFiles } from './folderFiles.ts';
import { sendFile } from './index.ts';
import { openS3Files } from './s3Files.ts';

const contentType = 'application/octet-stream';

function contract(backend) {
  test('stores, replaces and deletes', async () => {
    const { files } = backend;
    const bytes = randomBytes(300_000);
    await files.put('a/b.bin', Buffer.from('old'));
    await files.put('a/b.bin', bytes);
    expect(bytes.equals(await files.get('a/b.bin'))).toBe(true);
    expect(await files.has('a/b.bin')).toBe(true);
    await files.delete('a/b.bin');
    await files.delete('a/b.bin');
    expect(await files.has('a/b.bin')).toBe(false);
    expect(await files.get('a/b.bin')).toBeNull();
    expect(await files.download('a/b.bin', { contentType })).toBeNull();
  });

  test('lists a folder, and no other that starts like it', async () => {
    const { files } = backend;
    for (const key of ['signs/3.29.svg', 'signs/old/1.1.png', 'signs-2/x.png'])
      await files.put(key, Buffer.from(key));
    expect(await files.list('signs')).toEqual(['signs/3.29.svg', 'signs/old/1.1.png']);
    expect(await files.list('nothing')).toEqual([]);
  });

  test('a client gets the file with its type and encoding', async () => {
    await backend.files.put('text.br', brotliCompressSync('стиснуто'));
    const headers = { contentType, contentEncoding: 'br' };
    const server = await listen(
      new Koa().use((ctx) => sendFile(ctx, backend.files, 'text.br', headers)).callback(),
    );
    const response = await fetch(server.url);
    expect(response.headers.get('content-type')).toBe(contentType);
    expect(await response.text()).toBe('стиснуто');
    await server.close();
  });

  test.each(['../x', 'a/../../x', '/x', 'a//b', 'a\\..\\x', '.hidden', 'a\0b', ''])(
    'refuses the key %j',
    async (key) => {
      const { files } = backend;
      const calls = [
        files.put(key, Buffer.from('x')),
        files.get(key),
        files.has(key),
        files.list(key),
        files.delete(key),
      ];
      for (const { reason } of await Promise.allSettled(calls)) expect(reason).toMatchObject({ status: 400 });
    },
  );
}

describe('files in a folder', () => {
  const backend = {};
  beforeAll(async () => {
    backend.folder = await scratchFolder();
    backend.files = folderFiles(backend.folder);
  });
  afterAll(() => removeFolder(backend.folder));
  contract(backend);
});

describeWith(['seaweedfs'], 'files in S3', ({ seaweedfs }) => {
  const backend = {};
  beforeAll(async () => {
    Object.assign(backend, await startSeaweed(seaweedfs));
    backend.files = await openS3Files(backend.env.S3_BUCKET, backend.env);
  });
  afterAll(() => backend.stop());
  contract(backend);

  test('an address works only with its signature', async () => {
    await backend.files.put('private.bin', Buffer.from('x'));
    const { url } = await backend.files.download('private.bin', { contentType });
    expect((await fetch(url)).status).toBe(200);
    expect((await fetch(url.split('?')[0])).status).toBe(403);
  });

  test('the server hands out its pack from the bucket, plain or compressed', async () => {
    const folder = await scratchFolder();
    const PACK_FILE = writeSmallPack(join(folder, 'pack.db'), 'v1');
    const server = await startTestServer({ ...backend.env, PACK_FILE, CORPUS_DIR: folder });
    try {
      const { url } = await server.api.call(latestPack, {});
      await eventually(async () => {
        for (const encoding of ['identity', 'br']) {
          const response = await fetch(server.url + url, { headers: { 'Accept-Encoding': encoding } });
          expect(Buffer.from(await response.arrayBuffer()).equals(await readFile(PACK_FILE))).toBe(true);
          expect(response.url).toContain(backend.env.S3_ENDPOINT);
          expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
        }
      });
    } finally {
      await server.close();
      await removeFolder(folder);
    }
  });

  test('a bucket that is missing is noticed at once', async () => {
    await expect(openS3Files('no-such-bucket', backend.env)).rejects.toMatchObject({ name: 'NotFound' });
  });
});
