import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../../server/test/support/http-businesses';
import {
  createCounterparty,
  createSale,
  createStockedProduct,
} from '../../../../server/test/support/trades';
import { openOrderDetail } from '../../../../test/openOrderDetail';
import { addSaleLine } from '../../../../test/orderForms';
import {
  pressButton,
  selectOption,
  selectTab,
} from '../../../../test/renderApp';

async function openSoldLot(permission) {
  const business = await createHttpBusiness();
  const sale = await createSale(business, {
    product: await createStockedProduct(business),
    counterparty: await createCounterparty(business, { phone: '13900001001' }),
    qty: '30',
  });
  const services = await openOrderDetail(
    await createHttpMember(business, permission),
    sale,
  );
  await pressButton(/^Trace the lot/);
  await selectTab('Buyers');
  await screen.findByText('1 buyer');
  return services;
}

test("shares a recall list with each buyer's phone and quantity", async () => {
  const { sharing } = await openSoldLot('manager');

  await pressButton('Share recall list');

  await waitFor(() =>
    expect(sharing.shareText).toHaveBeenCalledWith({
      title: 'Recall list',
      message: expect.stringContaining('1. Golden Wok · 139 0000 1001 · 30 kg'),
    }),
  );
});

test('shows a clerk the buyers without the profit', async () => {
  await openSoldLot('clerk');

  await selectTab('Details');

  expect(screen.queryByText('Profit so far')).not.toBeOnTheScreen();
});

test('counts an offline sale in the remainder and the buyers', async () => {
  const { network } = await openSoldLot('manager');
  await act(() => network.setConnected(false));
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('New sale');
  await addSaleLine('5');
  await selectOption('Cash');
  await pressButton('Save sale');
  await screen.findByText('Pending sync');
  await pressButton('Back');
  await pressButton(/^Golden Wok/);

  await pressButton(/^Trace the lot/);

  expect(await screen.findByText('¥65.00')).toBeOnTheScreen();
  await selectTab('Buyers');
  expect(await screen.findByText('2 buyers')).toBeOnTheScreen();
});
