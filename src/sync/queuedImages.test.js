import { createHttpBusiness } from '../../server/test/support/http-businesses';
import { waitForSyncStatus } from '../../test/headlessApp';
import { buildExpenseRequest } from '../../test/queuedRecords';
import { startQueueFixture } from '../../test/queueFixture';
import { apiClient } from '../api/client';
import { clearQueries } from '../api/queryClient';
import {
  findQueueItem,
  removeQueueItem,
  removeUnreferencedImages,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { resendQueueItem, submitRecord } from './submitRecord';

let fixture, business, proxy, services, expense;

beforeEach(async () => {
  fixture = await startQueueFixture();
  ({ business, proxy, services } = fixture);
  expense = await buildExpenseRequest({ imageCount: 2 });
});

afterEach(() => fixture.stopFixture());

test('syncs both photos of an offline expense after a restart with the cache cleared', async () => {
  await fixture.submitOffline(expense);
  await clearQueries();
  await fixture.restartApp();

  await fixture.reconnectAndSync();

  const { body } = await business.get(`/finance-entries/${expense.body.id}`);
  expect(body.imageUrls).toEqual(
    expense.images.map(({ id }) => `/uploads/${business.id}/${id}`),
  );
});

test.each(['serverError', 'dropRequest'])(
  'keeps a draft when an upload fails with %s',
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

test('repeats each upload whose connection returns just after it dropped', async () => {
  await fixture.submitOffline(expense);
  const uploadFaults = ['dropRequest', undefined, 'dropRequest'];
  proxy.selectFault.mockImplementation(
    route => route === 'POST /uploads' && uploadFaults.shift(),
  );
  const syncStatuses = new Set();
  const unsubscribe = useOfflineQueueStore.subscribe(({ items }) =>
    items.forEach(item => syncStatuses.add(item.syncStatus)),
  );

  await fixture.reconnectAndSync();

  unsubscribe();
  expect([...syncStatuses]).toEqual(['pending', 'synced']);
});

test('does not repeat an upload that timed out', async () => {
  await fixture.submitOffline(expense);
  proxy.setFaults({ 'POST /uploads': new Promise(() => {}) });
  const shortenTimeout = jest.fn(request => ({ ...request, timeout: 50 }));
  const interceptorId = apiClient.interceptors.request.use(
    shortenTimeout,
    null,
    { runWhen: ({ url }) => url === '/uploads' },
  );

  await fixture.reconnectAndSync();

  apiClient.interceptors.request.eject(interceptorId);
  expect(shortenTimeout).toHaveBeenCalledTimes(1);
});

test('sends a later sale past a draft', async () => {
  proxy.setFaults({ 'POST /uploads': 'serverError' });
  await fixture.submitOffline(expense, fixture.buildSale());

  await fixture.reconnectAndSync();

  expect(await fixture.countOrders()).toBe(1);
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
  await fixture.submitOffline(expense);
  const item = findQueueItem(expense.body.id);
  proxy.selectFault.mockImplementation(
    route => route === 'POST /uploads' && removeQueueItem(item),
  );

  await fixture.reconnectAndSync();

  expect(proxy.countRequests('POST /finance-entries')).toBe(0);
  expect(findQueueItem(item.id)).toBeUndefined();
});

test('rejects an entry whose photo is missing from the device', async () => {
  await fixture.submitOffline(expense);
  await services.imageStorage.removeImage(expense.images[0].id);

  await fixture.reconnectAndSync();

  expect(findQueueItem(expense.body.id).error.code).toBe('image_missing');
});

test('deletes the photos of a discarded entry', async () => {
  await fixture.submitOffline(expense);

  await removeQueueItem(findQueueItem(expense.body.id));

  expect(await services.imageStorage.listImageIds()).toEqual([]);
});

test("deletes an abandoned form's photo and keeps another user's queued ones", async () => {
  await fixture.submitOffline(expense);
  await fixture.switchUser(await createHttpBusiness());
  await buildExpenseRequest({ imageCount: 1 });

  await removeUnreferencedImages();

  expect(await services.imageStorage.listImageIds()).toEqual(
    expense.images.map(({ id }) => id),
  );
});
