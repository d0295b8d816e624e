import { useCapability } from '../store/session';
import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Reads `/reports/{name}`. `data` is the first page, with the `items` of every loaded page.
 * @returns {{ data?: Schemas['SalesReport'] | Schemas['LossReport'] | Schemas['ProfitReport'] | Schemas['PriceReport'] }}
 */
export function useReportQuery(name, params) {
  const query = usePagedQuery(`/reports/${name}`, params, {
    refreshesFromStart: true,
  });
  const pages = query.data?.pages;
  return {
    ...query,
    data: pages && { ...pages[0], items: pages.flatMap(page => page.items) },
  };
}

/** @returns {{ data?: Schemas['Budgets'] }} No data for a member who may not see it. */
export function useBudgetsQuery() {
  const enabled = useCapability('viewFinance');
  const query = useResourceQuery('/budgets', { enabled });
  return enabled ? query : { isError: true, error: { code: 'not_permitted' } };
}

/** @param {Schemas['BudgetChanges']} changes */
export function updateBudgets(changes) {
  return refreshAfterWrite(apiClient.patch('/budgets', changes));
}
