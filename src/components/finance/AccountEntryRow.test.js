import { screen } from '@testing-library/react-native';
import { createPaidSale } from '../../../server/test/support/day-closes';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import {
  createRepayment,
  postRefund,
  postReversal,
} from '../../../server/test/support/repayments';
import { createCounterparty } from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton, renderApp, selectTab } from '../../../test/renderApp';

async function openLedger(business) {
  await renderApp(createFakeServices(business));
  await selectTab('Finance');
}

test.each([
  ['receivable', /\+¥50.00.*Repayment/, 'Reverse payment'],
  ['receivable', /−¥20.00.*Refund/, 'Reverse refund'],
  ['payable', /−¥50.00.*Paid on account/, 'Reverse payment'],
  ['payable', /\+¥20.00.*Supplier refund/, 'Reverse refund'],
])('opens the record of the %s row %s', async (side, rowName, actionName) => {
  const business = await createHttpBusiness();
  const counterparty = await createCounterparty(business);
  await createRepayment(business, counterparty, { side, amountCents: 5000 });
  await postRefund(business, counterparty, { side, amountCents: 2000 });
  await openLedger(business);

  await pressButton(rowName);

  expect(
    await screen.findByRole('button', { name: actionName }),
  ).toBeOnTheScreen();
});

test("opens a reversal's payment, which gives the reason", async () => {
  const business = await createHttpBusiness();
  await postReversal(
    business,
    (await createPaidSale(business, 5000)).payments[0],
  );
  await openLedger(business);

  await pressButton(/−¥50.00.*Reversal/);

  expect(await screen.findByText('Typed twice')).toBeOnTheScreen();
});
