import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createPurchase } from '../../server/test/support/purchases.js';
import {
  createCounterparty,
  createProduct,
} from '../../server/test/support/trades.js';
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

async function enterLine(page, t, { name, qty, cost }) {
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(name));
  await pressKeys(page, qty);
  await pressButton(page, t('common.next'));
  await pressKeys(page, cost);
}

defineTour(
  'purchase',
  async ({ page, business, language, t, captureScreen }) => {
    const names = NAMES[language];
    const { products } = await createSampleStall(business, language);
    await createProduct(business, { name: names.product, offInventory: true });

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
    await enterLine(page, t, {
      name: products[0].name,
      qty: '1200',
      cost: '1.8',
    });
    await fillField(page, t('purchases.origin'), names.origin);
    await captureScreen('3-keypad');
    await pressButton(page, t('common.done'));
    await enterLine(page, t, { name: names.product, qty: '40', cost: '9' });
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

defineTour('harvest', async ({ page, language, t, captureAfterText }) => {
  const names = NAMES[language];
  const business = await createHttpBusiness({ role: 'supplier' });
  await createPurchase(business, {
    product: await createProduct(business, { name: names.product }),
    counterparty: await createCounterparty(business, { name: names.supplier }),
  });
  await openApp(page, business);
  await pressButton(page, t('home.addHarvest'));
  await enterLine(page, t, { name: names.product, qty: '400', cost: '1.2' });
  await pressButton(page, t('common.done'));
  await captureAfterText('1-filled', t('traceability.certificates'));
  await page.reload();
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('counterparties.title'));
  await pressButton(page, new RegExp(names.supplier));
  await pressButton(page, t('purchases.title'));
  await captureAfterText('2-held', t('traceability.receiptTypes.stockReceipt'));
});
