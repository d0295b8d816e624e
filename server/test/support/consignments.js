// Factories that need only an HTTP client, so the app's tests use them too.
import { randomUUID } from 'node:crypto';
import { listAllItems, readSuccessBody } from './requests.js';
import { createCounterparty, createProduct, postSale } from './trades.js';

/** Receives 1,000 jin of tomatoes in 20 packages at 5%, unless `options` say otherwise. */
export async function postConsignment(business, options = {}) {
  const {
    consignor = await createCounterparty(business, { name: 'Hillside Farm' }),
    product = await createProduct(business, { unit: 'jin' }),
    qty = '1000',
    unit,
    packageCount = 20,
    origin,
    ...overrides
  } = options;
  return business.post('/consignments', {
    id: randomUUID(),
    consignorId: consignor.id,
    commission: { kind: 'percentage', basisPoints: 500 },
    lots: [{ productId: product.id, qty, unit, packageCount, origin }],
    ...overrides,
  });
}

export function createConsignment(business, options) {
  return readSuccessBody(postConsignment(business, options));
}

export function getConsignment(business, { id }) {
  return readSuccessBody(business.get(`/consignments/${id}`));
}

export async function getFirstLot(business, consignment) {
  return (await getConsignment(business, consignment)).lots[0];
}

/** `action` is `close`, `reopen`, `void`, `share`, `unshare` or `block`. */
export function postConsignmentAction(business, { id }, action) {
  return business.post(`/consignments/${id}/${action}`);
}

export function buildConsignedLine({ id, productId, unit }, overrides) {
  return {
    productId,
    consignedLotId: id,
    qty: '100',
    unit,
    unitPriceCents: 200,
    ...overrides,
  };
}

/** Sells from the first lot, by default 100 of its unit at 2.00. */
export function postConsignedSale(business, { lots: [lot] }, options = {}) {
  const {
    qty = '100',
    unit = lot.unit,
    unitPriceCents = 200,
    packageCount,
    ...overrides
  } = options;
  return postSale(business, {
    lines: [
      buildConsignedLine(lot, { qty, unit, unitPriceCents, packageCount }),
    ],
    ...overrides,
  });
}

export function sellConsigned(business, consignment, options) {
  return readSuccessBody(postConsignedSale(business, consignment, options));
}

export function postConsignedLoss(business, { lots: [lot] }, overrides) {
  return business.post('/losses', {
    id: randomUUID(),
    productId: lot.productId,
    consignedLotId: lot.id,
    qty: '50',
    reason: 'spoilage',
    ...overrides,
  });
}

export function recordConsignedLoss(business, consignment, overrides) {
  return readSuccessBody(postConsignedLoss(business, consignment, overrides));
}

export function postCharge(business, { id }, overrides) {
  return business.post(`/consignments/${id}/charges`, {
    id: randomUUID(),
    kind: 'freight',
    amountCents: 3000,
    method: 'cash',
    ...overrides,
  });
}

export function createCharge(business, consignment, overrides) {
  return readSuccessBody(postCharge(business, consignment, overrides));
}

export function voidCharge(business, { id }) {
  return readSuccessBody(business.post(`/consignment-charges/${id}/void`));
}

export function previewSettlement(business, { id }) {
  return readSuccessBody(
    business.get(`/consignments/${id}/settlement-preview`),
  );
}

export function postSettlement(business, preview, id = randomUUID()) {
  return business.post(`/consignments/${preview.consignmentId}/settlements`, {
    id,
    figuresHash: preview.figuresHash,
  });
}

export async function settleConsignment(business, consignment) {
  return readSuccessBody(
    postSettlement(business, await previewSettlement(business, consignment)),
  );
}

export function getSettlement(business, { id }) {
  return readSuccessBody(business.get(`/settlements/${id}`));
}

export function confirmSettlement(business, { id }) {
  return readSuccessBody(business.post(`/settlements/${id}/confirm`));
}

/** Receives a consignment from the business that `phone` owns, and shares it with that business. */
export async function createSharedConsignment(business, phone, options) {
  const consignor = await createCounterparty(business, {
    name: 'Hillside Farm',
    phone,
  });
  const consignment = await createConsignment(business, {
    consignor,
    ...options,
  });
  return readSuccessBody(postConsignmentAction(business, consignment, 'share'));
}

export function listConsignmentActionItems(business) {
  return listAllItems(business, '/consignment-action-items');
}
