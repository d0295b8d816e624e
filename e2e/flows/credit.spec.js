import { createDebtor } from '../../server/test/support/repayments.js';
import {
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  selectOption,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('takes a repayment from Home, and reverses it', async ({
  page,
  business,
}) => {
  await createDebtor(business);
  await openApp(page, business);
  await pressButton(page, 'Repayment');
  await pressButton(page, /Golden Wok/);
  for (const name of [...'3000', 'Next']) {
    await pressButton(page, name);
  }
  await expect(getText(page, '¥105.50 left')).toBeVisible();
  await selectOption(page, 'WeChat');

  await pressButton(page, 'Save');

  await expect(getControl(page, 'button', /Golden Wok/)).toContainText(
    '¥105.50',
  );

  await pressButton(page, 'View');
  await pressButton(page, 'Reverse payment');
  await fillField(page, 'Reason', 'Wrong customer');
  await pressButton(page, 'Reverse');

  await expect(getText(page, 'Reversed')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getControl(page, 'button', /Golden Wok/)).toContainText(
    '¥3,105.50',
  );
});
