import { pressButton, pressKeys, selectOption, selectTab } from '../app.js';

export async function recordRepayment({
  page,
  names,
  t,
  captureScreen,
  selectRecord,
  assertText,
  pressButtons,
}) {
  await assertText(
    t('consignments.salesSplit', {
      consignedAmount: '¥19,940.23',
      ownAmount: '¥0.00',
    }),
  );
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

export async function assertBalances({
  page,
  names,
  t,
  captureScreen,
  selectRecord,
  assertText,
  pressButtons,
}) {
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

export async function closeDay({
  page,
  t,
  captureScreen,
  assertText,
  pressButtons,
}) {
  await pressButtons('dayClose.title');
  await assertText('¥5,616.00');
  await captureScreen('17-day-close');
  await pressButtons('dayClose.countCash');
  await pressKeys(page, '5616');
  await pressButtons('dayClose.submit');
  await assertText(t('dayClose.share'));
  await assertText(t('dayClose.outcomes.balanced'));
  await captureScreen('18-closed');
  await page.reload();
}
