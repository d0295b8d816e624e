import { readXlsx } from 'hucre/xlsx';
import { expect, test } from 'vitest';
import { createXlsxFileName } from '../../src/xlsx/response.js';
import { createWorkbookBuffer } from '../../src/xlsx/workbook.js';
import { readWorkbook } from '../support/workbooks.js';

function writeColumn(type, values, options) {
  const columns = [{ key: 'value', header: 'Value', type }];
  const rows = values.map(value => ({ value }));
  return createWorkbookBuffer([{ name: 'Data', columns, rows }], options);
}

async function writeAndReadCell(type, value, options) {
  const { Data } = await readWorkbook(
    await writeColumn(type, [value], options),
  );
  return Data[0].Value;
}

test.each([
  '=HYPERLINK("a","b")',
  '+8613800138000',
  '@SUM(A1)',
  '#N/A',
  '#DIV/0!',
  '#1 stall',
  '00123',
  '<b>&amp;</b>]]>',
  'a_x000D_b',
  '_x005F_x0041_',
  '_x0041\u0001',
  'a\u0001\u001F\r\n\tb',
  'a\uFFFE\uFFFFb',
  ' 小白菜🥬 ',
])('keeps the text %j unchanged', async text => {
  expect(await writeAndReadCell('text', text)).toBe(text);
});

test.each([
  ['cents', 9_999_999_999, 99_999_999.99],
  ['cents', -1958, -19.58],
  ['qty', '4.350', 4.35],
  ['integer', 0, 0],
  ['date', '2026-02-01', new Date('2026-02-01T00:00Z')],
  ['text', { type: 'cents', value: 150 }, 1.5],
])('writes %s %j as a typed cell', async (type, value, expectedValue) => {
  expect(await writeAndReadCell(type, value)).toEqual(expectedValue);
});

test.each([
  ['Asia/Shanghai', '2026-01-31T19:30:00Z', '2026-02-01T03:30:00Z'],
  ['Europe/London', '2026-07-01T05:00:00Z', '2026-07-01T06:00:00Z'],
])('writes an instant in %s', async (timeZone, instant, expectedTime) => {
  const cell = await writeAndReadCell('instant', instant, { timeZone });

  expect(cell.getTime()).toBeCloseTo(Date.parse(expectedTime), -1);
});

test('freezes the header and sets widths and number formats', async () => {
  const bytes = await writeColumn('cents', [100]);

  const [sheet] = (await readXlsx(bytes, { readStyles: true })).sheets;

  expect(sheet.freezePane).toEqual({ rows: 1 });
  expect(sheet.columns[0].width).toBe(16);
  expect(sheet.cells.get('1,0').style.numFmt).toBe('#,##0.00');
});

test('continues on a further sheet under the same header', async () => {
  const bytes = await writeColumn('integer', [1, 2, 3], { maxRowsPerSheet: 3 });

  expect(await readWorkbook(bytes)).toEqual({
    Data: [{ Value: 1 }, { Value: 2 }],
    Data_2: [{ Value: 3 }],
  });
});

test('rejects when the row source fails', async () => {
  async function* generateRows() {
    yield { name: 'a' };
    throw new Error('connection lost');
  }
  const columns = [{ key: 'name', header: 'Name' }];

  await expect(
    createWorkbookBuffer([{ name: 'Data', columns, rows: generateRows() }]),
  ).rejects.toThrow('connection lost');
});

test.each([
  [['对账单', '老王', '2026-02-01'], '对账单_老王_2026-02-01.xlsx'],
  [['Statement', '../"a";\r\nb=%00\u202E'], 'Statement_a b 00.xlsx'],
  [['Statement', '🥬'], 'Statement.xlsx'],
  [['菜'.repeat(99)], `${'菜'.repeat(40)}.xlsx`],
])('creates a safe file name from %j', (parts, expectedName) => {
  expect(createXlsxFileName(parts)).toBe(expectedName);
});
