import { randomUUID } from 'node:crypto';
import { listAllItems, readSuccessBody } from './requests.js';

/** Credits the order's first line, with a return to stock unless `credit` has another `kind`. */
export function postCredit(business, order, credit, overrides) {
  return business.post(`/orders/${order.id}/credit-notes`, {
    id: randomUUID(),
    lines: [{ lineId: order.lines[0].id, kind: 'return_to_stock', ...credit }],
    ...overrides,
  });
}

export function createCredit(business, order, credit, overrides) {
  return readSuccessBody(postCredit(business, order, credit, overrides));
}

export function createAllowance(business, order, amountCents) {
  return createCredit(business, order, { kind: 'allowance', amountCents });
}

/** Replaces a one-line order. `line` holds the changes to its line. */
export function postReplacement(business, order, { line, ...overrides } = {}) {
  const { productId, qty, unit, unitPriceCents } = order.lines[0];
  return business.post(`/orders/${order.id}/replacement`, {
    id: randomUUID(),
    direction: order.direction,
    counterpartyId: order.counterpartyId,
    lines: [{ productId, qty, unit, unitPriceCents, ...line }],
    ...overrides,
  });
}

export function createReplacement(business, order, options) {
  return readSuccessBody(postReplacement(business, order, options));
}

/** Returns `count` crates of the type and counterparty of the order's first deposit. */
export function postCrateReturn(business, order, count, overrides) {
  return business.post('/crate-returns', {
    id: randomUUID(),
    counterpartyId: order.counterpartyId,
    crateTypeId: order.deposits[0].crateTypeId,
    count,
    ...overrides,
  });
}

export function listCrateBalances(business) {
  return listAllItems(business, '/crate-balances');
}

export async function getWalkInCounterparty(business) {
  const counterparties = await listAllItems(business, '/counterparties');
  return counterparties.find(({ isWalkIn }) => isWalkIn);
}
