import fc from 'fast-check';
import { calculateFine } from './index.ts';

const calculate = (multiple, upTo = '', minimum = '17') => calculateFine({ multiple, upTo, minimum }, 'uk');
const kopiykas = (...form) => calculate(...form).sums.map((sum) => sum.kopiykas);

test.each([
  [['20'], [34_000]],
  [['0,5'], [850]],
  [['1,005'], [1709]],
  [['100 000'], [170_000_000]],
  [
    ['50', '100'],
    [85_000, 170_000],
  ],
  [['50', '50'], [85_000]],
  [['3', '', '17,01'], [5103]],
])('%j comes to %j kopiykas', (form, sums) => expect(kopiykas(...form)).toEqual(sums));

test.each([
  [[''], { multiple: 'empty' }],
  [['0'], { multiple: 'notPositive' }],
  [['-5'], { multiple: 'notPositive' }],
  [['100000,01'], { multiple: 'tooLarge' }],
  [['двадцять'], { multiple: 'notNumber' }],
  [['0,0000001'], { multiple: 'tooPrecise' }],
  [['50', '20'], { upTo: 'belowLower' }],
  [['50', 'x'], { upTo: 'notNumber' }],
  [['20', '', '0'], { minimum: 'notPositive' }],
  [['20', '', '17,001'], { minimum: 'tooPrecise' }],
])('%j gives no sum', (form, problems) => expect(calculate(...form)).toEqual({ problems, sums: [] }));

test('agrees with whole-number arithmetic', () => {
  const hundredths = fc.integer({ min: 1, max: 10_000_000 });
  const typed = (value) => `${Math.floor(value / 100)},${String(value % 100).padStart(2, '0')}`;
  fc.assert(
    fc.property(hundredths, hundredths, (multiple, minimum) => {
      const exact = (BigInt(multiple) * BigInt(minimum) + 50n) / 100n;
      expect(kopiykas(typed(multiple), '', typed(minimum))).toEqual([Number(exact)]);
    }),
    { seed: 4 },
  );
});
