import { act, screen } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../../server/test/support/http-businesses';
import {
  createProductWithLots,
  listLosses,
} from '../../../../server/test/support/stock';
import { createSale } from '../../../../server/test/support/trades';
import { simulateFullStorage } from '../../../../test/fakeServices';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../../test/renderApp';
import { openStockTab } from '../../../../test/stock';

/** Tomato has 10 kg at 10.00, then 10 kg at 20.00. */
async function fillLossForm(qty, permission) {
  const business = await createHttpBusiness();
  const records = await createProductWithLots(business);
  const services = await openStockTab(
    permission ? await createHttpMember(business, permission) : business,
  );
  await pressButton(/^Tomato/);
  await screen.findByText('Lots, oldest first');
  await screen.findByText('History');
  await pressButton('Record loss');
  await fillField('Quantity lost', qty);
  return { business, services, ...records };
}

test('shows the value of a loss before it is saved', async () => {
  await fillLossForm('5');

  expect(await screen.findByText('¥75.00')).toBeOnTheScreen();
});

test('offers a clerk neither the value nor the date', async () => {
  await fillLossForm('5', 'clerk');

  expect(screen.queryByText(/¥|^Date$/)).toBeNull();
});

test('shows a field error for a loss above the stock', async () => {
  await fillLossForm('21');

  await pressButton('Save loss');

  expect(
    await screen.findByText('The loss is more than the stock on hand.'),
  ).toBeOnTheScreen();
});

test('keeps the form on a full device', async () => {
  const { services } = await fillLossForm('5');
  simulateFullStorage(services);

  await pressButton('Save loss');

  expect(await screen.findByText(/Free some storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
});

test('reports beside the button that a field is invalid', async () => {
  await fillLossForm('');

  await pressButton('Save loss');

  expect(await screen.findByText('1 field needs correcting')).toBeOnTheScreen();
});

test('marks a loss history that has only queued losses as incomplete', async () => {
  const { services } = await fillLossForm('5');
  await act(() => services.network.setConnected(false));
  await pressButton('Save loss');
  await screen.findByText('History');
  await pressButton('Back');

  await pressButton(/^Loss rate/);

  expect(
    await screen.findByText(/^Only records waiting to sync/),
  ).toBeOnTheScreen();
});

test('saves the chosen reason, stage, lot and date', async () => {
  const { business, services, lots } = await fillLossForm('5');
  services.datePicker.openDialog.mockResolvedValue('2025-03-01');
  await selectOption('Damage');
  await selectOption('Transport');
  await pressButton('Lot: Oldest first');
  await selectOption(/^2\./);
  await pressButton(/^Date:/);
  await screen.findByText('1 Mar 2025');

  await pressButton('Save loss');

  await screen.findByText('Loss recorded: 5 kg of Tomato');
  expect(await listLosses(business)).toMatchObject([
    {
      reason: 'damage',
      stage: 'transport',
      lotId: lots[1].id,
      businessDate: '2025-03-01',
    },
  ]);
});

test('reduces the stock on the device while a loss is pending', async () => {
  const { services } = await fillLossForm('4');
  await act(() => services.network.setConnected(false));

  await pressButton('Save loss');

  await screen.findByText('Pending sync');
  expect(screen.getByText('16 kg')).toBeOnTheScreen();
  expect(screen.getByText('6 kg')).toBeOnTheScreen();
});

test('fixes a queued loss that the server rejected', async () => {
  const { business, services, product } = await fillLossForm('5');
  await act(() => services.network.setConnected(false));
  await pressButton('Save loss');
  await pressButton(/^Loss · Spoilage/);
  await createSale(business, { product, qty: '18' });
  await act(() => services.network.setConnected(true));

  await pressButton('Fix');
  await fillField('Quantity lost', '2');
  await pressButton('Save loss');

  await screen.findByText('Loss recorded: 2 kg of Tomato');
  expect(await listLosses(business)).toMatchObject([{ qty: '2.000' }]);
});
