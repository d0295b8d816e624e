import { randomUUID } from 'node:crypto';
import { crc32, deflateRawSync } from 'node:zlib';
import { parseImport } from '../../src/modules/imports/parsing/parse-import.js';
import { createSampleWorkbook } from '../support/sample-workbook.js';

export const PRODUCTS_CSV = `商品名称,分类,单位,售价,期初库存,进价,产地,皮重
西红柿,蔬菜,斤,2.35,1200,1.8,寿光,3
小白菜,本地菜,公斤,4.8,,,,
`;

export const COUNTERPARTIES_CSV = `Name,Phone,Kind,Opening receivable,Opening payable,Credit limit,Terms
Riverside,13800138000,Customer,1200,,5000,15
Green Valley,,Supplier,50,8600.5,,
`;

/** Parses text or bytes in this process. */
export function parseFile(kind, content, options) {
  return parseImport({ kind, bytes: Buffer.from(content), options });
}

/** Lists each row after the header as its record, its skip reason or its first error code. */
export async function listResults(kind, content, options) {
  const { rows, headerRowNumber } = await parseFile(kind, content, options);
  return rows
    .slice(headerRowNumber)
    .map(row => row.record ?? row.reason ?? row.errors[0].code);
}

export async function listRecords(kind, content) {
  const { rows } = await parseFile(kind, content);
  return rows
    .filter(row => row.status !== 'skipped')
    .map(row => row.record ?? row.errors);
}

export function createXlsx(rows) {
  return createSampleWorkbook({ Sheet1: rows });
}

function packIntegers(byteLength, ...values) {
  const bytes = Buffer.alloc(byteLength * values.length);
  values.forEach((value, index) =>
    bytes.writeUIntLE(value, index * byteLength, byteLength),
  );
  return bytes;
}

/** Unlike a zip library, this can understate each entry's size as `maxDeclaredBytes`. */
export function createZip(textsByPath, maxDeclaredBytes = Infinity) {
  let body = Buffer.alloc(0);
  const directoryEntries = Object.entries(textsByPath).map(([path, text]) => {
    const data = deflateRawSync(text);
    const declaredBytes = Math.min(Buffer.byteLength(text), maxDeclaredBytes);
    const fields = Buffer.concat([
      packIntegers(2, 20, 0, 8, 0, 0),
      packIntegers(4, crc32(text), data.length, declaredBytes),
      packIntegers(2, path.length, 0),
    ]);
    const offset = body.length;
    body = Buffer.concat([
      body,
      packIntegers(4, 0x04034b50),
      fields,
      Buffer.from(path),
      data,
    ]);
    return Buffer.concat([
      packIntegers(4, 0x02014b50),
      packIntegers(2, 20),
      fields,
      packIntegers(2, 0, 0, 0),
      packIntegers(4, 0, offset),
      Buffer.from(path),
    ]);
  });
  const directory = Buffer.concat(directoryEntries);
  return Buffer.concat([
    body,
    directory,
    packIntegers(4, 0x06054b50, 0),
    packIntegers(2, directoryEntries.length, directoryEntries.length),
    packIntegers(4, directory.length, body.length),
    packIntegers(2, 0),
  ]);
}

export function createTextCell(address, text) {
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** Creates a workbook that declares a million rows, with Tomato in A2 and `priceXml` as its price. */
export function createRawXlsx({
  priceXml = '',
  rowsXml = '',
  maxDeclaredBytes,
}) {
  const namespace =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return createZip(
    {
      'xl/workbook.xml': `<workbook xmlns:r="${namespace}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="r1" Type="${namespace}/worksheet" Target="sheet.xml"/></Relationships>`,
      'xl/sheet.xml': `<worksheet><dimension ref="A1:XFD1048576"/><sheetData>
        <row r="1">${createTextCell('A1', 'Name')}${createTextCell('B1', 'Price per kg')}</row>
        <row r="2">${createTextCell('A2', 'Tomato')}${priceXml}</row>${rowsXml}</sheetData></worksheet>`,
    },
    maxDeclaredBytes,
  );
}

/** Sends a file to `path` as the member that `business` acts as. Resolves to `{ status, body }`. */
export async function postFile(
  business,
  path,
  { id = randomUUID(), kind, content, options = {} },
) {
  const form = new FormData();
  form.append('id', id);
  form.append('kind', kind);
  form.append('options', JSON.stringify(options));
  form.append('file', new File([content], 'spreadsheet'));
  const response = await business.app.fetchResponse(path, {
    method: 'POST',
    headers: business.headers,
    body: form,
  });
  return { status: response.status, body: await response.json() };
}
