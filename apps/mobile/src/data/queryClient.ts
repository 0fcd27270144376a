import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { dehydrate, hydrate, QueryClient, type Query } from '@tanstack/react-query';

// The system's idea of being online is unreliable at a roadside: always try, and fall back to the cache.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

/** Spread into a server query's options to keep its last reply across launches. */
export const keptOffline = { gcTime: Infinity, meta: { keptOffline: true } } as const;

const persister = createAsyncStoragePersister({ storage: AsyncStorage, throttleTime: 0 });

const isKept = (query: Query) => query.meta?.keptOffline === true;

function storeServerCache() {
  const clientState = dehydrate(queryClient, {
    // A failed refresh keeps its earlier data, and so must the stored copy.
    shouldDehydrateQuery: (query) => isKept(query) && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  });
  void persister.persistClient({ buster: '', timestamp: Date.now(), clientState });
}

/** Brings back the stored replies, and from then on stores each new one. */
export async function restoreServerCache(): Promise<void> {
  try {
    const stored = await persister.restoreClient();
    if (stored) hydrate(queryClient, stored.clientState, { defaultOptions: { queries: keptOffline } });
  } catch (error) {
    console.warn('The stored replies could not be read, and will be fetched again', error);
  }
  // The library's own provider would walk the whole cache on every read of the pack.
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success' && isKept(event.query))
      storeServerCache();
  });
}
