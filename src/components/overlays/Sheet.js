import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { IconButton } from '../Button';
import { BarFontScale } from '../fontScale';
import { KeyboardAwareScrollView } from '../layout/KeyboardAwareView';
import { useBottomInset } from '../layout/useBottomInset';
import { Column, Row } from '../Stack';
import { Caption, Text } from '../Text';
import { OverlayFrame } from './OverlayFrame';

/**
 * A bottom sheet, as tall as its scrolling `children` and fixed `footer`. With `isFullHeight` it
 * keeps one height, and `children` bring their own scrolling and margins.
 */
export function Sheet({
  title,
  caption,
  leading,
  accessory,
  footer,
  isFullHeight,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const marginTop =
    useSafeAreaInsets().top + (isFullHeight ? spacing.xl * 2 : spacing.sm);
  const paddingBottom = Math.max(useBottomInset() + spacing.xs, spacing.md);
  return (
    <OverlayFrame
      role="dialog"
      label={title}
      onDismiss={onDismiss}
      containerStyle={styles.container}
      style={[
        styles.sheet,
        { marginTop },
        isFullHeight ? styles.fullHeight : { paddingBottom },
      ]}
    >
      <BarFontScale>
        <Row style={styles.header}>
          {leading}
          <Column isFlexible style={!leading && styles.titles}>
            <Text role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(caption) && (
              <Caption numberOfLines={leading ? 3 : undefined}>
                {caption}
              </Caption>
            )}
          </Column>
          <Row gap="xxs">
            {accessory}
            <IconButton
              label={t('common.close')}
              icon={X}
              color="textSecondary"
              onPress={onDismiss}
            />
          </Row>
        </Row>
      </BarFontScale>
      {isFullHeight ? (
        children
      ) : (
        <KeyboardAwareScrollView contentContainerStyle={styles.content}>
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <View style={[styles.content, styles.footer]}>
          <BarFontScale>{footer}</BarFontScale>
        </View>
      )}
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  titles: { paddingVertical: spacing.xs },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingTop: spacing.md },
});
