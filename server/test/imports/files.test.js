import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { createImage } from '../support/uploads.js';
import {
  createRawXlsx,
  createTextCell,
  createXlsx,
  createZip,
  listRecords,
  listResults,
  parseFile,
  PRODUCTS_CSV,
} from './fixtures.js';

const ROWS = PRODUCTS_CSV.trim()
  .split('\n')
  .map(line => line.split(','));
const COMPOUND_FILE = Buffer.from('d0cf11e0a1b11ae1', 'hex');
const OVERSIZED_XML = ' '.repeat(26 * 1024 * 1024);

test.each([
  ['UTF-8', () => PRODUCTS_CSV],
  ['UTF-8 with a byte-order mark', () => `\ufeff${PRODUCTS_CSV}`],
  ['GB18030', () => iconv.encode(PRODUCTS_CSV, 'gb18030')],
  [
    'UTF-16 with tabs',
    () => iconv.encode(PRODUCTS_CSV.replaceAll(',', '\t'), 'utf-16'),
  ],
  [
    'big-endian UTF-16',
    () => iconv.encode(PRODUCTS_CSV, 'utf-16be', { addBOM: true }),
  ],
  ['mixed line ends', () => PRODUCTS_CSV.replace('\n', '\r\n')],
  [
    'semicolons and decimal commas',
    () => `sep=;\n${PRODUCTS_CSV.replaceAll(',', ';').replaceAll('.', ',')}`,
  ],
  [
    'spaces before quoted fields',
    () => PRODUCTS_CSV.replace('1200', ' "1,200"'),
  ],
  ['reversed columns', () => ROWS.map(cells => cells.toReversed()).join('\n')],
  [
    'title, empty, total and note rows',
    () => `一月库存表\n\n${PRODUCTS_CSV},,,\n合 计：,,,,1200\n制表人：小陈`,
  ],
  [
    'a row of units',
    () => PRODUCTS_CSV.replace('\n', '\n,,,(元),(斤),(元),,\n'),
  ],
  ['xlsx', () => createXlsx(ROWS)],
])('reads a file with %s', async (_, createContent) => {
  expect(await listRecords('products', await createContent())).toEqual([
    {
      name: '西红柿',
      category: 'vegetables',
      unit: 'jin',
      defaultPriceCents: 235,
      offInventory: false,
      qty: '1200.000',
      costCents: 216000,
      origin: '寿光',
      tare: '3.000',
    },
    {
      name: '小白菜',
      category: '本地菜',
      unit: 'kg',
      defaultPriceCents: 480,
      offInventory: true,
      qty: '0.000',
      costCents: 0,
      origin: null,
      tare: null,
    },
  ]);
});

test('decodes one GB18030 cell in an English file', async () => {
  const content = Buffer.from(
    'name,unit\n\xd0\xa1\xb0\xd7\xb2\xcb,kg',
    'latin1',
  );

  expect(await listRecords('products', content)).toMatchObject([
    { name: '小白菜' },
  ]);
});

test('decodes a single GB18030 character', async () => {
  const content = iconv.encode('name,unit\n梨,kg', 'gb18030');

  expect(await listRecords('products', content)).toMatchObject([
    { name: '梨' },
  ]);
});

test('reports a cell in an unsupported encoding', async () => {
  const content = Buffer.from('name,unit,price\nPear,kg,¥2.50', 'latin1');

  expect(await listResults('products', content)).toEqual([
    'import_text_garbled',
  ]);
});

test('numbers rows as a spreadsheet does', async () => {
  const { rows } = await parseFile(
    'products',
    'Prices\n\nname,unit,price\n"Red\nonion",kg,2\nPear,kg,ask',
  );

  expect(rows.at(-1)).toMatchObject({
    rowNumber: 5,
    errors: [
      {
        columnIndex: 2,
        field: 'price',
        text: 'ask',
        code: 'import_number_invalid',
      },
    ],
  });
});

