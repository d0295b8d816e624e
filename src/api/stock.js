import { useCallback } from 'react';
import { apiClient } from './client';
import {
  applyDrawsToLot,
  applyQueueToLots,
  applyQueueToMovementPages,
  listOwnedLotDraws,
} from './pending/stock';
import { listConsignedLotDraws } from './pending/traceability';
import { refreshAfterWrite, refreshQueries } from './queryClient';
import {
  useCollectionQuery,
  usePagedQuery,
  useQueryWithQueue,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Lot'][] }} Oldest first. */
export function useOpenLotsQuery(product) {
  return useQueryWithQueue(
    useCollectionQuery(`/products/${product.id}/lots`),
    useCallback(
      (lots, items) => applyQueueToLots(lots, items, product),
      [product],
    ),
  );
}

/** Returns the function that lists what the queue's `items` draw from an owned or consigned lot. */
export function useListLotDraws({ id, productId, unit, consignmentId } = {}) {
  const openLots = useCollectionQuery(`/products/${productId}/lots`, {
    enabled: Boolean(productId) && !consignmentId,
  }).data;
  return useCallback(
    items =>
      consignmentId
        ? listConsignedLotDraws(items, { id, unit })
        : listOwnedLotDraws(items, { id, productId, unit }, openLots ?? []),
    [id, productId, unit, consignmentId, openLots],
  );
}

/** @returns {{ data?: Schemas['Lot'] }} */
export function useLotQuery(id) {
  const query = useResourceQuery(`/lots/${id}`);
  const listDraws = useListLotDraws(query.data);
  return useQueryWithQueue(
    query,
    useCallback(
      (lot, items) => applyDrawsToLot(lot, listDraws(items)),
      [listDraws],
    ),
  );
}

/** @returns {{ data?: Schemas['StockMovement'][] }} One that is still queued has a `queueItem`. */
export function useMovementsQuery(product) {
  return useQueryWithQueue(
    usePagedQuery(`/products/${product.id}/movements`),
    useCallback(
      ({ pages }, items) => applyQueueToMovementPages(pages, items, product),
      [product],
    ),
  );
}

/** @returns {{ data?: { pages: { items: Schemas['StockCountSummary'][] }[] } }} */
export function useStockCountsQuery() {
  return usePagedQuery('/stock-counts');
}

/** @returns {{ data?: Schemas['StockCount'] }} */
export function useStockCountQuery(id) {
  return useResourceQuery(`/stock-counts/${id}`);
}

/**
 * Refetches the stock when it has changed, so that the form shows the new differences.
 * @param {Schemas['StockCountInput']} input
 */
export async function createStockCount(input) {
  try {
    return await refreshAfterWrite(apiClient.post('/stock-counts', input));
  } catch (error) {
    if (error.code === 'stock_changed') {
      await refreshQueries();
    }
    throw error;
  }
}
