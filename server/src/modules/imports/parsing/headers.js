// Finds a sheet's header, which may span two rows.
import { maxBy, range } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { parseHeaderMeasure } from './figures.js';

const SEARCHED_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 80;
// Outweighs every other field together.
const NAME_SCORE = 100;
const BRACKETED_TEXT = /[([【]([^()[\]【】]*)[)\]】]/g;
const TRAILING_MEASURE =
  /(?<=.)(?:万?元|¥)?(?:\/|[ _]per[ _]|[ _]in )?(?:kg|jin|box|bag|piece|lbs?|公斤|千克|斤|箱|袋|件|吨|万?元)$/;
const NUMERIC_TEXT = /^[¥+-]?\d[\d., ]*$/;

/** Splits `单价(元/斤)` into the `key` that identifies a field, and the `measure` of its values. */
export function parseHeader(header) {
  const text = String(header)
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .toLowerCase();
  const label = text.replace(BRACKETED_TEXT, '').trim();
  const annotations = [
    ...Array.from(text.matchAll(BRACKETED_TEXT), match => match[1]),
    ...(label.match(TRAILING_MEASURE) ?? []).map(suffix =>
      suffix.replace(/[ _]in |_/g, ''),
    ),
  ];
  const measures = annotations
    .flatMap(annotation => annotation.split(/[,;:]/))
    .map(parseHeaderMeasure);
  return {
    key: label.replace(TRAILING_MEASURE, '').replace(/[^\p{L}]/gu, ''),
    measure: measures.find(measure => measure.unitText || measure.scale) ?? {},
  };
}

/** Returns `{ field, rank }` for a recognised header. A lower rank is a more specific match. */
export function matchHeader(header, format) {
  const { key, measure } = parseHeader(header);
  const keys = measure.unitText ? [key, `${key}perunit`] : [key];
  return Object.entries(format.fields)
    .map(([field, { headers }]) => ({
      field,
      rank: headers.findIndex(pattern => keys.some(text => pattern.test(text))),
    }))
    .find(match => match.rank >= 0);
}

function hasNumber(cells) {
  return cells.some(cell => NUMERIC_TEXT.test(cell));
}

/** Rates `cells` as a header by the fields that they name. */
export function scoreHeader(cells, format) {
  const fields = new Set(
    cells
      .filter(isFilled)
      .flatMap(cell => matchHeader(cell, format)?.field ?? []),
  );
  // A record can contain one such word, as its kind "Customer".
  if (fields.size === 1 && hasNumber(cells)) {
    return 0;
  }
  return fields.size + (fields.has('name') && fields.size > 1 ? NAME_SCORE : 0);
}

export function scoreSheet(rows, format) {
  return Math.max(
    0,
    ...rows
      .slice(0, SEARCHED_ROW_COUNT)
      .map(cells => scoreHeader(cells, format)),
  );
}

/** Without a recognised word, the first of the fullest rows is the header, unless it has a number. */
function findHeaderIndex(rows, format) {
  const searchedRows = rows.slice(0, SEARCHED_ROW_COUNT);
  if (scoreSheet(rows, format) > 0) {
    return rows.indexOf(
      maxBy(searchedRows, cells => scoreHeader(cells, format)),
    );
  }
  const fullestRow = maxBy(
    searchedRows,
    cells => cells.filter(isFilled).length,
  );
  return fullestRow && !/\d/.test(fullestRow.join())
    ? rows.indexOf(fullestRow)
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
