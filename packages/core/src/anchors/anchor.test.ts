import { createAnchor, locateAnchor } from './index.ts';

const SANCTION = 'тягне за собою штраф у розмірі двадцяти вигаданих одиниць.';
const article = [
  'Політ на мітлі вище двадцяти метрів над дахами населеного пункту без п’ятого ліхтаря -',
  SANCTION,
  'Посадка килима-літака на клумбі чи в іншому не відведеному для цього місці -',
  SANCTION,
];

const anchorOn = (paragraph, words) => {
  const start = article[paragraph].indexOf(words);
  return createAnchor(article, { paragraph, start, end: start + words.length });
};
const marked = (anchor, paragraphs) => {
  const place = locateAnchor(anchor, paragraphs);
  return place && [place.paragraph, paragraphs[place.paragraph].slice(place.start, place.end)];
};

test('an unchanged text gives the same range, punctuation included', () => {
  expect(marked(anchorOn(3, SANCTION), article)).toEqual([3, SANCTION]);
  expect(marked(anchorOn(1, 'двадцяти'), article)).toEqual([1, 'двадцяти']);
});

test('the same word stays marked after a new opening sentence', () => {
  const amended = [`Нове речення про двадцяти котів. ${article[0]}`, ...article.slice(1)];
  expect(locateAnchor(anchorOn(0, 'двадцяти'), amended).start).toBe(amended[0].lastIndexOf('двадцяти'));
});

test('apostrophes and spacing do not matter', () => {
  const retyped = article.map((text) => text.replace('’', "'").replace('без ', 'без  '));
  expect(marked(anchorOn(0, 'без п’ятого'), retyped)).toEqual([0, "без  п'ятого"]);
});

test('a removed sentence is lost, though its word stands elsewhere', () => {
  expect(marked(anchorOn(0, 'двадцяти'), article.slice(2))).toBeNull();
});

test('an amended sanction does not pass its mark to its twin', () => {
  expect(marked(anchorOn(1, 'двадцяти'), article.with(1, SANCTION.replace('двадцяти', 'сорока')))).toBeNull();
});

test('a sanction is told from a new twin by its disposition', () => {
  expect(marked(anchorOn(1, 'двадцяти'), ['Свист у ступі -', SANCTION, ...article])).toEqual([3, 'двадцяти']);
});

test('a range with no word makes no anchor', () => {
  expect(anchorOn(0, ' -')).toBeNull();
});
