import { beforeEach, expect, test } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import {
  confirmSettlement,
  createCharge,
  createSharedConsignment,
  getSettlement,
  listConsignmentActionItems,
  sellConsigned,
  settleConsignment,
  voidCharge,
} from '../support/consignments.js';
import { getLedger } from '../support/finance.js';
import {
  getPairBalances,
  listNotificationTypes,
} from '../support/linked-trades.js';
import { createRepayment } from '../support/repayments.js';
import {
  describeRefusal,
  listAllItems,
  readSuccessBody,
} from '../support/requests.js';
import {
  createStockedProduct,
  getStock,
  postPayment,
} from '../support/trades.js';

let stall;
let grower;
let consignment;

// Net sales of 200.00 at 5% leave 190.00.
beforeEach(async () => {
  stall = await createTestBusiness();
  grower = await createTestBusiness({ app: stall.app, role: 'supplier' });
  consignment = await createSharedConsignment(stall, grower.user.phone);
  await sellConsigned(stall, consignment);
});

async function createConfirmedSettlement() {
  return confirmSettlement(grower, await settleConsignment(stall, consignment));
}

function disputeSettlement({ id }) {
  return grower.post(`/settlements/${id}/dispute`, { reason: 'Too light' });
}

/** Returns the stall's and the grower's balances with each other. */
function getBalances(growerSettlement) {
  return getPairBalances({
    seller: stall,
    recipient: grower,
    counterparty: { id: consignment.counterpartyId },
    order: growerSettlement,
  });
}

test('does not let the stall confirm its own settlement', async () => {
  const { id } = await settleConsignment(stall, consignment);

  expect((await stall.post(`/settlements/${id}/confirm`)).status).toBe(404);
});

test('asks the consignor to confirm a settlement', async () => {
  const settlement = await settleConsignment(stall, consignment);

  expect(await listNotificationTypes(grower)).toEqual([
    'settlement_received',
    'consignment_shared',
  ]);
  expect(await listConsignmentActionItems(grower)).toMatchObject([
    { kind: 'settlement_to_confirm', id: settlement.id },
  ]);
  expect(await getSettlement(grower, settlement)).toMatchObject({
    side: 'receivable',
    dueCents: 19_000,
    confirmationStatus: 'pending',
  });
});

test("posts nothing to the consignor's ledger before confirmation", async () => {
  await settleConsignment(stall, consignment);

  expect(await listAllItems(grower, '/counterparties')).toMatchObject([
    { isWalkIn: true, balanceCents: 0 },
  ]);
});

test('posts once when a settlement is confirmed twice at once', async () => {
  const settlement = await settleConsignment(stall, consignment);

  const [copy] = await Promise.all([
    confirmSettlement(grower, settlement),
    confirmSettlement(grower, settlement),
  ]);

  expect(copy).toMatchObject({
    confirmationStatus: 'confirmed',
    isAltered: false,
  });
  expect(await getBalances(copy)).toEqual([-19_000, 19_000]);
});

test('creates a product that the consignor lacks off-inventory', async () => {
  await createConfirmedSettlement();

  expect(await listAllItems(grower, '/products')).toMatchObject([
    { name: 'Tomato', offInventory: true, onHand: '0.000' },
  ]);
});

test('notifies the stall of a dispute', async () => {
  await disputeSettlement(await settleConsignment(stall, consignment));

  expect(await listNotificationTypes(stall)).toEqual(['settlement_disputed']);
  expect(await listConsignmentActionItems(stall)).toMatchObject([
    { kind: 'settlement_disputed', reason: 'Too light' },
  ]);
});

test('clears a dispute that a supplementary settlement answers', async () => {
  await disputeSettlement(await settleConsignment(stall, consignment));
  await sellConsigned(stall, consignment);

  await settleConsignment(stall, consignment);

  expect(await listConsignmentActionItems(stall)).toEqual([]);
});

test('lists the dispute of a settlement that already had a supplement', async () => {
  const settlement = await settleConsignment(stall, consignment);
  await sellConsigned(stall, consignment);
  await settleConsignment(stall, consignment);

  await disputeSettlement(settlement);

  expect(await listConsignmentActionItems(stall)).toMatchObject([
    { kind: 'settlement_disputed', id: settlement.id },
  ]);
});

test('refuses a dispute after confirmation', async () => {
  expect(
    describeRefusal(await disputeSettlement(await createConfirmedSettlement())),
  ).toBe('409 settlement_already_confirmed');
});

