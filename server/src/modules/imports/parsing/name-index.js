import { createTextKey } from './vocabulary.js';

/** Finds values by a record's name. Namesakes are distinct only when each has a different phone. */
export function createNameIndex() {
  const namesakesByKey = new Map();
  return {
    addValue({ name, phone = null }, value) {
      const key = createTextKey(name);
      const valuesByPhone = namesakesByKey.get(key) ?? new Map();
      namesakesByKey.set(key, valuesByPhone.set(phone, value));
    },
    findValue({ name, phone }) {
      const valuesByPhone = namesakesByKey.get(createTextKey(name));
      return phone
        ? (valuesByPhone?.get(phone) ?? valuesByPhone?.get(null))
        : valuesByPhone?.values().next().value;
    },
  };
}
