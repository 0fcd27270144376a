import { parseRef, plainNumber } from '@traffic-law/core/ids';
import { fold } from '@traffic-law/core/text';
import type { Offence } from './types.ts';

const FILLERS = new Set('штраф штрафи за на в у з із і та до по для при ст стаття статті'.split(' '));
const PART = /(?:^|[\s\d])(?:ч|частина|частини)\.?\s*(\d+)/;
const ARTICLE = /^\d{2,3}(?:-\d+)*$/;
const ENDING = /(?:ість|ості|ого|ому|ими|ами|ями|ий|ій|ою|ею|ом|ем|ів|их|ах|ях|[аеєиіїоуюяь])$/;
const MIN_STEM = 4;

const wordsIn = (text: string) =>
  (text.match(/[a-zа-яёєіїґ]+|\d+(?:[-.]\d+)*/g) ?? []).filter((word) => !FILLERS.has(word));

/** Phrases parted by bars, each word with a space before it: a typed word matches the start of one. */
export const toFilterText = (phrases: readonly string[]): string =>
  `| ${phrases.map((phrase) => wordsIn(fold(plainNumber(phrase))).join(' ')).join(' | ')} |`;

/** «червоний» also finds «червоне». */
function stemOf(word: string): string {
  const stem = word.replace(ENDING, '');
  return stem.length >= MIN_STEM ? stem : word;
}

/** First those with a title or keyword that opens with the typed words; otherwise in the catalogue's order. */
function bestFirst(offences: Offence[], stems: string[]): Offence[] {
  const opening = new RegExp(`\\|${stems.join('\\S*')}`);
  return [...new Set([...offences.filter(({ filterText }) => opening.test(filterText)), ...offences])];
}

/** Takes everyday words in any form, and citations: «122», «ст. 122 ч. 2». An empty filter passes everything. */
export function filterOffences(offences: readonly Offence[], typed: string): Offence[] {
  const query = fold(plainNumber(typed));
  const part = PART.exec(query)?.[1];
  const words = wordsIn(query.replace(PART, (match) => (/^\d/.test(match) ? `${match.charAt(0)} ` : ' ')));
  // «ч» is a part being typed.
  const wanted = words.filter((word) => word !== 'ч');
  const stems = wanted.map((word) => ` ${stemOf(word)}`);
  const found = offences.filter(
    ({ ref, filterText }) =>
      (!part || parseRef(ref).part === part) && stems.every((stem) => filterText.includes(stem)),
  );
  // «122» means that article, not 122-2 as well, unless there is no such article.
  const article = wanted.find((word) => ARTICLE.test(word));
  const exact = found.filter(({ ref }) => parseRef(ref).number === article);
  return article && exact.length && (article.length > 2 || wanted.length === 1)
    ? exact
    : bestFirst(found, stems);
}
