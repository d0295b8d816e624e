import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

export function BrandMark({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d="M12 21a12 12 0 0 1 24 0z" fill={colors.accent} />
      <Path
        d="M9 24h30l5 11a5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0 5 5 0 0 1-10 0z"
        fill={colors.card}
      />
      <Path
        d="M16.5 24H24v11a5 5 0 0 1-10 0zM31.5 24H39l5 11a5 5 0 0 1-10 0z"
        fill={colors.chartMuted}
      />
    </Svg>
  );
}
