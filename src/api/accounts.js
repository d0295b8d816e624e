import { useCapability } from '../store/session';
import { applyQueueToAccounts } from './pending/accounts';
import { useCollectionQuery, useQueryWithQueue } from './queryHooks';

/** @returns {{ data?: import('./schema').components['schemas']['Account'][] }} */
export function useAccountsQuery() {
  const query = useCollectionQuery('/accounts', {
    enabled: useCapability('viewFinance'),
  });
  return useQueryWithQueue(query, applyQueueToAccounts);
}
