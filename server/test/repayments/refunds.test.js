import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { getBalancesByName } from '../support/finance.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import {
  createRepayment,
  getOpenItems,
  listDueCents,
  postRefund,
  postReversal,
} from '../support/repayments.js';
import {
  describeRefusal,
  listStatuses,
  readSuccessBody,
} from '../support/requests.js';
import {
  createCounterparty,
  createSale,
  getBalanceCents,
} from '../support/trades.js';

let business;
let counterparty;
let prepayment;

beforeEach(async () => {
  business = await createTestBusiness();
  counterparty = await createCounterparty(business);
  prepayment = await createRepayment(business, counterparty, {
    amountCents: 10000,
  });
});

afterEach(() => assertLedgerInvariants(business));

/** Credits 30.00 of a sale that is paid in full. */
async function createExcessCredit() {
  const order = await createSale(business, {
    counterparty,
    unitPriceCents: 5000,
    payments: [{ amountCents: 5000, method: 'cash' }],
  });
  await readSuccessBody(
    business.post(`/orders/${order.id}/credit-notes`, {
      id: randomUUID(),
      lines: [
        { lineId: order.lines[0].id, kind: 'allowance', amountCents: 3000 },
      ],
    }),
  );
}

test('a refund reduces the prepayment and the account', async () => {
  await postRefund(business, counterparty, { amountCents: 4000 });

  expect(await getBalanceCents(business, counterparty.id)).toBe(-6000);
  expect(await getBalancesByName(business)).toEqual({ 'Cash drawer': 6000 });
});

test("a supplier's refund increases the account", async () => {
  await createRepayment(business, counterparty, {
    side: 'payable',
    amountCents: 3000,
  });

  await postRefund(business, counterparty, {
    side: 'payable',
    amountCents: 1000,
  });

  expect(await getBalancesByName(business)).toEqual({ 'Cash drawer': 8000 });
});

test('concurrent refunds cannot exceed the prepayment', async () => {
  const statuses = await listStatuses([
    postRefund(business, counterparty, { amountCents: 6000 }),
    postRefund(business, counterparty, { amountCents: 6000 }),
  ]);

  expect(statuses).toEqual([201, 409]);
});

test('a sale cannot spend a refunded prepayment', async () => {
  await postRefund(business, counterparty, { amountCents: 9000 });

  const order = await createSale(business, {
    counterparty,
    unitPriceCents: 5000,
    prepaymentCents: 5000,
  });

  expect(order.paidCents).toBe(1000);
});

test('a payment cannot be reversed while a refund depends on it', async () => {
  await postRefund(business, counterparty, { amountCents: 1 });

  expect(describeRefusal(await postReversal(business, prepayment))).toBe(
    '409 payment_has_refund',
  );
});

test('a payment can be reversed after its refund is', async () => {
  const refund = { id: randomUUID(), amountCents: 4000 };
  await readSuccessBody(postRefund(business, counterparty, refund));
  await postReversal(business, refund);

  await postReversal(business, prepayment);

  expect(await getBalancesByName(business)).toEqual({ 'Cash drawer': 0 });
});

test('the excess of a credit note can be refunded with other prepayments', async () => {
  await createExcessCredit();

  await postRefund(business, counterparty, { amountCents: 13000 });

  expect((await getOpenItems(business, counterparty)).prepaymentCents).toBe(0);
});

test('the excess of a credit note can pay another order', async () => {
  await createExcessCredit();
  await createSale(business, { counterparty, unitPriceCents: 15000 });

  await createRepayment(business, counterparty, { prepaymentCents: 13000 });

  expect(await listDueCents(business, counterparty)).toEqual([2000]);
});
