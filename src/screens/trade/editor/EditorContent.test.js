import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createHttpBusiness } from '../../../../server/test/support/http-businesses';
import {
  buildLine,
  createCrateType,
  createProduct,
} from '../../../../server/test/support/trades';
import {
  createFakeServices,
  simulateFullStorage,
} from '../../../../test/fakeServices';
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
} from '../../../../test/renderApp';
import { createDraftStorage } from '../../../store/orderDrafts';
import { createEmptyDraft } from './orderDraft';

async function restartIntoNewSale(services) {
  await restartApp(services);
  await pressButton('New sale');
  await screen.findByText('Add off-inventory product');
}

test('restores a half-typed sale after a restart', async () => {
  const { services } = await openNewSale();
  await addSaleLine('5');
  await fillField('Discount', '1');

  await restartIntoNewSale(services);

  expect(getTotal()).toHaveTextContent('¥9.00');
});

test('empties a restored sale on Start over', async () => {
  const { services } = await openNewSale();
  await addSaleLine('5');
  await restartIntoNewSale(services);

  await pressButton('Start over');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing added yet')).toBeOnTheScreen();
});

test('does not restore a discarded sale', async () => {
  const { services } = await openNewSale();
  await addSaleLine('5');
  await pressButton('Back');
  await pressButton('Discard');

  await restartIntoNewSale(services);

  expect(getTotal()).toHaveTextContent('¥0.00');
});

test('does not restore a saved sale', async () => {
  const { services } = await openNewSale();
  await addSaleLine('5');
  await selectOption('Cash');
  await pressButton('Save sale');
  await screen.findByText('Record verified');

  await restartIntoNewSale(services);

  expect(getTotal()).toHaveTextContent('¥0.00');
});

test.each(['Save sale', 'Hold'])(
  'keeps the sale open when %s fails on a full device',
  async buttonName => {
    const { services } = await openNewSale();
    await addSaleLine('5');
    await selectOption('Cash');
    simulateFullStorage(services);

    await pressButton(buttonName);

    expect(await screen.findByText(/Free some storage/)).toBeOnTheScreen();
    expect(
      screen.getByRole('status', { includeHiddenElements: true }),
    ).toHaveTextContent('¥10.00');
  },
);

describe('after a double tap', () => {
  async function pressButtonTwice(name) {
    const [button] = await screen.findAllByRole('button', { name });
    await fireEvent.press(button);
    await fireEvent.press(button);
  }

  test.each([
    ['tile', /^Tomato/],
    ['line', /5 kg × ¥2.00/],
  ])('a %s has opened one keypad', async (_control, name) => {
    await openNewSale();
    await addSaleLine('5');
    await pressButtonTwice(name);

    await pressKeys('6');
    await pressButton('Done');

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test('closing the second deposit keypad keeps the deposit that the first confirmed', async () => {
    const { business, services } = await createStall();
    await createCrateType(business, { depositCents: 2000 });
    await renderApp(services);
    await pressButton('New sale');
    await addSaleLine('5');
    await pressButtonTwice('Add crate deposit');
    await pressKeys('3');
    await pressButton('Done');

    await pressButton('Close');

    expect(getTotal()).toHaveTextContent('¥70.00');
  });
});

test('refuses a line beyond the 200th', async () => {
  const { services, product } = await createStall();
  await renderApp(services);
  await screen.findAllByRole('tab');
  const line = { ...buildLine(product), productName: 'Line', lineCents: 200 };
  await createDraftStorage('sale').writeDrafts({
    ...createEmptyDraft(),
    lines: range(200).map(id => ({ ...line, id })),
  });
  await pressButton('New sale');

  await fireEvent.press(await screen.findByText('Tomato'));

  expect(await screen.findByText('This order is full')).toBeOnTheScreen();
});

test('keeps a filled search field when the last product is deleted', async () => {
  const business = await createHttpBusiness();
  const product = await createProduct(business, { name: 'Tomato' });
  await renderApp(createFakeServices(business));
  await pressButton('New sale');
  await fillField('Search name or pinyin', 'tom');

  await business.delete(`/products/${product.id}`);

  await screen.findByText(/^No product matches/);
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('sells offline on a phone that has never fetched the catalogue', async () => {
  const { business, services } = await createStall();
  services.network.setConnected(false);
  await renderApp(services);
  await pressButton('New sale');
  await pressButton('Add off-inventory product');
  await fillField('Name', 'Bok choy');
  await fillField('Price', '4.50');
  await pressButton('Add');
  await pressKeys('2');
  await pressButton('Done');
  await pressButton('Choose customer');
  await pressButton('Add customer');
  await fillField('Name', 'Auntie Zhao');
  await pressButton('Add');
  await screen.findByRole('button', { name: 'Auntie Zhao' });
  await pressButton('Save sale');
  await screen.findByText('Pending sync');

  services.network.setConnected(true);

  await screen.findByText('Record verified');
  expect(await listOrders(business)).toMatchObject([
    { totalCents: 900, counterparty: { name: 'Auntie Zhao' } },
  ]);
});
