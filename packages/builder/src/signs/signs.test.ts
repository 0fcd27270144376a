import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { getSign, listPictures, listSigns } from '@traffic-law/pack/signs';
import { describeWith } from '../../../../testing/describeWith.ts';
import { buildPack } from '../build/index.ts';
import { openPack } from '../sqlite/index.ts';
import { folderOf } from '../testing/index.ts';
import { signsStep } from './index.ts';

describeWith(['corpus', 'keys'], 'signs and markings', ({ corpus, keys }) => {
  const folder = folderOf({});
  let pack;

  beforeAll(async () => {
    mkdirSync(join(folder, 'pictures/signs'), { recursive: true });
    writeFileSync(join(folder, 'pictures/signs/2.1.svg'), '<svg/>');
    const options = {
      corpusDir: corpus,
      contentDir: 'content',
      outFile: join(folder, 'pack.db'),
      extraDirs: [folder],
    };
    pack = openPack((await buildPack({ ...options, steps: { signs: signsStep } })).file);
  });
  afterAll(() => {
    pack.close();
  });

  test('every code of the key is named, in its group, with its picture', async () => {
    const key = readFileSync(join(keys, 'signs.tsv'), 'utf8').trim().split(/\r?\n/).slice(1);
    const [signs, pictures] = [await listSigns(pack), await listPictures(pack)];
    const built = signs.map(({ id, code, group }) =>
      [id.split(':')[0], code, group, pictures.has(id) ? 'yes' : 'no'].join('\t'),
    );
    expect(built.sort()).toEqual(key.sort());
    expect(signs.filter(({ name }) => !/^[А-ЯІЄ]/.test(name))).toEqual([]);
    expect([...pictures.values()].join('').length).toBeLessThan(3e6);
  });

  test('an uploaded picture wins over the corpus’s', async () => {
    expect((await listPictures(pack)).get('sign:2.1')).toMatch(/^data:image\/svg\+xml/);
  });

  test('a sign inside a cited range gets the exception, under its lead-in', async () => {
    const { remarks } = await getSign(pack, 'sign:3.22');
    expect(remarks[0].text).toMatch(/^Не поширюється/);
    expect(remarks[1].text).toMatch(/3\.21-3\.24/);
    expect((await getSign(pack, 'sign:3.29')).points).toContain('pdr:12.9');
  });
});
