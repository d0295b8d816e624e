import { addDays, DAY_MS } from '@dawnstall/domain/dates';
import {
  createFinanceEntry,
  getToday,
} from '../../server/test/support/finance.js';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../server/test/support/http-businesses.js';
import { createPurchase } from '../../server/test/support/purchases.js';
import { createLoss } from '../../server/test/support/stock.js';
import {
  createCounterparty,
  createLot,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import {
  getControl,
  getText,
  openApp,
  selectOption,
  selectTab,
} from '../support/app.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

function getPastInstant(ageDays) {
  return new Date(Date.now() - ageDays * DAY_MS).toISOString();
}

async function createExpenses(business) {
  for (const ageDays of [0, 1, 3, 4, 6, 9, 13, 14, 20, 27]) {
    await createFinanceEntry(business, {
      date: addDays(getToday(business), -ageDays),
      amountCents: 18000 + (ageDays % 5) * 9500,
    });
  }
}

defineTour('home', async ({ page, business, language, t, captureScreen }) => {
  const { products, counterparties } = await createSampleStall(
    business,
    language,
  );
  await createExpenses(business);
  await createLoss(business, products[1], { qty: '180' });
  await createPurchase(business, { product: products[0], qty: '6200' });
  await createSale(business, {
    counterparty: counterparties[0],
    product: products[4],
    qty: '30',
    occurredAt: getPastInstant(32),
  });
  const spinach = await createProduct(business, {
    name: language === 'en' ? 'Spinach' : '菠菜',
  });
  await createLot(business, spinach, { occurredAt: getPastInstant(5) });
  await openApp(page, business);
  await getText(page, spinach.name).waitFor();
  await captureScreen('owner');
  await selectTab(page, t('home.series.expense'));
  await selectOption(page, t('home.dayCount', { dayCount: 30 }));
  await getText(
    page,
    t('stock.sellFirst', { count: 5 }),
  ).scrollIntoViewIfNeeded();
  await captureScreen('expenses');

  await openApp(page, await createHttpMember(business, 'clerk'));
  await getText(page, t('home.unpaidToday')).waitFor();
  await selectTab(page, t('home.recentTrades'));
  await captureScreen('clerk');
});

defineTour('home-roles', async ({ page, t, captureScreen }) => {
  await openApp(
    page,
    await createHttpBusiness({ role: 'supplier', name: 'Hillside Farm' }),
  );
  await getText(page, t('home.emptyTitle')).waitFor();
  await captureScreen('supplier-empty');

  const buyer = await createHttpBusiness({ role: 'buyer', name: 'Golden Wok' });
  await openApp(page, buyer);
  await getText(page, t('home.emptyTitle')).waitFor();
  await captureScreen('buyer-empty');

  const counterparty = await createCounterparty(buyer, {
    name: 'Chen Fresh Produce',
  });
  await createExpenses(buyer);
  for (const ageDays of [6, 5, 3, 2, 1, 0]) {
    await createPurchase(buyer, {
      counterparty,
      qty: String(410 + (ageDays % 4) * 85),
      occurredAt: getPastInstant(ageDays),
    });
  }
  await page.reload();
  await getControl(page, 'button', t('common.seeAll')).waitFor();
  await captureScreen('buyer');
  await selectTab(page, t('common.tabs.Profile'));
  await getText(page, t('plan.upgrade')).waitFor();
  await captureScreen('profile');
});
