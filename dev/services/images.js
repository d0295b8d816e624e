import {
  IMAGE_MEDIA_TYPE,
  MAX_IMAGE_EDGE_PIXELS,
} from '@dawnstall/domain/images';
import { del, get, keys, set } from 'idb-keyval';
import { chooseFiles } from './chooseFiles';

async function chooseImages({ multiple }) {
  const files = await chooseFiles({ accept: 'image/*', multiple });
  return files.map(URL.createObjectURL);
}

/** The browser's file chooser stands in for both the camera and the library. */
export const imagePicker = {
  takePhoto: () => chooseImages({ multiple: false }),
  pickPhotos: maxCount => chooseImages({ multiple: maxCount > 1 }),
};

async function fetchBlob(uri, headers) {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw new Error(`GET ${uri} failed with status ${response.status}`);
  }
  return response.blob();
}

const createSource = blob => ({ uri: URL.createObjectURL(blob) });

/** Keeps images in IndexedDB, where they survive a reload. */
export const imageStorage = {
  async storeImage(id, sourceUri) {
    const bitmap = await createImageBitmap(await fetchBlob(sourceUri));
    const scale = Math.min(
      1,
      MAX_IMAGE_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    const context = canvas.getContext('2d');
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    await set(
      id,
      await canvas.convertToBlob({ type: IMAGE_MEDIA_TYPE, quality: 0.8 }),
    );
  },
  listImageIds: () => keys(),
  removeImage: id => del(id),
  findImageFile: id => get(id),
  loadLocalSource: async id => createSource(await get(id)),
  // A browser's image element cannot send an Authorization header.
  loadRemoteSource: async ({ uri, headers }) =>
    createSource(await fetchBlob(uri, headers)),
};
