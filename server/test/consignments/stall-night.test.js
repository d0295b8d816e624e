// One invented night of trade, on one consignment of tomatoes.
import { DAY_MS } from '@dawnstall/domain/dates';
import { sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  buildConsignedLine,
  confirmSettlement,
  createCharge,
  createSharedConsignment,
  getConsignment,
  recordConsignedLoss,
  settleConsignment,
} from '../support/consignments.js';
import {
  createAllowance,
  createCredit,
  listCrateBalances,
} from '../support/corrections.js';
import { getBalancesByName, setOpeningCash } from '../support/finance.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { createDebtor, createRepayment } from '../support/repayments.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import {
  buildDeposit,
  createCounterparty,
  createCrateType,
  createSale,
  createStockedProduct,
  getBalanceCents,
  getStock,
} from '../support/trades.js';

// Crates, gross jin, net jin, price, round-off and payments by method.
const SALES = [
  [5, '266.5', '251.5', 235, 103, {}],
  [80, '4232', '3992', 230, 160, { wechat: 1_000_000, cash: 78_000 }],
  [70, '3690', '3480', 210, 800, { alipay: 500_000 }],
  [40, '2095', '1975', 160, 0, { cash: 396_000 }],
  [3, '156', '147', 120, 40, { cash: 17_600 }],
];
const CHARGES = [
  { kind: 'freight', amountCents: 120_000, method: 'cash' },
  { kind: 'unloading', amountCents: 10_000, method: 'cash' },
  { kind: 'entry_fee', amountCents: 10_000, method: 'wechat' },
  { kind: 'advance', amountCents: 300_000, method: 'bank' },
];

let business;
let grower;
let growerTomato;
let consignment;
let settlement;
let growerSettlement;
let restaurant;
const sales = [];
let returnNote;

async function issueSales(customers, crateType) {
  for (const [index, counterparty] of customers.entries()) {
    const [
      packageCount,
      gross,
      qty,
      unitPriceCents,
      discountCents,
      paidCentsByMethod,
    ] = SALES[index];
    sales.push(
      await createSale(business, {
        counterparty,
        lines: [
          buildConsignedLine(consignment.lots[0], {
            qty,
            packageCount,
            grossWeights: [gross],
            tare: '3',
            unitPriceCents,
          }),
        ],
        deposits: counterparty.isWalkIn
          ? []
          : [buildDeposit(crateType, packageCount)],
        discountCents,
        payments: Object.entries(paidCentsByMethod).map(
          ([method, amountCents]) => ({ method, amountCents }),
        ),
      }),
    );
  }
}

beforeAll(async () => {
  business = await createTestBusiness();
  const [walkIn] = await listAllItems(business, '/counterparties');
  await setOpeningCash(business, 200_000);
  restaurant = await createDebtor(business);
  const { clock } = business.app;
  clock.setInstant(Date.parse(clock.getInstant()) + DAY_MS);

  const crateType = await createCrateType(business);
  grower = await createTestBusiness({ app: business.app, role: 'supplier' });
  growerTomato = await createStockedProduct(grower, {
    qty: '6000',
    costCents: 1_200_000,
  });
  consignment = await createSharedConsignment(business, grower.user.phone, {
    qty: '10000',
    packageCount: 200,
  });
  for (const charge of CHARGES) {
    await createCharge(business, consignment, charge);
  }
  const traders = await Promise.all(
    ['Li', 'Wang', 'Zhao'].map(name => createCounterparty(business, { name })),
  );
  await issueSales([restaurant, ...traders, walkIn], crateType);
  await recordConsignedLoss(business, consignment, {
    qty: '99',
    packageCount: 2,
  });
  returnNote = await createCredit(
    business,
    sales[0],
    { kind: 'return_as_waste', qty: '50.2' },
    { crateReturns: [{ crateTypeId: crateType.id, count: 1 }] },
  );
  await createRepayment(business, restaurant, {
    amountCents: 300_000,
    method: 'wechat',
  });
  await createAllowance(business, sales[2], 34_800);
  settlement = await settleConsignment(business, consignment);
  growerSettlement = await confirmSettlement(grower, settlement);
});

