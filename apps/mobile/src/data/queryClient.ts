import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

// The system's idea of being online is unreliable at a roadside: always try, and fall back to the cache.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Spread into a server query's options to keep its last reply across launches. */
export const keptOffline = { gcTime: Infinity, meta: { keptOffline: true } } as const;

export const persistOptions: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage }),
  maxAge: Infinity,
  dehydrateOptions: {
    // A failed refresh keeps its earlier data, and so must the stored copy.
    shouldDehydrateQuery: ({ meta, state }) => meta?.keptOffline === true && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
