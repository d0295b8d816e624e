import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  createCharge,
  createConsignment,
  getConsignment,
  getSettlement,
  listConsignmentActionItems,
  postConsignmentAction,
  postSettlement,
  previewSettlement,
  recordConsignedLoss,
  sellConsigned,
  settleConsignment,
} from '../support/consignments.js';
import { createAllowance } from '../support/corrections.js';
import { advanceHours } from '../support/day-closes.js';
import {
  createRepayment,
  listDueCents,
  postReversal,
} from '../support/repayments.js';
import {
  describeRefusal,
  listAllItems,
  listStatuses,
} from '../support/requests.js';
import {
  cancelOrder,
  getBalanceCents,
  getOrder,
  postPayment,
} from '../support/trades.js';

let business;
let consignment;
let consignor;
let sale;

// Net sales of 200.00 at 5% leave 190.00.
beforeEach(async () => {
  business = await createTestBusiness();
  consignment = await createConsignment(business);
  consignor = { id: consignment.counterpartyId };
  sale = await sellConsigned(business, consignment);
});

function createSettlement() {
  return settleConsignment(business, consignment);
}

test.each([
  [{ kind: 'percentage', basisPoints: 333 }, 669],
  [{ kind: 'per_weight', rateCents: 15, unit: 'kg' }, 754],
  [{ kind: 'per_package', rateCents: 250 }, 750],
])('charges the commission %o', async (commission, expectedCents) => {
  consignment = await createConsignment(business, { commission });
  await sellConsigned(business, consignment, { qty: '100.5', packageCount: 3 });

  expect((await createSettlement()).changes.commissionCents).toBe(
    expectedCents,
  );
});

test('posts a numbered payable', async () => {
  expect(await createSettlement()).toMatchObject({
    number: 'CS270109-001',
    side: 'payable',
    dueCents: 19_000,
    isAltered: false,
    confirmationStatus: null,
  });
  expect(await getBalanceCents(business, consignor.id)).toBe(-19_000);
});

test('posts a receivable when the deductions exceed the sales', async () => {
  await createCharge(business, consignment, {
    kind: 'advance',
    amountCents: 25_000,
  });

  await createSettlement();

  expect(await listDueCents(business, consignor, 'receivable')).toEqual([6000]);
});

test('refuses figures that changed after the preview', async () => {
  const preview = await previewSettlement(business, consignment);
  await recordConsignedLoss(business, consignment);

  expect(describeRefusal(await postSettlement(business, preview))).toBe(
    '409 settlement_changed',
  );
});

test('accepts one of two settlements of the same preview', async () => {
  const preview = await previewSettlement(business, consignment);

  expect(
    await listStatuses([
      postSettlement(business, preview),
      postSettlement(business, preview),
    ]),
  ).toEqual([201, 409]);
});

test('returns the settlement for a repeated request', async () => {
  const preview = await previewSettlement(business, consignment);
  const { body } = await postSettlement(business, preview);

  expect((await postSettlement(business, preview, body.id)).body).toEqual(body);
});

test('refuses a supplementary settlement without a change', async () => {
  await createSettlement();

  const response = await postSettlement(
    business,
    await previewSettlement(business, consignment),
  );

  expect(describeRefusal(response)).toBe('409 nothing_to_settle');
});

test('keeps a settlement fixed after a later credit', async () => {
  const settlement = await createSettlement();

  await createAllowance(business, sale, 2000);

  expect(await getSettlement(business, settlement)).toEqual(settlement);
});

test('posts a later credit in a supplementary settlement', async () => {
  await createSettlement();
  await createAllowance(business, sale, 2000);

  expect(await createSettlement()).toMatchObject({
    settlementIndex: 1,
    side: 'receivable',
    changes: {
      netSalesCents: -2000,
      commissionCents: -100,
      amountCents: -1900,
    },
  });
});

test('posts a late loss in a supplementary settlement of 0.00', async () => {
  await createSettlement();
  await recordConsignedLoss(business, consignment);

  expect(await createSettlement()).toMatchObject({
    totalCents: 0,
    lots: [{ shrinkageQty: '850.000' }],
  });
});

