import { collectionsOf, type Records, type RecordStore } from '@traffic-law/core/records';
import { create } from 'zustand';
import { recordStore } from '../../platform/recordStore';
import { queryClient } from '../queryClient';

/** Counts failed writes; the app shows each, so that no caller can swallow one. */
export const useFailedWrites = create(() => 0);

const refresh = (collections: string[]) =>
  Promise.all(collections.map((name) => queryClient.invalidateQueries({ queryKey: ['personal', name] })));

recordStore.onOutsideChange(refresh);

async function transact<T>(job: (records: Records) => Promise<T>): Promise<T> {
  const written = new Set<string>();
  const result = await recordStore.transact((records) =>
    job({
      ...records,
      write(changes) {
        for (const name of collectionsOf(changes)) written.add(name);
        return records.write(changes);
      },
    }),
  );
  await refresh([...written]);
  return result;
}

/** The device's store, whose writes resolve once the screens that show them have the new data. */
export const store: RecordStore = {
  get: recordStore.get,
  list: recordStore.list,
  write: (changes) => transact((records) => records.write(changes)),
  transact,
};

/** Resolves to whether the write was stored, and tells the user if it was not. */
export async function reported(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    console.warn('A write to the personal store failed', error);
    useFailedWrites.setState((count) => count + 1, true);
    return false;
  }
}
