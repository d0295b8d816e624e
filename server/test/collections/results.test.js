import { describe, expect, test, vi } from 'vitest';
import { runJob } from '../../src/jobs/scheduler.js';
import { collectionExpiryJob } from '../../src/modules/payment-collections/results.js';
import {
  createCollection,
  getCollection,
  sendCollectionResult,
  setCollectionOutcome,
  withdrawCollection,
} from '../support/collections.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import { listNotificationTypes } from '../support/linked-trades.js';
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
import { createPendingCollection, createSeller } from './fixtures.js';

async function getBankBalanceCents(business) {
  const accounts = await listAllItems(business, '/accounts');
  return accounts.find(({ kind }) => kind === 'bank').balanceCents;
}

describe('webhook', () => {
  test('pays the order on success', async () => {
    const { business, order, collection } = await createPendingCollection();

    await sendCollectionResult(business, collection, 'succeeded');

    expect(await getOrder(business, order.id)).toMatchObject({
      status: 'paid',
      paidCents: 20000,
      isAltered: false,
    });
    await assertLedgerInvariants(business);
  });

  test.each([
    ['is empty', ''],
    ['has a line break', 'Paid.\r\nThank you.'],
    ['has 201 characters', '成'.repeat(201)],
  ])('posts a success whose message %s', async (_description, message) => {
    const { business, order, collection } = await createPendingCollection();

    await business.app.sendWebhook('bankCollection', '/hooks/collection', {
      providerRef: collection.providerRef,
      status: 'succeeded',
      message,
    });

    expect((await getOrder(business, order.id)).status).toBe('paid');
  });

  test('credits once for three successes and then a failure', async () => {
    const { business, collection } = await createPendingCollection();
    const sendResult = status =>
      sendCollectionResult(business, collection, status);

    const successStatuses = await listStatuses(
      Array(3).fill('succeeded').map(sendResult),
    );
    const failureResponse = await sendResult('failed');

    expect([...successStatuses, failureResponse.status]).toEqual([
      200, 200, 200, 200,
    ]);
    expect((await getCollection(business, collection)).status).toBe(
      'succeeded',
    );
    expect(await getBankBalanceCents(business)).toBe(20000);
  });

  test("keeps a success that precedes the provider's reply", async () => {
    const { business, order } = await createSeller();
    await setCollectionOutcome(business, 'succeeded');

    expect(await createCollection(business, order)).toMatchObject({
      status: 'succeeded',
      paymentUrl: null,
    });
  });

  test('releases the amount for a retry on failure', async () => {
    const { business, order, collection } = await createPendingCollection();

    await sendCollectionResult(business, collection, 'failed');

    expect(await createCollection(business, order)).toMatchObject({
      status: 'pending',
      amountCents: 20000,
    });
  });

  test('ignores pending after a failure', async () => {
    const { business, collection } = await createPendingCollection();
    await sendCollectionResult(business, collection, 'failed');

    await sendCollectionResult(business, collection, 'pending');

    expect(await getCollection(business, collection)).toMatchObject({
      status: 'failed',
      providerMessage: 'Insufficient funds',
    });
  });

  test.each([
    ['succeeded', 'collection_succeeded'],
    ['failed', 'collection_failed'],
  ])('notifies once of a repeated %s', async (status, expectedType) => {
    const { business, collection } = await createPendingCollection();

    await sendCollectionResult(business, collection, status);
    await sendCollectionResult(business, collection, status);

    expect(await listNotificationTypes(business)).toEqual([expectedType]);
  });

  test('requires a signature', async () => {
    const { business, collection } = await createPendingCollection();

    const response = await business.post('/hooks/collection', {
      providerRef: collection.providerRef,
      status: 'succeeded',
    });

    expect(describeRefusal(response)).toBe('401 unauthenticated');
  });

  test("refuses the acquirer's result for a bank collection", async () => {
    const { business, collection } = await createPendingCollection();

    const response = await sendCollectionResult(
      business,
      { ...collection, channel: 'acquirer' },
      'succeeded',
    );

    expect(describeRefusal(response)).toBe('404 not_found');
  });
});

describe('withdrawal', () => {
  test('releases the amount', async () => {
    const { business, order, collection } = await createPendingCollection();

    await withdrawCollection(business, collection);

    expect(
      (await postPayment(business, order, { amountCents: 20000 })).status,
    ).toBe(201);
  });

  test('succeeds when the provider fails to close the request', async () => {
    const bankCollection = {
      createCollection: async () => ({ status: 'pending' }),
      closeCollection: vi
        .fn()
        .mockRejectedValue(new Error('request timed out')),
    };
    const { business, order } = await createSeller({ bankCollection });

    const { body } = await withdrawCollection(
      business,
      await createCollection(business, order),
    );

    expect(bankCollection.closeCollection).toHaveBeenCalledWith(
      body.providerRef,
    );
    expect(body).toMatchObject({
      status: 'failed',
      failureReason: 'withdrawn',
    });
  });

  test('is refused after success', async () => {
    const { business, collection } = await createPendingCollection();
    await sendCollectionResult(business, collection, 'succeeded');

    expect(
      describeRefusal(await withdrawCollection(business, collection)),
    ).toBe('409 payment_status_conflict');
  });
});

// The job covers every business, so these instants precede the collections of all other tests.
test.each([
  ['2027-01-08T10:29:59Z', { status: 'pending', expiresInMs: 1000 }],
  ['2027-01-08T10:30:00Z', { status: 'failed', failureReason: 'expired' }],
])(
  'the expiry job at %s leaves a collection from 10:00 as %o',
  async (instant, expectedState) => {
    const { business, order } = await createSeller();
    business.app.clock.setInstant('2027-01-08T10:00:00Z');
    const collection = await createCollection(business, order);
    business.app.clock.setInstant(instant);

    await runJob(business.app.context, collectionExpiryJob);

    expect(await getCollection(business, collection)).toMatchObject(
      expectedState,
    );
  },
);

describe('late success', () => {
  test('pays what is still due and keeps the rest as a prepayment', async () => {
    const { business, order, collection } = await createPendingCollection();
    await withdrawCollection(business, collection);
    await postPayment(business, order, { amountCents: 5000 });

    await sendCollectionResult(business, collection, 'succeeded');

    expect(await getCollection(business, collection)).toMatchObject({
      status: 'succeeded',
      failureReason: null,
      prepaymentCents: 5000,
    });
    expect(await getBalanceCents(business, order.counterpartyId)).toBe(-5000);
    await assertLedgerInvariants(business);
  });

  test('posts the money of a cancelled order and reports the prepayment', async () => {
    const { business, order, collection } = await createPendingCollection();
    await withdrawCollection(business, collection);
    await cancelOrder(business, order);

    await sendCollectionResult(business, collection, 'succeeded');

    expect(await getBankBalanceCents(business)).toBe(20000);
    expect(await listNotificationTypes(business)).toEqual([
      'collection_overpaid',
    ]);
  });

  test('pays the order once when its retry succeeds too', async () => {
    const { business, order, collection } = await createPendingCollection();
    await sendCollectionResult(business, collection, 'failed');
    const retry = await createCollection(business, order);

    await sendCollectionResult(business, collection, 'succeeded');
    await sendCollectionResult(business, retry, 'succeeded');

    expect((await getOrder(business, order.id)).paidCents).toBe(20000);
    expect(await getBalanceCents(business, order.counterpartyId)).toBe(-20000);
  });
});
