export function createFakeStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  const readItem = key => entries.get(key) ?? null;
  return {
    getItem: async key => readItem(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, readItem(key)])),
    getAllKeys: async () => [...entries.keys()],
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async key => entries.delete(key),
  };
}

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

/** Creates the services of one phone. With `business`, its member is already signed in. */
export function createFakeServices(business) {
  return {
    config: { serverUrl: process.env.TEST_SERVER_URL },
    locale: { getLanguageTag: () => 'en-GB' },
    network: createFakeNetwork(),
    secureStorage: createFakeStorage(
      business && { sessionToken: business.token },
    ),
    storage: createFakeStorage(
      business && { profile: JSON.stringify(business.profile) },
    ),
  };
}
