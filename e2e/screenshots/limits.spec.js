// Stock and finance with the longest names and largest numbers that the forms accept.
import {
  createAccount,
  createFinanceEntry,
} from '../../server/test/support/finance.js';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../server/test/support/http-businesses.js';
import { createLoss } from '../../server/test/support/stock.js';
import { createLot, createProduct } from '../../server/test/support/trades.js';
import {
  disconnectServer,
  fillField,
  getText,
  openApp,
  pressButton,
  selectTab,
  waitForOfflineData,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

const MAX_CENTS = 9_999_999_999;
const LONG_NAMES = {
  en: 'Shouguang greenhouse vine tomato grade A',
  'zh-CN': '山东寿光大棚自然熟沙瓤普罗旺斯西红柿精品'.repeat(2),
};

async function createLargestStock(business, name) {
  const product = await createProduct(business, {
    name,
    category: name,
    defaultPriceCents: MAX_CENTS,
  });
  await createLot(business, product, {
    qty: '9999999.999',
    costCents: MAX_CENTS,
    origin: name,
  });
  await createLoss(business, product, { qty: '1234567.891', note: name });
}

defineTour('limits', async ({ page, business, language, t, captureScreen }) => {
  const name = LONG_NAMES[language];
  const namePattern = new RegExp(`^${name}`);
  await createLargestStock(business, name);
  const account = await createAccount(business, { name });
  await createFinanceEntry(business, {
    amountCents: MAX_CENTS,
    category: name,
    note: name,
    fromAccountId: account.id,
  });
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Stock'));
  await getText(page, /\d%$/).waitFor();
  await captureScreen('1-stock');
  await pressButton(page, namePattern);
  await getText(page, t('stock.openLots')).waitFor();
  await captureScreen('2-product');
  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(t('stock.lossRate')));
  await getText(page, t('losses.value')).waitFor();
  await captureScreen('3-losses');
  await pressButton(page, namePattern);
  await getText(page, t('losses.void')).waitFor();
  await captureScreen('4-loss');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Finance'));
  await getText(page, t('common.today')).waitFor();
  await captureScreen('5-ledger');
  await selectTab(page, t('finance.tabs.accounts'));
  await captureScreen('6-accounts');
  await pressButton(page, namePattern);
  await getText(page, t('common.today')).waitFor();
  await captureScreen('7-statement');
  await pressButton(page, namePattern);
  await getText(page, t('finance.void')).waitFor();
  await captureScreen('8-entry');
});

defineTour(
  'clerk-stock',
  async ({ page, business, language, t, captureScreen }) => {
    const name = LONG_NAMES[language];
    await createLargestStock(business, name);
    await openApp(page, await createHttpMember(business, 'clerk'));
    await selectTab(page, t('common.tabs.Stock'));
    await getText(page, t('losses.record')).waitFor();
    await selectTab(page, t('common.tabs.Home'));
    await captureScreen('1-home');
    await selectTab(page, t('common.tabs.Stock'));
    await disconnectServer(page);
    await pressButton(page, new RegExp(`^${name}`));
    await getText(page, t('common.offlineTitle')).waitFor();
    await captureScreen('2-product-offline');
    await pressButton(page, t('losses.record'));
    await fillField(page, t('losses.note'), name);
    await pressButton(page, t('losses.save'));
    await page.getByRole('alert').first().waitFor();
    await captureScreen('3-loss-error');
    await fillField(page, t('losses.qty'), '1234567.891');
    await pressButton(page, t('losses.save'));
    await pressButton(page, new RegExp(t('sync.pendingCount', { count: 1 })));
    await getText(page, t('sync.syncNow')).waitFor();
    await captureScreen('4-queue');
  },
);

defineTour('buyer-empty', async ({ page, t, captureScreen }) => {
  await openApp(page, await createHttpBusiness({ role: 'buyer' }));
  await waitForOfflineData(page);
  await disconnectServer(page);
  await selectTab(page, t('common.tabs.Stock'));
  await getText(page, t('stock.emptyTitle')).waitFor();
  await captureScreen('1-stock');
  await selectTab(page, t('common.tabs.Finance'));
  await getText(page, t('common.offlineTitle')).waitFor();
  await captureScreen('2-ledger-offline');
  await selectTab(page, t('finance.tabs.transfers'));
  await pressButton(page, t('finance.newTransfer'));
  await getText(page, t('finance.transferOffline')).waitFor();
  await captureScreen('3-transfer-offline');
});
