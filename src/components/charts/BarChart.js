import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, typography } from '../../theme';
import { formatAmount, formatCompactAmount } from '../../utils/formatNumbers';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_AXIS_CENTS = 10_000;
const TICK_COUNT = 3;

function AxisLabel({ isSelected, ...props }) {
  return (
    <Text
      variant="chip"
      weight={isSelected ? 'bold' : 'regular'}
      color={isSelected ? 'primary' : 'textSecondary'}
      allowFontScaling={false}
      {...props}
    />
  );
}

/** Bars of `{ key, label, axisLabel, cents }`. Each is a button named by its label and amount. */
export function BarChart({ bars, selectedKey, onSelect }) {
  const maxCents = Math.max(MIN_AXIS_CENTS, ...bars.map(bar => bar.cents));
  const scale = scaleLinear([0, maxCents], [0, sizes.chartHeight]).nice(
    TICK_COUNT,
  );
  return (
    <View style={styles.chart}>
      {scale.ticks(TICK_COUNT).map(tickCents => (
        <View
          key={tickCents}
          aria-hidden
          style={[styles.gridLine, { bottom: scale(tickCents) }]}
        >
          <AxisLabel style={styles.tickLabel}>
            {formatCompactAmount(tickCents)}
          </AxisLabel>
        </View>
      ))}
      {bars.map(({ key, label, axisLabel, cents }) => (
        <Touchable
          key={key}
          aria-label={`${label}: ${formatAmount(cents)}`}
          onPress={() => onSelect(key)}
          style={styles.column}
        >
          {cents > 0 && (
            <View
              style={[
                styles.bar,
                key === selectedKey && styles.selectedBar,
                { height: scale(cents) },
              ]}
            />
          )}
          {Boolean(axisLabel) && (
            <AxisLabel
              isSelected={key === selectedKey}
              align="center"
              style={styles.barLabel}
            >
              {axisLabel}
            </AxisLabel>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: sizes.chartHeight,
    flexDirection: 'row',
    marginLeft: sizes.avatar,
    marginTop: spacing.sm,
    marginBottom: spacing.xl,
  },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.cardBorder,
  },
  tickLabel: {
    position: 'absolute',
    left: -sizes.avatar,
    top: -typography.chip.lineHeight / 2,
    height: typography.chip.lineHeight,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '60%',
    minHeight: spacing.xxs,
    backgroundColor: colors.chartMuted,
    borderRadius: spacing.xs,
  },
  selectedBar: { backgroundColor: colors.primary },
  barLabel: {
    position: 'absolute',
    bottom: -spacing.xl,
    width: sizes.avatarLarge,
  },
});
