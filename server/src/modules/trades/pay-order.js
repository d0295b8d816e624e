import { assertOrderAcceptsPayment } from '@dawnstall/domain/orders';
import { createIdempotently } from '../../db/transactions.js';
import { allocatePayment, getPayment } from '../payments/service.js';
import { getVerifiedOrder, reviseOrder } from './order-revisions.js';
import { postPayment } from './postings.js';

async function postOrderPayment(transaction, orderId, input) {
  const order = await getVerifiedOrder(transaction, orderId);
  if (order.isAltered) {
    // A new revision would sign the altered values, so the money stays a prepayment.
    return postPayment(transaction, order, input);
  }
  assertOrderAcceptsPayment(order, input.amountCents);
  const payment = {
    ...(await postPayment(transaction, order, input)),
    allocatedCents: input.amountCents,
  };
  await allocatePayment(transaction, payment, order.id);
  const paidCents = order.paidCents + payment.allocatedCents;
  await reviseOrder(
    transaction,
    { ...order, paidCents, payments: [...order.payments, payment] },
    'pay',
  );
  return payment;
}

export function payOrder(context, orderId, input) {
  return createIdempotently(context, {
    operation: 'payOrder',
    content: { ...input, orderId },
    create: transaction => postOrderPayment(transaction, orderId, input),
    load: getPayment,
  });
}
