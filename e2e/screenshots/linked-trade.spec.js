import { createHttpBusiness } from '../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../server/test/support/http-linked-trades.js';
import { createPurchase } from '../../server/test/support/purchases.js';
import {
  buildLine,
  cancelOrder,
  createCounterparty,
  createProduct,
  createSale,
  createStockedProduct,
  postPayment,
} from '../../server/test/support/trades.js';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

const NAMES = {
  en: {
    farm: 'Hillside Farm',
    buyer: 'Golden Wok',
    products: ['Tomato', 'Cucumber'],
    reason: 'One bag was 3 jin short',
  },
  'zh-CN': {
    farm: '青山农场',
    buyer: '金锅饭店',
    products: ['西红柿', '黄瓜'],
    reason: '有一袋少了三斤',
  },
};

/** Has a farm send `business` three sales. The business has typed the first one in too. */
async function createIncomingSales(business, names) {
  const farm = await createHttpBusiness({ name: names.farm, role: 'supplier' });
  const counterparty = await createRecipientCounterparty(farm, business);
  const products = await Promise.all(
    names.products.map(name =>
      createStockedProduct(farm, { name, qty: '9000' }),
    ),
  );
  const sales = [];
  for (const qty of ['320', '185.5', '96']) {
    sales.push(
      await createSale(farm, {
        counterparty,
        lines: products.map(product => buildLine(product, { qty })),
      }),
    );
  }
  const purchase = await createPurchase(business, {
    counterparty: await createCounterparty(business, { name: names.farm }),
    product: await createProduct(business, { name: names.products[0] }),
    qty: '640',
  });
  return { farm, sales, purchase };
}

defineTour(
  'recipient',
  async ({ page, business, language, t, captureScreen }) => {
    const { farm, sales, purchase } = await createIncomingSales(
      business,
      NAMES[language],
    );
    const title = t('linkedTrades.actionItems.order_to_confirm', { count: 3 });
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Trade'));
    await selectTab(page, t('orders.directions.purchase'));
    await getText(page, title).waitFor();
    await captureScreen('1-list');
    await getText(page, title).click();
    await captureScreen('2-to-confirm');
    await pressButton(page, new RegExp(sales[0].number));
    await getText(page, t('linkedTrades.dispute')).waitFor();
    await captureScreen('3-incoming');
    await pressButton(page, t('linkedTrades.confirm'));
    await selectOption(page, new RegExp(purchase.number));
    await captureScreen('4-confirmation');
    await pressButton(page, t('linkedTrades.confirmPurchase'));
    await getText(page, t('linkedTrades.report')).waitFor();
    await postPayment(farm, sales[0], { amountCents: 30000 });
    await postPayment(business, sales[0], {
      amountCents: 50000,
      method: 'wechat',
    });
    await getText(page, t('linkedTrades.withdraw')).scrollIntoViewIfNeeded();
    await captureScreen('5-payments');
    await pressButton(page, t('orderDetail.moreActions'));
    await pressButton(page, t('counterparties.detailTitle'));
    await getText(page, t('linkedTrades.withdraw')).waitFor();
    await captureScreen('6-counterparty');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
    await pressButton(page, new RegExp(sales[1].number));
    await business.post(`/orders/${sales[1].id}/confirm`);
    await cancelOrder(farm, sales[1]);
    await getText(page, t('linkedTrades.removeStock')).waitFor();
    await captureScreen('7-cancelled');
    await pressButton(page, t('common.back'));
    await pressButton(page, new RegExp(sales[2].number));
    await pressButton(page, t('orderDetail.moreActions'));
    await pressButton(page, t('linkedTrades.blockSender'));
    await captureScreen('8-block');
  },
);

defineTour('seller', async ({ page, business, language, t, captureScreen }) => {
  const names = NAMES[language];
  const buyer = await createHttpBusiness({ name: names.buyer, role: 'buyer' });
  const saleOptions = {
    counterparty: await createRecipientCounterparty(business, buyer),
    product: await createStockedProduct(business, {
      name: names.products[1],
      qty: '900',
    }),
    qty: '317.5',
  };
  const sale = await createSale(business, saleOptions);
  const disputedSale = await createSale(business, saleOptions);
  await buyer.post(`/orders/${sale.id}/confirm`);
  await postPayment(buyer, sale, { amountCents: 20000, method: 'wechat' });
  await buyer.post(`/orders/${disputedSale.id}/dispute`, {
    reason: names.reason,
  });
  const { farm, sales } = await createIncomingSales(business, names);
  await business.post(`/orders/${sales[0].id}/block-sender`);
  const openNotification = type =>
    getText(
      page,
      t(`linkedTrades.notificationTypes.${type}.title`, { name: names.buyer }),
    ).click();

  await openApp(page, business);
  await pressButton(page, t('notifications.openUnread'));
  await openNotification('order_confirmed');
  await getText(page, t('linkedTrades.accept')).waitFor();
  await captureScreen('1-reported');
  await pressButton(page, t('linkedTrades.reject'));
  await captureScreen('2-reject');
  await pressButton(page.getByRole('dialog'), t('common.close'));
  await pressButton(page, t('common.back'));
  await captureScreen('3-notifications');
  await openNotification('order_disputed');
  await getText(page, t('orders.statuses.disputed')).waitFor();
  await captureScreen('4-disputed');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButton(page, new RegExp(`^${t('counterparties.receivable')}`));
  await pressButton(page, t('orderDetail.moreActions'));
  await pressButton(page, t('linkedTrades.blockedTitle'));
  await getText(page, t('linkedTrades.unblock')).waitFor();
  await captureScreen('5-blocked');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.add'));
  await fillField(page, t('counterparties.phone'), farm.user.phone);
  await getText(page, /\*\*/).waitFor();
  await captureScreen('6-phone-match');
});
