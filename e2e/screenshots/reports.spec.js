import { addDays, DAY_MS } from '@dawnstall/domain/dates';
import { createAllowance } from '../../server/test/support/corrections.js';
import {
  createFinanceEntry,
  getToday,
} from '../../server/test/support/finance.js';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createPurchase } from '../../server/test/support/purchases.js';
import {
  setExpenseBudget,
  setLossThreshold,
} from '../../server/test/support/reports.js';
import { createLoss } from '../../server/test/support/stock.js';
import {
  createCounterparty,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import {
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

const NAMES = {
  en: ['Coriander', 'Hillside Farm', 'Green Valley', 'Old Wang'],
  'zh-CN': ['香菜', '山坡农场', '绿谷合作社', '老王'],
};
const EXPENSES = [
  { category: 'freight', stage: 'transport', amountCents: 32000 },
  { category: 'labour', stage: 'receiving', amountCents: 12000 },
  { category: 'packaging', stage: 'sorting', amountCents: 6500 },
  { category: 'marketFees', amountCents: 5000 },
];

/** Adds 50 days of trade, losses and expenses to the sample stall. */
async function createHistory(business, language) {
  const { products, counterparties, orders } = await createSampleStall(
    business,
    language,
  );
  const [productName, ...supplierNames] = NAMES[language];
  const suppliers = await Promise.all(
    supplierNames.map(name => createCounterparty(business, { name })),
  );
  for (let ageDays = 49; ageDays >= 0; ageDays--) {
    const occurredAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await createSale(business, {
      counterparty: counterparties[ageDays % 3],
      product: products[0],
      qty: String(700 + ((ageDays * 37) % 11) * 90),
      allowNegativeStock: true,
      occurredAt,
    });
    if (ageDays % 2 === 0) {
      await createPurchase(business, {
        counterparty: suppliers[ageDays % 3],
        product: products[0],
        qty: '2500',
        unitPriceCents:
          170 + (ageDays % 3) * 9 + (ageDays % 7) * 2 - (ageDays % 10),
        occurredAt,
      });
      await createFinanceEntry(business, {
        ...EXPENSES[(ageDays / 2) % 4],
        date: addDays(getToday(business), -ageDays),
      });
    }
    if (ageDays % 3 === 0) {
      await createLoss(business, products[ageDays % 4], {
        qty: String(30 + (ageDays % 7) * 14),
        stage: ['storage', 'transport', 'sorting', 'storage', 'sale'][
          ageDays % 5
        ],
        reason: ageDays % 2 ? 'damage' : 'spoilage',
        occurredAt,
      });
    }
  }
  const product = await createProduct(business, {
    name: productName,
    offInventory: true,
  });
  await createSale(business, {
    product,
    counterparty: counterparties[0],
    qty: '300',
  });
  await createPurchase(business, {
    product,
    counterparty: suppliers[0],
    qty: '210',
  });
  await createFinanceEntry(business, {
    category: 'rent',
    amountCents: 150000,
    date: addDays(getToday(business), -12),
  });
  await createAllowance(business, orders[1], 3500);
  await setExpenseBudget(business, 'freight', 30000);
  await setExpenseBudget(business, 'labour', 80000);
  await setLossThreshold(business, 50);
  return products[0];
}

function createNavigator({ page, t, captureScreen }) {
  return {
    openRow: text => getText(page, text).click(),
    goBack: () => pressButton(page, t('common.back')),
    async captureWithText(name, text) {
      await getText(page, text).waitFor();
      await page.waitForFunction(
        label => !document.querySelector(`[aria-label="${label}"]`),
        t('common.loading'),
      );
      await captureScreen(name);
    },
    async captureScrolledTo(name, text) {
      await getText(page, text).evaluate(element => element.scrollIntoView());
      await captureScreen(name);
    },
  };
}

defineTour('reports', async tour => {
  const { page, business, language, t } = tour;
  const { openRow, goBack, captureWithText, captureScrolledTo } =
    createNavigator(tour);
  const product = await createHistory(business, language);
  await openApp(page, business);
  await getText(page, t('budgets.overBudget')).waitFor();
  await captureScrolledTo('home', t('reports.title'));
  await openRow(t('reports.title'));
  await captureWithText('overview', t('finance.categories.expense.freight'));
  await captureScrolledTo('overview-end', t('budgets.title'));

  await openRow(t('reports.hints.profit'));
  await captureWithText('profit', t('reports.definitions.profit'));
  await captureScrolledTo('profit-lines', t('reports.sections.excluded'));
  await goBack();

  await openRow(t('reports.hints.sales'));
  await captureWithText('sales', product.name);
  await captureScrolledTo('sales-ranking', t('reports.definitions.sales'));
  await openRow(product.name);
  await captureWithText('sales-records', t('common.today'));
  await goBack();
  await selectTab(page, t('reports.measures.margin'));
  await openRow(t('common.today'));
  await captureWithText('margin-today', product.name);
  await goBack();
  await goBack();

  await openRow(t('reports.hints.losses'));
  await selectTab(page, t('reports.measures.lossRate'));
  await captureWithText('loss', t('losses.stages.storage'));
  await goBack();

  await openRow(t('reports.hints.expenses'));
  await openRow(t('common.last30Days'));
  await selectOption(page, t('periods.thisYear'));
  await captureWithText('expenses', t('finance.categories.expense.freight'));
  await goBack();

  await openRow(t('reports.hints.prices'));
  await captureWithText('price-products', product.name);
  await openRow(product.name);
  await captureWithText('prices', t('reports.cheapest'));
  await openRow(t('reports.cheapest'));
  await captureWithText('price-records', t('common.today'));
  await goBack();
  await goBack();
  await goBack();

  await pressButton(page, t('budgets.manage'));
  await captureWithText('budgets', t('budgets.budgeted'));
  await pressButton(page, t('budgets.change', { name: t('budgets.lossRate') }));
  await captureWithText('threshold', t('budgets.threshold'));
});

defineTour('reports-states', async tour => {
  const { page, t } = tour;
  const { openRow, goBack, captureWithText } = createNavigator(tour);
  const buyer = await createHttpBusiness({ role: 'buyer' });
  await createPurchase(buyer);
  await openApp(page, buyer);
  await selectTab(page, t('common.tabs.Finance'));
  await captureWithText('finance', t('finance.tabs.ledger'));
  await pressButton(page, t('reports.title'));
  await captureWithText('buyer', t('budgets.introduction'));
  await pressButton(page, t('budgets.manage'));
  await captureWithText('no-budgets', t('budgets.unbudgeted'));
  await goBack();
  await openRow(t('reports.hints.losses'));
  await captureWithText('empty', t('reports.empty.losses'));
});
