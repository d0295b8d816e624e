import {
  createCounterparty,
  createStockedProduct,
} from '../../server/test/support/trades.js';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 2: sells a new off-inventory product without changing stock', async ({
  page,
  business,
}) => {
  await createCounterparty(business, { name: 'Golden Wok' });
  await openApp(page, business);

  await pressButton(page, 'New sale');
  await pressButton(page, 'Choose customer');
  await pressButton(page, 'Golden Wok');
  await pressButton(page, 'Add off-inventory product');
  await fillField(page, 'Name', 'Bok choy');
  await selectOption(page, 'kg');
  await fillField(page, 'Price', '4.50');
  await pressButton(page, 'Add');
  await pressKeys(page, '10');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save sale');

  await expect(getText(page, 'Issued')).toBeVisible();
  await expect(getText(page, '¥45.00 due')).toBeVisible();
  await pressButton(page, 'Back');
  await selectTab(page, 'Stock');
  await expect(page.getByRole('button', { name: 'Bok choy' })).toHaveText(
    'Bok choy¥4.50/kgOff-inventory',
  );
});

test('acceptance 3: selling 30 of 100 kg leaves 70 kg', async ({
  page,
  business,
}) => {
  await createStockedProduct(business, { name: 'Tomato', qty: '100' });
  await openApp(page, business);

  await pressButton(page, 'New sale');
  await pressButton(page, /^Tomato/);
  await pressKeys(page, '30');
  await pressButton(page, 'Done');
  await selectOption(page, 'Cash');
  await pressButton(page, 'Save sale');
  await expect(getText(page, 'Record verified')).toBeVisible();

  await pressButton(page, 'Back');
  await selectTab(page, 'Stock');
  await expect(getText(page, '70 kg')).toBeVisible();
});
