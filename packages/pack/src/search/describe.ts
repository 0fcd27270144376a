import type { ProvisionId, Ref } from '@traffic-law/core/ids';
import type { Block } from '../law/index.ts';
import { JSON_LIST, type Sql } from '../sql/index.ts';
import type { Match } from './rank.ts';
import type { Shelf } from './schema.ts';
import type { Slot } from './slots.ts';
import {
  marked,
  shifted,
  snippetOf,
  type FoundWord,
  weightOfWords,
  wordFinder,
  type MarkedText,
  type WordFinder,
} from './snippet.ts';

/** A match, ready to show and to open. */
export interface Hit extends Shelf {
  doc: number;
  /** A provision's id, or that of the act, offence, fabula or memo. */
  id: ProvisionId;
  /** What an offence, a fabula or a memo rests on. */
  restsOn: Ref | null;
  title: MarkedText;
  punishes: boolean;
  /** False also where only the paragraph shown is not law. */
  inForce: boolean;
  part: string | null;
  /** The index of the block that the snippet is from; null where the provision answers as a whole. */
  block: number | null;
  snippet: MarkedText | null;
  /** The folded words that are marked, for the reader to mark too. */
  words: string[];
}

interface Row {
  doc: number;
  id: string;
  restsOn: string | null;
  title: string;
  inForce: number | null;
  windowSize: number;
  /** The part of each label, parted by spaces. */
  parts: string;
}

interface Paragraph extends Pick<Block, 'kind' | 'text'> {
  doc: number;
  block: number;
  part: string | null;
  isVoid: number | null;
}

/**
 * The parts that the query means: the one cited, or that of a label which answers well and nearly best. Words found in
 * a paragraph do not tell, since an article's first part says what its graver ones only refer to. Labels can tie:
 * «без прав» is said alike of a licence left at home and of one never held, whose fines differ eightfold.
 */
function partsOf({ part, evidence: { labels, windows }, block }: Match, row: Row): string[] {
  if (part || block !== undefined) return part ? [part] : [];
  const parts = row.parts.split(' ');
  const least = Math.max((labels[0]?.score ?? 0) * 0.9, Math.max(0, ...windows) ** 2 * 0.4, 0.25);
  const good = labels.filter(({ label, score }) => score >= least && parts[label]);
  const best = good.filter(({ score }) => score === good[0]?.score);
  return [...new Set(best.flatMap(({ label }) => parts[label] ?? []))];
}

/** The blocks to choose a snippet from: those of the part, and those of the best window in case there is no such part. */
function wanted(match: Match, row: Row): (string | number | null)[] {
  const { windows } = match.evidence;
  const from = match.block ?? Math.max(0, windows.indexOf(Math.max(...windows))) * row.windowSize;
  const size = match.block === undefined ? row.windowSize + 2 : 1;
  return [row.doc, row.id, partsOf(match, row)[0] ?? null, from, from + size - 1];
}

type Read = Paragraph & { words: FoundWord[] };

/** A paragraph that opens a list says nothing without the list's first item. */
function withSequel({ text, words, block }: Read, others: readonly Read[]): [string, FoundWord[]] {
  const later = others.filter(
    (other) => other.block > block && other.block <= block + 2 && other.kind === 'text' && !other.isVoid,
  );
  const next = text.endsWith(':') && later.sort((a, b) => a.block - b.block)[0];
  return next ? [`${text} ${next.text}`, [...words, ...shifted(next.words, text.length + 1)]] : [text, words];
}

function toHit(match: Match, row: Row, paragraphs: Paragraph[], findWords: WordFinder): Hit {
  const { doc, kind, collection, actId, punishes } = match;
  const [part, rival] = partsOf(match, row);
  const ofPart = paragraphs.filter((paragraph) => part && paragraph.part === part);
  const options = (ofPart.length ? ofPart : paragraphs).map((paragraph) => {
    const words = findWords(paragraph.text);
    const standing = paragraph.isVoid ? 0.1 : paragraph.kind === 'text' ? 1 : 0.5;
    return Object.assign(paragraph, { words, weight: weightOfWords(words) * standing });
  });
  const [best] = options.sort((a, b) => b.weight - a.weight || a.block - b.block);
  const inTitle = findWords(row.title);
  const pointed = !rival && best !== undefined && (ofPart.length > 0 || best.weight > weightOfWords(inTitle));
  const deadPart =
    !rival && ofPart.length > 0 && ofPart.every(({ kind, isVoid }) => isVoid || kind === 'notice');
  return {
    ...{ doc, kind, collection, actId, punishes, id: row.id, restsOn: row.restsOn },
    title: marked(row.title, inTitle),
    inForce: row.inForce !== 0 && !best?.isVoid && !deadPart,
    part: pointed && (ofPart.length || !punishes) ? (best?.part ?? null) : null,
    block: pointed ? best.block : null,
    snippet: best ? snippetOf(...withSequel(best, options)) : null,
    words: [...new Set([...(best?.words ?? []), ...inTitle].map(({ word }) => word))],
  };
}

const readRows = (db: Sql, matches: readonly Match[]) =>
  db.query<Row>(
    `SELECT doc, d.id, rests_on AS restsOn, coalesce(d.title, p.title) AS title, in_force AS inForce,
       window_size AS windowSize, parts
     FROM search_documents d LEFT JOIN provisions p ON d.title IS NULL AND p.id = d.id WHERE doc IN ${JSON_LIST}`,
    [JSON.stringify(matches.map(({ doc }) => doc))],
  );

/** SQLite picks the paragraphs out, so that a long article never crosses to the app. */
const readParagraphs = (db: Sql, requests: unknown[]) =>
  db.query<Paragraph>(
    `WITH w AS MATERIALIZED (
       SELECT value ->> 0 AS doc, value ->> 1 AS id, value ->> 2 AS part, value ->> 3 AS first, value ->> 4 AS last
       FROM json_each(?))
     SELECT doc, b.key AS block, b.value ->> 'kind' AS kind, b.value ->> 'text' AS text, b.value ->> 'part' AS part,
       b.value ->> 'void' AS isVoid
     FROM w CROSS JOIN provisions p ON p.id = w.id CROSS JOIN bodies USING (position) CROSS JOIN json_each(blocks) b
     WHERE (b.key BETWEEN first AND last OR (w.part IS NOT NULL AND b.value ->> 'part' = w.part))
       AND b.value ->> 'kind' <> 'history'`,
    [JSON.stringify(requests)],
  );

export async function describe(db: Sql, slots: readonly Slot[], matches: readonly Match[]): Promise<Hit[]> {
  if (!matches.length) return [];
  const rows = new Map((await readRows(db, matches)).map((row) => [row.doc, row]));
  const pairs = matches.flatMap((match) => {
    const row = rows.get(match.doc);
    return row ? [{ match, row }] : [];
  });
  const paragraphs = await readParagraphs(
    db,
    pairs.map(({ match, row }) => wanted(match, row)),
  );
  const findWords = wordFinder(slots);
  return pairs.map(({ match, row }) =>
    toHit(
      match,
      row,
      paragraphs.filter(({ doc }) => doc === match.doc),
      findWords,
    ),
  );
}
