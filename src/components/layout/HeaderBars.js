import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme';
import { BarFontScale } from '../fontScale';
import { Row } from '../Stack';

/** The navy tier of a header, which extends under the status bar. */
export function PrimaryBar({ style, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.primary, { paddingTop: top }]}>
      <Row gap="xs" style={[styles.primaryRow, style]}>
        <BarFontScale>{children}</BarFontScale>
      </Row>
    </View>
  );
}

/** The slate tier of a header. */
export function SecondaryBar({ style, children }) {
  return (
    <Row isSpread style={[styles.secondary, style]}>
      <BarFontScale>{children}</BarFontScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  primary: { backgroundColor: colors.primary },
  primaryRow: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  secondary: {
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.secondary,
  },
});
