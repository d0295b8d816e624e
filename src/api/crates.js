import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { useMemo } from 'react';
import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery, usePagedQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['CrateType'][] }} All crate types, archived ones included. */
export function useCrateTypesQuery() {
  return useCollectionQuery('/crate-types');
}

function useDirectionBalancesQuery(direction, counterpartyId) {
  return useCollectionQuery('/crate-balances', {
    params: { direction, counterpartyId, limit: MAX_PAGE_SIZE },
  });
}

function addBalanceKeys(balances, direction) {
  return balances.map(balance => ({
    ...balance,
    direction,
    id: [direction, balance.counterpartyId, balance.crateTypeId].join(),
  }));
}

/** @returns {{ data?: Schemas['CrateBalance'][] }} Both directions, each with `direction` and `id`. */
export function useCrateBalancesQuery({ counterpartyId } = {}) {
  const query = useDirectionBalancesQuery('sale', counterpartyId);
  const purchaseBalances = useDirectionBalancesQuery(
    'purchase',
    counterpartyId,
  ).data;
  const data = useMemo(
    () =>
      query.data && [
        ...addBalanceKeys(query.data, 'sale'),
        ...addBalanceKeys(purchaseBalances ?? [], 'purchase'),
      ],
    [query.data, purchaseBalances],
  );
  return { ...query, data };
}

/** @returns {{ data?: { pages: { items: Schemas['CrateMovement'][] }[] } }} */
export function useCrateMovementsQuery() {
  return usePagedQuery('/crate-movements');
}

/** @param {Schemas['CrateTypeInput']} input */
export function createCrateType(input) {
  return refreshAfterWrite(apiClient.post('/crate-types', input));
}

/** @param {Schemas['CrateTypeChanges']} changes */
export function updateCrateType(id, changes) {
  return refreshAfterWrite(apiClient.patch(`/crate-types/${id}`, changes));
}

/** @returns {Promise<Schemas['Removal']>} */
export function removeCrateType(id) {
  return refreshAfterWrite(apiClient.delete(`/crate-types/${id}`));
}

/** @param {Schemas['CrateReturnInput']} input */
export function createCrateReturn(input) {
  return refreshAfterWrite(apiClient.post('/crate-returns', input));
}
