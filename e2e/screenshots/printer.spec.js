import {
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { expect } from '../support/fixtures.js';
import {
  getNewestPaper,
  selectPrinter,
  setPrinterFault,
} from '../support/printer.js';
import { createSampleReceiptOrder } from '../support/receipts.js';
import { defineTour } from '../support/screenshots.js';

// Wide enough for the preview to show the paper beside the phone.
const DESKTOP_VIEWPORT = { width: 1400, height: 1800 };

defineTour(
  'printer',
  async ({ page, business, language, t, captureScreen, captureAfterText }) => {
    async function capturePaper(name, buttonKey) {
      const papers = page.locator('.paper');
      const paperCount = await papers.count();
      const phoneViewport = page.viewportSize();
      await pressButton(page, t(buttonKey));
      await expect(papers).toHaveCount(paperCount + 1);
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await getNewestPaper(page).screenshot({
        path: `build/screenshots/${language}-${phoneViewport.width}/paper-${name}.png`,
      });
      await page.setViewportSize(phoneViewport);
    }

    const order = await createSampleReceiptOrder(business, language);
    await page.clock.install();
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Profile'));
    await getText(page, t('printer.title')).scrollIntoViewIfNeeded();
    await captureScreen('tile');
    await selectTab(page, t('common.tabs.Trade'));
    await pressButton(page, new RegExp(order.number));
    await pressButton(page, t('receipts.print'));
    await captureAfterText('offer', t('printer.setUp'));
    await pressButton(page, t('printer.setUp'));
    await captureAfterText('empty', t('printer.emptyTitle'));

    await setPrinterFault(page, 'bluetooth_denied');
    await pressButton(page, t('printer.find'));
    await captureAfterText('denied', t('printer.openSettings'));
    await setPrinterFault(page, 'printer_unreachable');
    await pressButton(page, t('printer.retry'));
    await captureAfterText('scanning', t('printer.search.scanningTitle'));
    await page.clock.runFor(11_000);
    await captureAfterText('not-found', t('printer.search.emptyTitle'));
    await setPrinterFault(page, 'bluetooth_off');
    await pressButton(page, t('printer.search.restart'));
    await captureAfterText('bluetooth-off', t('printer.enableBluetooth'));
    await pressButton(page, t('printer.enableBluetooth'));
    await captureAfterText('devices', t('printer.search.otherDevices'));
    await selectPrinter(page, t, 'PT-58 Portable');
    await captureScreen('settings');
    await capturePaper('test', 'printer.testPage.print');
    await pressButton(page, t('common.back'));
    await capturePaper('58', 'receipts.print');

    await setPrinterFault(page, 'printer_lost');
    await pressButton(page, t('receipts.print'));
    await captureAfterText('lost', t('printer.faults.printer_lost.title'));
    await setPrinterFault(page, '');
    await pressButton(page, t('printer.settings'));
    await pressButton(page, t('printer.change'));
    await selectPrinter(page, t, 'TP-80 Counter');
    await selectOption(page, t('printer.widthLabel', { paperWidthMm: 80 }));
    await pressButton(page, t('common.back'));
    await capturePaper('80', 'receipts.print');
  },
);
