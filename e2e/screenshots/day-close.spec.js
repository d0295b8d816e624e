import { addMilliseconds, DAY_MS } from '../../server/domain/dates.js';
import {
  createDayClose,
  createPaidSale,
} from '../../server/test/support/day-closes.js';
import {
  createFinanceEntry,
  setOpeningCash,
} from '../../server/test/support/finance.js';
import { createHttpMember } from '../../server/test/support/http-businesses.js';
import {
  createDebtor,
  createRepayment,
  postRefund,
  postReversal,
} from '../../server/test/support/repayments.js';
import { createSale, postPayment } from '../../server/test/support/trades.js';
import {
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

const CLERK_NAMES = { en: 'Xiao Li', 'zh-CN': '小李' };

async function createSampleTakings(business, language) {
  const clerk = await createHttpMember(business, 'clerk', {
    name: CLERK_NAMES[language],
  });
  const earlierSale = await createSale(business, {
    unitPriceCents: 310550,
    occurredAt: addMilliseconds(new Date().toISOString(), -DAY_MS),
  });
  await postPayment(clerk, earlierSale, {
    amountCents: 300000,
    method: 'wechat',
  });
  await createPaidSale(business, 1000000, { method: 'wechat' });
  await createPaidSale(business, 500000, { method: 'alipay' });
  await createPaidSale(business, 78000);
  await createPaidSale(clerk, 396000);
  return clerk;
}

async function openDayClose(page, member, t) {
  await openApp(page, member);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('dayClose.title'));
}

defineTour(
  'day-close',
  async ({ page, business, language, t, captureScreen }) => {
    await setOpeningCash(business, 200000);
    await createDayClose(business, { countedCents: 199000 });
    await createSampleTakings(business, language);
    await createFinanceEntry(business, {
      amountCents: 129000,
      category: 'freight',
    });
    await openDayClose(page, business, t);
    await getText(page, t('dayClose.byMethod')).waitFor();
    await captureScreen('1-today');
    await pressButton(page, t('dayClose.countAgain'));
    await selectOption(page, t('dayClose.modes.banknotes'));
    await pressKeys(page, '52');
    await captureScreen('2-banknotes');
    await selectOption(page, t('dayClose.modes.total'));
    await pressKeys(page, '5616');
    await captureScreen('3-count');
    await pressButton(page, t('dayClose.submit'));
    await captureScreen('4-confirm');
    const occurredAt = new Date().toISOString();
    await pressButton(page, t('dayClose.confirm'));
    await getText(page, t('dayClose.share')).waitFor();
    await captureScreen('5-detail');
    await createPaidSale(business, 17600, { occurredAt });
    await getText(page, 'Golden Wok').waitFor();
    await captureScreen('6-late');
    await selectTab(page, t('dayClose.byMember'));
    await getText(page, CLERK_NAMES[language]).scrollIntoViewIfNeeded();
    await captureScreen('7-members');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('dayClose.history'));
    await getText(
      page,
      t('dayClose.outcomes.shortage', { amount: '¥10.00' }),
    ).waitFor();
    await captureScreen('8-history');
  },
);

defineTour(
  'takings',
  async ({ page, business, language, t, captureScreen }) => {
    await openDayClose(page, await createSampleTakings(business, language), t);
    await getText(page, t('dayClose.ownTakings')).waitFor();
    await captureScreen('clerk');
    await pressButton(page, t('dayClose.previousDay'));
    await getText(page, t('dayClose.noTakingsTitle')).waitFor();
    await captureScreen('empty');
  },
);

defineTour('movements', async ({ page, business, t, captureScreen }) => {
  const debtor = await createDebtor(business);
  await createRepayment(business, debtor, { amountCents: 320000 });
  await postRefund(business, debtor, { amountCents: 9450 });
  const { payments } = await createPaidSale(business, 78000, {
    counterparty: debtor,
  });
  await postReversal(business, payments[0]);
  const occurredAt = new Date().toISOString();
  await createDayClose(business, { countedCents: 328150 });
  await createPaidSale(business, 17600, { counterparty: debtor, occurredAt });
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Finance'));
  await getText(page, t('dayClose.entryTitles.offset')).waitFor();
  await captureScreen('ledger');
  await selectTab(page, t('finance.tabs.accounts'));
  await getText(page, t('finance.accountKinds.cash')).click();
  await getText(page, t('dayClose.entryTitles.offset')).waitFor();
  await captureScreen('statement');
});
