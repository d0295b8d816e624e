import { InputError } from '@dawnstall/domain/errors';
import { maxBy } from 'es-toolkit';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { cleanCell, isFilled } from './clean-cell.js';
import { findSizeError, MAX_SHEET_COLUMNS } from './limits.js';

// With a Western encoding among these, a file with few Chinese characters is misread as it.
const ENCODINGS = ['utf-8', 'utf-8-sig', 'gb18030', 'utf-16-le', 'utf-16-be'];
const DELIMITERS = [',', '\t', ';', '|', '，'];
const SAMPLE_ROW_COUNT = 50;
// Excel reads this line as a setting, and does not number it.
const SEPARATOR_LINE = /^"?sep=."?\n/i;
const SPACE_BEFORE_QUOTED_FIELD = /(?<=[,;|]) +(?="[^"\s,;|])/g;
const MARKUP_OR_JSON = /^\s*(<[!?a-z]|\{|\[\s*[{["])/i;

function decodeText(bytes) {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    noMatchEncoding: 'utf-8',
    maxBytes: bytes.length,
  });
  // jschardet's UTF-8-SIG is iconv-lite's UTF-8.
  const text = encoding && iconv.decode(bytes, encoding.replace('-SIG', ''));
  if (text === null || MARKUP_OR_JSON.test(text)) {
    throw new InputError(
      'import_file_unsupported',
      'file is neither xlsx nor delimited text',
    );
  }
  return text;
}

/** Title rows and decimal commas mislead a count of fields, so recognised headers decide first. */
function chooseDelimiter(text, scoreHeader) {
  const parseSample = options =>
    Papa.parse(text, {
      preview: SAMPLE_ROW_COUNT,
      skipEmptyLines: 'greedy',
      fastMode: false,
      ...options,
    });
  const { meta } = parseSample({ delimitersToGuess: DELIMITERS });
  return maxBy([meta.delimiter, ...DELIMITERS], delimiter =>
    Math.max(
      0,
      ...parseSample({ delimiter }).data.map(cells =>
        scoreHeader(cells.slice(0, MAX_SHEET_COLUMNS)),
      ),
    ),
  );
}

/** Returns the rows of delimited text, up to the last that has a value. */
export function readCsv(bytes, scoreHeader) {
  const text = decodeText(bytes)
    .replace(/\r\n?/g, '\n')
    .replace(SEPARATOR_LINE, '')
    .replace(SPACE_BEFORE_QUOTED_FIELD, '');
  const rows = [];
  let rowCount = 0;
  Papa.parse(text, {
    delimiter: chooseDelimiter(text, scoreHeader),
    // Fast mode splits the whole text before the first row can be refused.
    fastMode: false,
    step({ data, errors }) {
      rowCount += 1;
      if (errors.length > 0) {
        throw new InputError(
          'import_quote_unclosed',
          `row ${rowCount}: ${errors[0].message}`,
          {
            rowNumber: rowCount,
          },
        );
      }
      const columnCount = data.findLastIndex(cell => isFilled(cell.trim())) + 1;
      if (columnCount === 0) {
        return;
      }
      const sizeError = findSizeError({ rowCount, columnCount });
      if (sizeError) {
        throw sizeError;
      }
      rows[rowCount - 1] = data.slice(0, MAX_SHEET_COLUMNS).map(cleanCell);
    },
  });
  return Array.from(rows, cells => cells ?? []);
}
