import { useCallback } from 'react';
import { useQueueItems } from '../store/offlineQueue';
import { apiClient } from './client';
import { applyQueueToCounterparties } from './pending/counterparties';
import { applyQueueToEntryPages } from './pending/counterpartyEntries';
import { refreshAfterWrite } from './queryClient';
import {
  usePagedQuery,
  useQueryWithQueue,
  useReplicaQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const NO_PAGES = { pages: [] };

/** @returns {{ data?: Schemas['Counterparty'][] }} All counterparties, archived ones included. */
export function useCounterpartiesQuery() {
  return useQueryWithQueue(
    useReplicaQuery('/counterparties', '/counterparty-changes'),
    applyQueueToCounterparties,
  );
}

/** @returns {{ data?: Schemas['CounterpartyEntry'][] }} Newest first, queued sales included. */
export function useCounterpartyEntriesQuery(id) {
  const query = usePagedQuery(`/counterparties/${id}/entries`);
  const queueItems = useQueueItems(
    item => item.id === id || item.body.counterpartyId === id,
  );
  // Queued records are listed even when the server's history cannot be fetched.
  const isQueueOnly = query.isError && !query.data && queueItems.length > 0;
  return useQueryWithQueue(
    isQueueOnly ? { ...query, data: NO_PAGES } : query,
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
