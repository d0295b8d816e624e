import { screen } from '@testing-library/react-native';
import { queryDatabase } from '../../../../server/test/support/query-database';
import {
  createSale,
  getOrder,
  getStock,
} from '../../../../server/test/support/trades';
import { createReadOnlyManager } from '../../../../test/createReadOnlyManager';
import { openOrderDetail } from '../../../../test/openOrderDetail';
import { createStall } from '../../../../test/orderForms';
import {
  pressButton,
  pressKeys,
  selectOption,
} from '../../../../test/renderApp';

/** Creates an order of 200.00. */
async function createOrder(options) {
  const stall = await createStall();
  const { business, product, counterparty } = stall;
  const order = await createSale(business, {
    product,
    counterparty,
    qty: '100',
    ...options,
  });
  return { ...stall, order };
}

function openOrder({ business, order }) {
  return openOrderDetail(business, order);
}

async function recordPayment(amountText, method = 'Cash') {
  await pressButton('Record payment');
  await selectOption(method);
  await pressKeys(amountText);
  await pressButton('Done');
}

test.each(['sale', 'purchase'])(
  'records a part payment on a %s',
  async direction => {
    const stall = await createOrder({ direction });
    await openOrder(stall);

    await recordPayment('50', 'WeChat');

    await screen.findByText('¥50.00 recorded');
    expect(
      (await getOrder(stall.business, stall.order.id)).payments,
    ).toMatchObject([{ amountCents: 5000, method: 'wechat' }]);
  },
);

test('refuses a payment above the amount due', async () => {
  await openOrder(await createOrder());

  await recordPayment('201');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The payment is more than the ¥200.00 due.',
  );
});

test.each(['sale', 'purchase'])(
  'reverses the stock of a cancelled %s',
  async direction => {
    const stall = await createOrder({ direction });
    await openOrder(stall);

    await pressButton('Cancel order');
    await screen.findByText('Cancel this order?');
    await pressButton('Cancel order');

    await screen.findByText('Order cancelled');
    expect((await getStock(stall.business, stall.product.id)).onHand).toBe(
      '100.000',
    );
  },
);

test('refuses to cancel an order that has a payment', async () => {
  await openOrder(
    await createOrder({ payments: [{ amountCents: 5000, method: 'cash' }] }),
  );

  await pressButton('Cancel order');

  expect(await screen.findByText(/^¥50.00 has been paid/)).toBeOnTheScreen();
});

test('shows the recorded total of an altered order', async () => {
  const stall = await createOrder({ discountCents: 100 });
  await queryDatabase(
    'UPDATE trade_orders SET total_cents = 15000 WHERE id = $1',
    [stall.order.id],
  );

  await openOrder(stall);

  expect(await screen.findByText('Record altered')).toBeOnTheScreen();
  expect(screen.getByText('¥199.00')).toBeOnTheScreen();
});

test('opens the detail of a payment', async () => {
  await openOrder(
    await createOrder({ payments: [{ amountCents: 5000, method: 'cash' }] }),
  );

  await pressButton(/^Cash/);

  expect(await screen.findByText('Recorded by')).toBeOnTheScreen();
});

test('offers a read-only manager a payment but no cancellation', async () => {
  const { business, order } = await createOrder();

  await openOrderDetail(await createReadOnlyManager(business), order);

  expect(await screen.findByText('Record payment')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel order')).toBeNull();
});
