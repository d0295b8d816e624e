import { selectIsOnline, useConnectionStore } from '../store/connection';
import {
  createQueueItem,
  findQueueItem,
  removeQueueItem,
  saveQueueItem,
  updateQueueItem,
} from '../store/offlineQueue';
import { openFormsById, rejectQueueItem } from './syncItem';

const FORM_TIMEOUT_MS = 2_500;

function registerOpenForm(item) {
  const wasQueued = Boolean(findQueueItem(item.id));
  let timeout;
  const resultPromise = new Promise((resolve, reject) => {
    // The form holds a new record. One that was being fixed stays queued until the user discards
    // it, unless the server turns out to have its earlier version. If the device cannot store that
    // change, the record will be sent again, so the form must report it as pending, not as refused.
    async function handleRefusal(error) {
      clearTimeout(timeout);
      await (wasQueued && error.code !== 'id_conflict'
        ? rejectQueueItem(item, error)
        : removeQueueItem(item, { shouldKeepImages: true }));
      reject(error);
    }
    timeout = setTimeout(resolve, FORM_TIMEOUT_MS, { isSynced: false });
    openFormsById.set(item.id, { resolve, handleRefusal });
  });
  function unregisterForm() {
    clearTimeout(timeout);
    openFormsById.delete(item.id);
  }
  return { resultPromise, unregisterForm };
}

/**
 * Saves a form's record through the offline queue. `request` is `{ type, body, labels,
 * dependencyIds, images }`. Resolves to `{ isSynced }`, which is false when the record stays queued,
 * and rejects when the server refuses it while the form is waiting.
 */
export async function submitRecord(request) {
  const item = createQueueItem(request);
  if (!selectIsOnline(useConnectionStore.getState())) {
    await saveQueueItem(item);
    return { isSynced: false };
  }
  const { resultPromise, unregisterForm } = registerOpenForm(item);
  try {
    await saveQueueItem(item);
    return await resultPromise;
  } finally {
    unregisterForm();
  }
}

export function resendQueueItem(item) {
  return updateQueueItem(item, { syncStatus: 'pending', error: undefined });
}
