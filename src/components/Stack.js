import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

/** Lays its children out vertically. `gap` is a key of the theme's `spacing`. */
export function Column({ gap, isFlexible, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap] }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Lays its children out horizontally. `isSpread` moves the first and last to the edges. */
export function Row({ gap = 'sm', isSpread, canWrap, style, ...props }) {
  return (
    <Column
      gap={gap}
      style={[
        styles.row,
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
