import { DAY_MS } from '../../../server/domain/dates.js';
import {
  createProduct,
  createSale,
} from '../../../server/test/support/trades.js';
import { fillField, getText, selectOption } from '../app.js';

export async function enterOpeningBalance({
  page,
  names,
  t,
  assertText,
  pressButtons,
}) {
  await getText(page, t('repayments.openingTitle')).click();
  await pressButtons('repayments.sides.receivable.addCounterparty');
  await fillField(page, t('counterparties.name'), names.restaurant);
  await fillField(page, t('repayments.sides.receivable.openingAmount'), '1200');
  await pressButtons('common.save');
  await assertText('¥1,200.00');
  await pressButtons('common.back');
}

export async function createCatalogue({
  page,
  names,
  t,
  captureScreen,
  selectRecord,
  assertText,
  pressButtons,
}) {
  await pressButtons('sale.title', 'sale.options');
  await selectRecord(t('sale.turnWeighingOn'));
  await assertText(t('sale.weighingOn'));
  await captureScreen('01-weighing');
  await pressButtons('sale.options', 'crates.title', 'crates.addType');
  await fillField(page, t('crates.typeName'), names.crate);
  await fillField(page, t('crates.deposit'), '20');
  await pressButtons('common.save');
  await assertText(t('crates.tabs.history'));
  await pressButtons('common.back', 'common.back');
  await selectRecord(t('home.addProducts'));
  await selectRecord(t('catalogue.addOwn'));
  await fillField(page, t('products.name'), names.product);
  await selectOption(page, t('formats.units.jin'));
  await fillField(page, t('products.price'), '2.35');
  await fillField(page, t('products.tare'), '3');
  await selectOption(page, `${names.crate} ¥20.00`);
  await captureScreen('02-product');
  await pressButtons('common.add');
  await assertText(t('common.savedRecord', { name: names.product }));
  await page.reload();
}

/** Gives the restaurant two unpaid orders from earlier days. */
export async function createEarlierOrders({ business, names }) {
  const { items } = (await business.get('/counterparties')).body;
  const counterparty = items.find(({ name }) => name === names.restaurant);
  const product = await createProduct(business, {
    name: names.ownProduct,
    offInventory: true,
  });
  for (const [ageDays, unitPriceCents] of [
    [3, 86050],
    [2, 104500],
  ]) {
    const occurredAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
    await createSale(business, {
      counterparty,
      product,
      qty: '1',
      unitPriceCents,
      occurredAt,
    });
  }
}
