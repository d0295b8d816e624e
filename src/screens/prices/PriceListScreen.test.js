import { screen } from '@testing-library/react-native';
import { createProduct } from '../../../server/test/support/trades';
import { createStall } from '../../../test/orderForms';
import { pressButton, pressKeys, renderApp } from '../../../test/renderApp';

test('saves the prices typed in one pass through the list', async () => {
  const { business, services } = await createStall();
  await createProduct(business, { name: 'Carrot' });
  await renderApp(services);
  await pressButton('New sale');
  await pressButton('Sale options');
  await pressButton("Today's prices");
  await pressButton(/^Carrot/);
  await pressKeys('1.4');
  await pressButton('Next');
  await pressKeys('2.35');
  await pressButton('Done');

  await pressButton('Save 2 prices');

  await screen.findByText('2 prices updated');
  expect((await business.get('/products')).body.items).toMatchObject([
    { defaultPriceCents: 140 },
    { defaultPriceCents: 235 },
  ]);
});
