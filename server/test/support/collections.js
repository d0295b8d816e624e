// Each function takes a business of either `createTestBusiness` or `createHttpBusiness`.
import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './requests.js';
import { createSale } from './trades.js';

export const BANK_ACCOUNT = {
  accountType: 'personal',
  holderName: 'Chen Wei',
  accountNumber: '6200000000000005',
};

export function linkBankAccount(business, overrides) {
  return readSuccessBody(
    business.post('/bank-link', { ...BANK_ACCOUNT, ...overrides }),
  );
}

/** Links a bank account and issues an unpaid sale of 200.00. */
export async function createCollectableSale(business, options) {
  await linkBankAccount(business);
  return createSale(business, { qty: '100', unitPriceCents: 200, ...options });
}

export function postCollection(business, order, overrides) {
  return business.post('/collections', {
    id: randomUUID(),
    orderId: order.id,
    channel: 'bank',
    ...overrides,
  });
}

export function createCollection(business, order, overrides) {
  return readSuccessBody(postCollection(business, order, overrides));
}

export function getCollection(business, { id }) {
  return readSuccessBody(business.get(`/collections/${id}`));
}

export function withdrawCollection(business, { id }) {
  return business.post(`/collections/${id}/withdraw`);
}

/** Makes the fake provider send its signed webhook. */
export function sendCollectionResult(
  business,
  { channel, providerRef },
  status,
) {
  return business.post('/dev/collections/result', {
    channel,
    providerRef,
    status,
  });
}

export async function completeLatestCollection(business, status) {
  const { items } = await readSuccessBody(business.get('/collections?limit=1'));
  await readSuccessBody(sendCollectionResult(business, items[0], status));
}

export function setCollectionOutcome(business, outcome) {
  return readSuccessBody(
    business.post('/dev/collections/outcome', {
      businessId: business.id,
      outcome,
    }),
  );
}
