import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { createImageRequest } from '../../api/uploads';
import { useServices } from '../../services/ServicesContext';
import { useIsOnline } from '../../store/connection';
import { colors, sizes, spacing } from '../../theme';
import { TextButton } from '../Button';
import { Text } from '../Text';

/** An image is the URL of an upload, a `LocalImage`, or `{ url, isSensitive }`, which is never cached. */
export function getImageKey(image) {
  return image.id ?? image.url ?? image;
}

function PhotoContent({ image, isFullSize, isUncropped, onError }) {
  const { imageStorage } = useServices();
  const [source, setSource] = useState(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const imageKey = getImageKey(image);
  const isLocal = Boolean(image.id);
  const { isSensitive } = image;
  useEffect(() => {
    const sourcePromise = isLocal
      ? imageStorage.loadLocalSource(imageKey)
      : imageStorage.loadRemoteSource(createImageRequest(imageKey), {
          isSensitive,
        });
    sourcePromise.then(setSource, onError);
  }, [imageStorage, imageKey, isLocal, isSensitive, onError]);
  return (
    <>
      {!isLoaded && <ActivityIndicator color={colors.chartMuted} aria-hidden />}
      {source && (
        <Image
          source={source}
          resizeMode={isUncropped ? 'contain' : 'cover'}
          resizeMethod={isFullSize ? 'scale' : 'resize'}
          accessibilityIgnoresInvertColors
          onLoad={() => setIsLoaded(true)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
}

/** Fills its parent with `image`. One that failed to load is requested again on reconnection. */
export function Photo({ image, isFullSize, isUncropped = isFullSize }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [loadError, setLoadError] = useState(null);
  useEffect(() => {
    if (isOnline) {
      setLoadError(null);
    }
  }, [isOnline]);
  return (
    <View style={styles.frame}>
      {loadError ? (
        <ImageOff
          size={sizes.iconLarge}
          color={isFullSize ? colors.textInverse : colors.neutral}
        />
      ) : (
        <PhotoContent
          image={image}
          isFullSize={isFullSize}
          isUncropped={isUncropped}
          onError={setLoadError}
        />
      )}
      {loadError && isFullSize && (
        <>
          <Text color="textInverse" align="center">
            {isOnline ? t('images.loadFailed') : t('images.loadsOnline')}
          </Text>
          <TextButton
            label={t('common.retry')}
            color="accent"
            onPress={() => setLoadError(null)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
