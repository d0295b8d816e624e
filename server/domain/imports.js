import { InputError, RuleError } from './errors.js';

export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 10_000;

/** The fields that a spreadsheet column can hold, for each kind of import. */
export const IMPORT_FIELDS = {
  products: [
    'name',
    'variant',
    'category',
    'unit',
    'price',
    'qty',
    'unitCost',
    'totalCost',
    'origin',
    'tare',
  ],
  counterparties: [
    'name',
    'phone',
    'role',
    'balance',
    'receivable',
    'payable',
    'creditLimit',
    'termDays',
  ],
};
export const IMPORT_KINDS = Object.keys(IMPORT_FIELDS);
export const IMPORT_ROW_STATUSES = ['error', 'new', 'existing', 'skipped'];
/** A role is not stored. It decides the side of a `balance` column. */
export const COUNTERPARTY_ROLES = ['customer', 'supplier'];

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns a spreadsheet's name for a zero-based column index: `A`, `Z`, `AA`. */
export function formatColumnLetters(index) {
  return index < 0
    ? ''
    : formatColumnLetters(Math.floor(index / LETTERS.length) - 1) +
        LETTERS[index % LETTERS.length];
}

export function parseColumnLetters(letters) {
  return (
    [...letters].reduce(
      (number, letter) => number * LETTERS.length + LETTERS.indexOf(letter) + 1,
      0,
    ) - 1
  );
}

/** Returns why the columns of a preview cannot be imported yet, or null. */
export function findColumnError(columns) {
  if (!columns.some(column => column.field === 'name')) {
    return new RuleError(
      'import_name_column_missing',
      'no column has the field name',
    );
  }
  const { header } = columns.find(column => column.isAmbiguous) ?? {};
  return header
    ? new RuleError(
        'import_column_ambiguous',
        `column (${header}) needs an entry in options.fields`,
        { header },
      )
    : null;
}

export function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new InputError(
      'import_file_too_large',
      `sizeBytes (${sizeBytes}) exceeds ${MAX_IMPORT_BYTES}`,
    );
  }
}
