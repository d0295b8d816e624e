import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../../server/test/support/http-businesses';
import {
  createStockedProduct,
  getStock,
} from '../../../../server/test/support/trades';
import { createFakeServices } from '../../../../test/fakeServices';
import {
  pressButton,
  pressKeys,
  renderApp,
  selectOption,
} from '../../../../test/renderApp';

async function openNewSale(productOptions) {
  const business = await createHttpBusiness();
  const product = await createStockedProduct(business, {
    name: 'Tomato',
    ...productOptions,
  });
  await renderApp(createFakeServices(business));
  await pressButton('New sale');
  return { business, product };
}

async function addLine(qty) {
  await pressButton(/^Tomato/);
  await pressKeys(qty);
  await pressButton('Done');
}

test('rounds each line before adding up the total', async () => {
  await openNewSale({ defaultPriceCents: 100 });

  await addLine('0.335');
  await addLine('0.335');
  await addLine('0.335');

  expect(screen.getByRole('status')).toHaveTextContent('¥1.02');
});

test('sells beyond the stock once the user consents', async () => {
  const { business, product } = await openNewSale({ qty: '100' });
  await addLine('60');
  await addLine('60');
  await selectOption('Cash');

  await pressButton('Save sale');
  await pressButton('Sell anyway');

  await screen.findByText('Record verified');
  expect(await getStock(business, product.id)).toMatchObject({
    onHand: '-20.000',
  });
});
