import { openDatabaseAsync } from 'expo-sqlite';
import type { DeviceStore } from './recordStore.types';
import { splitStore } from './recordStoreSplit';
import { sqliteRecordStore } from './recordStoreSql';

const storeIn = (file: string) => sqliteRecordStore(() => openDatabaseAsync(file));

export const recordStore: DeviceStore = {
  // Android backs up personal.db alone. Offence drafts hold other people's data, so they have a file of their own.
  ...splitStore(storeIn('personal.db'), storeIn('drafts.db'), 'drafts'),
  onOutsideChange: () => undefined,
  keep: () => undefined,
};
