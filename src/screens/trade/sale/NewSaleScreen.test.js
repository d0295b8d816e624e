import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { getStock } from '../../../../server/test/support/trades';
import {
  addSaleLine,
  getTotal,
  listOrders,
  openNewSale,
} from '../../../../test/orderForms';
import {
  fillField,
  pressButton,
  pressKeys,
  selectOption,
} from '../../../../test/renderApp';
import { showMessage } from '../../../components/overlays/Dialog';

async function saveSale() {
  await pressButton('Save sale');
  await screen.findByText('Record verified');
}

test('rounds each line before adding up the total', async () => {
  await openNewSale({ defaultPriceCents: 100 });

  await addSaleLine('0.335');
  await addSaleLine('0.335');
  await addSaleLine('0.335');

  expect(getTotal()).toHaveTextContent('¥1.02');
});

test('sells beyond the stock once the user consents', async () => {
  const { business, product } = await openNewSale({ qty: '100' });
  await addSaleLine('60');
  await addSaleLine('60');
  await selectOption('Cash');

  await pressButton('Save sale');
  await pressButton('Sell anyway');

  await screen.findByText('Record verified');
  expect(await getStock(business, product.id)).toMatchObject({
    onHand: '-20.000',
  });
});

test('converts the price when the keypad changes unit', async () => {
  await openNewSale({ defaultPriceCents: 450 });
  await pressButton(/^Tomato/);

  await selectOption('jin');

  expect(
    screen.getByRole('radio', { name: '¥ per jin: 2.25' }),
  ).toBeOnTheScreen();
});

test('asks for a missing quantity', async () => {
  await openNewSale();

  await addSaleLine('');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the quantity.');
});

test('removes a line from its keypad', async () => {
  await openNewSale();
  await addSaleLine('5');

  await pressButton(/5 kg ×/);
  await pressButton('Remove line');

  expect(await screen.findByText('Nothing added yet')).toBeOnTheScreen();
});

test('accepts a discount of the whole subtotal', async () => {
  await openNewSale({ defaultPriceCents: 6422 });
  await addSaleLine('2.25');

  await fillField('Discount', '144.50');

  expect(getTotal()).toHaveTextContent('¥0.00');
});

test('refuses a discount above the subtotal', async () => {
  await openNewSale({ defaultPriceCents: 6422 });
  await addSaleLine('2.25');

  await fillField('Discount', '144.51');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The discount is more than the subtotal.',
  );
});

test('saves a part payment with the sale', async () => {
  const { business } = await openNewSale();
  await pressButton('Choose customer');
  await pressButton(/Golden Wok/);
  await addSaleLine('5');

  await selectOption('Part');
  await pressKeys('4');
  await pressButton('Done');
  await saveSale();

  expect(await listOrders(business)).toMatchObject([
    { paidCents: 400, dueCents: 600 },
  ]);
});

test('sells to the walk-in customer when paid in full', async () => {
  const { business } = await openNewSale();
  await addSaleLine('5');

  await selectOption('WeChat');
  await saveSale();

  expect(await listOrders(business)).toMatchObject([
    { status: 'paid', counterparty: { isWalkIn: true } },
  ]);
});

test('backdates a sale', async () => {
  const { business, services } = await openNewSale();
  services.datePicker.openDialog.mockResolvedValue('2020-03-01');
  await addSaleLine('5');
  await selectOption('Cash');

  await pressButton('Date: Today');
  await screen.findByText('1 Mar 2020');
  await saveSale();

  expect(await listOrders(business)).toMatchObject([{ number: 'S200301-001' }]);
});

test('saves one order for a double tap on Save', async () => {
  const { business } = await openNewSale();
  await addSaleLine('5');
  await selectOption('Cash');
  const saveButton = screen.getByRole('button', { name: 'Save sale' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);

  await screen.findByText('Record verified');
  expect(await listOrders(business)).toHaveLength(1);
});

test('keeps the lines when the user declines to discard them', async () => {
  await openNewSale();
  await addSaleLine('5');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getTotal()).toHaveTextContent('¥10.00');
});

if (Platform.OS === 'android') {
  test('closes the keypad, not the screen, on hardware back', async () => {
    await openNewSale();
    await pressButton(/^Tomato/);
    await screen.findByRole('button', { name: 'Done' });

    await act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
    expect(screen.getByRole('heading', { name: 'New sale' })).toBeOnTheScreen();
  });

  test('closes a dialog and the sheet beneath it on two immediate back presses', async () => {
    await openNewSale();
    await pressButton(/^Tomato/);
    await screen.findByRole('button', { name: 'Done' });
    showMessage({ title: 'Title', message: 'Message' });
    await screen.findByText('Message');

    await act(() => {
      DeviceEventEmitter.emit('hardwareBackPress');
      DeviceEventEmitter.emit('hardwareBackPress');
    });

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
}
