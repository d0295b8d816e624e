import { useCallback } from 'react';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import { apiClient } from './client';
import {
  applyQueueToLossPages,
  createPendingLoss,
  listMatchingQueuedLosses,
} from './pending/losses';
import { refreshAfterWrite } from './queryClient';
import {
  usePagedQuery,
  useQueryWithQueue,
  useQueueFallback,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * `filter` is `{ startDate, endDate, reason }`, and must keep its identity between renders.
 * @returns {{ data?: { losses: Schemas['Loss'][], valueCents: number, valueCentsByDate: object } }}
 */
export function useLossesQuery(filter) {
  return useQueryWithQueue(
    useQueueFallback(usePagedQuery('/losses', filter), items =>
      listMatchingQueuedLosses(items, filter),
    ),
    useCallback(
      ({ pages }, items) => applyQueueToLossPages(pages, items, filter),
      [filter],
    ),
  );
}

/** @returns {{ data?: Schemas['Loss'] }} A loss that is still queued has a `queueItem`. */
export function useLossQuery(id) {
  const items = useQueueItems(item => item.id === id);
  const query = useResourceQuery(`/losses/${id}`, {
    enabled: !items.some(isUnsynced),
  });
  return { ...query, data: query.data ?? items.map(createPendingLoss)[0] };
}

/** @returns {{ data?: Schemas['LossSummary'] }} */
export function useLossSummaryQuery() {
  return useResourceQuery('/loss-summary');
}

/** @param {Schemas['LossInput']} input */
export function createLoss(input, config) {
  return apiClient.post('/losses', input, config);
}

export function voidLoss(id) {
  return refreshAfterWrite(apiClient.post(`/losses/${id}/void`));
}
