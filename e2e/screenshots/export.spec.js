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

defineTour(
  'export',
  async ({ page, business, language, t, captureAfterText }) => {
    async function reopenScreen() {
      await pressButton(page, t('common.back'));
      await pressButton(page, t('exports.title'));
    }

    const { counterparties } = await createSampleStall(business, language);
    await openApp(page, business);
    await selectTab(page, t('common.tabs.Profile'));
    await pressButton(page, t('exports.title'));
    await captureAfterText('1-start', t('exports.contentsTitle'));

    await selectOption(page, t('exports.choosePeriod'));
    await selectOption(page, t('common.last30Days'));
    await pressButton(page, t('exports.exportToExcel'));
    await captureAfterText('2-ready', t('exports.share'));

    await page.route(/\/file\?/, () => {});
    await pressButton(page, t('exports.share'));
    await captureAfterText('3-downloading', t('exports.cancelDownload'));

    await insertExport(business, {
      status: 'running',
      writtenRowCount: 1_830_000,
      totalRowCount: 4_402_118,
    });
    await reopenScreen();
    await captureAfterText('4-running', t('exports.canLeave'));
    await pressButton(page, t('exports.cancel'));
    await getText(page, t('exports.startAgain')).waitFor();

    await insertExport(business, {
      status: 'failed',
      failureReason: 'interrupted',
    });
    await reopenScreen();
    await captureAfterText('5-failed', t('exports.failures.interrupted'));

    await pressButton(page, t('exports.delete'));
    await captureAfterText('6-delete', t('exports.deleteTitle'));
    await pressButton(page, t('common.cancel'));

    await pressButton(page, t('common.back'));
    await pressButton(page, t('counterparties.title'));
    await pressButton(page, new RegExp(counterparties[0].name));
    await pressButton(page, t('statements.title'));
    await captureAfterText('7-statement', t('exports.formats.excel'));

    await disconnectServer(page);
    await pressButton(page, t('exports.exportToExcel'));
    await captureAfterText('8-offline', t('exports.downloadFailed'));
  },
);
