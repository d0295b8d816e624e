import {
  buildLine,
  createCounterparty,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import {
  openApp,
  pressButton,
  selectOption,
  selectTab,
} from '../support/app.js';
import { expect, test } from '../support/fixtures.js';
import { getNewestPaper, selectPrinter } from '../support/printer.js';
import { createTranslator } from '../support/screenshots.js';

const t = await createTranslator('en');

async function printOrder(page, business, order, paperWidthMm = 58) {
  await openApp(page, business);
  await selectTab(page, 'Me');
  await pressButton(page, 'Printer');
  await pressButton(page, 'Find printer');
  await selectPrinter(page, t, new RegExp(`-${paperWidthMm} `));
  await selectOption(page, `${paperWidthMm} mm`);
  await pressButton(page, 'Back');
  await selectTab(page, 'Trade');
  await pressButton(page, new RegExp(order.number));
  await pressButton(page, 'Print receipt');
  return getNewestPaper(page);
}

test('Chinese text survives encoding, and a character outside GBK is replaced', async ({
  page,
  business,
}) => {
  const counterparty = await createCounterparty(business, { name: '𠮷祥饭店' });
  const order = await createSale(business, { counterparty });

  const paper = await printOrder(page, business, order);

  await expect(paper).toContainText('？祥饭店');
});

test('the printed QR code opens the verified receipt', async ({
  page,
  business,
}) => {
  const paper = await printOrder(page, business, await createSale(business));

  await page.goto(await paper.locator('canvas').getAttribute('title'));

  await expect(page.getByText('Receipt verified')).toBeVisible();
});

for (const [paperWidthMm, columnCount] of [
  [58, 32],
  [80, 48],
]) {
  test(`a long name and the largest amount fit ${paperWidthMm} mm paper`, async ({
    page,
    business,
  }) => {
    const product = await createProduct(business, {
      name: '普罗旺斯番茄A级'.repeat(5),
      offInventory: true,
    });
    const order = await createSale(business, {
      lines: [buildLine(product, { unitPriceCents: 9_999_999_999 })],
    });

    const paper = await printOrder(page, business, order, paperWidthMm);

    await expect(paper).toContainText('￥99,999,999.99');
    const lineWidths = (await paper.locator('div').allTextContents()).map(
      text => text.replace(/[^ -~]/g, '..').length,
    );
    expect(Math.max(...lineWidths)).toBe(columnCount);
  });
}