test('confirms a disputed settlement together with its supplement', async () => {
  const tomato = await createStockedProduct(grower, {
    unit: 'jin',
    qty: '1500',
  });
  await disputeSettlement(await settleConsignment(stall, consignment));
  await sellConsigned(stall, consignment);

  expect(await getBalances(await createConfirmedSettlement())).toEqual([
    -38_000, 38_000,
  ]);
  expect((await getStock(grower, tomato.id)).onHand).toBe('500.000');
});

test("posts a negative settlement as the consignor's payable", async () => {
  await createCharge(stall, consignment, { amountCents: 20_000 });

  expect(await getBalances(await createConfirmedSettlement())).toEqual([
    1000, -1000,
  ]);
});

test("takes a voided advance out of the consignor's account", async () => {
  const advance = await createCharge(stall, consignment, { kind: 'advance' });
  await createConfirmedSettlement();
  await voidCharge(stall, advance);

  await createConfirmedSettlement();

  expect((await getLedger(grower)).items).toMatchObject([
    { amountCents: -3000, consignmentCharge: { kind: 'advance' } },
    { amountCents: 3000, consignmentCharge: { kind: 'advance' } },
  ]);
});

test('mirrors a payment that was made before confirmation', async () => {
  const settlement = await settleConsignment(stall, consignment);
  await postPayment(stall, settlement, { amountCents: 5000 });

  const copy = await confirmSettlement(grower, settlement);

  expect(copy.dueCents).toBe(14_000);
  expect(await getBalances(copy)).toEqual([-14_000, 14_000]);
});

test('mirrors once a payment that covers two unconfirmed settlements', async () => {
  await settleConsignment(stall, consignment);
  await sellConsigned(stall, consignment);
  const supplement = await settleConsignment(stall, consignment);
  await createRepayment(
    stall,
    { id: consignment.counterpartyId },
    { side: 'payable', amountCents: 30_000 },
  );

  const copy = await confirmSettlement(grower, supplement);

  expect(copy.dueCents).toBe(8000);
  expect(await getBalances(copy)).toEqual([-8000, 8000]);
});

test('applies a pending payment to a supplement that is confirmed after it', async () => {
  await createConfirmedSettlement();
  await sellConsigned(stall, consignment);
  const supplement = await settleConsignment(stall, consignment);
  const payment = await createRepayment(
    stall,
    { id: consignment.counterpartyId },
    { side: 'payable', amountCents: 38_000 },
  );
  await confirmSettlement(grower, supplement);

  await readSuccessBody(grower.post(`/payments/${payment.id}/accept`, {}));

  expect((await getSettlement(grower, supplement)).dueCents).toBe(0);
  expect((await getSettlement(stall, supplement)).dueCents).toBe(0);
});

test('mirrors a waiver that was made before confirmation', async () => {
  const settlement = await settleConsignment(stall, consignment);
  await createRepayment(
    stall,
    { id: consignment.counterpartyId },
    { side: 'payable', amountCents: 18_900, waiverCents: 100 },
  );

  expect(
    await getBalances(await confirmSettlement(grower, settlement)),
  ).toEqual([0, 0]);
});

test('changes no balance while a later payment is pending', async () => {
  const copy = await createConfirmedSettlement();

  const { body } = await postPayment(stall, copy, { amountCents: 19_000 });

  expect(body.status).toBe('pending');
  expect(await getBalances(copy)).toEqual([-19_000, 19_000]);
});

test('mirrors a later payment once the consignor accepts it', async () => {
  const copy = await createConfirmedSettlement();
  const { body: payment } = await postPayment(stall, copy, {
    amountCents: 19_000,
  });

  await grower.post(`/payments/${payment.id}/accept`, {});

  expect(await getBalances(copy)).toEqual([0, 0]);
});

test("mirrors the consignor's waiver", async () => {
  const copy = await createConfirmedSettlement();

  await createRepayment(
    grower,
    { id: copy.counterpartyId },
    { amountCents: 18_900, waiverCents: 100 },
  );

  expect(await getSettlement(stall, copy)).toMatchObject({
    status: 'paid',
    isAltered: false,
  });
});

test("keeps the consignor's settlement after the stall's owner deletes their account", async () => {
  const copy = await createConfirmedSettlement();

  await readSuccessBody(stall.user.delete('/profile'));

  expect(await getSettlement(grower, copy)).toMatchObject({
    dueCents: 19_000,
    isAltered: false,
  });
});

test('lets the stall pay a settlement after the consignor deletes their account', async () => {
  const copy = await createConfirmedSettlement();
  await readSuccessBody(grower.user.delete('/profile'));

  const { body: payment } = await postPayment(stall, copy, {
    amountCents: 19_000,
  });

  expect(payment.status).toBe('succeeded');
});
