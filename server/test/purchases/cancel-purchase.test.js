import { expect } from 'vitest';
import { createPurchase } from '../support/purchases.js';
import {
  buildLine,
  cancelOrder,
  createLot,
  createProduct,
  createSale,
  getBalanceCents,
  getStock,
} from '../support/trades.js';
import { getCostAdjustmentCents, listLotRows, test } from './fixtures.js';

/** Buys 10 kg for 100.00 and sells `soldQty` of it. */
async function createSoldPurchase(business, product, soldQty) {
  const purchase = await createPurchase(business, {
    product,
    qty: '10',
    unitPriceCents: 1000,
  });
  const sale = await createSale(business, { product, qty: soldQty });
  return { purchase, sale };
}

test('voids its own lot and leaves an older one', async ({
  business,
  product,
}) => {
  await createLot(business, product, { qty: '10' });
  const purchase = await createPurchase(business, { product, qty: '10' });

  await cancelOrder(business, purchase);

  expect(await listLotRows(business)).toMatchObject([
    { remainingQty: '10.000', isVoided: false },
    { remainingQty: '0.000', isVoided: true },
  ]);
});

test('reverses stock and payable once when cancelled twice', async ({
  business,
  product,
}) => {
  const purchase = await createPurchase(business, { product, qty: '10' });

  await cancelOrder(business, purchase);
  await cancelOrder(business, purchase);

  expect((await getStock(business, product.id)).onHand).toBe('0.000');
  expect(await getBalanceCents(business, purchase.counterpartyId)).toBe(0);
});

test('takes the sold part from other lots, as a cost adjustment', async ({
  business,
  product,
}) => {
  const { purchase } = await createSoldPurchase(business, product, '4');
  await createLot(business, product, { qty: '10', costCents: 20000 });

  await cancelOrder(business, purchase);

  expect(await getStock(business, product.id)).toEqual({
    onHand: '6.000',
    valueCents: 12000,
  });
  expect(await getCostAdjustmentCents(business)).toBe(-4000);
});

test('opens a shortage when no lot holds the sold part', async ({
  business,
  product,
}) => {
  const { purchase } = await createSoldPurchase(business, product, '4');

  await cancelOrder(business, purchase);

  expect(await getStock(business, product.id)).toEqual({
    onHand: '-4.000',
    valueCents: 0,
  });
});

test('includes a later cover of that shortage in the cost adjustment', async ({
  business,
  product,
}) => {
  const { purchase } = await createSoldPurchase(business, product, '4');
  await cancelOrder(business, purchase);

  await createLot(business, product, { qty: '10', costCents: 9000 });

  expect(await getCostAdjustmentCents(business)).toBe(400);
});

test('leaves no stock or adjustment once the sale is cancelled too', async ({
  business,
  product,
}) => {
  const { purchase, sale } = await createSoldPurchase(business, product, '4');
  await cancelOrder(business, purchase);

  await cancelOrder(business, sale);

  expect(await getStock(business, product.id)).toEqual({
    onHand: '0.000',
    valueCents: 0,
  });
  expect(await getCostAdjustmentCents(business)).toBe(0);
});

test('removes two lines of one product', async ({ business, product }) => {
  const line = buildLine(product, { qty: '10' });
  const purchase = await createPurchase(business, { lines: [line, line] });
  await createSale(business, { product, qty: '4' });

  await cancelOrder(business, purchase);

  expect((await getStock(business, product.id)).onHand).toBe('-4.000');
});

test('moves no stock for a line that was off-inventory', async ({
  business,
}) => {
  const product = await createProduct(business, { offInventory: true });
  const purchase = await createPurchase(business, { product });
  await createLot(business, product, { qty: '10' });

  await cancelOrder(business, purchase);

  expect((await getStock(business, product.id)).onHand).toBe('10.000');
});

test('tracks a product again that became off-inventory since', async ({
  business,
  product,
}) => {
  const { purchase } = await createSoldPurchase(business, product, '10');
  await business.patch(`/products/${product.id}`, { offInventory: true });

  await cancelOrder(business, purchase);

  expect((await business.get(`/products/${product.id}`)).body).toMatchObject({
    offInventory: false,
    onHand: '-10.000',
  });
});

test('refuses a purchase that has a payment', async ({ business }) => {
  const purchase = await createPurchase(business, {
    payments: [{ amountCents: 100, method: 'bank' }],
  });

  expect((await cancelOrder(business, purchase)).body.code).toBe(
    'order_has_payments',
  );
});
