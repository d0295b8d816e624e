import { beforeAll, beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  createCharge,
  createConsignment,
  getConsignment,
  postConsignment,
  postConsignmentAction,
  recordConsignedLoss,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import { createProduct } from '../support/trades.js';

let business;
let product;
let consignment;

beforeAll(async () => {
  business = await createTestBusiness();
});

beforeEach(async () => {
  product = await createProduct(business, { unit: 'jin' });
  consignment = await createConsignment(business, { product });
});

function patchConsignment(lot, overrides) {
  const { id, productId, qty } = consignment.lots[0];
  return business.patch(`/consignments/${consignment.id}`, {
    consignorId: consignment.counterpartyId,
    commission: consignment.commission,
    lots: [{ id, productId, qty, ...lot }],
    ...overrides,
  });
}

async function listOpenLotIds() {
  return (await listAllItems(business, '/consigned-lots')).map(lot => lot.id);
}

test('stops offering the lots of a closed consignment', async () => {
  await postConsignmentAction(business, consignment, 'close');

  expect(await listOpenLotIds()).not.toContain(consignment.lots[0].id);
});

test('offers the lots of a reopened consignment', async () => {
  await postConsignmentAction(business, consignment, 'close');

  await postConsignmentAction(business, consignment, 'reopen');

  expect(await listOpenLotIds()).toContain(consignment.lots[0].id);
});

test('reopens a voided consignment that a queued sale names', async () => {
  await postConsignmentAction(business, consignment, 'void');

  await sellConsigned(business, consignment);

  expect((await getConsignment(business, consignment)).status).toBe('open');
});

test.each([
  ['sale', sellConsigned],
  ['loss', recordConsignedLoss],
  ['charge', createCharge],
])(
  'refuses to void a consignment that has a %s',
  async (_description, createRecord) => {
    await createRecord(business, consignment);

    expect(
      describeRefusal(
        await postConsignmentAction(business, consignment, 'void'),
      ),
    ).toBe('409 consignment_in_use');
  },
);

test('recalculates the figures after an edit', async () => {
  await sellConsigned(business, consignment);

  const { body } = await patchConsignment(
    { qty: '1200' },
    { commission: { kind: 'percentage', basisPoints: 800 } },
  );

  expect(body).toMatchObject({
    lots: [{ remainingQty: '1100.000' }],
    totals: { commissionCents: 1600 },
  });
});

test('refuses an edit that removes a lot with sales', async () => {
  await sellConsigned(business, consignment);

  expect(describeRefusal(await patchConsignment({ id: undefined }))).toBe(
    '409 consigned_lot_in_use',
  );
});

test('settles a queued sale from a lot that an edit removed', async () => {
  await patchConsignment({ productId: (await createProduct(business)).id });

  await sellConsigned(business, consignment);

  expect((await settleConsignment(business, consignment)).totalCents).toBe(
    19_000,
  );
});

test('fixes the unit of a consigned product', async () => {
  const {
    lots: [lot],
  } = await createConsignment(business);

  const response = await business.patch(`/products/${lot.productId}`, {
    unit: 'box',
  });

  expect(describeRefusal(response)).toBe('409 unit_fixed');
});

test.each([
  [
    { packageCount: null, commission: { kind: 'per_package', rateCents: 100 } },
    '400 commission_needs_packages',
  ],
  [{ unit: 'box' }, '409 unit_mismatch'],
  [{ qty: '1.005' }, '400 number_too_precise'],
])('refuses a consignment with %j', async (options, expectedRefusal) => {
  expect(describeRefusal(await postConsignment(business, options))).toBe(
    expectedRefusal,
  );
});

test('pages the consignments of one status, newest first', async () => {
  const consignor = { id: consignment.counterpartyId };
  const closed = await createConsignment(business, { consignor, product });
  await postConsignmentAction(business, closed, 'close');
  const newest = await createConsignment(business, { consignor, product });

  const items = await listAllItems(business, '/consignments', {
    status: 'open',
    consignorId: consignor.id,
    limit: 1,
  });

  expect(items.map(item => item.id)).toEqual([newest.id, consignment.id]);
});

test('keeps the ledger invariants', () => assertLedgerInvariants(business));
