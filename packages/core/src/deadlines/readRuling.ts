import { parseDate, type IsoDate } from '../dates/index.ts';
import { asksForService, type Ruling } from './deadlines.ts';
import type { RulingKind } from './rules.ts';

export type DateProblem = 'badDate' | 'futureDate' | 'servedTooEarly';

export interface ReadRuling {
  /** Has no date while either typed one is unfinished or wrong, so that no last day is guessed. */
  ruling: Ruling;
  problems: { date?: DateProblem; served?: DateProblem };
}

/** Fewer digits than `5.1.27` has, or a year still being typed. */
const UNFINISHED = /^\d{0,7}$|^\d\d?[\s.,/-]+\d{0,2}(?:[\s.,/-]+(?:\d|20\d?)?)?$/;

function readDate(typed: string, today: IsoDate): { date: IsoDate | null; problem?: DateProblem } {
  if (UNFINISHED.test(typed.trim())) return { date: null };
  const date = parseDate(typed);
  if (!date) return { date, problem: 'badDate' };
  return date > today ? { date: null, problem: 'futureDate' } : { date };
}

export function readRuling(
  form: { kind: RulingKind; date: string; served: string },
  today: IsoDate,
): ReadRuling {
  const { kind } = form;
  const first = readDate(form.date, today);
  if (!asksForService(kind) || !form.served.trim())
    return { ruling: { kind, date: first.date }, problems: { date: first.problem } };
  const served = readDate(form.served, today);
  const tooEarly = first.date !== null && served.date !== null && served.date < first.date;
  return {
    ruling: { kind, date: served.date && !tooEarly ? first.date : null, served: served.date },
    problems: { date: first.problem, served: tooEarly ? 'servedTooEarly' : served.problem },
  };
}
