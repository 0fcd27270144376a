import { TZDate } from '@date-fns/tz';
import { parseDate } from '@traffic-law/core/dates';
import { z } from 'zod';

const CLOCK_SLACK_MS = 15 * 60_000;
const zoned = z.iso.datetime({ offset: true });

/** A date and a time of day, in Kyiv unless it names its zone. Null if it is not both. */
export function parseKyivTime(written: string): string | null {
  if (zoned.safeParse(written).success) return new Date(written).toISOString();
  const [, day = '', hours, minutes, seconds = 0] =
    /^(.{6,12}?),?[ T]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?$/.exec(written) ?? [];
  // With slashes, the month may have been written first.
  const date = day.includes('/') ? null : parseDate(day);
  if (!date) return null;
  const [year = 0, month = 0, dayOfMonth = 0] = date.split('-').map(Number);
  const moment = new TZDate(
    year,
    month - 1,
    dayOfMonth,
    Number(hours),
    Number(minutes),
    Number(seconds),
    'Europe/Kyiv',
  );
  return new Date(moment.getTime()).toISOString();
}

/** Such a time would never be flagged as old. */
export const isAhead = (moment: string): boolean => Date.parse(moment) > Date.now() + CLOCK_SLACK_MS;
