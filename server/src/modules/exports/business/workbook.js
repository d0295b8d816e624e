import { createWorkbookStream } from '../../../xlsx/workbook.js';
import { findBusiness } from '../queries.js';
import {
  createSheet,
  createSummarySheet,
  getLabels,
  listSummaryRows,
} from '../sheets.js';
import { CONSIGNMENT_QUERIES } from './consignment-queries.js';
import { FINANCE_QUERIES } from './finance-queries.js';
import {
  configureLongReads,
  countRows,
  listFieldNames,
  readBatches,
} from './queries.js';
import { STOCK_QUERIES } from './stock-queries.js';
import { TRADE_QUERIES } from './trade-queries.js';

const PROGRESS_INTERVAL_ROWS = 10_000;

/** By sheet name. Each takes `{ businessId, startDate, endDate }` and returns `{ select, orderBy }`. */
const SHEET_QUERIES = {
  ...TRADE_QUERIES,
  ...STOCK_QUERIES,
  ...FINANCE_QUERIES,
  ...CONSIGNMENT_QUERIES,
};

/**
 * Resolves to the xlsx stream of every record in `snapshot`, which must stay open until the stream
 * ends. Calls `onProgress({ writtenRowCount, totalRowCount })` as it is read.
 */
export async function createBusinessWorkbookStream(
  snapshot,
  { language, startDate, endDate, generatedAt },
  onProgress,
) {
  const labels = getLabels(language);
  const scope = {
    businessId: snapshot.businessId,
    startDate: startDate ?? '-infinity',
    endDate: endDate ?? 'infinity',
  };
  let writtenRowCount = 0;
  let totalRowCount = 0;

  async function* readRows(query) {
    for await (const rows of readBatches(snapshot, query)) {
      for (const row of rows) {
        yield row;
        writtenRowCount += 1;
        if (
          writtenRowCount % PROGRESS_INTERVAL_ROWS === 0 ||
          writtenRowCount === totalRowCount
        ) {
          onProgress({ writtenRowCount, totalRowCount });
        }
      }
    }
  }

  await configureLongReads(snapshot);
  const { timeZone, ...business } = await findBusiness(snapshot);
  const sheets = [
    createSummarySheet(
      { labels, timeZone, generatedAt },
      listSummaryRows(labels, { ...business, startDate, endDate }),
    ),
  ];
  for (const [sheetName, createQuery] of Object.entries(SHEET_QUERIES)) {
    const query = createQuery(scope);
    const fieldNames = await listFieldNames(snapshot, query);
    totalRowCount += await countRows(snapshot, query);
    sheets.push(createSheet(labels, sheetName, fieldNames, readRows(query)));
  }
  onProgress({ writtenRowCount, totalRowCount });
  return createWorkbookStream(sheets, { timeZone });
}
