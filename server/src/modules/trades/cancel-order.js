import {
  assertOrderCancellable,
  isReceivedOrder,
  isSharedOrder,
} from '@dawnstall/domain/orders';
import { canCancelOrder } from '@dawnstall/domain/permissions';
import { createRecordMetadata } from '../../business-time.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import { ApiError } from '../../errors.js';
import {
  deletePendingStockRemoval,
  insertPendingStockRemoval,
} from '../links/order-queries.js';
import { startTrackingProducts } from '../products/tracking.js';
import { reverseDraws } from '../stock/service.js';
import { getLinkedLedger, runOrderTransaction } from './linked-transactions.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { postOrderEntry } from './postings.js';
import { voidPurchaseLots } from './purchase-stock.js';
import { withdrawSale } from './send-sale.js';
import { notifyAboutOrder } from './trade-notifications.js';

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

async function cancelInLedger(transaction, order) {
  assertOrderCancellable(order);
  await postOrderEntry(transaction, order, {
    ...createRecordMetadata(transaction),
    kind: 'order_cancellation',
    amountCents: -order.totalCents,
  });
  return reviseOrder(
    transaction,
    { ...order, cancelledAt: transaction.now },
    'cancel',
  );
}

/** The seller never moves the recipient's stock, so that is left to `removeCancelledStock`. */
async function cancelRecipientPurchase(transaction, id) {
  const purchase = await cancelInLedger(
    transaction,
    await getVerifiedOrder(transaction, id),
  );
  if (purchase.lines.some(line => !line.offInventory)) {
    await insertPendingStockRemoval(transaction, id);
  }
  await notifyAboutOrder(transaction, 'order_cancelled', purchase);
}

/**
 * Cancels an uncancelled order that `getVerifiedOrder` returned in this transaction. A shared order
 * needs the transaction of `runOrderTransaction`.
 */
export async function postCancellation(transaction, order) {
  const cancelledOrder = await cancelInLedger(transaction, order);
  await reverseStock(transaction, order, createRecordMetadata(transaction));
  if (!isSharedOrder(order)) {
    return withdrawSale(transaction, cancelledOrder);
  }
  const ledger = getLinkedLedger(transaction, order.counterpartyId);
  await cancelRecipientPurchase(ledger.transaction, order.id);
  return cancelledOrder;
}

export function assertCancellationPermitted(transaction, order) {
  if (isReceivedOrder(order) || !canCancelOrder(transaction, order)) {
    throw new ApiError(
      403,
      'not_permitted',
      `order (${order.id}) was issued by another member or business`,
    );
  }
}

/** Reverses the order's stock movements and balance. Cancelling it again changes nothing. */
export function cancelOrder(context, id) {
  return runOrderTransaction(context, id, async transaction => {
    const order = await getVerifiedOrder(transaction, id);
    assertCancellationPermitted(transaction, order);
    return order.cancelledAt ? order : postCancellation(transaction, order);
  });
}

/** Removes the lots of a purchase that its seller cancelled, once. */
export function removeCancelledStock(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const order = await getVerifiedOrder(transaction, id);
    if (await deletePendingStockRemoval(transaction, id)) {
      await reverseStock(transaction, order, createRecordMetadata(transaction));
    }
    return { ...order, needsStockRemoval: false };
  });
}
