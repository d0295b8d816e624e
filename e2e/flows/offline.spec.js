import { getLedger } from '../../server/test/support/finance.js';
import { createStockedProduct } from '../../server/test/support/trades.js';
import {
  disconnectServer,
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
import { expect, test } from '../support/fixtures.js';
import { addPhoto, choosePhoto } from '../support/images.js';
import {
  denyCamera,
  fillExpenseForm,
  interceptUploads,
  saveSaleOfNewRecords,
} from '../support/offline.js';
import { createTranslator } from '../support/screenshots.js';

const t = await createTranslator('en');

async function listOrders(business) {
  return (await business.get('/orders')).body.items;
}

test('an offline sale to a new customer of a new product survives a restart', async ({
  page,
  business,
}) => {
  await openApp(page, business);
  await waitForOfflineData(page);
  await disconnectServer(page);
  await saveSaleOfNewRecords(page, t, {
    customerName: 'Lotus Canteen',
    productName: 'Bok choy',
  });
  await expect(getText(page, 'Pending sync')).toBeVisible();

  await page.reload();
  await pressButton(page, /^Offline · 3 records waiting to sync/);
  await reconnectServer(page);

  await expect(getText(page, 'All synced')).toBeVisible();
  expect(await listOrders(business)).toMatchObject([
    {
      totalCents: 4500,
      counterparty: { name: 'Lotus Canteen' },
      leadingLines: [{ productName: 'Bok choy' }],
    },
  ]);
});

test.describe('a sale of 25 out of 80 kg', () => {
  test.beforeEach(async ({ page, business }) => {
    await createStockedProduct(business, { name: 'Carrot', qty: '80' });
    await openApp(page, business);
    await pressButton(page, 'New sale');
    await pressButton(page, /^Carrot/);
    await pressKeys(page, '25');
    await pressButton(page, 'Done');
    await selectOption(page, 'Cash');
  });

  test('is saved once by a double tap', async ({ page, business }) => {
    await getControl(page, 'button', 'Save sale').dblclick();

    await expect(getText(page, 'Record verified')).toBeVisible();
    expect(await listOrders(business)).toHaveLength(1);
  });

  test('is counted once while its response is lost', async ({ page }) => {
    let attemptCount = 0;
    await page.route(`${process.env.TEST_SERVER_URL}/orders`, async route => {
      await route.fetch();
      await route.abort();
      attemptCount += 1;
    });

    await pressButton(page, 'Save sale');
    await expect.poll(() => attemptCount).toBeGreaterThan(2);

    await pressButton(page, 'Back');
    await selectTab(page, 'Stock');
    await expect(getText(page, '55 kg')).toBeVisible();
  });
});

test.describe('an expense with a photo', () => {
  test.beforeEach(async ({ page, business }) => {
    await openApp(page, business);
    await fillExpenseForm(page, t);
  });

  test('takes it from the library when the camera is denied', async ({
    page,
  }) => {
    await denyCamera(page);

    await pressButton(page, 'Add photo');
    await pressButton(page, 'Take photo');
    await expect(getText(page, 'Camera access is off')).toBeVisible();
    await choosePhoto(page, 'Choose from library');

    await expect(getControl(page, 'button', 'View photo 1')).toBeVisible();
  });

  test('shows it from the server once synced', async ({ page }) => {
    await addPhoto(page);
    const entryResponse = page.waitForResponse('**/finance-entries');
    await pressButton(page, 'Save');
    await entryResponse;
    await page.waitForFunction(
      () =>
        !Object.keys(localStorage).some(key =>
          key.startsWith('storage:queue/'),
        ),
    );

    await pressButton(page, /−¥1,400.00/);

    await expect(
      getControl(page, 'button', 'View photo 1').locator('img'),
    ).toHaveJSProperty('naturalWidth', 600);
  });

  test('stays a draft when the upload fails, and syncs on Retry', async ({
    page,
    business,
  }) => {
    await interceptUploads(page, route => route.abort());
    await addPhoto(page);
    await pressButton(page, 'Save');
    await expect(getText(page, 'Draft')).toBeVisible();
    await pressButton(page, /^1 record needs attention/);

    // Uploads are held until the press, so that an automatic retry cannot remove the button.
    const retryPress = Promise.withResolvers();
    await interceptUploads(page, route =>
      retryPress.promise.then(() => route.continue()),
    );
    await pressButton(page, 'Retry');
    retryPress.resolve();

    await expect(getText(page, 'All synced')).toBeVisible();
    const [{ financeEntry }] = (await getLedger(business)).items;
    expect(financeEntry.imageUrls).toHaveLength(1);
  });
});
