import {
  completeLatestCollection,
  createCollectableSale,
} from '../../server/test/support/collections.js';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import {
  createCounterparty,
  createSale,
  getOrder,
} from '../../server/test/support/trades.js';
import {
  disconnectServer,
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { simulateUnconfiguredProviders } from '../support/providers.js';

async function openOrderPicker(page, business) {
  await openApp(page, business);
  await selectTab(page, 'Me');
  await pressButton(page, 'Bank collection');
  await pressButton(page, 'Pick a trade');
}

async function requestCollection(page, business) {
  await createCollectableSale(business);
  await openOrderPicker(page, business);
  await pressButton(page, /^Golden Wok/);
  await pressButton(page, 'Create collection request');
  await getControl(page, 'img', 'Payment QR code').waitFor();
}

test('a succeeded collection pays the trade', async ({ page, business }) => {
  await requestCollection(page, business);

  await completeLatestCollection(business, 'succeeded');

  await expect(getText(page, 'Payment received')).toBeVisible();
  await pressButton(page, 'View trade');
  await expect(getText(page, 'Record verified')).toBeVisible();
  await expect(getText(page, 'Paid')).toBeVisible();
});

test('a failed collection shows its reason and can be retried', async ({
  page,
  business,
}) => {
  await requestCollection(page, business);

  await completeLatestCollection(business, 'failed');

  await expect(getText(page, 'Reason: Insufficient funds')).toBeVisible();
  await pressButton(page, 'Try again');
  await pressButton(page, 'Create collection request');
  await expect(getText(page, 'Waiting for payment')).toBeVisible();
});

test('a collection that stays pending can be reopened and withdrawn', async ({
  page,
  business,
}) => {
  await requestCollection(page, business);
  await pressButton(page, 'Check later');
  await pressButton(page, /^Golden Wok.*Pending/);

  await pressButton(page, 'Cancel request');
  await pressButton(page.getByRole('alertdialog'), 'Cancel request');

  await expect(getText(page, 'Request cancelled')).toBeVisible();
});

test('a missing bank link leads to its form, which stores nothing on the device', async ({
  page,
  business,
}) => {
  await createSale(business);
  await openOrderPicker(page, business);
  await pressButton(page, /^Golden Wok/);

  await pressButton(page, 'Link a bank account');
  await fillField(page, 'Account holder', 'Zhao Lan');
  await fillField(page, 'Card number', '6200 0000 0000 0005');
  await pressButton(page, 'Link account');

  await expect(
    getControl(page, 'button', 'Create collection request'),
  ).toBeEnabled();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    /Zhao Lan|accountNumber/,
  );
});

test('a linked buyer pays from its side', async ({ page, business }) => {
  const buyer = await createHttpBusiness({ name: 'Golden Wok', role: 'buyer' });
  const counterparty = await createCounterparty(business, {
    phone: buyer.user.phone,
  });
  const order = await createCollectableSale(business, { counterparty });
  await buyer.post(`/orders/${order.id}/confirm`);
  await openOrderPicker(page, buyer);
  await selectTab(page, 'To pay');
  await pressButton(page, /^Chen Fresh Produce/);

  await pressButton(page, 'Start payment');
  await getControl(page, 'button', 'Open payment page').waitFor();
  await completeLatestCollection(buyer, 'succeeded');

  await expect(getText(page, 'Payment made')).toBeVisible();
  expect((await getOrder(business, order.id)).status).toBe('paid');
});

test('a collection needs a connection', async ({ page, business }) => {
  await createCollectableSale(business);
  await openOrderPicker(page, business);
  await getControl(page, 'button', /^Golden Wok/).waitFor();
  await disconnectServer(page);

  await pressButton(page, /^Golden Wok/);

  await expect(getText(page, /^Bank payments need a connection/)).toBeVisible();
});

test('a server without providers offers no collection', async ({
  page,
  business,
}) => {
  await simulateUnconfiguredProviders(page);
  await openApp(page, business);
  await selectTab(page, 'Me');

  await pressButton(page, 'Bank collection');

  await expect(getText(page, 'Bank collection is unavailable')).toBeVisible();
  await expect(getText(page, 'Pick a trade')).toBeHidden();
});
