import { useMemo } from 'react';
import { apiClient } from './client';
import { applyQueueToProducts } from './pending/products';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery, useQueryWithQueue } from './queryHooks';
import { sortByRank, useSaleRankingsQuery } from './suggestions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * The stock leaves out the queued record `excludedRecordId`, for the form that writes that record.
 * With `isRanked`, frequently sold products come first.
 * @returns {{ data?: Schemas['Product'][] }} All products, archived ones included.
 */
export function useProductsQuery({ excludedRecordId, isRanked } = {}) {
  const query = useCollectionQuery('/products');
  const rankedIds = useSaleRankingsQuery().data?.productIds;
  const data = useMemo(
    () =>
      isRanked && query.data ? sortByRank(query.data, rankedIds) : query.data,
    [query.data, rankedIds, isRanked],
  );
  return useQueryWithQueue({ ...query, data }, applyQueueToProducts, {
    excludedRecordId,
  });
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
