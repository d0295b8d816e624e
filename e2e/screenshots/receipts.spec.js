import { randomUUID } from 'node:crypto';
import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import {
  buildLine,
  createSale,
  postPayment,
} from '../../server/test/support/trades.js';
import { openApp, pressButton, selectTab } from '../support/app.js';
import { queryDatabase } from '../support/fixtures.js';
import { createSampleStall } from '../support/sample-stall.js';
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

    const { products, counterparties } = await createSampleStall(
      business,
      language,
    );
    await business.patch('/businesses/current', {
      stallNumber: 'B-17',
      contactPhone: '13900001234',
      address: '8 Market Road, Fengtai, Beijing',
      ...(language === 'zh-CN' && {
        name: '陈记鲜蔬',
        market: '城东农产品批发市场',
        address: '北京市丰台区市场路8号',
      }),
    });
    const order = await createSale(business, {
      counterparty: counterparties[0],
      lines: [
        buildLine(products[0], { qty: '251.5' }),
        buildLine(products[1], { qty: '10' }),
        buildLine(products[4], { qty: '3' }),
      ],
      discountCents: 3,
    });
    await postPayment(business, order, { amountCents: 20000 });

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
    await page.locator('summary').click();
    await page.locator('details code').scrollIntoViewIfNeeded();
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
