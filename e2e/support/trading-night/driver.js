import {
  fillField,
  getControl,
  getText,
  pressButton,
  pressKeys,
  selectOption,
} from '../app.js';
import { expect } from '../fixtures.js';

const NAMES = {
  en: {
    product: 'Tomato',
    ownProduct: 'Bok choy',
    consignor: 'Hillside Farm',
    crate: 'Plastic crate',
    restaurant: 'Golden Wok',
    grocer: 'Zhao Grocery',
    canteen: 'School Canteen',
  },
  'zh-CN': {
    product: '西红柿',
    ownProduct: '小白菜',
    consignor: '寿光王家菜园',
    crate: '塑料筐',
    restaurant: '金锅饭店',
    grocer: '老赵菜店',
    canteen: '学校食堂',
  },
};

/** Adds the names and the screen actions that the steps share to the arguments of a `defineTour` callback. */
export function createDriver(tour) {
  const { page, language, t, captureScreen } = tour;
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

  return {
    ...tour,
    names,
    priceLabel,
    selectRecord,
    assertText,
    assertDue,
    roundTotal,
    pressButtons,
    fillKeypadField,
    enterLine,
    openCustomerPicker,
    startSale,
    saveOrder,
  };
}