test('prices each sale', () => {
  expect(sales.map(sale => [sale.subtotalCents, sale.totalCents])).toEqual([
    [59_103, 69_000],
    [918_160, 1_078_000],
    [730_800, 870_000],
    [316_000, 396_000],
    [17_640, 17_600],
  ]);
});

test('credits 117.77 for the returned tomatoes and 20.00 for their crate', () => {
  expect(returnNote.lines.map(line => line.amountCents)).toEqual([
    11_777, 2000,
  ]);
});

test('leaves the restaurant owing 657.73 and 4 crates', async () => {
  expect(await getBalanceCents(business, restaurant.id)).toBe(65_773);
  expect(await listCrateBalances(business)).toContainEqual(
    expect.objectContaining({ counterpartyId: restaurant.id, count: 4 }),
  );
});

test('holds 3,880.00 of deposits for 194 crates', async () => {
  const balances = await listCrateBalances(business);

  expect(sumBy(balances, balance => balance.count)).toBe(194);
  expect(sumBy(balances, balance => balance.depositCents)).toBe(388_000);
});

test('reports net sales of 19,940.23, all of them consigned', async () => {
  const { days } = await readSuccessBody(business.get('/reports/summary'));

  expect(days.at(-1)).toMatchObject({
    saleCount: 5,
    saleCents: 1_994_023,
    consignedSaleCents: 1_994_023,
    purchaseCents: 0,
    expenseCents: 0,
    lossCents: 0,
  });
});

test('closes the lot with 55.5 jin of shrinkage', () => {
  expect(settlement.lots).toMatchObject([
    {
      soldQty: '9845.500',
      lostQty: '99.000',
      remainingQty: '0.000',
      shrinkageQty: '55.500',
      soldPackageCount: 198,
      lostPackageCount: 2,
      shrinkagePackageCount: 0,
    },
  ]);
});

test('takes a commission of 997.01 and owes the consignor 14,543.22', async () => {
  expect(settlement.changes).toEqual({
    netSalesCents: 1_994_023,
    commissionCents: 99_701,
    feeCents: 140_000,
    advanceCents: 300_000,
    amountCents: 1_454_322,
  });
  expect(await getBalanceCents(business, consignment.counterpartyId)).toBe(
    -1_454_322,
  );
});

test('shows the consignor the same 14,543.22', async () => {
  expect((await getConsignment(grower, consignment)).totals).toEqual(
    settlement.totals,
  );
  expect(await getBalanceCents(grower, growerSettlement.counterpartyId)).toBe(
    1_454_322,
  );
});

test("posts the consignor's sales, with the advance as paid", async () => {
  const { days } = await readSuccessBody(grower.get('/reports/summary'));

  expect(days.at(-1)).toMatchObject({
    saleCents: 1_994_023,
    salePaidCents: 300_000,
    saleDueCents: 1_454_322,
    expenseCents: 239_701,
  });
});

test("posts the advance to the consignor's bank account", async () => {
  expect(await getBalancesByName(grower)).toMatchObject({
    'Bank account': 300_000,
  });
});

test("removes the consignment's 5,000 kg from the consignor's stock", async () => {
  expect(await getStock(grower, growerTomato.id)).toEqual({
    onHand: '1000.000',
    valueCents: 200_000,
  });
});

test('expects 5,616.00 in the cash drawer', async () => {
  const preview = await readSuccessBody(business.get('/day-closes/preview'));

  expect(preview.expectedCents).toBe(561_600);
});

test('keeps the invariants of both ledgers', async () => {
  await assertLedgerInvariants(business);
  await assertLedgerInvariants(grower);
});
