import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from '@jest/globals';
import { getProvision, listActs } from '@traffic-law/pack/law';
import { z } from 'zod';
import { openPack } from '../sqlite/index.ts';
import { CATALOGUE, corpusOf, folderOf, portalPage } from '../testing/index.ts';
import { buildPack, reportFileOf } from './index.ts';

const edition = (words = 'Перше.', fields = {}) =>
  corpusOf(
    { code: ['Стаття 1. Змії', words, '{Частину другу статті 1 виключено на підставі Закону № 9}'] },
    fields,
  );

function project(content = {}) {
  const contentDir = folderOf({ 'acts.yaml': CATALOGUE, 'tips/empty.yaml': '[]', ...content });
  const outFile = join(folderOf({}), 'pack.db');
  const build = (options = {}) =>
    buildPack({ corpusDir: edition(), contentDir, outFile, steps: {}, ...options });
  return { outFile, build };
}

const citing = (refs, results = []) => ({
  tips: ({ cite }) => void results.push(...refs.map((ref) => cite(ref, { folder: 'tips', entry: 'one' }))),
});

test('the pack can be read, lists the acts that it lacks, and has its report beside it', async () => {
  const { file, info, report } = await project().build();
  const pack = openPack(file);
  expect(await getProvision(pack, 'code:1')).toMatchObject({ title: 'Змії', inForce: true });
  expect((await listActs(pack)).map(({ asOf }) => asOf)).toEqual(['2026-03-01', null, null, null, null]);
  pack.close();
  expect(info).toMatchObject({
    version: expect.stringMatching(/^2026\.03\.01-\w{8}$/),
    actsWithText: 1,
    missingReason: null,
  });
  expect(JSON.parse(readFileSync(reportFileOf(file), 'utf8')).findings).toEqual(report.findings);
});

test('the same input gives the same bytes, and other words another version', async () => {
  const [first, second, other] = [
    await project().build(),
    await project().build(),
    await project().build({ corpusDir: edition('Інше.') }),
  ];
  expect(readFileSync(first.file).equals(readFileSync(second.file))).toBe(true);
  expect(other.info.version).not.toBe(first.info.version);
});

test.each([
  [{ 'acts/bad.html': '' }, /bad\.html: the file is empty/],
  [{ 'bad.html': portalPage(['Стаття 1. Змії', 'Текст.']).slice(0, -40) }, /bad\.html: the page is cut off/],
  [{ 'bad.html': portalPage(['Документ тимчасово недоступний.']) }, /bad\.html: no article or point/],
  [
    { 'a.html': portalPage(['Стаття 1. Змії']), 'b.html': portalPage(['Стаття 1. Змії']) },
    /b\.html: it is the same act as .*a\.html/,
  ],
])('a bad corpus fails the build and the previous pack stays: %#', async (files, message) => {
  const { build, outFile } = project();
  await build();
  const before = readFileSync(outFile);
  await expect(build({ corpusDir: folderOf(files) })).rejects.toThrow(message);
  expect(readFileSync(outFile).equals(before)).toBe(true);
  expect(readdirSync(dirname(outFile))).toEqual(['pack.db', 'pack.report.json']);
});

test('a pack without texts says why, and never replaces a fuller one', async () => {
  const { build, outFile } = project();
  writeFileSync(outFile, 'not a pack');
  const bare = await build({ corpusDir: null, missingReason: 'No network.' });
  expect(bare).toMatchObject({
    keptPrevious: false,
    info: { actsWithText: 0, missingReason: 'No network.' },
  });
  const full = await build();
  expect(await build({ corpusDir: null })).toMatchObject({ keptPrevious: true, info: full.info });
});

test('an act outside the catalogue is reported, and a repealed one is not law', async () => {
  const corpusDir = folderOf({
    'a.html': portalPage(['Стаття 1. Змії', 'Текст.'], { status: 'Втратив чинність' }),
    'b.html': portalPage(['Текст.'], { nreg: '9-09' }),
  });
  const results = [];
  const { report } = await project().build({ corpusDir, steps: citing(['code:1'], results) });
  expect(report.findings.map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['act-repealed', 'act-not-catalogued']),
  );
  expect(results[0].inForce).toBe(false);
});

