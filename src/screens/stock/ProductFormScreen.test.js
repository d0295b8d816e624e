import { fireEvent, screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import {
  createProduct,
  createStockedProduct,
} from '../../../server/test/support/trades';
import { fillField, pressButton, selectOption } from '../../../test/renderApp';
import { openStockTab } from '../../../test/stock';

async function listProducts(business) {
  return (await business.get('/products')).body.items;
}

async function openProductForm(createRecord = createProduct) {
  const business = await createHttpBusiness();
  await createRecord(business);
  await openStockTab(business);
  await pressButton(/^Tomato/);
  await pressButton('Edit product');
  return business;
}

async function deleteProduct() {
  await pressButton('Delete');
  await screen.findByText('Delete Tomato?');
  await fireEvent.press(screen.getByText('Delete'));
}

test('adds a product', async () => {
  const business = await createHttpBusiness();
  await openStockTab(business);
  await pressButton('Add your own product');
  await fillField('Name', 'Orange');
  await selectOption('box');
  await fillField('Price', '58');
  await selectOption('Fruit');

  await pressButton('Save');

  await screen.findByText('¥58.00/box');
  expect(await listProducts(business)).toMatchObject([
    { name: 'Orange', unit: 'box', defaultPriceCents: 5800, category: 'fruit' },
  ]);
});

test('shows an edit on the product detail', async () => {
  await openProductForm();
  await fillField('Price', '3.1');

  await pressButton('Save');

  expect(await screen.findByText('¥3.10/kg')).toBeOnTheScreen();
});

test('archives a product', async () => {
  const business = await openProductForm();
  await fireEvent(
    await screen.findByLabelText('Archived'),
    'valueChange',
    true,
  );

  await pressButton('Save');

  await screen.findByText('Tomato saved');
  expect(await listProducts(business)).toMatchObject([{ archived: true }]);
});

test('returns to the stock list after deleting a product', async () => {
  await openProductForm();

  await deleteProduct();

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('archives a product that has records instead of deleting it', async () => {
  await openProductForm(createStockedProduct);

  await deleteProduct();

  expect(
    await screen.findByText('Tomato has records, so it was archived'),
  ).toBeOnTheScreen();
});
