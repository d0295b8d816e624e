import { beforeEach, expect, test } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  createCharge,
  createConsignment,
  getSettlement,
  postSettlement,
  previewSettlement,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { describeRefusal } from '../support/requests.js';
import { getOrder } from '../support/trades.js';

let business;
let consignment;
let sale;

beforeEach(async () => {
  business = await createTestBusiness();
  consignment = await createConsignment(business);
  sale = await sellConsigned(business, consignment);
  await createCharge(business, consignment);
});

function updateRows(tableName, assignment) {
  return pool.query(
    `UPDATE ${tableName} SET ${assignment} WHERE business_id = $1`,
    [business.id],
  );
}

async function getSettlementRefusal() {
  const preview = await previewSettlement(business, consignment);
  return describeRefusal(await postSettlement(business, preview));
}

test.each([
  ['trade_orders', "total_cents = total_cents + (kind = 'settlement')::int"],
  ['settlements', 'commission_cents = 1'],
  ['settlements', "figures = jsonb_set(figures, '{totals,feeCents}', '1')"],
  ['settlement_lines', 'qty = 1'],
])('flags a settlement after UPDATE %s SET %s', async (...update) => {
  const settlement = await settleConsignment(business, consignment);

  await updateRows(...update);

  expect((await getSettlement(business, settlement)).isAltered).toBe(true);
  expect(
    (await business.get('/chain/verification')).body.findings,
  ).toMatchObject([{ recordType: 'settlement', failure: 'content_changed' }]);
});

test('flags a sale whose line no longer names the lot', async () => {
  await updateRows('trade_lines', 'consigned_lot_id = NULL');

  expect((await getOrder(business, sale.id)).isAltered).toBe(true);
});

test.each([
  ['consigned_lots', 'sales_cents = 100'],
  ['consigned_lots', 'lost_qty = 5'],
  ['consignment_charges', 'amount_cents = 9000'],
  ['consignment_charges', 'voided_at = created_at'],
])('refuses to settle after UPDATE %s SET %s', async (...update) => {
  await updateRows(...update);

  expect(await getSettlementRefusal()).toBe('409 record_altered');
});

test.each([
  ['settlements', 'fee_cents = 1'],
  ['consignments', `commission = commission || '{"basisPoints": 900}'`],
  [
    'consignments',
    'consignor_id = (SELECT id FROM counterparties WHERE business_id = $1 AND is_walk_in)',
  ],
  ['consigned_lots', 'qty = 500'],
  ['consignment_charges', "kind = 'advance'"],
])('refuses to supplement after UPDATE %s SET %s', async (...update) => {
  await settleConsignment(business, consignment);
  await sellConsigned(business, consignment);

  await updateRows(...update);

  expect(await getSettlementRefusal()).toBe('409 record_altered');
});

test("shows a clerk none of an altered settlement's figures", async () => {
  const clerk = await createTestMember(business, 'clerk');
  const { id } = await settleConsignment(business, consignment);

  await updateRows('settlements', 'commission_cents = 1');

  expect((await getOrder(clerk, id)).verification).toMatchObject({
    failure: 'content_changed',
    differences: [],
  });
});
