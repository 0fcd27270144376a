import { indexActNames, readCitation } from './index.ts';

const names = indexActNames([
  { id: 'kupap', names: ['КУпАП', 'кпап', 'Кодекс України про адміністративні правопорушення'] },
  { id: 'kk', names: ['КК України', 'ККУ', 'Кримінальний кодекс України'] },
  { id: 'kpk', names: ['КПК України', 'Кримінальний процесуальний кодекс України'] },
  { id: 'pdr', names: ['ПДР', 'правила дорожнього руху'] },
  { id: '580-19', names: ['Про Національну поліцію', 'про нацполіцію', 'про поліцію', '580-VIII', '580-19'] },
  { id: 'z1413-15', names: ['Інструкція № 1452/735', 'наказ 1452'] },
]);
const read = (query) => readCitation(query, names);

test.each([
  ['ст 130 купап', 'kupap', '130', null],
  ['ч.2 ст.286 ККУ', 'kk', '286', '2'],
  ['кк 190', 'kk', '190', null],
  ['130ч1', undefined, '130', '1'],
  ['130 стаття 2 частина', undefined, '130', '2'],
  ['2 частина 130 купап', 'kupap', '130', '2'],
  ['частина друга статті 122 КУпАП', 'kupap', '122', '2'],
  ['173²', undefined, '173-2', null],
  ['122 - 4', undefined, '122-4', null],
  ['ст. 122(4) кпап', 'kupap', '122-4', null],
  ['210 прим купап', 'kupap', '210-1', null],
  ['п 1 ст 247 купап', 'kupap', '247', null],
  ['п. 12,4 пдр', 'pdr', '12.4', null],
  ['п.2.1 а правил дорожнього руху', 'pdr', '2.1', null],
  ['ст 35 про нацполіцію', '580-19', '35', null],
  ['ЗУ «Про Національну поліцію» стаття 35', '580-19', '35', null],
  ['580-VIII ст.46', '580-19', '46', null],
  ['закон 580 ст 46', '580-19', '46', null],
  ['ст 336 кримінального кодексу', 'kk', '336', null],
  ['214 кримінального процесуального кодексу', 'kpk', '214', null],
  ['ст 130 купа', 'kupap', '130', null],
  ['п. 7 розділу ІІ інструкції 1452/735', 'z1413-15', 'II.7', null],
])('%s', (query, actId, number, part) => {
  const { act, readings, firm, rest } = read(query);
  expect({ actId: act?.actIds[0], ...readings[0], firm, rest }).toEqual({
    actId,
    number,
    part,
    firm: true,
    rest: [],
  });
});

test.each([
  ['дорожній знак 3.29', 'sign'],
  ['5.11 знак', 'sign'],
  ['розмітка 1.1', 'marking'],
  ['п 1.1', 'point'],
  ['1.1', null],
])('%s cites the kind %s', (query, kind) => expect(read(query)).toMatchObject({ kind, firm: true }));

test('a dotted point has no reading as a part', () => {
  expect(read('12.4').readings.map(({ part }) => part)).toEqual([null, null]);
});

test('an unclear number has several readings', () => {
  expect(read('130.1').readings).toEqual([
    { number: '130.1', part: null },
    { number: '130-1', part: null },
    { number: '130', part: '1' },
  ]);
  expect(read('210 1 купап').readings).toContainEqual({ number: '210-1', part: null });
  expect(read('ст 12.1').readings).toContainEqual({ number: '12', part: '1' });
  expect(read('1224').readings).toContainEqual({ number: '122-4', part: null });
});

test.each(['перевищив на 50 км', 'номерний знак 2 рази', 'поліція 102', 'мобілізація з 25 років', 'штраф'])(
  '«%s» is no firm citation',
  (query) => expect(read(query).firm).toBe(false),
);
