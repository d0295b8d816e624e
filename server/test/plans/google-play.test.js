import { expect, onTestFinished, test } from 'vitest';
import { checkSubscription } from '../../src/modules/plans/store-reports.js';
import { findLatestSubscription } from '../../src/modules/subscriptions/queries.js';
import { getPlan } from '../support/plans.js';
import { startPlayApi } from '../support/play-api.js';
import { describeRefusal } from '../support/requests.js';
import { createVerifiedBusiness, postReceipt } from './fixtures.js';

/** Posts the token of a purchase that has `overrides`. */
async function postPurchase(overrides) {
  const { purchase, environment, stopApi } = await startPlayApi();
  onTestFinished(stopApi);
  const business = await createVerifiedBusiness(environment);
  Object.assign(purchase, { accountId: business.id, ...overrides });
  const response = await postReceipt(business, 'google_play', purchase.token);
  return { business, purchase, response };
}

function findStoredSubscription({ id, app }) {
  return findLatestSubscription({ ...app.context, businessId: id });
}

/** The job itself would also claim the subscriptions of the tests that run in parallel. */
async function runDueCheck(business, instant) {
  const { clock, context } = business.app;
  clock.setInstant(instant);
  const subscription = await findStoredSubscription(business);
  if (subscription.nextCheckAt <= clock.getInstant()) {
    await checkSubscription(context, subscription);
  }
}

test.each([
  ['ACTIVE', 'pro', 'active', '2027-02-08T20:00:00.000Z'],
  ['CANCELED', 'pro', 'active', '2027-02-08T19:00:00.000Z'],
  ['IN_GRACE_PERIOD', 'pro', 'grace', '2027-02-08T19:00:00.000Z'],
  ['ON_HOLD', 'free', 'expired', '2027-01-08T20:00:00.000Z'],
  ['PAUSED', 'free', 'expired', '2027-01-08T20:00:00.000Z'],
  ['EXPIRED', 'free', 'expired', '2027-01-08T20:00:00.000Z'],
])('state %s gives the %s tier', async (state, planTier, status, expiresAt) => {
  const { response } = await postPurchase({ state });

  expect(response.body).toMatchObject({
    planTier,
    subscription: { status, expiresAt },
  });
});

test.each([
  [{ token: 'test:receipt' }, '400 receipt_invalid'],
  [{ productId: 'com.dawnstall.app.other' }, '400 receipt_invalid'],
  [{ state: 'PENDING' }, '409 purchase_pending'],
  [{ failingMethod: 'GET' }, '502 store_unreachable'],
])('a purchase with %o gets %s', async (overrides, expectedRefusal) => {
  const { business, response } = await postPurchase(overrides);

  expect(describeRefusal(response)).toBe(expectedRefusal);
  expect((await getPlan(business)).planTier).toBe('free');
});

test('acknowledges a granted purchase', async () => {
  const { purchase } = await postPurchase();

  expect(purchase.isAcknowledged).toBe(true);
});

test('repeats a failed acknowledgement after 5 minutes', async () => {
  const { business, purchase } = await postPurchase({ failingMethod: 'POST' });
  purchase.failingMethod = null;

  await runDueCheck(business, '2027-01-08T20:05Z');

  expect(purchase.isAcknowledged).toBe(true);
});

test('detects a renewal before access ends', async () => {
  const { business, purchase } = await postPurchase();
  await runDueCheck(business, '2027-02-08T18:59Z');
  purchase.expiryTime = '2027-03-08T19:00:00Z';

  await runDueCheck(business, '2027-02-08T19:30Z');

  expect((await getPlan(business)).planExpiresAt).toBe(
    '2027-03-08T20:00:00.000Z',
  );
});

test('detects a revocation within 6 hours', async () => {
  const { business, purchase } = await postPurchase({ isAcknowledged: true });
  purchase.state = 'EXPIRED';

  await runDueCheck(business, '2027-01-09T02:00Z');

  expect((await getPlan(business)).planTier).toBe('free');
});

test('keeps the plan while the API is down', async () => {
  const { business, purchase } = await postPurchase();
  purchase.failingMethod = 'GET';

  await runDueCheck(business, '2027-01-10T00:00Z');

  expect((await getPlan(business)).planTier).toBe('pro');
});

test('stops checking an expired purchase that Play no longer reports', async () => {
  const { business, purchase } = await postPurchase({ state: 'EXPIRED' });
  purchase.productId = null;

  await runDueCheck(business, '2027-03-10T00:00Z');

  expect((await findStoredSubscription(business)).nextCheckAt).toBeNull();
});
