import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { buildPack } from '@traffic-law/builder/build';
import { sanctionsStep } from '@traffic-law/builder/sanctions';
import { CATALOGUE, corpusOf, folderOf } from '@traffic-law/builder/testing';

const NM = 'неоподатковуваних мінімумів доходів громадян';

test('fines --json quotes the whole sanction, however it opens', async () => {
  const sanctions = [
    [`тягне за собою накладення штрафу в розмірі двох ${NM}`, 'за кожного змія.'],
    [`Тягне за собою накладення штрафу в розмірі трьох ${NM}.`],
    [`тягне накладення штрафу в розмірі семи ${NM}.`],
  ];
  const contentDir = folderOf({ 'acts.yaml': CATALOGUE.replace('id: code', 'id: kupap') });
  const code = ['Стаття 1. Змії', ...sanctions.flatMap((paragraphs) => ['Запуск змія -', ...paragraphs])];
  const outFile = join(contentDir, 'pack.db');
  await buildPack({ corpusDir: corpusOf({ code }), contentDir, outFile, steps: { sanctionsStep } });

  const command = [join(__dirname, '../main.ts'), 'fines', '--json', '--pack', outFile];
  const { stdout } = spawnSync(process.execPath, ['--import', 'tsx', ...command], { encoding: 'utf8' });
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.map(({ sanction }) => sanction)).toEqual(sanctions.map((paragraphs) => paragraphs.join(' ')));
  expect(lines.map(({ nmMin }) => nmMin)).toEqual([null, 3, 7]);
});
