import { useCapability } from '../store/session';
import { apiClient } from './client';
import { applyQueueToAccounts } from './pending/accounts';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery, useQueryWithQueue } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The balances omit the queue item `excludedRecordId`, for the form that is editing it.
 * @returns {{ data?: Schemas['Account'][] }} A clerk gets no data.
 */
export function useAccountsQuery({ excludedRecordId } = {}) {
  const canViewFinance = useCapability('viewFinance');
  const query = useCollectionQuery('/accounts', { enabled: canViewFinance });
  return {
    ...useQueryWithQueue(query, applyQueueToAccounts, { excludedRecordId }),
    isForbidden: !canViewFinance,
  };
}

/** @param {Schemas['AccountInput']} input */
export function createAccount(input) {
  return refreshAfterWrite(apiClient.post('/accounts', input));
}

/** @param {Schemas['AccountChanges']} changes */
export function updateAccount(id, changes) {
  return refreshAfterWrite(apiClient.patch(`/accounts/${id}`, changes));
}

/** @returns {Promise<Schemas['Removal']>} */
export function removeAccount(id) {
  return refreshAfterWrite(apiClient.delete(`/accounts/${id}`));
}
