import { readAuthCode } from '../../server/test/support/http-businesses.js';
import { createInvitation } from '../../server/test/support/members.js';
import { fillField, getControl, getText, pressButton } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('an invited clerk joins at first sign-in and has no Finance tab', async ({
  page,
  business,
}) => {
  const { phone } = await createInvitation(business, { permission: 'clerk' });
  await page.goto('/');
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await getText(page, /^Code sent/).waitFor();
  await fillField(page, 'Verification code', await readAuthCode(phone));
  await pressButton(page, 'Continue');

  await pressButton(page, 'Accept');

  await expect(getControl(page, 'tab', 'Me')).toBeVisible();
  await expect(getControl(page, 'tab', 'Finance')).toHaveCount(0);
});
