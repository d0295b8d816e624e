import { act, screen, waitFor } from '@testing-library/react-native';
import { createProduct } from '../../../server/test/support/trades';
import { createStall } from '../../../test/orderForms';
import { pressButton, pressKeys, renderApp } from '../../../test/renderApp';

async function openPriceList() {
  await pressButton('Sale options');
  await pressButton("Today's prices");
}

test('saves the prices typed in one pass through the list', async () => {
  const { business, services } = await createStall();
  await createProduct(business, { name: 'Carrot' });
  await renderApp(services);
  await pressButton('New sale');
  await openPriceList();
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

async function savePriceOffline() {
  const stall = await createStall();
  await renderApp(stall.services);
  await pressButton('New sale');
  await screen.findByRole('button', { name: /^Tomato/ });
  await act(() => stall.services.network.setConnected(false));
  await openPriceList();
  await pressButton(/^Tomato/);
  await pressKeys('2.6');
  await pressButton('Done');
  await pressButton('Save 1 price');
  await screen.findByText('Saved on this phone');
  return stall;
}

test('shows a price saved offline as pending', async () => {
  await savePriceOffline();

  await openPriceList();

  expect(
    await screen.findByRole('button', { name: /Pending sync/ }),
  ).toHaveTextContent(/¥2\.60/);
});

test('sends a price saved offline when the connection returns', async () => {
  const { business, services } = await savePriceOffline();

  await act(() => services.network.setConnected(true));

  await waitFor(async () =>
    expect((await business.get('/products')).body.items).toMatchObject([
      { defaultPriceCents: 260 },
    ]),
  );
});

test('fixes a rejected price list by dropping its deleted product', async () => {
  const { business, services } = await createStall();
  const carrot = await createProduct(business, { name: 'Carrot' });
  await renderApp(services);
  await pressButton('New sale');
  await openPriceList();
  await pressButton(/^Carrot/);
  await act(() => services.network.setConnected(false));
  await pressKeys('1.4');
  await pressButton('Next');
  await pressKeys('2.6');
  await pressButton('Done');
  await pressButton('Save 2 prices');
  await screen.findByText('Saved on this phone');
  await business.delete(`/products/${carrot.id}`);
  await act(() => services.network.setConnected(true));
  await pressButton('Back');
  await pressButton(/^Prices not synced/);

  await pressButton('Fix');
  await pressButton('Save 1 price');

  expect(await screen.findByText('1 price updated')).toBeOnTheScreen();
});
