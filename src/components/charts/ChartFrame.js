import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { colors, sizes, spacing, typography } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TICK_COUNT = 3;

/** Maps a range that includes every one of `values` to the distance from the top of a chart. */
export function createValueScale(values) {
  return scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [sizes.chartHeight, 0],
  ).nice(TICK_COUNT);
}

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

/**
 * The axes around the SVG shapes in `children`. Each of `columns` (`{ key, label, axisLabel, value }`)
 * is a button named by its label and value. `axis` has `formatValue` and `formatTick`.
 */
export function ChartFrame({
  columns,
  scale,
  axis,
  selectedKey,
  onSelect,
  children,
}) {
  return (
    <View style={styles.chart}>
      {scale.ticks(TICK_COUNT).map(tick => (
        <View
          key={tick}
          aria-hidden
          style={[styles.gridLine, { top: scale(tick) }]}
        >
          <AxisLabel style={styles.tickLabel}>
            {axis.formatTick(tick)}
          </AxisLabel>
        </View>
      ))}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={sizes.chartHeight}>
          {children}
        </Svg>
      </View>
      {columns.map(({ key, label, axisLabel, value }) => (
        <Touchable
          key={key}
          // Voice control finds a button by its visible text, so the name includes it.
          aria-label={joinCaption(
            `${label}: ${axis.formatValue(value)}`,
            axisLabel && !label.includes(axisLabel) && axisLabel,
          )}
          onPress={() => onSelect(key)}
          style={styles.column}
        >
          {Boolean(axisLabel) && (
            <AxisLabel
              isSelected={key === selectedKey}
              align="center"
              style={styles.columnLabel}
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
  columnLabel: {
    position: 'absolute',
    bottom: -spacing.xl,
    width: sizes.avatarLarge,
  },
});
