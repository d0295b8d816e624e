// The empty and no-result states of the lists whose own tours do not reach them.
import { createCrateType } from '../../server/test/support/trades.js';
import { getText, openApp, pressButton, selectTab } from '../support/app.js';
import { openScreen, waitUntilIdle } from '../support/screens/navigation.js';
import { createLargestRecords } from '../support/screens/records.js';
import { findScreen } from '../support/screens/table.js';
import { defineTour } from '../support/screenshots.js';

const EMPTY_LISTS = [
  ['Trade', { direction: 'purchase' }],
  ['Finance', { tab: 'transfers' }],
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
  ['Reports'],
  ['StockCountForm'],
  ['TradeActionItems', { kind: 'order_to_confirm' }],
  ['Crates'],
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

defineTour('empty', async ({ page, business, t, captureScreen }) => {
  await createCrateType(business);
  await openApp(page, business);
  for (const [routeName, params = {}] of EMPTY_LISTS) {
    await openScreen(page, { routeName, params });
    await captureScreen([routeName, ...Object.values(params)].join('-'));
  }
  await selectTab(page, t('crates.tabs.history'));
  await waitUntilIdle(page);
  await captureScreen('Crates-history');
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
});
