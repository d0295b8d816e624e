import { randomUUID } from 'node:crypto';
import { MAX_IMPORT_BYTES } from '@dawnstall/domain/imports';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { previewSchema } from '../../src/modules/imports/schemas.js';
import { createTestBusiness } from '../support/businesses.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import { createCounterparty, createProduct } from '../support/trades.js';
import {
  COUNTERPARTIES_CSV,
  parseFile,
  postFile,
  PRODUCTS_CSV,
} from './fixtures.js';

const PRODUCTS = { kind: 'products', content: PRODUCTS_CSV };
const COUNTERPARTIES = { kind: 'counterparties', content: COUNTERPARTIES_CSV };

let business;
beforeEach(async () => {
  business = await createTestBusiness();
});

const postPreview = input => postFile(business, '/imports/preview', input);
const postImport = input => postFile(business, '/imports', input);
const listProducts = () => listAllItems(business, '/products');

test('previews a file without storing it', async () => {
  const { body } = await postPreview({
    ...PRODUCTS,
    content: `${PRODUCTS_CSV}梨,,吨`,
  });

  expect(body).toEqual(previewSchema.parse(body));
  expect(body.counts).toEqual({ new: 2, existing: 0, skipped: 1, error: 1 });
  expect(body.columns[3]).toMatchObject({
    header: '售价',
    field: 'price',
    samples: ['2.35', '4.8'],
  });
  expect(await listProducts()).toEqual([]);
});

test('creates products with their opening stock', async () => {
  await postImport(PRODUCTS);

  expect(await listProducts()).toMatchObject([
    { name: '小白菜', offInventory: true, onHand: '0.000' },
    {
      name: '西红柿',
      searchKey: 'xihongshi xhs',
      defaultPriceCents: 235,
      tare: '3.000',
      onHand: '1200.000',
      valueCents: 216000,
    },
  ]);
  await assertLedgerInvariants(business);
});

test('creates counterparties with their opening balances', async () => {
  await postImport(COUNTERPARTIES);

  expect(await listAllItems(business, '/counterparties')).toMatchObject([
    { name: 'Green Valley', receivableCents: 5000, payableCents: 860050 },
    {
      name: 'Riverside',
      phone: '+8613800138000',
      balanceCents: 120000,
      creditLimitCents: 500000,
      paymentTermDays: 15,
    },
    { isWalkIn: true },
  ]);
  await assertLedgerInvariants(business);
});

test('imports more rows than one batch holds', async () => {
  const content = [
    'name,unit,stock',
    ...range(1001).map(index => `Pear ${index},kg,1`),
  ].join('\n');

  await postImport({ ...PRODUCTS, content });

  expect(
    (await listProducts()).filter(product => product.onHand === '1.000'),
  ).toHaveLength(1001);
});

test('creates the records once when two imports of a file overlap', async () => {
  const responses = await Promise.all([
    postImport(COUNTERPARTIES),
    postImport(COUNTERPARTIES),
  ]);

  expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 2]);
});

test('adds nothing for a file whose product was renamed since its import', async () => {
  await postImport(PRODUCTS);
  const [product] = await listProducts();
  await business.patch(`/products/${product.id}`, { name: '上海青' });

  expect((await postImport(PRODUCTS)).body).toMatchObject({
    createdCount: 0,
    existingCount: 2,
  });
});

test('leaves an archived product unchanged, and reports it in the preview', async () => {
  const { id } = await createProduct(business, { name: '西红柿' });
  await business.patch(`/products/${id}`, { archived: true });

  const { body } = await postPreview(PRODUCTS);

  expect(body.rows[1]).toMatchObject({
    status: 'existing',
    existing: { archived: true },
  });
});

test('creates a lot for each of two products in one row', async () => {
  await postImport({
    ...PRODUCTS,
    content: 'name,stock,name,stock\nFig,5 kg,Pear,7 kg',
  });

  expect(await listProducts()).toMatchObject([
    { onHand: '5.000' },
    { onHand: '7.000' },
  ]);
});

test('returns the first result for a repeated id', async () => {
  const input = { ...PRODUCTS, id: randomUUID() };
  await postImport(input);

  expect((await postImport(input)).body).toMatchObject({
    id: input.id,
    createdCount: 2,
  });
});

test('matches a stored counterparty by its phone, or by its name in any case', async () => {
  await createCounterparty(business, {
    name: 'Old Wang',
    phone: '13800138000',
  });
  await createCounterparty(business, { name: 'GREEN VALLEY' });

  const { body } = await postPreview(COUNTERPARTIES);

  expect(body.rows.slice(1).map(row => row.existing.name)).toEqual([
    'Old Wang',
    'GREEN VALLEY',
  ]);
});

test.each([
  ['409 import_has_errors', `${PRODUCTS_CSV}梨,,吨`],
  ['409 import_column_ambiguous', 'name,unit,stock,cost\nPear,kg,10,20'],
  ['409 import_name_column_missing', 'unit,price\nkg,2'],
  ['400 import_file_empty', ',,,\n'],
  ['413 file_too_large', 'a'.repeat(MAX_IMPORT_BYTES + 1)],
])('stores nothing after %s', async (refusal, content) => {
  expect(describeRefusal(await postImport({ ...PRODUCTS, content }))).toBe(
    refusal,
  );
  expect(await listProducts()).toEqual([]);
});

test.each([
  ['products', 'en'],
  ['products', 'zh-CN'],
  ['counterparties', 'en'],
  ['counterparties', 'zh-CN'],
])(
  'reads every column and example of the %s template in %s',
  async (kind, language) => {
    const response = await business.app.fetchResponse(
      `/imports/template?kind=${kind}&language=${language}`,
      {
        headers: business.headers,
      },
    );

    const { columns, rows } = await parseFile(
      kind,
      await response.arrayBuffer(),
      { sheetIndex: 1 },
    );

    expect(columns.filter(column => !column.field)).toEqual([]);
    expect(new Set(rows.slice(1).map(row => row.status))).toEqual(
      new Set(['new']),
    );
  },
);
