import { useSessionStore } from '../store/session';
import { fetchAllPages, usePagedQuery, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['OrderProvenance'] }} A queued sale has no data. */
export function useOrderProvenanceQuery(order) {
  return useResourceQuery(`/orders/${order.id}/provenance`, {
    enabled: !order.queueItem,
  });
}

/** @returns {{ data?: Schemas['LotTrace'] }} */
export function useLotTraceQuery(lotId) {
  return useResourceQuery(`/lots/${lotId}/trace`);
}

/** @returns {{ data?: Schemas['LotBuyer'][], fetchAllBuyers: () => Promise<Schemas['LotBuyer'][]> }} */
export function useLotBuyersQuery(lotId) {
  const businessId = useSessionStore(state => state.businessId);
  const path = `/lots/${lotId}/buyers`;
  const query = usePagedQuery(path, {}, { refreshesFromStart: true });
  return {
    ...query,
    data: query.data?.pages.flatMap(page => page.items),
    // A cached page could leave a recent buyer out of a recall.
    fetchAllBuyers: () => fetchAllPages({ queryKey: [businessId, path] }),
  };
}
