import { zipObject } from 'es-toolkit';
import readExcelFile from 'read-excel-file/node';

/** Resolves to each sheet's rows by sheet name. A row is an object whose keys are the headers. */
export async function readWorkbook(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(
    sheets.map(({ sheet, data: [headers, ...rows] }) => [
      sheet,
      rows.map(row => zipObject(headers, row)),
    ]),
  );
}
