import { assertOrderCancellable } from '@dawnstall/domain/orders';
import { canCancelOrder } from '@dawnstall/domain/permissions';
import { createRecordMetadata } from '../../business-time.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import { ApiError } from '../../errors.js';
import { startTrackingProducts } from '../products/tracking.js';
import { reverseDraws } from '../stock/service.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { postOrderEntry } from './postings.js';
import { voidPurchaseLots } from './purchase-stock.js';

async function reverseStock(transaction, order, metadata) {
  // A product that became off-inventory since the order would otherwise hide its new onHand.
  await startTrackingProducts(
    transaction,
    order.lines.filter(line => !line.offInventory),
  );
  const source = { ...metadata, sourceId: order.id };
  await (order.direction === 'sale'
    ? reverseDraws(transaction, { ...source, kind: 'sale_cancellation' })
    : voidPurchaseLots(transaction, {
        ...source,
        kind: 'purchase_cancellation',
      }));
}

/** Cancels an uncancelled order that `getVerifiedOrder` returned in this transaction. */
export async function postCancellation(transaction, order) {
  assertOrderCancellable(order);
  const cancelledOrder = await reviseOrder(
    transaction,
    { ...order, cancelledAt: transaction.now },
    'cancel',
  );
  const metadata = createRecordMetadata(transaction);
  await reverseStock(transaction, order, metadata);
  await postOrderEntry(transaction, order, {
    ...metadata,
    kind: 'order_cancellation',
    amountCents: -order.totalCents,
  });
  return cancelledOrder;
}

/** Reverses the order's stock movements and balance. Cancelling it again changes nothing. */
export function cancelOrder(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const order = await getVerifiedOrder(transaction, id);
    if (!canCancelOrder(transaction, order)) {
      throw new ApiError(
        403,
        'not_permitted',
        `order (${id}) was issued by another member`,
      );
    }
    return order.cancelledAt ? order : postCancellation(transaction, order);
  });
}
