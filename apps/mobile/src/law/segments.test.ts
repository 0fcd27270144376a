import { segmentsOf } from './segments';

test('overlapping ranges cut the text without losing any of it', () => {
  const link = { start: 2, end: 6 };
  const mark = { start: 4, end: 99 };
  expect(segmentsOf(10, [link, mark])).toEqual([
    { start: 0, end: 2, within: [] },
    { start: 2, end: 4, within: [link] },
    { start: 4, end: 6, within: [link, mark] },
    { start: 6, end: 10, within: [mark] },
  ]);
});
