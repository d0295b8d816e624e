import { createWeighedSale } from '../../server/test/support/weighed-sales.js';
import {
  getText,
  openApp,
  pressButton,
  pressKeys,
  selectOption,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('a return as waste with its crate reduces the debt and the crates out', async ({
  page,
  business,
}) => {
  await createWeighedSale(business);
  await openApp(page, business);
  await pressButton(page, /^Golden Wok/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Return or allowance');

  await pressButton(page, /^Tomato/);
  await selectOption(page, 'Waste');
  await pressKeys(page, '50.2');
  await pressButton(page, 'Done');
  await pressButton(page, /^Plastic crate/);
  await pressKeys(page, '1');
  await pressButton(page, 'Done');
  await expect(getText(page, '¥137.77')).toBeVisible();
  await pressButton(page, 'Save credit note');

  await expect(getText(page, '¥552.23 due')).toBeVisible();
  await pressButton(page, 'Back');
  await selectTab(page, 'Me');
  await pressButton(page, 'Crates');
  await expect(getText(page, 'Plastic crate × 4')).toBeVisible();
  await selectTab(page, 'History');
  await expect(getText(page, '1 back')).toBeVisible();
});
