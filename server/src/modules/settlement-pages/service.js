import { readSnapshot } from '../../db/transactions.js';
import { findConsignment } from '../consignments/queries.js';
import { readPublicRecord } from '../receipts/service.js';

function deriveStatus(liveOrder, consignment) {
  if (!liveOrder || liveOrder.isAltered) {
    return 'altered';
  }
  return consignment.settlements.at(-1).id === liveOrder.id
    ? 'verified'
    : 'supplemented';
}

/**
 * Returns `{ status, order, business, earlierHashes, consignment }`, or null when the stall has no
 * such settlement. `order` is the signed record, never the live rows.
 */
export function findPublicSettlement(
  context,
  { businessId, orderId, accessKey },
) {
  return readSnapshot({ ...context, businessId }, async snapshot => {
    const {
      liveOrder,
      signedRecord: order,
      ...page
    } = await readPublicRecord(snapshot, 'settlement', orderId);
    const settlement = (order ?? liveOrder)?.settlement;
    if (
      settlement?.accessKey !== accessKey ||
      settlement.consigneeBusinessId !== businessId
    ) {
      return null;
    }
    if (!order) {
      return { status: 'unsigned' };
    }
    const consignment = await findConsignment(
      snapshot,
      settlement.consignmentId,
    );
    return {
      status: deriveStatus(liveOrder, consignment),
      order,
      ...page,
      consignment:
        consignment?.consignorId === order.counterpartyId ? consignment : {},
    };
  });
}
