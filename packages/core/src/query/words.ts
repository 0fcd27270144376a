import { plainNumber } from '../ids/index.ts';
import { fold } from '../text/index.ts';

const LETTER = 'a-zA-Zïа-яА-ЯёЁєЄіІїЇґҐ';
const INSIDE_WORD = "\\u0301\\u0306\\u0308\\u00ad'’ʼ`‘´′ʹ";
const WORD = new RegExp(
  `\\d+(?:[.,-]\\d+)*[⁰¹²³⁴-⁹⁻]*|[${LETTER}](?:[${INSIDE_WORD}]*[${LETTER}]|[\\u0306\\u0308])*`,
  'g',
);

export const isNumber = (word: string): boolean => word.charCodeAt(0) <= 57;

/** Words and numbers as they are written. A hyphen parts words, but not the digits of 122-2. */
export const rawWords = (text: string): string[] => text.match(WORD) ?? [];

/** The spelling under which a word is indexed. */
export const normalWord = (raw: string): string =>
  isNumber(raw) ? plainNumber(raw).replace(/,/g, '.') : fold(raw).replace(/ё/g, 'е').replace(/ґ/g, 'г');

export const wordsIn = (text: string): string[] => rawWords(text).map(normalWord);

export interface LocatedWord {
  word: string;
  start: number;
  end: number;
}

export const locateWords = (text: string): LocatedWord[] =>
  Array.from(text.matchAll(WORD), ({ 0: raw, index }) => ({
    word: normalWord(raw),
    start: index,
    end: index + raw.length,
  }));
