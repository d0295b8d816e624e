import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { useCallback } from 'react';
import { apiClient } from './client';
import { listMatchingPendingOrders } from './pending/orders';
import {
  createBusinessConfig,
  usePagedQuery,
  useQueryWithQueue,
  useResourceQuery,
} from './queryHooks';

/**
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {object} StatementRequest
 * @property {string} counterpartyId
 * @property {'receivable' | 'payable' | 'seller'} ledger A side of this business's ledger, or the linked seller's.
 * @property {{ startDate: string, endDate: string }} period
 * @typedef {Schemas['StatementSummary'] & {
 *   entries: Schemas['StatementEntry'][], nextCursor: string | null, unsyncedSaleCount: number,
 * }} Statement
 */

const PAGE_SIZE = 100;

function getEndpoint({ counterpartyId, ledger, period }) {
  return ledger === 'seller'
    ? {
        path: `/counterparties/${counterpartyId}/link/statement`,
        params: period,
      }
    : {
        path: `/counterparties/${counterpartyId}/statement`,
        params: { ...period, side: ledger },
      };
}

function joinPages(pages, queuedSales) {
  const { summary } = pages[0];
  const entries = pages.flatMap(page => page.items);
  const storedIds = new Set(entries.map(entry => entry.sourceId));
  return {
    ...summary,
    entries,
    nextCursor: pages.at(-1).nextCursor,
    // A queued sale from before the period is missing from the brought-forward balance.
    unsyncedSaleCount: queuedSales.filter(
      ({ id, businessDate }) =>
        businessDate <= summary.endDate && !storedIds.has(id),
    ).length,
  };
}

/**
 * @param {StatementRequest} request
 * @returns {{ data?: Statement }}
 */
export function useStatementQuery(request) {
  const { counterpartyId, ledger } = request;
  const { path, params } = getEndpoint(request);
  return useQueryWithQueue(
    usePagedQuery(
      path,
      { ...params, limit: PAGE_SIZE },
      { refreshesFromStart: true },
    ),
    useCallback(
      ({ pages }, items) =>
        joinPages(
          pages,
          ledger === 'receivable'
            ? listMatchingPendingOrders(items, { counterpartyId })
            : [],
        ),
      [counterpartyId, ledger],
    ),
  );
}

/** @returns {Promise<Schemas['StatementEntry'][]>} The loaded entries of `statement`, and the rest. */
export async function fetchAllStatementEntries(businessId, request, statement) {
  const { path, params } = getEndpoint(request);
  const entries = [...statement.entries];
  let cursor = statement.nextCursor;
  while (cursor) {
    const page = await apiClient.get(
      path,
      createBusinessConfig(businessId, {
        ...params,
        limit: MAX_PAGE_SIZE,
        cursor,
      }),
    );
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  return entries;
}

/** @returns {{ data?: Schemas['Reconciliation'] }} */
export function useReconciliationQuery(counterpartyId) {
  return useResourceQuery(
    `/counterparties/${counterpartyId}/link/reconciliation`,
  );
}
