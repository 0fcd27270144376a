import { addDays } from '../dates/index.ts';
import { DAY_MINUTES, type WallTime } from './clock.ts';
import { isShift, type Schedule, type ScheduledDay } from './schedule.ts';

export interface Outlook {
  /** Yesterday's shift, while it still runs. */
  running: ScheduledDay | null;
  today: ScheduledDay;
  /** The first shift after today; null if there is none within two years. */
  next: ScheduledDay | null;
}

const HORIZON_DAYS = 731;

function nextShift(schedule: Schedule, { date }: WallTime): ScheduledDay | null {
  for (let ahead = 1; ahead <= HORIZON_DAYS; ahead++) {
    const day = schedule.dayOn(addDays(date, ahead));
    if (isShift(day)) return day;
  }
  return null;
}

export function outlook(schedule: Schedule, now: WallTime): Outlook {
  const yesterday = schedule.dayOn(addDays(now.date, -1));
  const runs = isShift(yesterday) && yesterday.start + yesterday.minutes - DAY_MINUTES > now.minute;
  return {
    running: runs ? yesterday : null,
    today: schedule.dayOn(now.date),
    next: nextShift(schedule, now),
  };
}
