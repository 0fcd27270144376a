import { hashKey, usePrefetchQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Sql } from '@traffic-law/pack/sql';
import { queryClient } from '../queryClient';
import { shownPack, usePackState, type Pack } from './state';

/** Screens are mounted only once a pack is open. */
export function usePack(): Pack {
  const state = usePackState();
  if (state.status !== 'ready') throw new Error('No pack is open');
  return state.pack;
}

const optionsOf = <T>({ db, manifest }: Pack, key: readonly unknown[], read: (db: Sql) => Promise<T>) => ({
  queryKey: ['pack', manifest.checksum, ...key],
  queryFn: () => read(db),
  staleTime: Infinity,
  structuralSharing: false,
});

/** Reads from the pack, once for each key and pack: `usePackQuery(['act', id], (db) => getAct(db, id))`. */
export function usePackQuery<T>(key: readonly unknown[], read: (db: Sql) => Promise<T>): UseQueryResult<T> {
  const options = optionsOf(usePack(), key, read);
  // Asked during the render, so that SQLite works while the screen is being built.
  usePrefetchQuery(options);
  return useQuery<T>({
    ...options,
    // While an updated pack is being read, the screen stays as it is, with whatever was typed into it.
    placeholderData: (shown, query) =>
      (query && hashKey(query.queryKey.slice(2)) === hashKey(key) ? shown : undefined) as never,
  });
}

export interface PackLookup<T> {
  use(id: string): UseQueryResult<T>;
  /** Starts the read as a finger goes down, so that it is done when the finger lifts. */
  readAhead(id: string): void;
}

/** Something that the pack holds for each id. */
export function definePackLookup<T>(name: string, read: (db: Sql, id: string) => Promise<T>): PackLookup<T> {
  const useLookup = (id: string) => usePackQuery([name, id], (db) => read(db, id));
  return {
    use: useLookup,
    readAhead(id) {
      const pack = shownPack();
      if (pack) void queryClient.prefetchQuery(optionsOf(pack, [name, id], (db) => read(db, id)));
    },
  };
}

export interface PackList<T> {
  use(): UseQueryResult<T>;
  read(pack: Pack): Promise<T>;
}

/** A whole list that several screens show. Once read, as a feature's `lists` are after launch, it is kept. */
export function definePackList<T>(name: string, read: (db: Sql) => Promise<T>): PackList<T> {
  const useList = () => usePackQuery([name], read);
  return {
    use: useList,
    read: (pack) => queryClient.fetchQuery({ ...optionsOf(pack, [name], read), gcTime: Infinity }),
  };
}
