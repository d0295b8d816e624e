import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createPurchase } from '../../../../server/test/support/purchases';
import {
  createCounterparty,
  createSale,
} from '../../../../server/test/support/trades';
import { createStall } from '../../../../test/orderForms';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../../test/renderApp';

const PAST_INSTANT = '2020-03-01T04:00:00Z';

/** Lists today's unpaid sale to Golden Wok, an old paid sale to Lotus Hotpot, and a purchase. */
async function openTradeList() {
  const { business, product, counterparty, services } = await createStall();
  const unpaidSale = await createSale(business, { product, counterparty });
  const paidSale = await createSale(business, {
    product,
    counterparty: await createCounterparty(business, { name: 'Lotus Hotpot' }),
    payments: [{ amountCents: 200, method: 'cash' }],
    occurredAt: PAST_INSTANT,
  });
  const purchase = await createPurchase(business, { product, counterparty });
  await renderApp(services);
  await selectTab('Trade');
  await expectListedOrders(unpaidSale, paidSale);
  return { unpaidSale, paidSale, purchase };
}

function expectListedOrders(...orders) {
  return waitFor(() => {
    const numbers = screen
      .queryAllByText(/^[SP]\d{6}-/)
      .map(caption => caption.props.children.split(' ')[0]);
    expect(numbers).toEqual(orders.map(order => order.number));
  });
}

async function searchOrders(text) {
  await pressButton('Search');
  await fillField('Search number, name or product', text);
}

function findScrollView(element) {
  return element.type === 'RCTScrollView'
    ? element
    : findScrollView(element.parent);
}

test('lists purchases on their own tab', async () => {
  const { purchase } = await openTradeList();

  await selectTab('Purchases');

  await expectListedOrders(purchase);
});

test('filters by status', async () => {
  const { paidSale } = await openTradeList();

  await pressButton('Status');
  await selectOption('Paid');

  await expectListedOrders(paidSale);
});

test('filters by customer', async () => {
  const { unpaidSale } = await openTradeList();

  await pressButton('Customer');
  await pressButton(/Golden Wok/);

  await expectListedOrders(unpaidSale);
});

test('filters by date', async () => {
  const { unpaidSale } = await openTradeList();

  await pressButton('Date');
  await selectOption('Last 7 days');

  await expectListedOrders(unpaidSale);
});

test("finds an order by part of its customer's name", async () => {
  const { paidSale } = await openTradeList();

  await searchOrders('lotus');

  await expectListedOrders(paidSale);
});

test('clears a search that found nothing', async () => {
  const { unpaidSale, paidSale } = await openTradeList();
  await searchOrders('durian');

  await pressButton('Clear filters');

  await expectListedOrders(unpaidSale, paidSale);
});

test('loads the next page at the end of the list', async () => {
  const { business, services, ...saleOptions } = await createStall();
  const oldestSale = await createSale(business, {
    ...saleOptions,
    occurredAt: PAST_INSTANT,
  });
  await Promise.all(range(50).map(() => createSale(business, saleOptions)));
  await renderApp(services);
  await selectTab('Trade');
  await screen.findByText(/50 orders/);

  await fireEvent.scroll(findScrollView(screen.getByText(/50 orders/)), {
    nativeEvent: {
      contentOffset: { x: 0, y: 4800 },
      contentSize: { width: 400, height: 5100 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(
    await screen.findByText(new RegExp(oldestSale.number)),
  ).toBeOnTheScreen();
});
