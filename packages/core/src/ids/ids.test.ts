import { actIdOf, displayNumber, parseRef, plainNumber, toRef } from './index.ts';

test.each([
  ['122', '122'],
  ['122-2', '122²'],
  ['172-1-1', '172¹⁻¹'],
  ['188-46', '188⁴⁶'],
  ['2.4-1', '2.4¹'],
])('%s is printed as %s, and read back', (number, printed) => {
  expect(displayNumber(number)).toBe(printed);
  expect(plainNumber(printed)).toBe(number);
});

test('a named id has no index', () => {
  expect(displayNumber('annex-3')).toBe('annex-3');
});

test('a reference splits into act, number and part', () => {
  expect(parseRef('kupap:122#4')).toEqual({ id: 'kupap:122', prefix: 'kupap', number: '122', part: '4' });
  expect(parseRef('z1413-15:II.3').part).toBeNull();
  expect(toRef('kupap:122', '4')).toBe('kupap:122#4');
  expect(actIdOf('sign:3.29')).toBe('pdr');
});
