import { addDays, daysBetween, formatDate, parseDate } from './index.ts';

test('counts calendar days across a clock change and a leap day', () => {
  expect(daysBetween('2027-03-01', '2027-03-29')).toBe(28);
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
});

test.each(['05.01.2027', ' 5.1.27 ', '5/1/2027', '5,1,2027', '05012027', '2027-01-05'])(
  'reads %s',
  (typed) => {
    expect(parseDate(typed)).toBe('2027-01-05');
  },
);

test.each(['', '31.02.2027', '5.13.2027', '5.1', 'завтра'])('refuses "%s"', (typed) => {
  expect(parseDate(typed)).toBeNull();
});

test('writes the day first', () => expect(formatDate('2027-01-05')).toBe('05.01.2027'));
