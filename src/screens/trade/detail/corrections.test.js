import { screen } from '@testing-library/react-native';
import {
  createAllowance,
  createCredit,
  createReplacement,
} from '../../../../server/test/support/corrections';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../../server/test/support/http-businesses';
import { createConfirmedSale } from '../../../../server/test/support/http-linked-trades';
import { createRepayment } from '../../../../server/test/support/repayments';
import {
  cancelOrder,
  createCounterparty,
  createSale,
  getOrder,
  getStock,
} from '../../../../server/test/support/trades';
import { createLabelPattern } from '../../../../test/controlNames.mjs';
import { openOrderDetail } from '../../../../test/openOrderDetail';
import { pressButton } from '../../../../test/renderApp';

const MENU_LABELS = ['Return or allowance', 'Correct order', 'Sell again'];

async function listMenuLabels(member, order) {
  await openOrderDetail(member, order);
  await pressButton('More actions');
  return MENU_LABELS.filter(label =>
    screen.queryByRole('button', { name: createLabelPattern(label) }),
  );
}

test.each([
  ['manager', 200, MENU_LABELS],
  ['clerk', 0, ['Correct order', 'Sell again']],
  ['clerk', 200, ['Sell again']],
])(
  'offers a %s on their sale with %i cents paid %j',
  async (permission, amountCents, expectedLabels) => {
    const member = await createHttpMember(
      await createHttpBusiness(),
      permission,
    );
    const payments = amountCents > 0 ? [{ amountCents, method: 'cash' }] : [];
    const sale = await createSale(member, { payments });

    expect(await listMenuLabels(member, sale)).toEqual(expectedLabels);
  },
);

test('offers only Sell again on a cancelled sale', async () => {
  const business = await createHttpBusiness();
  const sale = await createSale(business);
  await cancelOrder(business, sale);

  expect(await listMenuLabels(business, sale)).toEqual(['Sell again']);
});

test("offers a linked buyer no change to the seller's order", async () => {
  const { recipient, sale } = await createConfirmedSale();
  const purchase = await getOrder(recipient, sale.id);

  expect(await listMenuLabels(recipient, purchase)).toEqual([]);
});

test('offers a credit note instead of correcting a credited order', async () => {
  const business = await createHttpBusiness();
  const sale = await createSale(business);
  await createAllowance(business, sale, 50);
  await openOrderDetail(business, sale);
  await pressButton('More actions');

  await pressButton('Correct order');
  await screen.findByText('Cannot correct this order');
  await pressButton('Return or allowance');

  expect(await screen.findByText('Save credit note')).toBeOnTheScreen();
});

test.each([
  ['sale', 'receivable'],
  ['purchase', 'payable'],
])(
  'offers the whole prepayment for the correction of an unpaid %s',
  async (direction, side) => {
    const business = await createHttpBusiness();
    const counterparty = await createCounterparty(business);
    await createRepayment(business, counterparty, { side, amountCents: 70200 });
    const order = await createSale(business, { counterparty, direction });
    await openOrderDetail(business, order);
    await pressButton('More actions');

    await pressButton('Correct order');

    expect(await screen.findByText('Use prepaid ¥702.00')).toBeOnTheScreen();
  },
);

test('opens the original order from its replacement', async () => {
  const business = await createHttpBusiness();
  const original = await createSale(business);
  await openOrderDetail(business, await createReplacement(business, original));

  await pressButton(/^Before the correction/);

  expect(
    await screen.findByText(/A new order replaces this one/),
  ).toBeOnTheScreen();
});

test("removes a linked buyer's returned goods from stock in one tap", async () => {
  const { seller, recipient, sale } = await createConfirmedSale();
  await createCredit(seller, sale, { qty: '4' });
  const purchase = await getOrder(recipient, sale.id);
  await openOrderDetail(recipient, purchase);
  await screen.findByText(/^Hillside Farm credited returned goods/);

  await pressButton('Remove from stock');

  await screen.findByText('Goods removed from stock');
  const { onHand } = await getStock(recipient, purchase.lines[0].productId);
  expect(onHand).toBe('6.000');
});

test('leads a linked buyer from a corrected order to its replacement', async () => {
  const { seller, recipient, sale } = await createConfirmedSale();
  await createReplacement(seller, sale);
  await openOrderDetail(recipient, await getOrder(recipient, sale.id));

  await pressButton('See new order');

  expect(
    await screen.findByRole('button', { name: 'Confirm' }),
  ).toBeOnTheScreen();
});
