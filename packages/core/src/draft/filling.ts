import { isCommonField, type Filling } from '../fabula/index.ts';
import { fold } from '../text/index.ts';
import { TEXT_FIELDS, type Draft } from './draft.ts';
import { tidied } from './values.ts';

/** What the form gives to its fabula's placeholders. */
export function fillingOf({ charge, answers, fields, sex }: Draft): Filling {
  const common = TEXT_FIELDS.filter(isCommonField).map((name) => [name, tidied(name, fields[name])] as const);
  return { sex, values: { ...(charge?.fabula && answers[charge.fabula.id]), ...Object.fromEntries(common) } };
}

/** Folded for a list's filter. A plate is found in either alphabet, with or without its spaces. */
export function searchTextOf(draft: Draft): string {
  const plate = tidied('plate', draft.fields.plate).replace(/[ -]/g, '');
  // With a Cyrillic letter in front, `fold` turns a word's Latin look-alikes into Cyrillic.
  const cyrillicPlate = plate.replace(/[A-Z]+/g, (letters) => fold(`я${letters}`).slice(1));
  const words = [draft.charge?.title, draft.charge?.part, plate, cyrillicPlate];
  return fold(
    [...words, ...Object.values(draft.fields), ...Object.values(fillingOf(draft).values)].join('\n'),
  );
}
