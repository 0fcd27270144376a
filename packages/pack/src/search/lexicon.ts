import { JSON_LIST, type Sql, type SqlValue } from '../sql/index.ts';
import { decodePostings, type PostingList } from './postings.ts';
import { isRealWord } from './realWords.ts';
import type { Expression, Related } from './schema.ts';

/** A word in all its forms. */
export interface Term {
  id: number;
  /** The spelling by which it was found. */
  word: string;
  stem: string;
  /** How much it tells documents apart; 0 for a filler. */
  weight: number;
  popularity: number;
  related: Related[];
  expressions: Expression[];
}

/** A term that a typed word may be, and how likely, from 0 to 1. */
export interface Sense {
  term: Term;
  quality: number;
}

export const sensesOf = (terms: readonly Term[], quality: number): Sense[] =>
  terms.map((term) => ({ term, quality }));

export interface TermPostings extends PostingList {
  /** The term's spellings in the texts, to mark them by. */
  forms: string[];
}

type TermRow = Omit<Term, 'related' | 'expressions'> & { related: string; expressions: string };

const COLUMNS = 'search_terms.id AS id, stem, weight, popularity, related, expressions';
const MOST_COMPLETIONS = 12;
const MOST_KEPT_LISTS = 400;

/** Reads words and their postings. Typing asks for the same lists again and again, so the latest are kept. */
export class Lexicon {
  private readonly lists = new Map<number, TermPostings>();

  constructor(private readonly db: Sql) {}

  /** The terms of those spellings that the pack knows. */
  byWords(words: readonly string[]): Promise<Term[]> {
    return this.terms(
      `SELECT word, ${COLUMNS} FROM json_each(?) AS typed
       CROSS JOIN search_words ON word = typed.value CROSS JOIN search_terms ON search_terms.id = term`,
      [JSON.stringify(words)],
    );
  }

  isReal(word: string): Promise<boolean> {
    return isRealWord(this.db, word);
  }

  bySounds(sounds: readonly string[]): Promise<Term[]> {
    return this.terms(
      `SELECT '' AS word, ${COLUMNS} FROM search_terms WHERE sound IN ${JSON_LIST} ORDER BY id LIMIT 16`,
      [JSON.stringify(sounds)],
    );
  }

  /** The most popular terms with a form that begins so. Terms are numbered by popularity. */
  byBeginning(beginning: string): Promise<Term[]> {
    return this.terms(
      `SELECT '' AS word, ${COLUMNS} FROM search_terms WHERE id IN (
         SELECT DISTINCT term FROM search_words WHERE word > ? AND word < ? ORDER BY term LIMIT ${MOST_COMPLETIONS})`,
      [beginning, `${beginning}\u04ff`],
    );
  }

  /** The same among the terms that follow another in titles and phrases. */
  following({ id }: Term, beginning: string): Promise<Term[]> {
    return this.terms(
      `SELECT '' AS word, ${COLUMNS} FROM search_terms WHERE id IN (
         SELECT DISTINCT follower FROM search_followers WHERE term = ? AND beginning >= ? AND beginning < ?
         ORDER BY follower LIMIT ${MOST_COMPLETIONS})`,
      [id, beginning, `${beginning}\u04ff`],
    );
  }

  async postings(ids: readonly number[]): Promise<Map<number, TermPostings>> {
    const found = new Map<number, TermPostings>();
    for (const id of ids) {
      const kept = this.lists.get(id);
      if (kept) found.set(id, kept);
    }
    const missing = ids.filter((id) => !found.has(id));
    if (!missing.length) return found;

    const rows = await this.db.query<{ term: number; forms: string; postings: Uint8Array }>(
      `SELECT term, forms, postings FROM search_postings WHERE term IN ${JSON_LIST}`,
      [JSON.stringify(missing)],
    );
    if (this.lists.size > MOST_KEPT_LISTS) this.lists.clear();
    for (const { term, forms, postings } of rows) {
      found.set(term, { ...decodePostings(postings), forms: forms.split(' ') });
    }
    found.forEach((list, id) => this.lists.set(id, list));
    return found;
  }

  private async terms(sql: string, args: SqlValue[]): Promise<Term[]> {
    return (await this.db.query<TermRow>(sql, args)).map((row) => ({
      ...row,
      related: JSON.parse(row.related) as Related[],
      expressions: JSON.parse(row.expressions) as Expression[],
    }));
  }
}
