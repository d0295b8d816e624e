import { readAuthCode } from '../../server/test/support/http-businesses.js';
import { generatePhone } from '../../server/test/support/requests.js';
import {
  fillField,
  getText,
  pressButton,
  selectOption,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 1: a new phone number creates a business and sees an empty Home', async ({
  page,
}) => {
  const phone = generatePhone().replace('+86', '');
  await page.goto('/');

  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await expect(getText(page, /^Code sent/)).toBeVisible();
  await fillField(page, 'Verification code', await readAuthCode(phone));
  await pressButton(page, 'Continue');
  await fillField(page, 'Business name', 'Chen Fresh Produce');
  await selectOption(page, 'Distributor');
  await fillField(page, 'Market', 'East Market');
  await pressButton(page, 'Create business');

  await expect(getText(page, 'No trades yet')).toBeVisible();
});
