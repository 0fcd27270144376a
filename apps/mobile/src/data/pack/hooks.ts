import { hashKey, usePrefetchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Sql } from '@traffic-law/pack/sql';
import { usePackState, type Pack } from './state';

/** Screens are mounted only once a pack is open. */
export function usePack(): Pack {
  const state = usePackState();
  if (state.status !== 'ready') throw new Error('No pack is open');
  return state.pack;
}

/** Reads from the pack, once for each key and pack: `usePackQuery(['act', id], (db) => getAct(db, id))`. */
export function usePackQuery<T>(key: readonly unknown[], read: (db: Sql) => Promise<T>): UseQueryResult<T> {
  const { db, manifest } = usePack();
  const options = {
    queryKey: ['pack', manifest.checksum, ...key],
    queryFn: () => read(db),
    staleTime: Infinity,
    structuralSharing: false,
  };
  // Asked during the render, so that SQLite works while the screen is being built.
  usePrefetchQuery(options);
  return useQuery<T>({
    ...options,
    // While an updated pack is being read, the screen stays as it is, with whatever was typed into it.
    placeholderData: (shown, query) =>
      (query && hashKey(query.queryKey.slice(2)) === hashKey(key) ? shown : undefined) as never,
  });
}
