import { screen } from '@testing-library/react-native';
import { createFinanceEntry } from '../../../server/test/support/finance';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { setLossThreshold } from '../../../server/test/support/reports';
import { createLoss } from '../../../server/test/support/stock';
import {
  createSale,
  createStockedProduct,
} from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

test("opens the sales behind a customer's row", async () => {
  const business = await createHttpBusiness();
  const { number } = await createSale(business);
  await openProfileMenuItem(business, 'Reports');
  await pressButton(/With margins/);
  await selectOption('Customer');

  await pressButton(/Golden Wok/);

  expect(await screen.findByText(number)).toBeOnTheScreen();
});

test('leads with purchases for a buyer', async () => {
  await openProfileMenuItem(
    await createHttpBusiness({ role: 'buyer' }),
    'Reports',
  );

  expect(await screen.findByRole('tab', { name: 'Purchases' })).toBeSelected();
});

test('raises a new budget on Home once it is exceeded', async () => {
  const business = await createHttpBusiness();
  await createFinanceEntry(business, { category: 'freight' });
  await openProfileMenuItem(business, 'Reports');
  await pressButton('Manage');
  await pressButton(/Freight/);
  await fillField('Monthly budget', '80');

  await pressButton('Save');

  await screen.findByText('¥100.00 spent, budget ¥80.00');
  await pressButton('Back');
  await pressButton('Back');
  await selectTab('Home');
  expect(
    await screen.findByRole('button', {
      name: /Over this month’s budget.*¥20\.00/,
    }),
  ).toBeOnTheScreen();
});

test('opens the loss report from an exceeded threshold, with amounts under the rate chart', async () => {
  const business = await createHttpBusiness();
  const product = await createStockedProduct(business);
  await createSale(business, { product, qty: '95' });
  await createLoss(business, product, { qty: '5' });
  await setLossThreshold(business, 300);
  await renderApp(createFakeServices(business));
  await pressButton(/7-day loss 5\.0%/);

  await selectTab('Loss rate');

  expect(
    await screen.findByRole('button', { name: /Storage.*¥5\.00/ }),
  ).toBeOnTheScreen();
});
