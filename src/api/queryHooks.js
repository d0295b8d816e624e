import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useMemo } from 'react';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { apiClient } from './client';
import {
  extendWindow,
  findPageBeforeWindow,
  isAfterWindow,
  moveWindow,
} from './pageWindow';
import { queryClient, replicaPersister } from './queryClient';
import { applyChanges, sortByName } from './replicas';

const NO_PAGES = { pages: [] };

/** Returns the axios config that addresses `businessId`, whichever business is current by then. */
export function createBusinessConfig(businessId, params) {
  return { headers: { 'X-Business-Id': businessId }, params };
}

function useQueryKey(path, params = {}) {
  return [useSessionStore(state => state.businessId), path, params];
}

function fetchResource({ queryKey: [businessId, path, params], pageParam }) {
  return apiClient.get(
    path,
    createBusinessConfig(businessId, { ...params, cursor: pageParam }),
  );
}

export async function fetchAllPages({ queryKey }) {
  const items = [];
  let cursor;
  do {
    const page = await fetchResource({ queryKey, pageParam: cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The version is read before the list, so the next changes include any write during a reload. */
async function fetchReplica({ queryKey, meta }) {
  const [businessId, path] = queryKey;
  const replica = queryClient.getQueryData(queryKey);
  const { version, requiresReload, ...changes } = await fetchResource({
    queryKey: [businessId, meta.changesPath, { version: replica?.version }],
  });
  if (!requiresReload) {
    return { ...replica, version, items: applyChanges(replica.items, changes) };
  }
  const items = await fetchAllPages({
    queryKey: [businessId, path, { limit: MAX_PAGE_SIZE }],
  });
  // A record that is renamed during the reload can be on two pages.
  const uniqueItems = uniqBy(items, item => item.id);
  return { version, reloadVersion: version, items: sortByName(uniqueItems) };
}

/** Reads one resource of the current business. `options` go to `useQuery`. */
export function useResourceQuery(path, { params, ...options } = {}) {
  return useQuery({
    queryKey: useQueryKey(path, params),
    queryFn: fetchResource,
    ...options,
  });
}

/** Reads every item of a list that the device keeps whole. */
export function useCollectionQuery(path, options) {
  return useResourceQuery(path, {
    params: { limit: MAX_PAGE_SIZE },
    queryFn: fetchAllPages,
    ...options,
  });
}

/** Reads the list at `path` once, and afterwards only the changes that `changesPath` reports. */
export function useReplicaQuery(path, changesPath) {
  const query = useResourceQuery(path, {
    queryFn: fetchReplica,
    meta: { changesPath },
    persister: replicaPersister.persisterFn,
    // Sharing compares by index, so one insertion would copy every later record.
    structuralSharing: false,
  });
  return { ...query, data: query.data?.items };
}

/**
 * Reads a list one page at a time. Search results are not stored on the device. The list calls
 * `setViewport` as it scrolls, so that a refresh reads only the pages around the visible rows. With
 * `refreshesFromStart` it reads the earlier pages too, as a running balance or a ranking needs. A
 * caller that draws no list sets `isBackground`, which keeps the first page current.
 */
export function usePagedQuery(
  path,
  params,
  { refreshesFromStart, isBackground } = {},
) {
  const queryKey = [...useQueryKey(path, params), 'pages'];
  const queryHash = hashKey(queryKey);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: context =>
      (!refreshesFromStart &&
        findPageBeforeWindow(queryHash, context.pageParam)) ||
      fetchResource(context),
    initialPageParam: null,
    getNextPageParam: (page, pages) =>
      isAfterWindow(queryHash, pages.length) ? null : page.nextCursor,
    meta: { isTransient: Boolean(params?.search), isBackground },
  });

  /** Waits for a refresh in progress, which `query.fetchNextPage` would cancel. */
  async function fetchNextPage() {
    if (queryClient.isFetching({ queryKey, exact: true }) > 0) {
      await query.refetch({ cancelRefetch: false });
    }
    extendWindow(queryHash);
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...query,
    hasNextPage: Boolean(query.data?.pages.at(-1).nextCursor),
    fetchNextPage,
    setViewport: viewport => moveWindow(queryHash, viewport),
  };
}

/**
 * Returns `query` with `applyItems(data, items)` as its data, where `items` are the queued writes
 * that the data does not include yet. `applyItems` must keep its identity between renders.
 * A form passes its record's id as `excludedRecordId`, to validate against the data without it.
 */
export function useQueryWithQueue(
  query,
  applyItems,
  { excludedRecordId } = {},
) {
  const items = useQueueItems(
    item =>
      item.id !== excludedRecordId &&
      (isUnsynced(item) || item.syncedAtMs > query.dataUpdatedAt),
  );
  const data = useMemo(
    () => query.data && applyItems(query.data, items),
    [query.data, items, applyItems],
  );
  return { ...query, data };
}

/**
 * Gives empty data to a paged `query` that has never loaded, if `listRecords(items)` finds queued
 * records to show. `isPartial` is then true.
 */
export function useQueueFallback(query, listRecords) {
  const items = useQueueItems(isUnsynced);
  const isPartial =
    !query.data && query.isError && listRecords(items).length > 0;
  return { ...query, isPartial, data: isPartial ? NO_PAGES : query.data };
}
