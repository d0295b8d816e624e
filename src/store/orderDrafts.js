// The unsaved content of the order forms: one draft for each user, business and direction.
import { readValue, removeValue, writeValue } from './deviceStorage';
import { findQueueItem } from './offlineQueue';
import { useSessionStore } from './session';

const FORMAT_VERSION = 1;

/** Returns the storage of the draft for `direction`, bound to the current user and business. */
export function createDraftStorage(direction) {
  const { user, businessId } = useSessionStore.getState();
  const key = `orderDraft/${user.id}/${businessId}/${direction}`;
  return {
    async readDraft() {
      const draft = (await readValue(key))?.draft;
      // The process can end between queueing a sale and removing its draft.
      return draft && !findQueueItem(draft.id) ? draft : null;
    },
    writeDraft: draft =>
      writeValue(key, { formatVersion: FORMAT_VERSION, draft }),
    removeDraft: () => removeValue(key),
  };
}
