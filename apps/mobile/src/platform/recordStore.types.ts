import type { RecordStore } from '@traffic-law/core/records';

/** The personal store's schema version. Raise it with a migration in both implementations. */
export const STORE_VERSION = 1;

/** SQLite on phones, IndexedDB on web. */
export interface DeviceStore extends RecordStore {
  /** Tells which collections another tab wrote to. */
  onOutsideChange(listener: (collections: string[]) => void): void;
  /** Asks the browser not to clear the store when it runs short of space. */
  keep(): void;
}
