import {
  assertNotSettlement,
  assertOrderCancellable,
  isReceivedOrder,
  isSharedOrder,
} from '@dawnstall/domain/orders';
import { canCancelOrder } from '@dawnstall/domain/permissions';
import { createRecordMetadata } from '../../business-time.js';
import { runBusinessTransaction } from '../../db/transactions.js';
import { ApiError } from '../../errors.js';
import { decreaseOutstandingCount } from '../crates/deposit-queries.js';
import {
  deletePendingStockRemoval,
  insertPendingStockRemoval,
} from '../links/order-queries.js';
import { startTrackingProducts } from '../products/tracking.js';
import { reverseDraws } from '../stock/service.js';
import { listConsignedLots, moveConsignedLines } from './consigned-lines.js';
import { creditPurchaseLots } from './credit-stock.js';
import { getLinkedLedger, runOrderTransaction } from './linked-transactions.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { postOrderEntry } from './postings.js';
import { voidPurchaseLots } from './purchase-stock.js';
import { withdrawSale } from './send-sale.js';
import { notifyAboutOrder } from './trade-notifications.js';

export async function reverseStock(transaction, order) {
  // A product that became off-inventory since the order would otherwise hide its new onHand.
  await startTrackingProducts(
    transaction,
    order.lines.filter(line => !line.offInventory),
  );
  const source = { ...createRecordMetadata(transaction), sourceId: order.id };
  await (order.direction === 'sale'
    ? reverseDraws(transaction, { ...source, kind: 'sale_cancellation' })
    : voidPurchaseLots(transaction, {
        ...source,
        kind: 'purchase_cancellation',
      }));
}

async function cancelInLedger(transaction, order, replacedByOrderId = null) {
  assertOrderCancellable(order);
  const cancelledOrder = await reviseOrder(
    transaction,
    { ...order, cancelledAt: transaction.now, replacedByOrderId },
    replacedByOrderId ? 'replace' : 'cancel',
  );
  postOrderEntry(transaction, order, {
    ...createRecordMetadata(transaction),
    kind: 'order_cancellation',
    amountCents: -order.totalCents,
  });
  moveConsignedLines(
    transaction,
    cancelledOrder,
    await listConsignedLots(transaction, order),
  );
  for (const deposit of order.deposits) {
    decreaseOutstandingCount(transaction, order.id, deposit);
  }
  return cancelledOrder;
}

/** The seller never moves the recipient's stock, so that is left to `removePendingStock`. */
async function cancelRecipientPurchase(transaction, id, replacedByOrderId) {
  const purchase = await cancelInLedger(
    transaction,
    await getVerifiedOrder(transaction, id),
    replacedByOrderId,
  );
  if (purchase.lines.some(line => !line.offInventory)) {
    await insertPendingStockRemoval(transaction, id);
  }
  if (!replacedByOrderId) {
    await notifyAboutOrder(transaction, 'order_cancelled', purchase);
  }
}

/**
 * Cancels an uncancelled order that `getVerifiedOrder` returned in this transaction, and moves no
 * owned stock. A shared order needs the transaction of `runOrderTransaction`. `replacement` is the
 * `{ id, counterpartyId }` of the order that corrects it, if any.
 */
export async function cancelInLedgers(transaction, order, replacement) {
  const cancelledOrder = await cancelInLedger(
    transaction,
    order,
    replacement?.id,
  );
  if (!isSharedOrder(order)) {
    return withdrawSale(transaction, cancelledOrder);
  }
  await cancelRecipientPurchase(
    getLinkedLedger(transaction, order.counterpartyId).transaction,
    order.id,
    replacement?.counterpartyId === order.counterpartyId
      ? replacement.id
      : null,
  );
  return cancelledOrder;
}

export async function postCancellation(transaction, order) {
  const cancelledOrder = await cancelInLedgers(transaction, order);
  await reverseStock(transaction, order);
  return cancelledOrder;
}

export function assertCancellationPermitted(transaction, order) {
  assertNotSettlement(order);
  if (isReceivedOrder(order) || !canCancelOrder(transaction, order)) {
    throw new ApiError(
      403,
      'not_permitted',
      `user (${transaction.userId}) may not cancel order (${order.id})`,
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

/** Removes the goods of a purchase that its seller cancelled or took back, once. Returns the order. */
export function removePendingStock(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const order = await getVerifiedOrder(transaction, id);
    assertNotSettlement(order);
    if (await deletePendingStockRemoval(transaction, id)) {
      await (order.cancelledAt
        ? reverseStock(transaction, order)
        : creditPurchaseLots(transaction, order));
    }
    return { ...order, needsStockRemoval: false };
  });
}
