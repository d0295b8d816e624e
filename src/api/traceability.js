import { usePagedQuery, useResourceQuery } from './queryHooks';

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

function listPageItems({ data }) {
  return data?.pages.flatMap(page => page.items);
}

/** @returns {{ data?: Schemas['LotBuyer'][], fetchAllBuyers: () => Promise<Schemas['LotBuyer'][]> }} */
export function useLotBuyersQuery(lotId) {
  const query = usePagedQuery(`/lots/${lotId}/buyers`);

  /** Refetches first, because a cached page could leave a recent buyer out of a recall. */
  async function fetchAllBuyers() {
    let result = await query.refetch({ throwOnError: true });
    while (result.hasNextPage) {
      result = await query.fetchNextPage({ throwOnError: true });
    }
    return listPageItems(result);
  }

  return { ...query, data: listPageItems(query), fetchAllBuyers };
}
