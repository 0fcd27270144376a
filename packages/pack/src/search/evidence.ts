import { rowOf, SHARE_STEPS } from './postings.ts';
import { MOST_WINDOWS } from './schema.ts';
import type { Slot } from './slots.ts';
import { WEIGHTS } from './weights.ts';

/** How well a document's own words answer the query. */
export interface Evidence {
  score: number;
  /** The part of the query's weight that it answers at all. */
  coverage: number;
  /** How much of the query each window of its text answers. */
  windows: number[];
  /** The labels that answer it, best first, with their scores. */
  labels: { label: number; score: number }[];
}

interface LabelMatch {
  label: number;
  /** The parts of the query and of the label that the earlier slots answer. */
  query: number;
  own: number;
  /** The same for the slot in hand, which counts once, by its best alternative. */
  slot: number;
  slotQuery: number;
  slotOwn: number;
}

const KEPT_LABELS = 4;

/** A label loses steeply for the query's words that it lacks, and for its own that the query lacks. */
const scoreOf = ({ query, own, slotQuery, slotOwn }: LabelMatch) =>
  (query + slotQuery) ** 1.5 * Math.min(1, own + slotOwn) ** 2;

export function weigh(slots: readonly Slot[], doc: number): Evidence {
  const windows: number[] = [];
  const matches: LabelMatch[] = [];
  let [impact, labelled, coverage] = [0, 0, 0];

  for (let slot = 0; slot < slots.length; slot++) {
    const { weight, alternatives } = slots[slot] as Slot;
    let [bestImpact, bestLabelled, bestQuality, seenWindows] = [0, 0, 0, 0];
    for (const { list, quality, breadth } of alternatives) {
      const row = rowOf(list, doc);
      if (row < 0) continue;
      bestQuality ||= quality;
      bestImpact = Math.max(bestImpact, quality * (list.impacts[row] ?? 0));

      // Alternatives come best first, so a window is credited by the first that it has.
      const fresh = (list.windows[row] ?? 0) & ~seenWindows;
      seenWindows |= fresh;
      for (let window = 0; window < MOST_WINDOWS && fresh >> window; window++) {
        windows[window] = (windows[window] ?? 0) + ((fresh >> window) & 1) * weight * quality;
      }

      for (let at = list.labelStarts[row] ?? 0; at < (list.labelStarts[row + 1] ?? 0); at += 2) {
        const code = list.labels[at] ?? 0;
        const closeness = code & 1 ? quality * WEIGHTS.indirect : quality;
        const label = code >> 1;
        const match = (matches[label] ??= { label, query: 0, own: 0, slot, slotQuery: 0, slotOwn: 0 });
        if (match.slot !== slot) {
          match.query += match.slotQuery;
          match.own += match.slotOwn;
          match.slot = slot;
          match.slotQuery = match.slotOwn = 0;
        }
        match.slotQuery = Math.max(match.slotQuery, weight * closeness);
        match.slotOwn = Math.max(
          match.slotOwn,
          (closeness * (list.labels[at + 1] ?? 0)) / SHARE_STEPS / breadth,
        );
        bestLabelled = Math.max(bestLabelled, closeness);
      }
    }
    impact += weight * bestImpact;
    labelled += weight * bestLabelled;
    coverage += weight * bestQuality;
  }

  const labels = matches
    .filter(Boolean)
    .map((match) => ({ label: match.label, score: scoreOf(match) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, KEPT_LABELS);
  const score =
    WEIGHTS.impact * impact +
    WEIGHTS.nearness * Math.max(0, ...windows) ** 2 +
    WEIGHTS.label * (labels[0]?.score ?? 0) +
    WEIGHTS.labelled * labelled ** 2;
  return { score, coverage, windows, labels };
}
