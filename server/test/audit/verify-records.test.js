import { createPublicKey, randomUUID } from 'node:crypto';
import { beforeEach, expect, inject, test } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { createTestApp, pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { createLinkedPair } from '../support/linked-trades.js';
import { createProductionEnvironment } from '../support/production-server.js';
import { readSuccessBody } from '../support/requests.js';
import {
  listOrderDeletions,
  tamperWithDatabase,
} from '../support/tampering.js';
import {
  cancelOrder,
  createCounterparty,
  createProduct,
  createSale,
  postPayment,
} from '../support/trades.js';

let business;
let saleOptions;
// Revisions 1 and 2 issue the first two orders, 3 pays the first, and 4 issues the third.
let paidOrder;
let unpaidOrder;

beforeEach(async () => {
  business = await createTestBusiness();
  saleOptions = {
    counterparty: await createCounterparty(business),
    product: await createProduct(business, { offInventory: true }),
  };
  paidOrder = await createSale(business, saleOptions);
  unpaidOrder = await createSale(business, saleOptions);
  await postPayment(business, paidOrder, { amountCents: 50 });
  await createSale(business, saleOptions);
});

function alterRows(...statements) {
  return tamperWithDatabase(inject('databaseUrl'), ...statements);
}

async function listBatches({ client = business, limit = 2 } = {}) {
  const batches = [];
  let cursor;
  do {
    const query = new URLSearchParams({ limit, ...(cursor && { cursor }) });
    batches.push(
      await readSuccessBody(client.get(`/chain/verification?${query}`)),
    );
    cursor = batches.at(-1).nextCursor;
  } while (cursor);
  return batches;
}

async function listFindings(options) {
  return (await listBatches(options))
    .flatMap(batch => batch.findings)
    .map(({ failure, number }) => `${failure} ${number}`);
}

function createOrderInsertion(id) {
  return [
    `INSERT INTO trade_orders OVERRIDING USER VALUE
     SELECT (jsonb_populate_record(source, $2)).* FROM trade_orders source WHERE id = $1`,
    unpaidOrder.id,
    { id, number: 'S270109-099' },
  ];
}

function createClientWithNewKey(environment) {
  const { CHAIN_SIGNING_KEY } = createProductionEnvironment({});
  const app = createTestApp({
    environment: { CHAIN_SIGNING_KEY, ...environment },
  });
  return app.createClient(business.headers);
}

test('finds nothing in unaltered records', async () => {
  await cancelOrder(business, unpaidOrder);
  await createSale(business, { ...saleOptions, direction: 'purchase' });
  await business.post('/chain/acknowledge');

  expect(await listFindings()).toEqual([]);
});

test.each(['seller', 'recipient'])(
  "finds nothing in the %s's records of a linked trade",
  async side => {
    const pair = await createLinkedPair();
    const payment = await readSuccessBody(
      postPayment(pair.seller, pair.order, { amountCents: 50 }),
    );
    await readSuccessBody(
      pair.seller.post(`/payments/${payment.id}/reverse`, { reason: 'Typo' }),
    );

    expect(await listFindings({ client: pair[side] })).toEqual([]);
  },
);

test('finds nothing in a business without records', async () => {
  expect(await listFindings({ client: await createTestBusiness() })).toEqual(
    [],
  );
});

test('finds nothing while orders are issued and paid', async () => {
  let isWriting = true;
  const writes = Promise.all(
    Array.from({ length: 3 }, async () => {
      for (let index = 0; index < 6; index += 1) {
        await createSale(business, saleOptions);
        await readSuccessBody(
          postPayment(business, paidOrder, { amountCents: 1 }),
        );
      }
    }),
  ).finally(() => {
    isWriting = false;
  });

  const findings = [];
  while (isWriting) {
    findings.push(...(await listFindings({ limit: 10 })));
  }

  await writes;
  expect(findings).toEqual([]);
});

test('reports progress, and counts each order once', async () => {
  expect(await listBatches({ limit: 3 })).toMatchObject([
    { sequenceNumber: 3, headSequenceNumber: 4, recordCount: 2 },
    { sequenceNumber: 4, headSequenceNumber: 4, recordCount: 1 },
    { sequenceNumber: 4, recordCount: 0, nextCursor: null },
  ]);
});

test.each([
  ['line', 'UPDATE trade_lines SET qty = 9 WHERE order_id = $1'],
  [
    'payment',
    `UPDATE payments SET amount_cents = 9 WHERE id IN (SELECT payment_id FROM payment_allocations WHERE order_id = $1)`,
  ],
  [
    'counterparty',
    `UPDATE trade_orders SET counterparty_id = (
      SELECT id FROM counterparties WHERE business_id = trade_orders.business_id AND is_walk_in
    ) WHERE id = $1`,
  ],
])('names an order with an edited %s', async (_name, text) => {
  await alterRows([text, paidOrder.id]);

  expect(await listFindings()).toEqual(['content_changed S270109-001']);
});

test('names a deleted order', async () => {
  await alterRows(...listOrderDeletions(unpaidOrder));

  expect(await listFindings()).toEqual(['record_deleted S270109-002']);
});

test('reports the gap and the order of a deleted revision', async () => {
  await alterRows([
    'DELETE FROM chain_revisions WHERE record_id = $1',
    unpaidOrder.id,
  ]);

  expect(await listFindings()).toEqual([
    'revision_deleted S270109-001',
    'revision_missing S270109-002',
  ]);
});

test('reports the gap left by an order that was rolled back', async () => {
  await alterRows(
    [
      'DELETE FROM chain_revisions WHERE record_id = $1 AND sequence_number = 3',
      paidOrder.id,
    ],
    ['DELETE FROM payment_allocations WHERE order_id = $1', paidOrder.id],
    [
      `UPDATE trade_orders SET status = 'issued', paid_cents = 0, prev_hash = $2, hash = $3 WHERE id = $1`,
      paidOrder.id,
      paidOrder.prevHash,
      paidOrder.hash,
    ],
  );

  expect(await listFindings()).toEqual(['revision_deleted S270109-003']);
});

test('reports a revision that was moved to another record', async () => {
  await alterRows([
    `UPDATE chain_revisions SET record_type = 'chain' WHERE record_id = $1 AND sequence_number = 1`,
    paidOrder.id,
  ]);

  expect((await listBatches())[0].findings).toMatchObject([
    { failure: 'signature_invalid', sequenceNumber: 1 },
  ]);
});

test('names an inserted order beyond the first batch of keys', async () => {
  await Promise.all(
    Array.from({ length: 17 }, () => createSale(business, saleOptions)),
  );
  await alterRows(createOrderInsertion('ffffffff-ffff-ffff-ffff-ffffffffffff'));

  expect(await listFindings({ limit: 1 })).toEqual([
    'revision_missing S270109-099',
  ]);
});

test('names an inserted order whose forged revision precedes the chain', async () => {
  const id = randomUUID();
  await alterRows(createOrderInsertion(id), [
    `INSERT INTO chain_revisions VALUES ($1, 0, 'order', $2, '', '', '', '', '')`,
    business.id,
    id,
  ]);

  expect(await listFindings()).toEqual(['revision_missing S270109-099']);
});

test('names an order whose superseded revision is not JSON', async () => {
  await alterRows([
    `UPDATE chain_revisions SET payload = '{' WHERE record_id = $1 AND sequence_number = 1`,
    paidOrder.id,
  ]);

  expect(await listFindings()).toEqual(['signature_invalid S270109-001']);
});

test('names an edited order whose hashes were recomputed', async () => {
  const { id } = unpaidOrder;
  await alterRows(
    [
      `UPDATE chain_revisions SET payload = replace(payload, '"totalCents":200', '"totalCents":1') WHERE record_id = $1`,
      id,
    ],
    [
      `UPDATE chain_revisions SET hash = encode(sha256(convert_to(prev_hash || payload, 'UTF8')), 'hex') WHERE record_id = $1`,
      id,
    ],
    [
      `UPDATE trade_orders SET total_cents = 1, hash = (SELECT hash FROM chain_revisions WHERE record_id = $1) WHERE id = $1`,
      id,
    ],
  );

  expect(await listFindings()).toEqual(['signature_invalid S270109-002']);
});

test('reports a signed revision from before a truncation that replaces a newer one', async () => {
  const { id } = await createSale(business, saleOptions);
  const { rows } = await pool.query(
    'SELECT * FROM chain_revisions WHERE record_id = $1',
    [id],
  );
  const deletion = [
    'DELETE FROM chain_revisions WHERE business_id = $1 AND sequence_number = 5',
    business.id,
  ];
  await alterRows(deletion);
  const replacedOrder = await createSale(business, saleOptions);
  await createSale(business, saleOptions);

  await alterRows(...listOrderDeletions(replacedOrder), deletion, [
    'INSERT INTO chain_revisions SELECT * FROM jsonb_populate_record(NULL::chain_revisions, $1)',
    rows[0],
  ]);

  expect(await listFindings()).toEqual(['link_broken S270109-006']);
});

test('finds nothing after a key rotation that keeps the retired public key', async () => {
  const { CHAIN_SIGNING_KEY } = createDevConfig({});
  const client = createClientWithNewKey({
    CHAIN_RETIRED_PUBLIC_KEYS: createPublicKey(CHAIN_SIGNING_KEY)
      .export({ type: 'spki', format: 'der' })
      .toString('base64'),
  });
  await createSale(client, saleOptions);

  expect(await listFindings({ client })).toEqual([]);
});

test('names the first record signed with an unknown key', async () => {
  const [finding] = await listFindings({ client: createClientWithNewKey() });

  expect(finding).toBe('signature_invalid S270109-001');
});

test('refuses a malformed cursor', async () => {
  expect((await business.get('/chain/verification?cursor=x')).status).toBe(400);
});
