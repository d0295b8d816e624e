import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  buildTransaction,
  createAppStoreSigner,
} from '../support/app-store.js';
import { pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { getPlan } from '../support/plans.js';
import { describeRefusal, listStatuses } from '../support/requests.js';
import { createVerifiedBusiness, postReceipt } from './fixtures.js';

const signer = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();
const GRACE = {
  status: 4,
  renewal: { gracePeriodExpiresDate: Date.parse('2027-02-24T19:00Z') },
};

function createBusiness({ rootCertificate } = signer) {
  return createVerifiedBusiness({
    APP_STORE_ROOT_CERTIFICATE: rootCertificate,
  });
}

async function postTransaction(
  business,
  transaction,
  { signPayload } = signer,
) {
  return postReceipt(business, 'app_store', await signPayload(transaction));
}

async function postNotification(
  { app },
  notification,
  { signNotification } = signer,
) {
  return app.post('/hooks/app-store', {
    signedPayload: await signNotification({
      status: 1,
      signedAt: app.clock.getInstant(),
      ...notification,
    }),
  });
}

async function createSubscriber() {
  const business = await createBusiness();
  const transaction = buildTransaction(business);
  await postTransaction(business, transaction);
  return { business, transaction };
}

function buildRenewal(transaction) {
  return {
    ...transaction,
    transactionId: randomUUID(),
    purchaseDate: transaction.expiresDate,
    expiresDate: Date.parse('2027-03-08T19:00Z'),
  };
}

function postRefund(business, transaction) {
  const revocationDate = Date.parse(business.app.clock.getInstant());
  return postNotification(business, {
    status: 5,
    transaction: { ...transaction, revocationDate },
  });
}

describe('a signed transaction', () => {
  test.each(['Production', 'Sandbox'])(
    'from %s grants the plan until its expiresDate',
    async environment => {
      const business = await createBusiness();

      const { body } = await postTransaction(business, {
        ...buildTransaction(business),
        environment,
      });

      expect(body).toMatchObject({
        planTier: 'pro',
        planExpiresAt: '2027-02-08T19:00:00.000Z',
        subscription: { store: 'app_store', status: 'active' },
      });
    },
  );

  test.each([
    { bundleId: 'com.example.other' },
    { productId: 'com.dawnstall.app.other' },
    { environment: 'Xcode' },
    { expiresDate: null },
    { signedDate: null },
  ])('with %o is refused', async overrides => {
    const business = await createBusiness();

    const response = await postTransaction(business, {
      ...buildTransaction(business),
      ...overrides,
    });

    expect(describeRefusal(response)).toBe('400 receipt_invalid');
  });

  test.each([
    { leaf: { oid: '1.2.840.113635.100.6.11.2' } },
    { leaf: { notAfter: '2026-12-31' } },
    { leaf: { issuer: null } },
    { intermediate: { oid: null } },
    { intermediate: { isAuthority: false } },
  ])('from a chain with %o is refused', async overrides => {
    const invalidSigner = await createAppStoreSigner(overrides);
    const business = await createBusiness(invalidSigner);

    const response = await postTransaction(
      business,
      buildTransaction(business),
      invalidSigner,
    );

    expect(describeRefusal(response)).toBe('400 receipt_invalid');
  });

  test('that chains only to its own root is refused', async () => {
    const business = await createBusiness();

    const { body } = await postTransaction(
      business,
      buildTransaction(business),
      untrustedSigner,
    );

    expect(body.message).toContain('does not chain to the configured root');
  });

  test('with an altered payload is refused', async () => {
    const business = await createBusiness();
    const transaction = buildTransaction(business);
    const parts = (await signer.signPayload(transaction)).split('.');
    const payload = Buffer.from(JSON.stringify(buildRenewal(transaction)));
    const proof = parts.with(1, payload.toString('base64url')).join('.');

    const response = await postReceipt(business, 'app_store', proof);

    expect(describeRefusal(response)).toBe('400 receipt_invalid');
  });

  test('of another business is refused', async () => {
    const { business, transaction } = await createSubscriber();
    const otherBusiness = await createTestBusiness({ app: business.app });

    const response = await postTransaction(otherBusiness, transaction);

    expect(describeRefusal(response)).toBe('409 subscription_in_use');
  });

  test('without an account token goes to one of two concurrent businesses', async () => {
    const businesses = await Promise.all([createBusiness(), createBusiness()]);
    const transaction = buildTransaction({});

    const statuses = await listStatuses(
      businesses.map(business => postTransaction(business, transaction)),
    );

    expect(statuses).toEqual([200, 409]);
  });

  test('of a closed business can be restored to a new one', async () => {
    const { business, transaction } = await createSubscriber();
    await pool.query('UPDATE businesses SET closed_at = now() WHERE id = $1', [
      business.id,
    ]);

    const { body } = await postTransaction(await createBusiness(), transaction);

    expect(body.planTier).toBe('pro');
  });

  test('from before its refund does not restore the plan', async () => {
    const { business, transaction } = await createSubscriber();
    await postRefund(business, transaction);

    const { body } = await postTransaction(business, transaction);

    expect(body.planTier).toBe('free');
  });

  test('that is restored during a grace period keeps it', async () => {
    const { business, transaction } = await createSubscriber();
    await postNotification(business, { ...GRACE, transaction });

    const { body } = await postTransaction(business, {
      ...transaction,
      signedDate: Date.parse('2027-02-10T00:00Z'),
    });

    expect(body.planExpiresAt).toBe('2027-02-24T19:00:00.000Z');
  });
});

describe('a notification', () => {
  test('grants a purchase that the phone never delivered', async () => {
    const business = await createBusiness();

    await postNotification(business, {
      transaction: buildTransaction(business),
    });

    expect((await getPlan(business)).planTier).toBe('pro');
  });

  test('of a renewal extends the plan', async () => {
    const { business, transaction } = await createSubscriber();

    await postNotification(business, {
      transaction: buildRenewal(transaction),
    });

    expect((await getPlan(business)).subscription).toMatchObject({
      expiresAt: '2027-03-08T19:00:00.000Z',
      willRenew: true,
    });
  });

  test('of a grace period keeps the plan after expiresDate', async () => {
    const { business, transaction } = await createSubscriber();
    business.app.clock.setInstant('2027-02-08T20:00Z');

    await postNotification(business, { ...GRACE, transaction });

    expect(await getPlan(business)).toMatchObject({
      planTier: 'pro',
      subscription: { status: 'grace' },
    });
  });

  test('of a refund ends the plan at once', async () => {
    const { business, transaction } = await createSubscriber();

    await postRefund(business, transaction);

    expect((await getPlan(business)).subscription.status).toBe('expired');
  });

  test('that is repeated after a newer one changes nothing', async () => {
    const { business, transaction } = await createSubscriber();
    const notification = { transaction, signedAt: '2027-01-08T19:30Z' };
    await postNotification(business, notification);
    await postRefund(business, transaction);

    await postNotification(business, notification);

    expect((await getPlan(business)).planTier).toBe('free');
  });

  test("of an earlier period's refund leaves the current period", async () => {
    const { business, transaction } = await createSubscriber();
    await postTransaction(business, buildRenewal(transaction));

    await postRefund(business, transaction);

    expect((await getPlan(business)).planTier).toBe('pro');
  });

  test('without a transaction is acknowledged', async () => {
    const response = await postNotification(await createBusiness(), {});

    expect(response.status).toBe(200);
  });

  test('from another chain gets 401', async () => {
    const business = await createBusiness();

    const response = await postNotification(business, {}, untrustedSigner);

    expect(describeRefusal(response)).toBe('401 unauthenticated');
  });
});

test("the production verifier refuses the fake store's receipt", async () => {
  const business = await createBusiness();

  const response = await postReceipt(business, 'app_store', 'test:receipt');

  expect(describeRefusal(response)).toBe('400 receipt_invalid');
});
