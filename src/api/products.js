import { apiClient } from './client';
import { applyQueueToProducts } from './pending/products';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery, useQueryWithQueue } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The stock leaves out the queued record `excludedRecordId`, for the form that writes that record.
 * @returns {{ data?: Schemas['Product'][] }} All products, archived ones included.
 */
export function useProductsQuery({ excludedRecordId } = {}) {
  return useQueryWithQueue(
    useCollectionQuery('/products'),
    applyQueueToProducts,
    { excludedRecordId },
  );
}

/** @param {Schemas['ProductInput']} input */
export function createProduct(input, config) {
  return apiClient.post('/products', input, config);
}

/** @param {Schemas['ProductChanges']} changes */
export function updateProduct(id, changes) {
  return refreshAfterWrite(apiClient.patch(`/products/${id}`, changes));
}

/** @returns {Promise<Schemas['Removal']>} */
export function removeProduct(id) {
  return refreshAfterWrite(apiClient.delete(`/products/${id}`));
}
