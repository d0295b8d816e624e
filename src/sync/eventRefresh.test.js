import { QueryObserver } from '@tanstack/react-query';
import { queryClient, refreshQueries } from '../api/queryClient';
import { useOfflineQueueStore } from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { startEventRefresh } from './eventRefresh';

let eventRefresh;

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ businessId: 'business' });
  useOfflineQueueStore.setState({ items: [] });
  eventRefresh = startEventRefresh();
});

afterEach(() => {
  eventRefresh.stopEventRefresh();
  queryClient.clear();
  jest.useRealTimers();
});

/** Observes a query that has fresh data. Returns its mocked `queryFn`. */
function observeQuery(queryKey = ['business', '/orders']) {
  const queryFn = jest.fn(async () => ({}));
  new QueryObserver(queryClient, {
    queryKey,
    queryFn,
    initialData: {},
    meta: { isTransient: true },
  }).subscribe(() => {});
  return queryFn;
}

function receiveEvent(eventName = 'records_changed') {
  eventRefresh.channelListeners.onEvent(eventName);
}

function setQueueStatus(syncStatus) {
  useOfflineQueueStore.setState({ items: [{ syncStatus }] });
}

test('refetches once for a burst of 500 events', async () => {
  const queryFn = observeQuery();

  for (let index = 0; index < 500; index++) {
    receiveEvent();
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches once a second during a stream of events, and once after it', async () => {
  const queryFn = observeQuery();

  for (let index = 0; index < 30; index++) {
    receiveEvent();
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(4);
});

test('leaves the refetch to a draining queue', async () => {
  const queryFn = observeQuery();
  setQueueStatus('pending');

  receiveEvent();
  await jest.advanceTimersByTimeAsync(2_000);
  setQueueStatus('synced');
  refreshQueries();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches when the queue has stalled', async () => {
  const queryFn = observeQuery();
  setQueueStatus('pending');

  receiveEvent();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches again after a fetch that started before the event', async () => {
  const queryFn = observeQuery();
  queryFn.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 1_000, {})),
  );
  refreshQueries();

  receiveEvent();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test.each([
  ['member_updated', 1],
  ['business_updated', 1],
  ['order_issued', 0],
])(
  'on %s, refetches the profile %i times',
  async (eventName, expectedCount) => {
    const queryFn = observeQuery(['profile', 'user']);

    receiveEvent(eventName);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(queryFn).toHaveBeenCalledTimes(expectedCount);
  },
);
