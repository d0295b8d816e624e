import { InputError } from '@dawnstall/domain/errors';

const ZIP_SIGNATURE = '504b0304';
// The container of both an .xls workbook and an encrypted .xlsx workbook.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/**
 * @typedef {object} Sheet
 * @property {string} name Empty for CSV.
 * @property {(string | number)[][]} rows Row number N is at index N − 1. An empty cell is `''`.
 * @property {?Error} sizeError Set, with no rows, when the sheet is too large to read.
 */

/**
 * Reads a file by its content, whatever its name. Only the reader that it needs is loaded, because
 * each file is read by a new process.
 *
 * @returns {Promise<Sheet[]>}
 */
export async function readSheets(bytes, scoreHeader) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw bytes.includes('EncryptedPackage', 'utf16le')
      ? new InputError('import_file_encrypted', 'workbook is encrypted')
      : new InputError(
          'import_file_legacy',
          'file is in a binary Office format',
        );
  }
  if (signature === ZIP_SIGNATURE) {
    const { readWorkbook } = await import('./read-workbook.js');
    return readWorkbook(bytes);
  }
  const { readCsv } = await import('./read-csv.js');
  return [{ name: '', rows: readCsv(bytes, scoreHeader), sizeError: null }];
}
