// Businesses that trade with each other on a running server, for the app's tests.
import { createHttpBusiness } from './http-businesses.js';
import { readSuccessBody } from './requests.js';
import { createCounterparty, createSale } from './trades.js';

/** Adds `recipient` to the seller's counterparties, under its own name and its owner's phone. */
export function createRecipientCounterparty(seller, { profile, user }) {
  return createCounterparty(seller, {
    name: profile.businesses[0].name,
    phone: user.phone,
  });
}

/** Has Hillside Farm send Chen Fresh Produce a `sale` of 10 kg of Tomato for 100.00. */
export async function createIncomingSale() {
  const [seller, recipient] = await Promise.all([
    createHttpBusiness({ name: 'Hillside Farm', role: 'supplier' }),
    createHttpBusiness(),
  ]);
  const counterparty = await createRecipientCounterparty(seller, recipient);
  const sale = await createSale(seller, {
    counterparty,
    qty: '10',
    unitPriceCents: 1000,
  });
  return { seller, recipient, counterparty, sale };
}

export async function createConfirmedSale() {
  const trade = await createIncomingSale();
  await readSuccessBody(
    trade.recipient.post(`/orders/${trade.sale.id}/confirm`),
  );
  return trade;
}
