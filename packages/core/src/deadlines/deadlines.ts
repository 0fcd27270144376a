import { addDays, type IsoDate } from '../dates/index.ts';
import type { Amount } from '../sanctions/index.ts';
import {
  ASKED_DATE,
  DAYS_UNTIL_IN_FORCE,
  DEADLINE_RULES,
  ENFORCEMENT,
  type DeadlineRule,
  type RulingKind,
  type Start,
} from './rules.ts';

export interface Ruling {
  kind: RulingKind;
  /** The date that `ASKED_DATE` names for this kind; null until the person gives it. */
  date: IsoDate | null;
  /** The day of service, where that was not the day of issue. */
  served?: IsoDate | null;
}

export interface Deadline extends DeadlineRule {
  /** Null where the event that it runs from has no known date. */
  lastDay: IsoDate | null;
}

function startOf({ kind, date, served }: Ruling, from: Start): IsoDate | null {
  if (!date || from === ASKED_DATE[kind]) return date;
  if (from === 'served') return served ?? date;
  const wait = DAYS_UNTIL_IN_FORCE[kind];
  return wait === undefined ? null : addDays(date, wait);
}

/** Calendar days, counted from the day after the event. A last day that falls on a weekend is not moved. */
export const deadlinesOf = (ruling: Ruling): Deadline[] =>
  DEADLINE_RULES[ruling.kind].map((rule) => {
    const start = startOf(ruling, rule.from);
    return { ...rule, lastDay: start && addDays(start, rule.days) };
  });

/** Whether paying runs from a day of service that the asked date does not give. */
export const asksForService = (kind: RulingKind): boolean =>
  ASKED_DATE[kind] === 'issued' && DEADLINE_RULES[kind].some(({ from }) => from === 'served');

const times = ({ nmMin, nmMax }: Amount, factor: number): Amount => ({
  nmMin: nmMin && nmMin * factor,
  nmMax: nmMax && nmMax * factor,
});

/** What is owed in time, at half price, and on enforcement. */
export function sumsOf(kind: RulingKind, fine: Amount): Record<'pay' | 'halfPrice' | 'enforced', Amount> {
  const pay = kind === 'uncontested' && fine.nmMin ? { nmMin: fine.nmMin, nmMax: null } : fine;
  return { pay, halfPrice: times(pay, 0.5), enforced: times(pay, ENFORCEMENT.factor) };
}
