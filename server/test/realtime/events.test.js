import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  runBusinessTransaction,
  runLinkedTransaction,
} from '../../src/db/transactions.js';
import { publishEvent } from '../../src/events.js';
import { pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { createOwnerContext } from '../support/contexts.js';
import {
  collectEvents,
  createSubscribedBusiness,
  joinChannel,
} from '../support/realtime.js';
import { createProduct } from '../support/trades.js';

const RECORDS_CHANGED = { name: 'records_changed', ids: {} };

function publishOrderEvents(context, orderIds) {
  return runBusinessTransaction(context, transaction =>
    orderIds.forEach(orderId =>
      publishEvent(transaction, 'order_issued', { orderId }),
    ),
  );
}

function spyOnPoolQuery() {
  const querySpy = vi.spyOn(pool, 'query');
  onTestFinished(() => querySpy.mockRestore());
  return querySpy;
}

test('publishes records_changed for a write without an event of its own', async () => {
  const { business, subscription } = await createSubscribedBusiness();

  await createProduct(business);

  expect(await collectEvents(subscription)).toEqual([RECORDS_CHANGED]);
});

test('publishes a specific event instead of records_changed', async () => {
  const { context, subscription } = await createSubscribedBusiness();

  await publishOrderEvents(context, ['1']);

  expect(await collectEvents(subscription)).toEqual([
    { name: 'order_issued', ids: { orderId: '1' } },
  ]);
});

test('publishes nothing for a repeated request', async () => {
  const { business, subscription } = await createSubscribedBusiness();
  const { id } = await createProduct(business);
  await collectEvents(subscription);

  await createProduct(business, { id });

  expect(await collectEvents(subscription)).toEqual([]);
});

test('publishes nothing when the outer transaction rolls back', async () => {
  const { context, subscription } = await createSubscribedBusiness();

  const result = context.db.runTransaction(async db => {
    await publishOrderEvents({ ...context, db }, ['1']);
    throw new Error('rollback');
  });

  await expect(result).rejects.toThrow('rollback');
  expect(await collectEvents(subscription)).toEqual([]);
});

test('holds an event until the outermost commit', async () => {
  const { context, subscription } = await createSubscribedBusiness();

  const eventsBeforeCommit = await context.db.runTransaction(async db => {
    await publishOrderEvents({ ...context, db }, ['1']);
    return collectEvents(subscription);
  });

  expect(eventsBeforeCommit).toEqual([]);
  expect(await collectEvents(subscription)).toHaveLength(1);
});

test("does not deliver another business's events", async () => {
  const { subscription } = await createSubscribedBusiness();

  await createProduct(await createTestBusiness());

  expect(await collectEvents(subscription)).toEqual([]);
});

test('skips only the client that made the write', async () => {
  const clientId = randomUUID();
  const { business, server, subscription } = await createSubscribedBusiness({
    params: { clientId },
  });
  const otherSubscription = await joinChannel(server, business, {
    params: { clientId: randomUUID() },
  });

  await createProduct(
    business.app.createClient({ ...business.headers, 'X-Client-Id': clientId }),
  );

  await expect.poll(() => otherSubscription.events).toEqual([RECORDS_CHANGED]);
  expect(await collectEvents(subscription)).toEqual([]);
});

test('sends 500 events in order with one statement', async () => {
  const { context, subscription } = await createSubscribedBusiness();
  const orderIds = range(500).map(() => randomUUID());
  const querySpy = spyOnPoolQuery();

  await publishOrderEvents(context, orderIds);
  await context.eventPublisher.waitUntilDrained();

  expect(querySpy).toHaveBeenCalledTimes(1);
  const events = await collectEvents(subscription);
  expect(events.map(event => event.ids.orderId)).toEqual(orderIds);
});

test('drops the ids of an event that exceeds the NOTIFY payload limit', async () => {
  const { context, subscription } = await createSubscribedBusiness();

  await publishOrderEvents(context, ['单'.repeat(3000)]);

  expect(await collectEvents(subscription)).toEqual([
    { name: 'order_issued', ids: {} },
  ]);
});

test('retries a failed NOTIFY', async () => {
  const { context, subscription } = await createSubscribedBusiness();
  spyOnPoolQuery().mockRejectedValueOnce(new Error('connection terminated'));

  await publishOrderEvents(context, ['1']);

  expect(await collectEvents(subscription)).toHaveLength(1);
});

test('publishes to the other business of a linked transaction', async () => {
  const { business, subscription } = await createSubscribedBusiness();
  const context = createOwnerContext(await createTestBusiness());

  await runLinkedTransaction(
    context,
    business.id,
    (transaction, otherTransaction) => {
      publishEvent(transaction, 'order_confirmed');
      publishEvent(otherTransaction, 'order_issued', {
        businessId: otherTransaction.business.id,
      });
    },
  );

  expect(await collectEvents(subscription)).toEqual([
    { name: 'order_issued', ids: { businessId: business.id } },
  ]);
});

test('runs linked transactions in opposite directions without a deadlock', async () => {
  const businesses = [await createTestBusiness(), await createTestBusiness()];

  const results = await Promise.allSettled(
    range(20).map(index =>
      runLinkedTransaction(
        createOwnerContext(businesses[index % 2]),
        businesses[(index + 1) % 2].id,
        () => index,
      ),
    ),
  );

  expect(results.map(result => result.value)).toEqual(range(20));
});
