import type { IsoDate } from '@traffic-law/core/dates';
import { formatDecimal } from '@traffic-law/core/numbers';
import { formatClock, type DayForm, type DayKind, type Schedule } from '@traffic-law/core/shifts';
import type { Language } from '../../i18n';

/** What a day of this kind would be: its own hours and start if it is of that kind already, else the pattern's. */
export function dayFormFor(
  schedule: Schedule,
  first: IsoDate,
  language: Language,
  kind: DayKind = schedule.dayOn(first).kind,
): Omit<DayForm, 'last'> {
  const day = schedule.dayOn(first);
  const { shiftHours, dayStart, nightStart } = schedule.patternOn(first);
  const usual = { hours: kind === 'leave' ? 0 : shiftHours, start: kind === 'night' ? nightStart : dayStart };
  const { hours, start } = day.kind === kind ? { hours: day.minutes / 60, start: day.start } : usual;
  return { first, kind, hours: hours ? formatDecimal(hours, language) : '', start: formatClock(start) };
}
