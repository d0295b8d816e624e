import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { getOrder, getStock } from '../../../server/test/support/trades';
import { createWeighedSale } from '../../../server/test/support/weighed-sales';
import { openOrderDetail } from '../../../test/openOrderDetail';
import { pressButton, pressKeys, selectOption } from '../../../test/renderApp';

async function openForm(orderOptions) {
  const business = await createHttpBusiness();
  const order = await createWeighedSale(business, orderOptions);
  await openOrderDetail(business, order);
  await pressButton('More actions');
  await pressButton('Return or allowance');
  return { business, order };
}

async function addCredit(digits, ...optionNames) {
  await pressButton(/^Tomato/);
  for (const optionName of optionNames) {
    await selectOption(optionName);
  }
  await pressKeys(digits);
  await pressButton('Done');
}

test('values an allowance for each unit over the whole line', async () => {
  const { business, order } = await openForm();
  await addCredit('0.1', 'Allowance', 'For each jin');

  await pressButton('Save credit note');

  await screen.findByText('¥25.15 credited');
  expect((await getOrder(business, order.id)).dueCents).toBe(66485);
});

test('applies an allowance for each unit only to the goods that are kept', async () => {
  await openForm();
  await addCredit('51.5', 'Waste');

  await addCredit('0.1', 'Allowance', 'For each jin');

  expect(await screen.findByText('−¥20.00')).toBeOnTheScreen();
});

test('shows the credit beyond the amount due as a prepayment', async () => {
  await openForm({ payments: [{ amountCents: 66000, method: 'cash' }] });

  await addCredit('50', 'Allowance');

  expect(await screen.findByRole('status')).toHaveTextContent(
    /Then due on this order¥0.00To their prepayment¥20.00/,
  );
});

test('refuses a return above the quantity sold', async () => {
  await openForm();

  await addCredit('252');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
});

test('cannot be saved once its only entry is deleted', async () => {
  await openForm();
  await addCredit('10');
  await pressButton(/^Returned to stock/);

  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Save credit note' }),
  ).toBeDisabled();
});

test('takes a whole returned purchase line out of stock', async () => {
  const { business, order } = await openForm({ direction: 'purchase' });
  await pressButton(/^Tomato/);
  await pressButton('All of it');
  await pressButton('Done');

  await pressButton('Save credit note');

  await screen.findByText('¥590.00 credited');
  const { onHand } = await getStock(business, order.lines[0].productId);
  expect(onHand).toBe('1000.000');
});
