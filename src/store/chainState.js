// What the device keeps about a business's hash chain: its `checkpoint` and an unfinished `run`.
import { readValue, removeValue, writeValue } from './deviceStorage';
import { useSessionStore } from './session';

/** Returns access to one stored value. It outlives sign-out, and is erased with the account. */
export function getChainStorage(name, businessId) {
  const userId = useSessionStore.getState().user.id;
  const key = `chain:${userId}:${businessId}:${name}`;
  return {
    read: () => readValue(key),
    async write(value) {
      // A response can arrive after the account has been deleted.
      if (useSessionStore.getState().user?.id === userId) {
        await writeValue(key, value);
      }
    },
    remove: () => removeValue(key),
  };
}
