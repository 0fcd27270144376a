import { addDays, type IsoDate } from '../dates/index.ts';
import { endOf, formatClock, type WallTime } from './clock.ts';
import type { DayKind } from './records.ts';
import { isShift, type ScheduledDay } from './schedule.ts';

const compact = (date: IsoDate) => date.replace(/-/g, '');

// With no zone, a time is "floating" (RFC 5545, 3.3.5): it keeps its hour when the clocks change.
const floating = ({ date, minute }: WallTime) => `${compact(date)}T${formatClock(minute).replace(':', '')}00`;

const spanOf = (day: ScheduledDay) =>
  isShift(day)
    ? [`DTSTART:${floating({ date: day.date, minute: day.start })}`, `DTEND:${floating(endOf(day))}`]
    : [`DTSTART;VALUE=DATE:${compact(day.date)}`, `DTEND;VALUE=DATE:${compact(addDays(day.date, 1))}`];

/** An iCalendar file of the shifts and leave. An event's id is its date, so a second import updates the first. */
export function toCalendarFile(
  days: readonly ScheduledDay[],
  titleOf: (kind: DayKind) => string,
  now: number,
): string {
  const stamp = new Date(now).toISOString().replace(/[-:]|\.\d+/g, '');
  const events = days
    .filter(({ kind }) => kind !== 'off')
    .flatMap((day) => [
      'BEGIN:VEVENT',
      `UID:traffic-law-shift-${day.date}`,
      `DTSTAMP:${stamp}`,
      ...spanOf(day),
      `SUMMARY:${titleOf(day.kind).replace(/[\\;,]/g, '\\$&')}`,
      'END:VEVENT',
    ]);
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//traffic-law//shifts//UK',
    ...events,
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}
