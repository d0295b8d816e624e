import { InputError } from '@dawnstall/domain/errors';
import { MAX_IMPORT_ROWS } from '@dawnstall/domain/imports';
import { maxBy, pick, sumBy } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { createRowLimitError } from '../files/limits.js';
import { readSheets } from '../files/read-sheets.js';
import { listColumnsByTable } from './columns.js';
import { counterpartyFormat } from './counterparty-format.js';
import { findHeader, scoreHeader, scoreSheet } from './headers.js';
import { createNameIndex } from './name-index.js';
import { productFormat } from './product-format.js';
import { createExcerpt, describeDuplicate, parseRow } from './rows.js';
import { findSections } from './sections.js';
import { findSkipReason } from './skipped-rows.js';

/**
 * @typedef {object} Format How the rows of one kind of import become records.
 * @property {Record<string, { parse: Function, headers: RegExp[] }>} fields Each field's cell
 *   parser, and the patterns of its header keys from the most specific to the least.
 * @property {Function} isSuperseded Whether the other columns show a column's figure to be outdated.
 * @property {Function} [isAmbiguous] Whether the user must choose the field of a header key.
 * @property {Function} parseSection Returns the field values that a section heading states, or null.
 * @property {Function} createRecord Combines the parsed values of a row.
 * @property {Function} hasOpeningFigure Whether a record brings stock or debt.
 * @property {Function} [isBuiltIn] Whether every business already has a record.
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

function createRowResult(rowIndex, table, sectionValues, earlierRows) {
  const { nameColumn, format } = table;
  const cells = table.rows[rowIndex];
  const rowNumber = rowIndex + 1;
  const reason =
    table.skipReasons[rowIndex] ?? (nameColumn ? null : 'unmapped');
  if (reason) {
    return { rowNumber, text: createExcerpt(cells), status: 'skipped', reason };
  }
  const text = createExcerpt([cells[nameColumn.index]]) || createExcerpt(cells);
  const { record, errors } = parseRow(cells, table, sectionValues);
  if (errors) {
    return { rowNumber, text, status: 'error', errors };
  }
  if (format.isBuiltIn?.(record)) {
    return { rowNumber, text, status: 'skipped', reason: 'built_in' };
  }
  const original = earlierRows.findValue(record);
  if (original) {
    return {
      rowNumber,
      text,
      ...describeDuplicate(record, original, cells, table),
    };
  }
  const result = { rowNumber, text, status: 'new', record };
  earlierRows.addValue(record, result);
  return result;
}

/** A row has a result for each table that has a record in it, or else one that says why it is skipped. */
function createRowResults(rows, tables) {
  const earlierRows = createNameIndex();
  const currentSections = [];
  return rows.flatMap((_, rowIndex) => {
    const results = tables.map((table, index) => {
      currentSections[index] =
        table.sections[rowIndex] ?? currentSections[index];
      return createRowResult(
        rowIndex,
        table,
        currentSections[index],
        earlierRows,
      );
    });
    const recordResults = results.filter(({ status }) => status !== 'skipped');
    return recordResults.length > 0 ? recordResults : results[0];
  });
}

/** Keeps the cells of `columns` at their indexes, and empties those of the tables beside them. */
function selectCells(cells, columns) {
  return cells.slice(0, columns.at(-1).index + 1).fill('', 0, columns[0].index);
}

function createTable({ rows, header, format, options }, allColumns) {
  const columns = allColumns.filter(column => column.field);
  const nameColumn = columns.find(column => column.field === 'name');
  const sections = findSections(rows, header, format);
  const table = {
    rows,
    header,
    format,
    options,
    sections,
    allColumns,
    columns,
    nameColumn,
  };
  const skipReasons = rows.map((_, rowIndex) =>
    findSkipReason(rowIndex, table),
  );
  const recordRows = rows.filter((_, rowIndex) => !skipReasons[rowIndex]);
  return { ...table, skipReasons, recordRows };
}

function describeColumn(column, recordRows, tableIndex) {
  return {
    tableIndex,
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
  const columnsByTable = listColumnsByTable(
    header.cells,
    rows.slice(header.endIndex),
    format,
    options.fields,
  );
  const tables = columnsByTable.map(columns => {
    const tableRows =
      columnsByTable.length > 1
        ? rows.map(cells => selectCells(cells, columns))
        : rows;
    return createTable({ rows: tableRows, header, format, options }, columns);
  });
  if (sumBy(tables, table => table.recordRows.length) > MAX_IMPORT_ROWS) {
    throw createRowLimitError();
  }
  return {
    headerRowNumber: header.startIndex + 1,
    columns: tables.flatMap(({ allColumns, recordRows }, tableIndex) =>
      allColumns.map(column => describeColumn(column, recordRows, tableIndex)),
    ),
    rows: createRowResults(rows, tables),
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
