import { z } from 'zod';

/** The format of entries wherever they travel: on the server, in iCloud and in an exported file. */
export const SYNC_FORMAT = 1;

const writerSchema = z.string().regex(/^[0-9a-f]{1,32}$/);
const stampSchema = z.int().nonnegative();

const versionSchema = z.object({
  writer: writerSchema,
  stamp: stampSchema,
  /** Empty for the record itself. A conflict copy that has been edited keeps its name here. */
  slot: z.string(),
  /** Null is a tombstone. */
  value: z.record(z.string(), z.unknown()).nullable(),
});
export type Version = z.infer<typeof versionSchema>;

/** All that is known of one record. A version that was seen and is no longer listed has been replaced. */
export const entrySchema = z.object({
  collection: z.string(),
  id: z.string(),
  /** Each writer's last stamp on this record. */
  seen: z.record(writerSchema, stampSchema),
  versions: z.array(versionSchema),
});
export type Entry = z.infer<typeof entrySchema>;

export const keyOf = ({ collection, id }: Pick<Entry, 'collection' | 'id'>): string => `${collection}/${id}`;

export const blankEntry = (collection: string, id: string): Entry => ({
  collection,
  id,
  seen: {},
  versions: [],
});

/** Names one write among all devices. */
export const nameOf = ({ writer, stamp }: Version): string => `${writer}-${stamp.toString(36)}`;

export const lastStamp = ({ seen }: Entry): number =>
  Object.values(seen).reduce((last, stamp) => Math.max(last, stamp), 0);

/** The device's time, unless that would run back: an edit always comes after what it replaces. */
export const nextStamp = (entry: Entry, now: number): number =>
  Math.max(Math.floor(now), lastStamp(entry) + 1);

export const latestFirst = (a: Version, b: Version): number =>
  b.stamp - a.stamp || (a.writer < b.writer ? 1 : -1);

const hasSeen = ({ seen }: Entry, { writer, stamp }: Pick<Version, 'writer' | 'stamp'>) =>
  (seen[writer] ?? -1) >= stamp;

/** Whether `entry` already holds or has replaced everything in `other`. */
export const includes = (entry: Entry, other: Entry): boolean =>
  Object.entries(other.seen).every(([writer, stamp]) => hasSeen(entry, { writer, stamp }));

/** Drops the versions that either side replaced and keeps the rest. Order and repetition make no difference. */
export function merge(ours: Entry, theirs: Entry): Entry {
  const theirNames = new Set(theirs.versions.map(nameOf));
  const versions = [
    ...ours.versions.filter((version) => theirNames.has(nameOf(version)) || !hasSeen(theirs, version)),
    ...theirs.versions.filter((version) => !hasSeen(ours, version)),
  ];
  const seen = { ...ours.seen };
  for (const [writer, stamp] of Object.entries(theirs.seen))
    seen[writer] = Math.max(seen[writer] ?? 0, stamp);
  return { ...ours, seen, versions: versions.sort(latestFirst) };
}
