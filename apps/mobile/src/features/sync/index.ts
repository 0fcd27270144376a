export const SyncRows = (): null => null;
