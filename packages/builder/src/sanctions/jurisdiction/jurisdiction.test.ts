import { decidedByOf } from '@traffic-law/core/sanctions';
import { readJurisdiction } from './index.ts';

const body = (number, title, ...paragraphs) => ({
  id: `kupap:${number}`,
  kind: 'article',
  number,
  title,
  inForce: true,
  blocks: paragraphs.map((text) => ({ kind: 'text', text })),
});

const decidersOf = readJurisdiction([
  body(
    '219',
    'Рада',
    'Рада розглядає справи, передбачені частиною першою статті 70 (в частині кіз (цапів), статтями 71¹, 72 (крім овець).',
    'Від імені ради розглядати справи, передбачені статтею 99, має право писар.',
  ),
  body(
    '221',
    'Суди',
    'Судді розглядають справи, передбачені статтями 50¹ - 50³, 52-54, 60-60², частинами другою - четвертою та сьомою статті 70, статтею 72.',
  ),
  body(
    '222',
    'Поліція',
    "Поліція розглядає справи (стаття 54, частини перша і п'ята статті 70, стаття 80 (крім частин другої - третьої), стаття 88⁴⁻¹).",
  ),
  { ...body('223', 'Скасований орган', 'Орган розглядає справи (стаття 50).'), inForce: false },
  body(
    '224',
    'Варта',
    'Варта розглядає справи про вчинені вартовими правопорушення, передбачені статтями 52 і 98.',
  ),
  body('250', 'Не орган', 'Хтось розглядає справи (стаття 50).'),
]);

test.each([
  ['50', '1', []],
  ['50-2', '1', ['court']],
  ['50-4', '1', []],
  ['53-1', '2', ['court']],
  ['54', '1', ['police', 'court']],
  ['54-1', '1', []],
  ['60-2', '1', ['court']],
  ['70', '3', ['court']],
  ['70', '5', ['police']],
  ['70', '6', []],
  ['71-1', '1', ['other']],
  ['72', '1', ['court', 'other']],
  ['80', '2', []],
  ['80', '4', ['police']],
  ['88-4', '1', []],
  ['88-4-1', '1', ['police']],
  ['98', '1', []],
  ['99', '1', []],
])('article %s part %s goes to %j', (article, part, kinds) => {
  expect(decidedByOf(decidersOf(article, part))).toEqual(kinds);
});

test('a body with only a slice of the cases is named with its limit, and is not the rule', () => {
  expect(decidersOf('70', '1')).toEqual([
    { kind: 'other', name: 'Рада', source: 'kupap:219', scope: 'в частині кіз (цапів)', special: true },
    { kind: 'police', name: 'Поліція', source: 'kupap:222' },
  ]);
  expect(decidersOf('52', '1')[1]).toMatchObject({
    name: 'Варта',
    scope: 'вчинені вартовими',
    special: true,
  });
});
