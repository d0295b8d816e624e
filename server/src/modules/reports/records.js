import { assertReportPeriod } from '@dawnstall/domain/periods';
import { REPORT_DIMENSIONS } from '@dawnstall/domain/reports';
import { omit, uniq } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { createPage } from '../../http/pagination.js';
import { sumQuantities } from './aggregation.js';
import { selectExpensePostings, selectLossPostings } from './cost-queries.js';
import { listPostedRecords } from './posting-queries.js';
import { selectProfitPostings } from './profit-queries.js';
import { getSubjectsById } from './subject-queries.js';
import {
  selectMarginPostings,
  selectPricePostings,
  selectPurchasePostings,
  selectSalePostings,
} from './trade-queries.js';

const POSTING_SELECTORS = {
  sales: selectSalePostings,
  margin: selectMarginPostings,
  losses: selectLossPostings,
  expenses: selectExpensePostings,
  purchases: selectPurchasePostings,
  profit: selectProfitPostings,
  prices: selectPricePostings,
};

export const RECORD_DIMENSIONS = {
  ...REPORT_DIMENSIONS,
  margin: REPORT_DIMENSIONS.sales,
  profit: ['line'],
  prices: ['supplier'],
};

async function attachSubjects(snapshot, records) {
  const subjectsByType = {};
  for (const type of uniq(records.map(record => record.recordType))) {
    subjectsByType[type] = await getSubjectsById(
      snapshot,
      type,
      records
        .filter(record => record.recordType === type)
        .map(record => record.recordId),
    );
  }
  return records.map(record => ({
    ...record,
    subject: subjectsByType[record.recordType].get(record.recordId) ?? null,
  }));
}

/** Lists the records behind a report, or behind its row `key`, each with the amount that it adds. */
export function listReportRecords(context, query) {
  const { report, groupBy = RECORD_DIMENSIONS[report][0], key } = query;
  assertReportPeriod(query);
  const postings = POSTING_SELECTORS[report]({
    ...query,
    businessId: context.businessId,
  });
  return readSnapshot(context, async snapshot => {
    const rows = await listPostedRecords(snapshot, postings, {
      ...query,
      groupBy,
      // Quantities add up only within one product.
      hasQty:
        ['losses', 'prices'].includes(report) ||
        (groupBy === 'product' && key !== undefined),
    });
    const { items, nextCursor } = createPage(rows, query.limit, row => [
      row.businessDate,
      row.occurredAt,
      row.recordType,
      row.recordId,
    ]);
    const { totalCents = 0, recordCount = 0 } = rows[0] ?? {};
    const records = items.map(row => ({
      ...omit(row, ['totalCents', 'recordCount']),
      quantities: sumQuantities(row.quantities, query.unit),
    }));
    return {
      ...(!query.cursor && { totalCents, recordCount }),
      items: await attachSubjects(snapshot, records),
      nextCursor,
    };
  });
}
