import { expect, test } from 'vitest';
import { createTestMember } from '../support/businesses.js';
import {
  createTradingPair,
  getCashAccount,
  getPairBalances,
  sendSale,
} from '../support/linked-trades.js';
import { createPurchase } from '../support/purchases.js';
import { describeRefusal, readSuccessBody } from '../support/requests.js';
import {
  createProduct,
  createSale,
  getOrder,
  getStock,
} from '../support/trades.js';

/** The recipient types in the delivery that the seller also sends. */
async function createDuplicateDelivery({ typedPayments, sellerPayments } = {}) {
  const pair = await createTradingPair();
  const product = await createProduct(pair.recipient);
  const order = await createPurchase(pair.recipient, {
    product,
    qty: '10',
    unitPriceCents: 1000,
    payments: typedPayments,
  });
  const sale = await sendSale(pair, { payments: sellerPayments });
  return { ...pair, product, order, sale };
}

function postReplacement({ recipient, sale, order }, member = recipient) {
  return member.post(`/orders/${sale.id}/confirmation`, {
    replacesOrderId: order.id,
  });
}

test('offers a typed purchase with the same total as a likely duplicate', async () => {
  const { recipient, sale, order } = await createDuplicateDelivery();

  const { body } = await recipient.get(`/orders/${sale.id}/confirmation`);

  expect(body.replaceableOrders).toMatchObject([
    { id: order.id, isLikely: true },
  ]);
});

test('replaces a typed purchase whose goods are partly sold', async () => {
  const delivery = await createDuplicateDelivery();
  const { recipient, product, order } = delivery;
  await createSale(recipient, { product, qty: '4' });

  await readSuccessBody(postReplacement(delivery));

  expect((await getOrder(recipient, order.id)).status).toBe('cancelled');
  expect(await getStock(recipient, product.id)).toEqual({
    onHand: '6.000',
    valueCents: 6000,
  });
  expect(await getPairBalances(delivery)).toEqual([10000, -10000]);
});

test('counts a payment that both sides typed once', async () => {
  const payments = [{ amountCents: 4000, method: 'cash' }];
  const delivery = await createDuplicateDelivery({
    typedPayments: payments,
    sellerPayments: payments,
  });

  await readSuccessBody(postReplacement(delivery));

  expect(await getPairBalances(delivery)).toEqual([6000, -6000]);
  expect((await getCashAccount(delivery.recipient)).balanceCents).toBe(-4000);
});

test('reports the part of a typed payment that the seller lacks', async () => {
  const delivery = await createDuplicateDelivery({
    typedPayments: [{ amountCents: 10000, method: 'cash' }],
    sellerPayments: [{ amountCents: 4000, method: 'cash' }],
  });

  await readSuccessBody(postReplacement(delivery));

  expect(await getOrder(delivery.seller, delivery.sale.id)).toMatchObject({
    paidCents: 4000,
    reservedCents: 6000,
  });
  expect(await getPairBalances(delivery)).toEqual([6000, -6000]);
});

test("refuses a clerk's replacement of another member's purchase", async () => {
  const delivery = await createDuplicateDelivery();
  const clerk = await createTestMember(delivery.recipient, 'clerk');

  expect(describeRefusal(await postReplacement(delivery, clerk))).toBe(
    '403 not_permitted',
  );
});

test('skips a likely duplicate when confirming several orders', async () => {
  const delivery = await createDuplicateDelivery();
  const otherSale = await sendSale(delivery, { qty: '3' });

  const { body } = await delivery.recipient.post('/order-confirmations', {
    orderIds: [delivery.sale.id, otherSale.id],
  });

  expect(body).toEqual({
    confirmedIds: [otherSale.id],
    skipped: [{ orderId: delivery.sale.id, code: 'possible_duplicate' }],
  });
});
