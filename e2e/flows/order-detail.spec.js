import { createSale, postPayment } from '../../server/test/support/trades.js';
import {
  getControl,
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
} from '../support/app.js';
import { expect, queryDatabase, test } from '../support/fixtures.js';

test('acceptance 4: paying 50.00 of 200.00 leaves 150.00 receivable', async ({
  page,
  business,
}) => {
  await createSale(business, { qty: '100', unitPriceCents: 200 });
  await openApp(page, business);
  await pressButton(page, /^Golden Wok/);

  await pressButton(page, 'Record payment');
  await selectOption(page, 'Cash');
  await pressKeys(page, '50');
  await pressButton(page, 'Done');

  await expect(getText(page, 'Partially paid')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getControl(page, 'button', /^Receivable/)).toContainText(
    '¥150.00',
  );
});

test('acceptance 5: refuses to cancel an order that has a payment', async ({
  page,
  business,
}) => {
  const order = await createSale(business, { qty: '100', unitPriceCents: 200 });
  await postPayment(business, order, { amountCents: 5000 });
  await openApp(page, business);
  await pressButton(page, /^Golden Wok/);

  await pressButton(page, 'Cancel order');

  await expect(page.getByRole('alertdialog')).toContainText(
    '¥50.00 has been paid on this order, so it cannot be cancelled.',
  );
});

test('acceptance 10: flags a total that was changed in the database', async ({
  page,
  business,
}) => {
  const order = await createSale(business, { qty: '100', unitPriceCents: 200 });
  await queryDatabase(
    'UPDATE trade_orders SET total_cents = 15000 WHERE id = $1',
    [order.id],
  );
  await openApp(page, business);

  await pressButton(page, /^Golden Wok/);

  await expect(getText(page, 'Record altered')).toBeVisible();
});
