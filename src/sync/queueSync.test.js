import { createHttpBusiness } from '../../server/test/support/http-businesses';
import {
  createCounterparty,
  createStockedProduct,
  getStock,
} from '../../server/test/support/trades';
import { createFakeServices } from '../../test/fakeServices';
import { startFaultProxy } from '../../test/faultProxy';
import { startHeadlessApp, waitForSyncStatus } from '../../test/headlessApp';
import {
  buildCounterpartyRequest,
  buildExpenseRequest,
  buildSaleRequest,
} from '../../test/queuedRecords';
import { apiClient } from '../api/client';
import { clearQueries } from '../api/queryClient';
import { createBusinessConfig } from '../api/queryHooks';
import { useConnectionStore } from '../store/connection';
import {
  findQueueItem,
  isUnsynced,
  removeQueueItem,
  removeUnreferencedImages,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { startSession, useSessionStore } from '../store/session';
import { syncNow } from './queueSync';
import { resendQueueItem, submitRecord } from './submitRecord';

let business, product, counterparty, proxy, services, stopApp;

beforeEach(async () => {
  business = await createHttpBusiness();
  product = await createStockedProduct(business, { qty: '100' });
  counterparty = await createCounterparty(business);
  proxy = await startFaultProxy();
  services = createFakeServices(business);
  services.config.serverUrl = proxy.serverUrl;
  stopApp = await startHeadlessApp(services);
});

afterEach(async () => {
  await stopApp();
  proxy.stopProxy();
});

const buildSale = overrides =>
  buildSaleRequest({ product, counterparty, ...overrides });

async function restartApp() {
  await stopApp();
  stopApp = await startHeadlessApp(services);
}

async function switchUser({ token, profile }) {
  await startSession({ token, ...profile });
  await restartApp();
}

async function submitOffline(...requests) {
  services.network.setConnected(false);
  for (const request of requests) {
    await submitRecord(request);
  }
}

function reconnectAndSync() {
  services.network.setConnected(true);
  return syncNow();
}

async function countOrders() {
  return (await business.get('/orders')).body.items.length;
}

function readProduct() {
  return apiClient.get(
    `/products/${product.id}`,
    createBusinessConfig(business.id),
  );
}

test('syncs by itself when the connection returns', async () => {
  const sale = buildSale();
  await submitOffline(sale);

  services.network.setConnected(true);

  await waitForSyncStatus(sale, 'synced');
});

test('retries by itself after a server error', async () => {
  const sale = buildSale();
  proxy.selectFault.mockReturnValueOnce('serverError');

  await submitRecord(sale);

  await waitForSyncStatus(sale, 'synced');
});

test('sends an offline sale with consent to a shortage', async () => {
  await submitOffline(buildSale({ qty: '120' }));

  await reconnectAndSync();

  expect((await getStock(business, product.id)).onHand).toBe('-20.000');
});

describe('refusals', () => {
  test('syncs A and C, and keeps the refused B with its reason', async () => {
    const unknownCounterparty = buildCounterpartyRequest().body;
    await submitOffline(
      buildSale(),
      buildSale({ counterparty: unknownCounterparty }),
      buildSale(),
    );

    await reconnectAndSync();

    expect(useOfflineQueueStore.getState().items).toMatchObject([
      { syncStatus: 'synced' },
      { syncStatus: 'rejected', error: { code: 'not_found' } },
      { syncStatus: 'synced' },
    ]);
  });

  test('sends a blocked sale once its customer is fixed', async () => {
    const customer = buildCounterpartyRequest({ name: 'Li', phone: '1' });
    const sale = buildSale({ counterparty: customer.body });
    await submitOffline(customer, sale);
    await reconnectAndSync();

    await submitRecord(
      buildCounterpartyRequest({ id: customer.body.id, name: 'Li' }),
    );

    await waitForSyncStatus(sale, 'synced');
    expect(proxy.countRequests('POST /orders')).toBe(1);
  });

  test('gives a refusal to the open form and leaves nothing queued', async () => {
    const sale = buildSale({ qty: '120' });

    await expect(submitRecord(sale)).rejects.toMatchObject({
      code: 'stock_shortage',
    });

    await restartApp();
    expect(findQueueItem(sale.body.id)).toBeUndefined();
  });
});

describe('duplicates', () => {
  test('creates one order from a sale sent twice at once and again after a lost response', async () => {
    const sale = buildSale();
    proxy.setFaults({ 'POST /orders': 'dropResponse' });
    await submitRecord(sale);

    proxy.setFaults({ 'POST /orders': 'repeatRequest' });

    await waitForSyncStatus(sale, 'synced');
    expect(await countOrders()).toBe(1);
  });

  test('refuses a read while a sale may or may not be on the server', async () => {
    proxy.setFaults({ 'POST /orders': 'dropResponse' });

    await submitRecord(buildSale());

    await expect(readProduct()).rejects.toMatchObject({
      code: 'connection_failed',
    });
  });

  test('still refuses a read when the retry of a lost response gets a 500', async () => {
    proxy.setFaults({ 'POST /orders': 'dropResponse' });
    await submitRecord(buildSale());
    proxy.setFaults({ 'POST /orders': 'serverError' });

    await Promise.allSettled([syncNow()]);

    await expect(readProduct()).rejects.toMatchObject({
      code: 'connection_failed',
    });
  });

  test('repeats a read that overlapped a sale', async () => {
    const readArrival = new Promise(resolve =>
      proxy.selectFault.mockImplementationOnce(() => new Promise(resolve)),
    );
    const productPromise = readProduct();
    const releaseRead = await readArrival;

    await submitRecord(buildSale());
    releaseRead();

    await productPromise;
    expect(proxy.countRequests(`GET /products/${product.id}`)).toBe(2);
  });

  test('stops counting an edit whose first version reached the server', async () => {
    const sale = buildSale();
    await submitRecord(sale);
    await submitOffline({ ...sale, body: { ...sale.body, discountCents: 50 } });

    await reconnectAndSync();

    const item = findQueueItem(sale.body.id);
    expect(item.error.code).toBe('id_conflict');
    expect(isUnsynced(item)).toBe(false);
  });
});

describe('a sale that keeps failing', () => {
  async function submitAndRetry(request) {
    await submitRecord(request);
    for (let retryCount = 0; retryCount < 4; retryCount++) {
      await Promise.allSettled([syncNow()]);
    }
  }

  test('stops blocking reads', async () => {
    proxy.setFaults({ 'POST /orders': 'dropRequest' });

    await submitAndRetry(buildSale());

    expect((await readProduct()).onHand).toBe('100.000');
  });

  test('stops blocking later records', async () => {
    proxy.setFaults({ 'POST /orders': 'serverError' });
    await submitAndRetry(buildSale());

    const result = await submitRecord(buildCounterpartyRequest({ name: 'Li' }));

    expect(result).toEqual({ isSynced: true });
  });

  test('is marked synced when only its responses were lost', async () => {
    const sale = buildSale();
    proxy.setFaults({ 'POST /orders': 'dropResponse' });

    await submitAndRetry(sale);

    expect(findQueueItem(sale.body.id).syncStatus).toBe('synced');
  });

  test('is sent again after a restart', async () => {
    const sale = buildSale();
    proxy.setFaults({ 'POST /orders': 'serverError' });
    await submitAndRetry(sale);
    proxy.setFaults({});

    await restartApp();

    await waitForSyncStatus(sale, 'synced');
  });

  test('counts no failure while the whole server is down', async () => {
    const sale = buildSale();
    proxy.selectFault.mockReturnValue('serverError');

    await submitRecord(sale);

    expect(findQueueItem(sale.body.id).failureCount).toBeUndefined();
  });
});

describe('another user signing in', () => {
  beforeEach(async () => {
    await submitOffline(buildSale(), buildSale());
    await switchUser(await createHttpBusiness());
    await reconnectAndSync();
  });

  test("neither sends nor shows the first user's sales", () => {
    expect(proxy.countRequests('POST /orders')).toBe(0);
    expect(useOfflineQueueStore.getState().items).toEqual([]);
  });

  test('leaves both sales to sync for the first user', async () => {
    await switchUser(business);

    await syncNow();

    expect(await countOrders()).toBe(2);
  });
});

describe('photos', () => {
  let expense;

  beforeEach(async () => {
    expense = await buildExpenseRequest({ imageCount: 2 });
  });

  test('syncs both photos of an offline expense after a restart with the cache cleared', async () => {
    await submitOffline(expense);
    await clearQueries();
    await restartApp();

    await reconnectAndSync();

    const { body } = await business.get(`/finance-entries/${expense.body.id}`);
    expect(body.imageUrls).toEqual(
      expense.images.map(({ id }) => `/uploads/${business.id}/${id}`),
    );
  });

  test.each(['serverError', 'dropRequest'])(
    'keeps a draft when an upload meets %s',
    async fault => {
      proxy.setFaults({ 'POST /uploads': fault });

      await submitRecord(expense);

      await waitForSyncStatus(expense, 'draft');
    },
  );

  test('stays pending when the whole connection drops during an upload', async () => {
    proxy.selectFault.mockReturnValue('dropRequest');

    await submitRecord(expense);

    expect(findQueueItem(expense.body.id).syncStatus).toBe('pending');
  });

  test('sends a later sale past a draft', async () => {
    proxy.setFaults({ 'POST /uploads': 'serverError' });
    await submitOffline(expense, buildSale());

    await reconnectAndSync();

    expect(await countOrders()).toBe(1);
  });

  test('retries only the photo that failed', async () => {
    proxy.selectFault
      .mockReturnValueOnce(undefined)
      .mockReturnValueOnce('serverError');
    await submitRecord(expense);

    await resendQueueItem(findQueueItem(expense.body.id));

    await waitForSyncStatus(expense, 'synced');
    expect(proxy.countRequests('POST /uploads')).toBe(3);
  });

  test('does not send an entry that was discarded during its upload', async () => {
    await submitOffline(expense);
    const item = findQueueItem(expense.body.id);
    proxy.selectFault.mockImplementation(
      route => route === 'POST /uploads' && removeQueueItem(item),
    );

    await reconnectAndSync();

    expect(proxy.countRequests('POST /finance-entries')).toBe(0);
    expect(findQueueItem(item.id)).toBeUndefined();
  });

  test('rejects an entry whose photo is missing from the device', async () => {
    await submitOffline(expense);
    await services.imageStorage.removeImage(expense.images[0].id);

    await reconnectAndSync();

    expect(findQueueItem(expense.body.id).error.code).toBe('image_missing');
  });

  test('deletes the photos of a discarded entry', async () => {
    await submitOffline(expense);

    await removeQueueItem(findQueueItem(expense.body.id));

    expect(await services.imageStorage.listImageIds()).toEqual([]);
  });

  test("deletes an abandoned form's photo and keeps another user's queued ones", async () => {
    await submitOffline(expense);
    await switchUser(await createHttpBusiness());
    await buildExpenseRequest({ imageCount: 1 });

    await removeUnreferencedImages();

    expect(await services.imageStorage.listImageIds()).toEqual(
      expense.images.map(({ id }) => id),
    );
  });
});

test('keeps the server reachable when a lost response makes a read fail', async () => {
  proxy.setFaults({ 'POST /orders': 'dropResponse' });
  await submitRecord(buildSale());

  await expect(
    apiClient.get(
      '/products',
      createBusinessConfig(useSessionStore.getState().businessId),
    ),
  ).rejects.toMatchObject({ code: 'connection_failed' });

  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});
