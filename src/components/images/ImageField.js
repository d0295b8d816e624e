import { useField, useFormikContext } from 'formik';
import Camera from 'lucide-react-native/icons/camera';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { createLocalImage } from '../../store/localImages';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatError } from '../../utils/formatError';
import { BarFontScale } from '../fontScale';
import { Field } from '../forms/fields';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useAsyncAction } from '../useAsyncAction';
import {
  ImageGallery,
  REMOVE_BUTTON_OVERHANG,
  THUMBNAIL_SIZE,
} from './ImageGallery';
import { useImageSourceMenu } from './useImageSourceMenu';

/** A form field whose value is an array of at most `maxCount` `LocalImage`s. */
export function ImageField({ name, label, maxCount }) {
  const { t } = useTranslation();
  const showSourceMenu = useImageSourceMenu();
  const { isSubmitting } = useFormikContext();
  const isStoringRef = useRef(false);
  const [{ value: images }, { touched, error }, { setValue }] = useField({
    name,
    // Submitting now would leave out the photos that are still being converted.
    validate: () =>
      isStoringRef.current ? t('images.stillAdding') : undefined,
  });
  const remainingCount = maxCount - images.length;

  const addition = useAsyncAction(async pickUris => {
    const uris = await pickUris();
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

  const removeImage = ({ id }) =>
    setValue(images.filter(image => image.id !== id));
  const isLocked = addition.isRunning || isSubmitting;
  return (
    <Field
      label={label}
      hint={maxCount > 1 && t('images.limit', { maxCount })}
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
            onPress={() =>
              showSourceMenu({
                title: t('images.add'),
                maxCount: remainingCount,
                onSelect: addition.run,
              })
            }
            style={styles.addButton}
          >
            {addition.isRunning ? (
              <ActivityIndicator color={colors.primary} aria-hidden />
            ) : (
              <Camera size={sizes.iconLarge} color={colors.primary} />
            )}
            <BarFontScale>
              <Text variant="chip" color="primary" align="center">
                {t('images.add')}
              </Text>
            </BarFontScale>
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
