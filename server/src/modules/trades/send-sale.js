// An unconfirmed sale changes nothing in the recipient's ledger, so only the seller's lock is held.
import { getBusinessDate } from '../../business-time.js';
import { markBusinessChanged, publishEvent } from '../../events.js';
import { findRecipient } from '../links/counterparty-queries.js';
import { insertOrderLink, updateOrderLink } from '../links/order-queries.js';
import { notifyAboutOrder } from './trade-notifications.js';

/** Offers the stored sale to its counterparty's business, if any. Returns it with its `link`. */
export async function sendSale(transaction, sale, replacedOrder) {
  const recipient = await findRecipient(transaction, sale.counterpartyId);
  const link =
    recipient &&
    (await insertOrderLink(transaction, sale, {
      recipientBusinessId: recipient.id,
      businessDate: getBusinessDate(recipient, sale.occurredAt),
    }));
  if (!link) {
    return sale;
  }
  const recipientContext = { ...transaction, businessId: recipient.id };
  publishEvent(recipientContext, 'order_issued', { orderId: sale.id });
  const type =
    replacedOrder?.counterpartyId === sale.counterpartyId && replacedOrder.link
      ? 'order_corrected'
      : 'order_received';
  await notifyAboutOrder(recipientContext, type, {
    ...sale,
    counterparty: { name: recipient.sellerName },
  });
  return { ...sale, link };
}

/** Ends the offer of a cancelled order. Returns the order with its `link`. */
export async function withdrawSale(transaction, order) {
  const changes = { status: 'withdrawn', disputeReason: null };
  const orderLink = await updateOrderLink(transaction, order.id, changes);
  if (orderLink) {
    markBusinessChanged({
      ...transaction,
      businessId: orderLink.recipientBusinessId,
    });
  }
  return { ...order, link: order.link && { ...order.link, ...changes } };
}
