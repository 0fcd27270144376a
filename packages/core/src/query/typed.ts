import { wordsIn } from './words.ts';

export const MAX_QUERY_LENGTH = 500;

/** Evens out what keyboards vary: dashes, invisible characters, and a quote or a star typed for an apostrophe. */
export const tidyQuery = (typed: string): string =>
  typed
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/([бпвмфрдзн])["”*]([яюєї])/gi, "$1'$2");

/** The words of each closed pair of quotation marks. */
export const quotedPhrases = (query: string): string[][] =>
  (query.match(/["«“„][^"«»“”„]*["»”“]/g) ?? []).map(wordsIn).filter((words) => words.length > 0);
