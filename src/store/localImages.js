import { v4 as createUuid } from 'uuid';
import { ServiceError } from '../services/ServiceError';
import { getImageStorage } from './deviceStorage';

/**
 * @typedef {object} LocalImage A JPEG in the device's image storage.
 * @property {string} id Its key there, and the id of its upload.
 * @property {string} [url] Set once it has been uploaded.
 */

/** @returns {Promise<LocalImage>} A durable copy of the picker's temporary file at `sourceUri`. */
export async function createLocalImage(sourceUri) {
  const id = createUuid();
  try {
    await getImageStorage().storeImage(id, sourceUri);
  } catch (cause) {
    // A full device leaves a partial file.
    await removeLocalImages([id]);
    throw new ServiceError(
      'image_unreadable',
      `cannot store image (${id})`,
      cause,
    );
  }
  return { id };
}

/** Never rejects: a file that stays is unreferenced, so the next start deletes it. */
export function removeLocalImages(imageIds) {
  return Promise.allSettled(
    imageIds.map(id => getImageStorage().removeImage(id)),
  );
}
