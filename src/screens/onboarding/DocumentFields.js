import {
  DOCUMENT_TYPES_BY_STEP,
  isDocumentRequired,
} from '@dawnstall/domain/onboarding';
import { compact } from 'es-toolkit';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Expand from 'lucide-react-native/icons/expand';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { TextButton } from '../../components/Button';
import { FieldError } from '../../components/forms/fields';
import { UploadProgress } from '../../components/images/ImageGallery';
import { openImageViewer } from '../../components/images/ImageViewer';
import { getImageKey, Photo } from '../../components/images/Photo';
import { useImageSourceMenu } from '../../components/images/useImageSourceMenu';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../theme';
import { isLocalImage } from './applicationValues';
import { DocumentGuide } from './DocumentGuide';
import { useDocumentField } from './useDocumentField';

const PREVIEW_HEIGHT = 164;
const COMPACT_PREVIEW_HEIGHT = 108;

function DocumentField({ type, isCompact }) {
  const { t } = useTranslation();
  const showSourceMenu = useImageSourceMenu();
  const { image, isBusy, errorText, pickImage, retryUpload, removeImage } =
    useDocumentField(type);
  const title = t(`onboarding.documents.${type}`);
  const isSaved = Boolean(image) && !isLocalImage(image);

  function showMenu() {
    const extraActions = compact([
      image && {
        label: t('onboarding.viewPhoto'),
        icon: Expand,
        onPress: () => openImageViewer([image], 0),
      },
      image &&
        !isDocumentRequired(type) && {
          label: t('onboarding.removePhoto'),
          icon: X,
          onPress: removeImage,
        },
    ]);
    showSourceMenu({ title, maxCount: 1, onSelect: pickImage, extraActions });
  }

  return (
    <Column gap="sm" isFlexible={isCompact}>
      <Touchable
        aria-label={
          isSaved
            ? t('onboarding.replaceDocument', { title })
            : t('onboarding.addDocument', { title })
        }
        aria-busy={isBusy}
        isDisabled={isBusy}
        onPress={showMenu}
        style={[styles.frame, Boolean(errorText) && styles.invalid]}
      >
        <View style={[styles.preview, isCompact && styles.compactPreview]}>
          <View style={StyleSheet.absoluteFill}>
            {image ? (
              <Photo key={getImageKey(image)} image={image} isUncropped />
            ) : (
              <DocumentGuide type={type} />
            )}
            <UploadProgress imageId={image?.id} />
          </View>
          {image && !isBusy ? (
            <View style={styles.replaceBadge}>
              <Badge label={t('onboarding.replace')} icon={Camera} />
            </View>
          ) : (
            <Avatar backgroundColor={colors.primary}>
              {isBusy ? (
                <ActivityIndicator color={colors.textInverse} />
              ) : (
                <Camera size={sizes.icon} color={colors.textInverse} />
              )}
            </Avatar>
          )}
        </View>
        <Row gap="xs" style={styles.caption}>
          {isSaved && (
            <CircleCheck size={sizes.iconSmall} color={colors.success} />
          )}
          <Text variant="label" color="primary" align="center">
            {title}
          </Text>
        </Row>
      </Touchable>
      <FieldError message={errorText} />
      {isLocalImage(image) && !isBusy && (
        <TextButton
          label={t('common.retry')}
          icon={RefreshCw}
          onPress={retryUpload}
        />
      )}
    </Column>
  );
}

export function DocumentFields({ step, isStacked }) {
  const types = DOCUMENT_TYPES_BY_STEP[step];
  const isCompact = types.length > 1 && !isStacked;
  return (
    <Column gap="md" style={isCompact && styles.pair}>
      {types.map(type => (
        <DocumentField key={type} type={type} isCompact={isCompact} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row' },
  frame: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.error },
  preview: {
    height: PREVIEW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
  compactPreview: { height: COMPACT_PREVIEW_HEIGHT },
  replaceBadge: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  caption: { justifyContent: 'center', padding: spacing.sm },
});
