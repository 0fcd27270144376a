import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { beforeAll, expect, test } from '@jest/globals';
import { buildPack } from '@traffic-law/builder/build';
import { CATALOGUE, corpusOf, folderOf } from '@traffic-law/builder/testing';

const folder = folderOf({ 'acts.yaml': CATALOGUE, 'junk.db': 'not a pack', 'pages/cut.html': '' });
const pack = join(folder, 'pack.db');
const cli = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, '../main.ts'), ...args], {
    encoding: 'utf8',
  });

beforeAll(async () => {
  const code = [
    'Стаття 1 - 1 . Змії',
    'Запуск змія -',
    'тягне за собою штраф.',
    '{Стаття 1 - 1 в редакції Закону № 9}',
  ];
  await buildPack({ corpusDir: corpusOf({ code }), contentDir: folder, outFile: pack, steps: {} });
});

test('show --json answers every id on its own line, without the folded history', () => {
  const { stdout, status } = cli(
    'show',
    'code:1-1',
    'code:9',
    'law:1',
    'code:1¹#2',
    '--json',
    '--pack',
    pack,
  );
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    {
      id: 'code:1-1',
      title: 'Змії',
      asOf: '2026-03-01',
      inForce: true,
      text: 'Стаття 1¹. Змії\nЗапуск змія -\nтягне за собою штраф.',
      parts: [{ number: 1, inForce: true, sanctions: ['тягне за собою штраф.'] }],
    },
    { id: 'code:9', error: 'The pack has no such provision' },
    { id: 'law:1', error: 'The pack lacks the text of Закон' },
    { id: 'code:1¹#2', error: 'The provision has no such part' },
  ]);
});

test.each([
  [['show', 'code:9', '--pack', pack], 'code:9: The pack has no such provision'],
  [['show', 'code:1', '--pack', join(folder, 'none.db')], 'There is no pack at'],
  [['show', 'code:1', '--pack', join(folder, 'junk.db')], 'is not a pack'],
  [['build', '--corpus', join(folder, 'pages'), '--out', pack], 'cut.html: the file is empty'],
])('a failure is one line and a non-zero exit: %#', (args, message) => {
  const { stdout, stderr, status } = cli(...args);
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
});
