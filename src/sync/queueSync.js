// Sends the offline queue, first in first out, one request at a time.
import { delay } from 'es-toolkit';
import { checkHealth } from '../api/health';
import { queryClient, refreshQueries } from '../api/queryClient';
import { unblockReads } from '../api/readBarrier';
import { selectIsOnline, useConnectionStore } from '../store/connection';
import {
  isDeferred,
  isUnsynced,
  removeQueueItems,
  removeUnreferencedImages,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { createRetryTimer } from './retryTimer';
import { openFormsById, syncItem } from './syncItem';

const retryTimer = createRetryTimer(retryQueue);
const retryableItemIds = new Set();
let isStarted = false;
let activeSync = null;

function listItems(syncStatus) {
  return useOfflineQueueStore
    .getState()
    .items.filter(item => item.syncStatus === syncStatus);
}

function listDeferredItems() {
  return useOfflineQueueStore.getState().items.filter(isDeferred);
}

/** A rejected or deferred item blocks only the items that depend on it. */
function findSendableItem() {
  if (!isStarted || !useConnectionStore.getState().isNetworkConnected) {
    return undefined;
  }
  const unsyncedItems = useOfflineQueueStore
    .getState()
    .items.filter(isUnsynced);
  const unsyncedIds = new Set(unsyncedItems.map(item => item.id));
  return (
    unsyncedItems.find(item => item.isUnacknowledged) ??
    [
      ...listItems('pending'),
      ...listDeferredItems().filter(item => retryableItemIds.has(item.id)),
    ].find(item => !item.dependencyIds.some(id => unsyncedIds.has(id)))
  );
}

/** Refetches the current business's reads, then removes the synced items that they all include. */
async function removeSyncedItems() {
  const { businessId } = useSessionStore.getState();
  const syncedItems = listItems('synced').filter(
    item => item.businessId === businessId,
  );
  if (syncedItems.length === 0) {
    return;
  }
  await refreshQueries();
  // A query that was restored from the device gets its stored `dataUpdatedAt` in the next task.
  await delay(0);
  const readTimesMs = queryClient
    .getQueryCache()
    .findAll({ queryKey: [businessId], type: 'active' })
    .map(query => query.state.dataUpdatedAt)
    .filter(Boolean);
  const oldestReadMs = readTimesMs.length > 0 ? Math.min(...readTimesMs) : 0;
  await Promise.allSettled([
    removeQueueItems(
      syncedItems.filter(item => item.syncedAtMs <= oldestReadMs),
    ),
  ]);
}

/** Resolves to the error that interrupted it, if any. */
async function sendItems(firstItem) {
  try {
    for (let item = firstItem; item; item = findSendableItem()) {
      await syncItem(item);
      retryableItemIds.delete(item.id);
      if (listDeferredItems().length > 0) {
        retryTimer.scheduleRetry();
      } else {
        retryTimer.cancelRetry();
      }
    }
    // Repeats the reads that the barrier refused. After a success, `removeSyncedItems` does that.
    if (firstItem.isUnacknowledged && listItems('synced').length === 0) {
      refreshQueries();
    }
  } catch (error) {
    retryTimer.scheduleRetry();
    return error;
  } finally {
    activeSync = null;
    unblockReads();
    removeSyncedItems();
  }
}

async function syncQueue() {
  const item = !activeSync && findSendableItem();
  if (item) {
    activeSync = sendItems(item);
  }
  const error = await activeSync;
  if (error) {
    openFormsById.forEach(form => form.resolve({ isSynced: false }));
  }
  return error;
}

function retryQueue() {
  if (!activeSync) {
    listDeferredItems().forEach(item => retryableItemIds.add(item.id));
  }
  return syncQueue();
}

function resumeQueue() {
  retryQueue();
  if (!activeSync) {
    removeSyncedItems();
  }
}

/** Sends the queue without waiting for the retry delay. Rejects with the reason that it cannot. */
export async function syncNow() {
  await checkHealth();
  const error = await retryQueue();
  if (error) {
    throw error;
  }
}

/** Sends items as they are queued and when the connection returns. Returns `stopQueueSync`. */
export function startQueueSync() {
  isStarted = true;
  const unsubscribeFromQueue = useOfflineQueueStore.subscribe(syncQueue);
  const unsubscribeFromConnection = useConnectionStore.subscribe(
    (state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) {
        resumeQueue();
      }
    },
  );
  Promise.allSettled([removeUnreferencedImages()]);
  resumeQueue();

  return async function stopQueueSync() {
    isStarted = false;
    unsubscribeFromQueue();
    unsubscribeFromConnection();
    await activeSync;
    if (!isStarted) {
      retryTimer.cancelRetry();
    }
  };
}
