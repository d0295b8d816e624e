import { range, sortBy, takeWhile } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { MAX_SHEET_COLUMNS } from '../files/limits.js';
import { hasDecimalComma } from './figures.js';
import { matchHeader, parseHeader } from './header-keys.js';

const TEXT_FIELDS = [
  'name',
  'variant',
  'category',
  'unit',
  'origin',
  'phone',
  'role',
];

/** Splits `columns` into tables that are side by side, in each of which the same header follows a name. */
function splitTables(columns) {
  const nameIndexes = range(columns.length).filter(
    index => columns[index].match?.field === 'name',
  );
  const [firstIndex] = nameIndexes;
  const isRepeated = (nameIndex, offset) =>
    columns[firstIndex + offset]?.key === columns[nameIndex + offset]?.key;
  const startIndexes = nameIndexes
    .slice(1)
    .filter(
      index =>
        columns[index].match.rank === columns[firstIndex].match.rank &&
        isRepeated(index, 1),
    )
    .map(
      index =>
        index -
        takeWhile(range(1, firstIndex + 1), offset =>
          isRepeated(index, -offset),
        ).length,
    );
  return [0, ...startIndexes].map((startIndex, tableIndex) =>
    columns.slice(startIndex, startIndexes[tableIndex]),
  );
}

/**
 * The user's choices come first. Each other field takes its best column: a closing figure, then the
 * most specific header, then any but an opening figure, then the leftmost.
 */
function assignFields(columns, format, chosenFields) {
  const choices = columns.filter(({ index }) => index in chosenFields);
  const matches = sortBy(
    columns.filter(
      column =>
        column.match &&
        !choices.includes(column) &&
        !format.isSuperseded(column, columns),
    ),
    [
      column => !column.isClosing,
      column => column.match.rank,
      column => column.isOpening,
    ],
  );
  const indexesByField = new Map();
  for (const { index, match } of [...choices, ...matches]) {
    const field = index in chosenFields ? chosenFields[index] : match.field;
    if (field in format.fields && !indexesByField.has(field)) {
      indexesByField.set(field, index);
    }
  }
  return new Map(
    Array.from(indexesByField, ([field, index]) => [index, field]),
  );
}

function addFields(columns, bodyRows, format, chosenFields) {
  const fieldsByIndex = assignFields(columns, format, chosenFields);
  const usesDecimalComma = [...fieldsByIndex].some(
    ([index, field]) =>
      !TEXT_FIELDS.includes(field) &&
      bodyRows.some(cells => hasDecimalComma(cells[index])),
  );
  return columns.map(column => {
    const { index, key, hasValues } = column;
    const field = fieldsByIndex.get(index) ?? null;
    const isUndecided = hasValues && !field && !(index in chosenFields);
    const isAmbiguous =
      isUndecided &&
      Boolean(format.isAmbiguous?.(key, [...fieldsByIndex.values()]));
    return { ...column, field, isAmbiguous, usesDecimalComma };
  });
}

/**
 * Returns, for each table of a sheet, its columns that have a header or a value. `field` is null for
 * a column that is not imported.
 */
export function listColumnsByTable(
  headerCells,
  bodyRows,
  format,
  chosenFields = {},
) {
  const columns = range(MAX_SHEET_COLUMNS).flatMap(index => {
    const header = String(headerCells[index] ?? '');
    const hasValues = bodyRows.some(cells => isFilled(cells[index]));
    return header || hasValues
      ? {
          index,
          header,
          hasValues,
          ...parseHeader(header),
          match: matchHeader(header, format),
        }
      : [];
  });
  return splitTables(columns).map(tableColumns =>
    addFields(tableColumns, bodyRows, format, chosenFields),
  );
}
