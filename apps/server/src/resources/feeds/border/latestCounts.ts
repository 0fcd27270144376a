import type { CountedCrossing } from '../collections.ts';

/** Each crossing's latest count. One that a page leaves out keeps its last, under that count's own time. */
export function latestCounts(counts: readonly CountedCrossing[]): CountedCrossing[] {
  const inOrder = [...counts].sort((a, b) => a.countedAt.localeCompare(b.countedAt));
  return [...new Map(inOrder.map((count) => [count.id, count])).values()];
}