describe('a workbook', () => {
  const sheets = [
    { name: 'Customers', rows: [['Name', 'Phone'], ['Wang']] },
    { name: 'Old stock', rows: ROWS, hidden: true },
    { name: 'Stock', rows: ROWS },
  ];

  test('opens at the visible sheet whose headers match best', async () => {
    expect(
      await parseFile('products', await writeXlsx({ sheets })),
    ).toMatchObject({
      sheetNames: ['Customers', 'Stock'],
      sheetIndex: 1,
    });
  });

  test('opens at the chosen sheet', async () => {
    const options = { sheetIndex: 0, defaultUnit: 'kg' };

    expect(
      await listResults('products', await writeXlsx({ sheets }), options),
    ).toMatchObject([{ name: 'Wang' }]);
  });

  test('gives a merged category to each of its rows', async () => {
    const rows = [
      ['分类', '品名', '单位'],
      ['水果', '苹果', '箱'],
      [null, '梨', '箱'],
    ];
    const merges = [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }];
    const content = await writeXlsx({ sheets: [{ name: 'A', rows, merges }] });

    expect(await listRecords('products', content)).toMatchObject([
      { category: 'fruit' },
      { category: 'fruit' },
    ]);
  });

  test("uses a formula's cached value without its floating-point error", async () => {
    const priceXml = '<c r="B2"><f>4.7/2</f><v>2.3499999999999996</v></c>';

    expect(
      await listResults('products', createRawXlsx({ priceXml })),
    ).toMatchObject([{ defaultPriceCents: 235 }]);
  });

  test.each([
    ['failed', '<c r="B2" t="e"><f>1/0</f><v>#DIV/0!</v></c>'],
    ['was never calculated', '<c r="B2"><f>4.7/2</f></c>'],
  ])('reports a formula that %s', async (_, priceXml) => {
    expect(await listResults('products', createRawXlsx({ priceXml }))).toEqual([
      'import_formula_failed',
    ]);
  });

  test('ignores formatting that reaches the last row', async () => {
    const rowsXml = '<row r="1048576"><c r="A1048576"/></row>';

    expect(
      await listResults('products', createRawXlsx({ rowsXml })),
    ).toMatchObject([{ name: 'Tomato' }]);
  });
});

test.each([
  ['an empty file', 'import_file_empty', () => ''],
  ['an .xls workbook', 'import_file_legacy', () => COMPOUND_FILE],
  [
    'an encrypted workbook',
    'import_file_encrypted',
    () =>
      Buffer.concat([
        COMPOUND_FILE,
        Buffer.from('EncryptedPackage', 'utf16le'),
      ]),
  ],
  [
    'a truncated workbook',
    'import_file_corrupt',
    () => createRawXlsx({}).subarray(0, 300),
  ],
  [
    'another kind of archive',
    'import_file_unsupported',
    () => createZip({ 'word/document.xml': '<a/>' }),
  ],
  ['a photo', 'import_file_unsupported', () => createImage().jpeg().toBuffer()],
  [
    'a web page',
    'import_file_unsupported',
    () => '<html><table></table></html>',
  ],
  [
    'an unclosed quote',
    'import_quote_unclosed',
    () => 'name,unit\n"Pear,kg\nApple,kg',
  ],
  [
    '10,001 records',
    'import_too_many_rows',
    () => `name,unit\n${'Pear,kg\n'.repeat(10_001)}`,
  ],
  ['101 columns', 'import_too_many_columns', () => 'a,'.repeat(101)],
  [
    'a value in the millionth row',
    'import_too_many_rows',
    () =>
      createRawXlsx({
        rowsXml: `<row r="1000000">${createTextCell('A1000000', 'Pear')}</row>`,
      }),
  ],
  [
    'a workbook that unpacks to 26 MB',
    'import_unpacked_too_large',
    () => createRawXlsx({ rowsXml: OVERSIZED_XML }),
  ],
  [
    'a workbook that understates its size',
    'import_file_corrupt',
    () => createRawXlsx({ rowsXml: OVERSIZED_XML, maxDeclaredBytes: 1000 }),
  ],
])('refuses %s with %s', async (_, code, createContent) => {
  await expect(
    parseFile('products', await createContent()),
  ).rejects.toMatchObject({ code });
});
