import { insertExport } from '../../server/test/support/stored-exports.js';
import {
  disconnectServer,
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { createSampleStall } from '../support/sample-stall.js';
import { defineTour } from '../support/screenshots.js';

defineTour('export', async ({ page, business, language, t, captureScreen }) => {
  async function captureWithText(name, textKey) {
    await getText(page, t(textKey)).waitFor();
    await captureScreen(name);
  }

  async function reopenScreen() {
    await pressButton(page, t('common.back'));
    await pressButton(page, t('exports.title'));
  }

  const { counterparties } = await createSampleStall(business, language);
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Profile'));
  await pressButton(page, t('exports.title'));
  await captureWithText('1-start', 'exports.contentsTitle');

  await selectOption(page, t('exports.choosePeriod'));
  await selectOption(page, t('common.last30Days'));
  await pressButton(page, t('exports.exportToExcel'));
  await captureWithText('2-ready', 'exports.share');

  await page.route(/\/file\?/, () => {});
  await pressButton(page, t('exports.share'));
  await captureWithText('3-downloading', 'exports.cancelDownload');

  await insertExport(business, {
    status: 'running',
    writtenRowCount: 1_830_000,
    totalRowCount: 4_402_118,
  });
  await reopenScreen();
  await captureWithText('4-running', 'exports.canLeave');
  await pressButton(page, t('exports.cancel'));
  await getText(page, t('exports.startAgain')).waitFor();

  await insertExport(business, {
    status: 'failed',
    failureReason: 'interrupted',
  });
  await reopenScreen();
  await captureWithText('5-failed', 'exports.failures.interrupted');

  await pressButton(page, t('exports.delete'));
  await captureWithText('6-delete', 'exports.deleteTitle');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('common.back'));
  await pressButton(page, t('counterparties.title'));
  await pressButton(page, new RegExp(counterparties[0].name));
  await pressButton(page, t('statements.title'));
  await captureWithText('7-statement', 'exports.formats.excel');

  await disconnectServer(page);
  await pressButton(page, t('exports.exportToExcel'));
  await captureWithText('8-offline', 'exports.downloadFailed');
});
