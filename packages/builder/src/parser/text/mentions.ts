import { plainNumber } from '@traffic-law/core/ids';
import { NUMBER } from './numbers.ts';
import { ORDINAL, ordinalValue } from './ordinals.ts';

/** A number in a text, in its plain form. */
export interface Numeral {
  number: string;
  start: number;
  end: number;
}

/** «частинами першою і другою статті 122», «статтями 121-128, 130», «частиною першою цієї статті». */
export interface ArticleMention {
  start: number;
  end: number;
  /** They are parts of the first article. */
  parts: Numeral[];
  /** Empty for «цієї статті». */
  articles: Numeral[];
}

export const AND = '(?:,? (?:і|й|та|або|чи|та \\(або\\)|та/або) |, | ?[-–] ?)';

const PARTS = `[Чч]астин(?:ами|ах|ою|[аиіу])? (${ORDINAL}(?:${AND}${ORDINAL})*) `;
const ARTICLE_WORD = '[Сс]тат(?:т(?:ями|ях|ям|ею|[яіюе])|ей)';
// A list may explain its items in brackets: «статтями 99 (якщо …), 104».
const BRACKETS = '(?: \\((?:[^()]|\\([^()]*\\))*\\))?';
const ARTICLES = `${ARTICLE_WORD},? (${NUMBER}(?:${BRACKETS}${AND}${NUMBER})*)(?![\\d.]?\\d)`;
const MENTION = new RegExp(`(?<![а-яіїє])(?:${PARTS}(?:цієї статті|${ARTICLES})|${ARTICLES})`, 'dg');
const EACH_ORDINAL = new RegExp(ORDINAL, 'g');
const EACH_NUMBER = new RegExp(`\\((?:[^()]|\\([^()]*\\))*\\)|(${NUMBER})`, 'g');

/** The numbers that a pattern finds in one stretch of a text. A match with an empty group is passed over. */
export function numeralsIn(
  text: string,
  [from, to]: [number, number],
  pattern: RegExp,
  read: (match: RegExpExecArray) => string | undefined,
): Numeral[] {
  return [...text.slice(from, to).matchAll(pattern)].flatMap((match) => {
    const number = read(match);
    const start = from + match.index;
    return number ? [{ number, start, end: start + match[0].length }] : [];
  });
}

export function findArticleMentions(text: string): ArticleMention[] {
  if (!text.includes('тат')) return [];
  return [...text.matchAll(MENTION)].map((match) => {
    const [, parts, afterParts, alone] = match.indices ?? [];
    const articles = afterParts ?? alone;
    return {
      start: match.index,
      end: match.index + match[0].length,
      parts: parts ? numeralsIn(text, parts, EACH_ORDINAL, ([word]) => String(ordinalValue(word))) : [],
      articles: articles
        ? numeralsIn(text, articles, EACH_NUMBER, ([, number]) => number && plainNumber(number))
        : [],
    };
  });
}
