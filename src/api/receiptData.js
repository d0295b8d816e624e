// Reads for a print job, which outlives the screen that started it and so cannot use query hooks.
import { withTimeout } from 'es-toolkit';
import {
  findQueueItem,
  isUnsynced,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { apiClient } from './client';
import { applyQueueToCounterparties } from './pending/counterparties';
import { createPendingOrder } from './pending/orders';
import { queryClient } from './queryClient';
import { createBusinessConfig } from './queryHooks';

const ORDER_TIMEOUT_MS = 2_000;

/** Resolves to the server's version of a saved sale, or to the queued one if that takes too long. */
export async function loadSavedSale(businessId, orderId) {
  const fetchOrder = () =>
    apiClient.get(`/orders/${orderId}`, createBusinessConfig(businessId));
  const queueItem = findQueueItem(orderId);
  if (!queueItem) {
    return fetchOrder();
  }
  const pendingOrder = createPendingOrder(queueItem);
  return isUnsynced(queueItem)
    ? pendingOrder
    : withTimeout(fetchOrder, ORDER_TIMEOUT_MS).catch(() => pendingOrder);
}

/** Returns the counterparty as the device knows it, with queued sales in its balance. */
export function findCachedCounterparty(businessId, counterpartyId) {
  const { data, dataUpdatedAt } =
    queryClient
      .getQueryCache()
      .find({ queryKey: [businessId, '/counterparties'], exact: false })
      ?.state ?? {};
  const items = useOfflineQueueStore
    .getState()
    .items.filter(item => item.businessId === businessId)
    .filter(item => isUnsynced(item) || item.syncedAtMs > dataUpdatedAt);
  return applyQueueToCounterparties(data?.items ?? [], items).find(
    ({ id }) => id === counterpartyId,
  );
}
