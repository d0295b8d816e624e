import { InputError, RuleError } from '@dawnstall/domain/errors';
import { isEqual, keyBy } from 'es-toolkit';
import { isFilled } from '../files/clean-cell.js';
import { hasValue } from './skipped-rows.js';
import { createTextKey } from './vocabulary.js';

const MAX_EXCERPT_LENGTH = 60;
// A file saved in an encoding without Chinese has a question mark for each character.
const UNDECODABLE_TEXT = /\ufffd|^\?{2,}$/;
const FORMULA_ERROR = /^(#(N\/A|[A-Z/0]+[!?]|#+)$|=)/;

/** Joins the values of `cells` into one short line for the preview. */
export function createExcerpt(cells) {
  const text = cells
    .filter(isFilled)
    // A spreadsheet shows 15 significant digits.
    .map(cell =>
      typeof cell === 'number' ? Number(cell.toPrecision(15)) : cell,
    )
    .join(' · ');
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed()}…`
    : text;
}

function describeError(error, cells, { index = null, field = null }) {
  if (!(error instanceof RuleError)) {
    throw error;
  }
  const { code, details } = error;
  return {
    columnIndex: index,
    field,
    text: createExcerpt([cells[index]]),
    code,
    details,
  };
}

function parseCell(cell, column, format) {
  if (FORMULA_ERROR.test(cell)) {
    throw new InputError(
      'import_formula_failed',
      `cell (${cell}) has no calculated value`,
    );
  }
  if (UNDECODABLE_TEXT.test(cell)) {
    throw new InputError(
      'import_text_garbled',
      `cell (${cell}) has undecodable characters`,
    );
  }
  if (hasValue(cell)) {
    return format.fields[column.field].parse(cell, column);
  }
  if (column.field === 'name') {
    throw new InputError('import_name_missing', 'row has values but no name');
  }
}

/** An unquoted separator, as in `1,200`, moves each later value of a CSV row to the wrong column. */
function listOverflowErrors(cells, header) {
  const index = cells.findLastIndex(isFilled);
  if (header.cells.length === 0 || index < header.cells.length) {
    return [];
  }
  const error = new InputError(
    'import_extra_cells',
    `row has more than ${header.cells.length} cells`,
  );
  return [describeError(error, cells, { index })];
}

/**
 * Returns `{ record }`, or `{ errors }` with an entry for each invalid cell. `sectionValues` are the
 * defaults of empty cells.
 */
export function parseRow(
  cells,
  { format, header, columns, options },
  sectionValues,
) {
  const errors = listOverflowErrors(cells, header);
  const values = { ...sectionValues };
  for (const column of errors.length > 0 ? [] : columns) {
    try {
      values[column.field] =
        parseCell(cells[column.index], column, format) ?? values[column.field];
    } catch (error) {
      errors.push(describeError(error, cells, column));
    }
  }
  if (errors.length > 0) {
    return { errors };
  }
  try {
    return {
      record: format.createRecord(
        values,
        options,
        keyBy(columns, column => column.field),
      ),
    };
  } catch (error) {
    const { field } = error;
    const column = columns.find(candidate => candidate.field === field) ?? {
      field,
    };
    return { errors: [describeError(error, cells, column)] };
  }
}

/**
 * Returns the result of a row that repeats `original`. Repeated stock or debt may be a copy or a
 * second amount, so only an identical row without either is skipped.
 */
export function describeDuplicate(
  record,
  original,
  cells,
  { format, nameColumn },
) {
  const normalizeName = fields => ({
    ...fields,
    name: createTextKey(fields.name),
  });
  if (
    !format.hasOpeningFigure(record) &&
    isEqual(normalizeName(record), normalizeName(original.record))
  ) {
    return { status: 'skipped', reason: 'duplicate' };
  }
  const { rowNumber } = original;
  const error = new InputError(
    'import_duplicate_row',
    `name repeats row ${rowNumber}`,
    { rowNumber },
  );
  return { status: 'error', errors: [describeError(error, cells, nameColumn)] };
}
