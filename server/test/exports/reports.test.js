import { REPORT_DIMENSIONS } from '@dawnstall/domain/reports';
import { range, sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { downloadWorkbook, readSummary } from '../support/exports.js';
import { createFinanceEntry } from '../support/finance.js';
import { createPurchase } from '../support/purchases.js';
import { readSuccessBody } from '../support/requests.js';
import { createLoss } from '../support/stock.js';
import {
  createCounterparty,
  createProduct,
  createSale,
} from '../support/trades.js';

const TODAY = { startDate: '2027-01-09', endDate: '2027-01-09' };
const CATEGORY_COUNT = 51;
const NET_AMOUNT_HEADERS = { sales: 'Net sales', purchases: 'Net purchases' };

let business;
let product;

beforeAll(async () => {
  business = await createTestBusiness();
  product = await createProduct(business);
  const counterparty = await createCounterparty(business);
  const yesterday = {
    product,
    counterparty,
    occurredAt: '2027-01-08T00:00:00Z',
  };
  await createPurchase(business, {
    product,
    counterparty,
    qty: '100',
    unitPriceCents: 150,
  });
  await createSale(business, { ...yesterday, qty: '5' });
  await createSale(business, { product, counterparty, qty: '18' });
  await createLoss(business, product, { qty: '2' });
  for (const index of range(CATEGORY_COUNT)) {
    await createFinanceEntry(business, {
      category: `Fee ${index}`,
      amountCents: 10,
    });
  }
});

function exportReport(name, query) {
  return downloadWorkbook(business, `/reports/${name}/export`, {
    ...TODAY,
    ...query,
  });
}

test.each([
  ['profit', {}],
  ...Object.entries(REPORT_DIMENSIONS).flatMap(([name, dimensions]) =>
    dimensions.map(groupBy => [name, { groupBy }]),
  ),
])('has the total of the %s screen for %j', async (name, query) => {
  const { totals } = await readSuccessBody(
    business.get(
      `/reports/${name}?${new URLSearchParams({ ...TODAY, ...query })}`,
    ),
  );

  const { Breakdown } = await exportReport(name, query);

  const header = NET_AMOUNT_HEADERS[name] ?? 'Amount';
  expect(sumBy(Breakdown, row => Math.round(row[header] * 100))).toBe(
    totals.amountCents,
  );
});

test("gives a product's quantity, margin and previous amount", async () => {
  expect((await exportReport('sales')).Breakdown).toMatchObject([
    {
      Product: 'Tomato',
      Quantity: 18,
      'Net sales': 36,
      Margin: 9,
      'Margin rate': 0.25,
      'Period before': 10,
    },
  ]);
});

test('gives a loss stage no cost of goods sold', async () => {
  const { Breakdown } = await exportReport('losses', { groupBy: 'stage' });

  expect(Object.keys(Breakdown[0])).toEqual([
    'Stage',
    'Amount',
    'Loss rate',
    'Period before',
  ]);
});

test('summarises the profit', async () => {
  expect(readSummary(await exportReport('profit'))).toMatchObject({
    'Net sales': 36,
    Profit: 0.9,
  });
});

test('translates every line of the profit report', async () => {
  const workbook = await exportReport('profit', { language: 'zh-CN' });

  expect(workbook.明细.map(row => row.项目).join()).not.toMatch(/[a-z]/);
});

test.each([
  ['sales', 'member', { 'Recorded by': 'Owner' }],
  ['losses', 'product', { Product: 'Tomato', 'Loss rate': 0.1 }],
  ['expenses', 'stage', { Stage: 'No stage' }],
])('names the rows of %s by %s', async (name, groupBy, expectedRow) => {
  expect((await exportReport(name, { groupBy })).Breakdown).toMatchObject([
    expectedRow,
  ]);
});

test("lists each supplier's prices by date", async () => {
  expect(
    (await exportReport('prices', { productId: product.id })).Trend,
  ).toMatchObject([
    { From: new Date('2027-01-09'), Supplier: 'Golden Wok', 'Unit price': 1.5 },
  ]);
});

test('includes the rows beyond the first page', async () => {
  expect((await exportReport('expenses')).Breakdown).toHaveLength(
    CATEGORY_COUNT,
  );
});
