import { createHttpBusiness } from '../../server/test/support/http-businesses';
import { getStock } from '../../server/test/support/trades';
import { waitForSyncStatus } from '../../test/headlessApp';
import { buildCounterpartyRequest } from '../../test/queuedRecords';
import { startQueueFixture } from '../../test/queueFixture';
import { apiClient } from '../api/client';
import { createBusinessConfig } from '../api/queryHooks';
import { useConnectionStore } from '../store/connection';
import {
  findQueueItem,
  isUnsynced,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { syncNow } from './queueSync';
import { submitRecord } from './submitRecord';

let fixture, business, product, proxy, services;

beforeEach(async () => {
  fixture = await startQueueFixture();
  ({ business, product, proxy, services } = fixture);
});

afterEach(() => fixture.stopFixture());

function readProduct() {
  return apiClient.get(
    `/products/${product.id}`,
    createBusinessConfig(business.id),
  );
}

test('syncs automatically when the connection returns', async () => {
  const sale = fixture.buildSale();
  await fixture.submitOffline(sale);

  services.network.setConnected(true);

  await waitForSyncStatus(sale, 'synced');
});

test('retries automatically after a server error', async () => {
  const sale = fixture.buildSale();
  proxy.selectFault.mockReturnValueOnce('serverError');

  await submitRecord(sale);

  await waitForSyncStatus(sale, 'synced');
});

test('sends an offline sale with consent to a shortage', async () => {
  await fixture.submitOffline(fixture.buildSale({ qty: '120' }));

  await fixture.reconnectAndSync();

  expect((await getStock(business, product.id)).onHand).toBe('-20.000');
});

describe('refusals', () => {
  test('syncs A and C, and keeps the refused B with its reason', async () => {
    const unknownCounterparty = buildCounterpartyRequest().body;
    await fixture.submitOffline(
      fixture.buildSale(),
      fixture.buildSale({ counterparty: unknownCounterparty }),
      fixture.buildSale(),
    );

    await fixture.reconnectAndSync();

    expect(useOfflineQueueStore.getState().items).toMatchObject([
      { syncStatus: 'synced' },
      { syncStatus: 'rejected', error: { code: 'not_found' } },
      { syncStatus: 'synced' },
    ]);
  });

  test('sends a blocked sale once its customer is fixed', async () => {
    const customer = buildCounterpartyRequest({ name: 'Li', phone: '1' });
    const sale = fixture.buildSale({ counterparty: customer.body });
    await fixture.submitOffline(customer, sale);
    await fixture.reconnectAndSync();

    await submitRecord(
      buildCounterpartyRequest({ id: customer.body.id, name: 'Li' }),
    );

    await waitForSyncStatus(sale, 'synced');
    expect(proxy.countRequests('POST /orders')).toBe(1);
  });

  test('gives a refusal to the open form and leaves nothing queued', async () => {
    const sale = fixture.buildSale({ qty: '120' });

    await expect(submitRecord(sale)).rejects.toMatchObject({
      code: 'stock_shortage',
    });

    await fixture.restartApp();
    expect(findQueueItem(sale.body.id)).toBeUndefined();
  });
});

describe('duplicates', () => {
  test('creates one order from a sale sent twice at once and again after a lost response', async () => {
    const sale = fixture.buildSale();
    proxy.setFaults({ 'POST /orders': 'dropResponse' });
    await submitRecord(sale);

    proxy.setFaults({ 'POST /orders': 'repeatRequest' });

    await waitForSyncStatus(sale, 'synced');
    expect(await fixture.countOrders()).toBe(1);
  });

  test('refuses a read while a sale may or may not be on the server', async () => {
    proxy.setFaults({ 'POST /orders': 'dropResponse' });

    await submitRecord(fixture.buildSale());

    await expect(readProduct()).rejects.toMatchObject({
      code: 'connection_failed',
    });
  });

  test('still refuses a read when the retry of a lost response gets a 500', async () => {
    proxy.setFaults({ 'POST /orders': 'dropResponse' });
    await submitRecord(fixture.buildSale());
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

    await submitRecord(fixture.buildSale());
    releaseRead();

    await productPromise;
    expect(proxy.countRequests(`GET /products/${product.id}`)).toBe(2);
  });

  test('stops counting an edit whose first version reached the server', async () => {
    const sale = fixture.buildSale();
    await submitRecord(sale);
    await fixture.submitOffline({
      ...sale,
      body: { ...sale.body, discountCents: 50 },
    });

    await fixture.reconnectAndSync();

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

    await submitAndRetry(fixture.buildSale());

    expect((await readProduct()).onHand).toBe('100.000');
  });

  test('stops blocking later records', async () => {
    proxy.setFaults({ 'POST /orders': 'serverError' });
    await submitAndRetry(fixture.buildSale());

    const result = await submitRecord(buildCounterpartyRequest({ name: 'Li' }));

    expect(result).toEqual({ isSynced: true });
  });

  test('is marked synced when only its responses were lost', async () => {
    const sale = fixture.buildSale();
    proxy.setFaults({ 'POST /orders': 'dropResponse' });

    await submitAndRetry(sale);

    expect(findQueueItem(sale.body.id).syncStatus).toBe('synced');
  });

  test('is sent again after a restart', async () => {
    const sale = fixture.buildSale();
    proxy.setFaults({ 'POST /orders': 'serverError' });
    await submitAndRetry(sale);
    proxy.setFaults({});

    await fixture.restartApp();

    await waitForSyncStatus(sale, 'synced');
  });

  test('counts no failure while the whole server is down', async () => {
    const sale = fixture.buildSale();
    proxy.selectFault.mockReturnValue('serverError');

    await submitRecord(sale);

    expect(findQueueItem(sale.body.id).failureCount).toBeUndefined();
  });
});

describe('another user signing in', () => {
  beforeEach(async () => {
    await fixture.submitOffline(fixture.buildSale(), fixture.buildSale());
    await fixture.switchUser(await createHttpBusiness());
    await fixture.reconnectAndSync();
  });

  test("neither sends nor shows the first user's sales", () => {
    expect(proxy.countRequests('POST /orders')).toBe(0);
    expect(useOfflineQueueStore.getState().items).toEqual([]);
  });

  test('leaves both sales to sync for the first user', async () => {
    await fixture.switchUser(business);

    await syncNow();

    expect(await fixture.countOrders()).toBe(2);
  });
});

test('keeps the server reachable when a lost response makes a read fail', async () => {
  proxy.setFaults({ 'POST /orders': 'dropResponse' });
  await submitRecord(fixture.buildSale());

  await expect(
    apiClient.get(
      '/products',
      createBusinessConfig(useSessionStore.getState().businessId),
    ),
  ).rejects.toMatchObject({ code: 'connection_failed' });

  expect(useConnectionStore.getState().isServerReachable).toBe(true);
});
