import type { NamedAct } from '@traffic-law/core/citation';
import { soundOf } from '@traffic-law/core/query';
import {
  encodePostings,
  FOLLOWER_LETTERS,
  SEARCH_SCHEMA,
  type Expression,
  type Related,
} from '@traffic-law/pack/search';
import type Database from 'better-sqlite3';
import type { BuildContext } from '../context/index.ts';
import type { Dictionary } from './dictionary.ts';
import type { SearchDocument } from './documents.ts';
import { windowSizeOf } from './invert.ts';
import { namesOf } from './namesOf.ts';
import type { Meanings, Terms } from './terms.ts';
import { writeDictionary } from './writeDictionary.ts';

const rounded = (value: number) => Math.round(value * 100) / 100;

function writeDocuments({ db, acts }: BuildContext, documents: readonly SearchDocument[]): void {
  const addDocument = db.prepare('INSERT INTO search_documents VALUES (?, ?, ?, ?, ?, ?)');
  const addNumber = db.prepare('INSERT INTO search_numbers VALUES (?, ?)');
  const shelves = new Map<string, number>();
  const bytes = documents.flatMap((document, doc) => {
    const { id, restsOn, title, labels, numbers, prior, flags } = document;
    const parts = labels.map(({ part }) => part ?? '').join(' ');
    addDocument.run(doc, id, restsOn, title, windowSizeOf(document), parts.trimEnd());
    for (const number of numbers) addNumber.run(number, doc);
    const key = JSON.stringify(document.shelf);
    const shelf = shelves.get(key) ?? shelves.size;
    shelves.set(key, shelf);
    return [
      shelf >> 8,
      shelf & 255,
      Math.round(Math.min(1, prior) * 255),
      flags,
      Math.min(255, labels.length - 1),
    ];
  });

  const named = [...acts.values()].map((act): NamedAct => ({ id: act.id, names: namesOf(act) }));
  db.prepare('INSERT INTO search_info VALUES (?, ?, ?)').run(
    `[${[...shelves.keys()].join()}]`,
    JSON.stringify(named),
    Buffer.from(bytes),
  );
}

function writeTerms(db: Database.Database, terms: Terms): void {
  const ids = new Map(
    [...terms.all].sort((a, b) => b.popularity - a.popularity).map((term, id) => [term, id]),
  );
  const listed = (meanings: Meanings) =>
    [...meanings].flatMap(([term, closeness]): Related[] =>
      term.postings.length ? [[ids.get(term) ?? 0, rounded(closeness)]] : [],
    );

  const addTerm = db.prepare('INSERT INTO search_terms VALUES (?, ?, ?, ?, ?, ?, ?)');
  const addPostings = db.prepare('INSERT INTO search_postings VALUES (?, ?, ?)');
  const addFollower = db.prepare('INSERT OR IGNORE INTO search_followers VALUES (?, ?, ?)');
  for (const [term, id] of ids) {
    for (const next of term.followers)
      addFollower.run(id, next.spelling.slice(0, FOLLOWER_LETTERS), ids.get(next.term));
    const { stem, weight, popularity, related, words } = term;
    const expressions = term.expressions.map(({ pattern, meanings }): Expression => [
      pattern,
      listed(meanings),
    ]);
    const json = [listed(related), expressions].map((value) => JSON.stringify(value));
    if (!words.length) addTerm.run(id, stem, soundOf(stem), rounded(weight), popularity, ...json);
    const forms = [term, ...words].flatMap((one) => [...one.forms]);
    if (term.postings.length)
      addPostings.run(id, forms.sort().join(' '), encodePostings(term.postings, term.complete));
  }

  const addWord = db.prepare('INSERT INTO search_words VALUES (?, ?)');
  for (const [word, term] of terms.spellings()) addWord.run(word, ids.get(term));
}

export function writeIndex(
  context: BuildContext,
  documents: readonly SearchDocument[],
  terms: Terms,
  dictionary: Dictionary,
): void {
  const { db } = context;
  db.exec(SEARCH_SCHEMA);
  db.transaction(() => {
    writeDocuments(context, documents);
    writeTerms(db, terms);
    writeDictionary(db, dictionary);
  })();
}
