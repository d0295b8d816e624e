// Factories for losses and stock counts. They need only an HTTP client.
import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './requests.js';
import { createLot, createProduct } from './trades.js';

/** Creates a product with one lot for each `[qty, costCents]`; by default 10 at 10.00, then 10 at 20.00. */
export async function createProductWithLots(
  business,
  receipts = [
    ['10', 10000],
    ['10', 20000],
  ],
) {
  const product = await createProduct(business);
  const lots = [];
  for (const [qty, costCents] of receipts) {
    lots.push(await createLot(business, product, { qty, costCents }));
  }
  return { product, lots };
}

export function postLoss(business, product, overrides) {
  return business.post('/losses', {
    id: randomUUID(),
    productId: product.id,
    qty: '5',
    reason: 'spoilage',
    ...overrides,
  });
}

export function createLoss(business, product, overrides) {
  return readSuccessBody(postLoss(business, product, overrides));
}

export function voidLoss(business, loss) {
  return business.post(`/losses/${loss.id}/void`);
}

/** Each of `lines` is `[product, countedQty, expectedQty]`, the last being optional. */
export function postStockCount(business, lines, id = randomUUID()) {
  return business.post('/stock-counts', {
    id,
    lines: lines.map(([product, countedQty, expectedQty]) => ({
      productId: product.id,
      countedQty,
      expectedQty,
    })),
  });
}

export function createStockCount(business, lines) {
  return readSuccessBody(postStockCount(business, lines));
}

export async function listLosses(business, queryString = '') {
  return (await readSuccessBody(business.get(`/losses?${queryString}`))).items;
}

/** Returns `[remainingQty, remainingValueCents]` for each open lot, oldest first. */
export async function listLotBalances(business, product) {
  const { items } = await readSuccessBody(
    business.get(`/products/${product.id}/lots`),
  );
  return items.map(lot => [lot.remainingQty, lot.remainingValueCents]);
}
