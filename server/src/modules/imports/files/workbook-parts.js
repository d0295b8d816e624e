// Reads what read-excel-file does not report: sizes, hidden sheets, merges and failed formulas.
import { text as readText } from 'node:stream/consumers';
import { InputError } from '@dawnstall/domain/errors';
import { parseColumnLetters } from '@dawnstall/domain/imports';
import yauzl from 'yauzl';
import { MAX_UNPACKED_BYTES } from './limits.js';

const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';
const CELL = /<(?:\w+:)?c\s([^<>]*)(?<!\/)>(.*?)<\/(?:\w+:)?c>/gs;
const VALUE = /<(?:\w+:)?[vt](?:\s[^<>]*)?>[^<]/;
const FORMULA = /<(?:\w+:)?f[\s/>]/;
const ATTRIBUTE = /\b(\w+)=["']([^"']*)/g;

/** Returns the XML parts by path. yauzl fails as soon as an entry exceeds its declared size. */
async function unpackParts(bytes) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entries = [];
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    if (/\.xml(\.rels)?$/.test(entry.fileName)) {
      entries.push(entry);
      unpackedBytes += entry.uncompressedSize;
    }
  }
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new InputError(
      'import_unpacked_too_large',
      `unpackedBytes (${unpackedBytes}) exceeds ${MAX_UNPACKED_BYTES}`,
    );
  }
  const parts = new Map();
  for (const entry of entries) {
    parts.set(
      entry.fileName,
      await readText(await archive.openReadStreamPromise(entry)),
    );
  }
  return parts;
}

/** Namespace prefixes are dropped, so `r:id` is `id`. */
function parseAttributes(text) {
  return Object.fromEntries(
    Array.from(text.matchAll(ATTRIBUTE), ([, name, value]) => [name, value]),
  );
}

function listElements(xml, tagName) {
  const pattern = new RegExp(`<(?:\\w+:)?${tagName}\\s([^<>]*)>`, 'g');
  return Array.from(xml.matchAll(pattern), ([, text]) => parseAttributes(text));
}

function parseAddress(address) {
  const [, letters, rowNumber] = address.match(/^([A-Z]+)(\d+)$/);
  return { rowIndex: rowNumber - 1, columnIndex: parseColumnLetters(letters) };
}

/** The counts come from the cells with values, because a declared dimension includes formatting. */
function inspectSheet(xml) {
  const sheet = { rowCount: 0, columnCount: 0, failedCells: [] };
  for (const [, attributeText, content] of xml.matchAll(CELL)) {
    const hasValue = VALUE.test(content);
    const { r: reference, t: type } = parseAttributes(attributeText);
    const isUncalculated = !hasValue && type !== 'str' && FORMULA.test(content);
    if (hasValue || isUncalculated) {
      const address = parseAddress(reference);
      sheet.rowCount = Math.max(sheet.rowCount, address.rowIndex + 1);
      sheet.columnCount = Math.max(sheet.columnCount, address.columnIndex + 1);
      if (type === 'e' || isUncalculated) {
        sheet.failedCells.push({
          ...address,
          text: content.match(/>(#[^<]+)</)?.[1] ?? '#N/A',
        });
      }
    }
  }
  const merges = listElements(xml, 'mergeCell').map(({ ref }) =>
    ref.split(':').map(parseAddress),
  );
  return { ...sheet, merges };
}

/** Describes the visible worksheets. `number` is a sheet's one-based position in the workbook. */
export async function inspectWorkbook(bytes) {
  const parts = await unpackParts(bytes);
  if (!parts.has(WORKBOOK_PATH)) {
    throw new InputError(
      'import_file_unsupported',
      `archive has no ${WORKBOOK_PATH}`,
    );
  }
  const pathsById = new Map(
    listElements(parts.get(RELATIONSHIPS_PATH), 'Relationship')
      .filter(({ Type }) => Type.endsWith('/worksheet'))
      .map(({ Id, Target }) => [Id, Target.replace(/^(\/xl\/)?/, 'xl/')]),
  );
  return listElements(parts.get(WORKBOOK_PATH), 'sheet').flatMap(
    ({ id, name, state = 'visible' }, index) =>
      state === 'visible' && pathsById.has(id)
        ? {
            name,
            number: index + 1,
            ...inspectSheet(parts.get(pathsById.get(id))),
          }
        : [],
  );
}
