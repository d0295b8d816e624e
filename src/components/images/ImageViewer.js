import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { IconButton } from '../Button';
import { OverlayFrame } from '../overlays/OverlayFrame';
import { openOverlay } from '../overlays/overlayStore';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Photo } from './Photo';
import { ZoomView } from './ZoomView';

function ImageViewer({ images, initialIndex, onClose }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const title =
    images[index].title ??
    t('images.position', {
      number: index + 1,
      total: images.length,
    });

  function moveIndex(step) {
    if (images[index + step]) {
      setIndex(index + step);
    }
  }

  return (
    <OverlayFrame
      role="dialog"
      label={title}
      onDismiss={onClose}
      style={[
        styles.viewer,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <Row isSpread style={styles.header}>
        <Text role="heading" variant="title" color="textInverse">
          {title}
        </Text>
        <IconButton label={t('common.close')} icon={X} onPress={onClose} />
      </Row>
      <ZoomView key={index} onSwipe={moveIndex}>
        <Photo image={images[index]} isFullSize />
      </ZoomView>
      <Row gap="xl" style={styles.footer}>
        {images.length > 1 && (
          <>
            <IconButton
              label={t('images.previous')}
              icon={ChevronLeft}
              isDisabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <IconButton
              label={t('images.next')}
              icon={ChevronRight}
              isDisabled={index === images.length - 1}
              onPress={() => moveIndex(1)}
            />
          </>
        )}
      </Row>
    </OverlayFrame>
  );
}

/** An image's optional `title` replaces its position as the heading. */
export function openImageViewer(images, initialIndex) {
  return openOverlay(ImageViewer, { images, initialIndex });
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  header: {
    minHeight: sizes.header,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  footer: { minHeight: sizes.row, justifyContent: 'center' },
});
