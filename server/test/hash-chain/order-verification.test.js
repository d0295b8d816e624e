import { createPublicKey, hash } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { beforeEach, expect, test } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { createContext } from '../../src/app.js';
import { createDatabase } from '../../src/db/database.js';
import { getVerifiedOrder } from '../../src/modules/trades/order-revisions.js';
import { createTestApp, pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { createProductionEnvironment } from '../support/production-server.js';
import { describeRefusal } from '../support/requests.js';
import {
  cancelOrder,
  createCounterparty,
  createSale,
  getOrder,
  postPayment,
} from '../support/trades.js';

const CHANGE_TOTAL = 'UPDATE trade_orders SET total_cents = 150 WHERE id = $1';

let business;
let firstOrder;
// The middle one of three revisions, so that it has both neighbours.
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  const counterparty = await createCounterparty(business, {
    name: 'Li Wei',
    phone: '13900001234',
  });
  firstOrder = await createSale(business, { counterparty });
  order = await createSale(business, {
    counterparty,
    payments: [{ amountCents: 50, method: 'cash' }],
  });
  await createSale(business, { counterparty });
});

/** Runs a statement with the append-only triggers off, as a database administrator could. */
function alterRows(text, id) {
  const table = raw(text.match(/^(?:UPDATE|DELETE FROM) (\w+)/)[1]);
  return createDatabase(pool).runTransaction(async db => {
    await db.queryRows(sql`ALTER TABLE ${table} DISABLE TRIGGER USER`);
    await db.queryRows({ text, values: [id] });
    await db.queryRows(sql`ALTER TABLE ${table} ENABLE TRIGGER USER`);
  });
}

async function getPayload() {
  const { rows } = await pool.query(
    'SELECT payload FROM chain_revisions WHERE record_id = $1',
    [order.id],
  );
  return rows[0].payload;
}

async function getFailure(client = business) {
  return (await getOrder(client, order.id)).verification.failure;
}

function createClientWithNewKey(environment) {
  const { CHAIN_SIGNING_KEY } = createProductionEnvironment({});
  return createTestApp({
    environment: { CHAIN_SIGNING_KEY, ...environment },
  }).createClient(business.headers);
}

test('starts the chain from a zero hash', () => {
  expect(firstOrder.prevHash).toBe('0'.repeat(64));
});

test('hashes the previous hash followed by the payload', async () => {
  expect(order.hash).toBe(
    hash('sha256', firstOrder.hash + (await getPayload())),
  );
});

test('keeps personal names and phones out of the payload', async () => {
  expect(await getPayload()).not.toMatch(/Li Wei|13900001234/);
});

test('verifies every order under another time zone after an earlier one is paid', async () => {
  await postPayment(business, firstOrder, { amountCents: 200 });
  const context = createContext({
    pool,
    config: createDevConfig(),
    clock: business.app.clock,
    providers: {},
  });

  const orders = await context.db.readSnapshot(async db => {
    await db.queryRows(sql`SET LOCAL TIME ZONE 'America/St_Johns'`);
    return Promise.all(
      [firstOrder, order].map(({ id }) =>
        getVerifiedOrder(
          { ...context, db, businessId: business.id, permission: 'owner' },
          id,
        ),
      ),
    );
  });

  expect(orders.map(({ isAltered }) => isAltered)).toEqual([false, false]);
});

test('reports a changed total beside the recorded one', async () => {
  await pool.query(CHANGE_TOTAL, [order.id]);

  expect(await getOrder(business, order.id)).toMatchObject({
    isAltered: true,
    verification: {
      differences: [
        { path: ['totalCents'], recordedValue: 200, currentValue: 150 },
      ],
    },
  });
});

test('does not flag the neighbour of an altered order', async () => {
  await pool.query(CHANGE_TOTAL, [firstOrder.id]);

  expect(await getFailure()).toBeNull();
});

test.each([
  ['content_changed', "UPDATE trade_orders SET status = 'paid' WHERE id = $1"],
  [
    'content_changed',
    'UPDATE trade_orders SET business_date = business_date - 1 WHERE id = $1',
  ],
  ['content_changed', 'UPDATE trade_lines SET qty = 2 WHERE order_id = $1'],
  ['content_changed', 'DELETE FROM trade_lines WHERE order_id = $1'],
  ['content_changed', 'DELETE FROM payment_allocations WHERE order_id = $1'],
  [
    'content_changed',
    'UPDATE payments SET amount_cents = 1 WHERE id IN (SELECT payment_id FROM payment_allocations WHERE order_id = $1)',
  ],
  ['link_broken', 'UPDATE trade_orders SET hash = prev_hash WHERE id = $1'],
  ['revision_missing', 'DELETE FROM chain_revisions WHERE record_id = $1'],
  [
    'signature_invalid',
    "UPDATE chain_revisions SET payload = 'not JSON' WHERE record_id = $1",
  ],
  [
    'signature_invalid',
    "UPDATE chain_revisions SET signature = '' WHERE record_id = $1",
  ],
  [
    'signature_invalid',
    "UPDATE chain_revisions SET payload = payload || ' ', hash = encode(sha256(convert_to(prev_hash || payload || ' ', 'UTF8')), 'hex') WHERE record_id = $1",
  ],
])('reports %s after %s', async (expectedFailure, statement) => {
  await alterRows(statement, order.id);

  expect(await getFailure()).toBe(expectedFailure);
});

test.each([1, 3])(
  'reports a broken link when the neighbouring revision %i is deleted',
  async sequenceNumber => {
    await createSale(business);

    await alterRows(
      `DELETE FROM chain_revisions WHERE business_id = $1 AND sequence_number = ${sequenceNumber}`,
      business.id,
    );

    expect(await getFailure()).toBe('link_broken');
    await expect(assertLedgerInvariants(business)).rejects.toThrow(
      'the hash chain is unbroken',
    );
  },
);

test('refuses to cancel an altered order', async () => {
  await pool.query(CHANGE_TOTAL, [firstOrder.id]);

  expect(describeRefusal(await cancelOrder(business, firstOrder))).toBe(
    '409 record_altered',
  );
});

test('keeps money for an altered order as a prepayment', async () => {
  await pool.query(CHANGE_TOTAL, [order.id]);

  const { body } = await postPayment(business, order, { amountCents: 100 });

  expect(body).toMatchObject({ amountCents: 100, allocatedCents: 0 });
  expect(await getFailure()).toBe('content_changed');
});

test('rejects the signature of a key that is not configured', async () => {
  expect(await getFailure(createClientWithNewKey())).toBe('signature_invalid');
});

test('accepts the signature of a retired key', async () => {
  const retiredKey = createPublicKey(
    createDevConfig().CHAIN_SIGNING_KEY,
  ).export({ format: 'der', type: 'spki' });

  const client = createClientWithNewKey({
    CHAIN_RETIRED_PUBLIC_KEYS: retiredKey.toString('base64'),
  });

  expect(await getFailure(client)).toBeNull();
});
