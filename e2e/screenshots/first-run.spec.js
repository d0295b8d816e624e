import { readAuthCode } from '../../server/test/support/http-businesses.js';
import { generatePhone } from '../../server/test/support/requests.js';
import {
  disconnectServer,
  fillField,
  getText,
  pressButton,
  reconnectServer,
  selectTab,
} from '../support/app.js';
import { setTextSize } from '../support/screens/states.js';
import { defineTour } from '../support/screenshots.js';

defineTour('first-run', async ({ page, t, captureScreen }) => {
  const phone = generatePhone().replace('+86', '');
  await page.goto('/');
  await fillField(page, t('auth.phone'), phone);
  await captureScreen('sign-in');

  await disconnectServer(page);
  await pressButton(page, t('auth.sendCode'));
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-offline');

  await reconnectServer(page);
  await pressButton(page, t('common.retry'));
  await page.locator('#sms').waitFor();
  await pressButton(page, t('common.continue'));
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-invalid');
  await setTextSize(page, 'Largest');
  await captureScreen('sign-in-large-text');
  await setTextSize(page, 'Default');
  await fillField(page, t('auth.code'), await readAuthCode(phone));
  await pressButton(page, t('common.continue'));
  await pressButton(page, t('business.create'));
  await fillField(page, t('business.name'), 'Chen Fresh Produce');
  await captureScreen('create-business');

  await fillField(page, t('business.market'), 'East Market');
  await pressButton(page, t('business.create'));
  await getText(page, t('home.emptyTitle')).waitFor();
  await captureScreen('home');
  await selectTab(page, t('common.tabs.Trade'));
  await getText(page, t('orders.emptyTitles.sale')).waitFor();
  await captureScreen('trade');
  await selectTab(page, t('common.tabs.Stock'));
  await captureScreen('stock');
  await selectTab(page, t('common.tabs.Profile'));
  await captureScreen('profile');
});

defineTour('startup', async ({ page, t, captureAfterText }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('simulated storage failure');
    };
  });
  await page.goto('/');
  await captureAfterText('failure', t('auth.startupFailedTitle'));
});
