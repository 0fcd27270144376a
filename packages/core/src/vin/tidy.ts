export const VIN_LENGTH = 17;

const CYRILLIC_LOOK_ALIKES = 'АВЕІКМНОРСТУХ';
const LATIN_TWINS = 'ABEIKMHOPCTYX';

/** A VIN as people type or paste it, in its standard spelling. Nothing is guessed: I, O and Q stay, to be reported. */
export function tidyVin(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/^\s*VIN(\s*[:№#]|\s)/, '')
    .replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2010-\u2015*.,"«»-]/g, '')
    .replace(/[А-ЯІ]/g, (letter) => LATIN_TWINS[CYRILLIC_LOOK_ALIKES.indexOf(letter)] ?? letter);
}

/** The VIN in a label's code, which may begin with I (imported) or hold further fields. */
export function vinInBarcode(data: string): string | null {
  const found = /(?:^|[^A-Z\d])I?([A-HJ-NPR-Z\d]{17})(?![A-Z\d])/.exec(data.toUpperCase());
  return found?.[1] ?? null;
}
