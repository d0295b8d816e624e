import {
  createCounterparty,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import {
  disconnectServer,
  getText,
  openApp,
  pressButton,
  pressKeys,
  reconnectServer,
  selectOption,
  selectTab,
  waitForOfflineData,
} from '../support/app.js';
import { createWeighingStall, startTapCounter } from '../support/counter.js';
import { expect, queryDatabase, test } from '../support/fixtures.js';
import { getNewestPaper, selectPrinter } from '../support/printer.js';
import { createSampleStall } from '../support/sample-stall.js';
import { createTranslator } from '../support/screenshots.js';

async function addPlainLine(page) {
  await pressButton(page, /^Tomato/);
  await pressKeys(page, '10');
  await pressButton(page, 'Done');
}

async function addWeighedLine(page) {
  await pressButton(page, /^Tomato/);
  await pressKeys(page, '5');
  await pressButton(page, 'Next');
  await pressKeys(page, '266.5');
  await pressButton(page, 'Done');
}

const SCENARIOS = [
  {
    name: 'a cash sale',
    createStall: createSampleStall,
    async fillSale(page) {
      await addPlainLine(page);
      await selectOption(page, 'Cash');
    },
    expectedTapCount: 5,
    expectedOrder: { totalCents: 2350, paidCents: 2350 },
  },
  {
    name: 'a weighed cash sale',
    createStall: createWeighingStall,
    fillSale: addWeighedLine,
    expectedTapCount: 5,
    expectedOrder: { totalCents: 69103, paidCents: 69103 },
  },
  {
    name: 'a weighed credit sale to a frequent customer',
    createStall: createWeighingStall,
    async fillSale(page) {
      await pressButton(page, /^Walk-in/);
      await pressButton(page, /Golden Wok/);
      await addWeighedLine(page);
    },
    expectedTapCount: 7,
    expectedOrder: { dueCents: 69103, counterparty: { name: 'Golden Wok' } },
  },
];

async function restartOffline(page) {
  await waitForOfflineData(page);
  await disconnectServer(page);
  await page.reload();
}

for (const isOffline of [false, true]) {
  for (const {
    name,
    createStall,
    fillSale,
    expectedTapCount,
    expectedOrder,
  } of SCENARIOS) {
    test(`${name} takes ${expectedTapCount} taps ${isOffline ? 'offline' : 'online'}`, async ({
      page,
      business,
    }) => {
      await createStall(business, 'en');
      await openApp(page, business);
      if (isOffline) {
        await restartOffline(page);
      }
      const getTapCount = await startTapCounter(page);

      await pressButton(page, 'New sale');
      await fillSale(page);
      await pressButton(page, 'Save sale');

      expect(await getTapCount()).toBe(expectedTapCount);
      if (isOffline) {
        await expect(getText(page, 'Pending sync')).toBeVisible();
        await reconnectServer(page);
      }
      await expect(getText(page, 'Record verified')).toBeVisible();
      expect((await business.get('/orders')).body.items[0]).toMatchObject(
        expectedOrder,
      );
    });
  }
}

test.describe('offline, after a night of selling Zucchini to Zhao', () => {
  test.beforeEach(async ({ page, business }) => {
    await createProduct(business, { name: '西红柿' });
    await createCounterparty(business, { name: 'Golden Wok' });
    const order = await createSale(business, {
      product: await createProduct(business, {
        name: 'Zucchini',
        offInventory: true,
      }),
      counterparty: await createCounterparty(business, { name: 'Zhao' }),
      unitPriceCents: 240,
      occurredAt: '2026-01-01T00:00:00Z',
    });
    await queryDatabase(
      'UPDATE trade_orders SET created_at = occurred_at WHERE id = $1',
      [order.id],
    );
    await openApp(page, business);
    await restartOffline(page);
    await pressButton(page, 'New sale');
  });

  test('shows the frequent product first', async ({ page }) => {
    await expect(page.getByRole('button', { name: /\/kg$/ })).toHaveText([
      /^Zucchini/,
      /^西红柿/,
    ]);
  });

  test('finds a product by its pinyin initials', async ({ page }) => {
    await page.getByRole('searchbox').fill('xhs');

    await expect(page.getByRole('button', { name: /\/kg$/ })).toHaveText([
      /^西红柿/,
    ]);
  });

  test('empties the search once a product is chosen', async ({ page }) => {
    await page.getByRole('searchbox').fill('xhs');

    await pressButton(page, /^西红柿/);
    await pressButton(page, 'Close');

    await expect(page.getByRole('searchbox')).toHaveValue('');
  });

  test("offers the first listed customer's last price", async ({ page }) => {
    await pressButton(page, 'Choose customer');
    await pressButton(page, /Zhao|Golden Wok/);
    await pressButton(page, /^Zucchini/);

    await expect(getText(page, 'They last paid ¥2.40')).toBeVisible();
  });
});

test("never shows a held sale's lines in the next sale", async ({
  page,
  business,
}) => {
  await createSampleStall(business, 'en');
  await openApp(page, business);
  await pressButton(page, 'New sale');
  await addPlainLine(page);
  await expect(page.getByTestId('order-lines')).toBeVisible();
  const renderedTexts = await page.evaluateHandle(() => {
    const texts = [];
    new MutationObserver(() => texts.push(document.body.textContent)).observe(
      document.body,
      { childList: true, subtree: true },
    );
    return texts;
  });

  await pressButton(page, 'Hold');

  await expect(getText(page, 'Nothing added yet')).toBeVisible();
  const texts = await renderedTexts.jsonValue();
  expect(texts.find(text => text.includes('Held'))).not.toContain('× ¥2.35');
});

test('prints a weighed sale on Save while offline', async ({
  page,
  business,
}) => {
  await createWeighingStall(business);
  await openApp(page, business);
  await restartOffline(page);
  await selectTab(page, 'Me');
  await pressButton(page, 'Printer');
  await pressButton(page, 'Find printer');
  await selectPrinter(page, await createTranslator('en'), /-58 /);
  await page.reload();
  await pressButton(page, 'New sale');
  await addWeighedLine(page);

  await pressButton(page, 'Save sale');

  await expect(getNewestPaper(page)).toContainText('691.03');
});
