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

export async function listKeys(keyPrefix) {
  const keys = await services.storage.getAllKeys();
  return keys.filter(key => key.startsWith(keyPrefix));
}

/** Returns `[key, value]` for every key that starts with `keyPrefix`. */
export async function readEntries(keyPrefix) {
  const textsByKey = await services.storage.getMany(await listKeys(keyPrefix));
  return Object.entries(textsByKey).map(([key, text]) => [
    key,
    JSON.parse(text),
  ]);
}

async function changeKey(key, operation) {
  try {
    await operation();
  } catch (cause) {
    throw Object.assign(
      new Error(`cannot change key (${key}) in device storage`, { cause }),
      { code: 'storage_failed' },
    );
  }
}

export function writeValue(key, value) {
  return changeKey(key, () =>
    services.storage.setItem(key, JSON.stringify(value)),
  );
}

/** A removal is journalled like a write, so it too can fail on a full device. */
export function removeValue(key) {
  return changeKey(key, () => services.storage.removeItem(key));
}
