import {
  disconnectServer,
  getText,
  openApp,
  pressButton,
  reconnectServer,
  waitForOfflineData,
} from '../support/app.js';
import { addPhoto, choosePhoto } from '../support/images.js';
import {
  denyCamera,
  fillExpenseForm,
  interceptUploads,
  saveSaleOfNewRecords,
} from '../support/offline.js';
import { defineTour } from '../support/screenshots.js';

const SAMPLE_NAMES = {
  en: { customerName: 'Lotus Canteen', productName: 'Bok choy' },
  'zh-CN': { customerName: '荷花食堂', productName: '小白菜' },
};

defineTour('sync', async ({ page, business, language, t, captureScreen }) => {
  await openApp(page, business);
  await waitForOfflineData(page);
  await disconnectServer(page);
  await saveSaleOfNewRecords(page, t, SAMPLE_NAMES[language]);
  await getText(page, t('sync.statuses.pending')).waitFor();
  await page.reload();
  const bannerText = new RegExp(`^${t('sync.offline')}`);
  await getText(page, bannerText).waitFor();
  await captureScreen('cold-start');
  await pressButton(page, bannerText);
  await getText(page, t('sync.types.product')).waitFor();
  await captureScreen('pending');
  await page.route(`${process.env.TEST_SERVER_URL}/**`, route =>
    route.request().url().endsWith('/products')
      ? route.fulfill({ status: 403, json: { code: 'not_permitted' } })
      : route.continue(),
  );
  await pressButton(page, t('sync.syncNow'));
  await getText(page, t('sync.statuses.blocked')).waitFor();
  await captureScreen('rejected');
  await reconnectServer(page);
  await pressButton(page, t('sync.resend'));
  await getText(page, t('sync.emptyTitle')).waitFor();
  await captureScreen('empty');
});

defineTour('photos', async ({ page, business, t, captureScreen }) => {
  await openApp(page, business);
  await fillExpenseForm(page, t);
  await pressButton(page, new RegExp(`^${t('common.date')}:`));
  await captureScreen('date');
  await pressButton(page, t('common.done'));
  await denyCamera(page);
  await pressButton(page, t('images.add'));
  await captureScreen('source');
  await pressButton(page, t('images.takePhoto'));
  await captureScreen('camera-denied');
  await choosePhoto(page, t('images.chooseFromLibrary'));
  await page.getByLabel(t('images.remove', { number: 1 })).waitFor();
  await addPhoto(page, t);
  await captureScreen('field');
  await pressButton(page, t('images.view', { number: 1 }));
  await page.getByRole('dialog').locator('img').waitFor();
  await page.mouse.move(280, 300);
  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 8 });
  await page.mouse.up();
  await getText(page, t('images.position', { number: 2, total: 2 })).waitFor();
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen('viewer');
  await page.mouse.dblclick(160, 300);
  await captureScreen('viewer-zoomed');
  await pressButton(page, t('common.close'));

  const uploadFailure = Promise.withResolvers();
  await interceptUploads(page, route =>
    uploadFailure.promise.then(() => route.abort()),
  );
  await pressButton(page, t('common.save'));
  await pressButton(page, new RegExp(t('sync.pendingCount', { count: 1 })));
  await page.getByLabel(t('images.uploading')).waitFor();
  await captureScreen('uploading');
  uploadFailure.resolve();
  await getText(page, t('common.retry')).waitFor();
  await captureScreen('draft');
});

defineTour('stalled', async ({ page, business, t, captureScreen }) => {
  await openApp(page, business);
  await page.route(`${process.env.TEST_SERVER_URL}/finance-entries`, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await fillExpenseForm(page, t);
  await pressButton(page, t('common.save'));
  await pressButton(page, new RegExp(t('sync.rejectedCount', { count: 1 })));
  await getText(page, t('sync.errors.sync_stalled')).waitFor();
  await captureScreen('queue');
});
