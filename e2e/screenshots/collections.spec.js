import { completeLatestCollection } from '../../server/test/support/collections.js';
import { approveOnboarding } from '../../server/test/support/onboarding.js';
import { createSale } from '../../server/test/support/trades.js';
import {
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  selectTab,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

defineTour(
  'collections',
  async ({ page, business, t, captureScreen, captureAfterText }) => {
    await createSale(business, { qty: '185', unitPriceCents: 235 });
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Profile'));
    await pressButton(page, t('collections.title'));
    await captureAfterText('empty', t('collections.states.setup_required'));
    await pressButton(page, t('collections.pickOrder'));
    await captureAfterText('orders', 'Golden Wok');
    await pressButton(page, /^Golden Wok/);
    await captureAfterText('setup', t('collections.setup.bank'));

    await pressButton(page, t('collections.setup.bank'));
    await fillField(page, t('collections.bank.holderName'), 'Chen Wei');
    await fillField(
      page,
      t('collections.bank.accountNumber'),
      '6200 0000 0000 0005',
    );
    await captureScreen('bank-form');
    await approveOnboarding(business);
    await pressButton(page, t('collections.bank.submit'));
    await captureAfterText('request', t('collections.create'));

    await pressButton(page, t('collections.create'));
    await captureAfterText('pending', t('collections.timeLeft'));
    await completeLatestCollection(business, 'failed');
    await captureAfterText('failed', t('collections.headings.failed'));

    await pressButton(page, t('collections.retry'));
    await pressButton(page, t('collections.changeAmount'));
    await fillField(page, t('collections.amount'), '300');
    await captureScreen('amount');
    await pressButton(page, t('common.done'));
    await pressButton(page, t('collections.create'));
    await getControl(page, 'img', t('collections.qrCode')).waitFor();
    await completeLatestCollection(business, 'succeeded');
    await captureAfterText('succeeded', t('collections.headings.succeeded'));
    await pressButton(page, t('collections.viewOrder'));
    await captureAfterText('order', t('collections.collect'));
    await pressButton(page, t('common.back'));

    await pressButton(page, t('common.done'));
    await captureAfterText('list', t('collections.outcomes.succeeded'));
    await getText(page, t('collections.stateHints.ready_bank')).click();
    await captureAfterText('bank-link', 'Chen Wei');
  },
);
