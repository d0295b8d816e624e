import { RuleError } from '@dawnstall/domain/errors';
import { omit } from 'es-toolkit';
import { create } from 'zustand';
import { createBusinessConfig } from '../api/queryHooks';
import { createUpload } from '../api/uploads';
import { getImageStorage } from '../store/deviceStorage';

const useUploadProgressStore = create(() => ({}));

/** Returns the fraction sent, from 0 to 1, while the image is being uploaded. */
export function useUploadProgress(imageId) {
  return useUploadProgressStore(progressById => progressById[imageId]);
}

/** Uploads the stored image `id`. Resolves to its `LocalImage`, with `url`. */
export async function uploadImage(id, businessId) {
  const file = await getImageStorage().findImageFile(id);
  if (!file) {
    throw new RuleError(
      'image_missing',
      `image (${id}) is not in image storage`,
    );
  }
  const setProgress = progress =>
    useUploadProgressStore.setState({ [id]: progress });
  setProgress(0);
  try {
    const { url } = await createUpload(
      { id, file },
      {
        ...createBusinessConfig(businessId),
        onUploadProgress({ progress = 0 }) {
          // Progress events are throttled, so the last one can follow the response.
          if (id in useUploadProgressStore.getState()) {
            setProgress(progress);
          }
        },
      },
    );
    return { id, url };
  } finally {
    useUploadProgressStore.setState(
      progressById => omit(progressById, [id]),
      true,
    );
  }
}
