import { arc, pie } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing } from '../../theme';

const DIAMETER = 124;
const RADIUS = DIAMETER / 2;
const RING_WIDTH = 16;
const PAD_ANGLE_RADIANS = 0.04;
const MUTED_OPACITY = 0.25;

const createArcPath = arc()
  .innerRadius(RADIUS - RING_WIDTH)
  .outerRadius(RADIUS);
const calculateArcs = pie()
  .value(slice => slice.value)
  .sort(null)
  .padAngle(PAD_ANGLE_RADIANS);

/** A ring of `slices` (`{ key, value, color, isMuted }`) around `children`. `label` is its text alternative. */
export function DonutChart({ slices, label, children }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg
        width={DIAMETER}
        height={DIAMETER}
        viewBox={`${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`}
      >
        {calculateArcs(slices).map(sliceArc => (
          <Path
            key={sliceArc.data.key}
            d={createArcPath(sliceArc)}
            fill={sliceArc.data.color}
            opacity={sliceArc.data.isMuted ? MUTED_OPACITY : 1}
          />
        ))}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: DIAMETER, height: DIAMETER, margin: spacing.sm },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: RING_WIDTH + spacing.xs,
  },
});
