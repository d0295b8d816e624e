import { useCallback } from 'react';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import {
  applyQueueToCategoryTotals,
  applyQueueToLedgerPages,
  applyQueueToStatementPages,
  listMatchingPendingEntries,
} from './pending/ledger';
import {
  usePagedQuery,
  useQueryWithQueue,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const QUEUE_ONLY_DATA = { pages: [] };

/**
 * `filter` must keep its identity between renders. `isPartial` means that the server's list has
 * never been fetched, so that `entries` holds only queued records.
 * @returns {{ isPartial: boolean, data?: { entries: Schemas['AccountEntry'][], totalCentsByDate: object } }}
 */
export function useLedgerQuery(filter) {
  const query = usePagedQuery('/ledger', filter);
  const pendingEntries = listMatchingPendingEntries(
    useQueueItems(isUnsynced),
    filter,
  );
  const isPartial = !query.data && query.isError && pendingEntries.length > 0;
  return useQueryWithQueue(
    { ...query, isPartial, data: isPartial ? QUEUE_ONLY_DATA : query.data },
    useCallback(
      ({ pages }, items) => applyQueueToLedgerPages(pages, items, filter),
      [filter],
    ),
  );
}

/** @returns {{ data?: Schemas['CategoryTotal'][] }} Largest first. */
export function useCategoryTotalsQuery({ startDate, endDate }) {
  return useQueryWithQueue(
    useResourceQuery('/ledger/totals', { params: { startDate, endDate } }),
    useCallback(
      (totals, items) =>
        applyQueueToCategoryTotals(totals.items, items, { startDate, endDate }),
      [startDate, endDate],
    ),
  );
}

/** @returns {{ data?: (Schemas['AccountEntry'] & { balanceCents: number })[] }} */
export function useAccountStatementQuery({ id, defaultMethod }) {
  return useQueryWithQueue(
    usePagedQuery(`/accounts/${id}/entries`),
    useCallback(
      ({ pages }, items) =>
        applyQueueToStatementPages(pages, items, { id, defaultMethod }),
      [id, defaultMethod],
    ),
  );
}
