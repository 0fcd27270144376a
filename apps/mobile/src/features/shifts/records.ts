import type { IsoDate } from '@traffic-law/core/dates';
import {
  createSchedule,
  overrideSchema,
  patternSchema,
  type Schedule,
  type ShiftOverride,
  type ShiftPattern,
} from '@traffic-law/core/shifts';
import { useMemo } from 'react';
import { defineCollection, useRecords } from '../../data/personal';

export const shiftPatterns = defineCollection({ name: 'shiftPatterns', schema: patternSchema, synced: true });
export const shiftOverrides = defineCollection({
  name: 'shiftOverrides',
  schema: overrideSchema,
  synced: true,
});

export interface Rota {
  patterns: ShiftPattern[];
  overrides: ShiftOverride[];
  /** Null until there is a pattern. */
  schedule: Schedule | null;
}

/** `rota` is null until both kinds of record are read. */
export function useRota(): { rota: Rota | null; error: Error | null; retry: () => void } {
  const patternsQuery = useRecords(shiftPatterns);
  const overridesQuery = useRecords(shiftOverrides);
  const [patterns, overrides] = [patternsQuery.data, overridesQuery.data];
  const rota = useMemo(
    () =>
      patterns && overrides ? { patterns, overrides, schedule: createSchedule(patterns, overrides) } : null,
    [patterns, overrides],
  );
  return {
    rota,
    error: patternsQuery.error ?? overridesQuery.error,
    retry: () => void Promise.all([patternsQuery.refetch(), overridesQuery.refetch()]),
  };
}

/** Leaves exactly these overrides on these dates: the rest of them follow the pattern again. */
export async function setOverrides(dates: IsoDate[], overrides: ShiftOverride[]): Promise<boolean> {
  const kept = new Set(overrides.map(({ id }) => id));
  const cleared = dates.filter((date) => !kept.has(date));
  if (overrides.length && !(await shiftOverrides.put(...overrides))) return false;
  return !cleared.length || shiftOverrides.remove(...cleared);
}
