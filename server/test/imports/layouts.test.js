// Sheets laid out as traders and their bookkeeping software keep them.
import { describe, expect, test } from 'vitest';
import { listRecords, listResults, parseFile } from './fixtures.js';

describe('a stock sheet', () => {
  test.each([
    '品名,单位,期初库存,本期入库,本期出库,期末库存,进价\n梨,斤,10,100,80,30,2',
    '品名,单位,昨日库存,今日进货,今日销售,今日库存,进价\n梨,斤,10,100,80,30,2',
    '品名,单位,账面数量,实盘数量,盈亏,盘点金额\n梨,斤,32,30,-2,60',
    '品名,单位,期初,,入库,,结存,,\n,,数量,金额,数量,金额,数量,单价,金额\n梨,斤,10,20,100,200,30,2,60',
    'Item,Unit,Opening stock,Opening value,Sold,Closing stock,Cost per unit\nPear,jin,40,80,10,30,2',
  ])('gives its closing stock: %j', async content => {
    expect(await listRecords('products', content)).toMatchObject([
      { qty: '30.000', costCents: 6000, defaultPriceCents: 0 },
    ]);
  });

  test.each([
    '货名,主单位,今日价,最近进价,库存余量',
    '品名 Name,单位 Unit,单价 Price,进价 Unit cost,库存 Stock',
    'Product Description,UOM,Sell price,Buy price,Qty in stock',
    'Product/Service Name,U/M,Sales Price / Rate,Purchase Cost,Quantity On Hand',
  ])('is read under the headers %s', async header => {
    expect(
      await listRecords('products', `${header}\nPear,kg,3,2,10`),
    ).toMatchObject([
      { name: 'Pear', unit: 'kg', defaultPriceCents: 300, costCents: 2000 },
    ]);
  });

  test('needs no choice for an amount beside a unit cost', async () => {
    const { columns } = await parseFile(
      'products',
      '品名,数量,进价,金额\n梨,10斤,2,20',
    );

    expect(columns.at(-1)).toMatchObject({ field: null, isAmbiguous: false });
  });
});

describe('a price list', () => {
  test('has a product for each grade', async () => {
    const content = '品名,规格,单位\n苹果,80#,箱\n苹果,85#,箱\n白菜,斤,';

    expect(await listRecords('products', content)).toMatchObject([
      { name: '苹果 80#' },
      { name: '苹果 85#' },
      { name: '白菜', unit: 'jin' },
    ]);
  });

  test('has the products of tables that are side by side', async () => {
    const content =
      '分类,品名,单价(元/斤),,分类,品名,单价(元/箱)\n蔬菜,白菜,1.2,,水果,苹果,60\n,,,,水果,梨,45';

    expect(await listResults('products', content)).toMatchObject([
      { name: '白菜', category: 'vegetables', unit: 'jin' },
      { name: '苹果', category: 'fruit', unit: 'box' },
      { name: '梨', defaultPriceCents: 4500 },
    ]);
  });

  test('takes categories from its section headings', async () => {
    const content = '品名,单价(元/斤)\n叶菜类,\n白菜,1.2\n二、菌菇,\n香菇,8';

    expect(await listResults('products', content)).toMatchObject([
      'section',
      { name: '白菜', category: 'leafy_greens' },
      'section',
      { name: '香菇', category: '菌菇' },
    ]);
  });

  test('keeps a product that is named like a category', async () => {
    const content = 'Item,Price per kg\nLeek,2\nBeans,';

    expect(await listRecords('products', content)).toHaveLength(2);
  });

  test('reads a market price as no price', async () => {
    expect(
      await listRecords('products', '品名,单价(元/斤)\n香椿,时价'),
    ).toMatchObject([{ defaultPriceCents: 0 }]);
  });
});

describe('a debt sheet', () => {
  test.each([
    '客户名称,上期欠款,本期销售,本期回款,期末欠款\n老王,100,500,200,400',
    '客户,期初余额,本期发生,已收,余额\n老王,100,500,200,400',
    '客户,上月欠款,本月欠款,累计欠款\n老王,100,300,400',
    '客户,应收金额,已收金额,未收金额\n老王,1000,600,400',
    '客户,应收,已收,欠款\n老王,1000,600,400',
    '客户,应付,已付,未付\n老王,1000,600,400',
    '客户,货款,已付,尚欠\n老王,1000,600,400',
    'Customer,Opening balance,Sales,Payments,Closing balance\nWang,100,500,200,400',
    'Customer,Current,1 - 30,31 - 60,Total\nWang,100,300,0,400',
  ])('gives what is still owed: %j', async content => {
    expect(await listRecords('counterparties', content)).toMatchObject([
      { receivableCents: 40000, payableCents: 0 },
    ]);
  });

  test.each([
    '总欠款',
    '合计（大写）叁佰元整',
    '饭店 汇总',
    'Total due',
    'Restaurants Total',
  ])('has no customer named %s', async label => {
    const results = await listResults(
      'counterparties',
      `客户,欠款\n老王,300\n${label},300`,
    );

    expect(results.at(-1)).toBe('total');
  });

  test("keeps a record beside another table's total", async () => {
    const content =
      '客户,欠款,供应商,欠款\n老王,300,老李,500\n合计,300,老赵,70';

    expect(await listRecords('counterparties', content)).toMatchObject([
      { name: '老王', receivableCents: 30000 },
      { name: '老李', payableCents: 50000 },
      { name: '老赵', payableCents: 7000 },
    ]);
  });

  test('takes the side of a balance from its section heading', async () => {
    const content = '姓名,欠款\n客户,\n老王,300\n供应商,\n老李,500';

    expect(await listRecords('counterparties', content)).toMatchObject([
      { name: '老王', receivableCents: 30000 },
      { name: '老李', payableCents: 50000 },
    ]);
  });
});
