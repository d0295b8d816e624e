import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { createAppointment, sendMarketEvent } from '../support/appointments.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  createSharedOrder,
  createTradingPair,
  sendSale,
} from '../support/linked-trades.js';
import { listAllItems, readSuccessBody } from '../support/requests.js';
import {
  createCounterparty,
  createLot,
  createProduct,
} from '../support/trades.js';
import { createUpload } from '../support/uploads.js';

export async function createApprovedAppointment(business) {
  const appointment = await createAppointment(business, {
    origin: 'Shouguang',
  });
  await readSuccessBody(sendMarketEvent(business, appointment));
  return appointment;
}

/** Resolves to the lot with its `certUrl`. */
export async function createCertifiedLot(business, product, overrides) {
  const { url: certUrl } = await createUpload(business);
  const lot = await createLot(business, product, {
    origin: 'Shouguang',
    certUrl,
    ...overrides,
  });
  return { ...lot, certUrl };
}

/** Returns a trading pair of `seller` and a new buyer. */
export async function addBuyer(seller) {
  const recipient = await createTestBusiness({
    app: seller.app,
    role: 'buyer',
  });
  const counterparty = await createCounterparty(seller, {
    phone: recipient.user.phone,
  });
  return { seller, recipient, counterparty };
}

/** The farm sells 10 kg of a certified `lot` to the stall, which sends 4 kg to the buyer. */
export async function createSupplyChain() {
  const farmPair = await createTradingPair();
  const { seller: farm, recipient: stall } = farmPair;
  const product = await createProduct(farm);
  const lot = await createCertifiedLot(farm, product);
  const purchase = await createSharedOrder(farmPair, { product });
  const [stallProduct] = await listAllItems(stall, '/products');
  const stallPair = await addBuyer(stall);
  const sale = await sendSale(stallPair, { product: stallProduct, qty: '4' });
  return { farm, stall, buyer: stallPair.recipient, lot, purchase, sale };
}

export async function listSources(business, order) {
  const path = `/orders/${order.id}/provenance`;
  return (await readSuccessBody(business.get(path))).sources;
}

export async function listCertUrls(business, order) {
  return (await listSources(business, order)).map(source => source.certUrl);
}

export function getLotTrace(business, lot) {
  return readSuccessBody(business.get(`/lots/${lot.id}/trace`));
}

export function listOpenLots(business, product) {
  return listAllItems(business, `/products/${product.id}/lots`);
}

/** Resolves to `[name, qty]` for each buyer. */
export async function listBuyerQuantities(business, lot, query) {
  const buyers = await listAllItems(business, `/lots/${lot.id}/buyers`, query);
  return buyers.map(({ name, qty }) => [name, qty]);
}

export async function getImageStatus({ app, headers }, url) {
  return (await app.fetchResponse(url, { headers })).status;
}

export function getReceiptPath(business, order) {
  return `/r/${createReceiptToken({ businessId: business.id, orderId: order.id })}`;
}
