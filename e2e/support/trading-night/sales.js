import {
  disconnectServer,
  pressButton,
  pressKeys,
  reconnectServer,
  selectOption,
} from '../app.js';

export async function sellOnCreditAndReturn({
  page,
  names,
  t,
  captureScreen,
  selectRecord,
  assertDue,
  roundTotal,
  pressButtons,
  enterLine,
  openCustomerPicker,
  saveOrder,
}) {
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

export async function holdSale({
  names,
  roundTotal,
  pressButtons,
  enterLine,
  startSale,
}) {
  await startSale(names.grocer);
  await enterLine({ crateCount: '80', gross: '4232', price: '2.3' });
  await roundTotal('¥10,780');
  await pressButtons('sale.hold');
}

export async function sellToWalkIn({
  t,
  captureScreen,
  selectRecord,
  assertText,
  roundTotal,
  pressButtons,
  enterLine,
  openCustomerPicker,
  saveOrder,
}) {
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

export async function resumeSaleWithSplitPayment({
  page,
  names,
  t,
  captureScreen,
  assertText,
  pressButtons,
  fillKeypadField,
  saveOrder,
}) {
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

export async function sellAgainOffline({
  page,
  t,
  captureScreen,
  assertText,
  pressButtons,
  enterLine,
}) {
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

export async function correctSaleAndGrantAllowance({
  assertText,
  page,
  names,
  t,
  captureScreen,
  priceLabel,
  selectRecord,
  assertDue,
  roundTotal,
  pressButtons,
  fillKeypadField,
  enterLine,
  startSale,
  saveOrder,
}) {
  await startSale(names.canteen);
  await enterLine({ crateCount: '70', gross: '3690', price: '2.2' });
  await selectOption(page, t('sale.part'));
  await fillKeypadField(t('payments.methods.alipay'), '5000');
  await pressButtons('common.done');
  await saveOrder();
  await pressButtons('orderDetail.moreActions', 'orderDetail.correct');
  await assertText(t('consignments.consignedBy', { name: names.consignor }));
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
