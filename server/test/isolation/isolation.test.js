import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import {
  cancelOrder,
  createCounterparty,
  createLot,
  createProduct,
  createSale,
  createStockedProduct,
  getBalanceCents,
  getOrder,
  getStock,
  postPayment,
  postSale,
} from '../support/trades.js';

let business;
let otherBusiness;
let product;
let counterparty;
let order;

beforeAll(async () => {
  business = await createTestBusiness();
  otherBusiness = await createTestBusiness();
  product = await createStockedProduct(business, { qty: '100' });
  counterparty = await createCounterparty(business);
  order = await createSale(business, {
    product,
    counterparty,
    payments: [{ amountCents: 50, method: 'cash' }],
  });
});

test.each([
  [
    'sell a product',
    client => postSale(client, { product, allowNegativeStock: true }),
  ],
  [
    'stock a product',
    client =>
      client.post('/lots', {
        id: randomUUID(),
        productId: product.id,
        qty: '1',
        costCents: 1,
      }),
  ],
  ['sell to a counterparty', client => postSale(client, { counterparty })],
  [
    'sell into an account',
    client =>
      postSale(client, {
        payments: [
          {
            amountCents: 1,
            method: 'cash',
            accountId: order.payments[0].accountId,
          },
        ],
      }),
  ],
  [
    'pay into an account',
    async client =>
      postPayment(client, await createSale(client), {
        amountCents: 1,
        accountId: order.payments[0].accountId,
      }),
  ],
])(
  'a member cannot %s of another business',
  async (_description, sendRequest) => {
    expect(describeRefusal(await sendRequest(otherBusiness))).toBe(
      '404 not_found',
    );
  },
);

test.each([
  ['products', () => '/products', []],
  ['counterparties', () => '/counterparties', [{ isWalkIn: true }]],
  ['accounts', () => '/accounts', [{ balanceCents: 0 }]],
  ['orders', () => '/orders', []],
  ['orders by status', () => '/orders?status=unpaid', []],
  [
    'orders by counterparty',
    () => `/orders?counterpartyId=${counterparty.id}`,
    [],
  ],
  ['orders by reference', () => `/orders?search=${order.reference}`, []],
  ['orders by number', () => `/orders?search=${order.number}`, []],
])(
  "lists none of another business's %s",
  async (_description, getPath, expectedItems) => {
    const emptyBusiness = await createTestBusiness();

    expect((await emptyBusiness.get(getPath())).body.items).toMatchObject(
      expectedItems,
    );
  },
);

test('leaves records unchanged when another business reuses their ids', async () => {
  const client = await createTestBusiness();
  await createLot(client, await createProduct(client, { id: product.id }));
  await createCounterparty(client, { id: counterparty.id });

  await cancelOrder(
    client,
    await createSale(client, { id: order.id, product, counterparty, qty: '7' }),
  );

  expect(await getOrder(business, order.id)).toMatchObject(order);
  expect(
    await listAllItems(business, '/orders', { search: product.name }),
  ).toMatchObject([{ lineCount: 1 }]);
  expect((await getStock(business, product.id)).onHand).toBe('99.000');
  expect(await getBalanceCents(business, counterparty.id)).toBe(150);
});

test("refuses, in the database, an order for another business's counterparty", async () => {
  const otherOrder = await createSale(otherBusiness);

  const update = pool.query(
    'UPDATE trade_orders SET counterparty_id = $1 WHERE id = $2',
    [counterparty.id, otherOrder.id],
  );

  await expect(update).rejects.toThrow('foreign key');
});
