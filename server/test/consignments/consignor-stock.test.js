import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  confirmSettlement,
  createSharedConsignment,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { createAllowance, createCredit } from '../support/corrections.js';
import { getReport, mapRowsByKey } from '../support/reports.js';
import { readSuccessBody } from '../support/requests.js';
import { listLosses, voidLoss } from '../support/stock.js';
import {
  cancelOrder,
  createLot,
  createProduct,
  getStock,
} from '../support/trades.js';

let stall;
let grower;
let consignment;
let product;

// The consignment is 1,000 jin, and each sale 100 jin at 2.00.
beforeEach(async () => {
  stall = await createTestBusiness();
  grower = await createTestBusiness({ app: stall.app, role: 'supplier' });
  consignment = await createSharedConsignment(stall, grower.user.phone);
  product = await createProduct(grower);
});

/** Receives 1,200 jin at 1.00. */
function receiveHarvest() {
  return createLot(grower, product, { qty: '600', costCents: 120_000 });
}

async function settleAndConfirm() {
  await confirmSettlement(grower, await settleConsignment(stall, consignment));
}

async function getProfitLines() {
  return mapRowsByKey(await getReport(grower, 'profit'));
}

test('moves the cost of a late sale from shrinkage to the goods sold', async () => {
  await receiveHarvest();
  await settleAndConfirm();
  await sellConsigned(stall, consignment);

  await settleAndConfirm();

  expect(await getProfitLines()).toMatchObject({
    cost_of_goods: -10_000,
    losses: -90_000,
  });
});

test('moves the cost of a late return from the goods sold to shrinkage', async () => {
  await receiveHarvest();
  const sale = await sellConsigned(stall, consignment);
  await settleAndConfirm();
  await createCredit(stall, sale, { qty: '40' });

  await settleAndConfirm();

  expect(await getProfitLines()).toMatchObject({
    cost_of_goods: -6000,
    losses: -94_000,
  });
});

test('counts the whole consignment as shrinkage once its only sale is cancelled', async () => {
  const sale = await sellConsigned(stall, consignment);
  await settleAndConfirm();
  await receiveHarvest();
  await cancelOrder(stall, sale);

  await settleAndConfirm();

  expect((await getProfitLines()).losses).toBe(-100_000);
});

test('keeps the cost of an unsold consignment whose harvest is entered later', async () => {
  await settleAndConfirm();

  await receiveHarvest();

  expect(await getProfitLines()).toEqual({ cost_of_goods: -100_000 });
});

test('leaves in stock the shrinkage that the consignor voided', async () => {
  await receiveHarvest();
  const sale = await sellConsigned(stall, consignment);
  await settleAndConfirm();
  await voidLoss(grower, (await listLosses(grower))[0]);
  await createCredit(stall, sale, { qty: '40' });

  await settleAndConfirm();

  expect((await getStock(grower, product.id)).onHand).toBe('550.000');
});

test("counts a supplementary settlement in the lot's profit", async () => {
  const lot = await receiveHarvest();
  const sale = await sellConsigned(stall, consignment);
  await settleAndConfirm();
  await createAllowance(stall, sale, 2000);

  await settleAndConfirm();

  const { profit } = await readSuccessBody(grower.get(`/lots/${lot.id}/trace`));
  expect(profit.revenueCents).toBe(18_000);
});
