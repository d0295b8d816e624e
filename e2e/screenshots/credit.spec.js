import { addDays, DAY_MS } from '@dawnstall/domain/dates';
import { getToday } from '../../server/test/support/finance.js';
import {
  createRepayment,
  postOpeningBalance,
} from '../../server/test/support/repayments.js';
import {
  createCounterparty,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import {
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  selectOption,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

const NAMES = {
  en: [
    'Golden Wok',
    'Lotus Hotpot',
    'Harbour International Hotel and Banquets',
  ],
  'zh-CN': ['金锅饭店', '莲花火锅', '海港国际大酒店宴会厅第二食堂采购部'],
};

async function createDebts(business, names) {
  const [walkIn] = (await business.get('/counterparties')).body.items;
  const product = await createProduct(business, { offInventory: true });
  const counterparty = await createCounterparty(business, {
    name: names[0],
    phone: '13900001000',
    creditLimitCents: 500000,
    paymentTermDays: 15,
  });
  const hotel = await createCounterparty(business, { name: names[2] });
  for (const [debtor, amountCents, ageDays] of [
    [counterparty, 120000, 40],
    [hotel, 9999999, 70],
  ]) {
    await postOpeningBalance(business, debtor, {
      amountCents,
      businessDate: addDays(getToday(business), -ageDays),
    });
  }
  for (const [unitPriceCents, ageDays] of [
    [86050, 9],
    [104500, 1],
  ]) {
    const occurredAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await createSale(business, {
      counterparty,
      product,
      unitPriceCents,
      occurredAt,
    });
  }
  await createSale(business, { counterparty: walkIn, product, qty: '88' });
  const hotpot = await createCounterparty(business, { name: names[1] });
  await createRepayment(business, hotpot, { amountCents: 50000 });
  await createSale(business, { counterparty: hotpot, product, qty: '60' });
}

defineTour('credit', async ({ page, business, language, t, captureScreen }) => {
  const names = NAMES[language];
  await createDebts(business, names);
  await openApp(page, business);
  await getText(page, names[0]).scrollIntoViewIfNeeded();
  await captureScreen('01-home');
  await pressButton(page, new RegExp(`^${t('counterparties.receivable')}`));
  await getText(page, t('counterparties.ageFrom', { minDays: 61 })).waitFor();
  await captureScreen('02-ageing');
  await pressButton(page, new RegExp(names[0]));
  await getText(page, '+¥1,045.00').waitFor();
  await captureScreen('03-counterparty');
  await pressButton(page, t('repayments.sides.receivable.title'));
  for (const digit of '3100') {
    await pressButton(page, digit);
  }
  await captureScreen('04-amount');
  await pressButton(page, t('repayments.next'));
  await getControl(page, 'checkbox', new RegExp(t('repayments.waive'))).click();
  await selectOption(page, t('payments.methods.wechat'));
  await captureScreen('05-waiver');
  await pressButton(page, t('common.save'));
  await pressButton(page, t('common.view'));
  await getText(page, t('repayments.allocations')).waitFor();
  await captureScreen('06-payment');
  await pressButton(page, t('repayments.kinds.payment.reverse'));
  await captureScreen('07-reversal');
  await page.reload();
  await pressButton(page, t('repayments.sides.receivable.title'));
  await getText(page, t('repayments.nothingOwed')).waitFor();
  await captureScreen('08-picker');
  await pressButton(page, new RegExp(names[1]));
  await pressButton(page, t('repayments.next'));
  await captureScreen('09-prepayment');
  await page.reload();
  await pressButton(page, new RegExp(`^${t('counterparties.receivable')}`));
  await getControl(page, 'tab', t('common.all')).click();
  await pressButton(page, new RegExp(names[1]));
  await pressButton(page, t('repayments.refund'));
  await getText(page, t('repayments.refundAmount')).waitFor();
  await captureScreen('10-refund');
});

defineTour(
  'old-debts',
  async ({ page, business, language, t, captureScreen }) => {
    await openApp(page, business);
    await getText(page, t('repayments.openingTitle')).scrollIntoViewIfNeeded();
    await captureScreen('1-home');
    await getText(page, t('repayments.openingTitle')).click();
    await getText(page, t('repayments.openingEmptyMessage')).waitFor();
    await captureScreen('2-empty');
    await pressButton(page, t('repayments.sides.receivable.addCounterparty'));
    await fillField(page, t('counterparties.name'), NAMES[language][0]);
    await fillField(
      page,
      t('repayments.sides.receivable.openingAmount'),
      '99999999.99',
    );
    await captureScreen('3-form');
    await pressButton(page, t('common.save'));
    await getText(page, '¥99,999,999.99').waitFor();
    await page.reload();
    await pressButton(page, t('repayments.sides.receivable.title'));
    await getText(page, NAMES[language][0]).click();
    await pressButton(page, '1');
    await pressButton(page, t('repayments.next'));
    await captureScreen('4-largest-amount');
  },
);
