import type { Citation } from '@traffic-law/core/citation';
import type { Catalogue } from './catalogue.ts';
import type { CitedDocument } from './cited.ts';
import { weigh, type Evidence } from './evidence.ts';
import { intentOf } from './intent.ts';
import { NOT_IN_FORCE, PUNISHES, type Shelf } from './schema.ts';
import type { Slot } from './slots.ts';
import { WEIGHTS } from './weights.ts';

/** A document that answers a query. `describe` turns it into something to show. */
export interface Match extends Shelf {
  doc: number;
  score: number;
  evidence: Evidence;
  /** It has a sanction. */
  punishes: boolean;
  /** The part that the query cites. */
  part: string | null;
  /** The block that has the quoted phrase. */
  block?: number;
}

export interface Question {
  /** The query's words, corrected and parted by spaces. */
  text: string;
  slots: Slot[];
  citation: Citation;
  cited: CitedDocument[];
}

const CITED = 100;
/** A match is dropped if it answers less of the query than this part of what the best one does. */
const LEAST_COVERAGE = 0.5;

/** Best first: what is cited outright, then what is law, then what no longer is. */
export function rank(catalogue: Catalogue, question: Question, docs: readonly number[]): Match[] {
  const { slots, citation } = question;
  const cited = new Map(question.cited.map((one) => [one.doc, one]));
  const intent = intentOf(question.text, citation, catalogue);
  const { act, rest } = citation;
  const inNamedAct = ({ actId }: Shelf) =>
    act?.actIds.includes(actId) && rest.every((word) => act.words.includes(word));

  const matches = docs.map((doc): Match => {
    const shelf = catalogue.shelf(doc);
    const evidence = weigh(slots, doc);
    const asCited = cited.get(doc);
    const standing = WEIGHTS.prior * catalogue.prior(doc) + WEIGHTS.crowded * catalogue.crowding(doc);
    let score = evidence.score + evidence.coverage * (standing + intent(doc, shelf));
    if (asCited && citation.firm) score += CITED + asCited.likelihood;
    else if (asCited && inNamedAct(shelf)) score += WEIGHTS.numberInAct;
    else if (asCited) score += WEIGHTS.number * catalogue.prior(doc) * evidence.coverage;
    if (score < CITED / 2 && catalogue.has(doc, NOT_IN_FORCE)) score -= CITED;
    const { kind, collection, actId } = shelf;
    const punishes = catalogue.has(doc, PUNISHES);
    return { kind, collection, actId, doc, score, evidence, punishes, part: asCited?.part ?? null };
  });
  matches.sort((a, b) => b.score - a.score || a.doc - b.doc);
  const least = (matches[0]?.evidence.coverage ?? 0) * LEAST_COVERAGE;
  return matches.filter(
    ({ score, evidence }) => score > CITED / 2 || (evidence.coverage > 0 && evidence.coverage >= least),
  );
}
