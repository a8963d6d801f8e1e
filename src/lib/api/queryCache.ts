import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';

import { getCacheKey } from '@/lib/auth/accountStorage';

import { isTransientError } from './errors';

const MAX_QUERY_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;
const PERSIST_INTERVAL_MS = 250;
/** Increment it when a cached response changes shape; the cache is then refetched. */
const CACHE_VERSION = '1';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails with a message instead of waiting invisibly.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Every query with data is persisted, unless it sets `meta: { isVolatile: true }`. */
export function createPersistOptions(
  accountId: string,
  isSessionActive: () => boolean,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      key: getCacheKey(accountId, 'queries'),
      throttleTime: PERSIST_INTERVAL_MS,
      storage: {
        getItem: AsyncStorage.getItem,
        removeItem: AsyncStorage.removeItem,
        // A throttled write must not recreate the cache after sign-out has cleared it.
        setItem: async (key, value) => isSessionActive() && AsyncStorage.setItem(key, value),
      },
    }),
    maxAge: Infinity,
    buster: CACHE_VERSION,
    dehydrateOptions: {
      // The default drops a query whose last refetch failed, which would break an offline start.
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isVolatile,
    },
  };
}
