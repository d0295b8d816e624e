import { DAY_MS } from '@dawnstall/domain/dates';
import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createLoss } from '../../../server/test/support/stock';
import {
  createLot,
  createProduct,
  createSale,
  createStockedProduct,
  getStock,
} from '../../../server/test/support/trades';
import { createReadOnlyManager } from '../../../test/createReadOnlyManager';
import { fillField, pressButton, selectOption } from '../../../test/renderApp';
import { openStockTab } from '../../../test/stock';

async function openCatalogue() {
  const business = await createHttpBusiness();
  await createProduct(business, { name: '小白菜', category: 'leafy_greens' });
  await createProduct(business, { name: 'Orange', category: 'fruit' });
  await openStockTab(business);
  await screen.findByText('Orange');
}

test('searches products by pinyin', async () => {
  await openCatalogue();
  await pressButton('Search');

  await fillField('Search name or pinyin', 'xiaobai');

  expect(screen.getByText('小白菜')).toBeOnTheScreen();
  expect(screen.queryByText('Orange')).toBeNull();
});

test('filters products by category', async () => {
  await openCatalogue();

  await selectOption('Fruit');

  expect(screen.getByText('Orange')).toBeOnTheScreen();
  expect(screen.queryByText('小白菜')).toBeNull();
});

test("flags stock as ageing by its category's limit", async () => {
  const business = await createHttpBusiness();
  const occurredAt = new Date(Date.now() - 4 * DAY_MS).toISOString();
  for (const [name, category] of [
    ['Lettuce', 'leafy_greens'],
    ['Potato', 'roots'],
  ]) {
    await createLot(
      business,
      await createProduct(business, { name, category }),
      { occurredAt },
    );
  }

  await openStockTab(business);

  expect(
    await screen.findByRole('button', { name: /4 days old: sell first/ }),
  ).toHaveTextContent(/^Lettuce/);
});

test('shows the lost share of the cost that left stock', async () => {
  const business = await createHttpBusiness();
  const product = await createStockedProduct(business);
  await createSale(business, { product, qty: '39' });
  await createLoss(business, product, { qty: '1' });

  await openStockTab(business);

  expect(await screen.findByText('2.5%')).toBeOnTheScreen();
});

test('voids a lot that its movement opens', async () => {
  const business = await createHttpBusiness();
  const product = await createStockedProduct(business);
  await openStockTab(business);
  await pressButton(/^Tomato/);
  await pressButton(/^Received/);

  await pressButton('Void lot');
  await pressButton('Void');

  await screen.findByText(/^Voided on/);
  expect(await getStock(business, product.id)).toEqual({
    onHand: '0.000',
    valueCents: 0,
  });
});

test('shows no profit for a voided lot', async () => {
  const business = await createHttpBusiness();
  await createStockedProduct(business);
  await openStockTab(business);
  await pressButton(/^Tomato/);
  await pressButton(/^Received/);
  await screen.findByText('Profit so far');

  await pressButton('Void lot');
  await pressButton('Void');

  await screen.findByText(/^Voided on/);
  expect(screen.queryByText('Profit so far')).not.toBeOnTheScreen();
});

test('offers a read-only member no form', async () => {
  const business = await createHttpBusiness();
  await createStockedProduct(business);

  await openStockTab(await createReadOnlyManager(business));

  await screen.findByText('Tomato');
  expect(
    screen.queryAllByRole('button', {
      name: /Add product|Record loss|Receive stock/,
    }),
  ).toEqual([]);
});
