import { useCallback } from 'react';
import { apiClient } from './client';
import { applyQueueToCounterparties } from './pending/counterparties';
import { applyQueueToEntryPages } from './pending/counterpartyEntries';
import { refreshAfterWrite } from './queryClient';
import {
  usePagedQuery,
  useQueryWithQueue,
  useQueueFallback,
  useReplicaQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Counterparty'][] }} All counterparties, archived ones included. */
export function useCounterpartiesQuery() {
  return useQueryWithQueue(
    useReplicaQuery('/counterparties', '/counterparty-changes'),
    applyQueueToCounterparties,
  );
}

/** @returns {{ data?: Schemas['CounterpartyEntry'][] }} Newest first, queued sales included. */
export function useCounterpartyEntriesQuery(id) {
  return useQueryWithQueue(
    useQueueFallback(usePagedQuery(`/counterparties/${id}/entries`), items =>
      items.filter(item => item.id === id || item.body.counterpartyId === id),
    ),
    useCallback(
      ({ pages }, items) => applyQueueToEntryPages(pages, items, id),
      [id],
    ),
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
