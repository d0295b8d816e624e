import { getCounterparty } from '../counterparties/service.js';
import { createNotification } from '../notifications/service.js';

/** Notifies `transaction`'s business. `order.counterparty` is the other business as it knows it. */
export function notifyAboutOrder(transaction, type, order, reason) {
  return createNotification(transaction, {
    type,
    recordType: 'order',
    recordId: order.id,
    capability: 'trade',
    params: {
      name: order.counterparty.name,
      orderNumber: order.number,
      totalCents: order.totalCents,
      reason,
    },
  });
}

/** The notification opens the counterparty, because a payment can cover any number of orders. */
export async function notifyAboutPayment(
  { transaction, payment },
  type,
  reason,
) {
  const { id, name } = await getCounterparty(
    transaction,
    payment.counterpartyId,
  );
  await createNotification(transaction, {
    type,
    recordType: 'counterparty',
    recordId: id,
    capability: 'trade',
    params: { name, amountCents: Math.abs(payment.amountCents), reason },
  });
}
