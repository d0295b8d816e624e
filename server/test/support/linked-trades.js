import { randomUUID } from 'node:crypto';
import { createTestBusiness } from './businesses.js';
import { assertLedgerInvariants } from './invariants.js';
import { readSuccessBody } from './requests.js';
import { createCounterparty, createSale, getBalanceCents } from './trades.js';

/** Creates a seller whose `counterparty` has the phone of the recipient's owner. */
export async function createTradingPair(recipientOverrides) {
  const seller = await createTestBusiness({
    name: 'Hillside Farm',
    role: 'supplier',
  });
  const recipient = await createTestBusiness({
    app: seller.app,
    name: 'Golden Wok',
    ...recipientOverrides,
  });
  const counterparty = await createCounterparty(seller, {
    phone: recipient.user.phone,
  });
  return { seller, recipient, counterparty };
}

/** Issues a sale to the recipient, of 100.00 unless `options` of `createSale` say otherwise. */
export function sendSale({ seller, counterparty }, options) {
  return createSale(seller, {
    counterparty,
    qty: '10',
    unitPriceCents: 1000,
    ...options,
  });
}

export function confirmOrder(business, order) {
  return business.post(`/orders/${order.id}/confirm`);
}

/** Sends and confirms a sale. Returns the recipient's purchase, whose id is the sale's too. */
export async function createSharedOrder(pair, options) {
  return readSuccessBody(
    confirmOrder(pair.recipient, await sendSale(pair, options)),
  );
}

/** Returns a trading pair with one confirmed `order` of 100.00, as the recipient sees it. */
export async function createLinkedPair(recipientOverrides) {
  const pair = await createTradingPair(recipientOverrides);
  return { ...pair, order: await createSharedOrder(pair) };
}

/** Checks both ledgers' invariants. Returns the seller's and the recipient's `balanceCents`. */
export async function getPairBalances({
  seller,
  recipient,
  counterparty,
  order,
}) {
  await Promise.all([
    assertLedgerInvariants(seller),
    assertLedgerInvariants(recipient),
  ]);
  return [
    await getBalanceCents(seller, counterparty.id),
    await getBalanceCents(recipient, order.counterpartyId),
  ];
}

export function postCounterpartyPayment(business, counterpartyId, overrides) {
  return business.post('/payments', {
    id: randomUUID(),
    counterpartyId,
    side: 'receivable',
    method: 'cash',
    ...overrides,
  });
}

/** Returns the ids of the business's action items, keyed by kind. */
export async function listActionItemIds(business) {
  const { groups } = await readSuccessBody(business.get('/trade-action-items'));
  return Object.fromEntries(
    groups.map(({ kind, items }) => [kind, items.map(item => item.id)]),
  );
}

export async function listNotificationTypes(business) {
  const { items } = await readSuccessBody(business.get('/notifications'));
  return items.map(item => item.type);
}

export async function getCashAccount(business) {
  const { items } = await readSuccessBody(business.get('/accounts'));
  return items.find(account => account.defaultMethod === 'cash');
}
