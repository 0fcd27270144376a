import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPack } from '@traffic-law/builder/build';
import { settingFaults, TEST_AD_APPS } from '../apps/mobile/config/storeFaults.ts';
import { paths } from '../apps/server/src/paths.ts';
import { bundlePack } from './bundlePack.ts';
import { root } from './run.ts';
import { STORE_SETTINGS } from './testing/storeSettings.ts';

const folder = mkdtempSync(join(tmpdir(), 'traffic-law-release-'));
const withoutTexts = join(folder, 'built.db');

beforeAll(() => buildPack({ corpusDir: null, contentDir: paths.content, outFile: withoutTexts, steps: {} }));
afterAll(() => rmSync(folder, { recursive: true }));

const release = (env) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/release.ts', '--pack', withoutTexts], {
    cwd: root,
    encoding: 'utf8',
    env: { ...process.env, ...STORE_SETTINGS, ...env },
  });

test('real-looking settings pass', () => expect(settingFaults(STORE_SETTINGS)).toEqual([]));

test.each([
  ['EXPO_PUBLIC_SERVER_URL', undefined, 'is not set'],
  ['EXPO_PUBLIC_SERVER_URL', 'http://api.invented-name.ua', 'is not an https address'],
  ['EXPO_PUBLIC_SERVER_URL', 'api.invented-name.ua', 'is not an https address'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://localhost:8080', 'is not a public address'],
  ['EXPO_PUBLIC_SERVER_URL', 'https://127.0.0.1', 'is not a public address'],
  ['EXPO_PUBLIC_PRIVACY_URL', 'https://www.example.com/privacy', 'is not a public address'],
  ['ADMOB_ANDROID_APP_ID', TEST_AD_APPS.android, 'is one of Google’s test ids'],
  ['EXPO_PUBLIC_ADMOB_IOS_BANNER_ID', STORE_SETTINGS.ADMOB_IOS_APP_ID, 'is not of the form ca-app-pub-…/…'],
  ['EAS_PROJECT_ID', 'traffic-law', 'is not a UUID'],
])('%s=%s %s', (name, value, fault) => {
  expect(settingFaults({ ...STORE_SETTINGS, [name]: value })).toEqual([`${name} ${fault}`]);
});

test('the command names every bad setting at once', () => {
  const { status, stderr } = release({ EXPO_PUBLIC_SERVER_URL: '', ADMOB_IOS_APP_ID: TEST_AD_APPS.ios });
  expect([status, stderr.trim().split('\n').slice(1)]).toEqual([
    1,
    ['- EXPO_PUBLIC_SERVER_URL is not set', '- ADMOB_IOS_APP_ID is one of Google’s test ids'],
  ]);
});

test('the command refuses a pack without legal texts', () => {
  expect(release()).toMatchObject({ status: 1, stderr: expect.stringContaining('has no legal texts') });
});

test('a bundled pack is described by its manifest, and counts as published when it was bundled', async () => {
  const before = Date.now();
  await bundlePack(withoutTexts, { folder });
  const bytes = readFileSync(join(folder, 'pack.db'));
  const manifest = JSON.parse(readFileSync(join(folder, 'manifest.json'), 'utf8'));
  expect(manifest).toMatchObject({
    checksum: createHash('sha256').update(bytes).digest('hex'),
    sizeBytes: bytes.length,
  });
  expect(Date.parse(manifest.publishedAt)).toBeGreaterThanOrEqual(before);
});
