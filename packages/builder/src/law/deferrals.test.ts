import { fingerprint } from '@traffic-law/core/text';
import { describeWith } from '../../../../testing/describeWith.ts';
import { CATALOGUE, corpusOf, folderOf, lawIn, shapeOf } from '../testing/index.ts';

const CLAUSE = '1. Друга частина запрацює після дощу.';
const content = folderOf({
  'acts.yaml': CATALOGUE,
  'deferrals.yaml': `- { ref: 'law:1#2', by: 'law:2', clause: '${fingerprint(CLAUSE)}', see: 2. Доти, notice: 'Ще не діє: [дивіться тут].' }`,
});
const read = (clause) =>
  lawIn(
    corpusOf({
      law: [
        ...['Стаття 1. Змії', '1. Змія запускають удень.', '2. Змія страхують.'],
        ...['Стаття 2. Строки', clause, '2. Доти змія прив’язують.'],
      ],
    }),
    content,
  );

test('a deferred part opens with a notice that leads to what applies until then', async () => {
  const article = (await read(CLAUSE)).get('law:1');
  expect(shapeOf(article)).toEqual(['text 1', 'notice 2', 'text 2']);
  const { text, links } = article.blocks[1];
  expect(links).toEqual([expect.objectContaining({ to: 'law:2', block: 1 })]);
  expect(text.slice(links[0].start, links[0].end)).toBe('дивіться тут');
});

test('an amended clause gives no notice, and an editor is asked to look', async () => {
  const law = await read('1. Друга частина працює вже тепер.');
  expect(shapeOf(law.get('law:1'))).toEqual(['text 1', 'text 2']);
  expect(law.report.findings).toContainEqual(expect.objectContaining({ kind: 'deferral-outdated' }));
});

describeWith(['corpus'], 'the current texts', ({ corpus }) => {
  test('the insurance sums in euros lead to today’s, in hryvnias', async () => {
    const { get, report } = await lawIn(corpus, 'content');
    const [{ to, block }] = get('3720-20:14').blocks.find(({ part }) => part === '2').links;
    expect(get(to).blocks[block + 2].text).toContain('гривень');
    expect(report.findings.filter(({ kind }) => kind === 'deferral-outdated')).toEqual([]);
  });
});
