import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PENDING_POLL_INTERVAL_MS = 5_000;
const UNCACHED_QUERY_OPTIONS = {
  meta: { isTransient: true },
  gcTime: 0,
  staleTime: 0,
};

/** @returns {{ data?: { items: Schemas['CollectionChannel'][] } }} */
export function useCollectionChannelsQuery() {
  return useResourceQuery('/collection-channels', { staleTime: 0 });
}

/** @returns {{ data?: Schemas['CollectionOptions'] }} */
export function useCollectionOptionsQuery(orderId) {
  return useResourceQuery(
    `/orders/${orderId}/collection-options`,
    UNCACHED_QUERY_OPTIONS,
  );
}

export function useCollectionRequestsQuery() {
  return usePagedQuery('/collections');
}

/**
 * Polls while the collection is pending, so that its result arrives without the socket too.
 * @returns {{ data?: Schemas['Collection'] }}
 */
export function useCollectionRequestQuery(id) {
  return useResourceQuery(`/collections/${id}`, {
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && PENDING_POLL_INTERVAL_MS,
  });
}

/**
 * @param {Schemas['CollectionInput']} input
 * @returns {Promise<Schemas['Collection']>}
 */
export function createCollection(input) {
  return refreshAfterWrite(apiClient.post('/collections', input));
}

export function withdrawCollection(id) {
  return refreshAfterWrite(apiClient.post(`/collections/${id}/withdraw`));
}

/** @returns {{ data?: Schemas['BankLink'] }} Never stored on the device. */
export function useBankLinkQuery() {
  return useResourceQuery('/bank-link', UNCACHED_QUERY_OPTIONS);
}

/** @param {Schemas['BankAccountInput']} input */
export function linkBankAccount(input) {
  return refreshAfterWrite(apiClient.post('/bank-link', input));
}

export function unlinkBankAccount() {
  return refreshAfterWrite(apiClient.delete('/bank-link'));
}
