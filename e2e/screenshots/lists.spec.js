// The empty and no-result states of the lists whose own tours do not reach them.
import { createConsignment } from '../../server/test/support/consignments.js';
import { createAccount, getToday } from '../../server/test/support/finance.js';
import {
  createCounterparty,
  createCrateType,
  createProduct,
} from '../../server/test/support/trades.js';
import { getText, openApp, pressButton, selectTab } from '../support/app.js';
import { openScreen, waitUntilIdle } from '../support/screens/navigation.js';
import { createLargestRecords } from '../support/screens/records.js';
import { findScreen } from '../support/screens/table.js';
import { defineTour } from '../support/screenshots.js';

const EMPTY_LISTS = [
  ['Trade', { direction: 'purchase' }],
  ['Finance', { tab: 'transfers' }],
  ['BankLink'],
  ['BlockedBusinesses'],
  ['CollectableOrders'],
  ['Consignments', { tab: 'closed' }],
  ['Consignments', { tab: 'settled' }],
  ['Consignments', { tab: 'sent' }],
  ['Counterparties'],
  ['Counterparties', { side: 'receivable' }],
  ['Counterparties', { side: 'payable' }],
  ['DayCloseHistory'],
  ['Losses'],
  ['PriceList'],
  ['PriceProducts'],
  ['Repayment'],
  ['Report', { report: 'expenses' }],
  ['Report', { report: 'profit' }],
  ['Report', { report: 'purchases' }],
  ['Report', { report: 'sales' }],
  ['Reports'],
  ['Staff'],
  ['StockCountForm'],
  ['TradeActionItems', { kind: 'order_to_confirm' }],
  ['VerifyRecords'],
  ['Crates'],
];
const PICKERS = [
  ['ConsignmentForm', 'consignments.form.chooseConsignor'],
  ['LossForm', 'products.choose'],
];
const SCREENS_WITH_SEARCH_BUTTON = ['Trade', 'Stock', 'StockCountForm'];
const SCREENS_WITH_SEARCH = [
  ...SCREENS_WITH_SEARCH_BUTTON,
  'CollectableOrders',
  'Counterparties',
  'Crates',
  'OpeningBalances',
  'PriceList',
  'Repayment-picker',
  'NewSale-blank',
];

async function openPicker(page, routeName, label) {
  await openScreen(page, { routeName });
  await pressButton(page, new RegExp(label));
  await page.getByRole('dialog').waitFor();
  await waitUntilIdle(page);
}

/** Creates records without a history, and lists the screens that show them. */
async function createUnusedRecordScreens(business) {
  const product = await createProduct(business);
  const counterparty = await createCounterparty(business);
  const account = await createAccount(business);
  const consignment = await createConsignment(business, { product });
  const today = getToday(business);
  return Object.entries({
    AccountDetail: { accountId: account.id },
    CounterpartyDetail: { counterpartyId: counterparty.id },
    PriceHistory: { productId: product.id },
    ProductDetail: { productId: product.id },
    ReportRecords: {
      startDate: today,
      endDate: today,
      report: 'sales',
      groupBy: 'product',
      rowKey: product.id,
      title: product.name,
    },
    ConsignmentDetail: { consignmentId: consignment.id },
  });
}

defineTour('empty', async ({ page, business, t, captureScreen }) => {
  async function captureTab(name, labelKey) {
    await selectTab(page, t(labelKey));
    await waitUntilIdle(page);
    await captureScreen(name);
  }

  await createCrateType(business);
  await openApp(page, business);
  for (const [routeName, params = {}] of EMPTY_LISTS) {
    await openScreen(page, { routeName, params });
    await captureScreen([routeName, ...Object.values(params)].join('-'));
  }
  await captureTab('Crates-history', 'crates.tabs.history');
  for (const [routeName, labelKey] of PICKERS) {
    await openPicker(page, routeName, t(labelKey));
    await captureScreen(`${routeName}-picker`);
  }

  const unusedRecordScreens = await createUnusedRecordScreens(business);
  await page.evaluate(() => window.preview.clearAllCaches());
  for (const [routeName, params] of unusedRecordScreens) {
    await openScreen(page, { routeName, params });
    await captureScreen(routeName);
  }
  await captureTab(
    'ConsignmentDetail-movements',
    'consignments.detailTabs.movements',
  );
});

defineTour('no-results', async ({ page, language, t, captureScreen }) => {
  async function captureSearch(name) {
    await page.getByRole('searchbox').fill('Durian');
    await getText(page, t('common.noResultsTitle'))
      .or(getText(page, t('sale.noMatchingProduct')))
      .waitFor();
    await captureScreen(name);
  }

  const records = await createLargestRecords(language, t);
  await openApp(page, records.owner);
  for (const name of SCREENS_WITH_SEARCH) {
    await openScreen(page, findScreen(records, name));
    if (SCREENS_WITH_SEARCH_BUTTON.includes(name)) {
      await pressButton(page, t('common.search'));
    }
    await captureSearch(name);
  }
  await pressButton(page, t('counterparties.walkIn'));
  await captureSearch('customer-picker');
  for (const [routeName, labelKey] of [
    ...PICKERS,
    ['Trade', 'orders.counterpartyRoles.sale'],
  ]) {
    await openPicker(page, routeName, t(labelKey));
    await captureSearch(`${routeName}-picker`);
  }
});
