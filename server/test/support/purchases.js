import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './requests.js';
import { postSale } from './trades.js';

/** Takes the options of `buildSaleInput`. */
export function postPurchase(business, options) {
  return postSale(business, { ...options, direction: 'purchase' });
}

export function createPurchase(business, options) {
  return readSuccessBody(postPurchase(business, options));
}

/** Builds a receipt of 10 units of each of `products`, at 10.00 a lot. */
export function buildReceiptInput(products, lotOverrides) {
  return {
    id: randomUUID(),
    lots: products.map(product => ({
      productId: product.id,
      qty: '10',
      costCents: 1000,
      ...lotOverrides,
    })),
  };
}
