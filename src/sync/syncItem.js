import { isRefusal } from '../api/client';
import { checkHealth } from '../api/health';
import { blockReads, unblockReads } from '../api/readBarrier';
import { updateQueueItem } from '../store/offlineQueue';
import { uploadImage } from './imageUploads';
import { isRecordOnServer, sendQueueItem } from './queueSenders';

const MAX_FAILURE_COUNT = 5;
/** Upload failures whose own message tells the user more than `upload_failed` does. */
const UPLOAD_ERROR_CODES = [
  'upload_storage_unavailable',
  'upload_quota_exceeded',
  'too_many_unattached_uploads',
];

/** For each item whose form is waiting: `{ resolve({ isSynced }), handleRefusal(error) }`. */
export const openFormsById = new Map();

export function rejectQueueItem(item, { code, details }) {
  return updateQueueItem(item, {
    syncStatus: code === 'id_conflict' ? 'conflict' : 'rejected',
    isUnacknowledged: false,
    error: { code, details },
  });
}

function recordRefusal(item, error) {
  const openForm = openFormsById.get(item.id);
  return openForm
    ? openForm.handleRefusal(error)
    : rejectQueueItem(item, error);
}

async function recordUploadFailure(item, error) {
  if (isRefusal(error) || error.code === 'image_missing') {
    await recordRefusal(item, error);
    return;
  }
  // This throws when the whole connection is down, which leaves the item pending.
  await checkHealth();
  const { code, details } = error;
  await updateQueueItem(item, {
    syncStatus: 'draft',
    error: UPLOAD_ERROR_CODES.includes(code)
      ? { code, details }
      : { code: 'upload_failed' },
  });
  openFormsById.get(item.id)?.resolve({ isSynced: false });
}

/** Stores each `url` as it arrives, so a retry sends only the rest. Resolves to true on success. */
async function uploadImages(item, { retriedImageId } = {}) {
  let { images } = item;
  for (const { id } of images.filter(image => !image.url)) {
    unblockReads();
    try {
      const uploadedImage = await uploadImage(id, item.businessId);
      images = images.map(image => (image.id === id ? uploadedImage : image));
    } catch (error) {
      const isDropped = error.status === 0 && !error.details.isTimeout;
      if (isDropped && id !== retriedImageId) {
        // A passing health check may mean only that the connection has returned since the upload.
        await checkHealth();
        return uploadImages({ ...item, images }, { retriedImageId: id });
      }
      await recordUploadFailure(item, error);
      return false;
    }
    if (!(await updateQueueItem(item, { images }))) {
      return false;
    }
  }
  return true;
}

async function recordSuccess(item) {
  await updateQueueItem(
    item,
    {
      syncStatus: 'synced',
      isUnacknowledged: false,
      syncedAtMs: Date.now(),
    },
    { isProgress: true },
  );
  openFormsById.get(item.id)?.resolve({ isSynced: true });
}

/**
 * Rejects, so that the queue waits and keeps its order, until `item` has failed MAX_FAILURE_COUNT
 * times. A lookup then marks it synced or stalled, so that it stops blocking reads and later items.
 */
async function recordSendFailure(item, error) {
  if (error.status === 401 || error.status === 429) {
    throw error;
  }
  // This throws when the connection or the server is down, which does not count against the item.
  await checkHealth();
  const failureCount = (item.failureCount ?? 0) + 1;
  if (failureCount < MAX_FAILURE_COUNT) {
    await updateQueueItem(item, { failureCount });
    throw error;
  }
  if (await isRecordOnServer(item)) {
    await recordSuccess(item);
    return;
  }
  await updateQueueItem(item, {
    failureCount,
    syncStatus: 'stalled',
    isUnacknowledged: false,
    error: { code: 'sync_stalled' },
  });
}

/** `wasUnacknowledged` tells whether an earlier request for `item` got no response. */
async function sendRecord(item, { wasUnacknowledged }) {
  const isFormOpen = openFormsById.has(item.id);
  try {
    await sendQueueItem(item, { isFormOpen });
  } catch (error) {
    // If the form closed during the request, the item stays pending and is sent again with consent.
    if (isRefusal(error) && isFormOpen === openFormsById.has(item.id)) {
      await recordRefusal(item, error);
    } else if (error.status !== 0) {
      await updateQueueItem(item, { isUnacknowledged: wasUnacknowledged });
    }
    if (!isRefusal(error)) {
      await recordSendFailure(item, error);
    }
    return;
  }
  await recordSuccess(item);
}

/** Uploads the item's images and sends its record. Rejects when the queue must wait and retry. */
export async function syncItem(item) {
  if (item.images.every(image => image.url) || (await uploadImages(item))) {
    blockReads();
    const currentItem = await updateQueueItem(
      item,
      {
        syncStatus: 'pending',
        isUnacknowledged: true,
        error: undefined,
      },
      { isProgress: item.syncStatus === 'pending' },
    );
    if (currentItem) {
      await sendRecord(currentItem, {
        wasUnacknowledged: item.isUnacknowledged,
      });
    }
  }
}
