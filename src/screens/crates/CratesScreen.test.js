import { screen } from '@testing-library/react-native';
import { getWalkInCounterparty } from '../../../server/test/support/corrections';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { createRecipientCounterparty } from '../../../server/test/support/http-linked-trades';
import {
  buildDeposit,
  createCounterparty,
  createCrateType,
  createSale,
  createStockedProduct,
  getBalanceCents,
} from '../../../server/test/support/trades';
import { createWeighedSale } from '../../../server/test/support/weighed-sales';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import {
  fillField,
  pressButton,
  pressKeys,
  selectTab,
} from '../../../test/renderApp';

/** Lends one customer 3 crates at 15.00 and then 3 at 25.00. */
async function createLendingBusiness() {
  const business = await createHttpBusiness();
  const counterparty = await createCounterparty(business);
  const crateType = await createCrateType(business);
  const product = await createStockedProduct(business);
  for (const unitPriceCents of [1500, 2500]) {
    const deposits = [buildDeposit(crateType, 3, unitPriceCents)];
    await createSale(business, { counterparty, product, deposits });
  }
  return business;
}

test('adds the first crate type from the introduction', async () => {
  await openProfileMenuItem(await createHttpBusiness(), 'Crates');
  await pressButton('Add crate type');
  await fillField('Name', 'Foam box');
  await fillField('Deposit for each crate', '5');

  await pressButton('Save');

  await selectTab('Types');
  expect(await screen.findByText('¥5.00 deposit each')).toBeOnTheScreen();
});

test('totals only the balances that match a pinyin search', async () => {
  const business = await createLendingBusiness();
  await createSale(business, {
    counterparty: await createCounterparty(business, { name: '老王' }),
    deposits: [
      buildDeposit(
        await createCrateType(business, { name: 'Foam box' }),
        2,
        500,
      ),
    ],
  });
  await openProfileMenuItem(business, 'Crates');
  await screen.findByText('¥130.00');

  await fillField('Search by name', 'laowang');

  expect(await screen.findByText('¥10.00')).toBeOnTheScreen();
});

test('previews the same credit that the server posts', async () => {
  await openProfileMenuItem(await createLendingBusiness(), 'Crates');
  await pressButton('Take back');
  await pressKeys('4');
  expect(await screen.findByText('¥70.00')).toBeOnTheScreen();

  await pressButton('Save');

  expect(
    await screen.findByText('4 crates returned, ¥70.00 credited'),
  ).toBeOnTheScreen();
});

test('refuses more crates than are out', async () => {
  await openProfileMenuItem(await createLendingBusiness(), 'Crates');
  await pressButton('Take back');

  await pressKeys('7');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Only 6 crates can be returned.',
  );
});

test("gives a supplier's crates back", async () => {
  const business = await createHttpBusiness();
  const purchase = await createWeighedSale(business, { direction: 'purchase' });
  await openProfileMenuItem(business, 'Crates');
  await pressButton('Give back');

  await pressButton('Save');

  await screen.findByText('No crates out');
  expect(await getBalanceCents(business, purchase.counterpartyId)).toBe(-59000);
});

test('lets a clerk take crates back', async () => {
  const clerk = await createHttpMember(await createLendingBusiness(), 'clerk');
  await openProfileMenuItem(clerk, 'Crates');
  await pressButton('Take back');

  await pressButton('Save');

  expect(await screen.findByText('No crates out')).toBeOnTheScreen();
});

test('leaves the return of its crates to a linked seller', async () => {
  const seller = await createHttpBusiness({ name: 'Hillside Farm' });
  const buyer = await createHttpBusiness();
  const counterparty = await createRecipientCounterparty(seller, buyer);
  const sale = await createWeighedSale(seller, { counterparty });
  await buyer.post(`/orders/${sale.id}/confirm`);
  await openProfileMenuItem(buyer, 'Crates');

  await pressButton('Give back');

  expect(await screen.findByText('The seller records this')).toBeOnTheScreen();
});

test("refunds a walk-in customer's deposit with the return", async () => {
  const business = await createHttpBusiness();
  await createSale(business, {
    counterparty: await getWalkInCounterparty(business),
    deposits: [buildDeposit(await createCrateType(business), 2, 1500)],
    payments: [{ amountCents: 3200, method: 'cash' }],
  });
  await openProfileMenuItem(business, 'Crates');
  await pressButton('Take back');

  await pressButton('Save');

  expect(
    await screen.findByText('2 crates returned, ¥30.00 refunded'),
  ).toBeOnTheScreen();
});
