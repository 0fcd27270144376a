import { soundOf } from '@traffic-law/core/query';
import {
  encodePostings,
  SEARCH_SCHEMA,
  type Expression,
  type Related,
  type SearchAct,
} from '@traffic-law/pack/search';
import type Database from 'better-sqlite3';
import type { BuildContext } from '../context/index.ts';
import type { SearchDocument } from './documents.ts';
import { windowSizeOf } from './invert.ts';
import type { Meanings, Term, Terms } from './terms.ts';

/** A query reads at most this many postings of a term, however much text the pack has. */
const MOST_POSTINGS = 1000;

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
    return [shelf >> 8, shelf & 255, Math.round(Math.min(1, prior) * 255), flags, Math.min(255, labels.length - 1)];
  });

  const named = [...acts.values()].map(({ id, nreg, title, shortName, aliases }): SearchAct => ({
    id,
    shortName,
    // The long titles of orders name their subjects, and nobody cites by them.
    names: [
      shortName,
      ...aliases,
      ...(title.length < 130 && !/\d/.test(title) ? [title] : []),
      ...(/^\d+-\d\d$/.test(nreg) ? [nreg] : []),
    ],
  }));
  db.prepare('INSERT INTO search_info VALUES (?, ?, ?)').run(
    `[${[...shelves.keys()].join()}]`,
    JSON.stringify(named),
    Buffer.from(bytes),
  );
}

function postingsOf({ postings }: Term, documents: readonly SearchDocument[]): Uint8Array {
  if (postings.length <= MOST_POSTINGS) return encodePostings(postings, true);
  const strongest = postings
    .map((posting) => ({ posting, strength: posting.impact + 0.7 * (documents[posting.doc]?.prior ?? 0) }))
    .sort((a, b) => b.strength - a.strength)
    .slice(0, MOST_POSTINGS);
  return encodePostings(
    strongest.map(({ posting }) => posting).sort((a, b) => a.doc - b.doc),
    false,
  );
}

function writeTerms(db: Database.Database, terms: Terms, documents: readonly SearchDocument[]): void {
  const ids = new Map(
    [...terms.all].sort((a, b) => b.popularity - a.popularity).map((term, id) => [term, id]),
  );
  const listed = (meanings: Meanings) =>
    [...meanings].flatMap(([term, closeness]): Related[] =>
      term.postings.length ? [[ids.get(term) ?? 0, rounded(closeness)]] : [],
    );

  const addTerm = db.prepare('INSERT INTO search_terms VALUES (?, ?, ?, ?, ?, ?, ?)');
  const addPostings = db.prepare('INSERT INTO search_postings VALUES (?, ?, ?)');
  for (const [term, id] of ids) {
    const { stem, weight, popularity, related, words } = term;
    const expressions = term.expressions.map(({ pattern, meanings }): Expression => [
      pattern,
      listed(meanings),
    ]);
    const json = [listed(related), expressions].map((value) => JSON.stringify(value));
    if (!words.length) addTerm.run(id, stem, soundOf(stem), rounded(weight), popularity, ...json);
    const forms = [term, ...words].flatMap((one) => [...one.forms]);
    if (term.postings.length) addPostings.run(id, forms.sort().join(' '), postingsOf(term, documents));
  }

  const addWord = db.prepare('INSERT INTO search_words VALUES (?, ?)');
  for (const [word, term] of terms.spellings()) addWord.run(word, ids.get(term));
}

export function writeIndex(
  context: BuildContext,
  documents: readonly SearchDocument[],
  terms: Terms,
  notice: string,
): void {
  const { db } = context;
  db.exec(SEARCH_SCHEMA);
  db.transaction(() => {
    writeDocuments(context, documents);
    writeTerms(db, terms, documents);
    db.prepare('INSERT INTO search_notices VALUES (?, ?)').run('dictionary-uk', notice);
  })();
}
