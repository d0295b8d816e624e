import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

/** A tinted panel with two labels above a bar that shows `fraction`, from 0 to 1. */
export function ProgressPanel({ label, valueLabel, fraction, tone }) {
  const percent = Math.ceil(clamp(fraction, 0, 1) * 100);
  const barColor = tone === 'warning' ? colors.orange : tones[tone].foreground;
  return (
    <View style={[styles.panel, { backgroundColor: tones[tone].background }]}>
      <Row isSpread canWrap gap="xs">
        <Text variant="label" weight="regular" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" color={tone}>
          {valueLabel}
        </Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View
          style={[
            styles.bar,
            { width: `${percent}%`, backgroundColor: barColor },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
  track: { backgroundColor: colors.track, borderRadius: radii.pill },
  bar: { height: spacing.sm - spacing.xxs, borderRadius: radii.pill },
});
