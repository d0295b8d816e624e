import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { get, has } from 'es-toolkit/compat';
import { beforeAll, describe, expect, test } from 'vitest';
import { operations } from '../isolation/operations.js';
import { createRecordOfEachType } from '../isolation/record-factories.js';
import { createTestApp, TEST_INSTANT } from '../support/app.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { upgradeBusiness } from '../support/plans.js';
import { describeRefusal } from '../support/requests.js';
import { createSale, postSale } from '../support/trades.js';
import { createUpload } from '../support/uploads.js';
import { getMediaType, listFields } from './fields.js';
import {
  applyMutations,
  CASE_COUNT,
  listCombinedCases,
  listFieldCases,
} from './mutations.js';
import {
  calculateRowChecksums,
  encodeText,
  resetRateLimits,
  sendInput,
} from './requests.js';
import { buildValidInput } from './valid-inputs.js';

const TIMEOUT_MS = 180_000 * CASE_COUNT;
const MALFORMED_BODIES = ['', '{', '{"id":}', '{}{}', '\u0000'];
const CONTENT_TYPES = [
  '',
  'text/plain',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  'application/x-www-form-urlencoded',
];
const OVERSIZED_BODY = JSON.stringify({ name: 'a'.repeat(1024 * 1024) });

const app = createTestApp();
let business;
let readMembers;
let foreignMembers;
let references;

async function createMembers() {
  const owner = await createTestBusiness({ app });
  await upgradeBusiness(owner);
  return {
    owner,
    clerk: { ...(await createTestMember(owner, 'clerk')), owner },
  };
}

beforeAll(async () => {
  readMembers = await createMembers();
  await createRecordOfEachType(readMembers);
  foreignMembers = await createMembers();
  business = await createTestBusiness({ app });
  const upload = await createUpload(business);
  references = {
    ids: [business.id, (await createSale(business)).id],
    imageUrls: [upload.url, upload.url.replace(upload.id, randomUUID())],
  };
}, TIMEOUT_MS);

function describeMutations(input, mutations) {
  const options = {
    maxStringLength: 200,
    maxArrayLength: 3,
    breakLength: Infinity,
  };
  return mutations
    .map(
      ({ field }) =>
        `${field.name} = ${inspect(get(input, field.keys), options)}`,
    )
    .join(', ');
}

/** Tells whether validation refused the request, so that its handler never ran. */
function isSchemaRefusal({ body }) {
  return Boolean(body.details?.issues);
}

/** Sends each of `cases`. A valid input serves until a write uses it up or it lacks a case's field. */
async function assertCasesHandled(members, operation, cases) {
  let request;
  let checksums;
  const calculateChecksums = () =>
    calculateRowChecksums(
      [request.caller, members.owner, foreignMembers.owner, business].map(
        ({ id }) => id,
      ),
    );
  for (const mutations of cases) {
    const fields = mutations.map(({ field }) => field);
    if (!fields.every(field => has(request?.input, field.keys))) {
      request = await buildValidInput(members, operation, fields);
      checksums = await calculateChecksums();
    }
    const input = applyMutations(request.input, mutations);
    const description = describeMutations(input, mutations);

    const response = await sendInput(operation, { ...request, input });

    expect.soft(response.status, description).toBeLessThan(500);
    if (mutations.some(mutation => mutation.isInvalid)) {
      expect
        .soft(describeRefusal(response), description)
        .toBe('400 invalid_input');
    }
    if (isSchemaRefusal(response)) {
      continue;
    }
    if (response.status >= 400) {
      expect(await calculateChecksums(), description).toEqual(checksums);
    } else if (operation.method !== 'GET') {
      request = null;
    }
    await resetRateLimits(members.owner);
  }
}

describe.each(
  operations
    .map(operation => [operation.name, operation, listFields(operation)])
    .filter(([, , fields]) => fields.length > 0),
)('%s', { timeout: TIMEOUT_MS }, (_name, operation, fields) => {
  const getMembers = () =>
    operation.method === 'GET' ? readMembers : createMembers();

  test('passes the unmutated input to its handler', async () => {
    const request = await buildValidInput(await getMembers(), operation, []);

    const response = await sendInput(operation, request);

    expect(isSchemaRefusal(response), response.body.message).toBe(false);
    expect(response.status).not.toBeOneOf([403, 500]);
  });

  test('answers each mutated field without a server error or a partial write', async () => {
    const members = await getMembers();
    const idFields = fields.filter(field => field.schema.format === 'uuid');
    const foreignRequest = await buildValidInput(
      foreignMembers,
      operation,
      idFields,
    );

    const cases = [
      ...idFields.map(field => [
        { field, value: get(foreignRequest.input, field.keys) },
      ]),
      ...fields.flatMap(field => listFieldCases(operation, field, references)),
      ...listCombinedCases(operation, fields, references),
    ];

    await assertCasesHandled(members, operation, cases);

    await assertLedgerInvariants(members.owner);
  });

  if (getMediaType(operation)) {
    test('refuses a malformed body and a wrong Content-Type', async () => {
      const request = await buildValidInput(foreignMembers, operation, []);
      const { body, headers } = encodeText(
        business,
        operation,
        JSON.stringify(request.input.body),
      );
      const encodings = [
        ...MALFORMED_BODIES.map(text => encodeText(business, operation, text)),
        ...CONTENT_TYPES.map(contentType => ({
          body,
          headers: { ...headers, 'Content-Type': contentType },
        })),
      ];

      for (const encoding of encodings) {
        const response = await sendInput(operation, request, encoding);

        expect(describeRefusal(response), inspect(encoding)).toBe(
          '400 invalid_input',
        );
      }
    });
  }
});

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

test.each([
  ['a declared length', { 'Content-Length': String(OVERSIZED_BODY.length) }],
  ['chunked encoding', { 'Transfer-Encoding': 'chunked' }],
])('refuses a body above 1 MB with %s', async (_description, headers) => {
  const client = app.createClient({ ...business.headers, ...headers });

  const response = await client.post('/products', JSON.parse(OVERSIZED_BODY));

  expect(describeRefusal(response)).toBe('413 body_too_large');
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

test('refuses a request without X-Business-Id', async () => {
  expect(describeRefusal(await business.user.get('/products'))).toBe(
    '400 invalid_input',
  );
});
