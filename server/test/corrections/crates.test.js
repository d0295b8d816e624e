import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { createTestMember } from '../support/businesses.js';
import {
  createCredit,
  getWalkInCounterparty,
  listCrateBalances,
  postCrateReturn,
} from '../support/corrections.js';
import { getCashAccount } from '../support/linked-trades.js';
import { createRepayment } from '../support/repayments.js';
import { describeRefusal } from '../support/requests.js';
import {
  buildDeposit,
  cancelOrder,
  getBalanceCents,
} from '../support/trades.js';
import { buildCashPayments, test } from './fixtures.js';

test('credits returned crates at the rates charged, oldest first', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({
    deposits: [buildDeposit(crateType, 3, 1500)],
  });
  await issueOrder({ deposits: [buildDeposit(crateType, 5, 2500)] });

  const { body } = await postCrateReturn(business, order, 4);

  expect(body.totalCents).toBe(7000);
  expect(await listCrateBalances(business)).toMatchObject([
    { count: 4, depositCents: 10000 },
  ]);
  expect(await getBalanceCents(business, order.counterpartyId)).toBe(30000);
});

test("takes a credit note's crates from its own order", async ({
  business,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ deposits: [buildDeposit(crateType, 3, 1500)] });
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 5)] });
  const crateReturns = [{ crateTypeId: crateType.id, count: 1 }];

  const creditNote = await createCredit(
    business,
    order,
    { qty: '1' },
    { crateReturns },
  );

  expect(creditNote).toMatchObject({ totalCents: 3000, depositCents: 2000 });
});

test('leaves a waived deposit out of the crate balance', async ({
  business,
  counterparty,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ qty: '1', deposits: [buildDeposit(crateType, 2)] });

  await createRepayment(business, counterparty, {
    amountCents: 3500,
    waiverCents: 1500,
  });

  expect(await listCrateBalances(business)).toMatchObject([
    {
      depositCents: 3500,
      rates: [{ count: 2, unitPriceCents: 2000, depositCents: 3500 }],
    },
  ]);
});

test('refuses to take back more crates than are out', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 3)] });

  const response = await postCrateReturn(business, order, 4);

  expect(describeRefusal(response)).toBe('409 crate_return_exceeds_balance');
  expect(await listCrateBalances(business)).toMatchObject([{ count: 3 }]);
});

test('posts a repeated crate return once', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 3)] });
  const id = randomUUID();
  const { body } = await postCrateReturn(business, order, 2, { id });

  expect((await postCrateReturn(business, order, 2, { id })).body).toEqual(
    body,
  );
});

test('has no crates out for a cancelled sale', async ({
  business,
  crateType,
  issueOrder,
}) => {
  await cancelOrder(
    business,
    await issueOrder({ deposits: [buildDeposit(crateType, 3)] }),
  );

  expect(await listCrateBalances(business)).toEqual([]);
});

test("reduces the payable by a supplier's returned crates", async ({
  business,
  crateType,
  issueOrder,
}) => {
  const direction = 'purchase';
  const order = await issueOrder({
    direction,
    deposits: [buildDeposit(crateType, 3)],
  });

  await postCrateReturn(business, order, 2, { direction });

  expect(await getBalanceCents(business, order.counterpartyId)).toBe(-12000);
});

test('deletes an unused crate type', async ({ business, crateType }) => {
  expect(
    (await business.delete(`/crate-types/${crateType.id}`)).body.outcome,
  ).toBe('deleted');
});

test('archives a crate type that an order uses', async ({
  business,
  crateType,
  issueOrder,
}) => {
  await issueOrder({ deposits: [buildDeposit(crateType, 1)] });

  await business.delete(`/crate-types/${crateType.id}`);

  expect((await business.get('/crate-types')).body.items).toMatchObject([
    { archived: true },
  ]);
});

test("leaves the deposit out of Home's collected amount after a return of goods", async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({
    deposits: [buildDeposit(crateType, 2)],
    payments: buildCashPayments(14000),
  });

  await createCredit(business, order, { qty: '5' });

  expect(
    (await business.get('/reports/summary')).body.days.at(-1),
  ).toMatchObject({ saleCents: 5000, salePaidCents: 5000 });
});

test("lets a clerk refund the walk-in counterparty's deposit", async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({
    counterparty: await getWalkInCounterparty(business),
    deposits: [buildDeposit(crateType, 3)],
    payments: buildCashPayments(16000),
  });
  const clerk = await createTestMember(business, 'clerk');

  await postCrateReturn(clerk, order, 2, { refundMethod: 'cash' });

  expect((await getCashAccount(business)).balanceCents).toBe(12000);
});

test('refunds no deposit of an unpaid order', async ({
  business,
  crateType,
  issueOrder,
}) => {
  const order = await issueOrder({ deposits: [buildDeposit(crateType, 3)] });

  const { body } = await postCrateReturn(business, order, 1, {
    refundMethod: 'cash',
  });

  expect(body.code).toBe('crate_refund_exceeds_paid');
});

test("refuses a clerk's deposit refund to a named counterparty", async ({
  business,
  crateType,
  issueOrder,
}) => {
  const clerk = await createTestMember(business, 'clerk');
  const order = await issueOrder({
    deposits: [buildDeposit(crateType, 1)],
    payments: buildCashPayments(12000),
  });

  const { status } = await postCrateReturn(clerk, order, 1, {
    refundMethod: 'cash',
  });

  expect(status).toBe(403);
});
