import {
  createAccount,
  createFinanceEntry,
  postTransfer,
  setOpeningCash,
  voidFinanceEntry,
} from '../../server/test/support/finance.js';
import { createSale } from '../../server/test/support/trades.js';
import {
  disconnectServer,
  fillField,
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { addPhoto } from '../support/images.js';
import { defineTour } from '../support/screenshots.js';

const SAMPLE_TEXTS = {
  en: {
    bankName: 'Rural Commercial Bank, East Market 6688',
    note: 'Unloading',
  },
  'zh-CN': { bankName: '农村商业银行东市场支行 6688', note: '卸车' },
};

async function createSampleEntries(business, { bankName, note }) {
  const fromAccount = await setOpeningCash(business, 1200000);
  const toAccount = await createAccount(business, {
    name: bankName,
    openingBalanceCents: 9999799999,
  });
  await postTransfer(business, { fromAccount, toAccount, amountCents: 200000 });
  for (const fields of [
    { category: 'meals', amountCents: 30000 },
    { category: 'packaging', amountCents: 50050 },
    { category: 'rent', amountCents: 180000 },
    { category: 'freight', amountCents: 360000 },
    { category: 'labour', amountCents: 260000, note },
    { kind: 'income', category: 'scrap', amountCents: 16000, method: 'wechat' },
  ]) {
    await createFinanceEntry(business, fields);
  }
  await voidFinanceEntry(
    business,
    await createFinanceEntry(business, { category: 'utilities' }),
  );
  await createSale(business, {
    qty: '88',
    payments: [{ amountCents: 17600, method: 'cash' }],
  });
}

defineTour(
  'finance',
  async ({ page, business, language, t, captureScreen }) => {
    await createSampleEntries(business, SAMPLE_TEXTS[language]);
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Finance'));
    await getText(page, '¥3,600.00').waitFor();
    await getText(page, t('finance.voided')).waitFor();
    await captureScreen('ledger');
    await pressButton(page, new RegExp(`^${t('periods.title')}`));
    await captureScreen('period');
    await pressButton(page, t('periods.custom'));
    await captureScreen('period-custom');
    await pressButton(page, t('common.done'));
    await selectTab(page, t('finance.tabs.transfers'));
    await getText(page, '¥2,000.00').waitFor();
    await captureScreen('transfers');
    await selectTab(page, t('finance.tabs.accounts'));
    await getText(page, t('finance.accountKinds.cash')).waitFor();
    await captureScreen('accounts');
    await pressButton(page, new RegExp(t('payments.defaultAccounts.cash')));
    await getText(page, t('finance.reversal')).waitFor();
    await captureScreen('statement');
    await pressButton(page, t('finance.kinds.transfer'));
    await fillField(page, t('finance.amount'), '5000');
    await pressButton(page, t('common.save'));
    await getText(page, t('errors.selection_required')).waitFor();
    await captureScreen('transfer-form');
    await pressButton(page, t('finance.addAccount'));
    await getText(page, t('finance.accountName')).waitFor();
    await captureScreen('account-form');
  },
);

defineTour('expense', async ({ page, business, t, captureScreen }) => {
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Finance'));
  await getText(page, t('finance.emptyLedgerTitle')).waitFor();
  await captureScreen('empty');
  await disconnectServer(page);
  await pressButton(page, t('finance.newEntry'));
  await fillField(page, t('finance.amount'), '1200');
  await selectOption(page, t('finance.categories.expense.freight'));
  await captureScreen('form');
  await addPhoto(page, t);
  await selectOption(page, t('losses.stages.transport'));
  await captureScreen('form-photo');
  await pressButton(page, t('common.save'));
  await getText(page, t('sync.statuses.pending')).waitFor();
  await captureScreen('pending');
  await pressButton(page, /−¥1,200.00/);
  await getText(page, t('finance.recordedAt')).waitFor();
  await captureScreen('detail');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('finance.tabs.accounts'));
  await getText(page, t('finance.openingCashPrompt')).waitFor();
  await captureScreen('overdrawn');
});
