import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  confirmOrder,
  createLinkedPair,
  createSharedOrder,
  createTradingPair,
  getPairBalances,
  listActionItemIds,
  listNotificationTypes,
  sendSale,
} from '../support/linked-trades.js';
import {
  describeRefusal,
  listStatuses,
  readSuccessBody,
} from '../support/requests.js';
import {
  cancelOrder,
  createCounterparty,
  createProduct,
  createStockedProduct,
  getOrder,
  getStock,
  postPayment,
} from '../support/trades.js';

test('shows a sale to its recipient as a purchase, without the accounts', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair, {
    payments: [{ amountCents: 3000, method: 'cash' }],
  });

  expect(await getOrder(pair.recipient, sale.id)).toMatchObject({
    direction: 'purchase',
    counterparty: { name: 'Hillside Farm' },
    link: { status: 'pending' },
    payments: [{ allocatedCents: 3000, accountId: null, accountName: null }],
  });
});

test("leaves the recipient's ledger alone until it confirms", async () => {
  const pair = await createLinkedPair();

  const sale = await sendSale(pair);

  expect(await getPairBalances(pair)).toEqual([20000, -10000]);
  expect(await listActionItemIds(pair.recipient)).toEqual({
    order_to_confirm: [sale.id],
  });
});

test('posts a purchase in its own chain on confirmation', async () => {
  const pair = await createLinkedPair();

  const sale = await getOrder(pair.seller, pair.order.id);

  expect(pair.order).toMatchObject({
    direction: 'purchase',
    status: 'confirmed',
    number: expect.stringMatching(/^P/),
    confirmedAt: sale.confirmedAt,
    isAltered: false,
  });
  expect(sale).toMatchObject({ status: 'confirmed', isAltered: false });
  expect(await getPairBalances(pair)).toEqual([10000, -10000]);
});

test('notifies the recipient of a sale and the seller of its confirmation', async () => {
  const { seller, recipient } = await createLinkedPair();

  expect(await listNotificationTypes(recipient)).toEqual(['order_received']);
  expect(await listNotificationTypes(seller)).toEqual(['order_confirmed']);
});

test('posts concurrent confirmations of one order once', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);

  const statuses = await listStatuses(
    range(3).map(() => confirmOrder(pair.recipient, sale)),
  );

  const order = await getOrder(pair.recipient, sale.id);
  expect(statuses).toEqual([200, 200, 200]);
  expect(await getPairBalances({ ...pair, order })).toEqual([10000, -10000]);
  expect(await getStock(pair.recipient, order.lines[0].productId)).toEqual({
    onHand: '10.000',
    valueCents: 10000,
  });
});

test('mirrors payments that race with the first confirmation', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);

  const [{ body: order }] = await Promise.all([
    confirmOrder(pair.recipient, sale),
    ...range(4).map(() =>
      readSuccessBody(postPayment(pair.seller, sale, { amountCents: 1000 })),
    ),
  ]);

  expect(await getPairBalances({ ...pair, order })).toEqual([6000, -6000]);
});

test('refuses a confirmation by the seller', async () => {
  const pair = await createTradingPair();

  const response = await confirmOrder(pair.seller, await sendSale(pair));

  expect(describeRefusal(response)).toBe('403 not_permitted');
});

test('hides a sale from a third business', async () => {
  const sale = await sendSale(await createTradingPair());
  const otherBusiness = await createTestBusiness();

  expect(
    await listStatuses([
      otherBusiness.get(`/orders/${sale.id}`),
      confirmOrder(otherBusiness, sale),
    ]),
  ).toEqual([404, 404]);
});

test('refuses to confirm a cancelled sale', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);
  await cancelOrder(pair.seller, sale);

  expect(describeRefusal(await confirmOrder(pair.recipient, sale))).toBe(
    '409 order_cancelled',
  );
  expect(await listActionItemIds(pair.recipient)).toEqual({});
});

test('refuses to confirm an altered sale', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair);
  await pool.query('UPDATE trade_orders SET total_cents = 1 WHERE id = $1', [
    sale.id,
  ]);

  expect(describeRefusal(await confirmOrder(pair.recipient, sale))).toBe(
    '409 record_altered',
  );
});

test("links the counterparty that has the seller's phone", async () => {
  const pair = await createTradingPair();
  const supplier = await createCounterparty(pair.recipient, {
    phone: pair.seller.user.phone,
  });

  expect((await createSharedOrder(pair)).counterpartyId).toBe(supplier.id);
});

test('matches a product by name and converts its unit', async () => {
  const pair = await createTradingPair();
  const product = await createProduct(pair.recipient, {
    name: 'tomato',
    unit: 'jin',
  });

  await createSharedOrder(pair);

  expect((await getStock(pair.recipient, product.id)).onHand).toBe('20.000');
});

test('creates a product when the one with that name has another unit', async () => {
  const pair = await createTradingPair();
  const product = await createProduct(pair.recipient, { unit: 'box' });

  expect((await createSharedOrder(pair)).lines[0].productId).not.toBe(
    product.id,
  );
});

test("creates a buyer's products off-inventory", async () => {
  const { order } = await createLinkedPair({ role: 'buyer' });

  expect(order.lines[0].offInventory).toBe(true);
});

test('stores the product that the recipient chose', async () => {
  const pair = await createTradingPair();
  const product = await createStockedProduct(pair.seller);
  const ownProduct = await createProduct(pair.recipient, { name: '西红柿' });
  const sale = await sendSale(pair, { product });
  await pair.recipient.post(`/orders/${sale.id}/confirmation`, {
    productMappings: [
      { sellerProductId: product.id, productId: ownProduct.id },
    ],
  });

  await createSharedOrder(pair, { product });

  expect((await getStock(pair.recipient, ownProduct.id)).onHand).toBe('20.000');
});

test('cancels in both ledgers and leaves the stock to the recipient', async () => {
  const pair = await createLinkedPair();

  await readSuccessBody(cancelOrder(pair.seller, pair.order));

  expect(await getPairBalances(pair)).toEqual([0, 0]);
  expect(
    (await getStock(pair.recipient, pair.order.lines[0].productId)).onHand,
  ).toBe('10.000');
  expect(await listActionItemIds(pair.recipient)).toEqual({
    stock_to_remove: [pair.order.id],
  });
});

test("removes a cancelled purchase's stock once", async () => {
  const { seller, recipient, order } = await createLinkedPair();
  await cancelOrder(seller, order);

  await Promise.all(
    range(2).map(() => recipient.post(`/orders/${order.id}/remove-stock`)),
  );

  expect(await getStock(recipient, order.lines[0].productId)).toEqual({
    onHand: '0.000',
    valueCents: 0,
  });
  expect(await listActionItemIds(recipient)).toEqual({});
});

test('refuses a cancellation by the recipient', async () => {
  const { recipient, order } = await createLinkedPair();

  expect(describeRefusal(await cancelOrder(recipient, order))).toBe(
    '403 not_permitted',
  );
});
