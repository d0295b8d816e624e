import { getText } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { createTranslator } from '../support/screenshots.js';
import { runTradingNight } from '../support/trading-night/index.js';

test('a night of consigned sales settles to the cent on both phones', async ({
  page,
  business,
}) => {
  test.setTimeout(420_000);

  await runTradingNight({
    page,
    business,
    language: 'en',
    t: await createTranslator('en'),
    captureScreen: () => {},
  });

  await expect(getText(page, 'The stall owes you')).toBeVisible();
  await expect(getText(page, '¥14,543.22')).toBeVisible();
});
