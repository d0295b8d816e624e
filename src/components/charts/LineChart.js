import { Circle, G, Line, Rect } from 'react-native-svg';
import { colors, sizes, spacing } from '../../theme';
import { ChartFrame, createValueScale } from './ChartFrame';

const POINT_RADIUS = 3.5;
/** The share of the values' range that is left free above and below them. */
const PADDING_RATIO = 0.1;

function SeriesShapes({ series: { values, color }, scale }) {
  const points = values.flatMap((value, index) =>
    value === null
      ? []
      : { x: `${((index + 0.5) * 100) / values.length}%`, y: scale(value) },
  );
  return (
    <G>
      {points.slice(1).map(({ x, y }, index) => (
        <Line
          key={x}
          x1={points[index].x}
          y1={points[index].y}
          x2={x}
          y2={y}
          stroke={color}
          strokeWidth={spacing.xxs}
        />
      ))}
      {points.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={POINT_RADIUS}
          fill={color}
          stroke={colors.card}
        />
      ))}
    </G>
  );
}

/** Draws each of `seriesList` (`{ key, color, values }`), which has a value or null for each column. */
export function LineChart({ seriesList, ...frame }) {
  const { columns, axis, selectedKey } = frame;
  const values = seriesList
    .flatMap(series => series.values)
    .filter(value => value !== null);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const padding = Math.max(
    (maxValue - minValue) * PADDING_RATIO,
    axis.minSpan / 2,
  );
  const scale = createValueScale([
    Math.max(0, minValue - padding),
    maxValue + padding,
  ]);
  const columnPercent = 100 / columns.length;
  const selectedIndex = columns.findIndex(({ key }) => key === selectedKey);
  return (
    <ChartFrame scale={scale} {...frame}>
      <Rect
        x={`${selectedIndex * columnPercent}%`}
        width={`${columnPercent}%`}
        height={sizes.chartHeight}
        rx={spacing.xs}
        fill={colors.track}
      />
      {seriesList.map(series => (
        <SeriesShapes key={series.key} series={series} scale={scale} />
      ))}
    </ChartFrame>
  );
}
