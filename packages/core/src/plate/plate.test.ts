import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@jest/globals';
import { describeWith } from '../../../../testing/describeWith.ts';
import { readPlate } from './index.ts';

test.each([
  ['аа1234вв', 'AA 1234 BB', 'Київ'],
  [' Bс-0001 хI ', 'BC 0001 XI', 'Львівська область'],
  ['ні 7777 za', 'HI 7777 ZA', 'Полтавська область'],
  ['05 123-45 ев', '05 123-45 ЕВ', 'Донецька область'],
  ['zz1234aa', 'ZZ 1234 AA', undefined],
  ['wx  12345', 'WX 12345', undefined],
  ['мрія', 'МРІЯ', undefined],
  ['', '', undefined],
])('«%s» is %s', (typed, text, region) => {
  const plate = readPlate(typed);
  expect([plate.text, plate.region?.uk]).toEqual([text, region]);
  expect(readPlate(plate.text)).toEqual(plate);
});

describeWith(['keys'], 'against the key', ({ keys }) => {
  test('every code names its region', () => {
    for (const row of JSON.parse(readFileSync(join(keys, 'plate-regions.json'), 'utf8'))) {
      const plates = [`${row.code2004}1234AB`, `${row.code2013}1234AB`];
      if (row.number1995) plates.push(`${row.number1995.padStart(2, '0')}12345AB`);
      for (const plate of plates)
        expect(readPlate(plate).region?.en.toLowerCase()).toBe(row.region.toLowerCase());
    }
  });
});
