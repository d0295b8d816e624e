import { randomUUID } from 'node:crypto';
import {
  disconnectServer,
  getControl,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { createWeighingStall } from '../support/counter.js';
import { defineTour } from '../support/screenshots.js';

defineTour(
  'counter',
  async ({ page, business, language, t, captureScreen }) => {
    const { products, counterparties } = await createWeighingStall(
      business,
      language,
    );
    await business.patch(`/counterparties/${counterparties[0].id}`, {
      creditLimitCents: 500000,
    });
    const selectRecord = ({ name }) => pressButton(page, new RegExp(name));
    await openApp(page, business);
    await pressButton(page, t('sale.title'));
    await pressButton(page, t('counterparties.walkIn'));
    await selectRecord(counterparties[0]);
    await selectRecord(products[0]);
    await pressButton(page, t('common.next'));
    for (const weight of ['53.2', '52.8', '53.6', '52.5']) {
      await pressKeys(page, weight);
      await pressButton(page, t('sale.addWeighing'));
    }
    await pressKeys(page, '54.4');
    await captureScreen('1-keypad');
    await selectOption(page, /: 2\.35/);
    await pressKeys(page, '235');
    await pressButton(page, t('common.done'));
    await captureScreen('2-decimal-warning');
    await pressButton(page, t('prices.use', { amount: '¥2.35' }));
    await pressButton(page, t('common.done'));
    await getControl(
      page,
      'checkbox',
      t('sale.roundOffTo', { amount: '¥690' }),
    ).click();
    await selectOption(page, t('sale.part'));
    await pressKeys(page, '200');
    await captureScreen('3-split');
    await pressButton(page, t('common.done'));
    await captureScreen('4-filled');
    await pressButton(page, t('sale.save'));
    await getText(page, t('sale.creditLimitTitle')).waitFor();
    await captureScreen('5-credit-limit');
    await pressButton(page, t('common.goBack'));
    await pressButton(page, t('sale.hold'));
    await selectRecord(products[4]);
    await pressKeys(page, '3');
    await pressButton(page, t('common.done'));
    await pressButton(page, t('sale.calculateChange'));
    await pressKeys(page, '200');
    await pressButton(page, t('common.done'));
    await captureScreen('6-held-and-change');
    await selectOption(page, t('sale.toCollect'));
    await pressButton(page, t('sale.save'));
    await getText(page, t('verification.verified')).waitFor();
    await pressButton(page, t('common.back'));
    await selectTab(page, t('common.tabs.Trade'));
    await getText(page, t('sale.toCollectHint')).waitFor();
    await captureScreen('7-to-collect');
  },
);

defineTour('prices', async ({ page, business, language, t, captureScreen }) => {
  await createWeighingStall(business, language);
  await openApp(page, business);
  await pressButton(page, t('sale.title'));
  await pressButton(page, t('sale.options'));
  await captureScreen('1-menu');
  await pressButton(page, t('prices.title'));
  await getText(page, t('prices.hint')).waitFor();
  await getControl(page, 'button', /¥2\.35/).click();
  await pressKeys(page, '2.5');
  await captureScreen('2-keypad');
  await pressButton(page, t('common.done'));
  await captureScreen('3-changed');
  await disconnectServer(page);
  await pressButton(page, t('prices.save', { count: 1 }));
  await pressButton(page, t('sale.options'));
  await pressButton(page, t('prices.title'));
  await getText(page, t('sync.statuses.pending')).waitFor();
  await captureScreen('4-pending');
  await getText(page, t('common.view')).click();
  await getText(page, t('sync.syncNow')).waitFor();
  await captureScreen('5-queued');
});

defineTour(
  'prefilled-sale',
  async ({ page, business, language, t, captureScreen }) => {
    const { orders, products } = await createWeighingStall(business, language);
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Trade'));
    await pressButton(page, new RegExp(orders[0].number));
    await pressButton(page, t('orderDetail.moreActions'));
    await pressButton(page, t('sale.correctionTitle'));
    await getText(page, t('sale.saveCorrection')).waitFor();
    await captureScreen('1-correction');
    await business.post('/payments', {
      id: randomUUID(),
      counterpartyId: orders[0].counterpartyId,
      side: 'receivable',
      method: 'cash',
      amountCents: 1120000,
    });
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Trade'));
    await pressButton(page, new RegExp(orders[0].number));
    await pressButton(page, t('orderDetail.moreActions'));
    await pressButton(page, t('orderDetail.copy'));
    await selectOption(page, t('payments.methods.cash'));
    await captureScreen('2-repeat-with-prepayment');
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Stock'));
    await pressButton(page, new RegExp(products[0].name));
    await pressButton(page, t('products.edit'));
    await getText(page, t('products.crateType')).waitFor();
    await captureScreen('3-product-form');
  },
);
