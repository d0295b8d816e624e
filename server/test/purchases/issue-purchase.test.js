import { expect } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { createPurchase, postPurchase } from '../support/purchases.js';
import {
  buildLine,
  buildSaleInput,
  createCounterparty,
  createProduct,
  createSale,
  getBalanceCents,
  getOrder,
  getStock,
  postPayment,
} from '../support/trades.js';
import { listLotRows, test } from './fixtures.js';

test('adds the purchased quantity and cost to stock', async ({
  business,
  product,
}) => {
  await createPurchase(business, { product, qty: '100', unitPriceCents: 180 });

  expect(await getStock(business, product.id)).toEqual({
    onHand: '100.000',
    valueCents: 18000,
  });
});

test('records the supplier, order and origin on the lot', async ({
  business,
  product,
}) => {
  const order = await createPurchase(business, {
    lines: [{ ...buildLine(product), origin: 'Shouguang' }],
  });

  expect(await listLotRows(business)).toMatchObject([
    {
      supplierId: order.counterpartyId,
      orderId: order.id,
      origin: 'Shouguang',
    },
  ]);
});

test('costs each lot after its share of the discount', async ({
  business,
  product,
}) => {
  const lines = [
    buildLine(product, { unitPriceCents: 1000 }),
    buildLine(product, { unitPriceCents: 2000 }),
  ];

  await createPurchase(business, { lines, discountCents: 100 });

  expect(await listLotRows(business)).toMatchObject([
    { costCents: 967 },
    { costCents: 1933 },
  ]);
});

test("converts a line in jin to the product's kg", async ({
  business,
  product,
}) => {
  await createPurchase(business, { product, qty: '25.01', unit: 'jin' });

  expect(await listLotRows(business)).toMatchObject([{ qty: '12.505' }]);
});

test('stores nothing when a unit does not convert', async ({
  business,
  product,
}) => {
  const response = await postPurchase(business, { product, unit: 'box' });

  expect(response.body.code).toBe('unit_mismatch');
  expect((await business.get('/orders')).body.items).toEqual([]);
});

test('owes the supplier what was not paid now', async ({ business }) => {
  const order = await createPurchase(business, {
    qty: '100',
    payments: [{ amountCents: 5000, method: 'cash' }],
  });

  const { body } = await business.get(
    `/counterparties/${order.counterpartyId}`,
  );
  expect(body).toMatchObject({
    payableCents: 15000,
    receivableCents: 0,
    balanceCents: -15000,
  });
});

test('takes a payment out of its account', async ({ business }) => {
  await createPurchase(business, {
    payments: [{ amountCents: 200, method: 'cash' }],
  });

  expect((await business.get('/accounts')).body.items).toMatchObject([
    { kind: 'cash', balanceCents: -200 },
  ]);
});

test('clears the payable when the purchase is paid later', async ({
  business,
}) => {
  const order = await createPurchase(business, { qty: '100' });

  await postPayment(business, order, { amountCents: 20000 });

  expect(await getBalanceCents(business, order.counterpartyId)).toBe(0);
});

test('numbers purchases apart from sales', async ({ business }) => {
  await createSale(business);

  expect((await createPurchase(business)).number).toBe('P270109-001');
});

test('verifies a stored purchase against the chain', async ({
  business,
  product,
}) => {
  const { id } = await createPurchase(business, {
    lines: [{ ...buildLine(product), origin: '寿光' }],
  });

  expect((await getOrder(business, id)).isAltered).toBe(false);
});

test('covers an earlier shortage', async ({ business, product }) => {
  await createSale(business, { product, qty: '2', allowNegativeStock: true });

  await createPurchase(business, { product, qty: '20', unitPriceCents: 330 });

  expect(await getStock(business, product.id)).toEqual({
    onHand: '18.000',
    valueCents: 5940,
  });
});

test('creates no lot for an off-inventory line', async ({ business }) => {
  const product = await createProduct(business, { offInventory: true });

  await createPurchase(business, { product });

  expect(await listLotRows(business)).toEqual([]);
});

test('stocks an off-inventory product with startTracking', async ({
  business,
}) => {
  const product = await createProduct(business, { offInventory: true });

  await createPurchase(business, { product, qty: '5', startTracking: true });

  expect((await business.get(`/products/${product.id}`)).body).toMatchObject({
    offInventory: false,
    onHand: '5.000',
  });
});

test('receives a purchase once when it is sent twice', async ({
  business,
  product,
}) => {
  const input = await buildSaleInput(business, {
    product,
    direction: 'purchase',
  });

  await Promise.all([
    business.post('/orders', input),
    business.post('/orders', input),
  ]);

  expect(await listLotRows(business)).toHaveLength(1);
});

test('dates the lot of a backdated purchase', async ({ business, product }) => {
  await createPurchase(business, {
    product,
    occurredAt: '2027-01-05T04:00:00+08:00',
  });

  expect(await listLotRows(business)).toMatchObject([
    { businessDate: '2027-01-05' },
  ]);
});

test('lets a clerk receive a purchase', async ({ business, product }) => {
  const clerk = await createTestMember(business, 'clerk');

  expect((await postPurchase(clerk, { product })).status).toBe(201);
});

test("refuses another business's supplier", async ({ business }) => {
  const counterparty = await createCounterparty(await createTestBusiness());

  expect((await postPurchase(business, { counterparty })).status).toBe(404);
});
