import {
  buildConsignedLine,
  createCharge,
  createConsignment,
  postConsignmentAction,
  recordConsignedLoss,
  sellConsigned,
} from '../../server/test/support/consignments.js';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../server/test/support/http-businesses.js';
import { createRecipientCounterparty } from '../../server/test/support/http-linked-trades.js';
import {
  createCounterparty,
  createSale,
} from '../../server/test/support/trades.js';
import {
  fillField,
  getText,
  openApp,
  pressDialogButton,
  pressKeys,
  selectTab,
} from '../support/app.js';
import { addPhoto } from '../support/images.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';
import { createDriver } from '../support/trading-night/driver.js';

const LONG_NAMES = {
  en: 'Shandong Evergreen Growers Cooperative',
  'zh-CN': '山东省寿光市常青蔬菜种植专业合作社',
};

async function visitForms(driver) {
  const {
    page,
    t,
    names,
    captureScreen,
    pressButtons,
    selectRecord,
    assertText,
  } = driver;
  await selectTab(page, t('common.tabs.Profile'));
  await pressButtons('consignments.title');
  await assertText(t('consignments.emptyTitles.open'));
  await captureScreen('01-empty');
  await pressButtons('consignments.receive');
  await selectRecord(t('consignments.form.chooseConsignor'));
  await selectRecord(names.consignor);
  await fillField(page, t('market.plate'), '鲁V8K219');
  await fillField(page, t('consignments.form.rate'), '5');
  await captureScreen('02-truck');
  await pressButtons('consignments.form.next', 'consignments.form.addLot');
  await selectRecord(names.product);
  await fillField(page, t('consignments.form.packages'), '200');
  await fillField(page, t('consignments.form.netWeight'), '10000');
  await captureScreen('03-lot');
  await pressButtons('common.done');
  await assertText(t('consignments.form.addLot'));
  await captureScreen('04-goods');
  await pressButtons('consignments.form.next');
  await assertText(t('consignments.form.confirm'));
  await captureScreen('05-summary');
  await pressButtons('consignments.form.confirm', 'consignments.charges.add');
  await fillField(page, t('finance.amount'), '1200');
  await captureScreen('06-charge');
  await addPhoto(page, t);
  await pressButtons('common.save');
  await selectRecord(t('consignments.chargeKinds.freight'));
  await assertText(t('consignments.charges.void'));
  await captureScreen('07-charge-detail');
}

async function createTrade(
  { business, language },
  { products, counterparties },
) {
  const [consignment] = (await business.get('/consignments')).body.items;
  for (const [index, counterparty] of counterparties.entries()) {
    await sellConsigned(business, consignment, {
      counterparty,
      qty: String(1500 + index * 500),
      packageCount: 30 + index * 10,
      unitPriceCents: 235 - index * 10,
    });
  }
  await recordConsignedLoss(business, consignment, {
    qty: '99',
    packageCount: 2,
  });
  await createCharge(business, consignment, {
    kind: 'advance',
    amountCents: 300000,
    method: 'bank',
  });
  await postConsignmentAction(business, consignment, 'share');
  const { lots } = await createConsignment(business, {
    consignor: await createCounterparty(business, {
      name: LONG_NAMES[language],
    }),
    product: products[2],
    lots: products
      .slice(2, 4)
      .map(({ id }) => ({ productId: id, qty: '3000' })),
  });
  await createSale(business, {
    counterparty: counterparties[0],
    lines: [buildConsignedLine(lots[0], { qty: '800' })],
  });
  return consignment;
}

async function visitSale(driver) {
  const {
    page,
    t,
    names,
    captureScreen,
    pressButtons,
    selectRecord,
    assertText,
  } = driver;
  await assertText(t('consignments.sellingCount', { count: 2 }));
  await captureScreen('08-home');
  await pressButtons('sale.title');
  await selectRecord(names.consignor);
  await pressKeys(page, '250');
  await captureScreen('09-keypad');
  await pressButtons('common.done');
  await captureScreen('10-sale');
  await pressButtons('sale.chooseCustomer');
  await selectRecord(names.restaurant);
  await pressButtons('sale.save');
  await assertText(t('verification.verified'));
  await captureScreen('11-order');
  await page.reload();
}

