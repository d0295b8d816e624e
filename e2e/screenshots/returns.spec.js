import {
  createCredit,
  createReplacement,
} from '../../server/test/support/corrections.js';
import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../server/test/support/http-linked-trades.js';
import {
  createCounterparty,
  createCrateType,
  createStockedProduct,
} from '../../server/test/support/trades.js';
import { createWeighedSale } from '../../server/test/support/weighed-sales.js';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

const NAMES = {
  en: {
    product: 'Tomato',
    crate: 'Plastic crate',
    box: 'Foam box',
    customers: ['Golden Wok', 'Riverside Primary School Staff Canteen 2'],
    farm: 'Hillside Farm',
    reason: 'Soft at the bottom',
  },
  'zh-CN': {
    product: '西红柿',
    crate: '塑料筐',
    box: '泡沫箱',
    customers: ['金锅饭店', '滨江实验小学教职工第二食堂采购部'],
    farm: '青山农场',
    reason: '筐底压坏了',
  },
};

/** Returns a function that issues a weighed order to the counterparty in its options. */
async function createOrderFactory(business, names) {
  const [product, crateType] = await Promise.all([
    createStockedProduct(business, {
      name: names.product,
      unit: 'jin',
      qty: '9000',
    }),
    createCrateType(business, { name: names.crate }),
  ]);
  return async ({ name, ...options }) =>
    createWeighedSale(business, {
      product,
      crateType,
      counterparty: name && (await createCounterparty(business, { name })),
      ...options,
    });
}

defineTour(
  'credit-note',
  async ({ page, business, language, t, captureScreen }) => {
    const names = NAMES[language];
    const issueOrder = await createOrderFactory(business, names);
    await issueOrder({
      name: names.customers[0],
      payments: [{ amountCents: 55000, method: 'cash' }],
    });
    await openApp(page, business);
    await pressButton(page, new RegExp(`^${names.customers[0]}`));
    await getText(page, t('payments.record')).waitFor();
    await captureScreen('1-detail');
    await pressButton(page, t('orderDetail.moreActions'));
    await captureScreen('2-menu');
    await pressButton(page, t('creditNotes.title'));
    await captureScreen('3-empty');
    await getText(page, names.product).click();
    await selectOption(page, t('creditNotes.kindChoices.return_as_waste'));
    await pressKeys(page, '502');
    await captureScreen('4-above-limit');
    await pressButton(page, t('common.backspace'));
    await pressKeys(page, '.2');
    await captureScreen('5-return');
    await pressButton(page, t('common.done'));
    await getText(page, names.product).click();
    await selectOption(page, t('creditNotes.kindChoices.allowance'));
    await selectOption(
      page,
      t('creditNotes.bases.unitPrice', { unit: t('formats.units.jin') }),
    );
    await pressKeys(page, '.1');
    await captureScreen('6-allowance');
    await pressButton(page, t('common.done'));
    await getText(page, names.crate).click();
    await pressKeys(page, '1');
    await pressButton(page, t('common.done'));
    await fillField(page, t('creditNotes.note'), names.reason);
    await captureScreen('7-filled');
    await pressButton(page, t('creditNotes.save'));
    await getText(page, t('creditNotes.kinds.crate_return')).waitFor();
    await captureScreen('8-credited');
  },
);

defineTour('crates', async ({ page, business, language, t, captureScreen }) => {
  const names = NAMES[language];
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('crates.title'));
  await getText(page, t('crates.introTitle')).waitFor();
  await captureScreen('1-introduction');
  await pressButton(page, t('crates.addType'));
  await fillField(page, t('crates.typeName'), names.box);
  await fillField(page, t('crates.deposit'), '5');
  await captureScreen('2-type-form');
  const issueOrder = await createOrderFactory(business, names);
  for (const name of names.customers) {
    await issueOrder({ name });
  }
  await issueOrder({ name: names.farm, direction: 'purchase' });
  await pressButton(page, t('common.save'));
  await getText(page, t('crates.supplierCrates')).waitFor();
  await captureScreen('3-balances');
  await pressButton(page, t('crates.return'));
  await pressKeys(page, '2');
  await captureScreen('4-return');
  await pressButton(page, t('common.save'));
  await selectTab(page, t('crates.tabs.types'));
  await getText(page, names.box).waitFor();
  await captureScreen('5-types');
  await selectTab(page, t('crates.tabs.history'));
  await getText(page, names.farm).waitFor();
  await captureScreen('6-history');
  await getText(page, names.customers[0]).click();
  await pressButton(page, t('orderDetail.moreActions'));
  await pressButton(page, t('counterparties.detailTitle'));
  await getText(page, t('crates.return')).scrollIntoViewIfNeeded();
  await captureScreen('7-counterparty');
  await pressButton(page, t('crates.return'));
  await pressButton(page, t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getText(page, t('payments.entries.crate_return')).evaluate(element =>
    element.scrollIntoView({ block: 'center', container: 'nearest' }),
  );
  await captureScreen('8-returned');
});

defineTour(
  'buyer-corrections',
  async ({ page, business, language, t, captureScreen }) => {
    const names = NAMES[language];
    const farm = await createHttpBusiness({
      name: names.farm,
      role: 'supplier',
    });
    const issueOrder = await createOrderFactory(farm, names);
    const sale = await issueOrder({
      counterparty: await createRecipientCounterparty(farm, business),
    });
    await business.post(`/orders/${sale.id}/confirm`);
    const replacement = await createReplacement(farm, sale, {
      line: { unitPriceCents: 215 },
    });
    await openApp(page, business);
    await getText(
      page,
      t('linkedTrades.actionItems.stock_to_remove', { count: 1 }),
    ).click();
    await getText(page, t('orderDetail.replacement')).waitFor();
    await captureScreen('1-original');
    await getText(page, t('orderDetail.replacement')).click();
    await getText(page, t('orderDetail.original')).waitFor();
    await captureScreen('2-replacement');
    await business.post(`/orders/${replacement.id}/confirm`);
    await createCredit(
      farm,
      replacement,
      { qty: '50.2' },
      { note: names.reason },
    );
    await getText(page, t('linkedTrades.removeStock')).waitFor();
    await captureScreen('3-returned');
    await pressButton(page, t('common.back'));
    await captureScreen('4-home');
    await pressButton(page, t('notifications.openUnread'));
    await getText(page, t('common.today')).waitFor();
    await captureScreen('5-notifications');
  },
);
