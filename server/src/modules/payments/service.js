import { requireRecord } from '../../errors.js';
import { findPaymentById, insertAllocation } from './queries.js';

export { insertPayment, listOrderPayments } from './queries.js';

export async function getPayment(context, id) {
  return requireRecord(await findPaymentById(context, id), 'payment', id);
}

/** Applies `payment.allocatedCents` to the order. */
export function allocatePayment(transaction, payment, orderId) {
  return insertAllocation(transaction, {
    paymentId: payment.id,
    orderId,
    amountCents: payment.allocatedCents,
  });
}
