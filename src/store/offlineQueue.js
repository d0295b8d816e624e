import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { difference, differenceBy, Mutex } from 'es-toolkit';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  getImageStorage,
  readEntries,
  removeValue,
  writeValue,
} from './deviceStorage';
import { removeLocalImages } from './localImages';
import { selectBusiness, useSessionStore } from './session';

const FORMAT_VERSION = 1;
const PROGRESS_INTERVAL_MS = 1_000;

/**
 * @typedef {object} QueueItem One write, stored under a key of its own.
 * @property {number} formatVersion
 * @property {string} id The record's id, which makes a repeated request harmless.
 * @property {string} userId
 * @property {string} businessId
 * @property {number} sequenceNumber Position in the queue.
 * @property {string} type A key of the senders in `sync/queueSenders.js`.
 * @property {object} body The request body.
 * @property {object} [labels] Names that the screens show and the body lacks.
 * @property {string[]} dependencyIds Records that must reach the server first, if they are queued.
 * @property {import('./localImages').LocalImage[]} images Uploaded before the record is sent.
 * @property {string} createdAt
 * @property {string} businessDate
 * @property {'pending' | 'draft' | 'stalled' | 'rejected' | 'conflict' | 'synced'} syncStatus A
 *   draft has an image whose upload failed. A stalled item keeps failing on a healthy server. A
 *   conflict is a changed version of a record that the server already has. A synced item stays
 *   until the cached reads include it.
 * @property {number} [failureCount] Requests that got a 5xx or no response from a healthy server.
 * @property {boolean} [isUnacknowledged] The record was sent without a response so far, so the
 *   server may or may not have it.
 * @property {{ code: string, details?: object }} [error] Why it needs the user's attention.
 * @property {number} [syncedAtMs]
 */

/** Holds the signed-in user's items, for all their businesses, oldest first. */
export const useOfflineQueueStore = create(() => ({ items: [] }));

/** The copy that the screens follow. It lags while the queue is being sent. */
const useDisplayedQueueStore = create(() => ({ items: [] }));

const mutex = new Mutex();
let lastSequenceNumber = 0;
let displayTimeout = null;

/** Shows the screens the items' current state. */
export function flushQueueDisplay() {
  clearTimeout(displayTimeout);
  displayTimeout = null;
  useDisplayedQueueStore.setState(useOfflineQueueStore.getState());
}

function getStorageKey({ userId, businessId, id }) {
  return `queue/${userId}/${businessId}/${id}`;
}

/** Drops another user's items, which a write that finishes after sign-out could add. */
function setItems(items, { isProgress = false } = {}) {
  const userId = useSessionStore.getState().user?.id;
  useOfflineQueueStore.setState({
    items: items
      .filter(item => item.userId === userId)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber),
  });
  if (isProgress) {
    displayTimeout ??= setTimeout(flushQueueDisplay, PROGRESS_INTERVAL_MS);
  } else {
    flushQueueDisplay();
  }
}

function listOtherItems(items) {
  return differenceBy(
    useOfflineQueueStore.getState().items,
    items,
    item => item.id,
  );
}

function listImageIds(items) {
  return items.flatMap(item => item.images.map(image => image.id));
}

/** Runs `operation` after the earlier ones, so that the device and the memory change together. */
async function runExclusively(operation) {
  await mutex.acquire();
  try {
    return await operation();
  } finally {
    mutex.release();
  }
}

async function readStoredItems(keyPrefix) {
  return (await readEntries(keyPrefix)).map(([, item]) => item);
}

/** Replaces the items in memory with the stored items of the signed-in user, if any. */
export function restoreOfflineQueue() {
  setItems([]);
  return runExclusively(async () => {
    const { user } = useSessionStore.getState();
    const items = user ? await readStoredItems(`queue/${user.id}/`) : [];
    lastSequenceNumber = Math.max(
      lastSequenceNumber,
      ...items.map(item => item.sequenceNumber),
    );
    setItems(items);
  });
}

