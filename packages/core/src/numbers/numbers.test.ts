import { formatDecimal, parseDecimal } from './index.ts';

test.each([
  [' 20 ', 'uk', 20],
  ['0,5', 'uk', 0.5],
  ['0,5', 'en', 0.5],
  ['.5', 'uk', 0.5],
  ['20,', 'uk', 20],
  ['1\u00a0000,25', 'uk', 1000.25],
  ['1,005', 'uk', 1.005],
  ['100,000', 'en', 100_000],
  ['0,125', 'en', 0.125],
  ['−3', 'uk', -3],
])('%j in %s is %d', (typed, language, value) => expect(parseDecimal(typed, language)).toBe(value));

test.each(['', ',', '1e3', '0x10', '1,2,3', 'Infinity', '20 грн'])('%j is no number', (typed) => {
  expect(parseDecimal(typed)).toBeNull();
});

test.each([
  [100, '100'],
  [11.5, '11,5'],
  [10.05, '10,05'],
  [7 + 1 / 3, '7,33'],
  [0, '0'],
])('%d is written %s', (value, text) => expect(formatDecimal(value, 'uk')).toBe(text));
