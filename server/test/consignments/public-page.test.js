import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  createCharge,
  createConsignment,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { createCounterparty } from '../support/trades.js';

let business;
let consignment;
let settlement;

beforeAll(async () => {
  business = await createTestBusiness();
});

beforeEach(async () => {
  consignment = await createConsignment(business);
  await sellConsigned(business, consignment);
  settlement = await settleConsignment(business, consignment);
});

async function fetchPage({ token }, language = 'en') {
  const response = await business.app.fetchResponse(
    `/s/${token}?language=${language}`,
  );
  return { status: response.status, text: await response.text() };
}

test.each([
  ['en', /Settlement verified.*Owed to the consignor.*¥190\.00/s],
  ['zh-CN', /结算单验证通过.*应付货主.*¥190\.00/s],
])('verifies a settlement in %s', async (language, expectedText) => {
  expect((await fetchPage(settlement, language)).text).toMatch(expectedText);
});

test('names no buyer', async () => {
  expect((await fetchPage(settlement)).text).not.toContain('Golden Wok');
});

test("escapes the consignor's name, the plate and the origin", async () => {
  const markupConsignment = await createConsignment(business, {
    consignor: await createCounterparty(business, { name: '<i>Li' }),
    plate: '<i>123',
    origin: '<i>Hill',
  });

  const { text } = await fetchPage(
    await settleConsignment(business, markupConsignment),
  );

  expect(text.match(/&#60;i&#62;/g)).toHaveLength(3);
  expect(text).not.toContain('<i>');
});

test('shows the signed figures of an altered settlement', async () => {
  await pool.query('UPDATE settlements SET amount_cents = 100 WHERE id = $1', [
    settlement.id,
  ]);

  expect((await fetchPage(settlement)).text).toMatch(
    /Record altered.*¥190\.00/s,
  );
});

test('states that a supplementary settlement follows', async () => {
  await createCharge(business, consignment);
  await settleConsignment(business, consignment);

  expect((await fetchPage(settlement)).text).toContain(
    'A later settlement follows',
  );
});

test('subtracts the earlier settlements from a supplementary one', async () => {
  await createCharge(business, consignment);

  const { text } = await fetchPage(
    await settleConsignment(business, consignment),
  );

  expect(text).toMatch(
    /Settled earlier.*-¥190\.00.*Owed by the consignor.*¥30\.00/s,
  );
});

test('answers 404 to a token without the access key', async () => {
  const token = createReceiptToken({
    businessId: business.id,
    orderId: settlement.id,
  }).padEnd(settlement.token.length, '0');

  expect((await fetchPage({ token })).status).toBe(404);
});

test('has no receipt page for a settlement that is a receivable', async () => {
  await createCharge(business, consignment);
  const { id: orderId } = await settleConsignment(business, consignment);
  const token = createReceiptToken({ businessId: business.id, orderId });

  expect((await business.app.fetchResponse(`/r/${token}`)).status).toBe(404);
});
