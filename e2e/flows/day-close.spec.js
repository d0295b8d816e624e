import { getExpectedCents } from '../../server/test/support/day-closes.js';
import { setOpeningCash } from '../../server/test/support/finance.js';
import {
  fillField,
  getText,
  openApp,
  pressButton,
  pressKeys,
  reconnectServer,
  selectOption,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('a close is exact before and after an expense on the same phone syncs', async ({
  page,
  business,
}) => {
  await setOpeningCash(business, 200000);
  await openApp(page, business);
  // A 429 keeps the entry pending, whereas five 500s would mark it as stalled.
  await page.route('**/finance-entries', route =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await selectTab(page, 'Finance');
  await pressButton(page, 'New entry');
  await fillField(page, 'Amount', '1200');
  await selectOption(page, 'Freight');
  await pressButton(page, 'Save');

  await selectTab(page, 'Me');
  await pressButton(page, 'Day close');
  await pressButton(page, 'Count the cash');
  await pressKeys(page, '800');
  await pressButton(page, 'Finish');
  await expect(getText(page, '1 late record')).toBeVisible();
  await expect(getText(page, 'Pending sync')).toBeVisible();
  await expect(getText(page, 'Exactly right')).toBeVisible();
  await reconnectServer(page);

  await expect(getText(page, 'Pending sync')).toBeHidden();
  await expect(getText(page, 'Exactly right')).toBeVisible();
  expect(await getExpectedCents(business)).toBe(80000);
});
