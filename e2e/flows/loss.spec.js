import { listLosses } from '../../server/test/support/stock.js';
import { createStockedProduct } from '../../server/test/support/trades.js';
import {
  disconnectServer,
  fillField,
  getText,
  openApp,
  pressButton,
  reconnectServer,
  selectTab,
  waitForOfflineData,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { addPhoto } from '../support/images.js';

test('syncs an offline loss with its photo after a restart', async ({
  page,
  business,
}) => {
  await createStockedProduct(business);
  await openApp(page, business);
  await selectTab(page, 'Stock');
  await pressButton(page, 'Record loss');
  await waitForOfflineData(page);
  await disconnectServer(page);
  await pressButton(page, 'Product: Choose product');
  await pressButton(page, /^Tomato/);
  await fillField(page, 'Quantity lost', '5');
  await addPhoto(page);
  await pressButton(page, 'Save loss');
  await expect(getText(page, '95 kg')).toBeVisible();
  await page.reload();
  await selectTab(page, 'Stock');
  await pressButton(page, /^Loss rate/);
  await expect(getText(page, 'Pending sync')).toBeVisible();

  await reconnectServer(page);

  await expect
    .poll(() => listLosses(business))
    .toMatchObject([{ qty: '5.000', photoUrl: expect.any(String) }]);
});
