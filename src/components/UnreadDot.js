import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';

const DIAMETER = spacing.sm + spacing.xxs;

export function UnreadDot({ style }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: {
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
