import { addDays } from '@dawnstall/domain/dates';
import { REPORT_DIMENSIONS } from '@dawnstall/domain/reports';
import { noop, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import * as corrections from '../model/operations/corrections.js';
import * as credit from '../model/operations/credit.js';
import * as dayCloses from '../model/operations/day-closes.js';
import * as finance from '../model/operations/finance.js';
import * as stock from '../model/operations/stock.js';
import * as trades from '../model/operations/trades.js';
import {
  assertRandomSequences,
  PROPERTY_TIMEOUT_MS,
} from '../model/random-sequences.js';
import { calculateDrawnCents } from '../model/stock-model.js';
import { getToday } from '../support/finance.js';
import { getReport, mapRowsByKey } from '../support/reports.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import {
  fetchRecords,
  fetchRetainedCents,
  filterByPeriod,
  listAmountsByReport,
  sumCents,
  sumCentsByKey,
} from './expected-amounts.js';
import * as reports from './operations.js';

const GROUPS = [
  stock,
  trades,
  corrections,
  credit,
  finance,
  dayCloses,
  reports,
];
// Small enough for most lists to have several pages.
const PAGE_SIZE = 3;

const sumAmountCents = items => sumBy(items, item => item.amountCents);

async function assertRecordsAddUp(business, query, rows) {
  for (const { key, amountCents } of rows) {
    const records = await listAllItems(business, '/reports/records', {
      ...query,
      key,
      limit: PAGE_SIZE,
    });
    expect(sumAmountCents(records), `${query.report} ${key}`).toBe(amountCents);
  }
}

async function assertRanking(business, { report, ...query }, amounts) {
  const label = `${report} by ${query.groupBy}`;
  const sumPeriod = period => sumCents(filterByPeriod(amounts, period));
  const pageQuery = { ...query, limit: PAGE_SIZE };
  const firstPage = await getReport(business, report, pageQuery);
  const items = await listAllItems(business, `/reports/${report}`, pageQuery);

  expect(firstPage, label).toMatchObject({
    totals: { amountCents: sumPeriod(query) },
    previousTotals: { amountCents: sumPeriod(firstPage.previousPeriod) },
    buckets: firstPage.buckets.map(bucket => ({
      amountCents: sumPeriod(bucket),
    })),
    rowCount: items.length,
  });
  expect(sumAmountCents(items), label).toBe(sumPeriod(query));
  // A loss record does not list the suppliers of its lots.
  if (label !== 'losses by supplier') {
    expect(mapRowsByKey({ items }), label).toEqual(
      sumCentsByKey(filterByPeriod(amounts, query), query.groupBy),
    );
  }
  await assertRecordsAddUp(business, { report, ...query }, items);
  if (label === 'sales by product') {
    const margins = items.map(row => ({
      ...row,
      amountCents: row.marginCents,
    }));
    await assertRecordsAddUp(business, { report: 'margin', ...query }, margins);
  }
}

async function assertAgreesWithHome(business, period) {
  const { days } = await readSuccessBody(business.get('/reports/summary'));
  for (const [report, measure, homeField] of [
    ['profit', 'netSalesCents', 'saleCents'],
    ['sales', 'amountCents', 'saleCents'],
    ['sales', 'consignedCents', 'consignedSaleCents'],
    ['purchases', 'amountCents', 'purchaseCents'],
    ['losses', 'amountCents', 'lossCents'],
    ['expenses', 'amountCents', 'expenseCents'],
  ]) {
    const { buckets } = await getReport(business, report, period);
    expect(
      buckets.map(bucket => bucket[measure]),
      homeField,
    ).toEqual(days.map(day => day[homeField]));
  }
}

/** A statement also has the deposits that are out, and the waivers of the opening balance. */
async function fetchStatementGoodsCents(business, counterparty, query) {
  const { summary } = await readSuccessBody(
    business.get(
      `/counterparties/${counterparty.id}/statement?${new URLSearchParams(query)}`,
    ),
  );
  const tradeTotals = summary.totals.filter(({ category }) =>
    ['orders', 'credits', 'crate_returns'].includes(category),
  );
  const waivedCents =
    query.side === 'payable'
      ? (counterparty.openingBalance?.creditedCents ?? 0)
      : 0;
  return (
    sumAmountCents(tradeTotals) -
    sumBy(summary.crates, crate => crate.depositCents) +
    waivedCents
  );
}

async function assertAgreesWithStatements(
  { business, counterparties, partner },
  period,
) {
  for (const [report, groupBy, side] of [
    ['sales', 'customer', 'receivable'],
    ['purchases', 'supplier', 'payable'],
  ]) {
    const centsById = mapRowsByKey(
      await getReport(business, report, { ...period, groupBy }),
    );
    for (const counterparty of [...counterparties, partner]) {
      expect(centsById[counterparty.id] ?? 0, side).toBe(
        await fetchStatementGoodsCents(business, counterparty, {
          ...period,
          side,
        }),
      );
    }
  }
}

/** `period` covers every record, so profit and what it leaves out explain all that the business gained. */
async function assertProfit(model, records, period) {
  const { business, orders, settlements } = model;
  const profit = await getReport(business, 'profit', period);
  const { totals: sales } = await getReport(business, 'sales', period);
  const { commission = 0, off_inventory_purchases: purchaseCents = 0 } =
    mapRowsByKey(profit);

  expect(sales).toMatchObject({
    costCents: sumBy(
      orders.flatMap(order => order.withdrawals),
      calculateDrawnCents,
    ),
    consignedCents: sumCents(
      listAmountsByReport(records).sales.filter(amount => amount.isConsigned),
    ),
    unknownCostCents: profit.totals.unknownCostCents,
  });
  const { totals: losses } = await getReport(business, 'losses', period);
  expect(losses.soldCostCents).toBe(sales.costCents);
  expect(commission).toBe(
    sumBy(settlements, ({ changes }) => changes.commissionCents),
  );
  expect(
    profit.totals.amountCents + sales.unknownCostCents + purchaseCents,
  ).toBe(await fetchRetainedCents(model, records));
  await assertRecordsAddUp(
    business,
    { report: 'profit', ...period },
    profit.items,
  );
}

async function assertReports(model) {
  const { business } = model;
  const endDate = getToday(business);
  const wholePeriod = { startDate: addDays(endDate, -29), endDate };
  const recentPeriod = { startDate: addDays(endDate, -1), endDate };
  const records = await fetchRecords(business);
  for (const [report, amounts] of Object.entries(
    listAmountsByReport(records),
  )) {
    for (const groupBy of REPORT_DIMENSIONS[report]) {
      await assertRanking(
        business,
        { report, groupBy, ...recentPeriod },
        amounts,
      );
    }
  }
  await assertProfit(model, records, wholePeriod);
  await assertAgreesWithHome(business, wholePeriod);
  await assertAgreesWithStatements(model, wholePeriod);
}

test(
  'agrees with the records, Home and the statements after random operations',
  { timeout: PROPERTY_TIMEOUT_MS },
  () =>
    assertRandomSequences({
      operations: Object.assign({}, ...GROUPS.map(group => group.operations)),
      maxStepCount: 150,
      createState: reports.createReportModel,
      assertAfterStep: noop,
      assertAfterSequence: assertReports,
    }),
);
