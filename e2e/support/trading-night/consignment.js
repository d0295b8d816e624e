import {
  fillField,
  pressDialogButton,
  selectOption,
  selectTab,
} from '../app.js';

const CHARGES = [
  { kind: 'freight', amount: '1200', method: 'cash' },
  { kind: 'unloading', amount: '100', method: 'cash' },
  { kind: 'entry_fee', amount: '100', method: 'wechat' },
  { kind: 'advance', amount: '3000', method: 'bank' },
];

export async function receiveConsignment({
  page,
  names,
  t,
  selectRecord,
  assertText,
  pressButtons,
}) {
  await selectRecord(t('consignments.linkHint'));
  await pressButtons('consignments.receive');
  await selectRecord(t('consignments.form.chooseConsignor'));
  await selectRecord(names.consignor);
  await fillField(page, t('market.plate'), '鲁V8K219');
  await fillField(page, t('consignments.form.rate'), '5');
  await pressButtons('consignments.form.next', 'consignments.form.addLot');
  await selectRecord(names.product);
  await fillField(page, t('consignments.form.packages'), '200');
  await fillField(page, t('consignments.form.netWeight'), '10000');
  await pressButtons(
    'common.done',
    'consignments.form.next',
    'consignments.form.confirm',
    'consignments.commands.share.label',
  );
  await pressDialogButton(page, t('consignments.commands.share.label'));
  await assertText(t('consignments.sharing.shared.title'));
}

export async function recordCharges({
  page,
  t,
  captureScreen,
  assertText,
  pressButtons,
}) {
  for (const { kind, amount, method } of CHARGES) {
    await pressButtons('consignments.charges.add');
    await selectOption(page, t(`consignments.chargeKinds.${kind}`));
    await fillField(page, t('finance.amount'), amount);
    await selectOption(page, t(`payments.defaultAccounts.${method}`));
    await pressButtons('common.save');
  }
  await assertText('¥4,400.00');
  await captureScreen('03-truck');
  await page.reload();
}

export async function recordSpoilage({
  page,
  names,
  t,
  selectRecord,
  pressButtons,
}) {
  await selectTab(page, t('common.tabs.Stock'));
  await pressButtons('losses.record');
  await selectRecord(t('products.choose'));
  await selectRecord(names.consignor);
  await fillField(page, t('losses.qty'), '99');
  await fillField(page, t('consignments.lostPackages'), '2');
  await pressButtons('losses.save');
}

export async function closeAndSettle({
  page,
  t,
  captureScreen,
  selectRecord,
  assertText,
  pressButtons,
}) {
  await selectRecord(t('consignments.sellingCount', { count: 1 }));
  await selectRecord('8K219');
  await pressButtons('consignments.commands.close.label');
  await assertText(
    t('consignments.qtyLeft', {
      qty: t('formats.quantity', { qty: '55.5', unit: t('formats.units.jin') }),
    }),
  );
  await pressDialogButton(page, t('consignments.commands.close.label'));
  await pressButtons('consignments.settle', 'consignments.settlement.post');
  await assertText(t('verification.verified'));
  for (const amount of ['¥19,940.23', '−¥997.01', '¥14,543.22']) {
    await assertText(amount);
  }
  await captureScreen('19-settlement');
}

export async function confirmSettlement({
  page,
  t,
  captureScreen,
  selectRecord,
  assertText,
  pressButtons,
}) {
  await selectRecord(t('consignments.actionItems.settlement_to_confirm'));
  await pressButtons('consignments.settlement.confirm');
  await pressDialogButton(page, t('consignments.settlement.confirm'));
  await assertText(t('consignments.confirmationStatuses.confirmed'));
  await captureScreen('20-consignor');
}
