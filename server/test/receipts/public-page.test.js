import { hash, randomUUID } from 'node:crypto';
import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { beforeEach, expect, inject, test } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createTestApp } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { createAllowance, createReplacement } from '../support/corrections.js';
import {
  listOrderDeletions,
  tamperWithDatabase,
} from '../support/tampering.js';
import {
  cancelOrder,
  createLot,
  createProduct,
  createSale,
  getOrder,
  postPayment,
} from '../support/trades.js';

let logLines;
let business;
let order;

beforeEach(async () => {
  logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  business = await createTestBusiness({ app: createTestApp({ logger }) });
  const product = await createProduct(business);
  await createLot(business, product, {
    qty: '10',
    costCents: 1234,
    origin: 'Shouguang',
  });
  order = await createSale(business, { product, qty: '10' });
});

async function fetchPage({
  orderId = order.id,
  businessId = business.id,
  languages = 'en-GB',
  query = '',
} = {}) {
  const response = await business.app.fetchResponse(
    `/r/${createReceiptToken({ businessId, orderId })}${query}`,
    {
      headers: { 'Accept-Language': languages },
    },
  );
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    text: await response.text(),
  };
}

async function listAmounts() {
  return [...new Set((await fetchPage()).text.match(/¥[\d.]+/g))];
}

test('shows the voucher fields without sign-in', async () => {
  await business.patch('/businesses/current', {
    stallNumber: 'B-17',
    address: '8 Market Road',
    contactPhone: '13900001234',
  });

  const { text } = await fetchPage();

  const expectedTexts = [
    'Receipt verified',
    'Test stall',
    'East Market',
    'B-17',
    '8 Market Road',
    '139 0000 1234',
    'Tomato',
    'Shouguang',
    '10 kg',
    '2027-01-09 04:00',
    '贰拾元整',
    order.hash,
  ];
  expect(expectedTexts.filter(expected => !text.includes(expected))).toEqual(
    [],
  );
});

test('shows no payment, debt or cost', async () => {
  await postPayment(business, order, { amountCents: 700 });

  expect(await listAmounts()).toEqual(['¥2.00', '¥20.00']);
});

test('does not distinguish a paid order from an unpaid one by a stamp', async () => {
  await postPayment(business, order, { amountCents: 2000 });

  expect((await fetchPage()).text).not.toContain('Paid');
});

test('lists the hash of a copy printed before a later revision', async () => {
  await postPayment(business, order, { amountCents: 700 });

  expect((await fetchPage()).text).toContain(order.hash);
});

test.each([
  [{ languages: 'zh-TW,en;q=0.8' }, 'zh-CN'],
  [{ languages: 'zh;q=0.5,fr' }, 'en'],
  [{ languages: '' }, 'zh-CN'],
  [{ languages: 'zh-CN', query: '?language=en' }, 'en'],
])('answers %j in %s', async (options, expected) => {
  expect((await fetchPage(options)).text).toContain(
    `<html lang="${expected}">`,
  );
});

test('states that the sale was cancelled', async () => {
  await cancelOrder(business, order);

  expect((await fetchPage()).text).toContain('This sale was cancelled');
});

test('shows the signed amounts of an altered order', async () => {
  await tamperWithDatabase(inject('databaseUrl'), [
    'UPDATE trade_orders SET total_cents = 1 WHERE id = $1',
    order.id,
  ]);

  expect((await fetchPage()).text).toContain('Record altered');
  expect(await listAmounts()).toEqual(['¥2.00', '¥20.00']);
});

test('reports a deleted order as altered', async () => {
  await tamperWithDatabase(inject('databaseUrl'), ...listOrderDeletions(order));

  expect((await fetchPage()).text).toContain('Record altered');
});

test('reports an order without a revision as unsigned', async () => {
  await tamperWithDatabase(inject('databaseUrl'), [
    'DELETE FROM chain_revisions WHERE record_id = $1',
    order.id,
  ]);

  expect((await fetchPage()).text).toContain('no valid signature');
});

test('explains that an unknown order may not have synced', async () => {
  expect(await fetchPage({ orderId: randomUUID() })).toMatchObject({
    status: 404,
    text: expect.stringContaining('back online'),
  });
});

test('has no page for a purchase', async () => {
  const purchase = await createSale(business, { direction: 'purchase' });

  expect((await fetchPage({ orderId: purchase.id })).status).toBe(404);
});

test("has no page under another business's id", async () => {
  expect(
    (await fetchPage({ businessId: (await createTestBusiness()).id })).status,
  ).toBe(404);
});

test('explains a truncated address', async () => {
  expect((await fetchPage({ orderId: 'abc' })).text).toContain(
    'This link is incomplete',
  );
});

test('allows only its own stylesheet and images', async () => {
  const { headers, text } = await fetchPage();

  const styleHash = hash(
    'sha256',
    text.match(/<style>(.*)<\/style>/s)[1],
    'base64',
  );
  expect(headers['content-security-policy']).toBe(
    `default-src 'none'; style-src 'sha256-${styleHash}'; img-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  );
});

test('forbids caching, indexing and referrers', async () => {
  expect((await fetchPage()).headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex, nofollow, noarchive',
  });
});

test('logs neither the token nor the order id in it', async () => {
  await getOrder(business, order.id);
  await fetchPage();
  await fetchPage({ query: '/' });

  expect(logLines.join()).toContain('/r/:token');
  expect(logLines.join().toLowerCase()).not.toContain(order.id.slice(-12));
});

test('shows a credit and the total after it', async () => {
  await createAllowance(business, order, 150);

  expect(await listAmounts()).toEqual(['¥2.00', '¥20.00', '¥1.50', '¥18.50']);
});

test('shows the signed credit of an altered credit note', async () => {
  await createAllowance(business, order, 150);
  await tamperWithDatabase(inject('databaseUrl'), [
    'UPDATE credit_note_lines SET amount_cents = 1 WHERE business_id = $1',
    business.id,
  ]);

  expect(await listAmounts()).toContain('¥18.50');
});

test("a corrected sale gives its replacement's reference", async () => {
  const { reference } = await createReplacement(business, order);

  expect((await fetchPage()).text).toMatch(
    new RegExp(`This sale was corrected.*New order.*#${reference}`, 's'),
  );
});

test("a replacement gives the corrected sale's reference", async () => {
  const { id } = await createReplacement(business, order);

  expect((await fetchPage({ orderId: id })).text).toMatch(
    new RegExp(`Replaces.*#${order.reference}`, 's'),
  );
});
