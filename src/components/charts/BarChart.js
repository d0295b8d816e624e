import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, sizes, spacing, typography } from '../../theme';
import { formatAmount, formatCompactAmount } from '../../utils/formatNumbers';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const MIN_AXIS_CENTS = 10_000;
const TICK_COUNT = 3;
/** A bar's share of its column's width. */
const BAR_WIDTH_RATIO = 0.6;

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

function BarShapes({ bars, selectedKey, scale }) {
  const columnPercent = 100 / bars.length;
  return (
    <Svg width="100%" height={sizes.chartHeight}>
      {bars.map(({ key, cents }, index) => {
        const height = Math.max(scale(cents), spacing.xxs);
        return (
          cents > 0 && (
            <Rect
              key={key}
              x={`${(index + (1 - BAR_WIDTH_RATIO) / 2) * columnPercent}%`}
              y={sizes.chartHeight - height}
              width={`${BAR_WIDTH_RATIO * columnPercent}%`}
              height={height}
              rx={spacing.xs}
              fill={key === selectedKey ? colors.primary : colors.chartMuted}
            />
          )
        );
      })}
    </Svg>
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
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <BarShapes bars={bars} selectedKey={selectedKey} scale={scale} />
      </View>
      {bars.map(({ key, label, axisLabel, cents }) => (
        <Touchable
          key={key}
          aria-label={`${label}: ${formatAmount(cents)}`}
          onPress={() => onSelect(key)}
          style={styles.column}
        >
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
  barLabel: {
    position: 'absolute',
    bottom: -spacing.xl,
    width: sizes.avatarLarge,
  },
});
