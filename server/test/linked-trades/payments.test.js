import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  confirmOrder,
  createLinkedPair,
  createSharedOrder,
  createTradingPair,
  getCashAccount,
  getPairBalances,
  listActionItemIds,
  listNotificationTypes,
  postCounterpartyPayment,
  sendSale,
} from '../support/linked-trades.js';
import { describeRefusal, readSuccessBody } from '../support/requests.js';
import {
  cancelOrder,
  createCounterparty,
  createSale,
  getOrder,
  postPayment,
} from '../support/trades.js';

function createPayment(business, order, overrides) {
  return readSuccessBody(
    postPayment(business, order, { amountCents: 4000, ...overrides }),
  );
}

test("mirrors the seller's payment without moving the recipient's account", async () => {
  const pair = await createLinkedPair();

  const payment = await createPayment(pair.seller, pair.order);

  expect(await getPairBalances(pair)).toEqual([6000, -6000]);
  expect((await getCashAccount(pair.recipient)).balanceCents).toBe(0);
  expect(await listActionItemIds(pair.recipient)).toEqual({
    payment_without_account: [payment.id],
  });
});

test('mirrors a repeated request once', async () => {
  const pair = await createLinkedPair();
  const id = randomUUID();

  await Promise.all(
    range(2).map(() => createPayment(pair.seller, pair.order, { id })),
  );

  expect(await getPairBalances(pair)).toEqual([6000, -6000]);
});

test("moves the recipient's account once when it names one later", async () => {
  const { seller, recipient, order } = await createLinkedPair();
  const payment = await createPayment(seller, order);

  await Promise.all(
    range(2).map(() => recipient.post(`/payments/${payment.id}/account`, {})),
  );

  expect((await getCashAccount(recipient)).balanceCents).toBe(-4000);
  expect((await getOrder(recipient, order.id)).isAltered).toBe(false);
});

test('keeps a reported payment pending in both ledgers', async () => {
  const pair = await createLinkedPair();

  const payment = await createPayment(pair.recipient, pair.order);

  expect(payment).toMatchObject({ status: 'pending', source: 'report' });
  expect(await getPairBalances(pair)).toEqual([10000, -10000]);
  expect(await listActionItemIds(pair.seller)).toEqual({
    payment_to_accept: [payment.id],
  });
  expect(await listNotificationTypes(pair.seller)).toContain(
    'payment_reported',
  );
});

test('limits other payments to what a report has not reserved', async () => {
  const { seller, recipient, order } = await createLinkedPair();
  await createPayment(recipient, order);

  expect(
    describeRefusal(await postPayment(seller, order, { amountCents: 6001 })),
  ).toBe('409 payment_exceeds_due');
});

test('refuses to cancel an order with a pending payment', async () => {
  const { seller, recipient, order } = await createLinkedPair();
  await createPayment(recipient, order);

  expect(describeRefusal(await cancelOrder(seller, order))).toBe(
    '409 order_has_pending_payment',
  );
});

test('posts an accepted report once, in both ledgers and accounts', async () => {
  const pair = await createLinkedPair();
  const { id: accountId } = await getCashAccount(pair.recipient);
  const payment = await createPayment(pair.recipient, pair.order, {
    accountId,
  });

  await Promise.all(
    range(2).map(() =>
      readSuccessBody(pair.seller.post(`/payments/${payment.id}/accept`, {})),
    ),
  );

  expect(await getPairBalances(pair)).toEqual([6000, -6000]);
  expect((await getCashAccount(pair.seller)).balanceCents).toBe(4000);
  expect((await getCashAccount(pair.recipient)).balanceCents).toBe(-4000);
});

test('refuses the acceptance of a report by its sender', async () => {
  const { recipient, order } = await createLinkedPair();
  const payment = await createPayment(recipient, order);

  expect(
    describeRefusal(await recipient.post(`/payments/${payment.id}/accept`, {})),
  ).toBe('403 not_permitted');
});

test('releases a rejected report and gives its sender the reason', async () => {
  const { seller, recipient, order } = await createLinkedPair();
  const payment = await createPayment(recipient, order);

  await seller.post(`/payments/${payment.id}/reject`, {
    reason: 'Not received',
  });

  expect(await getOrder(recipient, order.id)).toMatchObject({
    reservedCents: 0,
    paymentAttempts: [{ status: 'failed', statusReason: 'Not received' }],
  });
  expect(await listNotificationTypes(recipient)).toContain('payment_rejected');
});

