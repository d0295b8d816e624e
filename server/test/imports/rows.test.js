import { describe, expect, test } from 'vitest';
import { createXlsx, listResults } from './fixtures.js';

describe('products', () => {
  test.each([
    [
      'NAME|Unit|PRICE',
      'Pear|Boxes|¥1,200.00',
      { unit: 'box', defaultPriceCents: 120000 },
    ],
    [
      '品名|单位|单价',
      '梨|千克|１２．５元',
      { unit: 'kg', defaultPriceCents: 1250 },
    ],
    ['品名|库存', '梨|100斤', { unit: 'jin', qty: '100.000' }],
    ['品名|库存(斤)', '梨|1,200', { qty: '1200.000' }],
    ['品名|库存', '梨|1.2万斤', { qty: '12000.000' }],
    ['品名|单价（元/斤）', '梨|2.5', { unit: 'jin', defaultPriceCents: 250 }],
    [
      '品名|单位|单价(元/斤)|库存',
      '梨|公斤|2.5|101斤',
      { defaultPriceCents: 500, qty: '50.500' },
    ],
    [
      'name|stock_kg|cost per jin',
      'Pear|3|1.833333',
      { unit: 'kg', costCents: 1100 },
    ],
    [
      'name|unit|stock|unit cost|total cost',
      'Pear|kg|300|3.33|1000',
      { costCents: 100000 },
    ],
    ['name|unit|stock', 'Pear|kg|0', { offInventory: false }],
    ['name|unit|stock', 'Pear|kg|—', { offInventory: true }],
  ])('reads %s: %s', async (header, row, expected) => {
    expect(await listResults('products', `${header}\n${row}`)).toMatchObject([
      expected,
    ]);
  });

  test.each([
    ['name|price', 'Pear|2', 'import_unit_missing'],
    ['name|unit', '|kg', 'import_name_missing'],
    ['name|unit', '???|kg', 'import_text_garbled'],
    ['name|unit', `${'a'.repeat(41)}|kg`, 'import_text_too_long'],
    ['品名|单位|库存(吨)', '梨|斤|2', 'import_unit_unknown'],
    ['name|unit|price', 'Pear|kg|$2', 'import_currency_foreign'],
    ['name|unit|price (USD)', 'Pear|kg|2', 'import_unit_unknown'],
    ['品名|单位|库存', '梨|箱|100斤', 'unit_mismatch'],
    ['品名|单位|单价', '梨|斤|3块5', 'import_number_invalid'],
    ['品名|单位|单价', '梨|斤|2-3', 'import_number_invalid'],
    ['name|unit|price', 'Pear|kg|2.355', 'number_too_precise'],
    ['name|unit|price/kg', 'Pear|jin|2.35', 'number_too_precise'],
    ['name|unit|price', 'Pear|kg|1e30', 'amount_too_large'],
    ['name|unit|stock', 'Pear|kg|-5', 'import_number_negative'],
    ['name|unit|price|stock', 'Pear|kg|2,5|1,200', 'import_number_ambiguous'],
    ['name|unit|price|stock', 'Pear|kg|2,5|1.200', 'import_number_ambiguous'],
    ['name|unit|total cost', 'Pear|kg|50', 'import_cost_without_stock'],
    [
      'name|unit|stock|unit cost|total cost',
      'Pear|kg|10|2|50',
      'import_cost_mismatch',
    ],
    ['name,unit,price', 'Pear,kg,¥1,200.00', 'import_extra_cells'],
  ])('refuses %s: %s with %s', async (header, row, code) => {
    expect(await listResults('products', `${header}\n${row}`)).toEqual([code]);
  });

  test('reads a price under a stock heading as the cost', async () => {
    const content = '品名,单位,期初库存,,\n,,数量,单价,金额\n梨,斤,10,2,20';

    expect(await listResults('products', content)).toMatchObject([
      'header',
      { qty: '10.000', costCents: 2000, defaultPriceCents: 0 },
    ]);
  });

  test('skips a last row that only sums the others', async () => {
    const results = await listResults(
      'products',
      'name,unit,stock\nPear,kg,5\nFig,kg,7\n,,12',
    );

    expect(results.at(-1)).toBe('total');
  });

  test('uses the chosen columns of a sheet without a header', async () => {
    const options = { fields: { 0: 'name', 1: 'price' }, defaultUnit: 'jin' };

    expect(await listResults('products', 'Pear,2.5', options)).toMatchObject([
      { name: 'Pear', unit: 'jin', defaultPriceCents: 250 },
    ]);
  });
});

describe('counterparties', () => {
  test.each([
    13800138000,
    '138 0013 8000',
    '+86 138-0013-8000',
    '（+86）138 0013 8000',
    '8613800138000',
    '１３８００１３８０００',
    '13800138000.0',
    '="13800138000"',
    '\u202d13800138000\u202c',
    '1.3800138000E+10',
  ])('reads the phone %s', async phone => {
    const content = await createXlsx([
      ['姓名', '电话'],
      ['老王', phone],
    ]);

    expect(await listResults('counterparties', content)).toMatchObject([
      { phone: '+8613800138000' },
    ]);
  });

  test.each([
    ['客户名称|欠款', '老王|500', { receivableCents: 50000, payableCents: 0 }],
    [
      '名称|类型|余额(万元)',
      '老王|供应商|1.5',
      { receivableCents: 0, payableCents: 1500000 },
    ],
    [
      'name|receivable',
      'Wang|-¥200',
      { receivableCents: 0, payableCents: 20000 },
    ],
    ['name|payable', 'Wang|86.5-', { receivableCents: 8650 }],
    [
      'supplier|balance',
      'Wang|(200.00)',
      { receivableCents: 20000, payableCents: 0 },
    ],
    [
      '名称|额度|账期',
      '老王|不限|月结',
      { creditLimitCents: null, paymentTermDays: 30 },
    ],
    [
      'name|terms',
      'Total Foods|Net 15',
      { name: 'Total Foods', paymentTermDays: 15 },
    ],
  ])('reads %s: %s', async (header, row, expected) => {
    expect(
      await listResults('counterparties', `${header}\n${row}`),
    ).toMatchObject([expected]);
  });

  test.each([
    ['name|phone', 'Wang|1.38E+10', 'import_phone_truncated'],
    ['name|phone', 'Wang|13800138000,13900139000', 'import_phone_invalid'],
    ['name|balance', 'Wang|500', 'import_role_missing'],
    ['name|balance|receivable', 'Wang|500|300', 'import_balance_mismatch'],
    ['name|receivable', 'Wang|5 kg', 'import_amount_has_unit'],
    ['name|terms', 'Wang|400', 'import_term_invalid'],
  ])('refuses %s: %s with %s', async (header, row, code) => {
    expect(await listResults('counterparties', `${header}\n${row}`)).toEqual([
      code,
    ]);
  });

  test.each([
    ['skips an identical row without a balance', 'Wang,,\nWANG,,', 'duplicate'],
    [
      'refuses a repeated balance',
      'Wang,,500\nWang,,500',
      'import_duplicate_row',
    ],
    [
      'keeps a namesake with another phone',
      'Wang,13800138000,\nWang,13900139000,',
      { name: 'Wang' },
    ],
  ])('%s', async (_, rows, expected) => {
    expect(
      await listResults('counterparties', `name,phone,receivable\n${rows}`),
    ).toMatchObject([{ name: 'Wang' }, expected]);
  });
});
