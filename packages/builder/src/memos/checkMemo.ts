import type { Ref } from '@traffic-law/core/ids';
import type { Provision } from '@traffic-law/pack/law';
import type { Memo, Statement } from '@traffic-law/pack/memos';
import type { Citation } from '../context/index.ts';
import type { MemoEntry, StatementEntry } from './schema.ts';

export interface Checker {
  cite: (ref: Ref) => Citation;
  warn: (kind: string, cause: string) => void;
}

function paragraphAfter({ blocks }: Provision, lead: string): string | undefined {
  const paragraphs = blocks.filter(({ kind }) => kind !== 'history');
  const index = paragraphs.findIndex(({ text }) => text === lead);
  const next = index < 0 ? undefined : paragraphs[index + 1];
  return next?.kind === 'text' && !next.void ? next.text : undefined;
}

/** Null where something that it cites is no longer law. */
function checkStatement(entry: StatementEntry, { cite, warn }: Checker): Statement | null {
  const { text, refs, penalty, quoteAfter } = entry;
  const citations = [...refs, ...(penalty ? [penalty] : [])].map(cite);
  if (citations.some(({ inForce }) => !inForce)) return null;

  const statement: Statement = { text, refs, lawChanged: citations.some(({ changed }) => changed) };
  // An amended part's number may now belong to another offence.
  if (penalty && !cite(penalty).changed) statement.penalty = penalty;
  const source = citations[0]?.provision;
  if (quoteAfter && source) {
    const quote = paragraphAfter(source, quoteAfter);
    if (quote) statement.quote = quote;
    else {
      warn('memo-quote-missing', `quotes nothing: ${source.id} has no paragraph after «${quoteAfter}»`);
      statement.lawChanged = true;
    }
  }
  return statement;
}

/** The memo as today's law bears it out; null where its main provision, or every statement, is dead. */
export function checkMemo(entry: MemoEntry, checker: Checker): Memo | null {
  const main = checker.cite(entry.main);
  const checked = entry.sections.map(({ title, statements }) => ({
    title,
    statements: statements.map((statement) => checkStatement(statement, checker)),
  }));
  const sections = checked
    .map(({ title, statements }) => ({ title, statements: statements.filter((one) => one !== null) }))
    .filter(({ statements }) => statements.length > 0);
  if (!main.inForce || !sections.length) return null;

  const doubtful = checked.some(({ statements }) => statements.some((one) => !one || one.lawChanged));
  return { ...entry, sections, lawChanged: main.changed || doubtful };
}
