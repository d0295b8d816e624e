import { createTextKey } from './vocabulary.js';

/** Finds values by a record's name. Equal names are distinct only when each has a different phone. */
export function createNameIndex() {
  const phoneIndexesByKey = new Map();
  return {
    addValue({ name, phone = null }, value) {
      const key = createTextKey(name);
      const valuesByPhone = phoneIndexesByKey.get(key) ?? new Map();
      phoneIndexesByKey.set(key, valuesByPhone.set(phone, value));
    },
    findValue({ name, phone }) {
      const valuesByPhone = phoneIndexesByKey.get(createTextKey(name));
      return phone
        ? (valuesByPhone?.get(phone) ?? valuesByPhone?.get(null))
        : valuesByPhone?.values().next().value;
    },
  };
}
