import { addDays, type IsoDate } from '../dates/index.ts';
import { twoDigits } from '../numbers/index.ts';
import type { ScheduledDay } from './schedule.ts';

export const DAY_MINUTES = 24 * 60;

/** What a clock on the wall shows, in whatever zone it hangs. */
export interface WallTime {
  date: IsoDate;
  minute: number;
}

export const formatClock = (minute: number): string =>
  `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;

/** Reads `8`, `800`, `8.00` or `08:00` as minutes after midnight. */
export function parseClock(typed: string): number | null {
  const [, hour, minute = '0'] = /^(\d\d?)(?:[\s:.,-]*([0-5]\d))?$/.exec(typed.trim()) ?? [];
  return hour && Number(hour) < 24 ? Number(hour) * 60 + Number(minute) : null;
}

/** A shift ends by the wall clock: 20:00 to 08:00 is the same on the night when the clocks change. */
export function endOf({ date, start, minutes }: ScheduledDay): WallTime {
  const end = start + minutes;
  return { date: addDays(date, Math.floor(end / DAY_MINUTES)), minute: end % DAY_MINUTES };
}

// A date and time with no offset is read in the device's zone.
const onDevice = ({ date, minute }: WallTime) => new Date(`${date}T${formatClock(minute)}:00`).getTime();

/** How long a shift really lasts: not its planned length when the clocks change during it. */
export const elapsedMinutes = (day: ScheduledDay, toMoment = onDevice): number =>
  (toMoment(endOf(day)) - toMoment({ date: day.date, minute: day.start })) / 60_000;
