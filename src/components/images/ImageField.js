import { useField, useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { createLocalImage } from '../../store/localImages';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatError } from '../../utils/formatError';
import { Field } from '../forms/fields';
import { showActionMenu } from '../overlays/OptionSheet';
import { openOverlay } from '../overlays/overlayStore';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAsyncAction } from '../useAsyncAction';
import { CameraDeniedSheet } from './CameraDeniedSheet';
import {
  ImageGallery,
  REMOVE_BUTTON_OVERHANG,
  THUMBNAIL_SIZE,
} from './ImageGallery';

/** A form field whose value is an array of at most `maxCount` `LocalImage`s. */
export function ImageField({ name, label, hint, maxCount }) {
  const { t } = useTranslation();
  const { imagePicker, permissions } = useServices();
  const { isSubmitting } = useFormikContext();
  const isStoringRef = useRef(false);
  const [{ value: images }, { touched, error }, { setValue }] = useField({
    name,
    // Submitting now would leave out the photos that are still being converted.
    validate: () =>
      isStoringRef.current ? t('images.stillAdding') : undefined,
  });
  const remainingCount = maxCount - images.length;

  const pickFromLibrary = () => imagePicker.pickPhotos(remainingCount);

  async function pickFromCamera() {
    const status = await permissions.requestCamera();
    if (status === 'granted') {
      return imagePicker.takePhoto();
    }
    const choice = await openOverlay(CameraDeniedSheet, { status });
    if (choice === 'settings') {
      await permissions.openSettings();
    }
    return choice === 'library' ? pickFromLibrary() : [];
  }

  const addition = useAsyncAction(async pickUris => {
    // Android's older document picker ignores the selection limit.
    const uris = (await pickUris()).slice(0, remainingCount);
    const nextImages = [...images];
    isStoringRef.current = true;
    try {
      // One at a time, because each decoded photo takes tens of megabytes.
      for (const uri of uris) {
        nextImages.push(await createLocalImage(uri));
      }
    } finally {
      isStoringRef.current = false;
      setValue(nextImages);
    }
  });

  function showSourceMenu() {
    showActionMenu({
      title: t('images.add'),
      actions: [
        {
          label: t('images.takePhoto'),
          icon: Camera,
          onPress: () => addition.run(pickFromCamera),
        },
        {
          label: t('images.chooseFromLibrary'),
          icon: Images,
          onPress: () => addition.run(pickFromLibrary),
        },
      ],
    });
  }

  const removeImage = ({ id }) =>
    setValue(images.filter(image => image.id !== id));
  const isLocked = addition.isRunning || isSubmitting;
  return (
    <Field
      label={label}
      hint={hint ?? (maxCount > 1 && t('images.limit', { maxCount }))}
      errorText={
        addition.error ? formatError(addition.error) : touched && error
      }
    >
      <ImageGallery
        images={images}
        onRemove={isLocked ? undefined : removeImage}
      >
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('images.add')}
            aria-busy={addition.isRunning}
            isDisabled={isLocked}
            onPress={showSourceMenu}
            style={styles.addButton}
          >
            {addition.isRunning ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Camera size={sizes.iconLarge} color={colors.primary} />
            )}
            <Text variant="chip" color="primary" align="center">
              {t('images.add')}
            </Text>
          </Touchable>
        )}
      </ImageGallery>
    </Field>
  );
}

const styles = StyleSheet.create({
  addButton: {
    width: THUMBNAIL_SIZE,
    minHeight: THUMBNAIL_SIZE,
    marginTop: REMOVE_BUTTON_OVERHANG,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.card,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
});
