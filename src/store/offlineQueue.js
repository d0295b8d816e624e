import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { readEntries, removeValue, writeValue } from './deviceStorage';
import { selectBusiness, useSessionStore } from './session';

const FORMAT_VERSION = 1;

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
 * @property {'pending' | 'rejected' | 'synced'} syncStatus A synced item stays until the cached
 *   reads include it.
 * @property {{ code: string, details: object }} [error] Why it was rejected.
 * @property {number} [syncedAtMs]
 */

/** Holds the signed-in user's items, for all their businesses, oldest first. */
export const useOfflineQueueStore = create(() => ({ items: [] }));

let lastSequenceNumber = 0;

function getStorageKey({ userId, businessId, id }) {
  return `queue/${userId}/${businessId}/${id}`;
}

/** Drops another user's items, which a write that finishes after sign-out could add. */
function setItems(items) {
  const userId = useSessionStore.getState().user?.id;
  useOfflineQueueStore.setState({
    items: items
      .filter(item => item.userId === userId)
      .sort((left, right) => left.sequenceNumber - right.sequenceNumber),
  });
}

function listOtherItems(id) {
  return useOfflineQueueStore.getState().items.filter(item => item.id !== id);
}

/** Replaces the items in memory with the stored items of the signed-in user, if any. */
export async function restoreOfflineQueue() {
  setItems([]);
  const { user } = useSessionStore.getState();
  if (user) {
    const items = (await readEntries(`queue/${user.id}/`)).map(
      ([, item]) => item,
    );
    lastSequenceNumber = Math.max(
      lastSequenceNumber,
      ...items.map(item => item.sequenceNumber),
    );
    setItems(items);
  }
}

/** Writes `item` to the device before it becomes visible to the screens and the sender. */
export async function saveQueueItem(item) {
  await writeValue(getStorageKey(item), item);
  setItems([...listOtherItems(item.id), item]);
}

export async function removeQueueItem(item) {
  await removeValue(getStorageKey(item));
  setItems(listOtherItems(item.id));
}

export function findQueueItem(id) {
  return useOfflineQueueStore.getState().items.find(item => item.id === id);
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
  return useOfflineQueueStore(
    useShallow(state =>
      state.items.filter(
        item => item.businessId === businessId && predicate(item),
      ),
    ),
  );
}

export function isUnsynced(item) {
  return item.syncStatus !== 'synced';
}
