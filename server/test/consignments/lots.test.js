import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  buildConsignedLine,
  createConsignment,
  getFirstLot,
  postConsignedLoss,
  postConsignedSale,
  postConsignmentAction,
  recordConsignedLoss,
  sellConsigned,
} from '../support/consignments.js';
import { createCredit, createReplacement } from '../support/corrections.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { describeRefusal } from '../support/requests.js';
import { voidLoss } from '../support/stock.js';
import {
  buildLine,
  cancelOrder,
  createProduct,
  createSale,
  createStockedProduct,
  getStock,
  postSale,
} from '../support/trades.js';

let business;
let product;
let consignment;

beforeAll(async () => {
  business = await createTestBusiness();
});

beforeEach(async () => {
  product = await createStockedProduct(business, {
    unit: 'jin',
    qty: '10',
    costCents: 1000,
  });
  consignment = await createConsignment(business, {
    product,
    origin: 'Shouguang',
  });
});

test('sells from the lot, outside owned stock and its shortage check', async () => {
  await sellConsigned(business, consignment, { packageCount: 3 });

  expect(await getFirstLot(business, consignment)).toMatchObject({
    soldQty: '100.000',
    remainingQty: '900.000',
    remainingPackageCount: 17,
    averagePriceCents: 200,
  });
  expect(await getStock(business, product.id)).toEqual({
    onHand: '10.000',
    valueCents: 1000,
  });
});

test("moves each owner's goods in a sale that has both", async () => {
  await createSale(business, {
    lines: [
      buildConsignedLine(consignment.lots[0]),
      buildLine(product, { qty: '4' }),
    ],
  });

  expect((await getFirstLot(business, consignment)).soldQty).toBe('100.000');
  expect((await getStock(business, product.id)).onHand).toBe('6.000');
});

test("gives the line the lot's origin", async () => {
  const sale = await sellConsigned(business, consignment);

  expect(sale.lines[0].origin).toBe('Shouguang');
});

test('converts a sale in kg', async () => {
  await sellConsigned(business, consignment, { unit: 'kg' });

  expect((await getFirstLot(business, consignment)).soldQty).toBe('200.000');
});

test('estimates packages from the sum of the uncounted sales', async () => {
  for (const qty of ['20', '20', '20']) {
    await sellConsigned(business, consignment, { qty });
  }

  expect((await getFirstLot(business, consignment)).soldPackageCount).toBe(1);
});

test('accepts a sale beyond the lot', async () => {
  await sellConsigned(business, consignment, { qty: '1010' });

  expect((await getFirstLot(business, consignment)).remainingQty).toBe(
    '-10.000',
  );
});

test("refuses a line of another product than the lot's", async () => {
  const { id: productId } = await createProduct(business, { unit: 'jin' });

  const response = await postSale(business, {
    lines: [buildConsignedLine(consignment.lots[0], { productId })],
  });

  expect(describeRefusal(response)).toBe('409 consigned_lot_mismatch');
});

test.each([
  [{ direction: 'purchase' }, '409 consigned_lot_mismatch'],
  [{ unit: 'box' }, '409 unit_mismatch'],
])('refuses an order with %o', async (options, expectedRefusal) => {
  expect(
    describeRefusal(await postConsignedSale(business, consignment, options)),
  ).toBe(expectedRefusal);
});

test.each([
  [
    { kind: 'return_to_stock', qty: '50' },
    { soldQty: '50.000', soldPackageCount: 2, netSalesCents: 10_000 },
  ],
  [
    { kind: 'return_as_waste', qty: '50' },
    { soldQty: '100.000', wasteQty: '50.000', netSalesCents: 10_000 },
  ],
  [
    { kind: 'allowance', amountCents: 500 },
    { soldQty: '100.000', netSalesCents: 19_500 },
  ],
])('applies the credit %o', async (credit, expectedLot) => {
  const sale = await sellConsigned(business, consignment, { packageCount: 4 });

  await createCredit(business, sale, credit);

  expect(await getFirstLot(business, consignment)).toMatchObject(expectedLot);
});

test('restores the lot once when a sale is cancelled twice', async () => {
  const sale = await sellConsigned(business, consignment, { packageCount: 2 });

  await cancelOrder(business, sale);
  await cancelOrder(business, sale);

  expect(await getFirstLot(business, consignment)).toEqual(consignment.lots[0]);
});

test('counts only the replacement of a corrected sale', async () => {
  const sale = await sellConsigned(business, consignment);

  await createReplacement(business, sale, {
    line: { consignedLotId: consignment.lots[0].id, qty: '80' },
  });

  expect((await getFirstLot(business, consignment)).soldQty).toBe('80.000');
});

test('records a loss at no value', async () => {
  const loss = await recordConsignedLoss(business, consignment);

  expect(loss).toMatchObject({ valueCents: 0, consignorName: 'Hillside Farm' });
  expect((await getFirstLot(business, consignment)).lostQty).toBe('50.000');
});

test('restores the lot when a loss is voided', async () => {
  await voidLoss(
    business,
    await recordConsignedLoss(business, consignment, { packageCount: 3 }),
  );

  expect(await getFirstLot(business, consignment)).toEqual(consignment.lots[0]);
});

test('refuses a loss beyond an open lot', async () => {
  const response = await postConsignedLoss(business, consignment, {
    qty: '1001',
  });

  expect(describeRefusal(response)).toBe('409 loss_exceeds_lot');
});

test('takes a sale and a loss that sync after closing out of the shrinkage', async () => {
  await postConsignmentAction(business, consignment, 'close');

  await sellConsigned(business, consignment);
  await recordConsignedLoss(business, consignment);

  expect(await getFirstLot(business, consignment)).toMatchObject({
    remainingQty: '0.000',
    shrinkageQty: '850.000',
  });
});

test('keeps the ledger invariants', () => assertLedgerInvariants(business));
