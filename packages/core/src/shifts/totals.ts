import type { IsoDate } from '../dates/index.ts';
import { DAY_MINUTES } from './clock.ts';
import { datesOfMonth } from './months.ts';
import { isShift, type Schedule, type ScheduledDay } from './schedule.ts';

/** Planned time, by the wall clock. A shift counts whole on the date when it starts. */
export interface Totals {
  /** With whatever hours the user entered for leave. */
  hours: number;
  nightHours: number;
  shifts: number;
  leaveDays: number;
}

// Night is 22:00–06:00 (Labour Code, article 54).
const NIGHT_START = 22 * 60;
const NIGHT_MINUTES = 8 * 60;

function nightMinutesOf({ start, minutes }: ScheduledDay): number {
  let sum = 0;
  for (const day of [-1, 0, 1]) {
    const dusk = day * DAY_MINUTES + NIGHT_START;
    sum += Math.max(0, Math.min(start + minutes, dusk + NIGHT_MINUTES) - Math.max(start, dusk));
  }
  return sum;
}

export function totalsOf(schedule: Schedule, dates: readonly IsoDate[]): Totals {
  const days = dates.map(schedule.dayOn);
  const shifts = days.filter(isShift);
  return {
    hours: days.reduce((sum, day) => sum + day.minutes, 0) / 60,
    nightHours: shifts.reduce((sum, day) => sum + nightMinutesOf(day), 0) / 60,
    shifts: shifts.length,
    leaveDays: days.filter(({ kind }) => kind === 'leave').length,
  };
}

export const totalsOfYear = (schedule: Schedule, year: string): Totals =>
  totalsOf(schedule, datesOfMonth(`${year}-01`, 12));
