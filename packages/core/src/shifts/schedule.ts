import { daysBetween, type IsoDate } from '../dates/index.ts';
import type { DayKind, ShiftOverride, ShiftPattern } from './records.ts';

export interface ScheduledDay {
  date: IsoDate;
  kind: DayKind;
  /** Minutes after midnight; it means nothing on a day with no shift. */
  start: number;
  /** The planned length, by the wall clock. */
  minutes: number;
  edited: boolean;
}

export interface Schedule {
  /** The last to take effect, which may be in the future. */
  newestPattern: ShiftPattern;
  patternOn(date: IsoDate): ShiftPattern;
  dayOn(date: IsoDate): ScheduledDay;
}

export const isShift = ({ kind }: { kind: DayKind }): boolean => kind === 'day' || kind === 'night';

const toMinutes = (hours: number) => Math.round(hours * 60);

function dayInPattern(pattern: ShiftPattern, date: IsoDate): ScheduledDay {
  const { cycle } = pattern;
  const place = daysBetween(pattern.startDate, date) % cycle.length;
  const kind = cycle[place < 0 ? place + cycle.length : place] ?? 'off';
  return {
    date,
    kind,
    start: kind === 'night' ? pattern.nightStart : pattern.dayStart,
    minutes: kind === 'off' ? 0 : toMinutes(pattern.shiftHours),
    edited: false,
  };
}

/** Null until there is a pattern. The oldest one also covers all earlier dates. */
export function createSchedule(
  patterns: readonly ShiftPattern[],
  overrides: readonly ShiftOverride[],
): Schedule | null {
  const newestFirst = [...patterns].sort((a, b) => ((a.from ?? '') < (b.from ?? '') ? 1 : -1));
  const [newestPattern, oldest] = [newestFirst[0], newestFirst[newestFirst.length - 1]];
  if (!newestPattern || !oldest) return null;
  const edits = new Map(overrides.map((override) => [override.id, override]));
  const patternOn = (date: IsoDate) => newestFirst.find(({ from }) => (from ?? '') <= date) ?? oldest;
  return {
    newestPattern,
    patternOn,
    dayOn(date) {
      const edit = edits.get(date);
      if (!edit) return dayInPattern(patternOn(date), date);
      const minutes = edit.kind === 'off' ? 0 : toMinutes(edit.hours);
      return { date, kind: edit.kind, start: edit.start, minutes, edited: true };
    },
  };
}
