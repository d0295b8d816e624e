import { apiClient } from './client';
import { applyQueueToCounterparties } from './pending/counterparties';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery, useQueryWithQueue } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Counterparty'][] }} All counterparties, archived ones included. */
export function useCounterpartiesQuery() {
  return useQueryWithQueue(
    useCollectionQuery('/counterparties'),
    applyQueueToCounterparties,
  );
}

/** @param {Schemas['CounterpartyInput']} input */
export function createCounterparty(input, config) {
  return apiClient.post('/counterparties', input, config);
}

/** @param {Schemas['CounterpartyChanges']} changes */
export function updateCounterparty(id, changes) {
  return refreshAfterWrite(apiClient.patch(`/counterparties/${id}`, changes));
}

/** @returns {Promise<Schemas['Removal']>} */
export function removeCounterparty(id) {
  return refreshAfterWrite(apiClient.delete(`/counterparties/${id}`));
}