test('refuses to accept a withdrawn report', async () => {
  const { seller, recipient, order } = await createLinkedPair();
  const payment = await createPayment(recipient, order);
  await recipient.post(`/payments/${payment.id}/withdraw`);

  expect(
    describeRefusal(await seller.post(`/payments/${payment.id}/accept`, {})),
  ).toBe('409 payment_status_conflict');
});

test('refuses a payment on an order that is not confirmed', async () => {
  const pair = await createTradingPair();

  const response = await postPayment(pair.recipient, await sendSale(pair), {
    amountCents: 1,
  });

  expect(describeRefusal(response)).toBe('403 order_not_confirmed');
});

test('allocates an accepted counterparty payment to the oldest orders', async () => {
  const pair = await createLinkedPair();
  const newerOrder = await createSharedOrder(pair);
  const { body: payment } = await postCounterpartyPayment(
    pair.recipient,
    pair.order.counterpartyId,
    { side: 'payable', amountCents: 13000 },
  );

  await pair.seller.post(`/payments/${payment.id}/accept`, {});

  for (const business of [pair.seller, pair.recipient]) {
    expect((await getOrder(business, pair.order.id)).paidCents).toBe(10000);
    expect((await getOrder(business, newerOrder.id)).paidCents).toBe(3000);
  }
});

test('mirrors a whole counterparty payment, and adds its allocation when a later order is confirmed', async () => {
  const pair = await createLinkedPair();
  const sale = await sendSale(pair);
  await postCounterpartyPayment(pair.seller, pair.counterparty.id, {
    amountCents: 15000,
  });

  const { body: purchase } = await confirmOrder(pair.recipient, sale);

  expect(purchase.payments).toMatchObject([
    { amountCents: 15000, allocatedCents: 5000 },
  ]);
  expect(await getPairBalances(pair)).toEqual([5000, -5000]);
});

test('mirrors the later allocation of a prepayment', async () => {
  const pair = await createLinkedPair();
  const { body: payment } = await postCounterpartyPayment(
    pair.seller,
    pair.counterparty.id,
    { amountCents: 3000, allocations: [] },
  );

  await pair.seller.post(`/payments/${payment.id}/allocations`, {
    id: randomUUID(),
  });

  expect((await getOrder(pair.recipient, pair.order.id)).paidCents).toBe(3000);
  expect(await getPairBalances(pair)).toEqual([7000, -7000]);
});

test('refuses to settle a shared order with a prepayment that the seller lacks', async () => {
  const pair = await createTradingPair();
  const supplier = await createCounterparty(pair.recipient, {
    phone: pair.seller.user.phone,
  });
  const { body: payment } = await postCounterpartyPayment(
    pair.recipient,
    supplier.id,
    {
      side: 'payable',
      amountCents: 10000,
    },
  );
  await createSharedOrder(pair);

  const response = await pair.recipient.post(
    `/payments/${payment.id}/allocations`,
    { id: randomUUID() },
  );

  expect(describeRefusal(response)).toBe('409 payment_not_shared');
});

test("refuses an allocation to another counterparty's order", async () => {
  const { seller, counterparty } = await createTradingPair();
  const order = await createSale(seller);

  const response = await postCounterpartyPayment(seller, counterparty.id, {
    amountCents: 100,
    allocations: [{ orderId: order.id }],
  });

  expect(describeRefusal(response)).toBe('409 order_mismatch');
});

test('reverses a payment in both ledgers and accounts', async () => {
  const pair = await createLinkedPair();
  const payment = await createPayment(pair.seller, pair.order);
  await pair.recipient.post(`/payments/${payment.id}/account`, {});

  await pair.seller.post(`/payments/${payment.id}/reverse`, {
    reason: 'Wrong customer',
  });

  expect(await getPairBalances(pair)).toEqual([10000, -10000]);
  for (const business of [pair.seller, pair.recipient]) {
    expect((await getCashAccount(business)).balanceCents).toBe(0);
    expect(await getOrder(business, pair.order.id)).toMatchObject({
      status: 'confirmed',
      isAltered: false,
      payments: [{ status: 'reversed', allocatedCents: 0 }],
    });
  }
});

test('refuses a reversal by the recipient', async () => {
  const { seller, recipient, order } = await createLinkedPair();
  const payment = await createPayment(seller, order);

  expect(
    describeRefusal(
      await recipient.post(`/payments/${payment.id}/reverse`, {
        reason: 'Mistake',
      }),
    ),
  ).toBe('403 not_permitted');
});
