// Factories that need only an HTTP client, so the app's tests use them too.
import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './requests.js';

export function createProduct(business, overrides) {
  const input = {
    id: randomUUID(),
    name: 'Tomato',
    unit: 'kg',
    defaultPriceCents: 200,
    ...overrides,
  };
  return readSuccessBody(business.post('/products', input));
}

export function createLot(
  business,
  product,
  { qty = '100', costCents = 10000, ...overrides } = {},
) {
  const input = {
    id: randomUUID(),
    productId: product.id,
    qty,
    costCents,
    ...overrides,
  };
  return readSuccessBody(business.post('/lots', input));
}

export async function createStockedProduct(
  business,
  { qty, costCents, ...overrides } = {},
) {
  const product = await createProduct(business, overrides);
  await createLot(business, product, { qty, costCents });
  return product;
}

export function createCounterparty(business, overrides) {
  return readSuccessBody(
    business.post('/counterparties', {
      id: randomUUID(),
      name: 'Golden Wok',
      ...overrides,
    }),
  );
}

export function createCrateType(business, overrides) {
  return readSuccessBody(
    business.post('/crate-types', {
      id: randomUUID(),
      name: 'Plastic crate',
      depositCents: 2000,
      ...overrides,
    }),
  );
}

export function buildDeposit(
  crateType,
  count,
  unitPriceCents = crateType.depositCents,
) {
  return { crateTypeId: crateType.id, count, unitPriceCents };
}

export function buildLine(
  product,
  {
    qty = '1',
    unit = product.unit,
    unitPriceCents = product.defaultPriceCents,
    packageCount,
    grossWeights,
    tare,
  } = {},
) {
  return {
    productId: product.id,
    qty,
    unit,
    unitPriceCents,
    packageCount,
    grossWeights,
    tare,
  };
}

/** Builds a one-line sale. It creates a counterparty and an off-inventory product unless given. */
export async function buildSaleInput(business, options = {}) {
  const {
    product,
    counterparty,
    qty,
    unit,
    unitPriceCents,
    lines,
    ...overrides
  } = options;
  const getProduct = () =>
    product ?? createProduct(business, { offInventory: true });
  return {
    id: randomUUID(),
    direction: 'sale',
    counterpartyId: (counterparty ?? (await createCounterparty(business))).id,
    lines: lines ?? [
      buildLine(await getProduct(), { qty, unit, unitPriceCents }),
    ],
    ...overrides,
  };
}

export async function postSale(business, options) {
  return business.post('/orders', await buildSaleInput(business, options));
}

export function createSale(business, options) {
  return readSuccessBody(postSale(business, options));
}

export function postPayment(business, order, overrides) {
  return business.post(`/orders/${order.id}/payments`, {
    id: randomUUID(),
    method: 'cash',
    ...overrides,
  });
}

export function cancelOrder(business, order) {
  return business.post(`/orders/${order.id}/cancel`);
}

export function getOrder(business, orderId) {
  return readSuccessBody(business.get(`/orders/${orderId}`));
}

export async function getStock(business, productId) {
  const { onHand, valueCents } = await readSuccessBody(
    business.get(`/products/${productId}`),
  );
  return { onHand, valueCents };
}

export async function getBalanceCents(business, counterpartyId) {
  return (
    await readSuccessBody(business.get(`/counterparties/${counterpartyId}`))
  ).balanceCents;
}
