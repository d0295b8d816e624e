import seedrandom from 'seedrandom';
import { createHttpBusiness } from '../../server/test/support/http-businesses';
import {
  createCounterparty,
  createStockedProduct,
  getStock,
} from '../../server/test/support/trades';
import { createFakeServices, createFakeStorage } from '../../test/fakeServices';
import { startFaultProxy } from '../../test/faultProxy';
import { startHeadlessApp } from '../../test/headlessApp';
import {
  buildCounterpartyRequest,
  buildExpenseRequest,
  buildLossRequest,
  buildProductRequest,
  buildSaleRequest,
} from '../../test/queuedRecords';
import { isDeferred, useOfflineQueueStore } from '../store/offlineQueue';
import { syncNow } from './queueSync';
import { submitRecord } from './submitRecord';

const FAULTS = [
  'dropRequest',
  'dropResponse',
  'repeatRequest',
  'serverError',
  'killApp',
];
const FAULT_PROBABILITY = 0.3;
const LIST_PATHS = [
  '/counterparties',
  '/products',
  '/orders',
  '/losses',
  '/ledger',
];

/** Builds 200 records: 20 customers, 20 products, 120 sales, 20 losses and 20 expenses. */
async function buildRequests(stockedSale) {
  const requests = [];
  for (let index = 0; index < 20; index++) {
    const customer = buildCounterpartyRequest({ name: `Customer ${index}` });
    const product = buildProductRequest({ name: `Product ${index}` });
    requests.push(
      customer,
      product,
      buildSaleRequest({ counterparty: customer.body, product: product.body }),
      ...Array.from({ length: 5 }, () => buildSaleRequest(stockedSale)),
      buildLossRequest(stockedSale.product),
      await buildExpenseRequest({ imageCount: index % 3 }),
    );
  }
  return requests;
}

async function listServerIds(business) {
  const responses = await Promise.all(
    LIST_PATHS.map(path => business.get(`${path}?limit=500`)),
  );
  return responses.flatMap(({ body }) =>
    body.items.map(item => (item.financeEntry ?? item).id),
  );
}

async function cloneStorage(storage) {
  return createFakeStorage(await storage.getMany(await storage.getAllKeys()));
}

function hasSendableItems() {
  return useOfflineQueueStore
    .getState()
    .items.some(item => item.syncStatus === 'pending' || isDeferred(item));
}

let proxy;
beforeAll(async () => {
  proxy = await startFaultProxy();
});
afterAll(() => proxy.stopProxy());

test('delivers 200 queued records exactly once through dropped responses, repeats and restarts', async () => {
  const generateRandom = seedrandom('queue-faults');
  const business = await createHttpBusiness();
  const product = await createStockedProduct(business, { qty: '500' });
  const counterparty = await createCounterparty(business);
  const initialIds = await listServerIds(business);
  const services = createFakeServices(business);
  services.config.serverUrl = proxy.serverUrl;
  services.network.setConnected(false);
  let stopApp = await startHeadlessApp(services);
  const requests = await buildRequests({ product, counterparty });
  await Promise.all(requests.map(submitRecord));

  const injectedFaults = new Set();
  let storageAtKill = null;
  proxy.selectFault.mockImplementation(async route => {
    if (storageAtKill) {
      return 'dropRequest';
    }
    if (route.startsWith('GET') || generateRandom() > FAULT_PROBABILITY) {
      return undefined;
    }
    const fault = FAULTS[Math.floor(generateRandom() * FAULTS.length)];
    injectedFaults.add(fault);
    if (fault !== 'killApp') {
      return fault;
    }
    // The server processes the request, and whatever the app writes from now on is lost.
    storageAtKill = await cloneStorage(services.storage);
    return 'dropResponse';
  });
  services.network.setConnected(true);
  while (hasSendableItems()) {
    await Promise.allSettled([syncNow()]);
    if (storageAtKill) {
      await stopApp();
      services.storage = storageAtKill;
      storageAtKill = null;
      stopApp = await startHeadlessApp(services);
    }
  }
  await stopApp();

  const expectedIds = [...initialIds, ...requests.map(({ body }) => body.id)];
  expect(injectedFaults).toEqual(new Set(FAULTS));
  expect((await listServerIds(business)).sort()).toEqual(expectedIds.sort());
  expect((await getStock(business, product.id)).onHand).toBe('380.000');
});
