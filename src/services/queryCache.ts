import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';

import { isTransientError } from '@/api/errors';
import type { Connectivity } from '@/platform/connectivity';

import type { UserContext } from './context';

const MAX_RETRY_COUNT = 2;

/** A query with this `meta` is stored on the phone and restored at launch. */
export const PERSISTED_QUERY_META = { isPersisted: true };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // A paused mutation would be an invisible queue.
      mutations: { gcTime: 0, networkMode: 'always' },
    },
  });
}

export function createPersistOptions({
  userStorage,
  dataStore,
}: UserContext): PersistQueryClientProviderProps['persistOptions'] {
  return {
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: 'queries',
      storage: {
        getItem: (name) => userStorage.readCacheEntry(name),
        setItem: (name, value) => dataStore.writeCacheEntry(name, value),
        removeItem: (name) => userStorage.deleteCacheEntry(name),
      },
    }),
    dehydrateOptions: {
      // The default predicate would drop cached data after one failed refresh.
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined,
    },
  };
}

/** Makes queries refresh when the app resumes or the connection returns. */
export function connectQueryManagers(connectivity: Connectivity): void {
  onlineManager.setEventListener((setOnline) => connectivity.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  });
}
