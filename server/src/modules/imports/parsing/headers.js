// Finds a sheet's header, which may span two rows.
import { maxBy, range } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { parseHeaderMeasure } from './figures.js';
import { BRACKETED_TEXT, matchHeader } from './header-keys.js';

const SEARCHED_ROW_COUNT = 50;
// Outweighs every other field together.
const NAME_SCORE = 100;
const NUMERIC_TEXT = /^[¥+-]?\d[\d., ]*$/;

function hasNumber(cells) {
  return cells.some(cell => NUMERIC_TEXT.test(cell));
}

/** Rates `cells` as a header by the fields that they name, then by how few other cells they have. */
export function scoreHeader(cells, format) {
  const filledCells = cells.filter(isFilled);
  const fields = new Set(
    filledCells.flatMap(cell => matchHeader(cell, format)?.field ?? []),
  );
  // A record can contain one such word, as its kind "Customer".
  if (fields.size === 1 && hasNumber(cells)) {
    return 0;
  }
  const matchedShare = fields.size / (filledCells.length + 1);
  return (
    fields.size +
    (fields.has('name') && fields.size > 1 ? NAME_SCORE + matchedShare : 0)
  );
}

export function scoreSheet(rows, format) {
  return Math.max(
    0,
    ...rows
      .slice(0, SEARCHED_ROW_COUNT)
      .map(cells => scoreHeader(cells, format)),
  );
}

/** Without a recognised word, the first row with the most values is the header, unless it has a number. */
function findHeaderIndex(rows, format) {
  const searchedRows = rows.slice(0, SEARCHED_ROW_COUNT);
  if (scoreSheet(rows, format) > 0) {
    return rows.indexOf(
      maxBy(searchedRows, cells => scoreHeader(cells, format)),
    );
  }
  const densestRow = maxBy(
    searchedRows,
    cells => cells.filter(isFilled).length,
  );
  return densestRow && !/\d/.test(densestRow.join())
    ? rows.indexOf(densestRow)
    : -1;
}

function isMeasure(cell) {
  const { unitText, isCurrency } = parseHeaderMeasure(
    String(cell).replace(/[[\]]/g, ''),
  );
  return Boolean(unitText || isCurrency) || /^\(?(days|天)\)?$/.test(cell);
}

/** True when `lowerCells` holds measures or subheadings, and no name or unit of a record. */
function isHeaderContinuation(upperCells, lowerCells, format) {
  const fields = upperCells.map(cell => matchHeader(cell, format)?.field);
  const isAdded = (cell, index) => isFilled(cell) && cell !== upperCells[index];
  const addedCells = lowerCells.filter(isAdded);
  return (
    fields.includes('name') &&
    !lowerCells.some(
      (cell, index) =>
        isAdded(cell, index) && ['name', 'unit'].includes(fields[index]),
    ) &&
    !/\d/.test(addedCells.join()) &&
    addedCells.some(cell => isMeasure(cell) || matchHeader(cell, format))
  );
}

/** A group heading such as 期初库存 also covers the empty cells to its right. */
function joinHeaderRows(upperCells, lowerCells, format) {
  return range(Math.max(upperCells.length, lowerCells.length)).map(index => {
    const [upper = '', lower = ''] = [upperCells[index], lowerCells[index]];
    if (!isFilled(lower) || lower === upper) {
      return upper;
    }
    const group = upperCells.slice(0, index + 1).findLast(isFilled) ?? '';
    const candidates = isMeasure(lower) ? [] : [`${group} ${lower}`, lower];
    return (
      candidates.find(header => matchHeader(header, format)) ??
      (upper ? `${upper} (${lower.replace(BRACKETED_TEXT, '$1')})` : lower)
    );
  });
}

/**
 * Returns the header's `cells` and its rows, from `startIndex` to before `endIndex`.
 * `headerRowNumber` overrides the search, and is 0 for a sheet without a header.
 */
export function findHeader(rows, format, headerRowNumber) {
  const index =
    headerRowNumber === undefined
      ? findHeaderIndex(rows, format)
      : headerRowNumber - 1;
  if (!rows[index]) {
    return { startIndex: -1, endIndex: 0, cells: [] };
  }
  for (const startIndex of [index, index - 1]) {
    const [upperCells = [], lowerCells = []] = [
      rows[startIndex],
      rows[startIndex + 1],
    ];
    if (isHeaderContinuation(upperCells, lowerCells, format)) {
      return {
        startIndex,
        endIndex: startIndex + 2,
        cells: joinHeaderRows(upperCells, lowerCells, format),
      };
    }
  }
  return { startIndex: index, endIndex: index + 1, cells: rows[index] };
}
