import { useQuery } from '@tanstack/react-query';
import { useSessionStore } from '../store/session';
import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function useTradeActionItemsQuery() {
  return useResourceQuery('/trade-action-items');
}

/** @returns {Promise<Schemas['ConfirmationPreview']>} */
export function fetchConfirmationPreview(orderId) {
  return apiClient.get(`/orders/${orderId}/confirmation`);
}

/** @param {Schemas['ConfirmationInput']} input */
export function confirmOrder(orderId, input) {
  return refreshAfterWrite(
    apiClient.post(`/orders/${orderId}/confirmation`, input),
  );
}

export function confirmOrders(orderIds) {
  return refreshAfterWrite(
    apiClient.post('/order-confirmations', { orderIds }),
  );
}

export function disputeOrder(orderId, reason) {
  return refreshAfterWrite(
    apiClient.post(`/orders/${orderId}/dispute`, { reason }),
  );
}

export function blockSender(orderId) {
  return refreshAfterWrite(apiClient.post(`/orders/${orderId}/block-sender`));
}

export function removeCancelledStock(orderId) {
  return refreshAfterWrite(apiClient.post(`/orders/${orderId}/remove-stock`));
}

export function useBlockedBusinessesQuery() {
  return useResourceQuery('/blocked-businesses');
}

export function unblockBusiness(id) {
  return refreshAfterWrite(apiClient.delete(`/blocked-businesses/${id}`));
}

export function unlinkCounterparty(id) {
  return refreshAfterWrite(apiClient.delete(`/counterparties/${id}/link`));
}

/** Lookups are rate-limited, so the key is outside the business's reads, which every write refetches. */
export function useBusinessLookupQuery(phone) {
  return useQuery({
    queryKey: [
      'businessLookup',
      useSessionStore(state => state.businessId),
      phone,
    ],
    queryFn: () => apiClient.post('/business-lookups', { phone }),
    enabled: Boolean(phone),
    staleTime: 'static',
    meta: { isTransient: true },
  });
}
