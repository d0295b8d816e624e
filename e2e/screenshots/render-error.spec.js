import { openApp, pressButton, selectTab } from '../support/app.js';
import { test } from '../support/fixtures.js';
import { defineTour } from '../support/screenshots.js';

test.use({ shouldAllowRenderErrors: true });

function returnMalformedBody(page, pathname) {
  return page.route(
    url => url.pathname === pathname,
    async route =>
      route.fulfill({ response: await route.fetch(), json: { items: [null] } }),
  );
}

defineTour('render-error', async ({ page, business, t, captureAfterText }) => {
  await returnMalformedBody(page, '/notifications');
  await openApp(page, business);
  await pressButton(page, t('notifications.title'));
  await captureAfterText('1-screen', t('common.renderFailedTitle'));
  await pressButton(page, t('common.back'));
  await returnMalformedBody(page, '/orders');
  await selectTab(page, t('common.tabs.Trade'));
  await captureAfterText('2-tab', t('common.renderFailedTitle'));
});
