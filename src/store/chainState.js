// What the device keeps about a business's hash chain: its `checkpoint` and an unfinished `run`.
import { readValue, removeValue, writeValue } from './deviceStorage';
import { useSessionStore } from './session';

/** Returns access to one stored value. It outlives sign-out, and is erased with the account. */
export function getChainStorage(name, businessId) {
  const key = `chain:${useSessionStore.getState().user.id}:${businessId}:${name}`;
  return {
    read: () => readValue(key),
    write: value => writeValue(key, value),
    remove: () => removeValue(key),
  };
}
