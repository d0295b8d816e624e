import { StyleSheet } from 'react-native';
import { radii, spacing, tones, typography } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** A status word on a tinted background. `tone` is a key of the theme's `tones`. */
export function Badge({ label, icon: Icon, tone = 'neutral', numberOfLines }) {
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: tones[tone].background }]}
    >
      {Icon && (
        <Icon size={typography.label.fontSize} color={tones[tone].foreground} />
      )}
      <Text variant="chip" color={tone} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs - 1,
    borderRadius: radii.control,
  },
});
