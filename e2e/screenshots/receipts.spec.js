import { randomUUID } from 'node:crypto';
import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { openApp, pressButton, selectTab } from '../support/app.js';
import { queryDatabase } from '../support/fixtures.js';
import { createSampleReceiptOrder } from '../support/receipts.js';
import { defineTour } from '../support/screenshots.js';

// A5 inside its margins, in CSS pixels.
const PRINT_VIEWPORT = { width: 484, height: 718 };

defineTour(
  'receipt',
  async ({ page, business, language, t, captureScreen }) => {
    function openPublicPage(orderId) {
      return page.goto(
        `${process.env.TEST_SERVER_URL}/r/${createReceiptToken({ businessId: business.id, orderId })}`,
      );
    }

    const order = await createSampleReceiptOrder(business, language);
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Trade'));
    await pressButton(page, new RegExp(order.number));
    const [documentTab] = await Promise.all([
      page.waitForEvent('popup'),
      pressButton(page, t('receipts.share')),
    ]);
    await documentTab.getByRole('figure').waitFor();
    const documentHtml = await documentTab.content();

    await openPublicPage(order.id);
    await captureScreen('public');
    await page.locator('.totals').scrollIntoViewIfNeeded();
    await captureScreen('public-totals');
    await page.locator('summary').click();
    await page.locator('details code').last().scrollIntoViewIfNeeded();
    await captureScreen('public-hashes');
    await queryDatabase(
      'UPDATE trade_orders SET total_cents = 1 WHERE id = $1',
      [order.id],
    );
    await openPublicPage(order.id);
    await captureScreen('public-altered');
    await openPublicPage(randomUUID());
    await captureScreen('public-unsynced');

    await page.goto('about:blank');
    await page.setViewportSize(PRINT_VIEWPORT);
    await page.emulateMedia({ media: 'print' });
    await page.setContent(documentHtml);
    await captureScreen('pdf');
  },
);
