import { plainPut, removalOf, type Change, type Kind, type Records } from '../records/index.ts';
import { blankEntry, includes, keyOf, lastStamp, merge, type Entry } from './entry.ts';
import { changesBetween, facesOf } from './faces.ts';

// Sync's own rows lie in the same store as the records, so that both change in one transaction.
const ENTRIES = 'sync.entries';
/** The keys of entries that this version of the app cannot show. */
const HELD = 'sync.held';
const UNSENT = 'unsent';

export type KindOf = (collection: string) => Kind | undefined;

export const entryPut = (entry: Entry, unsent: boolean): Change => ({
  put: {
    collection: ENTRIES,
    id: keyOf(entry),
    group: unsent ? UNSENT : '',
    order: lastStamp(entry),
    value: entry,
  },
});

export async function readEntry(records: Records, collection: string, id: string) {
  const row = await records.get(ENTRIES, keyOf({ collection, id }));
  return {
    entry: (row?.value as Entry | undefined) ?? blankEntry(collection, id),
    unsent: row?.group === UNSENT,
  };
}

export const allEntries = async (records: Records): Promise<Entry[]> =>
  (await records.list(ENTRIES)).map(({ value }) => value as Entry);

/** The latest edits come first. */
export const unsentEntries = async (records: Records): Promise<Entry[]> =>
  (await records.list(ENTRIES, { group: UNSENT })).map(({ value }) => value as Entry);

function show(kindOf: KindOf, before: Entry, after: Entry): { changes: Change[]; held: boolean } {
  const kind = kindOf(after.collection);
  if (!kind?.synced) return { changes: [], held: true };
  const faces = facesOf(kind, after);
  const changes = changesBetween(kind, facesOf(kind, before), faces);
  return { changes, held: faces.some(({ record }) => record === undefined) };
}

function oneForEachKey(entries: readonly Entry[]): Entry[] {
  const byKey = new Map<string, Entry>();
  for (const entry of entries) {
    const earlier = byKey.get(keyOf(entry));
    byKey.set(keyOf(entry), earlier ? merge(earlier, entry) : entry);
  }
  return [...byKey.values()];
}

export interface Merged {
  /** Records that appeared, changed or went. */
  changed: number;
  /** Records that are kept for a later version of the app. */
  held: number;
}

/**
 * Merges entries into the store and brings the visible records up to date.
 * `fromRemote` says that the place to which this device syncs holds them, so they need not be sent there.
 */
export async function mergeEntries(
  records: Records,
  kindOf: KindOf,
  entries: readonly Entry[],
  { fromRemote, onNew }: { fromRemote: boolean; onNew?: (theirs: Entry, ours: Entry) => void },
): Promise<Merged> {
  const pairs = await Promise.all(
    oneForEachKey(entries).map(async (theirs) => ({
      theirs,
      ...(await readEntry(records, theirs.collection, theirs.id)),
    })),
  );
  const result = { changed: 0, held: 0 };
  const changes = pairs.flatMap(({ theirs, entry: ours, unsent }) => {
    const staysUnsent = unsent && !(fromRemote && includes(theirs, ours));
    if (includes(ours, theirs)) return staysUnsent === unsent ? [] : [entryPut(ours, false)];
    onNew?.(theirs, ours);
    const merged = merge(ours, theirs);
    const shown = show(kindOf, ours, merged);
    // A tombstone for a record that was never here changes nothing in sight.
    result.changed += shown.changes.filter((change) => 'put' in change || ours.versions.length > 0).length;
    result.held += Number(shown.held);
    const place = { collection: merged.collection, id: merged.id };
    const hold = shown.held ? [plainPut(HELD, keyOf(merged), place)] : [];
    return [entryPut(merged, staysUnsent || !fromRemote), ...shown.changes, ...hold];
  });
  await records.write(changes);
  return result;
}

/** Shows the held entries that this version of the app has learned to read. */
export async function showHeldEntries(records: Records, kindOf: KindOf): Promise<void> {
  for (const row of await records.list(HELD)) {
    const { collection, id } = row.value as Pick<Entry, 'collection' | 'id'>;
    const { entry } = await readEntry(records, collection, id);
    const { changes, held } = show(kindOf, blankEntry(collection, id), entry);
    if (!held) await records.write([...changes, removalOf(HELD, row.id)]);
  }
}
