import { selectIsOnline, useConnectionStore } from '../store/connection';
import {
  createQueueItem,
  findQueueItem,
  removeQueueItem,
  saveQueueItem,
} from '../store/offlineQueue';
import { resultListenersById } from './queueSync';

const FORM_TIMEOUT_MS = 2_500;

async function storeAndWaitForResult(item) {
  let timeout;
  try {
    const result = new Promise(resolve =>
      resultListenersById.set(item.id, resolve),
    );
    await saveQueueItem(item);
    timeout = setTimeout(resultListenersById.get(item.id), FORM_TIMEOUT_MS, {
      isSynced: false,
    });
    return await result;
  } finally {
    clearTimeout(timeout);
    resultListenersById.delete(item.id);
  }
}

/**
 * Saves a form's record through the offline queue. `request` is `{ type, body, labels,
 * dependencyIds }`. Resolves to `{ isSynced }`, which is false when the record stays queued, and
 * rejects when the server refuses it while the form is waiting.
 */
export async function submitRecord(request) {
  const wasQueued = Boolean(findQueueItem(request.body.id));
  const item = createQueueItem(request);
  if (!selectIsOnline(useConnectionStore.getState())) {
    await saveQueueItem(item);
    return { isSynced: false };
  }
  const { isSynced, error } = await storeAndWaitForResult(item);
  if (!error) {
    return { isSynced };
  }
  // The form holds a new record. One that was being fixed stays queued until the user discards it.
  if (!wasQueued) {
    await removeQueueItem(item);
  }
  throw error;
}

export function resendQueueItem(item) {
  return saveQueueItem({ ...item, syncStatus: 'pending', error: undefined });
}
