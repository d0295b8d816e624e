import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { useMemo } from 'react';
import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import {
  useCollectionQuery,
  usePagedQuery,
  useReplicaQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['CrateType'][] }} All crate types, archived ones included. */
export function useCrateTypesQuery() {
  return useCollectionQuery('/crate-types');
}

function addBalanceKeys(balance, direction) {
  return {
    ...balance,
    direction,
    id: [direction, balance.counterpartyId, balance.crateTypeId].join(),
  };
}

function listHolderBalances({ balances, ...counterparty }) {
  return balances.map(({ direction, ...balance }) =>
    addBalanceKeys(
      { ...balance, counterpartyId: counterparty.id, counterparty },
      direction,
    ),
  );
}

/** @returns {{ data?: Schemas['CrateBalance'][] }} Both directions, each with `direction` and `id`. */
export function useCrateBalancesQuery() {
  const query = useReplicaQuery('/crate-holders', '/crate-holder-changes');
  const data = useMemo(
    () => query.data?.flatMap(listHolderBalances),
    [query.data],
  );
  return { ...query, data };
}

function useDirectionBalancesQuery(direction, counterpartyId) {
  return useCollectionQuery('/crate-balances', {
    params: { direction, counterpartyId, limit: MAX_PAGE_SIZE },
  });
}

/** Reads one counterparty's items of `useCrateBalancesQuery`, without loading the others'. */
export function useCounterpartyCratesQuery(counterpartyId) {
  const query = useDirectionBalancesQuery('sale', counterpartyId);
  const purchaseBalances = useDirectionBalancesQuery(
    'purchase',
    counterpartyId,
  ).data;
  const data = useMemo(
    () =>
      query.data && [
        ...query.data.map(balance => addBalanceKeys(balance, 'sale')),
        ...(purchaseBalances ?? []).map(balance =>
          addBalanceKeys(balance, 'purchase'),
        ),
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
