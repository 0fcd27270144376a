/** The personal store's schema version. Raise it with a migration in both implementations. */
export const STORE_VERSION = 1;

export interface StoredRecord {
  collection: string;
  id: string;
  /** Records of one group can be listed together, such as the notes on one article. */
  group: string;
  /** Lists run from the highest down. */
  order: number;
  value: unknown;
}

export type Change = { put: StoredRecord } | { remove: Pick<StoredRecord, 'collection' | 'id'> };

export interface ListOptions {
  group?: string;
  limit?: number;
}

/** Everything that a user makes or chooses. SQLite on phones, IndexedDB on web. */
export interface RecordStore {
  get(collection: string, id: string): Promise<StoredRecord | null>;
  list(collection: string, options?: ListOptions): Promise<StoredRecord[]>;
  /** All of the changes or none. */
  write(changes: readonly Change[]): Promise<void>;
  /** Tells which collections another tab wrote to. */
  onOutsideChange(listener: (collections: string[]) => void): void;
}

export const collectionsOf = (changes: readonly Change[]): string[] => [
  ...new Set(changes.map((change) => ('put' in change ? change.put : change.remove).collection)),
];
