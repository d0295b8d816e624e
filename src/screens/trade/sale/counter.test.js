import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import {
  createSale,
  getBalanceCents,
} from '../../../../server/test/support/trades';
import {
  addSaleLine,
  createStall,
  getTotal,
  listOrders,
  openNewSale,
} from '../../../../test/orderForms';
import {
  fillField,
  pressButton,
  pressKeys,
  renderApp,
  restartApp,
  selectOption,
  selectTab,
} from '../../../../test/renderApp';

async function chooseCustomer() {
  await pressButton('Choose customer');
  await pressButton(/Golden Wok/);
}

/** Starts the app for a stall whose one order is 10 kg at 2.40. */
async function renderStallWithOrder(orderOptions) {
  const { business, services, ...records } = await createStall();
  await createSale(business, {
    ...records,
    qty: '10',
    unitPriceCents: 240,
    ...orderOptions,
  });
  await renderApp(services);
  return business;
}

async function selectOrderAction(label, listName = 'Sales') {
  await selectTab('Trade');
  await selectTab(listName);
  await pressButton(/Golden Wok/);
  await pressButton('More actions');
  await pressButton(label);
}

test('hides the weighing fields until weighing is on', async () => {
  await openNewSale();

  await pressButton(/^Tomato/);

  expect(screen.queryByRole('radio', { name: /Gross|Tare|Packs/ })).toBeNull();
});

test('stores the first tare typed for a product', async () => {
  const { business, product } = await openNewSale();
  await pressButton('Sale options');
  await pressButton('Turn on weighing');
  await screen.findByText('Weighing is on');
  await pressButton(/^Tomato/);
  await pressKeys('50');
  await selectOption(/^Packs/);
  await pressKeys('2');
  await selectOption(/^Tare/);
  await pressKeys('1.5');

  await pressButton('Done');

  await waitFor(async () =>
    expect((await business.get(`/products/${product.id}`)).body.tare).toBe(
      '1.500',
    ),
  );
});

test("applies the customer's last price", async () => {
  await renderStallWithOrder();
  await pressButton('New sale');
  await chooseCustomer();
  await pressButton(/^Tomato/);

  await pressButton('They last paid ¥2.40');

  expect(
    screen.getByRole('radio', { name: '¥ per kg: 2.40' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Use ¥2.10', '¥2.10'],
  ['Keep price', '¥21.00'],
])(
  'resolves a misplaced decimal point with "%s"',
  async (label, expectedTotal) => {
    await openNewSale();
    await pressButton(/^Tomato/);
    await pressKeys('1');
    await selectOption(/^¥ per kg/);
    await pressKeys('21');
    await pressButton('Done');

    await pressButton(label);

    expect(screen.getAllByText(expectedTotal)[0]).toBeOnTheScreen();
  },
);

test('resumes one of several held sales after a restart', async () => {
  const { services } = await openNewSale();
  await addSaleLine('5');
  await pressButton('Hold');
  await addSaleLine('7');
  await pressButton('Hold');
  await restartApp(services);
  await pressButton('New sale');

  await pressButton(/^Resume held sale.*¥10.00/);

  expect(getTotal()).toHaveTextContent('¥10.00');
});

test('keeps a held sale when another is saved', async () => {
  await openNewSale();
  await addSaleLine('5');
  await pressButton('Hold');
  await addSaleLine('7');
  await selectOption('Cash');

  await pressButton('Save sale');
  await pressButton('Next sale');

  expect(
    await screen.findByRole('button', { name: /^Resume held sale/ }),
  ).toHaveTextContent(/¥10.00/);
});

test('asks for each consent that the server requires', async () => {
  const { business, counterparty } = await openNewSale();
  await chooseCustomer();
  await addSaleLine('120');
  await business.patch(`/counterparties/${counterparty.id}`, {
    creditLimitCents: 100,
  });

  await pressButton('Save sale');
  await pressButton('Sell anyway');
  await screen.findByText('Over the credit limit');
  await pressButton('Sell anyway');

  await screen.findByText('Record verified');
  expect(await getBalanceCents(business, counterparty.id)).toBe(24000);
});

test('sends a queued sale with consent to exceed the credit limit', async () => {
  const { business, counterparty, services } = await openNewSale();
  await chooseCustomer();
  await addSaleLine('5');
  await act(() => services.network.setConnected(false));
  await pressButton('Save sale');
  await screen.findByText('Pending sync');
  await business.patch(`/counterparties/${counterparty.id}`, {
    creditLimitCents: 100,
  });

  await act(() => services.network.setConnected(true));

  expect(await screen.findByText('Record verified')).toBeOnTheScreen();
});

test('pays a sale from the prepayment', async () => {
  const { business, counterparty, services } = await createStall();
  await business.post('/payments', {
    id: createUuid(),
    counterpartyId: counterparty.id,
    side: 'receivable',
    amountCents: 5000,
    method: 'cash',
  });
  await renderApp(services);
  await pressButton('New sale');
  await chooseCustomer();
  await addSaleLine('5');

  await pressButton('Save sale');

  await screen.findByText('Record verified');
  expect(await listOrders(business)).toMatchObject([{ paidCents: 1000 }]);
});

test('rounds off in one tap', async () => {
  await openNewSale();
  await addSaleLine('8.2');

  await fireEvent.press(
    screen.getByRole('checkbox', { name: 'Round off to ¥15' }),
  );

  expect(getTotal()).toHaveTextContent('¥15.00');
});

test('replaces the round-off with a typed discount', async () => {
  await openNewSale();
  await addSaleLine('8.2');
  await fireEvent.press(
    screen.getByRole('checkbox', { name: 'Round off to ¥10' }),
  );

  await fillField('Discount', '2');

  expect(getTotal()).toHaveTextContent('¥14.40');
});

test("sells again at today's price", async () => {
  await renderStallWithOrder();

  await selectOrderAction('Sell again');

  expect(await screen.findByText('10 kg × ¥2.00')).toBeOnTheScreen();
});

test.each([
  ['sale', 'Sales'],
  ['purchase', 'Purchases'],
])(
  'corrects a %s and carries its payment over',
  async (direction, listName) => {
    const business = await renderStallWithOrder({
      direction,
      payments: [{ method: 'cash', amountCents: 1000 }],
    });
    await selectOrderAction('Correct order', listName);
    await pressButton(/10 kg ×/);
    await pressKeys('8');
    await pressButton('Done');

    await pressButton('Save correction');

    await screen.findByText('Order corrected');
    expect(await listOrders(business)).toMatchObject([
      { totalCents: 1920, paidCents: 1000 },
      { status: 'cancelled' },
    ]);
  },
);
