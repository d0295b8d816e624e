import { readEntries, removeValue } from './deviceStorage';
import { removeLocalImages } from './localImages';

/** Removes every value whose key contains `userId`, such as queue items and drafts, with its images. */
export async function eraseUserData(userId) {
  const entries = (await readEntries('')).filter(([key]) =>
    key.includes(userId),
  );
  await Promise.all(entries.map(([key]) => removeValue(key)));
  const images = entries.flatMap(([, value]) => value.images ?? []);
  await removeLocalImages(images.map(image => image.id));
}
