import {
  getControl,
  getText,
  openApp,
  pressButton,
  selectTab,
} from '../support/app.js';
import { defineTour } from '../support/screenshots.js';

defineTour('catalogue', async ({ page, business, t, captureScreen }) => {
  await openApp(page, business);
  await getText(page, t('home.addProducts')).click();
  for (const key of ['tomato', 'eggplant']) {
    await getControl(page, 'checkbox', t(`products.produce.${key}`)).check();
  }
  await captureScreen('selection');

  const tiles = await page.getByRole('checkbox').all();
  for (const tile of tiles) {
    await tile.check();
  }
  await captureScreen('all-selected');

  await pressButton(page, t('catalogue.submit', { count: tiles.length }));
  await getText(page, t('home.addProductsHint')).click();
  await getText(page, t('catalogue.completeTitle')).waitFor();
  await captureScreen('complete');

  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.Stock'));
  await captureScreen('stock');
});
