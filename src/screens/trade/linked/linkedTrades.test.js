import { screen } from '@testing-library/react-native';
import {
  createConfirmedSale,
  createIncomingSale,
} from '../../../../server/test/support/http-linked-trades';
import { createPurchase } from '../../../../server/test/support/purchases';
import {
  createSale,
  getOrder,
  postPayment,
} from '../../../../server/test/support/trades';
import { createFakeServices } from '../../../../test/fakeServices';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../../test/renderApp';

async function openTradeList(business, tabName) {
  await renderApp(createFakeServices(business));
  await selectTab('Trade');
  await selectTab(tabName);
}

async function openOrder(business, tabName) {
  await openTradeList(business, tabName);
  await pressButton(/Tomato 10 kg/);
}

async function openCounterparty(business, tabName) {
  await openOrder(business, tabName);
  await pressButton('More actions');
  await pressButton('Balance and history');
}

test("shows an incoming order's chain hash without its history", async () => {
  const { recipient } = await createIncomingSale();

  await openOrder(recipient, 'Purchases');

  expect(await screen.findByText('Record verified')).toBeOnTheScreen();
  expect(screen.queryByText('Order history')).toBeNull();
});

test('disputes an incoming order with a reason', async () => {
  const { recipient } = await createIncomingSale();
  await openOrder(recipient, 'Purchases');

  await pressButton('Dispute');
  await fillField('What is wrong?', 'Two kg short');
  await pressButton('Send to seller');

  expect(
    await screen.findByText(/You disputed this order: “Two kg short”/),
  ).toBeOnTheScreen();
});

test('replaces the typed purchase that the user picks', async () => {
  const { recipient } = await createIncomingSale();
  const purchase = await createPurchase(recipient, { unitPriceCents: 10000 });
  await openOrder(recipient, 'Purchases');

  await pressButton('Confirm');
  await selectOption(`Yes, replace ${purchase.number}`);
  await pressButton('Confirm purchase');

  await screen.findByText('Order confirmed');
  expect((await getOrder(recipient, purchase.id)).status).toBe('cancelled');
});

test('reports when confirming all orders left a possible duplicate', async () => {
  const { seller, recipient, counterparty } = await createIncomingSale();
  await createSale(seller, { counterparty });
  await createPurchase(recipient, { unitPriceCents: 10000 });
  await openTradeList(recipient, 'Purchases');

  await pressButton(/^2 orders to confirm/);
  await pressButton('Confirm all');
  await pressButton('Confirm');

  expect(await screen.findByText('1 order needs a look')).toBeOnTheScreen();
});

test('blocks the sender of an incoming order', async () => {
  const { recipient } = await createIncomingSale();
  await openOrder(recipient, 'Purchases');

  await pressButton('More actions');
  await pressButton('Block sender');
  await pressButton('Block');

  expect(await screen.findByText('No purchases yet')).toBeOnTheScreen();
});

test('names the account of a payment that the seller recorded', async () => {
  const { seller, recipient, sale } = await createConfirmedSale();
  await postPayment(seller, sale, { amountCents: 4000 });
  await openOrder(recipient, 'Purchases');

  await pressButton('Choose account');
  await selectOption('Cash drawer');

  expect(await screen.findByText(/· Cash drawer$/)).toBeOnTheScreen();
});

test('rejects a reported payment', async () => {
  const { seller, recipient, sale } = await createConfirmedSale();
  await postPayment(recipient, sale, { amountCents: 4000 });
  await openOrder(seller, 'Sales');

  await pressButton('Reject');
  await pressButton('Reject payment');

  expect(await screen.findByText(/· Money not received$/)).toBeOnTheScreen();
});

test("reports a repayment from the supplier's balance", async () => {
  const { recipient } = await createConfirmedSale();
  await openCounterparty(recipient, 'Purchases');

  await pressButton('Pay supplier');
  await pressButton('Next');
  await pressButton('Report payment');

  expect(await screen.findByText('Sent to seller')).toBeOnTheScreen();
});

test('unlinks a counterparty', async () => {
  const { seller, sale } = await createConfirmedSale();
  await openCounterparty(seller, 'Sales');

  await pressButton('Unlink');
  await pressButton('Unlink');

  await screen.findByText('Chen Fresh Produce unlinked');
  expect((await getOrder(seller, sale.id)).link).toBeNull();
});

test('preselects the customer in a sale started from its balance', async () => {
  const { seller } = await createIncomingSale();
  await openCounterparty(seller, 'Sales');

  await pressButton('New sale');

  expect(
    await screen.findByRole('button', { name: 'Chen Fresh Produce' }),
  ).toBeOnTheScreen();
});
