import { readFile } from 'node:fs/promises';
import { createSale } from '../../server/test/support/trades.js';
import { readWorkbook } from '../../server/test/support/workbooks.js';
import { getText, openApp, pressButton, selectTab } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('an export survives a restart of the app and holds the orders', async ({
  page,
  business,
}) => {
  const order = await createSale(business, {
    qty: '4.35',
    unitPriceCents: 450,
  });
  await openApp(page, business);
  await selectTab(page, 'Me');
  await pressButton(page, 'Export');
  await pressButton(page, 'Export to Excel');
  await getText(page, /^(Waiting|Preparing|Ready)$/).waitFor();

  await page.reload();
  await selectTab(page, 'Me');
  await pressButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share file'),
  ]);

  const { Orders } = await readWorkbook(await readFile(await download.path()));
  expect(Orders).toMatchObject([{ 'Order no.': order.number, Total: 19.58 }]);
});
