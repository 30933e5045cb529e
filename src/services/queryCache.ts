import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { isTransientError } from '@/api/errors';
import type { Connectivity } from '@/platform/connectivity';

import type { UserContext } from './context';

const MAX_RETRY_COUNT = 2;
const WRITE_THROTTLE_MS = 50;

/** Change this with the shape of any persisted query. A cache of another version is discarded. */
const CACHE_FORMAT_VERSION = '1';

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

function listQueryData(client: PersistedClient | undefined): unknown[] {
  return client?.clientState.queries.map(({ state }) => state.data) ?? [];
}

/** Stores each query as successful, because an error loses its class in JSON. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/**
 * Writes only when persisted data has changed. The provider requests a write after every query and
 * mutation event, which would put the whole cache ahead of each diary entry in the write queue.
 */
function createPersister({ userStorage, dataStore }: UserContext): Persister {
  let storedData: unknown[] = [];
  const persister = createAsyncStoragePersister({
    key: 'queries',
    serialize: serializeClient,
    throttleTime: WRITE_THROTTLE_MS,
    storage: {
      getItem: (name) => userStorage.readCacheEntry(name),
      setItem: (name, value) =>
        dataStore.writeCacheEntry(name, value).catch(() => {
          // The next cache event repeats the write.
          storedData = [];
        }),
      removeItem: (name) => userStorage.deleteCacheEntry(name),
    },
  });
  return {
    ...persister,
    async restoreClient() {
      const client = await persister.restoreClient();
      storedData = listQueryData(client);
      return client;
    },
    async persistClient(client) {
      const data = listQueryData(client);
      if (!shallow(data, storedData)) {
        storedData = data;
        await persister.persistClient(client);
      }
    },
  };
}

export function createPersistOptions(
  context: UserContext,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    persister: createPersister(context),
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
