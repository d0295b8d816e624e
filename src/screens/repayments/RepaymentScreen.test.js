import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import {
  createDebtor,
  createRepayment,
  listDueCents,
} from '../../../server/test/support/repayments';
import {
  createCounterparty,
  createSale,
  getBalanceCents,
} from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  pressControl,
  pressKeys,
  renderApp,
} from '../../../test/renderApp';

let business;

beforeEach(async () => {
  business = await createHttpBusiness();
});

async function openRepayment(digits = '') {
  await renderApp(createFakeServices(business));
  await pressButton('Repayment');
  await pressButton(/Golden Wok.*Owes you/);
  await pressKeys(digits);
  await pressButton('Next');
}

async function toggleRow(text) {
  await pressControl('checkbox', new RegExp(text));
}

test('pays only the picked order', async () => {
  const debtor = await createDebtor(business);
  await openRepayment();

  await pressButton('Pick orders');
  await toggleRow(debtor.orders[1].number);
  await pressButton('Save');

  await screen.findByText('¥1,045.00 recorded');
  expect(await listDueCents(business, debtor)).toEqual([120000, 86050]);
});

test('uses the prepayment and waives what remains', async () => {
  const debtor = await createDebtor(business);
  await createRepayment(business, debtor, { amountCents: 300000, itemIds: [] });
  await openRepayment('100');

  await toggleRow('Waive the rest');
  await pressButton('Save');

  await screen.findByText('¥100.00 recorded');
  expect(await getBalanceCents(business, debtor.id)).toBe(0);
});

test('reports a repayment to a linked seller', async () => {
  const buyer = await createHttpBusiness({ role: 'buyer' });
  const counterparty = await createCounterparty(business, {
    phone: buyer.profile.user.phone,
  });
  const { id } = await createSale(business, { counterparty });
  await buyer.post(`/orders/${id}/confirm`);
  await renderApp(createFakeServices(buyer));

  await pressButton('Pay supplier');
  await pressButton(/You owe$/);
  await pressButton('Next');
  await pressButton('Report payment');

  expect(
    await screen.findByText('¥2.00 sent to the seller to accept'),
  ).toBeOnTheScreen();
});

test('lists the unpaid walk-in sales instead of taking one repayment for them', async () => {
  const [counterparty] = (await business.get('/counterparties')).body.items;
  await createSale(business, { counterparty });
  await renderApp(createFakeServices(business));

  await pressButton('Repayment');
  await pressButton(/Walk-in customer.*Owes you/);

  expect(
    await screen.findByRole('button', { name: /: Walk-in customer$/ }),
  ).toBeOnTheScreen();
});

test("adds a customer with an old debt from Home's empty state", async () => {
  await renderApp(createFakeServices(business));

  await pressButton(/Bring in old debts/);
  await pressButton('Add customer');
  await fillField('Name', 'Golden Wok');
  await fillField('They owed you', '1200');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Golden Wok.*¥1,200\.00/ }),
  ).toBeOnTheScreen();
});
