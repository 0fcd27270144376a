import { openDatabaseAsync } from 'expo-sqlite';
import type { DeviceStore } from './recordStore.types';
import { sqliteRecordStore } from './recordStoreSql';

export const recordStore: DeviceStore = {
  ...sqliteRecordStore(() => openDatabaseAsync('personal.db')),
  onOutsideChange: () => undefined,
  keep: () => undefined,
};
