/** `172-1-1` as [172, 1, 1]. */
export type ArticleNumber = number[];

export const toArticleNumber = (number: string): ArticleNumber => number.split('-').map(Number);

export function compareArticles(a: ArticleNumber, b: ArticleNumber): number {
  for (let at = 0; at < Math.max(a.length, b.length); at++) {
    const difference = (a[at] ?? 0) - (b[at] ?? 0);
    if (difference) return difference;
  }
  return 0;
}

/**
 * One hyphen marks both an index and a range: `41-1-41-3` is 41¹ to 41³, `188-46-1` a single article.
 * An index is always smaller than its article's number, and the end of a range never is.
 */
export function readArticleRange(chain: string): { first: ArticleNumber; last: ArticleNumber } {
  const numbers = toArticleNumber(chain);
  const end = numbers.findIndex((number, at) => at > 0 && number >= (numbers[0] ?? 0));
  return end < 0
    ? { first: numbers, last: numbers }
    : { first: numbers.slice(0, end), last: numbers.slice(end) };
}
