import { expect } from 'vitest';
import { createTestMember } from '../support/businesses.js';
import {
  createAllowance,
  createReplacement,
  postReplacement,
} from '../support/corrections.js';
import { getCashAccount } from '../support/linked-trades.js';
import { describeRefusal } from '../support/requests.js';
import {
  createCounterparty,
  createProduct,
  createSale,
  getBalanceCents,
  getOrder,
  getStock,
} from '../support/trades.js';
import { buildCashPayments, test } from './fixtures.js';

test('cancels the order and issues a replacement that takes its payments', async ({
  business,
  product,
  issueOrder,
}) => {
  const order = await issueOrder({ payments: buildCashPayments(10000) });

  const { id } = await createReplacement(business, order, {
    line: { qty: '12' },
  });

  expect(await getOrder(business, id)).toMatchObject({
    replacesOrderId: order.id,
    paidCents: 10000,
    dueCents: 2000,
    isAltered: false,
  });
  expect(await getOrder(business, order.id)).toMatchObject({
    status: 'cancelled',
    replacedByOrderId: id,
    paidCents: 0,
    isAltered: false,
  });
  expect((await getStock(business, product.id)).onHand).toBe('88.000');
  expect((await getCashAccount(business)).balanceCents).toBe(10000);
});

test('keeps what a smaller replacement cannot take as a prepayment', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ payments: buildCashPayments(10000) });

  await createReplacement(business, order, { line: { unitPriceCents: 800 } });

  expect((await issueOrder({ prepaymentCents: 10000 })).paidCents).toBe(2000);
});

test('moves the payment to the corrected customer', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ payments: buildCashPayments(4000) });
  const { id: counterpartyId } = await createCounterparty(business);

  await createReplacement(business, order, { counterpartyId });

  expect(await getBalanceCents(business, order.counterpartyId)).toBe(0);
  expect(await getBalanceCents(business, counterpartyId)).toBe(6000);
  expect((await getCashAccount(business)).balanceCents).toBe(4000);
});

test("keeps the original's date, and dates added money today", async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ occurredAt: '2026-01-02T04:00:00Z' });

  const replacement = await createReplacement(business, order, {
    payments: buildCashPayments(100),
  });

  expect(replacement.businessDate).toBe('2026-01-02');
  expect(replacement.payments[0].occurredAt).toBe(replacement.createdAt);
});

test('changes nothing when the replacement is refused', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ payments: buildCashPayments(4000) });

  const response = await postReplacement(business, order, {
    line: { qty: '101' },
  });

  expect(describeRefusal(response)).toBe('409 stock_shortage');
  expect(await getOrder(business, order.id)).toMatchObject(order);
});

test('needs no new consent to reprice an oversold sale', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder({ qty: '120', allowNegativeStock: true });

  const response = await postReplacement(business, order, {
    line: { unitPriceCents: 900 },
  });

  expect(response.status).toBe(201);
});

test('values the rest of a partly sold purchase at its corrected price', async ({
  business,
  issueOrder,
}) => {
  const product = await createProduct(business);
  const purchase = await issueOrder({ product, direction: 'purchase' });
  await issueOrder({ product, qty: '4' });

  await createReplacement(business, purchase, {
    line: { unitPriceCents: 800 },
  });

  expect(await getStock(business, product.id)).toEqual({
    onHand: '6.000',
    valueCents: 4800,
  });
});

test('returns the same replacement for a repeated request', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();
  const replacement = await createReplacement(business, order);

  expect(
    await createReplacement(business, order, { id: replacement.id }),
  ).toEqual(replacement);
});

test('accepts one of two simultaneous corrections', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();

  const responses = await Promise.all([
    postReplacement(business, order),
    postReplacement(business, order),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});

test('refuses to correct an order that has a credit', async ({
  business,
  issueOrder,
}) => {
  const order = await issueOrder();
  await createAllowance(business, order, 100);

  expect(describeRefusal(await postReplacement(business, order))).toBe(
    '409 order_has_credits',
  );
});

test('refuses to turn a sale into a purchase', async ({
  business,
  issueOrder,
}) => {
  const response = await postReplacement(business, await issueOrder(), {
    direction: 'purchase',
  });

  expect(describeRefusal(response)).toBe('409 direction_mismatch');
});

test.for([
  { author: 'clerk', payments: [], expectedStatus: 201 },
  { author: 'clerk', payments: buildCashPayments(100), expectedStatus: 403 },
  { author: 'owner', payments: [], expectedStatus: 403 },
])(
  "answers $expectedStatus when a clerk corrects the $author's order with $payments.length payments",
  async ({ author, payments, expectedStatus }, { business }) => {
    const members = {
      owner: business,
      clerk: await createTestMember(business, 'clerk'),
    };
    const order = await createSale(members[author], { payments });

    expect((await postReplacement(members.clerk, order)).status).toBe(
      expectedStatus,
    );
  },
);
