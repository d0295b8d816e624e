import { openApp } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

test('stores crate types and appointments before their screens are opened', async ({
  page,
  business,
}) => {
  await openApp(page, business);

  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage)))
    .toEqual(
      expect.arrayContaining([
        expect.stringContaining('"/crate-types"'),
        expect.stringContaining('"/appointments"'),
      ]),
    );
});
