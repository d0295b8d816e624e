import { calculateLossRate } from '@dawnstall/domain/losses';
import { sumBy } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import {
  createRankedPage,
  groupByKey,
  readPeriods,
  summarizePeriods,
  sumQuantities,
} from './aggregation.js';
import { selectExpensePostings, selectLossPostings } from './cost-queries.js';
import { sumPostings } from './posting-queries.js';
import { selectPurchasePostings, selectSalePostings } from './trade-queries.js';

/** `deriveMeasures(sums)` returns the sums of `measures` together with what follows from them. */
function getRankedReport(context, query, definition) {
  const {
    selectPostings,
    measures,
    deriveMeasures = sums => sums,
    sortMeasure = 'amountCents',
  } = definition;
  const { groupBy } = query;

  function sumRows(rows) {
    const sums = {};
    for (const measure of measures) {
      sums[measure] = sumBy(rows, row => row[measure]);
    }
    return deriveMeasures(sums);
  }

  return readSnapshot(context, async snapshot => {
    const periods = await readPeriods(snapshot, query, scope =>
      sumPostings(snapshot, selectPostings(scope), {
        groupBy,
        measures,
        hasQty: groupBy === 'product' && scope.startDate === query.startDate,
      }),
    );
    const [rowsByKey, previousRowsByKey] = [
      periods.rows,
      periods.previousRows,
    ].map(rows => groupByKey(rows.filter(row => !row.businessDate)));
    const rankedKeys = [...rowsByKey]
      .filter(([, rows]) => rows.some(row => row.hasRecords))
      .map(([key, rows]) => ({ key, sortValue: sumRows(rows)[sortMeasure] }));
    const page = await createRankedPage(snapshot, rankedKeys, query);
    return {
      ...summarizePeriods(periods, sumRows),
      ...page,
      items: page.items.map(({ key, subject }) => ({
        key,
        subject,
        ...sumRows(rowsByKey.get(key)),
        previousAmountCents: sumRows(previousRowsByKey.get(key) ?? [])
          .amountCents,
        quantities: sumQuantities(rowsByKey.get(key), subject?.unit),
      })),
    };
  });
}

/** Margin covers only the business's own goods whose cost is known. */
function addMargin(sums) {
  const costedCents =
    sums.amountCents - sums.consignedCents - sums.unknownCostCents;
  const marginCents = costedCents - sums.costCents;
  return {
    ...sums,
    marginCents,
    marginRate: costedCents > 0 ? marginCents / costedCents : null,
  };
}

export function getSalesReport(context, query) {
  return getRankedReport(context, query, {
    selectPostings: selectSalePostings,
    measures: [
      'amountCents',
      'creditCents',
      'consignedCents',
      'unknownCostCents',
      'costCents',
    ],
    deriveMeasures: addMargin,
    sortMeasure: query.sortBy === 'margin' ? 'marginCents' : 'amountCents',
  });
}

function addLossRate(sums) {
  return {
    ...sums,
    rate: calculateLossRate({ ...sums, lossCents: sums.amountCents }),
  };
}

export async function getLossReport(context, query) {
  const report = await getRankedReport(context, query, {
    selectPostings: selectLossPostings,
    measures: ['amountCents', 'soldCostCents'],
    deriveMeasures: addLossRate,
  });
  if (['product', 'supplier'].includes(query.groupBy)) {
    return report;
  }
  // A sale has no stage or reason, so these rows split the rate of the whole business.
  const { amountCents, soldCostCents, rate } = report.totals;
  return {
    ...report,
    items: report.items.map(item => ({
      ...item,
      rate: rate && item.amountCents / (amountCents + soldCostCents),
    })),
  };
}

export function getExpenseReport(context, query) {
  return getRankedReport(context, query, {
    selectPostings: selectExpensePostings,
    measures: ['amountCents'],
  });
}

export function getPurchaseReport(context, query) {
  return getRankedReport(context, query, {
    selectPostings: selectPurchasePostings,
    measures: ['amountCents', 'creditCents'],
  });
}
