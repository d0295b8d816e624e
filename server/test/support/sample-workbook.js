import { writeXlsx } from 'hucre/xlsx';

/** Creates a workbook from each sheet's rows, keyed by sheet name. */
export function createSampleWorkbook(rowsBySheetName) {
  return writeXlsx({
    sheets: Object.entries(rowsBySheetName).map(([name, rows]) => ({
      name,
      rows,
    })),
  });
}
