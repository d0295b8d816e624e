import { screen, waitFor } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createProduct } from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

async function openCatalogue(business) {
  const services = createFakeServices(business);
  await renderApp(services);
  await pressButton(/^Add your products/);
  await screen.findByText('What do you trade?');
  return services;
}

async function toggleProduct(name) {
  await pressControl('checkbox', name);
}

async function listProducts(business) {
  return (await business.get('/products')).body.items;
}

test('adds the selected products as off-inventory, without a price', async () => {
  const business = await createHttpBusiness();
  await openCatalogue(business);
  await toggleProduct('Apple');
  await toggleProduct('Tomato');

  await pressButton('Add 2 products');

  await screen.findByText('2 products added');
  const products = await listProducts(business);
  const defaults = { offInventory: true, defaultPriceCents: 0 };
  expect(
    products.sort((left, right) => left.name.localeCompare(right.name)),
  ).toMatchObject([
    { name: 'Apple', category: 'fruit', unit: 'box', ...defaults },
    { name: 'Tomato', category: 'vegetables', unit: 'jin', ...defaults },
  ]);
});

test("names a product in the user's language", async () => {
  const business = await createHttpBusiness();
  await renderApp({
    ...createFakeServices(business),
    locale: { getLanguageTag: () => 'zh-CN' },
  });
  await pressButton(/^添加商品/);
  await toggleProduct('土豆');

  await pressButton('添加 1 种商品');

  await waitFor(async () =>
    expect(await listProducts(business)).toMatchObject([{ name: '土豆' }]),
  );
});

test('hides a product that the business has under a synonym', async () => {
  const business = await createHttpBusiness();
  await createProduct(business, { name: '番茄' });

  await openCatalogue(business);

  expect(screen.queryByRole('checkbox', { name: 'Tomato' })).toBeNull();
});

test('syncs a product that was added offline', async () => {
  const business = await createHttpBusiness();
  const { network } = await openCatalogue(business);
  network.setConnected(false);
  await toggleProduct('Garlic');
  await pressButton('Add 1 product');
  await screen.findByText('No trades yet');

  network.setConnected(true);

  await waitFor(async () =>
    expect(await listProducts(business)).toMatchObject([{ name: 'Garlic' }]),
  );
});

test('deselects a product that the user then adds by name', async () => {
  await openCatalogue(await createHttpBusiness());
  await toggleProduct('Tomato');

  await pressButton(/^Add your own product/);
  await fillField('Name', 'Tomato');
  await pressButton('Add');

  expect(
    await screen.findByRole('button', { name: 'Pick products to add' }),
  ).toBeDisabled();
});
