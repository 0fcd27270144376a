import type { FeedValues } from '@traffic-law/api/feeds';
import { Refusal } from '../../../http/refusal.ts';
import type { Feed, Identified } from '../feed.ts';
import { overlay, type CorrectedRow, type Rows } from './correctedRows.ts';

export interface RowChange {
  id: string;
  values: FeedValues;
  hidden?: boolean;
}

export const badRows = (message: string): Refusal => new Refusal(422, 'bad-rows', message);

export function wanted<Entry extends FeedValues>({ columns }: Feed<Entry>, field: keyof Entry): string {
  return `«${columns[field].headings[0]}»: потрібно ${columns[field].wants}`;
}

function checked<Entry extends FeedValues>(feed: Feed<Entry>, values: object): Entry {
  const result = feed.schema.safeParse(values);
  if (!result.success)
    throw badRows(result.error.issues.map(({ path }) => wanted(feed, String(path[0]))).join('; '));
  const fault = feed.faultOf(result.data);
  if (fault) throw badRows(fault);
  return result.data;
}

/** For a row that comes without an id. */
export function identified<Entry extends FeedValues>(
  feed: Feed<Entry>,
  known: readonly Identified<Entry>[],
  values: FeedValues,
): RowChange {
  const change = feed.identify(values, known);
  if (change) return change;
  const needed = feed.identifiedBy.map((field) => `«${feed.columns[field].headings[0]}»`);
  throw badRows(`Щоб знайти або додати рядок, заповніть ${needed.join(' і ')}`);
}

/** Pins only what differs from what is shown now; every other field goes on following the source. */
export function correctRow<Entry extends FeedValues>(
  feed: Feed<Entry>,
  rows: Rows<Entry>,
  { id, values, hidden }: RowChange,
  by: string,
): { outcome: 'added' | 'changed' | 'same'; row: CorrectedRow<Entry> } {
  const before = rows.get(id);
  const entry = checked(feed, { ...feed.blank, ...before?.entry, ...values });
  const changed = Object.keys(entry).filter((field) => entry[field] !== before?.entry[field]);
  const wasHidden = before?.correction?.hidden ?? false;
  if (before && changed.length === 0 && (hidden ?? wasHidden) === wasHidden)
    return { outcome: 'same', row: before };

  const pinned = changed.some((field) => feed.together.includes(field))
    ? [...changed, ...feed.together]
    : changed;
  const correction = {
    id,
    values: {
      ...before?.correction?.values,
      ...Object.fromEntries(pinned.map((field) => [field, entry[field] ?? null])),
    },
    hidden: hidden ?? wasHidden,
    added: before?.correction?.added ?? !before,
    at: new Date().toISOString(),
    by,
  };
  const empty = !correction.hidden && Object.keys(correction.values).length === 0;
  const row =
    empty && before?.source
      ? { entry: before.source, source: before.source }
      : overlay(before?.source, correction);
  rows.set(id, row);
  return { outcome: before ? 'changed' : 'added', row };
}
