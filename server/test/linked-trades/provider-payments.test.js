import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runCounterpartyTransaction } from '../../src/modules/trades/linked-transactions.js';
import {
  failPayment,
  settlePayment,
} from '../../src/modules/trades/payment-status.js';
import { postPayment } from '../../src/modules/trades/post-payment.js';
import { createOwnerContext } from '../support/contexts.js';
import { createReplacement } from '../support/corrections.js';
import {
  confirmOrder,
  createLinkedPair,
  createTradingPair,
  getPairBalances,
  postCounterpartyPayment,
  sendSale,
} from '../support/linked-trades.js';
import { getOrder } from '../support/trades.js';

function runAsSeller({ seller, counterparty }, callback) {
  return runCounterpartyTransaction(
    createOwnerContext(seller),
    counterparty.id,
    callback,
  );
}

function createPendingPayment(pair, orderId) {
  return runAsSeller(pair, transaction =>
    postPayment(transaction, {
      id: randomUUID(),
      counterpartyId: pair.counterparty.id,
      side: 'receivable',
      amountCents: 10000,
      method: 'bank',
      providerRef: randomUUID(),
      allocations: [{ orderId }],
    }),
  );
}

test('keeps the excess of a late success as a prepayment in both ledgers', async () => {
  const pair = await createLinkedPair();
  const { id } = await createPendingPayment(pair, pair.order.id);
  await runAsSeller(pair, transaction => failPayment(transaction, id));
  await postCounterpartyPayment(pair.seller, pair.counterparty.id, {
    amountCents: 7000,
  });

  const payment = await runAsSeller(pair, transaction =>
    settlePayment(transaction, id),
  );

  expect(payment).toMatchObject({ status: 'succeeded', allocatedCents: 3000 });
  expect(await getPairBalances(pair)).toEqual([-7000, 7000]);
});

test('mirrors a payment that was pending when its order was confirmed', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);
  const { id } = await createPendingPayment(pair, sale.id);
  await confirmOrder(pair.recipient, sale);

  await runAsSeller(pair, transaction => settlePayment(transaction, id));

  expect(await getOrder(pair.recipient, sale.id)).toMatchObject({
    status: 'paid',
    payments: [{ providerRef: null }],
  });
});

async function sendSaleWithFailedPayment() {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);
  const { id } = await createPendingPayment(pair, sale.id);
  await runAsSeller(pair, transaction => failPayment(transaction, id));
  return {
    ...pair,
    sale,
    settleLate: () =>
      runAsSeller(pair, transaction => settlePayment(transaction, id)),
  };
}

test('mirrors a late success that found its unconfirmed order paid', async () => {
  const { sale, settleLate, ...pair } = await sendSaleWithFailedPayment();
  await postCounterpartyPayment(pair.seller, pair.counterparty.id, {
    amountCents: 10000,
  });
  await settleLate();

  const { body: order } = await confirmOrder(pair.recipient, sale);

  expect(await getPairBalances({ ...pair, order })).toEqual([-10000, 10000]);
});

test('mirrors a late success for an order that was corrected before confirmation', async () => {
  const { sale, settleLate, ...pair } = await sendSaleWithFailedPayment();
  const { body: order } = await confirmOrder(
    pair.recipient,
    await createReplacement(pair.seller, sale, { line: { qty: '12' } }),
  );

  await settleLate();

  expect(await getPairBalances({ ...pair, order })).toEqual([2000, -2000]);
});
