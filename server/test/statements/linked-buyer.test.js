import { expect, test } from 'vitest';
import {
  confirmOrder,
  createLinkedPair,
  createTradingPair,
  sendSale,
} from '../support/linked-trades.js';
import { readSuccessBody } from '../support/requests.js';
import { createSale, postPayment } from '../support/trades.js';
import { buildStatementQuery } from './fixtures.js';

function requestSellerStatement({ recipient, order }, params) {
  return recipient.get(
    `/counterparties/${order.counterpartyId}/link/statement?${buildStatementQuery(params)}`,
  );
}

function getReconciliation({ recipient, order }) {
  return readSuccessBody(
    recipient.get(
      `/counterparties/${order.counterpartyId}/link/reconciliation`,
    ),
  );
}

function createTypedPurchase({ recipient, order }, options) {
  return createSale(recipient, {
    direction: 'purchase',
    counterparty: { id: order.counterpartyId },
    ...options,
  });
}

test("shows the buyer the seller's entries, unconfirmed orders included", async () => {
  const pair = await createLinkedPair();
  await sendSale(pair, { qty: '3' });

  const { body } = await requestSellerStatement(pair);

  expect(body).toMatchObject({
    summary: { issuer: { name: 'Hillside Farm' }, closingCents: 13000 },
    items: [{ linkStatus: 'confirmed' }, { linkStatus: 'pending' }],
  });
});

test("omits the seller's accounts, members and costs", async () => {
  const pair = await createLinkedPair();
  await postPayment(pair.seller, pair.order, { amountCents: 100 });

  const { body } = await requestSellerStatement(pair);

  expect(body.items).toHaveLength(2);
  expect(JSON.stringify(body)).not.toMatch(/account|cost|createdBy|lotId/i);
});

test('hides the name under which the seller files the buyer', async () => {
  const pair = await createLinkedPair();
  await pair.seller.patch(`/counterparties/${pair.counterparty.id}`, {
    name: 'Slow payer',
  });

  const { body } = await requestSellerStatement(pair);

  expect(body.summary.counterpartyName).toBe('Golden Wok');
});

test("ignores a request for the seller's payable side", async () => {
  const pair = await createLinkedPair();
  await sendSale(pair, { direction: 'purchase' });

  const { body } = await requestSellerStatement(pair, { side: 'payable' });

  expect(body.items).toMatchObject([{ side: 'receivable' }]);
});

test('ends access when the seller unlinks', async () => {
  const pair = await createLinkedPair();
  await readSuccessBody(
    pair.seller.delete(`/counterparties/${pair.counterparty.id}/link`),
  );

  const { status } = await requestSellerStatement(pair);

  expect(status).toBe(404);
});

test('finds no difference when every record is mirrored', async () => {
  const pair = await createLinkedPair();
  await postPayment(pair.seller, pair.order, { amountCents: 4000 });

  expect(await getReconciliation(pair)).toEqual({
    sellerCents: 6000,
    ownCents: 6000,
    differences: [],
  });
});

test('explains a difference by an unconfirmed order, net of its payment', async () => {
  const pair = await createLinkedPair();
  await sendSale(pair, { payments: [{ amountCents: 2500, method: 'cash' }] });

  expect(await getReconciliation(pair)).toEqual({
    sellerCents: 17500,
    ownCents: 10000,
    differences: [
      { reason: 'unconfirmed_orders', recordCount: 1, amountCents: 7500 },
    ],
  });
});

test('explains a difference by a disputed order', async () => {
  const pair = await createLinkedPair();
  const sale = await sendSale(pair);
  await pair.recipient.post(`/orders/${sale.id}/dispute`, {
    reason: 'Short weight',
  });

  const { differences } = await getReconciliation(pair);

  expect(differences).toEqual([
    { reason: 'disputed_orders', recordCount: 1, amountCents: 10000 },
  ]);
});

test('explains a difference by records that only the buyer has', async () => {
  const pair = await createLinkedPair();
  await createTypedPurchase(pair, {
    payments: [{ amountCents: 50, method: 'cash' }],
  });

  const { differences } = await getReconciliation(pair);

  expect(differences).toEqual([
    { reason: 'own_orders', recordCount: 1, amountCents: -200 },
    { reason: 'own_payments', recordCount: 1, amountCents: 50 },
  ]);
});

test('explains a difference by a sale that was never sent', async () => {
  const pair = await createTradingPair();
  const counterpartyPath = `/counterparties/${pair.counterparty.id}`;
  await pair.seller.patch(counterpartyPath, { phone: null });
  await sendSale(pair, { qty: '4' });
  await pair.seller.patch(counterpartyPath, { phone: pair.counterparty.phone });
  const { body: order } = await confirmOrder(
    pair.recipient,
    await sendSale(pair),
  );

  const { differences } = await getReconciliation({ ...pair, order });

  expect(differences).toEqual([
    { reason: 'seller_orders', recordCount: 1, amountCents: 4000 },
  ]);
});

test('leaves a difference from over 90 days ago as the remainder', async () => {
  const pair = await createLinkedPair();
  await createTypedPurchase(pair, { occurredAt: '2026-09-01T00:00:00Z' });

  const { differences } = await getReconciliation(pair);

  expect(differences).toMatchObject([{ reason: 'other', amountCents: -200 }]);
});
