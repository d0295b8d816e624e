import { DAY_MS } from '@dawnstall/domain/dates';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import { version } from '../../package.json';
import {
  readEntries,
  readValue,
  removeValue,
  writeValue,
} from '../store/deviceStorage';
import { useSessionStore } from '../store/session';

const STORAGE_PREFIX = 'query';

const persister = createQueryPersister({
  storage: {
    getItem: readValue,
    setItem: writeValue,
    removeItem: removeValue,
    entries: () => readEntries(`${STORAGE_PREFIX}-`),
  },
  serialize: query => query,
  deserialize: query => query,
  prefix: STORAGE_PREFIX,
  // Another version of the app may expect other fields, so it starts with an empty cache.
  buster: version,
  maxAge: 30 * DAY_MS,
  refetchOnRestore: 'always',
  filters: { predicate: query => !query.meta?.isTransient },
});

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      persister: persister.persisterFn,
      // Offline, a query restores its stored data or fails at once; it never waits.
      networkMode: 'always',
      refetchOnReconnect: 'always',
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
  return queryClient.invalidateQueries({
    queryKey: [useSessionStore.getState().businessId],
  });
}

/** Resolves to the result of a write, once the reads in use include it. */
export async function refreshAfterWrite(writePromise) {
  const result = await writePromise;
  await refreshQueries();
  return result;
}

/** Never rejects: an expired query that stays is not restored. */
export function removeExpiredQueries() {
  return Promise.allSettled([persister.persisterGc()]);
}

export function clearQueries() {
  queryClient.clear();
  return persister.removeQueries();
}
