import { DAY_MS } from '@dawnstall/domain/dates';
import { screen } from '@testing-library/react-native';
import { createFinanceEntry } from '../../../server/test/support/finance';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { createInvitation } from '../../../server/test/support/members';
import { createPurchase } from '../../../server/test/support/purchases';
import { createLoss } from '../../../server/test/support/stock';
import {
  createLot,
  createProduct,
  createSale,
  createStockedProduct,
} from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import {
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

function getPastInstant(ageDays) {
  return new Date(Date.now() - ageDays * DAY_MS).toISOString();
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

test("a second press on a bar lists only that day's sales", async () => {
  const business = await createHttpBusiness();
  const pastSale = await createSale(business, {
    unitPriceCents: 4321,
    occurredAt: getPastInstant(3),
  });
  const todaySale = await createSale(business);
  await renderApp(createFakeServices(business));

  await pressButton(/: ¥43\.21/);
  await pressButton(/: ¥43\.21/);

  await findButton(/^Status/);
  expect(
    await screen.findByText(new RegExp(pastSale.number)),
  ).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(todaySale.number))).toBeNull();
});

test("the expense chart's total opens its entries", async () => {
  const business = await createHttpBusiness();
  await createFinanceEntry(business, { note: 'Truck from Shouguang' });
  await renderApp(createFakeServices(business));

  await selectTab('Expenses');
  await pressButton(/^Total.*¥100\.00/);

  expect(await screen.findByText(/Truck from Shouguang/)).toBeOnTheScreen();
});

test("the loss figure opens the losses of the chart's period", async () => {
  const business = await createHttpBusiness();
  await createLoss(business, await createStockedProduct(business), {
    occurredAt: getPastInstant(10),
  });
  await renderApp(createFakeServices(business));

  await selectOption('30 d');
  await pressButton(/^Loss, 30 days.*¥5/);

  expect(await findButton(/^Tomato.*Spoilage/)).toBeOnTheScreen();
});

test('the payable opens the suppliers who are owed', async () => {
  const business = await createHttpBusiness();
  await createPurchase(business);
  await renderApp(createFakeServices(business));

  await pressButton(/^Payable/);

  expect(await screen.findByText('1 supplier')).toBeOnTheScreen();
});

test("leads with today's purchases for a buyer", async () => {
  const business = await createHttpBusiness({ role: 'buyer' });
  await createPurchase(business, { unitPriceCents: 8800 });

  await renderApp(createFakeServices(business));

  expect(await findButton(/^Today's purchases/)).toHaveTextContent(/¥88\.00/);
});

test('offers a clerk the expense form instead of totals and charts', async () => {
  const business = await createHttpBusiness();
  await createSale(business);

  await renderApp(
    createFakeServices(await createHttpMember(business, 'clerk')),
  );

  expect(await findButton(/^Record expense/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Receivable|Payable|Expenses)$/)).toBeNull();
});

test('lists a long-unpaid customer with the balance', async () => {
  const business = await createHttpBusiness();
  await createSale(business, { occurredAt: getPastInstant(32) });

  await renderApp(createFakeServices(business));

  expect(await findButton(/2 days overdue/)).toHaveTextContent(
    /^Golden Wok.*¥2\.00$/,
  );
});

test('an oversold item opens its product', async () => {
  const business = await createHttpBusiness();
  await createSale(business, {
    product: await createProduct(business),
    qty: '12',
    allowNegativeStock: true,
  });
  await renderApp(createFakeServices(business));

  await pressButton(/Oversold by 12\skg/);

  expect(
    await screen.findByText(/More was sold than received/),
  ).toBeOnTheScreen();
});

test('combines the ageing products beyond the first two in one row', async () => {
  const business = await createHttpBusiness();
  for (const name of ['Leek', 'Celery', 'Spinach', 'Lettuce', 'Chives']) {
    await createLot(business, await createProduct(business, { name }), {
      occurredAt: getPastInstant(5),
    });
  }

  await renderApp(createFakeServices(business));

  expect(await findButton('3 more products to sell first')).toBeOnTheScreen();
});

test('an invitation opens where it can be accepted', async () => {
  const business = await createHttpBusiness();
  await createInvitation(await createHttpBusiness({ name: 'Hillside Farm' }), {
    phone: business.user.phone,
  });
  await renderApp(createFakeServices(business));

  await pressButton(/^Hillside Farm/);

  expect(await findButton('Decline')).toBeOnTheScreen();
});

test('marks only the purchase in Recent trades', async () => {
  const business = await createHttpBusiness();
  const sale = await createSale(business);
  const purchase = await createPurchase(business);
  await renderApp(createFakeServices(business));

  await selectTab('Recent trades');

  expect(await findButton(new RegExp(purchase.number))).toHaveTextContent(
    /^Purchase/,
  );
  expect(await findButton(new RegExp(sale.number))).not.toHaveTextContent(
    /Purchase/,
  );
});

test("puts a buyer's activity above the charts", async () => {
  const business = await createHttpBusiness({ role: 'buyer' });
  await createPurchase(business);

  await renderApp(createFakeServices(business));

  const [firstTab] = await screen.findAllByRole('tab', {
    name: /^(To do|Expenses)$/,
  });
  expect(firstTab).toHaveTextContent('To do');
});

test("opens a clerk's takings from Home", async () => {
  const business = await createHttpBusiness();
  await createSale(business);
  await renderApp(
    createFakeServices(await createHttpMember(business, 'clerk')),
  );

  await pressButton(/^Day close/);

  expect(await findButton('Previous day')).toBeOnTheScreen();
});

test('offers a new supplier its entry appointments', async () => {
  await renderApp(
    createFakeServices(await createHttpBusiness({ role: 'supplier' })),
  );

  expect(await findButton(/^Entry appointments/)).toBeOnTheScreen();
});
