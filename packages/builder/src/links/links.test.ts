import { expect, test } from '@jest/globals';
import { getMentions } from '@traffic-law/pack/law';
import Database from 'better-sqlite3';
import { writeLaw } from '../law/index.ts';
import { asSql } from '../sqlite/index.ts';
import { inventLaw } from '../testing/index.ts';

const linksOf = ({ blocks }) =>
  blocks.flatMap(({ text, links = [] }) =>
    links.map(({ start, end, to }) => `${text.slice(start, end)} → ${to}`),
  );

const articles = (...numbers) =>
  numbers.flatMap((number) => [`Стаття ${number} . Назва`, 'Перше.', 'Друге.']);

test.each([
  ['за статтею 14 - 2 цього Кодексу', ['статтею 14² → code:14-2']],
  [
    'за статтями 2 , 3 (крім зміїв) і 14-142 цього Кодексу',
    ['статтями 2 → code:2', '3 → code:3', '14 → code:14'],
  ],
  ['за статтями 100 , 142 цього Кодексу', ['статтями 100 → code:100', '142 → code:142']],
  ['за статтею 142 цього Кодексу', []],
  ['за частиною другою статті 2 цього Кодексу', ['частиною другою статті 2 → code:2#2']],
  ['за частиною шостою статті 2 цього Кодексу', ['статті 2 → code:2']],
  [
    'за частинами першою і другою статті 2 цього Кодексу',
    ['першою → code:2#1', 'другою → code:2#2', 'статті 2 → code:2'],
  ],
  ['за частиною першою цієї статті', ['частиною першою цієї статті → code:1#1']],
  ['поліція (стаття 3)', ['стаття 3 → code:3']],
  ['за статтею 2, частиною першою статті 3 Закону України "Про повітряних зміїв"', ['статтею 2 → law:2']],
  ['за статтею 2 Закону України "Про інше"', []],
  ['за статтею 2, частиною першою статті 3 Податкового кодексу України', []],
  ['за статтею 2 зазначеного Закону', []],
  ['за Податковим кодексом (стаття 2)', []],
  ['за статтею 2 Вигаданого кодексу 1960 року', []],
  ['за статтею 77 цього Кодексу', []],
])('%s', async (words, links) => {
  const law = await inventLaw({
    code: ['Стаття 1. Назва', `Карають ${words}.`, ...articles(2, 3, 14, '14 - 2', 100, 142)],
    law: articles(2),
  });
  expect(linksOf(law.get('code:1'))).toEqual(links);
});

test('the words of an amendment link to nothing', async () => {
  const law = await inventLaw({
    law: [
      ...articles(1, 2),
      'ПРИКІНЦЕВІ ПОЛОЖЕННЯ',
      '1. Діє, крім статті 1 цього Закону.',
      '2. Внести зміни до інших актів:',
      '"Див. статтю 2 цього Закону".',
    ],
  });
  expect(linksOf(law.get('law:final'))).toEqual(['статті 1 → law:1']);
});

test('an order cites its own points by section, and a code by name', async () => {
  const law = await inventLaw({
    code: articles(1),
    order: [
      'I. Одне',
      '1. Текст.',
      'II. Друге',
      '1. Текст.',
      '2. За пунктом 1 розділу І цієї Інструкції, пунктом 1 цього розділу та пунктом 1 статті 1 Вигаданого кодексу.',
    ],
  });
  expect(linksOf(law.get('order:II.2'))).toEqual([
    'пунктом 1 → order:I.1',
    'пунктом 1 → order:II.1',
    'статті 1 → code:1',
  ]);
});

test('one number is a point, a sign or a marking by its noun, and a range mentions every sign in it', async () => {
  const law = await inventLaw({
    pdr: [
      '1. ЗАГАЛЬНЕ',
      '1.1. Текст.',
      '1.2. За пунктом 1.1 цих Правил, знаками 1.1-1.3 і розміткою 1.1 масою 1.2 т.',
      '33. ДОРОЖНІ ЗНАКИ',
      '1. Небесні знаки',
      '1.1 “А”.',
      '1.2 “Б”.',
      '1.3 “В”.',
      '34. ДОРОЖНЯ РОЗМІТКА',
      '1. Небесна розмітка',
      '1.1 - зупиняє;',
      '1.2 - світить.',
    ],
  });
  expect(linksOf(law.get('pdr:1.2'))).toEqual([
    'пунктом 1.1 → pdr:1.1',
    '1.1 → sign:1.1',
    '1.3 → sign:1.3',
    '1.1 → marking:1.1',
  ]);

  const db = new Database(':memory:');
  writeLaw(db, law);
  expect(await getMentions(asSql(db), 'sign:1.2')).toMatchObject([
    { head: { id: 'pdr:1.2', inForce: true }, index: 0, block: law.get('pdr:1.2').blocks[0] },
  ]);
});
