import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAllowance } from '../support/corrections.js';
import {
  confirmOrder,
  createTradingPair,
  sendSale,
} from '../support/linked-trades.js';
import { postReversal } from '../support/repayments.js';
import { readSuccessBody } from '../support/requests.js';
import { getOrder, postPayment } from '../support/trades.js';

async function createPayment(seller, sale, amountCents) {
  const payment = { id: randomUUID(), amountCents };
  await readSuccessBody(postPayment(seller, sale, payment));
  return payment;
}

async function listAllocatedPaymentIds(business, order) {
  const { payments } = await getOrder(business, order.id);
  return payments
    .filter(payment => payment.allocatedCents > 0)
    .map(payment => payment.id);
}

test('releases the same payment in both ledgers after a reversal and a reallocation', async () => {
  const pair = await createTradingPair();
  const { seller, recipient } = pair;
  const sale = await sendSale(pair);
  const reversedPayment = await createPayment(seller, sale, 6000);
  const reallocatedPayment = await createPayment(seller, sale, 4000);
  await createAllowance(seller, sale, 4000);
  await readSuccessBody(postReversal(seller, reversedPayment));
  await createPayment(seller, sale, 3000);
  await readSuccessBody(confirmOrder(recipient, sale));
  await readSuccessBody(
    seller.post(`/payments/${reallocatedPayment.id}/allocations`, {
      id: randomUUID(),
      allocations: [{ orderId: sale.id, amountCents: 3000 }],
    }),
  );

  await createAllowance(seller, sale, 3000);

  expect([
    await listAllocatedPaymentIds(seller, sale),
    await listAllocatedPaymentIds(recipient, sale),
  ]).toEqual([[reallocatedPayment.id], [reallocatedPayment.id]]);
});
