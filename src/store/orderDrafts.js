// The unsaved content of the order forms, for each user, business and direction. The open draft and
// the held ones share one value, so that holding or resuming is a single write.
import { readValue, removeValue, writeValue } from './deviceStorage';
import { findQueueItem } from './offlineQueue';
import { useSessionStore } from './session';

const FORMAT_VERSION = 1;

/** Returns the storage of the drafts for `direction`, bound to the current user and business. */
export function createDraftStorage(direction) {
  const { user, businessId } = useSessionStore.getState();
  const key = `orderDraft/${user.id}/${businessId}/${direction}`;
  return {
    async readDrafts() {
      const { draft, heldDrafts = [] } = (await readValue(key)) ?? {};
      // The process can end between queueing a sale and removing its draft.
      return {
        draft: draft && !findQueueItem(draft.id) ? draft : null,
        heldDrafts,
      };
    },
    writeDrafts: (draft, heldDrafts = []) =>
      draft || heldDrafts.length > 0
        ? writeValue(key, { formatVersion: FORMAT_VERSION, draft, heldDrafts })
        : removeValue(key),
  };
}
