import { createSampleWorkbook } from '../../server/test/support/sample-workbook.js';
import { createProduct } from '../../server/test/support/trades.js';
import {
  getControl,
  getText,
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { chooseSpreadsheet } from '../support/imports.js';
import { defineTour } from '../support/screenshots.js';

function createStockWorkbook(t, { hasErrors }) {
  const getName = key => t(`products.produce.${key}`);
  const [title, cost, total] =
    t('common.appName') === 'Dawnstall'
      ? ['January stock', 'Cost', 'Total']
      : ['一月库存表', '成本', '合计'];
  return createSampleWorkbook({
    [t('common.tabs.Stock')]: [
      [title],
      [
        '#',
        ...['name', 'unit', 'price', 'qty'].map(field =>
          t(`imports.fields.${field}`),
        ),
        cost,
      ],
      [1, getName('tomato'), t('formats.units.jin'), 2.35, 1200, 1.8],
      [2, getName('cucumber'), 'kg', hasErrors ? '3-4' : 3.5, 640],
      [
        3,
        getName('orange'),
        t('formats.units.box', { count: 1 }),
        56,
        hasErrors ? '96 kg' : 96,
        46,
      ],
      [4, getName('garlic'), 'kg', 9],
      [5, getName('potato'), 'kg', 2.4, 3000, 1.5],
      [],
      [total, null, null, null, 4936],
    ],
    Sheet2: [],
  });
}

function createCounterpartyCsv(t) {
  const rows = Array.from(
    { length: 10_000 },
    (_, index) =>
      `${t('imports.roles.customer')} ${index + 1},${13800100000 + index},${index * 7.5 - 15},15`,
  );
  return ['Name,Phone,Balance,Terms', ...rows].join('\n');
}

defineTour('import', async ({ page, business, t, captureScreen }) => {
  const chooseLabel = t('imports.chooseFile');
  await openApp(page, business);
  await selectTab(page, t('common.tabs.Stock'));
  await getText(page, t('imports.open')).waitFor();
  await captureScreen('01-empty-stock');
  await pressButton(page, t('imports.open'));
  await createProduct(business, { name: t('products.produce.potato') });
  await Promise.all([
    page.waitForEvent('download'),
    getText(page, t('imports.template')).click(),
  ]);
  await captureScreen('02-file');

  await chooseSpreadsheet(
    page,
    chooseLabel,
    'old.xls',
    Buffer.from('d0cf11e0', 'hex'),
  );
  await getText(page, t('imports.errors.import_file_legacy')).waitFor();
  await captureScreen('03-refused');

  await chooseSpreadsheet(
    page,
    chooseLabel,
    '2027-01.xlsx',
    await createStockWorkbook(t, { hasErrors: true }),
  );
  await getText(page, t('imports.columnsTitle')).waitFor();
  await captureScreen('04-columns');
  await pressButton(page, t('imports.chooseField'));
  await captureScreen('05-field');
  await selectOption(page, t('imports.fields.unitCost'));
  await pressButton(page, t('imports.checkRows'));
  await captureScreen('06-errors');

  await chooseSpreadsheet(
    page,
    t('imports.chooseAgain'),
    '2027-01.xlsx',
    await createStockWorkbook(t, { hasErrors: false }),
  );
  await getText(page, t('imports.stockValue')).waitFor();
  await captureScreen('07-new');
  await selectOption(page, `${t('imports.filters.all')} 9`);
  await captureScreen('08-all');
  await pressButton(page, t('imports.kinds.products.submit', { count: 4 }));
  await getText(page, t('imports.finish')).waitFor();
  await captureScreen('09-result');

  await pressButton(page, t('imports.kinds.counterparties.next'));
  await captureScreen('10-counterparties');
  await chooseSpreadsheet(
    page,
    chooseLabel,
    'debts.csv',
    createCounterpartyCsv(t),
  );
  await pressButton(page, t('imports.checkRows'));
  await captureScreen('11-kind');
  await selectOption(page, t('imports.roles.customer'));
  await getControl(
    page,
    'radio',
    `${t('imports.filters.new')} 10000`,
  ).waitFor();
  await captureScreen('12-largest');
});
