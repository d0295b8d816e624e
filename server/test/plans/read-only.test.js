import { expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  createCollectableSale,
  postCollection,
} from '../support/collections.js';
import { setPlanStatus, upgradeBusiness } from '../support/plans.js';
import { postRepayment } from '../support/repayments.js';
import { describeRefusal } from '../support/requests.js';
import {
  buildSaleInput,
  cancelOrder,
  createProduct,
  createSale,
  getOrder,
  postPayment,
  postSale,
} from '../support/trades.js';

async function createExpiredBusiness() {
  const owner = await createTestBusiness();
  const firstMember = await createTestMember(owner, 'clerk');
  owner.app.clock.setInstant('2027-01-08T21:00Z');
  const laterMember = await createTestMember(owner, 'manager');
  await setPlanStatus(owner, 'expired');
  return { owner, firstMember, laterMember };
}

test.each([
  ['owner', 201, false],
  ['firstMember', 201, false],
  ['laterMember', 402, true],
])('after expiry, a sale by %s gets %i', async (name, status, isReadOnly) => {
  const members = await createExpiredBusiness();
  const input = await buildSaleInput(members.owner, {
    payments: [{ amountCents: 200, method: 'cash' }],
  });

  const response = await members[name].post('/orders', input);

  expect(response.status).toBe(status);
  expect((await members[name].get('/profile')).body.businesses).toMatchObject([
    { isReadOnly },
  ]);
});

test('a read-only member cannot change a product', async () => {
  const { owner, laterMember } = await createExpiredBusiness();
  const path = `/products/${(await createProduct(owner)).id}`;

  const response = await laterMember.patch(path, { name: 'Leek' });

  expect(describeRefusal(response)).toBe('402 member_read_only');
  expect((await laterMember.get(path)).body.name).toBe('Tomato');
});

test('a read-only member cannot cancel an order', async () => {
  const { owner, laterMember } = await createExpiredBusiness();

  const response = await cancelOrder(laterMember, await createSale(owner));

  expect(describeRefusal(response)).toBe('402 member_read_only');
});

test('a read-only member records a payment', async () => {
  const { owner, laterMember } = await createExpiredBusiness();
  const order = await createSale(owner);

  await postPayment(laterMember, order, { amountCents: 200 });

  expect((await getOrder(laterMember, order.id)).status).toBe('paid');
});

test('a read-only member records a repayment', async () => {
  const { owner, laterMember } = await createExpiredBusiness();
  const order = await createSale(owner);

  await postRepayment(
    laterMember,
    { id: order.counterpartyId },
    { amountCents: 200 },
  );

  expect((await getOrder(owner, order.id)).status).toBe('paid');
});

test('a read-only manager reverses a payment', async () => {
  const { owner, laterMember } = await createExpiredBusiness();
  const order = await createSale(owner, {
    payments: [{ amountCents: 200, method: 'cash' }],
  });

  await laterMember.post(`/payments/${order.payments[0].id}/reverse`, {
    reason: 'Wrong customer',
  });

  expect((await getOrder(owner, order.id)).paidCents).toBe(0);
});

test('a read-only member requests a bank collection', async () => {
  const { owner, laterMember } = await createExpiredBusiness();
  const order = await createCollectableSale(owner);

  const { body } = await postCollection(laterMember, order);

  expect(body.status).toBe('pending');
});

test('a read-only member can leave', async () => {
  const { laterMember } = await createExpiredBusiness();

  const { body } = await laterMember.post('/businesses/current/leave');

  expect(body.businesses).toEqual([]);
});

test('a read-only member can delete their account', async () => {
  const { laterMember } = await createExpiredBusiness();

  expect((await laterMember.delete('/profile')).status).toBe(200);
});

test('a sale from before the expiry is answered when it is repeated', async () => {
  const { owner, laterMember } = await createExpiredBusiness();
  const input = await buildSaleInput(owner);
  await upgradeBusiness(owner);
  await laterMember.post('/orders', input);
  await setPlanStatus(owner, 'expired');

  expect((await laterMember.post('/orders', input)).status).toBe(201);
});

test('removing the longest-standing member lets the next one write', async () => {
  const { owner, firstMember, laterMember } = await createExpiredBusiness();

  await owner.delete(`/members/${firstMember.memberId}`);

  expect((await postSale(laterMember)).status).toBe(201);
});

test('the plan lists the read-only users', async () => {
  const { owner, laterMember } = await createExpiredBusiness();

  const { body } = await owner.get('/plan');

  expect(body.readOnlyUserIds).toEqual([laterMember.user.id]);
});
