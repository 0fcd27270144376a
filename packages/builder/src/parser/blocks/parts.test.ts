import { expect, test } from '@jest/globals';
import { inventLaw, shapeOf } from '../../testing/index.ts';

const FINE = 'тягне за собою накладення штрафу.';
const removed = (part) => `{Частину ${part} статті 1 виключено на підставі Закону № 9 }`;
const article = async (...paragraphs) =>
  (await inventLaw({ code: ['Стаття 1. Змії', ...paragraphs] })).get('code:1');

test('a disposition with its list and all its sanctions is one counted part', async () => {
  const provision = await article(
    'Запуск змія:',
    'уночі -',
    'тягне за собою штраф;',
    'удень -',
    FINE,
    'Те саме вдруге -',
    FINE,
    'Примітка . Змій літає.',
    'Нитка теж.',
  );
  expect(shapeOf(provision)).toEqual([
    'text 1',
    'text 1',
    'sanction 1',
    'text 1',
    'sanction 1',
    'text 2',
    'sanction 2',
    'note',
    'note',
  ]);
  expect(provision.blocks[0].derived).toBe(true);
});

test('a sanction in its disposition’s paragraph is split off', async () => {
  const { blocks } = await article(`Запуск змія - ${FINE}`);
  expect(blocks.map(({ kind, text }) => [kind, text])).toEqual([
    ['text', 'Запуск змія -'],
    ['sanction', FINE],
  ]);
});

test('only a penal act has sanctions', async () => {
  const law = await inventLaw({ law: ['Стаття 1. Змії', 'Запуск змія -', FINE] });
  expect(shapeOf(law.get('law:1'))).toEqual(['text 1', 'text 1']);
});

test('a removed part keeps its number', async () => {
  expect(shapeOf(await article('Перше.', removed('другу'), 'Третє.'))).toEqual([
    'text 1',
    'notice 2',
    'text 3',
  ]);
});

test.each([
  ['Частини другу і третю статті 1 виключено', ['4', '5']],
  ['Частини другу, третю та четверту статті 1 виключено', ['5', '6']],
  ['Частини другу - п’яту статті 1 виключено', ['6', '7']],
  ['Частини з другої по четверту виключено', ['5', '6']],
  ['Частини друга-четверта статті 1 втратили чинність', ['5', '6']],
  ['Частини 2 і 3 статті 1 виключено', ['4', '5']],
  ['Частини другу і четверту статті 1 виключено', ['3', '5']],
  ['Частину виключено', ['3', '4']],
  ['Частину статті 1 виключено', ['3', '4']],
])('after «%s» the later parts keep their numbers', async (words, later) => {
  const note = `{${words} на підставі Закону № 9 }`;
  const { blocks } = await article('Запуск -', FINE, note, 'Політ -', FINE, 'Падіння -', FINE);
  expect(blocks.filter(({ kind }) => kind === 'sanction').map(({ part }) => part)).toEqual(['1', ...later]);
});

test('outside offences, a removal that names only the article leaves no gap', async () => {
  const provision = await article('Перше.', '{Частину статті 1 виключено на підставі Закону № 9 }', 'Друге.');
  expect(shapeOf(provision)).toEqual(['text 1', 'notice', 'text 2']);
});

test('printed parts go on after a long removed range', async () => {
  const note = '{Частини другу - дванадцяту статті 1 виключено на підставі Закону № 9 }';
  expect(shapeOf(await article('1. Перше.', note, '13. Останнє.'))).toEqual([
    'text 1',
    'notice 2',
    'text 13',
  ]);
});

test.each([
  ['a later note', ['{У статтю 1 включено частину другу згідно із Законом № 10 }']],
  ['a citation', ['Стаття 2. Суд', 'Суд розглядає справи за частиною другою статті 1 цього Кодексу.']],
])('%s shows that the number was given out again', async (_, evidence) => {
  const shape = shapeOf(await article('Перше.', removed('другу'), 'Нове друге.', ...evidence));
  expect(shape.slice(0, 3)).toEqual(['text 1', 'history 1', 'text 2']);
});

test('a sentence inside a numbered list opens no part', async () => {
  const provision = await article(
    'Змії бувають:',
    '1) паперові.',
    'Вони легкі;',
    '2) шовкові.',
    'Інших немає.',
  );
  expect(provision.blocks.map(({ part }) => part)).toEqual(['1', '1', '1', '1', '2']);
});

test('printed parts stand, and the items of a remark are none of them', async () => {
  const provision = await article(
    '1. Крадіжка змія -',
    'карається штрафом.',
    removed('другу'),
    '2 - 1 . Звільняється той, хто повернув.',
    'Примітка. 1. Змій є річчю.',
    '2. Нитка теж.',
    '3. І хвіст.',
  );
  expect(shapeOf(provision)).toEqual([
    'text 1',
    'sanction 1',
    'notice 2',
    'text 2-1',
    'note',
    'note',
    'note',
  ]);
  expect(provision.blocks.some(({ derived }) => derived)).toBe(false);
});

test('a list goes on after a remark in its middle', async () => {
  const provision = await article(
    '1. Зазначають:',
    '1) колір.',
    'Примітка. Будь-який.',
    '2) вагу.',
    '2. Інше.',
  );
  expect(shapeOf(provision)).toEqual(['text 1', 'text 1', 'note 1', 'text 1', 'text 2']);
});

test('a first part without a number is counted', async () => {
  const { blocks } = await article('Перше.', '2. Друге.');
  expect(blocks.map(({ part, derived }) => [part, derived])).toEqual([
    ['1', true],
    ['2', undefined],
  ]);
});

test('a note that is never closed ends with its line', async () => {
  const provision = await article('1) одне;', '{Пункт 1 із змінами<br>2) друге;<br>3) третє.');
  expect(provision.blocks.map(({ kind }) => kind)).toEqual(['text', 'history', 'text', 'text']);
});
