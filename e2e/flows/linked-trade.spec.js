import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../server/test/support/http-linked-trades.js';
import { createStockedProduct } from '../../server/test/support/trades.js';
import {
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

async function sellTomatoes(page, customerName, qty) {
  await selectTab(page, 'Home');
  await pressButton(page, 'New sale');
  await pressButton(page, 'Choose customer');
  await pressButton(page, new RegExp(`^${customerName}`));
  await pressButton(page, /^Tomato/);
  await pressKeys(page, qty);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save sale');
  await expect(getText(page, 'Not confirmed yet')).toBeVisible();
}

async function openPurchases(page) {
  await selectTab(page, 'Trade');
  await selectTab(page, 'Purchases');
}

async function confirmIncomingOrder(page) {
  await pressButton(page, /^1 order to confirm/);
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Confirm purchase');
  await expect(getText(page, /^Confirmed \d/)).toBeVisible();
}

async function enterPayment(page, buttonName, amount) {
  await pressButton(page, buttonName);
  await pressKeys(page, amount);
  await pressButton(page, 'Done');
}

/** Starts and ends on an order with the counterparty whose balance it checks. */
async function expectBalance(page, label, amount) {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Balance and history');
  await expect(getText(page, label + amount)).toBeVisible();
  await pressButton(page, 'Back');
}

function expectAgreedDebt(sellerPage, buyerPage, amount) {
  return Promise.all([
    expectBalance(sellerPage, 'Owes you', amount),
    expectBalance(buyerPage, 'You owe', amount),
  ]);
}

test('takes produce from supplier to stall to buyer, with both ledgers agreeing', async ({
  createPage,
  page: stallPage,
  business: stall,
}) => {
  test.slow();
  const farm = await createHttpBusiness({
    name: 'Hillside Farm',
    role: 'supplier',
  });
  const buyer = await createHttpBusiness({ name: 'Golden Wok', role: 'buyer' });
  await createStockedProduct(farm, { qty: '500' });
  await createRecipientCounterparty(farm, stall);
  await createRecipientCounterparty(stall, buyer);
  const farmPage = await createPage();
  const buyerPage = await createPage();
  await Promise.all([
    openApp(farmPage, farm),
    openApp(stallPage, stall),
    openApp(buyerPage, buyer),
  ]);
  await Promise.all([stallPage, buyerPage].map(openPurchases));

  await test.step("the stall confirms the farm's sale", async () => {
    await sellTomatoes(farmPage, 'Chen Fresh Produce', '100');
    await confirmIncomingOrder(stallPage);
    await expect(getText(farmPage, /^Confirmed \d/)).toBeVisible();
    await expectAgreedDebt(farmPage, stallPage, '¥200.00');
  });

  await test.step("the farm accepts the stall's reported payment", async () => {
    await enterPayment(stallPage, 'Report payment', '80');
    await pressButton(farmPage, 'Accept');
    await expect(getText(stallPage, '¥120.00 due')).toBeVisible();
    await expectAgreedDebt(farmPage, stallPage, '¥120.00');
  });

  await test.step('the farm cancels a second confirmed sale', async () => {
    await pressButton(farmPage, 'Back');
    await pressButton(stallPage, 'Back');
    await sellTomatoes(farmPage, 'Chen Fresh Produce', '25');
    await confirmIncomingOrder(stallPage);
    await expectAgreedDebt(farmPage, stallPage, '¥170.00');
    await pressButton(farmPage, 'Cancel order');
    await pressButton(farmPage.getByRole('alertdialog'), 'Cancel order');
    await pressButton(stallPage, 'Remove from stock');
    await expectAgreedDebt(farmPage, stallPage, '¥120.00');
  });

  await test.step("the buyer confirms the stall's sale", async () => {
    await pressButton(stallPage, 'Back');
    await sellTomatoes(stallPage, 'Golden Wok', '30');
    await confirmIncomingOrder(buyerPage);
    await expectAgreedDebt(stallPage, buyerPage, '¥60.00');
  });

  await test.step("the stall records the buyer's payment", async () => {
    await enterPayment(stallPage, 'Record payment', '45');
    await expect(getText(buyerPage, '¥15.00 due')).toBeVisible();
    await expectAgreedDebt(stallPage, buyerPage, '¥15.00');
  });

  await pressButton(stallPage, 'Back');
  await selectTab(stallPage, 'Stock');
  await expect(getText(stallPage, '70 kg')).toBeVisible();
  await Promise.all([farmPage.close(), buyerPage.close()]);
});
