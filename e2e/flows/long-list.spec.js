import { range } from 'es-toolkit';
import { upgradeBusiness } from '../../server/test/support/plans.js';
import {
  createCounterparty,
  createProduct,
  createSale,
} from '../../server/test/support/trades.js';
import { getText, openApp, selectTab } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

const SCROLL_STEP = 400;

/** Returns a function that posts one sale for each whole amount in yuan, in their order. */
async function createSalePoster(business) {
  await upgradeBusiness(business);
  const product = await createProduct(business, { offInventory: true });
  const counterparty = await createCounterparty(business);
  return async function postSales(amounts) {
    const orders = [];
    for (const amount of amounts) {
      const sale = { product, counterparty, unitPriceCents: amount * 100 };
      orders.push(await createSale(business, sale));
    }
    return orders;
  };
}

/** Scrolls the list by `step` pixels a frame, until the row with `text` is at its centre. */
function scrollToText(page, text, step) {
  return page.waitForFunction(
    ([rowText, distance]) => {
      // Scrolling pauses while the centre has no row, so that it never passes unrendered rows.
      let list = document
        .elementFromPoint(innerWidth / 2, innerHeight / 2)
        .closest('[style*="position: absolute"][style*="top"]');
      while (list && getComputedStyle(list).overflowY !== 'auto') {
        list = list.parentElement;
      }
      const row = [...(list?.querySelectorAll('button') ?? [])].find(button =>
        button.textContent.includes(rowText),
      );
      list?.scrollBy(0, distance);
      row?.scrollIntoView({ block: 'center' });
      return Boolean(row);
    },
    [text, step],
  );
}

test('keeps the scroll position when sales that arrived meanwhile are loaded above it', async ({
  page,
  business,
}) => {
  const postSales = await createSalePoster(business);
  const orders = await postSales(range(1, 161));
  await openApp(page, business);
  await selectTab(page, 'Trade');
  await scrollToText(page, '¥3.00', SCROLL_STEP);
  await postSales(range(161, 181));
  await business.post(`/orders/${orders[2].id}/cancel`);
  await expect(
    page.getByRole('button', { name: /¥3\.00.*Cancelled/ }),
  ).toBeInViewport();

  const firstPageGate = Promise.withResolvers();
  const isFirstPage = ({ pathname, searchParams }) =>
    pathname === '/orders' &&
    searchParams.has('direction') &&
    !searchParams.has('cursor');
  await page.route(isFirstPage, route =>
    firstPageGate.promise.then(() => route.continue()),
  );
  await scrollToText(page, '¥70.00', -SCROLL_STEP);
  const row = getText(page, '¥70.00');
  const readRowOffset = () =>
    row.evaluate(text => text.closest('[style*="absolute"]').offsetTop);
  const initialOffset = await readRowOffset();
  firstPageGate.resolve();

  await expect.poll(readRowOffset).toBeGreaterThan(initialOffset + 1000);
  await expect(row).toBeInViewport();
});

test('shows a new sale at the top of a list that fills the screen', async ({
  page,
  business,
}) => {
  const postSales = await createSalePoster(business);
  await postSales(range(1, 21));
  await openApp(page, business);
  await selectTab(page, 'Trade');
  await expect(getText(page, '¥20.00')).toBeInViewport();

  await postSales([21, 22]);

  await expect(getText(page, '¥22.00')).toBeInViewport({ ratio: 1 });
});
