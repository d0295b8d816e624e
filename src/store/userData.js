import { readEntries, removeValue } from './deviceStorage';
import { removeQueueItem } from './offlineQueue';

/** Removes the user's queue, and every other value whose key names the user or their businesses. */
export async function eraseUserData({ user, businesses }) {
  const ids = [user, ...businesses].map(({ id }) => id);
  for (const [, item] of await readEntries(`queue/${user.id}/`)) {
    await removeQueueItem(item);
  }
  for (const [key] of await readEntries('')) {
    // The remaining queue items belong to other users of this phone.
    if (!key.startsWith('queue/') && ids.some(id => key.includes(id))) {
      await removeValue(key);
    }
  }
}
