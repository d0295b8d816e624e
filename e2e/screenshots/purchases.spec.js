import { createProduct } from '../../server/test/support/trades.js';
import {
  disconnectServer,
  fillField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

const NAMES = {
  en: {
    supplier: 'Green Valley Farm',
    product: 'Artichoke',
    origin: 'Shouguang',
  },
  'zh-CN': { supplier: '绿谷农场', product: '艾草', origin: '寿光' },
};

defineTour(
  'purchase',
  async ({ page, business, language, t, captureScreen }) => {
    const names = NAMES[language];
    const { products } = await createSampleStall(business, language);
    await createProduct(business, { name: names.product, offInventory: true });

    async function enterLine(productName, qty, cost) {
      await page.getByRole('searchbox').fill(productName);
      await pressButton(page, new RegExp(productName));
      await pressKeys(page, qty);
      await pressButton(page, t('common.next'));
      await pressKeys(page, cost);
    }

    async function openReceiveStock() {
      await selectTab(page, t('common.tabs.Trade'));
      await selectTab(page, t('orders.directions.purchase'));
      await pressButton(page, t('purchases.title'));
    }

    await openApp(page, business);
    await openReceiveStock();
    await getText(page, t('sale.emptyTitle')).waitFor();
    await captureScreen('1-empty');
    await pressButton(page, t('purchases.chooseSupplier'));
    await captureScreen('2-supplier');
    await pressButton(page, new RegExp(t('purchases.ownStock')));
    await enterLine(products[0].name, '1200', '1.8');
    await fillField(page, t('purchases.origin'), names.origin);
    await captureScreen('3-keypad');
    await pressButton(page, t('common.done'));
    await enterLine(names.product, '40', '9');
    await pressButton(page, t('common.done'));
    await page.reload();
    await openReceiveStock();
    await getText(page, t('sale.draftRestored')).waitFor();
    await captureScreen('4-restored');
    await pressButton(page, t('purchases.ownStock'));
    await pressButton(page, t('purchases.addSupplier'));
    await fillField(page, t('counterparties.name'), names.supplier);
    await pressButton(page, t('common.add'));
    await selectOption(page, t('sale.part'));
    await pressKeys(page, '1000');
    await pressButton(page, t('common.done'));
    await getText(page, t('purchases.trackingOn')).scrollIntoViewIfNeeded();
    await captureScreen('5-filled');
    await pressButton(page, t('purchases.save'));
    await getText(page, t('verification.verified')).waitFor();
    await captureScreen('6-saved');
    await pressButton(page, t('common.back'));
    await captureScreen('7-list');
  },
);

defineTour('purchase-offline', async ({ page, business, t, captureScreen }) => {
  await disconnectServer(page);
  await openApp(page, business);
  await pressButton(page, t('purchases.title'));
  await getText(page, t('purchases.needsConnection')).waitFor();
  await captureScreen('no-catalogue');
});
