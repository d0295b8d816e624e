import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestApp } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  createCollectableSale,
  createCollection,
  postCollection,
} from '../support/collections.js';
import { waitUntil } from '../support/realtime.js';
import { postSale } from '../support/trades.js';
import { holdBusinessLock, waitForLockWaiters } from './fixtures.js';

/** A request of this business is refused unless a slot is free. */
function createBusinessWithoutQueue() {
  return createTestBusiness({
    app: createTestApp({ environment: { REQUEST_QUEUE_TIMEOUT_MS: '1' } }),
  });
}

test("posts a sale while 4 of the business's collections wait for the bank", async () => {
  const business = await createBusinessWithoutQueue();
  const bankReply = Promise.withResolvers();
  const bankCalls = vi
    .spyOn(business.app.providers.bankCollection, 'createCollection')
    .mockReturnValue(bankReply.promise).mock.calls;
  const responsePromises = [];
  onTestFinished(() => {
    bankReply.reject(new Error('provider timeout'));
    return Promise.all(responsePromises);
  });
  while (responsePromises.length < 4) {
    const order = await createCollectableSale(business);
    responsePromises.push(postCollection(business, order));
  }
  await waitUntil(() => bankCalls.length === 4);

  expect((await postSale(business)).status).toBe(201);
});

test("answers 503, which a gateway retries, to a provider's fifth concurrent webhook", async () => {
  const business = await createBusinessWithoutQueue();
  const { providerRef } = await createCollection(
    business,
    await createCollectableSale(business),
  );
  const sendResult = () =>
    business.app.sendWebhook('bankCollection', '/hooks/collection', {
      providerRef,
      status: 'succeeded',
    });
  const lock = await holdBusinessLock(business);
  const responsePromises = range(4).map(sendResult);
  onTestFinished(() => Promise.all([lock.releaseLock(), ...responsePromises]));
  await waitForLockWaiters(lock, 4);

  expect((await sendResult()).status).toBe(503);
});
