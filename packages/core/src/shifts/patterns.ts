import type { IsoDate } from '../dates/index.ts';
import { monthOf } from './months.ts';
import type { CycleKind, ShiftPattern } from './records.ts';

export type Preset = keyof typeof PRESETS;

export const PRESETS = {
  dayNight: { cycle: ['day', 'night', 'off', 'off'], shiftHours: 12 },
  twoTwo: { cycle: ['day', 'day', 'off', 'off'], shiftHours: 12 },
  twoDaysTwoNights: { cycle: ['day', 'day', 'off', 'off', 'night', 'night', 'off', 'off'], shiftHours: 12 },
  oneThree: { cycle: ['day', 'off', 'off', 'off'], shiftHours: 24 },
  oneTwo: { cycle: ['day', 'off', 'off'], shiftHours: 24 },
  fiveTwo: { cycle: ['day', 'day', 'day', 'day', 'day', 'off', 'off'], shiftHours: 8 },
} satisfies Record<string, { cycle: CycleKind[]; shiftHours: number }>;

export const USUAL_STARTS = { dayStart: 8 * 60, nightStart: 20 * 60 };

export type NewPattern = Omit<ShiftPattern, 'id' | 'from'>;

/**
 * The record to store for a new pattern, and the ids of those that it supersedes. It takes effect on its start date,
 * but never before the current month, unless it is the first or the user asks to rewrite the past.
 */
export function adoptPattern(
  existing: readonly ShiftPattern[],
  pattern: NewPattern,
  { today, rewritePast = false }: { today: IsoDate; rewritePast?: boolean },
): { put: ShiftPattern; remove: string[] } {
  const monthStart = `${monthOf(today)}-01`;
  const earliest = pattern.startDate > monthStart ? pattern.startDate : monthStart;
  const from = rewritePast || !existing.length ? null : earliest;
  const id = from ?? 'first';
  const superseded = existing.filter((old) => old.id !== id && (old.from ?? '') >= (from ?? ''));
  return { put: { ...pattern, id, from }, remove: superseded.map((old) => old.id) };
}
