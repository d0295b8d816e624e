import { apiClient } from './client';
import { applyQueueToProducts } from './pending/products';
import { refreshAfterWrite } from './queryClient';
import { useQueryWithQueue, useReplicaQuery } from './queryHooks';
import { sortByRank, useSaleRankingsQuery } from './suggestions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The stock leaves out the queued record `excludedRecordId`, for the form that writes that record.
 * With `isRanked`, frequently sold products come first.
 * @returns {{ data?: Schemas['Product'][] }} All products, archived ones included.
 */
export function useProductsQuery({ excludedRecordId, isRanked } = {}) {
  const query = useQueryWithQueue(
    useReplicaQuery('/products', '/product-changes'),
    applyQueueToProducts,
    { excludedRecordId },
  );
  const rankedIds = useSaleRankingsQuery().data?.productIds;
  return isRanked && query.data
    ? { ...query, data: sortByRank(query.data, rankedIds) }
    : query;
}

/** @param {Schemas['ProductInput']} input */
export function createProduct(input, config) {
  return apiClient.post('/products', input, config);
}

/** @param {Schemas['ProductChanges']} changes */
export function updateProduct(id, changes) {
  return refreshAfterWrite(apiClient.patch(`/products/${id}`, changes));
}

/** @param {Schemas['PriceList']['prices']} prices */
export function updatePrices(prices, config) {
  return apiClient.patch('/product-prices', { prices }, config);
}

/** @returns {Promise<Schemas['Removal']>} */
export function removeProduct(id) {
  return refreshAfterWrite(apiClient.delete(`/products/${id}`));
}
