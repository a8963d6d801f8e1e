import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { partialMatchKey, QueryClient } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { getCacheKey } from '@/lib/auth/accountStorage';

import { isTransientError } from './errors';
import { WEEK_LIST_KEY, WEEKS_KEY } from './queryKeys';

const MAX_QUERY_RETRY_COUNT = 2;
const STALE_TIME_MS = 30_000;
const PERSIST_INTERVAL_MS = 250;
/** Increment it when a cached response changes shape; the cache is then refetched. */
const CACHE_VERSION = '1';

/** Each takes up to 3 KB, and Android cannot read an AsyncStorage value above 2 MB. */
const MAX_PERSISTED_WEEK_QUERY_COUNT = 200;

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

function isSingleWeekKey(queryKey: QueryKey): boolean {
  return partialMatchKey(queryKey, WEEKS_KEY) && !partialMatchKey(queryKey, WEEK_LIST_KEY);
}

/** Of the queries about a single week, it keeps only those that were fetched last. */
function serializeCache(cache: PersistedClient): string {
  const { queries } = cache.clientState;
  const recentWeekQueries = queries
    .filter(({ queryKey }) => isSingleWeekKey(queryKey))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_WEEK_QUERY_COUNT);
  const otherQueries = queries.filter(({ queryKey }) => !isSingleWeekKey(queryKey));
  const clientState = { ...cache.clientState, queries: [...otherQueries, ...recentWeekQueries] };
  return JSON.stringify({ ...cache, clientState });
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
      serialize: serializeCache,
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
