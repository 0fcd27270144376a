import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describeWith } from '../../../../testing/describeWith.ts';
import { checkDigitOf, decodeVin, tidyVin, vinInBarcode } from './index.ts';
import { SHARED_CODES } from './sharedCodes.ts';
import { CODES_BY_MAKE } from './soleCodes.ts';

const ALPHABET = 'ABCDEFGHJKLMNPRSTUVWXYZ0123456789';
const anyVin = fc.string({ unit: fc.constantFrom(...ALPHABET), minLength: 17, maxLength: 17 });
const withCharacter = (vin, at, character) => vin.slice(0, at) + character + vin.slice(at + 1);

test('decodes a VIN whose check digit is X', () => {
  expect(decodeVin('1M8GDM9AXKP042788')).toEqual({
    vin: '1M8GDM9AXKP042788',
    region: 'North America',
    country: 'US',
    makeCode: '1M8',
    make: 'Motor Coach Industries',
    years: [1989, 2019],
    checkDigitValid: true,
  });
});

test.each([
  ['WVGZZZ5NZEW069297', 'Volkswagen'],
  ['WF0KXXGCBKBJ13223', 'Ford'],
])('the European %s fails the check digit and is still decoded', (vin, make) => {
  expect(decodeVin(vin)).toMatchObject({ make, region: 'Europe', country: 'DE', checkDigitValid: false });
});

test('position 10 may hold no year', () => {
  expect(decodeVin('WBA71DC010CH14720')).toMatchObject({ years: [], checkDigitValid: true });
});

test.each([
  ['A', [1980, 2010]],
  ['Y', [2000, 2030]],
  ['1', [2001, 2031]],
  ['9', [2009, 2039]],
  ['U', []],
  ['Z', []],
])('year code %s', (code, years) => {
  expect(decodeVin(withCharacter('1M8GDM9AXKP042788', 9, code))).toMatchObject({ years });
});

test.each([
  ['1M8GDM9AXKP04278', { problem: 'length' }],
  ['1M8GDM9AXKP0427888', { problem: 'length' }],
  ['', { problem: 'length' }],
  ['IM8GDM9AXKPO4278Q', { problem: 'characters', characters: ['I', 'O', 'Q'] }],
  ['1M8GDM9AXKP04278Ж', { problem: 'characters', characters: ['Ж'] }],
])('refuses "%s"', (vin, problem) => expect(decodeVin(vin)).toMatchObject(problem));

test.each([' 1m8 gdm9ax-kp042788\n', '1М8GDМ9АХКР042788', 'VIN: 1M8GDM9AXKP042788', '*1м8gdм9ахкр042788*'])(
  'tidies %j',
  (typed) => expect(tidyVin(typed)).toBe('1M8GDM9AXKP042788'),
);

test.each([
  ['1M8GDM9AXKP042788', '1M8GDM9AXKP042788'],
  ['I1M8GDM9AXKP042788', '1M8GDM9AXKP042788'],
  ['1M8GDM9AXKP042788,2019,GAZ', '1M8GDM9AXKP042788'],
  ['4820000000017', null],
  ['1M8GDM9AXKP04278899', null],
])('a barcode of %s', (data, vin) => expect(vinInBarcode(data)).toBe(vin));

test.each([
  ['1C4RJFBG0FC000001', 'Jeep'],
  ['1C4RDJDG0FC000001', 'Dodge'],
  ['2C4RC1BG0HR000001', 'Chrysler'],
  ['2C3HD46R0WH000001', 'Chrysler'],
  ['1C6HJTAG0LL000001', 'Jeep'],
  ['JN1EV7AR0JM000001', 'Infiniti'],
  ['JN1AZ0CP0BT000001', 'Nissan'],
  ['JN1TANS51U0000001', 'Infiniti'],
  ['JN1TANT31U0000001', 'Nissan'],
  ['JN8AZ2NE0C9000001', 'Infiniti'],
  ['JN8AZ2KR0CT000001', 'Nissan'],
  ['KMHGN4JE0FU000001', 'Hyundai'],
  ['KMHGN4JE0HU000001', 'Genesis'],
  ['5XYZU3LB0EG000001', 'Hyundai'],
  ['5XYKT3A60EG000001', 'Kia'],
  ['Y6DTF69Y080000001', 'ZAZ'],
  ['TMBAG7NE0E0000001', 'Škoda'],
  ['XW8ZZZ61ZEG000001', null],
])('%s is a %s', (vin, make) => expect(decodeVin(vin)).toMatchObject({ make }));

test('every manufacturer code is well formed and listed once', () => {
  const lists = [...Object.values(CODES_BY_MAKE), ...SHARED_CODES.map(({ codes }) => codes)];
  const codes = lists.flatMap((list) => list.split(' '));
  expect(codes.filter((code, at) => !/^[A-HJ-NPR-Z\d]{3}$/.test(code) || codes.indexOf(code) !== at)).toEqual(
    [],
  );
});

test('exactly one character in position 9 is valid, and a changed digit breaks it', () => {
  fc.assert(
    fc.property(anyVin, fc.integer({ min: 0, max: 8 }), (start, digit) => {
      const vin = withCharacter(start, 16, String(digit));
      const valid = [...ALPHABET].filter((check) => decodeVin(withCharacter(vin, 8, check)).checkDigitValid);
      expect(valid).toEqual([checkDigitOf(vin)]);
      expect(checkDigitOf(withCharacter(vin, 16, String(digit + 1)))).not.toBe(valid[0]);
    }),
    { seed: 17 },
  );
});

describeWith(['keys'], 'real cars', ({ keys }) => {
  const cars = readFileSync(join(keys, 'vins.tsv'), 'utf8')
    .split('\n')
    .slice(1)
    .filter(Boolean)
    .map((line) => line.split('\t'))
    .map(([vin, make, year]) => ({ make, year: Number(year), decoded: decodeVin(vin) }));

  test('at least 95% are named, and none wrongly', () => {
    const named = cars.filter(({ decoded }) => decoded.make);
    expect(named.filter(({ make, decoded }) => decoded.make !== make)).toEqual([]);
    expect(named.length / cars.length).toBeGreaterThanOrEqual(0.95);
  });

  test('the true year is a candidate', () => {
    expect(cars.filter(({ year, decoded }) => year && !decoded.years.includes(year))).toEqual([]);
  });
});
