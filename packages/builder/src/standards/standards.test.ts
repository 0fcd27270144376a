import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readStandards } from '@traffic-law/pack/standards';
import { describeWith } from '../../../../testing/describeWith.ts';
import { buildPack } from '../build/index.ts';
import { openPack } from '../sqlite/index.ts';
import { folderOf } from '../testing/index.ts';
import { standardsStep } from './index.ts';

const folder = folderOf({});

async function build(overrides = {}) {
  const options = { corpusDir: null, contentDir: 'content', outFile: join(folder, 'pack.db'), overrides };
  const pack = openPack((await buildPack({ ...options, steps: { standardsStep } })).file);
  return readStandards(pack).finally(pack.close);
}

test.each([
  [{ strength: ['45', '50', '55'] }, 'grades of strength for service, 18-25 are out of order'],
  [{ shuttle: undefined }, 'No norm of shuttle for service, m, 18-25'],
  [{ run1000: ['3.4', '3.55', '4.10'] }, 'No norm of run1000'],
])('the edit %j fails the build', async (change, message) => {
  const [table] = (await build()).tables.filter(({ id }) => id === 'service-m-18-25');
  const norms = JSON.parse(JSON.stringify({ ...table.norms, ...change }));
  await expect(build({ standards: { [table.id]: { ...table, norms } } })).rejects.toThrow(message);
});

describeWith(['keys'], 'the transcribed order', ({ keys }) => {
  test('the pack has each of its norms, and no other', async () => {
    const key = JSON.parse(readFileSync(join(keys, 'entry-standards.json'), 'utf8'));
    const { tables, edition, categories } = await build();
    const built = tables.flatMap(({ category, sex, ageBand, norms }) =>
      Object.entries(norms).map((norm) => [category, sex, ageBand, ...norm.flat()].join()),
    );
    const fields = ['category', 'sex', 'ageBand', 'exercise', 'excellent', 'good', 'satisfactory'];
    expect(built.sort()).toEqual(key.rows.map((row) => fields.map((field) => row[field]).join()).sort());
    expect(edition).toBe(key.source.edition);
    for (const { id, exercises } of categories) expect(exercises).toEqual(key.categories[id].exercises);
  });
});
