import { getCounterparty } from '../counterparties/service.js';
import { createNotification } from '../notifications/service.js';
import {
  listPaymentAllocations,
  listPaymentReservations,
} from '../payments/service.js';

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

/** The notification opens the payment's order, or its counterparty unless it has exactly one. */
export async function notifyAboutPayment(
  { transaction, payment },
  type,
  reason,
) {
  const [counterparty, allocations, reservations] = await Promise.all([
    getCounterparty(transaction, payment.counterpartyId),
    listPaymentAllocations(transaction, payment.id),
    listPaymentReservations(transaction, payment.id),
  ]);
  const targets = allocations.length > 0 ? allocations : reservations;
  await createNotification(transaction, {
    type,
    ...(targets.length === 1
      ? { recordType: 'order', recordId: targets[0].orderId }
      : { recordType: 'counterparty', recordId: counterparty.id }),
    capability: 'trade',
    params: {
      name: counterparty.name,
      amountCents: payment.amountCents,
      reason,
    },
  });
}
