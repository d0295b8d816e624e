import { range, sortBy } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { MAX_SHEET_COLUMNS } from '../files/limits.js';
import { hasDecimalComma } from './figures.js';
import { matchHeader, parseHeader } from './headers.js';

const TEXT_FIELDS = ['name', 'category', 'unit', 'origin', 'phone', 'role'];

/** The user's choices come first. Each other field takes its best column, the leftmost of equals. */
function assignFields(headerCells, format, chosenFields) {
  const choices = Object.entries(chosenFields).map(([index, field]) => ({
    index: Number(index),
    field,
  }));
  const matches = headerCells
    .map((cell, index) => ({ index, ...matchHeader(cell, format) }))
    .filter(({ index, field }) => field && !(index in chosenFields));
  const indexesByField = new Map();
  for (const { index, field } of [...choices, ...sortBy(matches, ['rank'])]) {
    if (field in format.fields && !indexesByField.has(field)) {
      indexesByField.set(field, index);
    }
  }
  return new Map(
    Array.from(indexesByField, ([field, index]) => [index, field]),
  );
}

/** Describes each column that has a header or a value. `field` is null for one that is not imported. */
export function createColumns(
  headerCells,
  bodyRows,
  format,
  chosenFields = {},
) {
  const fieldsByIndex = assignFields(headerCells, format, chosenFields);
  const usesDecimalComma = [...fieldsByIndex].some(
    ([index, field]) =>
      !TEXT_FIELDS.includes(field) &&
      bodyRows.some(cells => hasDecimalComma(cells[index])),
  );
  return range(MAX_SHEET_COLUMNS).flatMap(index => {
    const header = String(headerCells[index] ?? '');
    const hasValues = bodyRows.some(cells => isFilled(cells[index]));
    if (!header && !hasValues) {
      return [];
    }
    const field = fieldsByIndex.get(index) ?? null;
    const { key, measure } = parseHeader(header);
    const isUndecided = hasValues && !field && !(index in chosenFields);
    const isAmbiguous =
      isUndecided && Boolean(format.ambiguousHeader?.test(key));
    return {
      index,
      header,
      key,
      measure,
      field,
      isAmbiguous,
      usesDecimalComma,
    };
  });
}
