import { createHttpMember } from '../../server/test/support/http-businesses.js';
import {
  listOrderDeletions,
  tamperWithDatabase,
  truncateChain,
} from '../../server/test/support/tampering.js';
import { createSale, postPayment } from '../../server/test/support/trades.js';
import { getText, openApp, pressButton, selectTab } from '../support/app.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

defineTour(
  'verification',
  async ({ page, business, language, t, captureScreen, captureAfterText }) => {
    const databaseUrl = process.env.TEST_DATABASE_URL;
    const { orders, products, counterparties } = await createSampleStall(
      business,
      language,
    );
    const clerk = await createHttpMember(business, 'clerk', {
      name: language === 'en' ? 'Xiao Li' : '小李',
    });
    await postPayment(clerk, orders[0], {
      amountCents: 15000,
      method: 'wechat',
    });
    const newestOrder = await createSale(business, {
      product: products[0],
      counterparty: counterparties[0],
    });
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Profile'));
    await pressButton(page, t('verification.verifyAll'));
    await captureAfterText('verified', t('verification.run.titles.verified'));

    const { promise: heldRoute, resolve: holdRoute } = Promise.withResolvers();
    await page.route(/chain\/verification.*cursor/, holdRoute, { times: 1 });
    await pressButton(page, t('verification.run.actions.finished'));
    await captureAfterText('running', '95%');
    await (
      await heldRoute
    ).fulfill({ status: 500, json: { code: 'internal_error' } });
    await captureAfterText('interrupted', t('verification.run.titles.paused'));
    await pressButton(page, t('verification.run.actions.paused'));
    await getText(page, t('verification.run.titles.verified')).waitFor();

    await truncateChain(databaseUrl, newestOrder);
    await tamperWithDatabase(
      databaseUrl,
      ['UPDATE trade_lines SET qty = 12 WHERE id = $1', orders[0].lines[0].id],
      ...listOrderDeletions(orders[5]),
    );
    await pressButton(page, t('verification.run.actions.finished'));
    await captureAfterText(
      'warning',
      t('verification.checkpoint.titles.tail_truncated'),
    );
    await pressButton(page, t('verification.checkpoint.later'));
    await captureAfterText(
      'findings',
      t('verification.run.titles.failed', { count: 3 }),
    );
    await getText(
      page,
      t('verification.checkpoint.acknowledge'),
    ).scrollIntoViewIfNeeded();
    await captureScreen('checkpoint');
    await pressButton(page, new RegExp(orders[0].number));
    await captureAfterText('order', t('verification.altered'));
    await pressButton(page, new RegExp(t('verification.history.title')));
    await captureAfterText('history', t('verification.history.actions.pay'));
  },
);
