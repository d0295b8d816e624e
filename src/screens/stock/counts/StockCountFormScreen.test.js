import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../../server/test/support/http-businesses';
import {
  createSale,
  createStockedProduct,
} from '../../../../server/test/support/trades';
import { pressButton, pressKeys } from '../../../../test/renderApp';
import { openStockTab } from '../../../../test/stock';

/** Skips Carrot and counts 95 of the 100 kg of Tomato. */
async function fillStockCount() {
  const business = await createHttpBusiness();
  await createStockedProduct(business, { name: 'Carrot' });
  const product = await createStockedProduct(business);
  await openStockTab(business);
  await pressButton('Counts and losses');
  await pressButton('Count stock');
  await screen.findByText('0 of 2 counted');
  await pressButton(/^Carrot/);
  await pressButton('Next');
  await pressKeys('95');
  await pressButton('Done');
  return { business, product };
}

async function saveStockCount() {
  await pressButton('Save count');
  await pressButton('Adjust stock');
}

test('adjusts the counted products and leaves the skipped ones', async () => {
  const { business } = await fillStockCount();

  await saveStockCount();

  await screen.findByText('Net value');
  expect((await business.get('/products')).body.items).toMatchObject([
    { onHand: '100.000' },
    { onHand: '95.000' },
  ]);
});

test('asks for a recount of a product that was sold during the count', async () => {
  const { business, product } = await fillStockCount();
  await createSale(business, { product, qty: '30' });

  await saveStockCount();

  expect(await screen.findByText('Count again')).toBeOnTheScreen();
});

test('does not carry an outdated count into the recount', async () => {
  const { business, product } = await fillStockCount();
  await createSale(business, { product, qty: '30' });
  await saveStockCount();

  await pressButton(/Count again/);

  expect(await screen.findByText('Leave empty to skip')).toBeOnTheScreen();
});
