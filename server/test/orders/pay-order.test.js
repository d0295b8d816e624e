import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { describeRefusal, listAllItems } from '../support/requests.js';
import {
  cancelOrder,
  createSale,
  getBalanceCents,
  getOrder,
  postPayment,
} from '../support/trades.js';

let business;
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  order = await createSale(business, { unitPriceCents: 20000 });
  return () => assertLedgerInvariants(business);
});

test.each([
  [5000, 'partially_paid', 15000],
  [20000, 'paid', 0],
])(
  'makes an order with %i cents paid %s',
  async (amountCents, status, dueCents) => {
    await postPayment(business, order, { amountCents });

    expect(await getOrder(business, order.id)).toMatchObject({
      status,
      dueCents,
      payments: [{ amountCents }],
      isAltered: false,
    });
  },
);

test("reduces the counterparty's balance", async () => {
  await postPayment(business, order, { amountCents: 5000 });

  expect(await getBalanceCents(business, order.counterpartyId)).toBe(15000);
});

test("creates the method's account once", async () => {
  await postPayment(business, order, { amountCents: 100, method: 'wechat' });
  await postPayment(business, order, { amountCents: 200, method: 'wechat' });

  expect(await listAllItems(business, '/accounts')).toMatchObject([
    { kind: 'cash', balanceCents: 0 },
    { kind: 'wallet', balanceCents: 300 },
  ]);
});

test('pays into the account that the request names', async () => {
  const [cashAccount] = await listAllItems(business, '/accounts');

  await postPayment(business, order, {
    amountCents: 100,
    method: 'other',
    accountId: cashAccount.id,
  });

  expect(await listAllItems(business, '/accounts')).toMatchObject([
    { balanceCents: 100 },
  ]);
});

test('refuses more than is due, and reports what is', async () => {
  await postPayment(business, order, { amountCents: 5000 });

  const { body } = await postPayment(business, order, { amountCents: 15001 });

  expect(body).toMatchObject({
    code: 'payment_exceeds_due',
    details: { dueCents: 15000 },
  });
});

test('refuses a payment on a cancelled order', async () => {
  await cancelOrder(business, order);

  expect(
    describeRefusal(await postPayment(business, order, { amountCents: 1 })),
  ).toBe('409 order_cancelled');
});
