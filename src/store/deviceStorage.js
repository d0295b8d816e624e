// JSON access to the storage services, for the stores and the query cache.
let services;

export function configureDeviceStorage({
  storage,
  secureStorage,
  imageStorage,
}) {
  services = { storage, secureStorage, imageStorage };
}

export function getSecureStorage() {
  return services.secureStorage;
}

export function getImageStorage() {
  return services.imageStorage;
}

export async function readValue(key) {
  return JSON.parse(await services.storage.getItem(key));
}

/** Returns `[key, value]` for every key that starts with `keyPrefix`. */
export async function readEntries(keyPrefix) {
  const keys = await services.storage.getAllKeys();
  const textsByKey = await services.storage.getMany(
    keys.filter(key => key.startsWith(keyPrefix)),
  );
  return Object.entries(textsByKey).map(([key, text]) => [
    key,
    JSON.parse(text),
  ]);
}

export async function writeValue(key, value) {
  try {
    await services.storage.setItem(key, JSON.stringify(value));
  } catch (cause) {
    throw Object.assign(
      new Error(`cannot write key (${key}) to device storage`, { cause }),
      { code: 'storage_failed' },
    );
  }
}

export function removeValue(key) {
  return services.storage.removeItem(key);
}
