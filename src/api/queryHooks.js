import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { apiClient } from './client';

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

async function fetchAllPages({ queryKey }) {
  const items = [];
  let cursor;
  do {
    const page = await fetchResource({ queryKey, pageParam: cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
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

/** Reads a list one page at a time. Search results are not stored on the device. */
export function usePagedQuery(path, params) {
  return useInfiniteQuery({
    queryKey: [...useQueryKey(path, params), 'pages'],
    queryFn: fetchResource,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    meta: { isTransient: Boolean(params?.search) },
  });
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
