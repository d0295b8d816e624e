import {
  createAccount,
  getBalancesByName,
  getLedger,
  setOpeningCash,
} from '../../server/test/support/finance.js';
import {
  disconnectServer,
  fillField,
  getText,
  openApp,
  pressButton,
  reconnectServer,
  selectOption,
  selectTab,
  waitForOfflineData,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { addPhoto } from '../support/images.js';

test('acceptance 6: an offline expense with 2 photos syncs with both', async ({
  page,
  business,
}) => {
  await openApp(page, business);
  await selectTab(page, 'Finance');
  await expect(getText(page, 'Nothing in this period')).toBeVisible();
  await waitForOfflineData(page);
  await disconnectServer(page);

  await pressButton(page, 'New entry');
  await fillField(page, 'Amount', '1200');
  await selectOption(page, 'Freight');
  await addPhoto(page);
  await addPhoto(page);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Pending sync')).toBeVisible();
  await reconnectServer(page);

  await expect(getText(page, 'Pending sync')).toBeHidden();
  expect((await getLedger(business)).items).toMatchObject([
    {
      amountCents: -120000,
      financeEntry: { imageUrls: [expect.any(String), expect.any(String)] },
    },
  ]);
});

test('acceptance 7: a transfer of 150.00 from 100.00 in cash is blocked', async ({
  page,
  business,
}) => {
  await setOpeningCash(business, 10000);
  await createAccount(business, { name: 'Rural Bank' });
  await openApp(page, business);

  await selectTab(page, 'Finance');
  await selectTab(page, 'Transfers');
  await pressButton(page, 'New transfer');
  await fillField(page, 'Amount', '150');
  await page
    .getByRole('radiogroup', { name: 'To' })
    .getByRole('radio', { name: 'Rural Bank' })
    .click();
  await pressButton(page, 'Save');

  await expect(
    getText(page, 'That cash account holds only ¥100.00.'),
  ).toBeVisible();
  expect(await getBalancesByName(business)).toEqual({
    'Cash drawer': 10000,
    'Rural Bank': 0,
  });
});
