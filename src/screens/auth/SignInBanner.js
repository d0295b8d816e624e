import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../assets/BrandMark';
import { SignInArt } from '../../assets/SignInArt';
import { useKeyboardVisible } from '../../components/layout/useKeyboardVisible';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { colors, sizes, spacing } from '../../theme';

const ART_ASPECT_RATIO = 390 / 400;
const MAX_WINDOW_FRACTION = 0.46;

/** The brand over the market at dawn. With the keyboard open only the brand remains. */
export function SignInBanner() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasArt = !useKeyboardVisible();
  const topMargin =
    hasArt && height >= sizes.tallWindow ? spacing.xl + spacing.sm : spacing.sm;
  const paddingTop = useSafeAreaInsets().top + topMargin;
  return (
    <View
      style={
        hasArt
          ? {
              height: Math.min(
                width / ART_ASPECT_RATIO,
                height * MAX_WINDOW_FRACTION,
              ),
            }
          : styles.plain
      }
    >
      {hasArt && (
        <View style={StyleSheet.absoluteFill}>
          <SignInArt />
        </View>
      )}
      <Column gap="xs" style={[styles.brand, { paddingTop }]}>
        <Row>
          <BrandMark size={sizes.button} />
          <Text variant="figure" color="textInverse" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
        </Row>
        {hasArt && (
          <Text
            variant={width > sizes.narrowWindow ? 'body' : 'caption'}
            color="textInverse"
            allowFontScaling={false}
          >
            {t('auth.tagline')}
          </Text>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  plain: { backgroundColor: colors.primary },
  brand: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
