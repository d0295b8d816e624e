import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUploadProgress } from '../../sync/imageUploads';
import { colors, radii, sizes, spacing } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { openImageViewer } from './ImageViewer';
import { getImageKey, Photo } from './Photo';

export const THUMBNAIL_SIZE = 84;
// The remove button overhangs the corner, so that a tap near the centre never removes a photo.
export const REMOVE_BUTTON_OVERHANG = spacing.md;

export function UploadProgress({ imageId }) {
  const { t } = useTranslation();
  const progress = useUploadProgress(imageId);
  if (progress === undefined) {
    return null;
  }
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('images.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text
        variant="chip"
        color="textInverse"
        align="center"
      >{`${percent}%`}</Text>
      <View style={[styles.progressBar, { width: `${percent}%` }]} />
    </View>
  );
}

/**
 * Thumbnails that open the full-screen viewer. Each of `images` is the URL of an upload or a
 * `LocalImage`. `onRemove(image)` adds a remove button to each, and `children` follow the last.
 */
export function ImageGallery({ images, onRemove, children }) {
  const { t } = useTranslation();
  return (
    <Row canWrap gap={onRemove ? null : 'sm'}>
      {images.map((image, index) => (
        <View key={getImageKey(image)} style={onRemove && styles.editableCell}>
          <Touchable
            aria-label={t('images.view', { number: index + 1 })}
            onPress={() => openImageViewer(images, index)}
            style={styles.thumbnail}
          >
            <Photo image={image} />
            <UploadProgress imageId={image.id} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('images.remove', { number: index + 1 })}
              onPress={() => onRemove(image)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <X size={sizes.iconSmall} color={colors.textInverse} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  editableCell: {
    paddingTop: REMOVE_BUTTON_OVERHANG,
    paddingRight: REMOVE_BUTTON_OVERHANG,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    overflow: 'hidden',
  },
  progress: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: spacing.xxs,
    paddingTop: spacing.xxs,
    backgroundColor: colors.primary,
  },
  progressBar: { height: spacing.xs, backgroundColor: colors.accent },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: sizes.target,
    height: sizes.target,
    padding: spacing.xs,
  },
  removeIcon: {
    padding: spacing.xxs,
    backgroundColor: colors.primary,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.card,
  },
});
