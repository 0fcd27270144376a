import { filterSigns, gridOf } from './grid';

const signs = [
  { code: '1.3', group: 'warning', name: 'Мітли на дорозі' },
  { code: '3.2', group: 'prohibitory', name: 'В’їзд ступ' },
  { code: '3.29', group: 'prohibitory', name: 'Швидкість мітли' },
  { code: '3.30', group: 'prohibitory', name: 'Кінець' },
];

test.each([
  ['3,2', ['3.2', '3.29']],
  ['Знак 3 29 ', ['3.29']],
  ['МІТЛИ', ['1.3', '3.29']],
  ["в'їзд", ['3.2']],
])('"%s" leaves %j', (typed, codes) => {
  expect(filterSigns(signs, typed).map(({ code }) => code)).toEqual(codes);
});

test('a row never spans two groups', () => {
  expect(gridOf(signs, 2).map((line) => line.group ?? line.signs.length)).toEqual([
    'warning',
    1,
    'prohibitory',
    2,
    1,
  ]);
});
