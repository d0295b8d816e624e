import { pressButton } from '../app.js';
import { waitForEntranceAnimations } from '../screenshots.js';
import { openScreen, waitUntilIdle } from './navigation.js';
import { findScreen } from './table.js';

/** Lists the main sheets and dialogs: the screen of `listScreens`, and the buttons that open each. */
export function listOverlays(t, { names }) {
  const product = new RegExp(names.product);
  const period = new RegExp(`^${t('periods.title')}`);
  return [
    ['business-switcher', 'Home', [new RegExp(names.company)]],
    ['period', 'Finance', [period]],
    ['custom-period', 'Finance', [period, t('periods.custom')]],
    ['stock-menu', 'Stock', [t('stock.more')]],
    ['customer-picker', 'NewSale-blank', [t('counterparties.walkIn')]],
    [
      'new-customer',
      'NewSale-blank',
      [t('counterparties.walkIn'), t('sale.addCustomer')],
    ],
    ['new-product', 'NewSale-blank', [t('products.addOffInventory')]],
    ['line-keypad', 'NewSale-blank', [product]],
    ['payment', 'OrderDetail', [t('payments.record')]],
    ['order-menu', 'OrderDetail', [t('orderDetail.moreActions')]],
    ['credit-entry', 'CreditNoteForm', [product]],
    ['count-keypad', 'StockCountForm', [product]],
    [
      'cash-count',
      'DayClose',
      [new RegExp(`${t('dayClose.countAgain')}|${t('dayClose.countCash')}`)],
    ],
    ['crate-return', 'Crates', [t('crates.return')]],
    ['reversal', 'PaymentDetail', [t('repayments.kinds.payment.reverse')]],
    ['collection-amount', 'NewCollection', [t('collections.changeAmount')]],
    ['photo-source', 'LossForm', [new RegExp(t('images.add'))]],
    ['day-cutoff', 'BusinessProfile', [new RegExp(t('business.dayCutoff'))]],
    ['void-dialog', 'LossDetail', [t('losses.void')]],
    ['deletion-dialog', 'DeleteAccount', [t('profile.deletion.start')]],
  ].map(([name, screenName, buttonNames]) => ({
    name,
    screenName,
    buttonNames,
  }));
}

export async function openOverlay(page, records, { screenName, buttonNames }) {
  await openScreen(page, findScreen(records, screenName));
  for (const buttonName of buttonNames) {
    await pressButton(page, buttonName);
  }
  await page.locator('[aria-modal]').last().waitFor();
  await waitUntilIdle(page);
  await waitForEntranceAnimations(page);
}