export function findQueueItem(id) {
  return useOfflineQueueStore.getState().items.find(item => item.id === id);
}

async function writeItem(item, options) {
  await writeValue(getStorageKey(item), item);
  setItems([...listOtherItems([item]), item], options);
  return findQueueItem(item.id);
}

/** Writes `item` to the device before it becomes visible to the screens and the sender. */
export function saveQueueItem(item) {
  return runExclusively(() => writeItem(item));
}

/**
 * Resolves to the item with `changes`, or to undefined when it has since been discarded or replaced
 * by a fixed version, or its user has signed out. With `options.isProgress`, the screens show the
 * change within PROGRESS_INTERVAL_MS, so that a long queue does not render them for each item.
 */
export function updateQueueItem({ id, sequenceNumber }, changes, options) {
  return runExclusively(() => {
    const item = findQueueItem(id);
    return item?.sequenceNumber === sequenceNumber
      ? writeItem({ ...item, ...changes }, options)
      : undefined;
  });
}

/** `shouldKeepImages` is for an item whose form is open and still shows them. */
export function removeQueueItems(items, { shouldKeepImages = false } = {}) {
  return runExclusively(async () => {
    const currentItems = items.filter(
      item => findQueueItem(item.id)?.sequenceNumber === item.sequenceNumber,
    );
    await Promise.all(
      currentItems.map(item => removeValue(getStorageKey(item))),
    );
    setItems(listOtherItems(currentItems));
    if (!shouldKeepImages) {
      await removeLocalImages(listImageIds(currentItems));
    }
  });
}

export function removeQueueItem(item, options) {
  return removeQueueItems([item], options);
}

/** Deletes the images of abandoned forms. It must start before any form can open. */
export async function removeUnreferencedImages() {
  const storedIds = await getImageStorage().listImageIds();
  if (storedIds.length > 0) {
    const itemsOfAllUsers = await runExclusively(() =>
      readStoredItems('queue/'),
    );
    await removeLocalImages(
      difference(storedIds, listImageIds(itemsOfAllUsers)),
    );
  }
}

/** Builds a pending item at the end of the current business's queue, without storing it. */
export function createQueueItem({
  body,
  dependencyIds = [],
  images = [],
  ...fields
}) {
  const session = useSessionStore.getState();
  const createdAt = new Date().toISOString();
  lastSequenceNumber += 1;
  return {
    ...fields,
    formatVersion: FORMAT_VERSION,
    id: body.id,
    userId: session.user.id,
    businessId: session.businessId,
    sequenceNumber: lastSequenceNumber,
    body,
    dependencyIds,
    images,
    createdAt,
    businessDate: calculateBusinessDate(
      body.occurredAt ?? createdAt,
      selectBusiness(session),
    ),
    syncStatus: 'pending',
  };
}

/** Returns the current business's items that satisfy `predicate`. */
export function useQueueItems(predicate) {
  const businessId = useSessionStore(state => state.businessId);
  return useDisplayedQueueStore(
    useShallow(state =>
      state.items.filter(
        item => item.businessId === businessId && predicate(item),
      ),
    ),
  );
}

/** Tells whether the server is not known to have a record with the item's id. */
export function isUnsynced({ syncStatus }) {
  return syncStatus !== 'synced' && syncStatus !== 'conflict';
}

/** Tells whether the item is retried on a timer, after all pending items. */
export function isDeferred({ syncStatus }) {
  return syncStatus === 'draft' || syncStatus === 'stalled';
}

/** Returns a rejected or stalled item that keeps `queueItem` from being sent, if there is one. */
export function useFailedDependency(queueItem) {
  return useDisplayedQueueStore(({ items }) =>
    queueItem?.syncStatus === 'pending'
      ? items.find(
          item =>
            ['rejected', 'stalled'].includes(item.syncStatus) &&
            queueItem.dependencyIds.includes(item.id),
        )
      : undefined,
  );
}
