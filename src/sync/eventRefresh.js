// Decides when an event makes the app refetch.
import { PROFILE_FILTER } from '../api/profile';
import {
  getRefreshCount,
  queryClient,
  refreshQueries,
} from '../api/queryClient';
import { useOfflineQueueStore } from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { createRefreshScheduler } from './refreshScheduler';

const PROFILE_EVENTS = [
  'business_updated',
  'member_updated',
  'member_removed',
  'resync_required',
];
/** A queue without progress for this long is stalled, and no longer defers a refresh. */
const QUEUE_STALL_TIMEOUT_MS = 3_000;

/** Returns the listeners of `openTradeChannel` as `channelListeners`, with `stopEventRefresh`. */
export function startEventRefresh() {
  let queueChangedAtMs = 0;
  let refreshCountAtLastEvent;

  function isQueueDraining() {
    return (
      Date.now() - queueChangedAtMs < QUEUE_STALL_TIMEOUT_MS &&
      useOfflineQueueStore
        .getState()
        .items.some(item => item.syncStatus === 'pending')
    );
  }

  // A fetch in progress may predate the event, and an invalidation would reuse or cancel it.
  const recordScheduler = createRefreshScheduler({
    shouldDefer: () =>
      isQueueDraining() ||
      queryClient.isFetching({
        queryKey: [useSessionStore.getState().businessId],
      }) > 0,
    refresh() {
      // Any refresh that started after the last event, such as the queue's, has covered it.
      if (getRefreshCount() === refreshCountAtLastEvent) {
        refreshQueries();
      }
    },
  });
  const profileScheduler = createRefreshScheduler({
    shouldDefer: () => queryClient.isFetching(PROFILE_FILTER) > 0,
    refresh: () => queryClient.invalidateQueries(PROFILE_FILTER),
  });
  const unsubscribeFromQueue = useOfflineQueueStore.subscribe(() => {
    queueChangedAtMs = Date.now();
  });

  function scheduleRefreshes(eventName) {
    refreshCountAtLastEvent = getRefreshCount();
    recordScheduler.scheduleRefresh();
    if (PROFILE_EVENTS.includes(eventName)) {
      profileScheduler.scheduleRefresh();
    }
  }

  return {
    channelListeners: {
      onJoin: () => scheduleRefreshes('resync_required'),
      onEvent: scheduleRefreshes,
      onAccessError: profileScheduler.scheduleRefresh,
    },
    stopEventRefresh() {
      unsubscribeFromQueue();
      recordScheduler.cancelRefresh();
      profileScheduler.cancelRefresh();
    },
  };
}
