import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['CrateType'][] }} All crate types, archived ones included. */
export function useCrateTypesQuery() {
  return useCollectionQuery('/crate-types');
}

/** @returns {{ data?: Schemas['CrateBalance'][] }} */
export function useCrateBalancesQuery() {
  return useCollectionQuery('/crate-balances');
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
