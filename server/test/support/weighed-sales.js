import {
  buildDeposit,
  buildLine,
  createCrateType,
  createSale,
  createStockedProduct,
} from './trades.js';

/** Issues 690.00: 251.5 jin in 5 crates at 2.35, less a discount of 1.03, plus 5 deposits of 20.00. */
export async function createWeighedSale(
  business,
  { product, crateType, ...overrides } = {},
) {
  const stockedProduct =
    product ??
    (await createStockedProduct(business, { unit: 'jin', qty: '1000' }));
  const line = buildLine(stockedProduct, {
    qty: '251.5',
    unitPriceCents: 235,
    packageCount: 5,
    grossWeights: ['266.5'],
    tare: '3',
  });
  return createSale(business, {
    lines: [line],
    discountCents: 103,
    deposits: [buildDeposit(crateType ?? (await createCrateType(business)), 5)],
    ...overrides,
  });
}
