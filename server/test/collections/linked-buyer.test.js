import { expect, test } from 'vitest';
import {
  createCollection,
  getCollection,
  linkBankAccount,
  postCollection,
  sendCollectionResult,
  withdrawCollection,
} from '../support/collections.js';
import {
  confirmOrder,
  createLinkedPair,
  createTradingPair,
  getPairBalances,
  sendSale,
} from '../support/linked-trades.js';
import { describeRefusal } from '../support/requests.js';
import { createSale, getOrder } from '../support/trades.js';

async function createPairWithBankLink(createPair = createLinkedPair) {
  const pair = await createPair();
  await linkBankAccount(pair.seller);
  return pair;
}

test('settles both ledgers when the buyer starts the payment', async () => {
  const pair = await createPairWithBankLink();
  const collection = await createCollection(pair.recipient, pair.order);

  await sendCollectionResult(pair.seller, collection, 'succeeded');

  expect(await getPairBalances(pair)).toEqual([0, 0]);
  expect((await getOrder(pair.recipient, pair.order.id)).status).toBe('paid');
});

test("shows the seller's request to the buyer under its own purchase", async () => {
  const { seller, recipient, order } = await createPairWithBankLink();

  const collection = await createCollection(seller, order);

  expect(await getCollection(recipient, collection)).toMatchObject({
    direction: 'purchase',
    orderNumber: 'P270109-001',
    counterparty: { name: 'Hillside Farm' },
    paymentUrl: collection.paymentUrl,
  });
});

test("offers the buyer only the seller's ready channels", async () => {
  const { recipient, order } = await createPairWithBankLink();

  const { body } = await recipient.get(
    `/orders/${order.id}/collection-options`,
  );

  expect(body.channels).toMatchObject([{ channel: 'bank', state: 'ready' }]);
});

test("never pays into the buyer's own bank account", async () => {
  const { recipient, order } = await createLinkedPair();
  await linkBankAccount(recipient);

  expect(describeRefusal(await postCollection(recipient, order))).toBe(
    '409 collection_channel_not_ready',
  );
});

test('releases both reservations when the buyer withdraws', async () => {
  const { seller, recipient, order } = await createPairWithBankLink();

  await withdrawCollection(recipient, await createCollection(recipient, order));

  expect((await getOrder(seller, order.id)).reservedCents).toBe(0);
  expect((await getOrder(recipient, order.id)).reservedCents).toBe(0);
});

test('refuses a buyer that has not confirmed the order', async () => {
  const pair = await createPairWithBankLink(createTradingPair);

  expect(
    describeRefusal(await postCollection(pair.recipient, await sendSale(pair))),
  ).toBe('404 not_found');
});

test('refuses a purchase that the buyer entered itself', async () => {
  const { recipient } = await createTradingPair();
  const purchase = await createSale(recipient, { direction: 'purchase' });

  expect(describeRefusal(await postCollection(recipient, purchase))).toBe(
    '409 order_not_collectable',
  );
});

test('pays a purchase that was confirmed while the collection was pending', async () => {
  const pair = await createPairWithBankLink(createTradingPair);
  const sale = await sendSale(pair);
  const collection = await createCollection(pair.seller, sale);
  await confirmOrder(pair.recipient, sale);

  await sendCollectionResult(pair.seller, collection, 'succeeded');

  expect(await getCollection(pair.recipient, collection)).toMatchObject({
    status: 'succeeded',
    prepaymentCents: 0,
  });
});

test('refuses a withdrawal by a buyer whose link has ended', async () => {
  const { seller, recipient, counterparty, order } =
    await createPairWithBankLink();
  const collection = await createCollection(seller, order);
  await seller.delete(`/counterparties/${counterparty.id}/link`);

  expect(describeRefusal(await withdrawCollection(recipient, collection))).toBe(
    '409 order_not_collectable',
  );
});

test('pays the seller when the link ends while the collection is pending', async () => {
  const { seller, recipient, order } = await createPairWithBankLink();
  const collection = await createCollection(recipient, order);
  await recipient.delete(`/counterparties/${order.counterpartyId}/link`);

  await sendCollectionResult(seller, collection, 'succeeded');

  expect((await getOrder(seller, order.id)).status).toBe('paid');
});

test("releases the buyer's reservation when the seller deletes its account", async () => {
  const { seller, recipient, order } = await createPairWithBankLink();
  await createCollection(seller, order);

  await seller.user.delete('/profile');

  expect((await getOrder(recipient, order.id)).reservedCents).toBe(0);
});
