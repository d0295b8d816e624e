import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  confirmOrder,
  createLinkedPair,
  createTradingPair,
  getPairBalances,
  sendSale,
} from '../support/linked-trades.js';
import { createPurchase } from '../support/purchases.js';
import {
  createRepayment,
  getOpenItems,
  listDueCents,
  postOpeningBalance,
  postRefund,
  postRepayment,
  postReversal,
} from '../support/repayments.js';
import { describeRefusal, readSuccessBody } from '../support/requests.js';

let pair;
let seller;
let buyer;
let customer;
let supplier;

beforeEach(async () => {
  pair = await createLinkedPair();
  ({ seller, recipient: buyer, counterparty: customer } = pair);
  supplier = { id: pair.order.counterpartyId };
});

async function postOpeningBalances(amountCents) {
  await postOpeningBalance(seller, customer, { amountCents });
  await postOpeningBalance(buyer, supplier, { side: 'payable', amountCents });
}

test("an opening balance stays out of the buyer's ledger, and so does its repayment", async () => {
  await postOpeningBalance(seller, customer, { amountCents: 5000 });

  await createRepayment(seller, customer, { amountCents: 3000 });

  expect(await getPairBalances(pair)).toEqual([12000, -10000]);
});

test('a repayment settles the opening balance in both ledgers when both entered it', async () => {
  await postOpeningBalances(5000);

  await createRepayment(seller, customer, { amountCents: 7000 });

  expect(await listDueCents(buyer, supplier, 'payable')).toEqual([8000]);
});

test('a reported repayment reserves its items', async () => {
  await postOpeningBalances(5000);

  await createRepayment(buyer, supplier, {
    side: 'payable',
    amountCents: 7000,
  });

  expect((await getOpenItems(seller, customer)).items).toMatchObject([
    { dueCents: 5000, payableCents: 0 },
    { dueCents: 10000, payableCents: 8000 },
  ]);
});

test('an accepted repayment settles the same items in both ledgers', async () => {
  await postOpeningBalances(5000);
  const { id } = await createRepayment(buyer, supplier, {
    side: 'payable',
    amountCents: 7000,
  });

  await seller.post(`/payments/${id}/accept`, {});

  expect(await listDueCents(seller, customer)).toEqual([8000]);
  expect(await listDueCents(buyer, supplier, 'payable')).toEqual([8000]);
});

test("the seller's waiver reaches the buyer", async () => {
  await createRepayment(seller, customer, {
    amountCents: 9500,
    waiverCents: 500,
  });

  expect(await getPairBalances(pair)).toEqual([0, 0]);
});

test('the buyer cannot waive a shared order', async () => {
  const response = await postRepayment(buyer, supplier, {
    side: 'payable',
    waiverCents: 10000,
  });

  expect(describeRefusal(response)).toBe('409 waiver_not_allowed');
});

test("the seller's refund reaches the buyer", async () => {
  await createRepayment(seller, customer, { amountCents: 15000 });

  await postRefund(seller, customer, { amountCents: 2000 });

  expect(await getPairBalances(pair)).toEqual([-3000, 3000]);
});

test("a refund's reversal reaches the buyer", async () => {
  const refund = { id: randomUUID(), amountCents: 2000 };
  await createRepayment(seller, customer, { amountCents: 15000 });
  await readSuccessBody(postRefund(seller, customer, refund));

  await postReversal(seller, refund);

  expect(await getPairBalances(pair)).toEqual([-5000, 5000]);
});

test('the buyer cannot refund a prepayment that the seller holds', async () => {
  await createRepayment(seller, customer, { amountCents: 15000 });

  const response = await postRefund(buyer, supplier, {
    side: 'payable',
    amountCents: 1,
  });

  expect(describeRefusal(response)).toBe('409 prepayment_exceeded');
});

test('a refund reopens the typed purchase on which the buyer spent the prepayment', async () => {
  await createRepayment(seller, customer, { amountCents: 15000 });
  await createPurchase(buyer, { counterparty: supplier, unitPriceCents: 4000 });
  await createRepayment(buyer, supplier, {
    side: 'payable',
    prepaymentCents: 4000,
  });

  await postRefund(seller, customer, { amountCents: 3000 });

  expect(await listDueCents(buyer, supplier, 'payable')).toEqual([2000]);
});

test('a payment that is mirrored at confirmation includes its earlier refund', async () => {
  const newPair = await createTradingPair();
  const sale = await sendSale(newPair);
  await createRepayment(newPair.seller, newPair.counterparty, {
    amountCents: 15000,
  });
  await postRefund(newPair.seller, newPair.counterparty, { amountCents: 5000 });

  const order = await readSuccessBody(confirmOrder(newPair.recipient, sale));

  expect(await getPairBalances({ ...newPair, order })).toEqual([0, 0]);
});
