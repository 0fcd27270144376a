import type { Amount, Term, TermUnit } from '@traffic-law/core/sanctions';
import { NUMBER, readNumber } from './numerals.ts';

/** The words of a sanction fit no rule, or contradict each other. */
export class NotUnderstood extends Error {}

export function numberOf(words: string): number {
  const value = readNumber(words);
  if (!value) throw new NotUnderstood(`«${words}» is not a number`);
  return value;
}

const MINIMUMS = 'неоподатковуван(?:их|ого|ий) мінімум(?:ів|у|и)?(?: доход(?:ів|у) громадян)?';

export const AMOUNT = `(?:[ву] розмірі:? )?(?:від ${NUMBER}(?: ${MINIMUMS})? )?(?:до )?${NUMBER} ${MINIMUMS}`;

const AMOUNT_BOUNDS = new RegExp(`(?:від (${NUMBER})( ${MINIMUMS})? )?(до )?(${NUMBER}) ${MINIMUMS}$`, 'u');
const AMOUNT_ALONE = new RegExp(`^(?:[ву] розмірі:? )?${AMOUNT_BOUNDS.source}`, 'u');

export function readAmount(words: string): Amount {
  const [, from, ownUnit, upTo, last = ''] = AMOUNT_ALONE.exec(words) ?? [];
  if (!from) return upTo ? { nmMin: null, nmMax: numberOf(last) } : { nmMin: numberOf(last), nmMax: null };
  const [start, nmMax] = [numberOf(from), numberOf(last)];
  // «від двох до п’яти тисяч» says «тисяч» once for both ends: no fine spans a thousandfold.
  // But a start that has its own «мінімумів», or is a masculine «одного», counts no thousands.
  const sharesThousands = start < nmMax / 1000 && !ownUnit && !from.endsWith('одного');
  const nmMin = sharesThousands ? start * 1000 : start;
  const endsInThousands = /тисячі?$/.test(last) || from === 'однієї';
  if (!upTo || nmMin >= nmMax || (sharesThousands && !endsInThousands))
    throw new NotUnderstood(`«${words}» is not a clear range`);
  return { nmMin, nmMax };
}

const UNITS: Record<TermUnit, string> = {
  hours: 'годин[иу]?',
  days: 'діб|доб[иу]|днів',
  months: 'місяц(?:ів|я|ь|і)',
  years: 'років|рок[уи]|рік',
};
const UNIT = `(?:${Object.values(UNITS).join('|')})`;

export const SAME_TERM = 'на той самий строк';
export const TERM = `(?:${SAME_TERM}|(?:на строк |строком (?:на )?|строк |на )?(?:від ${NUMBER}(?: ${UNIT})? )?(?:до )?${NUMBER} ${UNIT})`;

const TERM_BOUNDS = new RegExp(
  `(?:^| )(?:від (${NUMBER})(?: (${UNIT}))? )?(до )?(${NUMBER}) (${UNIT})$`,
  'u',
);

function duration(count: string, unitWord: string) {
  const unit = (Object.keys(UNITS) as TermUnit[]).find((key) =>
    new RegExp(`^(?:${UNITS[key]})$`).test(unitWord),
  );
  if (!unit) throw new NotUnderstood(`«${unitWord}» is not a unit of time`);
  return { count: numberOf(count), unit };
}

export function readTerm(words: string): Term {
  const [, from, fromUnit, upTo, last = '', unit = ''] = TERM_BOUNDS.exec(words) ?? [];
  const end = duration(last, unit);
  if (!from) return upTo ? { min: null, max: end } : { min: end, max: null };
  const start = duration(from, fromUnit ?? unit);
  if (start.unit === end.unit && start.count >= end.count)
    throw new NotUnderstood(`«${words}» is not a clear term`);
  return { min: start, max: end };
}
