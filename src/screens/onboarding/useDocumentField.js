import { updateApplication } from '../../api/onboarding';
import { useFormField } from '../../components/forms/fields';
import { useAsyncAction } from '../../components/useAsyncAction';
import { createLocalImage, removeLocalImages } from '../../store/localImages';
import { useBusiness } from '../../store/session';
import { uploadImage } from '../../sync/imageUploads';
import { formatError } from '../../utils/formatError';
import { findDocumentImage, isLocalImage } from './applicationValues';

/** Saves a photo as soon as it is picked. Its local copy stays only while the upload may be retried. */
export function useDocumentField(type) {
  const businessId = useBusiness().id;
  const {
    value: image,
    setValue,
    errorText,
  } = useFormField(`documents.${type}`);
  const action = useAsyncAction(runChange => runChange());

  async function saveUrl(url) {
    const application = await updateApplication(businessId, {
      documents: [{ type, url }],
    });
    return findDocumentImage(application, type);
  }

  async function replaceImage(previousImage, nextImage) {
    setValue(nextImage);
    if (isLocalImage(previousImage)) {
      await removeLocalImages([previousImage.id]);
    }
  }

  async function saveImage(localImage) {
    const { url } = await uploadImage(localImage.id, businessId);
    await replaceImage(localImage, await saveUrl(url));
  }

  async function pickImage(pickUris) {
    const [uri] = await pickUris();
    if (uri) {
      const localImage = await createLocalImage(uri);
      await replaceImage(image, localImage);
      await saveImage(localImage);
    }
  }

  return {
    image,
    isBusy: action.isRunning,
    errorText: action.error ? formatError(action.error) : errorText,
    pickImage: pickUris => action.run(() => pickImage(pickUris)),
    retryUpload: () => action.run(() => saveImage(image)),
    removeImage: () =>
      action.run(async () => replaceImage(image, await saveUrl(null))),
  };
}