async function openConsignment({ t, selectRecord, assertText }, count) {
  await selectRecord(t('consignments.sellingCount', { count }));
  await selectRecord('8K219');
  await assertText(t('consignments.averagePrice'));
}

async function visitSettlement(driver) {
  const { page, t, captureScreen, pressButtons, selectRecord, assertText } =
    driver;
  await selectRecord(t('consignments.sellingCount', { count: 2 }));
  await assertText(/8K219/);
  await captureScreen('12-list');
  await selectRecord('8K219');
  await assertText(t('consignments.sharing.shared.title'));
  await captureScreen('13-detail');
  await getText(page, t('consignments.arrived')).scrollIntoViewIfNeeded();
  await captureScreen('14-detail-end');
  await selectTab(page, t('consignments.detailTabs.movements'));
  await assertText(t('losses.reasons.spoilage'));
  await captureScreen('15-sales');
  await pressButtons('consignments.commands.close.label');
  await assertText(t('consignments.commands.close.title'));
  await captureScreen('16-close');
  await pressDialogButton(page, t('consignments.commands.close.label'));
  await pressButtons('consignments.settle');
  await assertText(t('consignments.settlement.postHint'));
  await captureScreen('17-preview');
  await pressButtons('consignments.settlement.post');
  await assertText(t('verification.verified'));
  await captureScreen('18-settlement');
  await pressButtons('consignments.settlement.share');
  await assertText(t('statements.sendImage'));
  await captureScreen('19-image');
  await getText(
    page,
    t('consignments.settlement.scanHint'),
  ).scrollIntoViewIfNeeded();
  await captureScreen('20-image-end');
}

async function visitDispute(driver) {
  const { page, t, captureScreen, pressButtons, selectRecord, assertText } =
    driver;
  await assertText(t('consignments.actionItems.settlement_to_confirm'));
  await captureScreen('23-consignor-home');
  await selectRecord(t('consignments.actionItems.settlement_to_confirm'));
  await assertText(t('consignments.settlement.confirmHint'));
  await captureScreen('24-to-confirm');
  await pressButtons('linkedTrades.dispute');
  await fillField(
    page,
    t('linkedTrades.disputeLabel'),
    t('consignments.parts.shrinkage'),
  );
  await pressButtons('linkedTrades.sendDispute');
  await assertText(t('consignments.confirmationStatuses.disputed'));
}

async function visitSupplement(driver) {
  const { page, t, captureScreen, pressButtons, selectRecord, assertText } =
    driver;
  await selectRecord(t('consignments.actionItems.settlement_disputed'));
  await assertText(t('consignments.confirmationStatuses.disputed'));
  await captureScreen('25-disputed');
  await selectRecord('8K219');
  await assertText(t('consignments.statuses.changed'));
  await captureScreen('26-changed');
  await pressButtons('consignments.settleChanges');
  await assertText(t('consignments.settledEarlier'));
  await captureScreen('27-supplement');
  await page.reload();
  await selectTab(page, t('common.tabs.Finance'));
  await assertText(new RegExp(t('consignments.chargeKinds.advance')));
  await captureScreen('28-ledger');
}

defineTour('consignments', async tour => {
  const { page, business, language, captureScreen } = tour;
  const driver = createDriver(tour);
  const stall = await createSampleStall(business, language);
  const consignor = await createHttpBusiness({
    name: driver.names.consignor,
    role: 'supplier',
  });
  await createRecipientCounterparty(business, consignor);
  await openApp(page, business);
  await visitForms(driver);
  const consignment = await createTrade(tour, stall);

  await openApp(page, consignor);
  await openConsignment(driver, 1);
  await captureScreen('21-consignor');

  await openApp(page, business);
  await visitSale(driver);
  await visitSettlement(driver);
  await openApp(page, consignor);
  await visitDispute(driver);
  await sellConsigned(business, consignment, {
    counterparty: stall.counterparties[0],
  });
  await openApp(page, business);
  await visitSupplement(driver);

  // Clears the owner's cached reads, as signing out does.
  await page.evaluate(() => localStorage.clear());
  await openApp(page, await createHttpMember(business, 'clerk'));
  await driver.selectRecord(tour.t('consignments.sellingCount', { count: 1 }));
  await driver.selectRecord('C\\d{6}');
  await driver.assertText(tour.t('consignments.averagePrice'));
  await captureScreen('22-clerk');
});
