import { useCallback } from 'react';

import {
  applyQueueToCategoryTotals,
  applyQueueToLedgerPages,
  applyQueueToStatementPages,
  listMatchingPendingEntries,
} from './pending/ledger';
import {
  usePagedQuery,
  useQueryWithQueue,
  useQueueFallback,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * `filter` must keep its identity between renders. `isPartial` means that the server's list has
 * never been fetched, so that `entries` holds only queued records.
 * @returns {{ isPartial: boolean, data?: { entries: Schemas['AccountEntry'][], totalCentsByDate: object } }}
 */
export function useLedgerQuery(filter) {
  return useQueryWithQueue(
    useQueueFallback(usePagedQuery('/ledger', filter), items =>
      listMatchingPendingEntries(items, filter),
    ),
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
    usePagedQuery(`/accounts/${id}/entries`, {}, { refreshesFromStart: true }),
    useCallback(
      ({ pages }, items) =>
        applyQueueToStatementPages(pages, items, { id, defaultMethod }),
      [id, defaultMethod],
    ),
  );
}
