import { create } from 'zustand';
import { recordStore } from '../../platform/recordStore';
import { collectionsOf, type Change } from '../../platform/recordStore.types';
import { queryClient } from '../queryClient';

/** Counts failed writes; the app shows each, so that no caller can swallow one. */
export const useFailedWrites = create(() => 0);

const refresh = (collections: string[]) =>
  Promise.all(collections.map((name) => queryClient.invalidateQueries({ queryKey: ['personal', name] })));

recordStore.onOutsideChange(refresh);

/** Resolves to whether the changes were stored, once the screens that show them have the new data. */
export async function writeChanges(changes: readonly Change[]): Promise<boolean> {
  try {
    await recordStore.write(changes);
  } catch (error) {
    console.warn('A write to the personal store failed', error);
    useFailedWrites.setState((count) => count + 1, true);
    return false;
  }
  await refresh(collectionsOf(changes));
  return true;
}
