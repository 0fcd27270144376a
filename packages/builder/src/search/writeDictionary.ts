import { encodeLemmas, type EndingRule } from '@traffic-law/pack/search';
import type Database from 'better-sqlite3';
import type { Dictionary } from './dictionary.ts';

/** A query decodes a few such runs. Longer ones would compress a little better. */
const LEMMAS_IN_RUN = 48;
/** A hyphen parts words, so a query never has a lemma with one. */
const ONE_WORD = /^[а-яєії]+$/;

/** The dictionary's common words, by which a query tells a real word from a slip. */
export function writeDictionary(db: Database.Database, { common, byEnding, notice }: Dictionary): void {
  const lemmas = [...common].filter(([lemma]) => ONE_WORD.test(lemma)).sort((a, b) => (a[0] < b[0] ? -1 : 1));
  const addRun = db.prepare('INSERT INTO search_lemmas VALUES (?, ?)');
  for (let at = 0; at < lemmas.length; at += LEMMAS_IN_RUN) {
    addRun.run(lemmas[at]?.[0], encodeLemmas(lemmas.slice(at, at + LEMMAS_IN_RUN)));
  }

  const addEnding = db.prepare('INSERT INTO search_endings VALUES (?, ?)');
  for (const [ending, rules] of byEnding) {
    const written = rules.map(({ flag, strip, condition }): EndingRule => [flag, strip, condition.source]);
    addEnding.run(ending, JSON.stringify(written));
  }
  db.prepare('INSERT INTO search_notices VALUES (?, ?)').run('dictionary-uk', notice);
}
