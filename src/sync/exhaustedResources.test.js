import { waitFor } from '@testing-library/react-native';
import { createHttpBusiness } from '../../server/test/support/http-businesses';
import {
  createCounterparty,
  createStockedProduct,
} from '../../server/test/support/trades';
import {
  createFakeServices,
  PHOTO_PATH,
  simulateFullStorage,
} from '../../test/fakeServices';
import { startFaultProxy } from '../../test/faultProxy';
import { startHeadlessApp, waitForSyncStatus } from '../../test/headlessApp';
import {
  buildCounterpartyRequest,
  buildExpenseRequest,
  buildLossRequest,
  buildSaleRequest,
} from '../../test/queuedRecords';
import { apiClient } from '../api/client';
import { checkHealth } from '../api/health';
import { storeProfile } from '../api/profile';
import { queryClient } from '../api/queryClient';
import { blockReads, unblockReads } from '../api/readBarrier';
import { createLocalImage } from '../store/localImages';
import {
  findQueueItem,
  removeQueueItem,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { syncNow } from './queueSync';
import { submitRecord } from './submitRecord';

let records, business, services, proxy, stopApp;

beforeEach(async () => {
  business = await createHttpBusiness();
  records = {
    product: await createStockedProduct(business),
    counterparty: await createCounterparty(business),
  };
  services = createFakeServices(business);
  proxy = await startFaultProxy();
  services.config.serverUrl = proxy.serverUrl;
  stopApp = await startHeadlessApp(services);
});

afterEach(async () => {
  await stopApp();
  queryClient.clear();
  proxy.stopProxy();
});

describe('on a full device', () => {
  /** Fills the device while the server has `sale`. Resolves to the form's result and `restoreStorage`. */
  async function submitWhileFilling(sale) {
    let restoreStorage;
    proxy.selectFault.mockImplementationOnce(() => {
      restoreStorage = simulateFullStorage(services);
    });
    const result = await submitRecord(sale);
    await expect(syncNow()).rejects.toMatchObject({ code: 'storage_failed' });
    return { result, restoreStorage };
  }

  test.each([
    ['sale', () => buildSaleRequest(records)],
    ['loss', () => buildLossRequest(records.product)],
    ['expense', () => buildExpenseRequest({ imageCount: 1 })],
  ])('neither queues nor sends a new %s', async (_type, buildRequest) => {
    const request = await buildRequest();
    simulateFullStorage(services);

    await expect(submitRecord(request)).rejects.toMatchObject({
      code: 'storage_failed',
    });

    expect(useOfflineQueueStore.getState().items).toEqual([]);
    expect(proxy.selectFault).not.toHaveBeenCalled();
  });

  test('saves the same form with its photo once storage is free', async () => {
    const expense = await buildExpenseRequest({ imageCount: 1 });
    const restoreStorage = simulateFullStorage(services);
    await Promise.allSettled([submitRecord(expense)]);
    restoreStorage();

    await submitRecord(expense);

    await waitForSyncStatus(expense, 'synced');
  });

  test('creates one order from a sale whose success could not be stored', async () => {
    const sale = buildSaleRequest(records);
    const { restoreStorage } = await submitWhileFilling(sale);
    restoreStorage();

    await syncNow();

    expect(findQueueItem(sale.body.id).syncStatus).toBe('synced');
    expect((await business.get('/orders')).body.items).toHaveLength(1);
  });

  test('reports as pending a refused sale that it cannot remove and will send again', async () => {
    const sale = buildSaleRequest({ ...records, qty: '120' });

    const { result } = await submitWhileFilling(sale);

    expect(result).toEqual({ isSynced: false });
    expect(findQueueItem(sale.body.id).syncStatus).toBe('pending');
  });

  test('does not resend after a restart a synced sale that it could not remove', async () => {
    const sale = buildSaleRequest(records);
    await submitRecord(sale);
    await waitForSyncStatus(sale, 'synced');
    simulateFullStorage(services, ['removeItem']);
    await Promise.allSettled([removeQueueItem(findQueueItem(sale.body.id))]);
    await stopApp();

    stopApp = await startHeadlessApp(services);
    await syncNow();

    expect(useOfflineQueueStore.getState().items).toMatchObject([
      { syncStatus: 'synced' },
    ]);
    expect(proxy.countRequests('POST /orders')).toBe(1);
  });

  test('deletes a partly copied photo', async () => {
    const { storeImage } = services.imageStorage;
    services.imageStorage.storeImage = async (id, sourceUri) => {
      await storeImage(id, sourceUri);
      throw new Error('ENOSPC');
    };

    await expect(createLocalImage(PHOTO_PATH)).rejects.toMatchObject({
      code: 'image_unreadable',
    });

    expect(await services.imageStorage.listImageIds()).toEqual([]);
  });

  test('keeps a read that it cannot cache', async () => {
    const queryKey = [business.id, '/products'];
    simulateFullStorage(services);

    await queryClient.fetchQuery({
      queryKey,
      queryFn: () => apiClient.get('/products'),
    });

    await waitFor(() => expect(services.storage.setItem).toHaveBeenCalled());
    expect(queryClient.getQueryState(queryKey)).toMatchObject({
      status: 'success',
      data: { items: [{ name: 'Tomato' }] },
    });
  });

  test('accepts a profile that it cannot cache', async () => {
    simulateFullStorage(services);

    await expect(storeProfile(business.profile)).resolves.toBeUndefined();
  });
});

describe("with the server's upload directory full", () => {
  let expense;

  beforeEach(async () => {
    expense = await buildExpenseRequest({ imageCount: 2 });
    proxy.setFaults({ 'POST /uploads': 'fullUploadDirectory' });
    await submitRecord(expense);
    await waitForSyncStatus(expense, 'draft');
  });

  test('keeps the entry as an unsent draft, with the reason', () => {
    expect(findQueueItem(expense.body.id).error.code).toBe(
      'upload_storage_unavailable',
    );
    expect(proxy.countRequests('POST /finance-entries')).toBe(0);
  });

  test('syncs the entry with both photos once there is space', async () => {
    proxy.setFaults({});

    await syncNow();

    await waitForSyncStatus(expense, 'synced');
    const { body } = await business.get(`/finance-entries/${expense.body.id}`);
    expect(body.imageUrls).toHaveLength(2);
  });
});

describe('with the server refusing requests as too many', () => {
  test('repeats a read', async () => {
    proxy.selectFault.mockReturnValueOnce('tooManyRequests');

    expect((await apiClient.get('/products')).items).toHaveLength(1);
  });

  test('repeats a direct write', async () => {
    const { body } = buildCounterpartyRequest({ name: 'Noodle House' });
    proxy.selectFault.mockReturnValueOnce('tooManyRequests');

    expect(await apiClient.post('/counterparties', body)).toMatchObject(body);
  });

  test("repeats the queue's own health check while reads are blocked", async () => {
    proxy.selectFault.mockReturnValueOnce('tooManyRequests');
    blockReads();

    expect(await checkHealth().finally(unblockReads)).toEqual({ status: 'ok' });
  });

  test('reports the refusal after 3 attempts', async () => {
    proxy.setFaults({ 'GET /products': 'tooManyRequests' });

    await expect(apiClient.get('/products')).rejects.toMatchObject({
      code: 'too_many_requests',
    });

    expect(proxy.countRequests('GET /products')).toBe(3);
  });

  test('keeps a sale pending', async () => {
    const sale = buildSaleRequest(records);
    proxy.setFaults({ 'POST /orders': 'tooManyRequests' });

    expect(await submitRecord(sale)).toEqual({ isSynced: false });

    expect(findQueueItem(sale.body.id).syncStatus).toBe('pending');
  });
});
