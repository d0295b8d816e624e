import { BUILT_IN_FINANCE_CATEGORIES } from '@dawnstall/domain/finance';
import { union } from 'es-toolkit';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import { apiClient } from './client';
import { createPendingFinanceEntry } from './pending/ledger';
import { refreshAfterWrite } from './queryClient';
import { useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['FinanceEntry'] }} An entry that is still queued has a `queueItem`. */
export function useFinanceEntryQuery(id) {
  const [queueItem] = useQueueItems(item => item.id === id);
  const query = useResourceQuery(`/finance-entries/${id}`, {
    enabled: !queueItem || !isUnsynced(queueItem),
  });
  return {
    ...query,
    data: query.data ?? (queueItem && createPendingFinanceEntry(queueItem)),
  };
}

/** Returns the built-in categories of `kind`, then the business's own. */
export function useFinanceCategories(kind) {
  const storedItems = useResourceQuery('/finance-categories').data?.items ?? [];
  const queueItems = useQueueItems(item => item.type === 'financeEntry');
  return union(
    BUILT_IN_FINANCE_CATEGORIES[kind],
    [...storedItems, ...queueItems.map(item => item.body)]
      .filter(item => item.kind === kind)
      .map(item => item.category),
  );
}

/** @param {Schemas['FinanceEntryInput']} input */
export function createFinanceEntry(input, config) {
  return apiClient.post('/finance-entries', input, config);
}

export function voidFinanceEntry(id) {
  return refreshAfterWrite(apiClient.post(`/finance-entries/${id}/void`));
}
