import { useCallback } from 'react';
import { isUnsynced, useQueueItems } from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { useCounterpartiesQuery } from './counterparties';
import { applyDrawsToBuyers, applyDrawsToTrace } from './pending/traceability';
import {
  fetchAllPages,
  usePagedQuery,
  useQueryWithQueue,
  useResourceQuery,
} from './queryHooks';
import { useListLotDraws } from './stock';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['OrderProvenance'] }} A queued sale has no data. */
export function useOrderProvenanceQuery(order) {
  return useResourceQuery(`/orders/${order.id}/provenance`, {
    enabled: !order.queueItem,
  });
}

/**
 * A consigned `lot` has its `consignmentId`, and its `consignment` from `useConsignmentQuery`.
 * @returns {{ data?: Schemas['LotTrace'] }} Only `buyerCount` leaves out the queued records.
 */
export function useLotTraceQuery(lot) {
  const { id, consignment } = lot;
  const listDraws = useListLotDraws(lot);
  return useQueryWithQueue(
    useResourceQuery(`/lots/${id}/trace`),
    useCallback(
      (trace, items) =>
        applyDrawsToTrace(trace, listDraws(items), { id, consignment }),
      [listDraws, id, consignment],
    ),
  );
}

/** @returns {{ data?: Schemas['LotBuyer'][], fetchAllBuyers: () => Promise<Schemas['LotBuyer'][]> }} */
export function useLotBuyersQuery(lot) {
  const businessId = useSessionStore(state => state.businessId);
  const counterparties = useCounterpartiesQuery().data;
  const unsyncedItems = useQueueItems(isUnsynced);
  const listDraws = useListLotDraws(lot);
  const path = `/lots/${lot.id}/buyers`;
  const applyQueueToPages = useCallback(
    ({ pages }, items) =>
      applyDrawsToBuyers(
        pages.flatMap(page => page.items),
        listDraws(items),
        counterparties,
      ),
    [listDraws, counterparties],
  );
  const query = useQueryWithQueue(
    usePagedQuery(path, {}, { refreshesFromStart: true }),
    applyQueueToPages,
  );

  /** A cached page could leave a recent buyer out of a recall. */
  async function fetchAllBuyers() {
    const items = await fetchAllPages({ queryKey: [businessId, path] });
    return applyQueueToPages({ pages: [{ items }] }, unsyncedItems);
  }

  return { ...query, fetchAllBuyers };
}
