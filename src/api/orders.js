import { useCallback } from 'react';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import { apiClient } from './client';
import { postPayment } from './payments';
import {
  applyQueueToOrderPages,
  createPendingOrder,
  listMatchingPendingOrders,
} from './pending/orders';
import { refreshAfterWrite } from './queryClient';
import {
  usePagedQuery,
  useQueryWithQueue,
  useQueueFallback,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * `filter` must keep its identity between renders.
 * @returns {{ data?: { orders: Schemas['OrderSummary'][], totalsByDate: object } }}
 */
export function useOrdersQuery(filter) {
  const query = useQueueFallback(usePagedQuery('/orders', filter), items =>
    listMatchingPendingOrders(items, filter),
  );
  return useQueryWithQueue(
    query,
    useCallback(
      ({ pages }, items) => applyQueueToOrderPages(pages, items, filter),
      [filter],
    ),
  );
}

/** @returns {{ data?: Schemas['Order'] }} An order that is still queued has a `queueItem`. */
export function useOrderQuery(id) {
  const [queueItem] = useQueueItems(item => item.id === id);
  const query = useResourceQuery(`/orders/${id}`, {
    enabled: !queueItem || !isUnsynced(queueItem),
    // Each opening verifies the order against the chain again.
    staleTime: 0,
  });
  // An incoming order ceases to exist for its recipient when it is blocked or readdressed.
  const storedOrder = query.error?.status === 404 ? undefined : query.data;
  return {
    ...query,
    data: storedOrder ?? (queueItem && createPendingOrder(queueItem)),
  };
}

/** @param {Schemas['OrderInput']} input */
export function issueOrder(input, config) {
  return apiClient.post('/orders', input, config);
}

/** @param {Schemas['OrderInput']} input A purchase, which does not go through the offline queue. */
export function issuePurchase(input) {
  return refreshAfterWrite(issueOrder(input));
}

/** @param {Schemas['OrderInput']} input */
export function replaceOrder(orderId, input) {
  return refreshAfterWrite(
    apiClient.post(`/orders/${orderId}/replacement`, input),
  );
}

/**
 * @param {Schemas['PaymentInput']} input
 * @returns {Promise<Schemas['Payment']>}
 */
export function payOrder(orderId, input) {
  return refreshAfterWrite(postPayment(`/orders/${orderId}/payments`, input));
}

export function cancelOrder(orderId) {
  return refreshAfterWrite(apiClient.post(`/orders/${orderId}/cancel`));
}
