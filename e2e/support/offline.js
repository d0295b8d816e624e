import {
  fillField,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from './app.js';

export async function saveSaleOfNewRecords(
  page,
  t,
  { customerName, productName },
) {
  await pressButton(page, t('sale.title'));
  await pressButton(page, t('sale.chooseCustomer'));
  await pressButton(page, t('sale.addCustomer'));
  await fillField(page, t('counterparties.name'), customerName);
  await pressButton(page, t('common.add'));
  await pressButton(page, t('products.addOffInventory'));
  await fillField(page, t('products.name'), productName);
  await selectOption(page, t('formats.units.kg'));
  await fillField(page, t('products.price'), '4.50');
  await pressButton(page, t('common.add'));
  await pressKeys(page, '10');
  await pressButton(page, t('common.done'));
  await pressButton(page, t('sale.save'));
}

export async function fillExpenseForm(page, t) {
  await selectTab(page, t('common.tabs.Finance'));
  await pressButton(page, t('finance.newEntry'));
  await fillField(page, t('finance.amount'), '1400');
  await selectOption(page, t('finance.categories.expense.freight'));
}

/** Ticks the preview panel's switch, which is hidden at a phone's width. */
export function denyCamera(page) {
  return page.locator('#camera-denied').dispatchEvent('click');
}

export function interceptUploads(page, handleRoute) {
  return page.route(`${process.env.TEST_SERVER_URL}/uploads`, handleRoute);
}
