// The states in which a provider, a seller or a permission prevents a feature's use.
import { linkBankAccount } from '../../server/test/support/collections.js';
import { createConfirmedSale } from '../../server/test/support/http-linked-trades.js';
import { createSale } from '../../server/test/support/trades.js';
import { getText, openApp, pressButton, selectTab } from '../support/app.js';
import { bookAppointment } from '../support/market.js';
import { createReadOnlyMember } from '../support/plans.js';
import { simulateUnconfiguredProviders } from '../support/providers.js';
import { defineTour } from '../support/screenshots.js';

defineTour('unconfigured', async ({ page, business, t, captureScreen }) => {
  await createSale(business);
  await simulateUnconfiguredProviders(page);
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Profile'));
  for (const [feature, textKey] of [
    ['market', 'unavailableTitle'],
    ['onboarding', 'unavailableTitle'],
    ['plan', 'storeUnconfigured'],
    ['collections', 'states.unavailable'],
  ]) {
    await pressButton(page, t(`${feature}.title`));
    await getText(page, t(`${feature}.${textKey}`)).waitFor();
    await captureScreen(feature);
    await pressButton(page, t('common.back'));
  }
  await selectTab(page, t('common.tabs.Trade'));
  await pressButton(page, /^Golden Wok/);
  await pressButton(page, t('collections.collect'));
  await getText(page, t('collections.blockers.unavailable.title')).waitFor();
  await captureScreen('request');
});

defineTour('bank-payment', async ({ page, t, captureScreen }) => {
  async function selectPurchase() {
    await pressButton(page, t('collections.pickOrder'));
    await selectTab(page, t('collections.directions.purchase'));
    await pressButton(page, /^Hillside Farm/);
  }

  const { seller, recipient } = await createConfirmedSale();
  await openApp(page, recipient);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('collections.title'));
  await selectPurchase();
  await getText(page, t('collections.blockers.sellerNotReady.title')).waitFor();
  await captureScreen('1-seller-not-ready');
  await pressButton(page, t('common.back'));
  await linkBankAccount(seller);
  await selectPurchase();
  await getText(page, t('collections.create_purchase')).waitFor();
  await captureScreen('2-form');
  await pressButton(page, t('collections.create_purchase'));
  await getText(page, t('collections.timeLeft')).waitFor();
  await captureScreen('3-pending');
});

defineTour('read-only-clerk', async ({ page, business, t, captureScreen }) => {
  await createSale(business);
  await bookAppointment(business);
  await openApp(page, await createReadOnlyMember(business));
  await selectTab(page, t('common.tabs.Profile'));
  await getText(page, t('staff.ownPermission')).waitFor();
  await captureScreen('1-profile');
  await pressButton(page, t('market.title'));
  await pressButton(page, /^鲁V·/);
  await getText(page, t('market.createdAt')).waitFor();
  await captureScreen('2-appointment');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Trade'));
  await pressButton(page, /^Golden Wok/);
  await pressButton(page, t('collections.collect'));
  await getText(page, t('collections.askOwner')).waitFor();
  await captureScreen('3-collection');
});
