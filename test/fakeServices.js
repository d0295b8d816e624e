import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createFakeBilling } from './fakeBilling';
import { createFakeDocuments } from './fakeDocuments';
import { createFakeFiles } from './fakeFiles';
import { createFakePdf } from './fakePdf';
import { createFakePrinter } from './fakePrinter';
import { createFakeScreenCapture } from './fakeScreenCapture';

export const PHOTO_PATH = join(__dirname, 'receipt.jpg');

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

/** Makes each of `methodNames` fail as on a full device. Returns the function that restores them. */
export function simulateFullStorage(
  { storage },
  methodNames = ['setItem', 'removeItem'],
) {
  const spies = methodNames.map(methodName =>
    jest
      .spyOn(storage, methodName)
      .mockRejectedValue(new Error('database or disk is full')),
  );
  return () => spies.forEach(spy => spy.mockRestore());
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

function createFakeImageStorage() {
  const filesById = new Map();
  return {
    storeImage: async (id, sourceUri) =>
      filesById.set(
        id,
        new Blob([await readFile(sourceUri)], { type: 'image/jpeg' }),
      ),
    listImageIds: async () => [...filesById.keys()],
    removeImage: async id => filesById.delete(id),
    findImageFile: async id => filesById.get(id),
    loadLocalSource: async id => ({ uri: `file:///${id}.jpg` }),
    loadRemoteSource: async request => request,
  };
}

/** Creates the services of one phone. With `business`, its member is already signed in. */
export function createFakeServices(business) {
  return {
    config: { serverUrl: process.env.TEST_SERVER_URL },
    datePicker: { openDialog: jest.fn(async ({ value }) => value) },
    imagePicker: {
      takePhoto: jest.fn(async () => [PHOTO_PATH]),
      pickPhotos: jest.fn(async () => [PHOTO_PATH]),
    },
    imageStorage: createFakeImageStorage(),
    locale: { getLanguageTag: () => 'en-GB' },
    network: createFakeNetwork(),
    permissions: {
      requestCamera: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareImage: jest.fn(async () => {}),
    },
    pdf: createFakePdf(),
    billing: createFakeBilling(),
    documents: createFakeDocuments(),
    printer: createFakePrinter(),
    screenCapture: createFakeScreenCapture(),
    files: createFakeFiles(),
    secureStorage: createFakeStorage(
      business && { sessionToken: business.token },
    ),
    storage: createFakeStorage(
      business && { profile: JSON.stringify(business.profile) },
    ),
  };
}
