import { DAY_MS } from '@dawnstall/domain/dates';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';
import { version } from '../../package.json';
import {
  listKeys,
  readEntries,
  readValue,
  removeValue,
  writeValue,
} from '../store/deviceStorage';
import { useSessionStore } from '../store/session';
import { replicaStorage } from './replicaStorage';

const STORAGE_PREFIX = 'query';
/** The pages of a list that are stored, and kept in memory once it is closed. */
const RETAINED_PAGE_COUNT = 2;

export function trimPages({ pages, pageParams }) {
  return {
    pages: pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT),
  };
}

const PERSISTER_OPTIONS = {
  serialize: ({ state, ...query }) => ({
    ...query,
    state: state.data?.pageParams
      ? { ...state, data: trimPages(state.data) }
      : state,
  }),
  deserialize: query => query,
  prefix: STORAGE_PREFIX,
  // Another version of the app may expect other fields, so it starts with an empty cache.
  buster: version,
  maxAge: 30 * DAY_MS,
  refetchOnRestore: 'always',
  filters: { predicate: query => !query.meta?.isTransient },
};

/** A query that a full device cannot store is still in memory, and its next fetch writes it again. */
function ignoreStorageFailure(error) {
  if (error.code !== 'storage_failed') {
    throw error;
  }
}

/** A response can arrive after the session has ended and its stored queries have been removed. */
function createQueryWriter(writeQuery) {
  return async (key, query) => {
    if (useSessionStore.getState().token) {
      await writeQuery(key, query).catch(ignoreStorageFailure);
    }
  };
}

const persister = createQueryPersister({
  ...PERSISTER_OPTIONS,
  storage: {
    getItem: readValue,
    setItem: createQueryWriter(writeValue),
    removeItem: removeValue,
    entries: () => readEntries(`${STORAGE_PREFIX}-`),
  },
});

export const replicaPersister = createQueryPersister({
  ...PERSISTER_OPTIONS,
  storage: {
    ...replicaStorage,
    setItem: createQueryWriter(replicaStorage.setItem),
  },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      // Offline, a query restores its stored data or fails at once; it never waits.
      networkMode: 'always',
      refetchOnReconnect: 'always',
      // The query hooks spread their results, which would otherwise subscribe them to `isFetching`.
      notifyOnChangeProps: [
        'data',
        'dataUpdatedAt',
        'error',
        'status',
        'isFetchingNextPage',
      ],
      retry: false,
      staleTime: 30_000,
    },
  },
});

let refreshCount = 0;

/** Returns how many times `refreshQueries` has been called. */
export function getRefreshCount() {
  return refreshCount;
}

/** Marks the current business's reads as stale and refetches those in use. A write affects several. */
export function refreshQueries() {
  refreshCount += 1;
  const filter = { queryKey: [useSessionStore.getState().businessId] };
  // An invalidation would keep these fetches, whose responses may predate the write. It restarts
  // the others itself, in such a way that an earlier caller goes on waiting for them.
  queryClient.cancelQueries({
    ...filter,
    predicate: query => query.state.data === undefined || !query.isActive(),
  });
  return queryClient.invalidateQueries(filter);
}

/** Resolves to the result of a write, once the reads in use include it. */
export async function refreshAfterWrite(writePromise) {
  const result = await writePromise;
  await refreshQueries();
  return result;
}

/** Reads one stored query in each task, so that a month of them delays no screen. */
export async function removeExpiredQueries() {
  for (const key of await listKeys(`${STORAGE_PREFIX}-`)) {
    const queryHash = key.slice(STORAGE_PREFIX.length + 1);
    if (!queryClient.getQueryCache().get(queryHash)) {
      // The persister removes an expired query when it reads it.
      await persister.retrieveQuery(queryHash);
      await delay(0);
    }
  }
}

export function clearQueries() {
  queryClient.clear();
  return persister.removeQueries();
}
