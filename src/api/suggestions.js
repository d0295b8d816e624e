import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSessionStore } from '../store/session';
import { apiClient } from './client';
import { listPendingOrders } from './pending/orders';
import {
  createBusinessConfig,
  useQueryWithQueue,
  useResourceQuery,
} from './queryHooks';
import { shareResult } from './shareResult';

/** @typedef {import('./schema').components['schemas']} Schemas */

const NO_PRICES = { lastPrices: [] };

function calculateRankingsStaleTime({ state: { data, dataUpdatedAt } }) {
  return data ? Math.max(Date.parse(data.expiresAt) - dataUpdatedAt, 0) : 0;
}

/**
 * No write changes the rankings, so their key is outside the prefix that `refreshQueries` refetches.
 * @returns {{ data?: Schemas['SaleRankings'] }}
 */
export function useSaleRankingsQuery() {
  const businessId = useSessionStore(state => state.businessId);
  return useQuery({
    queryKey: ['saleRankings', businessId],
    queryFn: () =>
      apiClient.get('/sale-rankings', createBusinessConfig(businessId)),
    staleTime: calculateRankingsStaleTime,
  });
}

/** Returns the records of `rankedIds` in that order, followed by the other `records`. */
export const sortByRank = shareResult((records, rankedIds) => {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const rankedRecords = rankedIds
    .map(id => recordsById.get(id))
    .filter(Boolean);
  return [...new Set([...rankedRecords, ...records])];
});

/**
 * The rankings supply the price of a customer who has not been looked up since they were fetched.
 * @returns {Schemas['LastPrice'] | undefined}
 */
export function useLastPrice({ direction, counterpartyId, productId }) {
  const rankingsQuery = useSaleRankingsQuery();
  const pricesQuery = useResourceQuery('/last-prices', {
    params: { direction, counterpartyId },
    enabled: Boolean(counterpartyId),
  });
  const { data = NO_PRICES, dataUpdatedAt } =
    direction === 'sale' &&
    rankingsQuery.dataUpdatedAt > pricesQuery.dataUpdatedAt
      ? rankingsQuery
      : pricesQuery;
  const findPrice = useCallback(
    ({ lastPrices }, items) => {
      const pendingLines = listPendingOrders(items)
        .filter(
          order =>
            order.direction === direction &&
            order.counterpartyId === counterpartyId,
        )
        .flatMap(order => order.lines);
      return [
        ...lastPrices.filter(price => price.counterpartyId === counterpartyId),
        ...pendingLines,
      ].findLast(
        price => price.productId === productId && price.unitPriceCents > 0,
      );
    },
    [direction, counterpartyId, productId],
  );
  return useQueryWithQueue({ data, dataUpdatedAt }, findPrice).data;
}
