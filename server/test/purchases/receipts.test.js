import { expect } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { buildReceiptInput, createPurchase } from '../support/purchases.js';
import {
  createLot,
  createProduct,
  createSale,
  getStock,
} from '../support/trades.js';
import { getCostAdjustmentCents, listLotRows, test } from './fixtures.js';

const postReceipt = (business, input) =>
  business.post('/stock-receipts', input);
const voidLot = (business, lot) => business.post(`/lots/${lot.id}/void`);

test('creates a lot for each product of a receipt', async ({
  business,
  product,
}) => {
  const carrot = await createProduct(business, { name: 'Carrot' });

  const { body } = await postReceipt(
    business,
    buildReceiptInput([product, carrot]),
  );

  expect(body.lots).toMatchObject([
    { productId: product.id, remainingQty: '10.000', costCents: 1000 },
    { productId: carrot.id, remainingQty: '10.000', costCents: 1000 },
  ]);
});

test("converts a lot in jin to the product's kg", async ({
  business,
  product,
}) => {
  await postReceipt(business, buildReceiptInput([product], { unit: 'jin' }));

  expect((await getStock(business, product.id)).onHand).toBe('5.000');
});

test('returns the same lots for a repeated receipt', async ({
  business,
  product,
}) => {
  const input = buildReceiptInput([product, product]);
  const firstResponse = await postReceipt(business, input);

  const secondResponse = await postReceipt(business, input);

  expect(secondResponse.body).toEqual(firstResponse.body);
  expect(await listLotRows(business)).toHaveLength(2);
});

test("stores no lot when one product is another business's", async ({
  business,
  product,
}) => {
  const foreignProduct = await createProduct(await createTestBusiness());

  const response = await postReceipt(
    business,
    buildReceiptInput([product, foreignProduct]),
  );

  expect(response.status).toBe(404);
  expect(await listLotRows(business)).toEqual([]);
});

test('refuses a receipt of 201 lots', async ({ business, product }) => {
  const input = buildReceiptInput(Array(201).fill(product));

  expect((await postReceipt(business, input)).status).toBe(400);
});

test('voids one lot of a receipt, once', async ({ business, product }) => {
  const { body } = await postReceipt(
    business,
    buildReceiptInput([product, product]),
  );

  await voidLot(business, body.lots[1]);
  await voidLot(business, body.lots[1]);

  expect(await getStock(business, product.id)).toEqual({
    onHand: '10.000',
    valueCents: 1000,
  });
});

test('records a cost adjustment for a partly sold lot', async ({
  business,
  product,
}) => {
  const lot = await createLot(business, product, {
    qty: '10',
    costCents: 5000,
  });
  await createLot(business, product, { qty: '10', costCents: 1000 });
  await createSale(business, { product, qty: '5' });

  await voidLot(business, lot);

  expect(await getCostAdjustmentCents(business)).toBe(2000);
});

test("refuses to void a purchase's lot", async ({ business, product }) => {
  await createPurchase(business, { product });
  const [lot] = await listLotRows(business);

  expect((await voidLot(business, lot)).body.code).toBe('lot_has_order');
});

test('refuses a void by a clerk', async ({ business, product }) => {
  const lot = await createLot(business, product);
  const clerk = await createTestMember(business, 'clerk');

  expect((await voidLot(clerk, lot)).status).toBe(403);
});

test("refuses to void another business's lot", async ({
  business,
  product,
}) => {
  const lot = await createLot(business, product);

  expect((await voidLot(await createTestBusiness(), lot)).status).toBe(404);
});
