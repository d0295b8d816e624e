import {
  fillField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { queryDatabase } from '../support/fixtures.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

defineTour('sale', async ({ page, business, language, t, captureScreen }) => {
  const { products, counterparties } = await createSampleStall(
    business,
    language,
  );
  await openApp(page, business);
  await pressButton(page, t('sale.title'));
  await getText(page, t('sale.emptyTitle')).waitFor();
  await captureScreen('empty');
  await pressButton(page, t('sale.chooseCustomer'));
  await captureScreen('customer');
  await pressButton(page, new RegExp(counterparties[0].name));
  await pressButton(page, new RegExp(products[0].name));
  await pressKeys(page, '251.5');
  await captureScreen('keypad');
  await pressButton(page, t('common.done'));
  await pressButton(page, new RegExp(products[4].name));
  await pressKeys(page, '900');
  await pressButton(page, t('common.done'));
  await fillField(page, t('orders.discount'), '1.03');
  await selectOption(page, t('sale.part'));
  await pressKeys(page, '200');
  await captureScreen('part-payment');
  await pressButton(page, t('common.done'));
  await captureScreen('filled');
  await pressButton(page, t('sale.save'));
  await captureScreen('shortage');
  await pressButton(page, t('sale.sellAnyway'));
  await getText(page, t('verification.verified')).waitFor();
  await captureScreen('saved');
});

defineTour('trade', async ({ page, business, language, t, captureScreen }) => {
  const { orders } = await createSampleStall(business, language);
  await queryDatabase(
    'UPDATE trade_orders SET total_cents = 50000 WHERE id = $1',
    [orders[0].id],
  );
  await openApp(page, business);
  await getText(page, t('home.recentTrades')).waitFor();
  await captureScreen('home');
  await selectTab(page, t('common.tabs.Stock'));
  await captureScreen('stock');
  await selectTab(page, t('common.tabs.Trade'));
  await getText(page, new RegExp(orders[0].number)).waitFor();
  await captureScreen('list');
  await pressButton(page, new RegExp(orders[0].number));
  await getText(page, t('verification.altered')).waitFor();
  await captureScreen('altered');
});
