import { expect, test } from '@jest/globals';
import { isInForce } from '@traffic-law/pack/law';
import { inventLaw, shapeOf } from '../../testing/index.ts';

const struck = (subject, how = '') =>
  `{${subject} визнано такою, що не відповідає Конституції (є неконституційною)${how}, згідно з Рішенням № 1 }`;

test('a note before a heading strikes down the article below it, not the one above', async () => {
  const law = await inventLaw({
    code: ['Стаття 1. Живе', 'Текст.', struck('Статтю 1 - 1'), 'Стаття 1 - 1 . Мертве', 'Текст.'],
  });
  expect([law.get('code:1').inForce, shapeOf(law.get('code:1'))]).toEqual([true, ['text 1']]);
  expect([law.get('code:1-1').inForce, shapeOf(law.get('code:1-1'))]).toEqual([
    false,
    ['notice', 'text 1 void'],
  ]);
});

test('a removed article is a provision, with or without its heading', async () => {
  const gone = (number) => `{Статтю ${number} виключено на підставі Закону № 9 }`;
  const law = await inventLaw({
    code: [
      'Стаття 1. Живе',
      'Текст.',
      `Стаття 2 . ${gone(2)}`,
      gone(3),
      `Стаття 4. ${gone(4)}`,
      'Стаття 4. Нове',
      'Текст.',
    ],
  });
  expect(law.ids.map((id) => [id, law.get(id).inForce])).toEqual([
    ['code:1', true],
    ['code:2', false],
    ['code:3', false],
    ['code:4', true],
  ]);
  expect(shapeOf(law.get('code:4'))).toEqual(['history', 'text 1']);
});

test('a wrapped note strikes its own part, and its marks are no text', async () => {
  const law = await inventLaw({
    code: [
      'Стаття 1. Змії',
      '1. Перше.',
      `/*2. ${struck('Частину другу статті 1')} Друге.*/`,
      'Ще друге.',
      '3. Третє.',
    ],
  });
  const provision = law.get('code:1');
  expect(shapeOf(provision)).toEqual(['text 1', 'notice 2', 'text 2 void', 'text 2 void', 'text 3']);
  expect(provision.blocks[2].text).toBe('2. Друге.');
  expect([null, '1', '2'].map((part) => isInForce(provision, part))).toEqual([true, true, false]);
});

test('words struck down in one respect stay law, under their notice', async () => {
  const law = await inventLaw({
    code: ['Стаття 1. Змії', `1. ${struck('Частину першу статті 1', ' в тім, що вона сувора')} Перше.`],
  });
  expect(shapeOf(law.get('code:1'))).toEqual(['notice 1', 'text 1']);
});

test('a note whose number is stale stays where it stands and voids nothing', async () => {
  const law = await inventLaw({
    code: ['Стаття 1. Змії', 'Перше.', 'Друге.', struck('Частину другу статті 1'), 'Третє.'],
  });
  expect(shapeOf(law.get('code:1'))).toEqual(['text 1', 'text 2', 'notice 3', 'text 3']);
});

const offence = (words) => [`${words} -`, 'тягне за собою попередження.'];

test.each([
  ['Частину другу статті 1', [true, false, true]],
  ['Частину третю статті 1', [true, true, false]],
  ['Положення абзацу другого частини другої статті 1', [true, false, true]],
  ['Санкцію частини третьої статті 1', [true, true, false]],
  ['Положення частин першої і другої статті 1', [false, false, true]],
  ['Пункт 1 частини другої статті 1', [true, true, true]],
  ['Окремі положення частини другої статті 1', [true, true, true]],
])('a ruling between two counted parts strikes what it names: %s', async (subject, inForce) => {
  const law = await inventLaw({
    code: [
      'Стаття 1. Змії',
      ...offence('Запуск'),
      ...offence('Політ'),
      struck(subject),
      ...offence('Падіння'),
    ],
  });
  expect(['1', '2', '3'].map((part) => isInForce(law.get('code:1'), part))).toEqual(inForce);
});

test('a suspension voids its item for that year only', async () => {
  const paused = (item, year) =>
    `${item}) {Дію пункту ${item} частини першої статті 1 зупинено на ${year} рік згідно із Законом № 9} пільга;`;
  const law = await inventLaw({ code: ['Стаття 1. Пільги', 'Надають:', paused(1, 2026), paused(2, 2025)] });
  expect(shapeOf(law.get('code:1'))).toEqual(['text 1', 'notice 1', 'text 1 void', 'history 1', 'text 1']);
});
