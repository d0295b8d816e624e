import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPurchase } from '../../../../server/test/support/purchases';
import {
  createProduct,
  getStock,
} from '../../../../server/test/support/trades';
import { createStall, getTotal, listOrders } from '../../../../test/orderForms';
import {
  fillField,
  pressButton,
  pressKeys,
  renderApp,
  restartApp,
  selectOption,
  selectTab,
} from '../../../../test/renderApp';

async function openReceiveStock({ services }, sourceName = /Golden Wok/) {
  await renderApp(services);
  await selectTab('Trade');
  await selectTab('Purchases');
  await pressButton('Receive stock');
  await pressButton('Choose supplier');
  await pressButton(sourceName);
}

/** Adds 5 units at a cost of 3.00. */
async function addLine(productName, origin = '') {
  await pressButton(productName);
  await fillField('Origin', origin);
  await pressKeys('5');
  await pressButton('Next');
  await pressKeys('3');
  await pressButton('Done');
}

async function savePurchase() {
  await pressButton('Save purchase');
  await screen.findByText('Record verified');
}

test('saves a purchase that is paid by bank', async () => {
  const stall = await createStall();
  await openReceiveStock(stall);
  await addLine(/^Tomato/);

  await selectOption('Bank');
  await savePurchase();

  expect(await listOrders(stall.business)).toMatchObject([
    { direction: 'purchase', totalCents: 1500, status: 'paid' },
  ]);
});

test("shows a line's origin on the saved purchase", async () => {
  await openReceiveStock(await createStall());

  await addLine(/^Tomato/, ' Shouguang ');
  await savePurchase();

  expect(screen.getByText('5 kg × ¥3.00 · Shouguang')).toBeOnTheScreen();
});

test('receives several products as own stock, without an order', async () => {
  const stall = await createStall();
  const carrot = await createProduct(stall.business, { name: 'Carrot' });
  await openReceiveStock(stall, /^Own harvest/);
  await addLine(/^Tomato/);
  await addLine(/^Carrot/);

  await pressButton('Add to stock');

  await screen.findByText('2 lots added to stock');
  expect(await getStock(stall.business, carrot.id)).toEqual({
    onHand: '5.000',
    valueCents: 1500,
  });
  expect(await listOrders(stall.business)).toEqual([]);
});

test.each([
  ['distributor', '5.000'],
  ['buyer', '0.000'],
])(
  "a %s's purchase of an off-inventory product leaves %s on hand",
  async (role, expectedOnHand) => {
    const stall = await createStall({ role });
    const { id } = await createProduct(stall.business, {
      name: 'Leek',
      offInventory: true,
    });
    await openReceiveStock(stall);
    await addLine(/^Leek/);

    await savePurchase();

    expect((await getStock(stall.business, id)).onHand).toBe(expectedOnHand);
  },
);

test('opens the keypad of the product that it was opened from', async () => {
  await renderApp((await createStall()).services);
  await selectTab('Stock');
  await pressButton(/^Tomato/);

  await pressButton('Receive stock');

  expect(
    await screen.findByRole('radio', { name: 'Cost, ¥ per kg: 0' }),
  ).toBeOnTheScreen();
});

test('backdates own stock', async () => {
  const stall = await createStall();
  stall.services.datePicker.openDialog.mockResolvedValue('2020-03-01');
  await openReceiveStock(stall, /^Own harvest/);
  await addLine(/^Tomato/);

  await pressButton('Date: Today');
  await screen.findByText('1 Mar 2020');
  await pressButton('Add to stock');

  await screen.findByText('1 lot added to stock');
  const { body } = await stall.business.get(`/products/${stall.product.id}`);
  expect(body.oldestLotDate).toBe('2020-03-01');
});

test('keeps the form when there is no connection', async () => {
  const stall = await createStall();
  await openReceiveStock(stall);
  await addLine(/^Tomato/);
  stall.services.network.setConnected(false);

  await pressButton('Save purchase');

  await screen.findByText(/^This needs a connection/);
  expect(getTotal()).toHaveTextContent('¥15.00');
});

test('attaches a certificate to a purchase', async () => {
  await openReceiveStock(await createStall());
  await addLine(/^Tomato/);
  await pressButton(/^Certificates/);
  const [addButton] = await screen.findAllByRole('button', {
    name: 'Add photo',
  });
  await fireEvent.press(addButton);
  await pressButton('Choose from library');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Quality certificate' });

  await savePurchase();

  expect(await screen.findByText('Origin and certificates')).toBeOnTheScreen();
});

test.each([
  ['buyer', 'New purchase'],
  ['supplier', 'Add harvest'],
])("is titled like a %s's shortcut, %s", async (role, name) => {
  await renderApp((await createStall({ role })).services);

  await pressButton(name);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

describe('opened from a supplier', () => {
  async function openFromSupplier() {
    await selectTab('Me');
    await pressButton('Customers and suppliers');
    await pressButton(/Golden Wok/);
    await pressButton('Receive stock');
  }

  async function restartAfterAddingLine() {
    const { business, services, product, counterparty } = await createStall();
    await createPurchase(business, { product, counterparty });
    await renderApp(services);
    await openFromSupplier();
    await addLine(/^Tomato/);
    await restartApp(services);
  }

  test('restores the lines after a restart', async () => {
    await restartAfterAddingLine();

    await pressButton('Receive stock');

    await screen.findByText('Your unsaved entries are back.');
    expect(getTotal()).toHaveTextContent('¥15.00');
  });

  test('holds the stored draft instead of replacing it', async () => {
    await restartAfterAddingLine();
    await openFromSupplier();

    await pressButton('Resume unsaved entries: Golden Wok, ¥15.00');

    await waitFor(() => expect(getTotal()).toHaveTextContent('¥15.00'));
  });
});
