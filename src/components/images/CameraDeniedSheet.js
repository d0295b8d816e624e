import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../Avatar';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';

/** `status` is `denied` or `unavailable`. Closes with the user's choice: `library` or `settings`. */
export function CameraDeniedSheet({ status, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`images.camera.${status}Title`)}
      leading={<IconAvatar icon={CameraOff} tone="warning" />}
      onDismiss={onClose}
      footer={
        <>
          <Button
            label={t('images.chooseFromLibrary')}
            icon={Images}
            onPress={() => onClose('library')}
          />
          {status === 'denied' && (
            <Button
              label={t('images.openSettings')}
              variant="secondary"
              onPress={() => onClose('settings')}
            />
          )}
        </>
      }
    >
      <Text>{t(`images.camera.${status}Message`)}</Text>
    </Sheet>
  );
}
