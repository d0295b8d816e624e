import { useCallback } from 'react';
import { listPendingOrders } from './pending/orders';
import { useQueryWithQueue, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const NO_PRICES = { lastPrices: [] };

/** A static query is exempt from the refetch that follows each write. */
function getRankingsStaleTime({ state: { data } }) {
  return data && Date.now() < Date.parse(data.expiresAt) ? 'static' : 0;
}

/** @returns {{ data?: Schemas['SaleRankings'] }} */
export function useSaleRankingsQuery() {
  return useResourceQuery('/sale-rankings', {
    staleTime: getRankingsStaleTime,
  });
}

/** Returns the records of `rankedIds` in that order, followed by the other `records`. */
export function sortByRank(records, rankedIds = []) {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const rankedRecords = rankedIds
    .map(id => recordsById.get(id))
    .filter(Boolean);
  return [...new Set([...rankedRecords, ...records])];
}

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
