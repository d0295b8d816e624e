import { RuleError } from '@dawnstall/domain/errors';
import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { statementQuerySchema } from '../statements/schemas.js';
import { getSellerStatement, getStatement } from '../statements/service.js';
import {
  createSheet,
  createSummaryRow,
  createSummarySheet,
  listSummaryRows,
  translateValue,
} from './sheets.js';

// Entries and their items, which stay in memory until the response has been built.
const MAX_ROW_COUNT = 50_000;

/** Returns the rows that add up to the entry's amount, if it has any. */
function listEntryItems({ lines, discountCents, creditLines, crates }) {
  return [
    ...lines.map(line => ({
      ...line,
      itemKind: 'goods',
      amountCents: line.lineCents,
    })),
    ...(discountCents > 0
      ? [{ itemKind: 'discount', amountCents: -discountCents }]
      : []),
    ...creditLines.map(line => ({
      ...line,
      itemKind: line.kind,
      qty: line.qty && `-${line.qty}`,
      amountCents: -line.amountCents,
    })),
    ...crates.map(({ name, count, depositCents }) => ({
      itemKind: count > 0 ? 'deposit' : 'crate_return',
      productName: name,
      qty: count,
      unit: 'crate',
      amountCents: depositCents,
    })),
  ];
}

async function readAllPages(readPage, snapshot, { params, query }) {
  const statement = { entries: [], items: [] };
  let cursor;
  do {
    const page = await readPage(snapshot, params.id, {
      ...query,
      limit: MAX_PAGE_SIZE,
      cursor,
    });
    statement.summary ??= page.summary;
    for (const entry of page.items) {
      const { businessDate, orderNumber } = entry;
      statement.entries.push({
        ...entry,
        entryKind: entry.kind,
        // A payment may cover several orders.
        orderNumber: entry.method ? null : orderNumber,
      });
      for (const item of listEntryItems(entry)) {
        statement.items.push({ ...item, businessDate, orderNumber });
      }
    }
    const rowCount = statement.summary.entryCount + statement.items.length;
    if (rowCount > MAX_ROW_COUNT) {
      throw new RuleError(
        'export_too_large',
        `rowCount (at least ${rowCount}) exceeds ${MAX_ROW_COUNT}`,
      );
    }
    cursor = statementQuerySchema.shape.cursor.parse(
      page.nextCursor ?? undefined,
    );
  } while (cursor);
  return statement;
}

function listStatementSummaryRows(labels, summary) {
  const { issuer, counterpartyName, side, startDate, endDate } = summary;
  return [
    ...listSummaryRows(labels, {
      businessName: issuer.name,
      market: issuer.market,
      stallNumber: issuer.stallNumber,
      phone: issuer.contactPhone,
      [side === 'receivable' ? 'customerName' : 'supplierName']:
        counterpartyName,
      startDate,
      endDate,
      broughtForwardCents: summary.broughtForwardCents,
    }),
    ...summary.totals.map(({ category, amountCents }) =>
      createSummaryRow(
        translateValue(labels, 'statementCategory', category),
        'cents',
        amountCents,
      ),
    ),
    ...listSummaryRows(labels, { closingCents: summary.closingCents }),
    ...summary.crates.map(({ name, count }) =>
      createSummaryRow(
        `${labels.columns.outstandingCount} · ${name}`,
        'integer',
        count,
      ),
    ),
  ];
}

function createWorkbook(format, { summary, entries, items }, otherPartyName) {
  const { labels } = format;
  return {
    nameParts: [
      labels.titles.statement,
      otherPartyName,
      summary.startDate,
      summary.endDate,
    ],
    sheets: [
      createSummarySheet(format, listStatementSummaryRows(labels, summary)),
      createSheet(
        labels,
        'statementEntries',
        [
          'businessDate',
          'occurredAt',
          'entryKind',
          'orderNumber',
          'method',
          'amountCents',
          'balanceCents',
        ],
        entries,
      ),
      createSheet(
        labels,
        'statementItems',
        [
          'businessDate',
          'orderNumber',
          'itemKind',
          'productName',
          'qty',
          'unit',
          'unitPriceCents',
          'amountCents',
        ],
        items,
      ),
    ],
  };
}

export async function createStatementWorkbook(snapshot, request, format) {
  const statement = await readAllPages(getStatement, snapshot, request);
  return createWorkbook(format, statement, statement.summary.counterpartyName);
}

export async function createSellerStatementWorkbook(snapshot, request, format) {
  const statement = await readAllPages(getSellerStatement, snapshot, request);
  return createWorkbook(format, statement, statement.summary.issuer.name);
}
