import { withLeadIns } from './signs.ts';

const blocks = [
  'Не діють знаки:',
  '9.1 - на мітли;',
  '9.2 - на ступи.',
  'Знак 9.2 стоїть у лісі.',
  'Знак 9.3 означає:',
  'сісти;',
  'злізти.',
].map((text) => ({ kind: 'text', text }));
const shown = (...wanted) => withLeadIns(blocks, wanted).map(({ text }) => text);

test('an exception keeps the words that make it one', () => {
  expect(shown(2, 3)).toEqual(['Не діють знаки:', '9.2 - на ступи.', 'Знак 9.2 стоїть у лісі.']);
});

test('a paragraph that opens a list brings its items', () => {
  expect(shown(4)).toEqual(['Знак 9.3 означає:', 'сісти;', 'злізти.']);
});
