import { wordsIn } from '@traffic-law/core/query';
import { JSON_LIST, type Sql } from '../sql/index.ts';
import type { Block } from '../law/index.ts';
import { rowOf } from './postings.ts';
import type { Match } from './rank.ts';
import type { Slot } from './slots.ts';

const BATCH = 25;
const MOST_READ = 150;
const ENOUGH = 25;

const ownList = (slots: readonly Slot[], word: string) =>
  slots.find((slot) => slot.word === word)?.alternatives.find(({ list }) => list.forms.includes(word))?.list;

/** False where the index shows that a document lacks a quoted word. */
export function mayHavePhrases(
  slots: readonly Slot[],
  phrases: readonly string[][],
): (doc: number) => boolean {
  const lists = phrases.flat().flatMap((word) => ownList(slots, word) ?? []);
  return (doc) => lists.every((list) => !list.complete || rowOf(list, doc) >= 0);
}

/** The matches whose title or text has every phrase: its words side by side and in order, in any of their forms. */
export async function keepQuoting(
  db: Sql,
  matches: Match[],
  slots: readonly Slot[],
  phrases: string[][],
): Promise<Match[]> {
  const patterns = phrases.map((words) =>
    words.map((word) => new Set(ownList(slots, word)?.forms ?? [word])),
  );
  const has = (words: string[], pattern: Set<string>[]) =>
    words.some((_, start) => pattern.every((forms, at) => forms.has(words[start + at] ?? '')));

  const kept: Match[] = [];
  for (let from = 0; from < Math.min(matches.length, MOST_READ) && kept.length < ENOUGH; from += BATCH) {
    const batch = matches.slice(from, from + BATCH);
    const rows = await db.query<{ doc: number; title: string; blocks: string | null }>(
      `SELECT doc, coalesce(d.title, p.title) AS title, blocks FROM search_documents d
       LEFT JOIN provisions p ON d.title IS NULL AND p.id = d.id LEFT JOIN bodies USING (position) WHERE doc IN ${JSON_LIST}`,
      [JSON.stringify(batch.map(({ doc }) => doc))],
    );
    for (const match of batch) {
      const row = rows.find(({ doc }) => doc === match.doc);
      const blocks = JSON.parse(row?.blocks ?? '[]') as Block[];
      const texts = [...blocks.map(({ kind, text }) => (kind === 'history' ? '' : text)), row?.title ?? ''];
      const places = patterns.map((pattern) => texts.findIndex((text) => has(wordsIn(text), pattern)));
      const [block = 0] = places;
      if (!places.includes(-1)) kept.push(block < blocks.length ? { ...match, block } : match);
    }
  }
  return kept;
}
