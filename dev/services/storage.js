export function createBrowserStorage(keyPrefix) {
  const readItem = key => localStorage.getItem(keyPrefix + key);
  return {
    getItem: async key => readItem(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readItem(key)])),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}
