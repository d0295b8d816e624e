import {
  createFinanceEntry,
  setOpeningCash,
} from '../../server/test/support/finance.js';
import {
  disconnectServer,
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  pressKeys,
  reconnectServer,
  selectOption,
  selectTab,
} from './app.js';
import { expect } from './fixtures.js';

const NAMES = {
  en: {
    product: 'Tomato',
    crate: 'Plastic crate',
    restaurant: 'Golden Wok',
    grocer: 'Zhao Grocery',
    canteen: 'School Canteen',
  },
  'zh-CN': {
    product: '西红柿',
    crate: '塑料筐',
    restaurant: '金锅饭店',
    grocer: '老赵菜店',
    canteen: '学校食堂',
  },
};

/**
 * Enters a night's trade through the screens of an empty business, and asserts its amounts. It
 * takes the arguments of a `defineTour` callback.
 */
export async function runTradingNight({
  page,
  business,
  language,
  t,
  captureScreen,
}) {
  const names = NAMES[language];
  const selectRecord = name => pressButton(page, new RegExp(name));
  const assertText = text => expect(getText(page, text)).toBeVisible();
  const assertDue = amount => assertText(t('orders.amountDue', { amount }));
  const roundTotal = amount =>
    getControl(page, 'checkbox', t('sale.roundOffTo', { amount })).click();
  const priceLabel = t('sale.pricePerUnit', {
    context: 'compact',
    unit: t('formats.units.jin'),
  });

  async function pressButtons(...translationKeys) {
    for (const translationKey of translationKeys) {
      await pressButton(page, t(translationKey));
    }
  }

  async function fillKeypadField(label, digits) {
    await selectOption(page, new RegExp(`^${label}.*:`));
    await pressKeys(page, digits);
  }

  async function enterLine({ crateCount, gross, price }) {
    await selectRecord(names.product);
    await fillKeypadField(t('sale.crateCount'), crateCount);
    await fillKeypadField(t('sale.gross'), gross);
    await fillKeypadField(priceLabel, price);
    await captureScreen('04-keypad');
    await pressButtons('common.done');
  }

  function openCustomerPicker() {
    return selectRecord(
      `^(${t('sale.chooseCustomer')}|${t('counterparties.walkIn')})$`,
    );
  }

  async function startSale(customerName) {
    await pressButtons('sale.title');
    await openCustomerPicker();
    await pressButtons('sale.addCustomer');
    await fillField(page, t('counterparties.name'), customerName);
    await pressButtons('common.add');
  }

  async function saveOrder(translationKey = 'sale.save') {
    await pressButtons(translationKey);
    await assertText(t('verification.verified'));
  }

  async function enterOpeningBalance() {
    await getText(page, t('repayments.openingTitle')).click();
    await pressButtons('repayments.sides.receivable.addCounterparty');
    await fillField(page, t('counterparties.name'), names.restaurant);
    await fillField(
      page,
      t('repayments.sides.receivable.openingAmount'),
      '3105.50',
    );
    await pressButtons('common.save');
    await assertText('¥3,105.50');
    await pressButtons('common.back');
  }

  async function createCatalogue() {
    await pressButtons('sale.title', 'sale.options');
    await selectRecord(t('sale.turnWeighingOn'));
    await assertText(t('sale.weighingOn'));
    await captureScreen('01-weighing');
    await pressButtons('sale.options', 'crates.title', 'crates.addType');
    await fillField(page, t('crates.typeName'), names.crate);
    await fillField(page, t('crates.deposit'), '20');
    await pressButtons('common.save');
    await assertText(t('crates.tabs.history'));
    await pressButtons('common.back', 'common.back');
    await selectRecord(t('home.addProducts'));
    await selectRecord(t('catalogue.addOwn'));
    await fillField(page, t('products.name'), names.product);
    await selectOption(page, t('formats.units.jin'));
    await fillField(page, t('products.price'), '2.35');
    await fillField(page, t('products.tare'), '3');
    await selectOption(page, `${names.crate} ¥20.00`);
    await captureScreen('02-product');
    await pressButtons('common.add');
    await assertText(t('common.savedRecord', { name: names.product }));
    await page.reload();
  }

  async function receiveStock() {
    await selectTab(page, t('common.tabs.Trade'));
    await assertText(t('orders.emptyTitles.sale'));
    await captureScreen('03-no-sales');
    await selectTab(page, t('orders.directions.purchase'));
    await pressButtons('purchases.title', 'purchases.chooseSupplier');
    await selectRecord(t('purchases.ownStock'));
    await selectRecord(names.product);
    await pressButtons('common.next');
    await pressKeys(page, '10000');
    await pressButtons('common.next');
    await pressKeys(page, '1.5');
    await pressButtons('common.done', 'purchases.addToStock');
    await selectTab(page, t('common.tabs.Home'));
  }

  async function sellOnCreditAndReturn() {
    await pressButtons('sale.title');
    await openCustomerPicker();
    await selectRecord(names.restaurant);
    await enterLine({ crateCount: '5', gross: '266.5', price: '2.35' });
    await roundTotal('¥690');
    await captureScreen('05-credit-sale');
    await saveOrder();
    await assertDue('¥690.00');
    await pressButtons('orderDetail.moreActions', 'creditNotes.title');
    await selectRecord(names.product);
    await selectOption(page, t('creditNotes.kindChoices.return_as_waste'));
    await pressKeys(page, '50.2');
    await pressButtons('common.done');
    await selectRecord(names.crate);
    await pressKeys(page, '1');
    await pressButtons('common.done', 'creditNotes.save');
    await assertDue('¥552.23');
    await captureScreen('06-returned');
    await pressButtons('common.back');
  }

  async function holdSale() {
    await startSale(names.grocer);
    await enterLine({ crateCount: '80', gross: '4232', price: '2.3' });
    await roundTotal('¥10,780');
    await pressButtons('sale.hold');
  }

  async function sellToWalkIn() {
    await openCustomerPicker();
    await selectRecord(t('counterparties.walkInHint'));
    await enterLine({ crateCount: '3', gross: '156', price: '1.2' });
    await pressButtons('sale.removeDeposit');
    await roundTotal('¥176');
    await captureScreen('07-walk-in');
    await saveOrder();
    await assertText('¥176.00');
    await pressButtons('common.back');
  }

  async function resumeSaleWithSplitPayment() {
    await pressButtons('sale.title');
    await pressButton(
      page,
      t('sale.resume', { name: names.grocer, amount: '¥10,780.00' }),
    );
    await selectOption(page, t('sale.part'));
    await pressKeys(page, '780');
    await fillKeypadField(t('payments.methods.wechat'), '10000');
    await captureScreen('08-split');
    await pressButtons('common.done');
    await saveOrder();
    await assertText('¥10,780.00');
  }

  async function sellAgainOffline() {
    await disconnectServer(page);
    await pressButtons('orderDetail.moreActions', 'orderDetail.copy');
    await assertText(t('sale.save'));
    await captureScreen('09-sell-again');
    await enterLine({ crateCount: '40', gross: '2095', price: '1.6' });
    await selectOption(page, t('payments.methods.cash'));
    await pressButtons('sale.save');
    await assertText(t('sync.statuses.pending'));
    await assertText('¥3,960.00');
    await captureScreen('10-offline');
    await reconnectServer(page);
    await assertText(t('verification.verified'));
    await page.reload();
  }

  async function correctSaleAndGrantAllowance() {
    await startSale(names.canteen);
    await enterLine({ crateCount: '70', gross: '3690', price: '2.2' });
    await selectOption(page, t('sale.part'));
    await fillKeypadField(t('payments.methods.alipay'), '5000');
    await pressButtons('common.done');
    await saveOrder();
    await pressButtons('orderDetail.moreActions', 'orderDetail.correct');
    await selectRecord(names.product);
    await fillKeypadField(priceLabel, '2.1');
    await pressButtons('common.done');
    await roundTotal('¥8,700');
    await captureScreen('11-correction');
    await saveOrder('sale.saveCorrection');
    await assertDue('¥3,700.00');
    await pressButtons('orderDetail.moreActions', 'creditNotes.title');
    await selectRecord(names.product);
    await selectOption(page, t('creditNotes.kindChoices.allowance'));
    await selectOption(
      page,
      t('creditNotes.bases.unitPrice', { unit: t('formats.units.jin') }),
    );
    await pressKeys(page, '.1');
    await pressButtons('common.done', 'creditNotes.save');
    await assertDue('¥3,352.00');
    await captureScreen('12-allowance');
    await page.reload();
  }

  async function recordRepayment() {
    await assertText('¥19,940.23');
    await captureScreen('13-home');
    await pressButtons('repayments.sides.receivable.title');
    await selectRecord(names.restaurant);
    for (const digit of '3000') {
      await pressButton(page, digit);
    }
    await pressButtons('repayments.next');
    await selectOption(page, t('payments.methods.wechat'));
    await captureScreen('14-repayment');
    await pressButtons('common.save');
    await assertText(t('common.view'));
    await pressButtons('common.back');
  }

  async function assertBalances() {
    await selectTab(page, t('common.tabs.Profile'));
    await pressButtons('counterparties.title');
    await selectRecord(names.restaurant);
    await pressButtons('statements.title');
    await assertText(t('statements.broughtForward'));
    await assertText('¥657.73');
    await captureScreen('15-statement');
    await pressButtons(
      'common.back',
      'common.back',
      'common.back',
      'crates.title',
    );
    await assertText(`${names.crate} × 4`);
    await assertText(/^194/);
    await assertText('¥3,880.00');
    await captureScreen('16-crates');
    await pressButtons('common.back');
  }

  async function closeDay() {
    await pressButtons('dayClose.title');
    await assertText('¥5,616.00');
    await captureScreen('17-day-close');
    await pressButtons('dayClose.countCash');
    await pressKeys(page, '5616');
    await pressButtons('dayClose.submit');
    await assertText(t('dayClose.share'));
    await captureScreen('18-closed');
  }

  await setOpeningCash(business, 200000);
  await openApp(page, business);
  await enterOpeningBalance();
  await createCatalogue();
  await receiveStock();
  await createFinanceEntry(business, {
    amountCents: 130000,
    category: 'freight',
  });
  await sellOnCreditAndReturn();
  await holdSale();
  await sellToWalkIn();
  await resumeSaleWithSplitPayment();
  await sellAgainOffline();
  await correctSaleAndGrantAllowance();
  await recordRepayment();
  await assertBalances();
  await closeDay();
}
