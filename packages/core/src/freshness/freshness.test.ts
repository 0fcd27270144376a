import { isStale, newestOf } from './index.ts';

test('data is stale only past six hours', () => {
  const now = Date.parse('2027-01-01T06:00:00Z');
  expect(isStale('2027-01-01T00:00:00Z', now)).toBe(false);
  expect(isStale('2027-01-01T00:00:00Z', now + 1)).toBe(true);
});

test('finds the newest row, if there is any', () => {
  const rows = ['2025', '2027', '2026'].map((year) => ({
    updatedAt: `${year}-01-01T00:00:00Z`,
    monthOnly: false,
  }));
  expect([newestOf(rows), newestOf([])]).toEqual([rows[1], undefined]);
});
