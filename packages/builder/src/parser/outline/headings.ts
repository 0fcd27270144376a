import { isCapitals, joinLines, type Line } from '../text/lines.ts';
import { INDEX, latinRoman, ROMAN } from '../text/numbers.ts';
import type { Heading } from './outline.ts';

export const RANK = {
  book: 0,
  division: 1,
  section: 2,
  subsection: 3,
  chapter: 4,
  paragraph: 5,
  topic: 6,
  subtopic: 7,
};

const NUMERAL = `(?:\\d+|${ROMAN})(?:${INDEX}|-[А-Я](?![А-ЯІЇЄа-я]))?`;
const labelled = (words: string, numeral = NUMERAL) =>
  new RegExp(`^(${words}) ?(${numeral})(?:\\.|$|(?=\\n)|(?= [А-ЯІЇЄ]))\\s*([^]*)$`);

const LABELLED: [rank: number, word: string, pattern: RegExp][] = [
  [RANK.book, 'Книга', labelled('КНИГА', '(?:ПЕРША|ДРУГА|ТРЕТЯ|ЧЕТВЕРТА|П.ЯТА|ШОСТА|СЬОМА)')],
  [RANK.division, 'Частина', labelled('ЧАСТИНА')],
  [RANK.section, 'Розділ', labelled('Розділ|РОЗДІЛ')],
  [RANK.subsection, 'Підрозділ', labelled('Підрозділ|ПІДРОЗДІЛ')],
  [RANK.chapter, 'Глава', labelled('Глава|ГЛАВА')],
  [RANK.paragraph, '§', labelled('§')],
];
const DIVISION = /^(?:ЗАГАЛЬНА|ОСОБЛИВА) ЧАСТИНА$/;
const BARE_ROMAN = new RegExp(`^(${ROMAN}(?:${INDEX})?)\\. ([^]*[^.;:])$`);

export interface FoundHeading extends Heading {
  /** Two where the title has a paragraph of its own. */
  lineCount: number;
}

function ownHeading(text: string): Heading | null {
  if (DIVISION.test(text)) return { rank: RANK.division, label: '', title: text };
  const [, numeral, words] = BARE_ROMAN.exec(text) ?? [];
  if (numeral && words) return { rank: RANK.subsection, label: latinRoman(numeral), title: joinLines(words) };
  for (const [rank, word, pattern] of LABELLED) {
    const [, , number, title = ''] = pattern.exec(text) ?? [];
    if (
      !number ||
      /[;:]$/.test(title) ||
      (title.endsWith('.') && !text.includes(`${number}.`) && !isCapitals(title))
    )
      continue;
    const label = `${word} ${rank === RANK.book ? number.toLowerCase() : latinRoman(number)}`;
    return { rank, label, title: joinLines(title) };
  }
  return null;
}

/** The rest of a title that was broken in two. */
export const endsTitle = (text: string): boolean => /^[а-яіїє][^]*[а-яіїє]$/.test(text);

/** A book, section or chapter that begins at this line. */
export function headingAt(lines: readonly Line[], at: number): FoundHeading | null {
  const line = lines[at];
  const heading = line && !line.shape && line.text.length < 600 ? ownHeading(line.text) : null;
  if (!heading) return null;
  const next = lines[at + 1]?.text ?? '';
  const runsOn = heading.title ? endsTitle(next) : isCapitals(next) && !ownHeading(next);
  return runsOn
    ? { ...heading, title: joinLines(`${heading.title} ${next}`), lineCount: 2 }
    : { ...heading, lineCount: 1 };
}

/** Reads like a title: no sentence ends so. */
export const isUnpunctuated = ({ text, shape }: Line): boolean =>
  !shape && text.length < 300 && /^(?:\d+\. )?[А-ЯІЇЄҐ]/.test(text) && !/[.;:,!?\-–—]["”»)]?$/.test(text);

/** An unlabelled heading counts as one only when a provision begins under it. */
export function topicAt(lines: readonly Line[], at: number, begins: (at: number) => boolean): Heading | null {
  const line = lines[at];
  if (!line || !isUnpunctuated(line)) return null;
  let next = at + 1;
  while (lines[next] && /^(?:\*|$)/.test(lines[next]?.text ?? '') && !begins(next)) next++;
  const leadsTopics =
    !begins(next) && !!lines[next] && isUnpunctuated(lines[next] as Line) && begins(next + 1);
  if (!begins(next) && !leadsTopics) return null;
  const [, label = '', title = ''] = /^(?:(\d+)\. )?([^]*)$/.exec(line.text) ?? [];
  return { rank: label || leadsTopics ? RANK.topic : RANK.subtopic, label, title: joinLines(title) };
}
