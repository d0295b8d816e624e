import { NO_KEY, PROFIT_LINES } from '@dawnstall/domain/reports';
import { partition, pick, without } from 'es-toolkit';
import * as schemas from '../reports/period-schemas.js';
import * as service from '../reports/service.js';
import {
  BUILT_IN_NAME,
  createSheet,
  createSummarySheet,
  listSummaryRows,
  translateValue,
} from './sheets.js';

const NAME_FIELDS_BY_DIMENSION = {
  product: 'productName',
  customer: 'customerName',
  supplier: 'supplierName',
  member: 'memberName',
  stage: 'stage',
  reason: 'reason',
  category: 'financeCategory',
};
const PERIOD_FIELDS = ['startDate', 'endDate'];

function getRowName(labels, groupBy, { key, subject }) {
  if (!subject) {
    // `none` is also a category that a business can type.
    return key === NO_KEY && groupBy !== 'category'
      ? translateValue(labels, 'unassignedRow', groupBy)
      : key;
  }
  if (subject.isWalkIn) {
    return BUILT_IN_NAME;
  }
  return (
    subject.name ??
    (subject.permission === 'owner' ? BUILT_IN_NAME : subject.phone)
  );
}

/** Adds the names under which a measure has its header. */
function addFieldAliases(measures) {
  return {
    netSalesCents: measures.amountCents,
    netPurchaseCents: measures.amountCents,
    ...measures,
    profitCents: measures.amountCents,
    lossRate: measures.rate,
  };
}

function describeRanking(labels, { items, buckets }, { groupBy, measures }) {
  const nameField = NAME_FIELDS_BY_DIMENSION[groupBy];
  const qtyFields = groupBy === 'product' ? ['qty', 'unit'] : [];
  // Goods sold have no stage or reason.
  const rowMeasures = ['stage', 'reason'].includes(groupBy)
    ? without(measures, 'soldCostCents')
    : measures;
  // A product that was traded in several units has a further row for each further quantity.
  const rows = items.flatMap(item => {
    const name = { [nameField]: getRowName(labels, groupBy, item) };
    const [firstQty, ...otherQuantities] = item.quantities;
    return [
      { ...addFieldAliases(item), ...name, ...firstQty },
      ...otherQuantities.map(qty => ({ ...name, ...qty })),
    ];
  });
  return {
    sheets: [
      createSheet(
        labels,
        'reportRows',
        [nameField, ...qtyFields, ...rowMeasures, 'previousAmountCents'],
        rows,
      ),
      createTrendSheet(labels, measures, buckets),
    ],
  };
}

function createTrendSheet(labels, fieldNames, buckets) {
  return createSheet(
    labels,
    'reportTrend',
    [...PERIOD_FIELDS, ...fieldNames],
    buckets.map(addFieldAliases),
  );
}

function describeProfit(labels, { items, buckets }, { measures }) {
  const [lines, [offInventoryPurchases]] = partition(items, item =>
    PROFIT_LINES.includes(item.key),
  );
  return {
    summaryFields: {
      offInventoryPurchaseCents: Math.abs(offInventoryPurchases.amountCents),
    },
    sheets: [
      createSheet(
        labels,
        'reportRows',
        ['lineName', 'amountCents', 'previousAmountCents'],
        lines.map(line => ({ ...line, lineName: line.key })),
      ),
      createTrendSheet(labels, measures, buckets),
    ],
  };
}

function describePrices(labels, { items, productName, unit }, { measures }) {
  const fieldNames = ['supplierName', ...measures];
  const rows = items.map(item => ({
    ...item,
    supplierName: getRowName(labels, 'supplier', item),
  }));
  const pricedBuckets = rows.flatMap(({ supplierName, buckets }) =>
    buckets
      .filter(bucket => bucket.unitPriceCents !== null)
      .map(bucket => ({ ...bucket, supplierName })),
  );
  return {
    summaryFields: { productName, unit },
    sheets: [
      createSheet(labels, 'reportRows', fieldNames, rows),
      createTrendSheet(labels, fieldNames, pricedBuckets),
    ],
  };
}

/** By the last segment of the report's path. */
export const REPORTS = {
  profit: {
    querySchema: schemas.profitQuerySchema,
    getReport: service.getProfitReport,
    measures: [
      'netSalesCents',
      'unknownCostCents',
      'profitCents',
      'estimatedProfitCents',
    ],
    describeReport: describeProfit,
  },
  sales: {
    querySchema: schemas.salesQuerySchema,
    getReport: service.getSalesReport,
    measures: [
      'netSalesCents',
      'creditCents',
      'consignedCents',
      'unknownCostCents',
      'costCents',
      'marginCents',
      'marginRate',
    ],
  },
  losses: {
    querySchema: schemas.lossQuerySchema,
    getReport: service.getLossReport,
    measures: ['amountCents', 'soldCostCents', 'lossRate'],
  },
  expenses: {
    querySchema: schemas.expenseQuerySchema,
    getReport: service.getExpenseReport,
    measures: ['amountCents'],
  },
  purchases: {
    querySchema: schemas.purchaseQuerySchema,
    getReport: service.getPurchaseReport,
    measures: ['netPurchaseCents', 'creditCents'],
  },
  prices: {
    querySchema: schemas.priceQuerySchema,
    getReport: service.getPriceReport,
    measures: ['qty', 'unitPriceCents', 'amountCents'],
    describeReport: describePrices,
  },
};

export async function createReportWorkbook(name, snapshot, { query }, format) {
  const {
    getReport,
    measures,
    describeReport = describeRanking,
  } = REPORTS[name];
  const { labels, businessName } = format;
  const { startDate, endDate, groupBy } = query;
  const report = await getReport(snapshot, { ...query, limit: Infinity });
  const { summaryFields, sheets } = describeReport(labels, report, {
    groupBy,
    measures,
  });
  const periods = [
    { ...report.period, ...report.totals },
    { ...report.previousPeriod, ...report.previousTotals },
  ].map(addFieldAliases);
  const subject =
    report.productName ??
    labels.columns[NAME_FIELDS_BY_DIMENSION[groupBy]] ??
    '';
  return {
    nameParts: [labels.titles[name], subject, startDate, endDate],
    sheets: [
      createSummarySheet(
        format,
        listSummaryRows(labels, {
          reportName: labels.titles[name],
          businessName,
          ...pick(periods[0], [...PERIOD_FIELDS, ...measures]),
          ...summaryFields,
        }),
      ),
      ...sheets,
      createSheet(
        labels,
        'reportPeriods',
        [...PERIOD_FIELDS, ...measures],
        periods,
      ),
    ],
  };
}
