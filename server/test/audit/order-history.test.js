import { beforeEach, expect, inject, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import { createAllowance, createReplacement } from '../support/corrections.js';
import { createLinkedPair } from '../support/linked-trades.js';
import { readSuccessBody } from '../support/requests.js';
import { tamperWithDatabase } from '../support/tampering.js';
import { createSale, postPayment } from '../support/trades.js';

let business;
let clerk;
let order;

beforeEach(async () => {
  business = await createTestBusiness();
  clerk = await createTestMember(business, 'clerk');
  await business.patch(`/members/${clerk.memberId}`, { name: 'Xiao Li' });
  order = await createSale(business, {
    payments: [{ amountCents: 30, method: 'cash' }],
  });
  business.app.clock.setInstant('2027-01-08T21:00:00Z');
  await postPayment(clerk, order, { amountCents: 50, method: 'wechat' });
});

function getHistory(query = '') {
  return readSuccessBody(business.get(`/orders/${order.id}/history?${query}`));
}

async function listChanges(query) {
  return (await getHistory(query)).items.map(revision => revision.change);
}

test('lists who did what and when, newest first', async () => {
  expect(await listChanges()).toMatchObject([
    {
      action: 'pay',
      recordedAt: '2027-01-08T21:00:00.000Z',
      member: { name: 'Xiao Li', permission: 'clerk' },
      payments: [{ method: 'wechat', amountCents: 50 }],
    },
    {
      action: 'issue',
      recordedAt: '2027-01-08T20:00:00.000Z',
      member: { permission: 'owner' },
      totalCents: 200,
      payments: [{ method: 'cash', amountCents: 30 }],
    },
  ]);
});

test('gives the amount of a reversed payment', async () => {
  await readSuccessBody(
    business.post(`/payments/${order.payments[0].id}/reverse`, {
      reason: 'Typo',
    }),
  );

  expect((await listChanges())[0]).toMatchObject({
    action: 'reverse_payment',
    payments: [{ method: 'cash', amountCents: 30 }],
  });
});

test("does not name the recipient's member who confirmed", async () => {
  ({ seller: business, order } = await createLinkedPair());

  expect((await listChanges())[0]).toMatchObject({
    action: 'confirm',
    member: null,
  });
});

test("keeps a removed member's name", async () => {
  await readSuccessBody(business.delete(`/members/${clerk.memberId}`));

  expect((await listChanges())[0].member.name).toBe('Xiao Li');
});

test("compares a page's last revision with the next page's first", async () => {
  expect((await listChanges('limit=1'))[0].payments).toHaveLength(1);
});

test('continues from nextCursor', async () => {
  const { nextCursor } = await getHistory('limit=1');

  expect(await listChanges(`cursor=${nextCursor}`)).toMatchObject([
    { action: 'issue' },
  ]);
});

test('withholds the content of an edited revision', async () => {
  await tamperWithDatabase(inject('databaseUrl'), [
    'UPDATE chain_revisions SET payload = replace(payload, $2, $3) WHERE record_id = $1',
    order.id,
    clerk.user.id,
    business.user.id,
  ]);

  expect(await listChanges()).toMatchObject([null, { action: 'issue' }]);
});

test("hides another business's order", async () => {
  const otherBusiness = await createTestBusiness();

  expect((await otherBusiness.get(`/orders/${order.id}/history`)).status).toBe(
    404,
  );
});

test('lists only the credits that a revision added', async () => {
  await createAllowance(business, order, 10);
  await createAllowance(business, order, 20);

  expect((await listChanges())[0]).toMatchObject({
    action: 'credit',
    credits: [{ kind: 'allowance', amountCents: 20 }],
  });
});

test('names a correction', async () => {
  await createReplacement(business, order);

  expect((await listChanges())[0].action).toBe('replace');
});
