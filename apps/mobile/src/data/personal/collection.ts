import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ZodType } from 'zod';
import { recordStore } from '../../platform/recordStore';
import type { Change, ListOptions } from '../../platform/recordStore.types';
import { writeChanges } from './store';

export interface CollectionOptions<T> {
  name: string;
  /** Checks records that come from outside: another device or an imported file. */
  schema: ZodType<T>;
  /** Whether the records go to the user's other devices. */
  synced?: boolean;
  /** Lists run from the highest down. */
  order?: (record: T) => number;
  group?: (record: T) => string;
}

/** One kind of personal record. A write resolves to false if it failed, which the user has then been told. */
export interface Collection<T> extends CollectionOptions<T> {
  get(id: string): Promise<T | null>;
  list(options?: ListOptions): Promise<T[]>;
  put(...records: T[]): Promise<boolean>;
  remove(...ids: string[]): Promise<boolean>;
}

export function defineCollection<T extends { id: string }>(options: CollectionOptions<T>): Collection<T> {
  const { name: collection, order, group } = options;
  const toChange = (value: T): Change => ({
    put: { collection, id: value.id, group: group?.(value) ?? '', order: order?.(value) ?? 0, value },
  });
  return {
    ...options,
    get: async (id) => ((await recordStore.get(collection, id))?.value as T | undefined) ?? null,
    list: async (listOptions) =>
      (await recordStore.list(collection, listOptions)).map(({ value }) => value as T),
    put: (...records) => writeChanges(records.map(toChange)),
    remove: (...ids) => writeChanges(ids.map((id) => ({ remove: { collection, id } }))),
  };
}

/** Follows every change, made on this screen or elsewhere. */
export const useRecord = <T>(collection: Collection<T>, id: string): UseQueryResult<T | null> =>
  useQuery({
    queryKey: ['personal', collection.name, 'one', id],
    queryFn: () => collection.get(id),
    staleTime: Infinity,
  });

export const useRecords = <T>(collection: Collection<T>, options: ListOptions = {}): UseQueryResult<T[]> =>
  useQuery({
    queryKey: ['personal', collection.name, 'list', options],
    queryFn: () => collection.list(options),
    staleTime: Infinity,
    // A list that grows its limit stays on screen meanwhile.
    placeholderData: options.limit === undefined ? undefined : keepPreviousData,
  });
