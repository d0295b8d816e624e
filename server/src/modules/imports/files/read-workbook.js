import { InputError } from '@dawnstall/domain/errors';
// Unlike the `node` entry point, this one unpacks exactly the entries whose sizes yauzl has checked.
import readExcelFile from 'read-excel-file/universal';
import { cleanCell } from './clean-cell.js';
import { findSizeError } from './limits.js';
import { inspectWorkbook } from './workbook-parts.js';

/** Repeats a merged label, such as a category, in each of its rows. A figure counts only once. */
function fillMergedLabels(rows, merges) {
  for (const [start, end = start] of merges) {
    const label = rows[start.rowIndex]?.[start.columnIndex];
    if (label && !/\p{Nd}/u.test(label)) {
      for (const cells of rows.slice(start.rowIndex, end.rowIndex + 1)) {
        cells[start.columnIndex] = label;
      }
    }
  }
}

function createRows(data, { rowCount, failedCells, merges }) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => data[index]?.map(cleanCell) ?? [],
  );
  // read-excel-file returns these as empty, which would import a failed price as 0.
  for (const { rowIndex, columnIndex, text } of failedCells) {
    rows[rowIndex][columnIndex] = text;
  }
  fillMergedLabels(rows, merges);
  return rows;
}

async function readVisibleSheets(bytes) {
  const sheets = await inspectWorkbook(bytes);
  const readableSheets = sheets.filter(sheet => !findSizeError(sheet));
  const numbers = readableSheets.map(sheet => sheet.number);
  const contents =
    numbers.length > 0 ? await readExcelFile(bytes, { sheets: numbers }) : [];
  return sheets.map(sheet => {
    const content = contents[readableSheets.indexOf(sheet)];
    return {
      name: content?.sheet ?? sheet.name,
      rows: content ? createRows(content.data, sheet) : [],
      sizeError: findSizeError(sheet),
    };
  });
}

export async function readWorkbook(bytes) {
  try {
    return await readVisibleSheets(bytes);
  } catch (error) {
    throw error instanceof InputError
      ? error
      : new InputError(
          'import_file_corrupt',
          `workbook is unreadable: ${error.message}`,
        );
  }
}
