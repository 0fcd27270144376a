import { plainNumber } from '@traffic-law/core/ids';
import { NUMBER } from './numbers.ts';
import { ORDINAL, ordinalValue } from './ordinals.ts';

const PART = `(?:${ORDINAL}|${NUMBER})`;
const THROUGH = ' ?[-–—] ?| по ';

/** «другу», «першу і третю», «другу - п’яту», «з другої по п’яту». */
export const PART_LIST = `(?:з )?${PART}(?:(?:,? (?:і|й|та) |, |${THROUGH})${PART})*`;

const EACH_PART = new RegExp(`(${THROUGH})?(${PART})`, 'g');

/** Every part that a list names, with its ranges filled in. */
export function readPartList(list: string): string[] {
  const parts: string[] = [];
  for (const [, through, name = ''] of list.matchAll(EACH_PART)) {
    const part = /\d/.test(name) ? plainNumber(name) : String(ordinalValue(name));
    if (through)
      for (let next = Number(parts.at(-1)) + 1; next < Number(part); next++) parts.push(String(next));
    parts.push(part);
  }
  return parts;
}
