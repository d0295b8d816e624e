import { randomUUID } from 'node:crypto';
import { linkBankAccount } from '../test/support/collections.js';
import { listAccounts } from '../test/support/finance.js';
import { createProductionBusiness } from '../test/support/production-businesses.js';
import { createCounterparty, createProduct } from '../test/support/trades.js';
import {
  buildEffects,
  confirmIncomingSale,
  issueSale,
  sendWrite,
} from './operations.js';

const BUSINESS_COUNT = 6;
/** Indexes of seller and buyer. The cycle makes transactions need each other's locks. */
const LINKS = [
  [0, 1],
  [1, 2],
  [2, 0],
  [3, 0],
];
const OPENING_QTY = 1_000_000;

async function createProductWithStock(client, name) {
  const product = await createProduct(client.business, { name });
  const id = randomUUID();
  await sendWrite(client, {
    name: 'lot',
    path: '/lots',
    body: {
      id,
      productId: product.id,
      qty: String(OPENING_QTY),
      costCents: 87_654_321,
    },
    effects: buildEffects(client.business, id, { stock: OPENING_QTY }),
  });
  return product;
}

async function createBusiness(deployment) {
  const business = await createProductionBusiness({
    serverUrl: deployment.servers[0].serverUrl,
    gateway: deployment.smsGateway,
  });
  await linkBankAccount(business);
  const [cashAccount] = await listAccounts(business);
  return {
    ...business,
    cashAccountId: cashAccount.id,
    products: await Promise.all(
      ['Tomato', 'Cabbage'].map(name =>
        createProductWithStock({ deployment, business }, name),
      ),
    ),
    customers: [await createCounterparty(business)],
    sales: [],
    incomingSales: [],
  };
}

/** Creates stocked businesses with a first sale. A linked customer has its business as `buyer`. */
export async function createBusinesses(deployment, random) {
  const businesses = [];
  while (businesses.length < BUSINESS_COUNT) {
    const business = await createBusiness(deployment);
    await issueSale({ deployment, business, random });
    businesses.push(business);
  }
  // The paid plan has no order limit, and the production server sells it only through a store.
  await deployment.queryRows(
    "UPDATE businesses SET plan_expires_at = now() + interval '1 year'",
  );
  for (const indexes of LINKS) {
    const [seller, buyer] = indexes.map(index => businesses[index]);
    const { id } = await createCounterparty(seller, {
      name: 'Linked buyer',
      phone: buyer.phone,
    });
    const customer = { id, buyer };
    seller.customers.push(customer);
    await issueSale({ deployment, business: seller, random }, customer);
    await confirmIncomingSale({ deployment, business: buyer, random });
  }
  return businesses;
}
