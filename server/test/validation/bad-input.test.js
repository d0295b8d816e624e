import { randomUUID } from 'node:crypto';
import { flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { beforeAll, expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { TEST_INSTANT } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { describeRefusal, generatePhone } from '../support/requests.js';
import { buildSaleInput, createSale, postSale } from '../support/trades.js';

// JSON texts that no field accepts.
const INVALID_VALUES = [
  '"a\\u0000b"',
  '"\\ud800"',
  JSON.stringify('9'.repeat(5000)),
  '-1',
  '0.5',
  '1e30',
  '1e999',
  '9007199254740993',
  '{"toString":1}',
  '['.repeat(20000) + ']'.repeat(20000),
];
const INVALID_QUERY_VALUES = [
  '%00',
  '%ED%A0%80',
  '%',
  '1e999',
  '-1',
  '0000-00-00',
  '2027-02-30',
  'a'.repeat(5000),
];
const OVERSIZED_BODY = JSON.stringify({ name: 'a'.repeat(1024 * 1024) });

let business;
let order;

beforeAll(async () => {
  business = await createTestBusiness();
  order = await createSale(business);
});

async function postText(path, body, headers) {
  const response = await business.app.fetchResponse(path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...business.headers,
      ...headers,
    },
    body,
  });
  return { status: response.status, body: await response.json() };
}

test.each([
  ['/auth/code', () => ({ phone: generatePhone() })],
  ['/auth/verify', () => ({ phone: generatePhone(), code: '123456' })],
  [
    '/businesses',
    () => ({ id: randomUUID(), name: 'Stall', role: 'buyer', market: 'East' }),
  ],
  [
    '/counterparties',
    () => ({ id: randomUUID(), name: 'Canteen', phone: generatePhone() }),
  ],
  [
    '/products',
    () => ({
      id: randomUUID(),
      name: 'Leek',
      category: 'Leaf',
      unit: 'kg',
      defaultPriceCents: 1,
      offInventory: false,
    }),
  ],
  [
    '/lots',
    () => ({
      id: randomUUID(),
      productId: order.lines[0].productId,
      qty: '1',
      costCents: 1,
      origin: 'Farm',
      occurredAt: TEST_INSTANT,
    }),
  ],
  [
    '/orders',
    () =>
      buildSaleInput(business, {
        discountCents: 1,
        payments: [{ amountCents: 1, method: 'cash' }],
        occurredAt: TEST_INSTANT,
      }),
  ],
  [
    '/orders/{id}/payments',
    () => ({ id: randomUUID(), amountCents: 1, method: 'cash' }),
  ],
])(
  'refuses each invalid value in each field of POST %s',
  async (pathTemplate, buildInput) => {
    const path = pathTemplate.replace('{id}', order.id);
    const input = await buildInput();

    for (const fieldPath of Object.keys(flattenObject(input))) {
      const template = JSON.stringify(
        set(structuredClone(input), fieldPath, 'VALUE'),
      );
      for (const value of INVALID_VALUES) {
        const response = await postText(
          path,
          template.replace('"VALUE"', value),
        );
        expect(
          describeRefusal(response),
          `${fieldPath} = ${value.slice(0, 20)}`,
        ).toBe('400 invalid_input');
      }
    }

    expect((await business.post(path, input)).status).not.toBe(400);
  },
);

test.each([
  { qty: '0' },
  { qty: '-1' },
  { qty: '1e3' },
  { qty: '0.0001' },
  { qty: '10000000' },
  { qty: 1 },
  { unitPriceCents: 10000000000 },
  { unitPriceCents: '100' },
  { unit: 'constructor' },
  { lines: [] },
  { occurredAt: '2027-02-30T00:00:00Z' },
  { occurredAt: '0000-01-01T00:00:00Z' },
  { occurredAt: '2000-01-01T00:00:00+14:00' },
])('refuses a sale with %j', async options => {
  expect(describeRefusal(await postSale(business, options))).toBe(
    '400 invalid_input',
  );
});

test('names the invalid field', async () => {
  const { body } = await postSale(business, { qty: '0' });

  expect(body.details.issues).toEqual([
    { path: 'lines.0.qty', message: 'expected more than 0' },
  ]);
});

test('refuses too many lines without validating each', async () => {
  const { body } = await postSale(business, { lines: Array(300_000).fill({}) });

  expect(body).toMatchObject({
    code: 'invalid_input',
    details: { issues: [{ path: 'lines' }] },
  });
});

test.each(['', '{', '{"id":}', 'null', '[]', '"text"', '\u0000'])(
  'refuses the body %j',
  async body => {
    expect(describeRefusal(await postText('/products', body))).toBe(
      '400 invalid_input',
    );
  },
);

test.each(['text/plain', 'multipart/form-data', ''])(
  'refuses the Content-Type "%s"',
  async contentType => {
    const response = await postText(
      '/auth/code',
      JSON.stringify({ phone: generatePhone() }),
      { 'Content-Type': contentType },
    );

    expect(describeRefusal(response)).toBe('400 invalid_input');
  },
);

test.each([
  ['a declared length', { 'Content-Length': String(OVERSIZED_BODY.length) }],
  ['chunked encoding', { 'Transfer-Encoding': 'chunked' }],
])('refuses a body above 1 MB with %s', async (_description, headers) => {
  expect(
    describeRefusal(await postText('/products', OVERSIZED_BODY, headers)),
  ).toBe('413 body_too_large');
});

test.each([
  ['/orders', null],
  ['/orders', []],
  ['/orders', ['2027-01-09', TEST_INSTANT, 1e30]],
  ['/orders', ['2027-02-30', TEST_INSTANT, 1]],
  ['/orders', ['2027-01-09', 'now', 1]],
  ['/products', ['\u0000', randomUUID()]],
  ['/counterparties', ['\ud800', randomUUID()]],
  ['/counterparties', ['a', 'b']],
  ['/accounts', [0.5]],
])('refuses for %s the cursor %j', async (path, sortKey) => {
  const cursor = Buffer.from(JSON.stringify(sortKey)).toString('base64url');

  expect(describeRefusal(await business.get(`${path}?cursor=${cursor}`))).toBe(
    '400 invalid_input',
  );
});

test.each([
  '/orders/%00',
  '/orders/1',
  '/orders?limit=0',
  '/orders?limit=501',
  '/orders?search=a&search=b',
])('refuses GET %s', async path => {
  expect(describeRefusal(await business.get(path))).toBe('400 invalid_input');
});

test.each(routes.filter(route => route.method === 'get' && route.query))(
  'never fails on an invalid query parameter of $path',
  async ({ path, query }) => {
    for (const name of Object.keys(query.shape)) {
      for (const value of INVALID_QUERY_VALUES) {
        const url = `${path.replaceAll(/{\w+}/g, order.id)}?${name}=${value}`;
        const { status } = await business.app.fetchResponse(url, {
          headers: business.headers,
        });
        expect(status, url.slice(0, 100)).not.toBe(500);
      }
    }
  },
);

test('refuses a request without X-Business-Id', async () => {
  expect(describeRefusal(await business.user.get('/products'))).toBe(
    '400 invalid_input',
  );
});
