import { expect, test } from 'vitest';
import {
  createAllowance,
  createCredit,
  createReplacement,
  postCrateReturn,
  postCredit,
  postReplacement,
} from '../support/corrections.js';
import {
  confirmOrder,
  createLinkedPair,
  createTradingPair,
  getPairBalances,
  listActionItemIds,
  listNotificationTypes,
  sendSale,
} from '../support/linked-trades.js';
import { readSuccessBody } from '../support/requests.js';
import {
  buildDeposit,
  buildLine,
  cancelOrder,
  createCounterparty,
  createCrateType,
  createStockedProduct,
  getOrder,
  getStock,
  postPayment,
} from '../support/trades.js';
import { buildCashPayments } from './fixtures.js';

/** Adds `sale`, the seller's view of the confirmed order. */
async function createPairWithSale() {
  const pair = await createLinkedPair();
  return { ...pair, sale: await getOrder(pair.seller, pair.order.id) };
}

function confirmSale({ recipient }, sale) {
  return readSuccessBody(confirmOrder(recipient, sale));
}

function getRecipientStock({ recipient, order }) {
  return getStock(recipient, order.lines[0].productId);
}

async function sendSaleWithCrates(pair, options) {
  const deposits = [buildDeposit(await createCrateType(pair.seller), 2)];
  return sendSale(pair, { deposits, ...options });
}

test('carries weighings and deposits into the confirmed purchase', async () => {
  const pair = await createTradingPair();
  const weighing = {
    qty: '10.000',
    packageCount: 2,
    grossWeights: ['13.000'],
    tare: '1.500',
  };
  const lines = [buildLine(await createStockedProduct(pair.seller), weighing)];

  const purchase = await confirmSale(
    pair,
    await sendSaleWithCrates(pair, { lines }),
  );

  expect(purchase).toMatchObject({
    totalCents: 6000,
    lines: [weighing],
    deposits: [{ crateTypeName: 'Plastic crate', count: 2 }],
    isAltered: false,
  });
});

test.each([
  ['4', { balances: [-4000, 4000], onHand: '6.000' }],
  ['10', { balances: [-10000, 10000], onHand: '0.000' }],
])(
  'carries an earlier return of %s kg of a paid sale into the confirmed purchase',
  async (qty, expected) => {
    const pair = await createTradingPair();
    const sale = await sendSale(pair, { payments: buildCashPayments(10000) });
    await createCredit(pair.seller, sale, { qty });

    const linkedPair = { ...pair, order: await confirmSale(pair, sale) };

    expect(await getPairBalances(linkedPair)).toEqual(expected.balances);
    expect((await getRecipientStock(linkedPair)).onHand).toBe(expected.onHand);
  },
);

test("mirrors a return, and leaves the recipient's stock to an action item", async () => {
  const pair = await createPairWithSale();

  await createCredit(pair.seller, pair.sale, { qty: '4' });

  expect(await getPairBalances(pair)).toEqual([6000, -6000]);
  expect((await getRecipientStock(pair)).onHand).toBe('10.000');
  expect(await listActionItemIds(pair.recipient)).toEqual({
    stock_to_remove: [pair.order.id],
  });
  expect(await listNotificationTypes(pair.recipient)).toContain(
    'order_credited',
  );
});

test('values the action item at the returns that are still in stock', async () => {
  const { seller, recipient, sale } = await createPairWithSale();
  await createCredit(seller, sale, { qty: '1' });
  await recipient.post(`/orders/${sale.id}/remove-stock`);
  await createAllowance(seller, sale, 500);

  await createCredit(seller, sale, { qty: '3' });

  expect(
    (await recipient.get('/trade-action-items')).body.groups,
  ).toMatchObject([{ totalCents: 3000 }]);
});

test("values a cancelled purchase's action item without its deposit", async () => {
  const pair = await createTradingPair();
  const sale = await sendSaleWithCrates(pair);
  await confirmSale(pair, sale);

  await cancelOrder(pair.seller, sale);

  expect(
    (await pair.recipient.get('/trade-action-items')).body.groups,
  ).toMatchObject([{ totalCents: 10000 }]);
});