test('every citation that does not resolve is listed at once', async () => {
  await expect(
    project().build({ steps: citing(['code:1#1', 'code:9', 'code:1#7', 'nothing:1', 'law:5']) }),
  ).rejects.toThrow(
    'Citations do not resolve: tips/one cites code:9, which does not exist; tips/one cites code:1#7, which has no such part; tips/one cites nothing:1, which names no catalogued act',
  );
});

test('changed words are reported until they are accepted', async () => {
  const { build } = project();
  const cite = async (options) => {
    const results = [];
    const { report } = await build({ steps: citing(['code:1#1', 'code:1#2'], results), ...options });
    const warnings = report.findings.filter(({ level }) => level === 'warning').map(({ kind }) => kind);
    return { changed: results[0].changed, warnings };
  };
  await cite({ accept: true });
  expect(await cite({})).toEqual({ changed: false, warnings: ['citation-not-in-force'] });
  expect(await cite({ corpusDir: edition('Інше.') })).toEqual({
    changed: true,
    warnings: ['citation-changed', 'citation-not-in-force'],
  });
  await cite({ corpusDir: edition('Інше.'), accept: 'tips' });
  expect((await cite({ corpusDir: edition('Інше.') })).changed).toBe(false);
});

test('an earlier edition may lack what was cited in a later one', async () => {
  const { build } = project();
  const later = corpusOf({ code: ['Стаття 1. Змії', 'Текст.', 'Стаття 2. Кулі', 'Текст.'] });
  await build({ corpusDir: later, steps: citing(['code:2']), accept: true });
  const results = [];
  await build({ corpusDir: edition('Перше.', { asOf: '01.03.2022' }), steps: citing(['code:2'], results) });
  expect(results).toEqual([{ provision: null, inForce: false, changed: true }]);
});

test.each([
  ['leaves a note', ['Стаття 2. Кулі', '{Статтю 2 виключено на підставі Закону № 9}']],
  ['leaves no trace', []],
])('a repeal that %s is reported, while a reference that never resolved fails', async (_, remains) => {
  const { build } = project();
  const first = ['Стаття 1. Змії', 'Текст.'];
  const checked = corpusOf({ code: [...first, 'Стаття 2. Кулі', 'Текст.'] });
  await build({ corpusDir: checked, steps: citing(['code:2#1']), accept: true });

  const corpusDir = corpusOf({ code: [...first, ...remains] }, { asOf: '01.03.2027' });
  const results = [];
  const { report } = await build({ corpusDir, steps: citing(['code:2#1'], results) });
  expect(results).toEqual([{ provision: null, inForce: false, changed: true }]);
  expect(report.findings).toContainEqual(
    expect.objectContaining({ kind: 'citation-not-in-force', level: 'warning', ref: 'code:2#1' }),
  );
  await expect(build({ corpusDir, steps: citing(['code:2#7']) })).rejects.toThrow('cites code:2#7');
  await expect(build({ corpusDir, steps: citing(['code:2#1']), accept: true })).rejects.toThrow('code:2#1');
});

const tip = z.object({ id: z.string(), text: z.string() });

test('staff edits replace and add entries', async () => {
  const { build } = project({
    'tips/a.yaml': '[{id: a, text: one}, {id: b, text: two}]',
    'tips/c.yaml': '{id: c, text: three}',
  });
  let texts;
  const tips = (context) =>
    void (texts = context
      .applyOverrides('tips', context.readContent('tips', tip), tip)
      .map(({ text }) => text));
  await build({
    steps: { tips },
    overrides: { tips: { b: { id: 'b', text: 'edited' }, d: { id: 'd', text: 'new' } } },
  });
  expect(texts).toEqual(['one', 'edited', 'three', 'new']);
});

test.each([
  ['[{id: a, text: one}, {id: b}]', /content\/tips\/a\.yaml: \[1\]\.text: /],
  ['id: a\nid: b', /content\/tips\/a\.yaml: .*line 2/],
])('bad content names its file and place: %#', async (yaml, message) => {
  const steps = { tips: ({ readContent }) => void readContent('tips', tip) };
  await expect(project({ 'tips/a.yaml': yaml }).build({ steps })).rejects.toThrow(message);
});
