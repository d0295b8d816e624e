import { InputError } from '@dawnstall/domain/errors';
import { MAX_IMPORT_ROWS } from '@dawnstall/domain/imports';
import { maxBy, pick } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { createRowLimitError } from '../files/limits.js';
import { readSheets } from '../files/read-sheets.js';
import { createColumns } from './columns.js';
import { counterpartyFormat } from './counterparty-format.js';
import { findHeader, scoreHeader, scoreSheet } from './headers.js';
import { createNameIndex } from './name-index.js';
import { productFormat } from './product-format.js';
import { createExcerpt, describeDuplicate, parseRow } from './rows.js';
import { findSkipReason } from './skipped-rows.js';

/**
 * @typedef {object} Format How the rows of one kind of import become records.
 * @property {Record<string, { parse: Function, headers: RegExp[] }>} fields Each field's cell
 *   parser, and the patterns of its header keys from the most specific to the least.
 * @property {RegExp} [ambiguousHeader] The header keys whose field the user must choose.
 * @property {Function} createRecord Combines the parsed values of a row.
 * @property {Function} hasOpeningFigure Whether a record brings stock or debt.
 */
const FORMATS = { products: productFormat, counterparties: counterpartyFormat };
const SAMPLE_COUNT = 3;

/** Prefers the best header, then a sheet that was too large to rate, then any with rows. */
function chooseSheet(sheets, format) {
  const bestSheet = maxBy(sheets, sheet => scoreSheet(sheet.rows, format));
  return scoreSheet(bestSheet.rows, format) > 0
    ? bestSheet
    : (sheets.find(sheet => sheet.sizeError) ??
        sheets.find(sheet => sheet.rows.length > 0));
}

function createRowResults(table, skipReasons) {
  const earlierRows = createNameIndex();
  return table.rows.map((cells, rowIndex) => {
    const rowNumber = rowIndex + 1;
    const reason =
      skipReasons[rowIndex] ?? (table.nameColumn ? null : 'unmapped');
    if (reason) {
      return {
        rowNumber,
        text: createExcerpt(cells),
        status: 'skipped',
        reason,
      };
    }
    const row = {
      rowNumber,
      text:
        createExcerpt([cells[table.nameColumn.index]]) || createExcerpt(cells),
    };
    const { record, errors } = parseRow(cells, table);
    if (errors) {
      return { ...row, status: 'error', errors };
    }
    const original = earlierRows.findValue(record);
    if (original) {
      return { ...row, ...describeDuplicate(record, original, cells, table) };
    }
    earlierRows.addValue(record, { rowNumber, record });
    return { ...row, status: 'new', record };
  });
}

function describeColumn(column, recordRows) {
  return {
    ...pick(column, ['index', 'field', 'isAmbiguous']),
    header: createExcerpt([column.header]),
    samples: recordRows
      .filter(cells => isFilled(cells[column.index]))
      .slice(0, SAMPLE_COUNT)
      .map(cells => createExcerpt([cells[column.index]])),
  };
}

function parseSheet({ rows, sizeError }, format, options) {
  if (sizeError) {
    throw sizeError;
  }
  const header = findHeader(rows, format, options.headerRowNumber);
  const allColumns = createColumns(
    header.cells,
    rows.slice(header.endIndex),
    format,
    options.fields,
  );
  const columns = allColumns.filter(column => column.field);
  const nameColumn = columns.find(column => column.field === 'name');
  const table = { rows, header, columns, nameColumn, format, options };
  const skipReasons = rows.map((_, rowIndex) =>
    findSkipReason(rowIndex, table),
  );
  const recordRows = rows.filter((_, rowIndex) => !skipReasons[rowIndex]);
  if (recordRows.length > MAX_IMPORT_ROWS) {
    throw createRowLimitError();
  }
  return {
    headerRowNumber: header.startIndex + 1,
    columns: allColumns.map(column => describeColumn(column, recordRows)),
    rows: createRowResults(table, skipReasons),
  };
}

/** Reads a file into its columns and row results, without the database: every valid row is `new`. */
export async function parseImport({ bytes, kind, options = {} }) {
  const format = FORMATS[kind];
  const sheets =
    bytes.length > 0
      ? await readSheets(bytes, cells => scoreHeader(cells, format))
      : [];
  if (!sheets.some(sheet => sheet.rows.length > 0 || sheet.sizeError)) {
    throw new InputError('import_file_empty', 'file has no values');
  }
  const sheet =
    options.sheetIndex === undefined
      ? chooseSheet(sheets, format)
      : sheets[options.sheetIndex];
  if (!sheet) {
    throw new InputError(
      'invalid_input',
      `sheetIndex (${options.sheetIndex}) is not below ${sheets.length}`,
    );
  }
  return {
    sheetNames: sheets.map(({ name }) => name),
    sheetIndex: sheets.indexOf(sheet),
    ...parseSheet(sheet, format, options),
  };
}
