import { InputError } from '@dawnstall/domain/errors';
import { MAX_IMPORT_ROWS } from '@dawnstall/domain/imports';

export const MAX_UNPACKED_BYTES = 25 * 1024 * 1024;
/** Allows for title rows, and an empty row after each record. */
const MAX_SHEET_ROWS = 2 * MAX_IMPORT_ROWS + 100;
export const MAX_SHEET_COLUMNS = 100;

export function createRowLimitError() {
  return new InputError(
    'import_too_many_rows',
    `sheet has more than ${MAX_IMPORT_ROWS} rows`,
  );
}

/** Returns the refusal of a sheet whose values extend to these counts, or null. */
export function findSizeError({ rowCount, columnCount }) {
  if (columnCount > MAX_SHEET_COLUMNS) {
    return new InputError(
      'import_too_many_columns',
      `columnCount (${columnCount}) exceeds ${MAX_SHEET_COLUMNS}`,
    );
  }
  return rowCount > MAX_SHEET_ROWS ? createRowLimitError() : null;
}
