// Factories that need only an HTTP client, so the app's tests use them too.
import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './requests.js';
import { createCounterparty, createProduct, createSale } from './trades.js';

function postTender(business, path, overrides) {
  return business.post(path, {
    id: randomUUID(),
    side: 'receivable',
    method: 'cash',
    amountCents: 0,
    ...overrides,
  });
}

export function postRepayment(business, { id }, overrides) {
  return postTender(business, `/counterparties/${id}/repayments`, overrides);
}

/** Returns the repayment's payment. */
export async function createRepayment(business, counterparty, overrides) {
  return (
    await readSuccessBody(postRepayment(business, counterparty, overrides))
  ).payment;
}

export function postRefund(business, { id }, overrides) {
  return postTender(business, `/counterparties/${id}/refunds`, overrides);
}

export function postReversal(business, { id }) {
  return business.post(`/payments/${id}/reverse`, { reason: 'Typed twice' });
}

export function postOpeningBalance(business, { id }, input) {
  return business.post(`/counterparties/${id}/opening-balance`, {
    side: 'receivable',
    ...input,
  });
}

export function getOpenItems(business, { id }, side = 'receivable') {
  return readSuccessBody(
    business.get(`/counterparties/${id}/open-items?side=${side}`),
  );
}

export async function listDueCents(business, counterparty, side) {
  const { items } = await getOpenItems(business, counterparty, side);
  return items.map(item => item.dueCents);
}

/** Creates a customer who owes an opening balance of 1,200.00 and `orders` of 860.50 and 1,045.00. */
export async function createDebtor(business, overrides) {
  const counterparty = await createCounterparty(business, overrides);
  await readSuccessBody(
    postOpeningBalance(business, counterparty, { amountCents: 120000 }),
  );
  const product = await createProduct(business, { offInventory: true });
  const orders = [];
  for (const unitPriceCents of [86050, 104500]) {
    orders.push(
      await createSale(business, { counterparty, product, unitPriceCents }),
    );
  }
  return { ...counterparty, orders };
}
