import { expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  confirmSettlement,
  createCharge,
  createSharedConsignment,
  recordConsignedLoss,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { createRepayment } from '../support/repayments.js';
import { getReport, mapRowsByKey } from '../support/reports.js';
import { readSuccessBody } from '../support/requests.js';
import { createStockedProduct } from '../support/trades.js';

/** Of 1,000 jin at 5%, sells 950 at 2.00 and loses 50, with freight of 30.00. */
async function createSettledConsignment() {
  const stall = await createTestBusiness();
  const grower = await createTestBusiness({ app: stall.app, role: 'supplier' });
  const consignment = await createSharedConsignment(stall, grower.user.phone);
  await sellConsigned(stall, consignment, { qty: '950' });
  await recordConsignedLoss(stall, consignment);
  await createCharge(stall, consignment);
  return {
    stall,
    grower,
    consignment,
    settlement: await settleConsignment(stall, consignment),
  };
}

test("counts only the commission as the stall's profit", async () => {
  const { stall } = await createSettledConsignment();

  expect(mapRowsByKey(await getReport(stall, 'profit'))).toEqual({
    sales: 190000,
    consigned_sales: -190000,
    commission: 9500,
  });
});

test("counts a consignor's waiver in profit, but not in purchases", async () => {
  const { stall, consignment } = await createSettledConsignment();

  await createRepayment(
    stall,
    { id: consignment.counterpartyId },
    { side: 'payable', amountCents: 177000, waiverCents: 500 },
  );

  expect(mapRowsByKey(await getReport(stall, 'profit')).supplier_waivers).toBe(
    500,
  );
  expect((await getReport(stall, 'purchases')).items).toEqual([]);
});

test("leaves a consignor's waiver out of the purchases on Home", async () => {
  const { stall, consignment } = await createSettledConsignment();

  await createRepayment(
    stall,
    { id: consignment.counterpartyId },
    { side: 'payable', amountCents: 177400, waiverCents: 100 },
  );

  const { days } = await readSuccessBody(stall.get('/reports/summary'));
  expect(days.at(-1).purchaseCents).toBe(0);
});

test("counts the stall's waiver in the consignor's profit, but not in purchases", async () => {
  const { stall, grower, consignment } = await createSettledConsignment();
  await createCharge(stall, consignment);
  await confirmSettlement(grower, await settleConsignment(stall, consignment));

  await createRepayment(
    stall,
    { id: consignment.counterpartyId },
    { amountCents: 2900, waiverCents: 100 },
  );

  expect(mapRowsByKey(await getReport(grower, 'profit'))).toMatchObject({
    supplier_waivers: 100,
  });
  expect((await getReport(grower, 'purchases')).totals.amountCents).toBe(0);
});

test("counts a confirmed settlement as the consignor's sale", async () => {
  const { grower, settlement } = await createSettledConsignment();
  await createStockedProduct(grower, { qty: '500', costCents: 100000 });

  await confirmSettlement(grower, settlement);

  expect(mapRowsByKey(await getReport(grower, 'profit'))).toEqual({
    sales: 190000,
    cost_of_goods: -95000,
    losses: -5000,
    consignment_charges: -12500,
  });
});

test('gives no known cost to a settlement of goods that the consignor never stocked', async () => {
  const { grower, settlement } = await createSettledConsignment();

  await confirmSettlement(grower, settlement);

  expect((await getReport(grower, 'sales')).totals).toMatchObject({
    unknownCostCents: 190000,
    marginCents: 0,
  });
});

test("agrees with the consignor's Home", async () => {
  const { grower, settlement } = await createSettledConsignment();

  await confirmSettlement(grower, settlement);

  const { days } = await readSuccessBody(grower.get('/reports/summary'));
  expect(days.at(-1)).toMatchObject({
    saleCents: (await getReport(grower, 'sales')).totals.amountCents,
    expenseCents: (await getReport(grower, 'expenses')).totals.amountCents,
  });
});
