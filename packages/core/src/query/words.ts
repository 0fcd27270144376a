import { plainNumber } from '../ids/index.ts';
import { fold } from '../text/index.ts';

const LETTER = 'a-zA-Zïа-яА-ЯёЁєЄіІїЇґҐ';
const INSIDE_WORD = "\\u0301\\u0306\\u0308\\u00ad'’ʼ`‘´′ʹ";
const WORD = new RegExp(
  `\\d+(?:[.,-]\\d+)*[⁰¹²³⁴-⁹⁻]*|[${LETTER}](?:[${INSIDE_WORD}]*[${LETTER}]|[\\u0306\\u0308])*`,
  'g',
);
/** Nearly every word of the law, which needs no folding. */
const PLAIN = /^[а-яєії]+$/;

export const isNumber = (word: string): boolean => word.charCodeAt(0) <= 57;

/** Words and numbers as they are written. A hyphen parts words, but not the digits of 122-2. */
export const rawWords = (text: string): string[] => text.match(WORD) ?? [];

/** The spelling under which a word is indexed. */
export function normalWord(raw: string): string {
  const lower = raw.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return isNumber(raw)
    ? plainNumber(raw).replace(/,/g, '.')
    : fold(raw).replace(/ё/g, 'е').replace(/ґ/g, 'г');
}

export const wordsIn = (text: string): string[] => rawWords(text).map(normalWord);

export interface LocatedWord {
  word: string;
  start: number;
  end: number;
}

/** Those words of a text that are wanted, with their places. */
export function locateWords(text: string, wanted: { has(word: string): boolean }): LocatedWord[] {
  const located: LocatedWord[] = [];
  let end = 0;
  for (const raw of rawWords(text)) {
    const start = text.indexOf(raw, end);
    const word = normalWord(raw);
    end = start + raw.length;
    if (wanted.has(word)) located.push({ word, start, end });
  }
  return located;
}
