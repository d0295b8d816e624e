import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { uniqBy } from 'es-toolkit';
import { createIdempotently, readSnapshot } from '../../db/transactions.js';
import { NotFoundError } from '../../errors.js';
import { publishEvent } from '../../events.js';
import { createCounterparty } from '../counterparties/service.js';
import { mapDeposits } from '../crates/service.js';
import {
  findLink,
  findSellerContact,
  insertLink,
} from '../links/counterparty-queries.js';
import { updateOrderLink } from '../links/order-queries.js';
import { findMatchingProduct } from '../links/product-queries.js';
import { listUnlinkedCollections } from '../payments/service.js';
import { transferShipment } from '../traceability/shipments.js';
import { removePendingStock } from './cancel-order.js';
import { creditPurchaseLots } from './credit-stock.js';
import {
  assertOrderAwaitsConfirmation,
  getIncomingOrder,
  getReceivedOrderLink,
  runReceivedOrderTransaction,
} from './incoming-orders.js';
import { postOrder } from './issue-order.js';
import { attachLink } from './linked-transactions.js';
import { mapSaleLines } from './map-products.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { mirrorPayment } from './payment-mirror.js';
import { copyCreditNotes } from './post-credit-note.js';
import { findCorrectedPurchase, listReplaceablePurchases } from './queries.js';
import { getReplaceablePurchase, replacePurchase } from './replace-purchase.js';
import { notifyAboutOrder } from './trade-notifications.js';

/** Prefers the supplier of `typedOrder`, then a counterparty with the seller's phone, to a new one. */
async function resolveSellerCounterpartyId(
  transaction,
  sellerBusinessId,
  typedOrder,
) {
  if (
    typedOrder &&
    !typedOrder.counterparty.isWalkIn &&
    !(await findLink(transaction, typedOrder.counterpartyId))
  ) {
    return typedOrder.counterpartyId;
  }
  const { counterpartyId, name, phone } = await findSellerContact(
    transaction,
    sellerBusinessId,
  );
  return (
    counterpartyId ??
    (await createCounterparty(transaction, { id: randomUUID(), name, phone }))
      .id
  );
}

/** Returns both transactions with their link attached. The first confirmation creates it. */
export async function linkTransactions(
  transaction,
  sellerTransaction,
  orderLink,
  typedOrder,
) {
  const { sellerBusinessId, sellerCounterpartyId } = orderLink;
  if (!orderLink.recipientCounterpartyId) {
    await insertLink(transaction, {
      id: randomUUID(),
      counterpartyId: await resolveSellerCounterpartyId(
        transaction,
        sellerBusinessId,
        typedOrder,
      ),
      linkedBusinessId: sellerBusinessId,
      linkedCounterpartyId: sellerCounterpartyId,
    });
  }
  const sellerLink = await findLink(sellerTransaction, sellerCounterpartyId);
  const recipientLink = await findLink(
    transaction,
    sellerLink.linkedCounterpartyId,
  );
  return {
    recipient: attachLink(transaction, recipientLink, sellerTransaction),
    seller: attachLink(sellerTransaction, sellerLink, transaction),
  };
}

function markConfirmed(transaction, order) {
  publishEvent(transaction, 'order_confirmed', { orderId: order.id });
  return reviseOrder(
    transaction,
    { ...order, confirmedAt: transaction.now },
    'confirm',
  );
}

/** A collection that succeeds late is the buyer's money, even when `order` takes none of it. */
async function mirrorRemainingCollections(sellerTransaction, order) {
  for (const payment of await listUnlinkedCollections(
    sellerTransaction,
    order.id,
  )) {
    await mirrorPayment(sellerTransaction, payment, []);
  }
}

export async function mirrorSalePayments(sellerTransaction, sale) {
  for (const payment of [...sale.payments, ...sale.paymentAttempts]) {
    const amountCents = payment.reservedCents ?? payment.allocatedCents;
    // A payment that a credit released in full is the buyer's prepayment, so it is mirrored too.
    if (amountCents > 0 || payment.status === 'succeeded') {
      await mirrorPayment(sellerTransaction, payment, [
        { order: sale, amountCents },
      ]);
    }
  }
  await mirrorRemainingCollections(sellerTransaction, sale);
}

/** Mirrors the prepayments that corrections released from the unconfirmed predecessors of `sale`. */
async function mirrorReleasedPayments(sellerTransaction, sale) {
  const original =
    sale.replacesOrderId &&
    (await getVerifiedOrder(sellerTransaction, sale.replacesOrderId));
  if (
    original?.counterpartyId === sale.counterpartyId &&
    !original.confirmedAt &&
    !original.isAltered
  ) {
    for (const payment of original.payments) {
      if (payment.status === 'succeeded') {
        await mirrorPayment(sellerTransaction, payment, []);
      }
    }
    await mirrorRemainingCollections(sellerTransaction, original);
    await mirrorReleasedPayments(sellerTransaction, original);
  }
}

