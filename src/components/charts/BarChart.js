import { Rect } from 'react-native-svg';
import { colors, spacing } from '../../theme';
import { formatAmount, formatCompactAmount } from '../../utils/formatNumbers';
import { ChartFrame, createValueScale } from './ChartFrame';

/** A bar's share of its column's width. */
const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_PERCENT = 16;
const MUTED_OPACITY = 0.45;

/** The axis covers at least `minSpan`, so that small values draw small bars. */
export const AMOUNT_AXIS = {
  minSpan: 10_000,
  formatValue: formatAmount,
  formatTick: formatCompactAmount,
};

function getBarPaint(value, isSelected) {
  return value < 0
    ? { fill: colors.error, opacity: isSelected ? 1 : MUTED_OPACITY }
    : { fill: isSelected ? colors.primary : colors.chartMuted };
}

/** `bars` are the columns of a `ChartFrame`. A negative value hangs below the zero line. */
export function BarChart({ bars, axis = AMOUNT_AXIS, ...selection }) {
  const values = bars.map(bar => bar.value ?? 0);
  const minValue = Math.min(0, ...values);
  const scale = createValueScale([0, minValue + axis.minSpan, ...values]);
  const columnPercent = 100 / bars.length;
  const barPercent = Math.min(BAR_WIDTH_RATIO * columnPercent, MAX_BAR_PERCENT);

  function renderBar({ key, value }, index) {
    const height = Math.max(Math.abs(scale(value) - scale(0)), spacing.xxs);
    return value ? (
      <Rect
        key={key}
        x={`${(index + 0.5) * columnPercent - barPercent / 2}%`}
        y={value < 0 ? scale(0) : scale(0) - height}
        width={`${barPercent}%`}
        height={height}
        rx={spacing.xs}
        {...getBarPaint(value, key === selection.selectedKey)}
      />
    ) : null;
  }

  return (
    <ChartFrame columns={bars} scale={scale} axis={axis} {...selection}>
      {bars.map(renderBar)}
    </ChartFrame>
  );
}