test('rounds the commission on the cumulative sales', async () => {
  await createSettlement();
  const commissions = [];

  for (const unitPriceCents of [9, 9, 9]) {
    await sellConsigned(business, consignment, { qty: '1', unitPriceCents });
    commissions.push((await createSettlement()).changes.commissionCents);
  }

  expect(commissions).toEqual([0, 1, 0]);
});

test.each(['reopen', 'void'])(
  'refuses to %s a settled consignment',
  async action => {
    await createSettlement();

    expect(
      describeRefusal(
        await postConsignmentAction(business, consignment, action),
      ),
    ).toBe('409 consignment_settled');
  },
);

test('refuses to cancel a settlement', async () => {
  expect(
    describeRefusal(await cancelOrder(business, await createSettlement())),
  ).toBe('409 settlement_fixed');
});

test('omits a settlement from the order list', async () => {
  await createSettlement();

  expect(await listAllItems(business, '/orders')).toMatchObject([
    { id: sale.id },
  ]);
});

test('serves a settlement as an order without its figures', async () => {
  const order = await getOrder(business, (await createSettlement()).id);

  expect(order).toMatchObject({ kind: 'settlement', lines: [] });
  expect(order).not.toHaveProperty('settlement');
});

test('takes a payment', async () => {
  await postPayment(business, await createSettlement(), { amountCents: 5000 });

  expect((await getConsignment(business, consignment)).dueCents).toBe(14_000);
});

test("refuses a clerk's payment to the consignor", async () => {
  const clerk = await createTestMember(business, 'clerk');

  const response = await postPayment(clerk, await createSettlement(), {
    amountCents: 5000,
  });

  expect(describeRefusal(response)).toBe('403 not_permitted');
});

test('takes a prepayment and a counterparty payment', async () => {
  await createRepayment(business, consignor, {
    side: 'payable',
    amountCents: 4000,
  });
  const settlement = await createSettlement();

  await createRepayment(business, consignor, {
    side: 'payable',
    prepaymentCents: 4000,
    amountCents: 15_000,
  });

  expect(await getSettlement(business, settlement)).toMatchObject({
    status: 'paid',
    isAltered: false,
  });
});

test('is due again after its payment is reversed', async () => {
  const settlement = await createSettlement();
  const { body: payment } = await postPayment(business, settlement, {
    amountCents: 19_000,
  });

  await postReversal(business, payment);

  expect(await getSettlement(business, settlement)).toMatchObject({
    dueCents: 19_000,
    isAltered: false,
  });
});

test('ages as a payable', async () => {
  await createSettlement();
  advanceHours(business, 8 * 24);

  expect(
    await listAllItems(business, '/ageing', { side: 'payable' }),
  ).toMatchObject([{ bucketCents: [0, 19_000, 0, 0] }]);
});

test("has its own total in the consignor's statement", async () => {
  const { number, businessDate } = await createSettlement();

  const { body } = await business.get(
    `/counterparties/${consignor.id}/statement?side=payable&startDate=${businessDate}&endDate=${businessDate}`,
  );

  expect(body).toMatchObject({
    items: [{ kind: 'settlement', orderNumber: number }],
    summary: { totals: [{ category: 'settlements', amountCents: 19_000 }] },
  });
});

test('lists a closed consignment as an action item until it is settled', async () => {
  await postConsignmentAction(business, consignment, 'close');
  expect(await listConsignmentActionItems(business)).toMatchObject([
    { kind: 'consignment_to_settle', amountCents: 19_000 },
  ]);

  await createSettlement();
  expect(await listConsignmentActionItems(business)).toEqual([]);
});

test('lists a settled consignment as an action item after a late sale', async () => {
  await createSettlement();

  await sellConsigned(business, consignment, { qty: '10' });

  expect(await listConsignmentActionItems(business)).toMatchObject([
    { id: consignment.id, amountCents: 1900 },
  ]);
});
