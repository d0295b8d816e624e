import {
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { chooseSpreadsheet } from '../support/imports.js';

test('fills an empty Stock tab from a spreadsheet', async ({
  page,
  business,
}) => {
  await openApp(page, business);
  await selectTab(page, 'Stock');
  await pressButton(page, 'Import from a spreadsheet');

  await chooseSpreadsheet(
    page,
    'Choose file',
    'stock.csv',
    'Item;Stock;Cost\nTomato;1,200 jin;¥1.80',
  );
  await pressButton(page, 'Choose');
  await selectOption(page, 'Unit cost');
  await pressButton(page, 'Review rows');
  await pressButton(page, 'Import 1 product');
  await pressButton(page, 'Done');

  await expect(getText(page, '1,200 jin')).toBeVisible();
  await expect(getText(page, '¥2,160.00')).toBeVisible();
});
