import { createHttpMember } from '../../server/test/support/http-businesses.js';
import {
  addOrderUsage,
  setPlanStatus,
} from '../../server/test/support/plans.js';
import {
  disconnectServer,
  fillField,
  getControl,
  getText,
  openApp,
  pressButton,
  pressKeys,
  reconnectServer,
  selectOption,
  selectTab,
  waitForOfflineData,
} from '../support/app.js';
import { expect, queryDatabase, test } from '../support/fixtures.js';
import { setStoreOutcome } from '../support/plans.js';

async function saveCashSale(page) {
  await pressButton(page, 'New sale');
  await pressButton(page, /^Leek/);
  await pressKeys(page, '5');
  await pressButton(page, 'Done');
  await selectOption(page, 'Cash');
  await pressButton(page, 'Save sale');
}

test('acceptance 9: inviting a third member on the free tier opens Plan', async ({
  page,
  business,
}) => {
  await createHttpMember(business, 'clerk');
  await openApp(page, business);
  await selectTab(page, 'Me');
  await pressButton(page, 'Staff');
  await pressButton(page, /^Invite/);
  await fillField(page, 'Mobile number', '13900001234');

  await pressButton(page, 'Invite');

  await expect(getControl(page, 'heading', 'Plan')).toBeVisible();
  await expect(getText(page, /^The free plan allows 2 members/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getControl(page, 'textbox', 'Mobile number')).toHaveValue(
    '13900001234',
  );
});

test('buying Pro at the order limit returns to the sale', async ({
  page,
  business,
}) => {
  await addOrderUsage(business, 300, queryDatabase);
  await openApp(page, business);
  await saveCashSale(page);

  await pressButton(page, 'Upgrade to Pro');
  await pressButton(page, 'Save sale');

  await expect(getText(page, 'Record verified')).toBeVisible();
});

test('a queued sale beyond the limit waits, and syncs after the purchase', async ({
  page,
  business,
}) => {
  await addOrderUsage(business, 300, queryDatabase);
  await openApp(page, business);
  await waitForOfflineData(page);
  await disconnectServer(page);
  await saveCashSale(page);
  await getText(page, 'Pending sync').waitFor();
  await reconnectServer(page);

  await pressButton(page, 'View plan');
  await pressButton(page, 'Upgrade to Pro');

  await expect(getText(page, 'Record verified')).toBeVisible();
});

test('restores an earlier purchase', async ({ page, business }) => {
  await openApp(page, business);
  await setStoreOutcome(page, 'already_subscribed');
  await selectTab(page, 'Me');
  await pressButton(page, 'Plan');

  await pressButton(page, 'Restore purchase');

  await expect(getControl(page, 'heading', 'Pro plan')).toBeVisible();
});

test('expiry tells the third member before a sale is typed', async ({
  page,
  business,
}) => {
  await createHttpMember(business, 'manager');
  await openApp(page, await createHttpMember(business, 'clerk'));

  await setPlanStatus(business, 'expired');

  await getText(page, 'Read-only until the plan is renewed').waitFor();
  await pressButton(page, 'New sale');
  await expect(
    getControl(page, 'heading', 'You have read-only access'),
  ).toBeVisible();
});