async function postConfirmation(
  transaction,
  sellerTransaction,
  orderLink,
  { id, replacesOrderId, productMappings },
) {
  const typedOrder =
    replacesOrderId &&
    (await getReplaceablePurchase(transaction, replacesOrderId));
  const { recipient, seller } = await linkTransactions(
    transaction,
    sellerTransaction,
    orderLink,
    typedOrder,
  );
  const sale = await markConfirmed(seller, await getVerifiedOrder(seller, id));
  const correctedPurchase = await findCorrectedPurchase(
    recipient,
    seller.businessId,
    sale,
  );
  const purchase = await postOrder(recipient, {
    id,
    direction: 'purchase',
    counterpartyId: recipient.lockedCounterpartyId,
    lines: await mapSaleLines(
      recipient,
      seller.businessId,
      sale.lines,
      productMappings,
    ),
    deposits: await mapDeposits(recipient, sale.deposits),
    discountCents: sale.discountCents,
    payments: [],
    occurredAt: sale.occurredAt,
    replacedOrder: correctedPurchase,
  });
  await markConfirmed(recipient, purchase);
  await updateOrderLink(seller, id, {
    status: 'confirmed',
    linkId: seller.linkedLedger.linkId,
  });
  if (sale.creditNotes.length > 0) {
    await creditPurchaseLots(
      recipient,
      await copyCreditNotes(recipient, sale, sale.creditNotes),
    );
  }
  await mirrorSalePayments(seller, sale);
  await mirrorReleasedPayments(seller, sale);
  if (correctedPurchase) {
    await removePendingStock(recipient, correctedPurchase.id);
  }
  if (typedOrder) {
    await replacePurchase(recipient, typedOrder, id);
    await transferShipment(recipient, typedOrder.id, id);
  }
  await notifyAboutOrder(seller, 'order_confirmed', sale);
  return getVerifiedOrder(recipient, id);
}

/** Returns the product that each line would map to, and the purchases that the order could replace. */
export function previewConfirmation(context, id) {
  return readSnapshot(context, async snapshot => {
    const orderLink = await getReceivedOrderLink(snapshot, id);
    const { sellerBusinessId } = orderLink;
    const [order, contact] = await Promise.all([
      getIncomingOrder(snapshot, id, orderLink),
      findSellerContact(snapshot, sellerBusinessId),
    ]);
    const products = await Promise.all(
      uniqBy(order.lines, line => line.productId).map(async line => ({
        sellerProductId: line.productId,
        sellerProductName: line.productName,
        product:
          (await findMatchingProduct(snapshot, sellerBusinessId, line)) ?? null,
      })),
    );
    const replaceableOrders = await listReplaceablePurchases(snapshot, {
      ...order,
      counterpartyId: order.counterpartyId ?? contact.counterpartyId,
    });
    return { products, replaceableOrders };
  });
}

async function assertNoLikelyDuplicate(transaction, id) {
  const { replaceableOrders } = await previewConfirmation(transaction, id);
  const duplicate = replaceableOrders.find(order => order.isLikely);
  if (duplicate) {
    throw new RuleError(
      'possible_duplicate',
      `order (${id}) may be the same delivery as order (${duplicate.id})`,
    );
  }
}

/** Posts the incoming order as a purchase with the same id. Confirming it again changes nothing. */
export function confirmOrder(
  context,
  id,
  { rejectsDuplicate, ...options } = {},
) {
  return runReceivedOrderTransaction(
    context,
    id,
    (transaction, sellerTransaction, orderLink) =>
      createIdempotently(transaction, {
        operation: 'confirmOrder',
        content: { id },
        async create() {
          assertOrderAwaitsConfirmation(id, orderLink);
          if (rejectsDuplicate) {
            await assertNoLikelyDuplicate(transaction, id);
          }
          return postConfirmation(transaction, sellerTransaction, orderLink, {
            ...options,
            id,
          });
        },
        load: getVerifiedOrder,
      }),
  );
}

/** Confirms each order in its own transaction. One that may be typed in already is skipped. */
export async function confirmOrders(context, orderIds) {
  const confirmedIds = [];
  const skipped = [];
  for (const orderId of new Set(orderIds)) {
    try {
      await confirmOrder(context, orderId, { rejectsDuplicate: true });
      confirmedIds.push(orderId);
    } catch (error) {
      if (!(error instanceof RuleError || error instanceof NotFoundError)) {
        throw error;
      }
      skipped.push({ orderId, code: error.code });
    }
  }
  return { confirmedIds, skipped };
}
