import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { showActionMenu } from '../overlays/OptionSheet';
import { openOverlay } from '../overlays/overlayStore';
import { CameraDeniedSheet } from './CameraDeniedSheet';

/**
 * Returns a function that offers the camera, the library and the phone's files. Its `onSelect`
 * receives `pickUris`, which opens the chosen source and resolves to at most `maxCount` URIs.
 */
export function useImageSourceMenu() {
  const { t } = useTranslation();
  const { documents, imagePicker, permissions } = useServices();

  async function pickFromCamera(maxCount) {
    const status = await permissions.requestCamera();
    if (status === 'granted') {
      return imagePicker.takePhoto();
    }
    const choice = await openOverlay(CameraDeniedSheet, { status });
    if (choice === 'settings') {
      await permissions.openSettings();
    }
    return choice === 'library' ? imagePicker.pickPhotos(maxCount) : [];
  }

  return function showSourceMenu({
    title,
    maxCount,
    onSelect,
    extraActions = [],
  }) {
    const createAction = (label, icon, pickUris) => ({
      label,
      icon,
      // Document pickers take no selection limit.
      onPress: () =>
        onSelect(async () => (await pickUris(maxCount)).slice(0, maxCount)),
    });
    return showActionMenu({
      title,
      actions: [
        createAction(t('images.takePhoto'), Camera, pickFromCamera),
        createAction(
          t('images.chooseFromLibrary'),
          Images,
          imagePicker.pickPhotos,
        ),
        createAction(t('images.chooseFile'), FolderOpen, documents.pickImages),
        ...extraActions,
      ],
    });
  };
}
