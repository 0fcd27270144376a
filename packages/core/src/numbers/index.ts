import type { MoneyLanguage } from '../money/index.ts';

const GROUPED_BY_COMMAS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;

/** Reads a number as people type it: `1 000`, `0,5`, `0.5`, and in English `1,000`. Null if it is none. */
export function parseDecimal(typed: string, language: MoneyLanguage = 'uk'): number | null {
  const text = typed.replace(/\s/g, '').replace(/^[−–]/, '-');
  const plain =
    language === 'en' && GROUPED_BY_COMMAS.test(text) ? text.replace(/,/g, '') : text.replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}

export const hasAtMostDecimals = (value: number, decimals: number): boolean =>
  Number(value.toFixed(decimals)) === value;

/** With the language's decimal mark, and without trailing zeros. */
export function formatDecimal(value: number, language: MoneyLanguage, maxDecimals = 2): string {
  const text = value.toFixed(maxDecimals).replace(/\.0*$|(\.\d*[1-9])0+$/, '$1');
  return language === 'uk' ? text.replace('.', ',') : text;
}

export const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `3:05`. */
export const formatSeconds = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${twoDigits(seconds % 60)}`;
export { isScientific, wholeDigits } from './wholeNumbers.ts';
