import { getText } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { createTranslator } from '../support/screenshots.js';
import { runTradingNight } from '../support/trading-night.js';

test('a night of weighed sales, credits and a repayment closes to the cent', async ({
  page,
  business,
}) => {
  test.slow();

  await runTradingNight({
    page,
    business,
    language: 'en',
    t: await createTranslator('en'),
    captureScreen: () => {},
  });

  await expect(getText(page, 'Exactly right')).toBeVisible();
});
