import { recentQueries, rememberQuery } from './recents';

jest.mock('../../data/personal', () => ({
  definePreference: (_, value) => ({ get: () => value, set: (next) => (value = next) }),
}));

test('keeps the latest twenty, each once however it was typed', () => {
  for (let count = 0; count < 25; count++) rememberQuery(`ст ${count}`);
  [' СТ  20 ', '  ', 'а'.repeat(501)].forEach(rememberQuery);
  expect(recentQueries.get()).toHaveLength(20);
  expect(recentQueries.get().slice(0, 6)).toEqual(['СТ 20', 'ст 24', 'ст 23', 'ст 22', 'ст 21', 'ст 19']);
});
