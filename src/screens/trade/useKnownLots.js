import { useConsignedLotsQuery } from '../../api/consignments';
import { useOrderProvenanceQuery } from '../../api/traceability';

/** Returns the open consigned lots, which are on the device, and then the lots of `order`, open or closed. */
export function useKnownLots(order) {
  const openLots = useConsignedLotsQuery().data ?? [];
  const orderLots = useOrderProvenanceQuery(order).data?.lots ?? [];
  return [...openLots, ...orderLots];
}
