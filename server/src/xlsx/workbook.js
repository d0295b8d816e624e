import { buffer } from 'node:stream/consumers';
import { isNil } from 'es-toolkit';
import { writeXlsxStreamSheets } from 'hucre/xlsx';
import { CELL_TYPES, LEFT_ALIGNED } from './cells.js';

const HEADER_STYLE = {
  font: { bold: true, color: { rgb: 'FFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { rgb: '233E55' } },
};
const NUMERIC_TYPES = ['integer', 'cents', 'qty', 'ratio'];
const HEADER_PADDING_CHARACTERS = 2;

/** A Chinese character is as wide as two digits. */
function measureText(text) {
  return text.length + (text.match(/[^ -~]/g)?.length ?? 0);
}

function createColumn({ header, type, width = CELL_TYPES[type].width }) {
  return {
    width: Math.max(width, measureText(header) + HEADER_PADDING_CHARACTERS),
    style: CELL_TYPES[type].style,
  };
}

function createHeaderCell({ header, type }) {
  const horizontal = NUMERIC_TYPES.includes(type) ? 'right' : 'left';
  return {
    value: CELL_TYPES.text.convert(header),
    style: { ...HEADER_STYLE, alignment: { horizontal } },
  };
}

function createCell(value, type, timeZone) {
  if (isNil(value)) {
    return null;
  }
  return typeof value === 'object'
    ? {
        value: createCell(value.value, value.type, timeZone),
        style: { ...CELL_TYPES[value.type].style, ...LEFT_ALIGNED },
      }
    : CELL_TYPES[type].convert(value, timeZone);
}

async function* generateCellRows(columns, rows, timeZone) {
  yield columns.map(createHeaderCell);
  for await (const row of rows) {
    yield columns.map(({ getValue, type }) =>
      createCell(getValue(row), type, timeZone),
    );
  }
}

/**
 * Returns the bytes of an xlsx file as a `ReadableStream`, which pulls rows only as it is read.
 *
 * - A sheet is `{ name, columns, rows }`; `rows` is an iterable or async iterable of objects.
 * - A column is `{ key, header, type = 'text', width? }`, with a `type` from `CELL_TYPES`.
 *   `getValue(row)` may replace `key`.
 * - A row's value may be `{ type, value }`, which overrides its column's type.
 * - Rows beyond `maxRowsPerSheet` (by default the format's limit) continue on a further sheet.
 */
export function createWorkbookStream(
  sheets,
  { timeZone, maxRowsPerSheet } = {},
) {
  return writeXlsxStreamSheets(
    sheets.map(sheet => {
      const columns = sheet.columns.map(column => ({
        type: 'text',
        getValue: row => row[column.key],
        ...column,
      }));
      return {
        name: sheet.name,
        columns: columns.map(createColumn),
        rows: generateCellRows(columns, sheet.rows, timeZone),
        freezePane: { rows: 1 },
      };
    }),
    { maxRowsPerSheet },
  );
}

export function createWorkbookBuffer(sheets, options) {
  return buffer(createWorkbookStream(sheets, options));
}