test('removes each mirrored return from stock once', async () => {
  const pair = await createPairWithSale();
  const removeStock = () =>
    pair.recipient.post(`/orders/${pair.order.id}/remove-stock`);
  await createCredit(pair.seller, pair.sale, { qty: '1' });
  await removeStock();
  await createCredit(pair.seller, pair.sale, { qty: '2' });
  await createCredit(pair.seller, pair.sale, {
    kind: 'return_as_waste',
    qty: '3',
  });

  await removeStock();

  expect(await getRecipientStock(pair)).toEqual({
    onHand: '4.000',
    valueCents: 4000,
  });
});

test("lowers the recipient's cost by a mirrored allowance", async () => {
  const pair = await createPairWithSale();

  await createAllowance(pair.seller, pair.sale, 1000);

  expect(await getRecipientStock(pair)).toEqual({
    onHand: '10.000',
    valueCents: 9000,
  });
});

test('mirrors a crate return', async () => {
  const pair = await createTradingPair();
  const sale = await sendSaleWithCrates(pair);
  const order = await confirmSale(pair, sale);

  await postCrateReturn(pair.seller, sale, 1);

  const { body } = await pair.recipient.get(
    '/crate-balances?direction=purchase',
  );
  expect(body.items).toMatchObject([{ count: 1, depositCents: 2000 }]);
  expect(await getPairBalances({ ...pair, order })).toEqual([12000, -12000]);
});

test.each([
  ['credit', (business, order) => postCredit(business, order, { qty: '1' })],
  ['correction', postReplacement],
])("refuses the recipient's %s", async (name, postChange) => {
  const { recipient, order } = await createLinkedPair();

  expect((await postChange(recipient, order)).status).toBe(403);
});

test("posts no corrected amount to the recipient's ledger before it confirms", async () => {
  const pair = await createPairWithSale();

  const { id } = await createReplacement(pair.seller, pair.sale, {
    line: { qty: '50' },
  });

  expect(await getPairBalances(pair)).toEqual([50000, 0]);
  expect(await listActionItemIds(pair.recipient)).toEqual({
    order_to_confirm: [id],
    stock_to_remove: [pair.order.id],
  });
  expect((await listNotificationTypes(pair.recipient))[0]).toBe(
    'order_corrected',
  );
});

test('moves payments and stock to an order that was corrected twice when it is confirmed', async () => {
  const pair = await createPairWithSale();
  await postPayment(pair.seller, pair.sale, { amountCents: 4000 });
  const firstReplacement = await createReplacement(pair.seller, pair.sale);
  const replacement = await createReplacement(pair.seller, firstReplacement, {
    line: { qty: '12' },
  });

  const purchase = await confirmSale(pair, replacement);

  expect(purchase).toMatchObject({
    replacesOrderId: pair.order.id,
    paidCents: 4000,
  });
  expect(await getPairBalances(pair)).toEqual([8000, -8000]);
  expect((await getRecipientStock(pair)).onHand).toBe('12.000');
});

test('reverses the mirrored payment of a sale that is corrected to another customer', async () => {
  const pair = await createPairWithSale();
  await postPayment(pair.seller, pair.sale, { amountCents: 4000 });
  const { id: counterpartyId } = await createCounterparty(pair.seller);

  await createReplacement(pair.seller, pair.sale, { counterpartyId });

  expect(await getPairBalances(pair)).toEqual([0, 0]);
});

test('mirrors a payment that a correction released before the confirmation', async () => {
  const pair = await createTradingPair();
  const sale = await sendSale(pair, {
    payments: [
      ...buildCashPayments(6000),
      { amountCents: 4000, method: 'wechat' },
    ],
  });
  const replacement = await createReplacement(pair.seller, sale, {
    line: { qty: '5' },
  });

  const order = await confirmSale(
    pair,
    await createReplacement(pair.seller, replacement),
  );

  expect(await getPairBalances({ ...pair, order })).toEqual([-5000, 5000]);
});
