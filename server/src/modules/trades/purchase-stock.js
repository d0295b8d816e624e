import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import {
  linkLotsToOrder,
  listReceivedLots,
  postReceipt,
  voidLots,
} from '../stock/receipts.js';
import { transferShipment } from '../traceability/shipments.js';

/** Creates one lot for each stocked line of the stored purchase, at its cost after discount. */
export async function receivePurchaseLines(transaction, order, productsById) {
  const lines = order.lines.flatMap((line, lineIndex) => {
    if (line.offInventory) {
      return [];
    }
    const { unit } = productsById.get(line.productId);
    return {
      lineIndex,
      productId: line.productId,
      qty: serializeQty(convertQty(parseQty(line.qty), line.unit, unit)),
      costCents: line.lineCents - line.discountCents,
      origin: line.origin,
    };
  });
  const lotIds = await postReceipt(transaction, order, lines);
  await linkLotsToOrder(transaction, lotIds, order);
  if (order.replacesOrderId) {
    await transferShipment(transaction, order.replacesOrderId, order.id);
  }
}

/** Voids the lots of the purchase `source.sourceId`. */
export async function voidPurchaseLots(transaction, source) {
  const lots = await listReceivedLots(transaction, source.sourceId);
  await voidLots(transaction, lots, source);
}
