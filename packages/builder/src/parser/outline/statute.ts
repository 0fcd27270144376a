import { plainNumber } from '@traffic-law/core/ids';
import { isCapitals, joinLines, type Line } from '../text/lines.ts';
import { follows, NUMBER } from '../text/numbers.ts';
import { headingAt, isUnpunctuated, RANK, topicAt } from './headings.ts';
import type { Outline } from './outline.ts';

const NUMBERED = new RegExp(`^(${NUMBER})\\.(?: ([^]*))?$`);
const LONGEST_GAP = 30;
/** No list before the first article is this long. */
const SURELY_AN_ARTICLE = '10';

/** By line, the articles: the run of numbers that rises through the whole statute, past numbered headings and lists. */
function findArticles(lines: readonly Line[]): Map<number, { number: string; text: string }> {
  const numbered = lines.flatMap((line, at) => {
    const [, printed, text = ''] = NUMBERED.exec(line.text) ?? [];
    return printed ? [{ at, number: plainNumber(printed), text, isTitle: isUnpunctuated(line) }] : [];
  });
  const sure = numbered.find(({ number }) => number === SURELY_AN_ARTICLE)?.at ?? lines.length;
  const start = numbered.findLastIndex(({ at, number, isTitle }) => at < sure && number === '1' && !isTitle);

  const articles = new Map<number, { number: string; text: string }>();
  let last = '0';
  for (const { at, number, text, isTitle } of numbered.slice(Math.max(0, start))) {
    if (!follows(last, number, isTitle ? 0 : LONGEST_GAP)) continue;
    articles.set(at, { number, text });
    last = number;
  }
  return articles;
}

/** An army statute, whose articles are bare numbers. */
export function readStatute(outline: Outline, lines: readonly Line[]): void {
  const articles = findArticles(lines);
  const [first = 0] = articles.keys();
  const begins = (at: number) => articles.has(at);
  let introductions = 0;

  for (let at = 0; at < lines.length; at++) {
    const line = lines[at] as Line;
    const article = articles.get(at);
    const heading = headingAt(lines, at);
    const topic = !article && !heading && topicAt(lines, at, begins);
    const removed = at > first && outline.removedNumber(line, 'article');
    const isPastTitle = () =>
      outline.current?.lines.some(({ text, notes }) => notes.length || text.endsWith('.'));

    if (article) {
      outline.open('article', article.number);
      outline.add({ ...line, text: article.text });
    } else if (heading) {
      outline.openSection(heading);
      at += heading.lineCount - 1;
    } else if (topic)
      outline.openSection(at < first && !outline.section ? { ...topic, rank: RANK.division } : topic);
    else if (removed) outline.addStub('article', removed, line);
    else if (at < first && isCapitals(line.text) && isPastTitle()) {
      outline.openText(`introduction-${++introductions}`, joinLines(line.text));
    } else outline.add(line);
  }
}
