// Sends the offline queue, first in first out, one request at a time.
import { isRefusal } from '../api/client';
import { refreshQueries } from '../api/queryClient';
import { selectIsOnline, useConnectionStore } from '../store/connection';
import {
  isUnsynced,
  removeQueueItem,
  saveQueueItem,
  useOfflineQueueStore,
} from '../store/offlineQueue';
import { uploadImage } from './imageUploads';
import { sendQueueItem } from './queueSenders';
import { createRetryTimer } from './retryTimer';

/** For each item whose form is still open, the function that takes `{ isSynced, error }`. */
export const resultListenersById = new Map();

/** A rejected item blocks only the items that depend on it. */
function findSendableItem() {
  const unsyncedItems = useOfflineQueueStore
    .getState()
    .items.filter(isUnsynced);
  const unsyncedIds = new Set(unsyncedItems.map(item => item.id));
  return unsyncedItems.find(
    item =>
      item.syncStatus === 'pending' &&
      !item.dependencyIds.some(id => unsyncedIds.has(id)),
  );
}

async function syncItem(item) {
  const isFormOpen = resultListenersById.has(item.id);
  try {
    const images = await Promise.all(
      item.images.map(image => uploadImage(image, item.businessId)),
    );
    await sendQueueItem({ ...item, images }, { isFormOpen });
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    // If the form closed during the request, the item stays pending and is sent again with consent.
    if (isFormOpen === resultListenersById.has(item.id)) {
      await saveQueueItem({
        ...item,
        syncStatus: 'rejected',
        error: { code: error.code, details: error.details },
      });
      resultListenersById.get(item.id)?.({ error });
    }
    return;
  }
  await saveQueueItem({
    ...item,
    syncStatus: 'synced',
    syncedAtMs: Date.now(),
  });
  resultListenersById.get(item.id)?.({ isSynced: true });
}

/** Refetches the cached reads, then removes the synced items, which those reads now include. */
async function removeSyncedItems() {
  const syncedItems = useOfflineQueueStore
    .getState()
    .items.filter(item => !isUnsynced(item));
  if (syncedItems.length > 0) {
    await refreshQueries();
    if (selectIsOnline(useConnectionStore.getState())) {
      await Promise.all(syncedItems.map(removeQueueItem));
    }
  }
}

/** Sends items as they are queued and when the connection returns. Returns `stopQueueSync`. */
export function startQueueSync() {
  const retryTimer = createRetryTimer(syncQueue);
  let isSyncing = false;
  let isStopped = false;

  async function syncQueue() {
    if (isSyncing || isStopped) {
      return;
    }
    isSyncing = true;
    try {
      for (
        let item = findSendableItem();
        item && !isStopped;
        item = findSendableItem()
      ) {
        await syncItem(item);
        retryTimer.cancelRetry();
      }
    } catch {
      resultListenersById.forEach(listener => listener({ isSynced: false }));
      retryTimer.scheduleRetry();
      return;
    } finally {
      isSyncing = false;
    }
    await removeSyncedItems();
  }

  const unsubscribeFromQueue = useOfflineQueueStore.subscribe(() => {
    if (!isSyncing && findSendableItem()) {
      syncQueue();
    }
  });
  const unsubscribeFromConnection = useConnectionStore.subscribe(
    (state, previousState) => {
      if (selectIsOnline(state) && !selectIsOnline(previousState)) {
        syncQueue();
      }
    },
  );
  syncQueue();

  return function stopQueueSync() {
    isStopped = true;
    retryTimer.cancelRetry();
    unsubscribeFromQueue();
    unsubscribeFromConnection();
  };
}
