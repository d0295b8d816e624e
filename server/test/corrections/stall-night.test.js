// One invented night of trade, with the tomatoes as the stall's own stock.
import { sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  createAllowance,
  createCredit,
  listCrateBalances,
} from '../support/corrections.js';
import { createFinanceEntry, setOpeningCash } from '../support/finance.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { createDebtor, createRepayment } from '../support/repayments.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import { createLoss } from '../support/stock.js';
import {
  buildDeposit,
  buildLine,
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

let business;
let tomato;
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
          buildLine(tomato, {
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
  const drawer = await setOpeningCash(business, 200_000);
  restaurant = await createDebtor(business);
  const { clock } = business.app;
  clock.setInstant(Date.parse(clock.getInstant()) + 24 * 3_600_000);

  const crateType = await createCrateType(business);
  tomato = await createStockedProduct(business, {
    unit: 'jin',
    qty: '10000',
    costCents: 1_400_000,
  });
  for (const amountCents of [120_000, 10_000]) {
    await createFinanceEntry(business, { amountCents, accountId: drawer.id });
  }
  const traders = await Promise.all(
    ['Li', 'Wang', 'Zhao'].map(name => createCounterparty(business, { name })),
  );
  await issueSales([restaurant, ...traders, walkIn], crateType);
  await createLoss(business, tomato, { qty: '99' });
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

test('reports net sales of 19,940.23', async () => {
  const { days } = await readSuccessBody(business.get('/reports/summary'));

  expect(days.at(-1).saleCents).toBe(1_994_023);
});

test('leaves 55.5 jin of shrinkage on hand', async () => {
  expect((await getStock(business, tomato.id)).onHand).toBe('55.500');
});

test('expects 5,616.00 in the cash drawer', async () => {
  const preview = await readSuccessBody(business.get('/day-closes/preview'));

  expect(preview.expectedCents).toBe(561_600);
});

test('keeps the ledger invariants', () => assertLedgerInvariants(business));
