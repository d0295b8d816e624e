import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors } from '../theme';
import { palette } from './palette';
import { Stall } from './Stall';

/** Fills its parent. A parent that is wider than 390:400 crops the sky. */
export function SignInArt() {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 400"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} />
          <Stop offset="0.54" stopColor={palette.skyMiddle} />
          <Stop offset="1" stopColor={palette.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={334} fill="url(#sky)" />
      <Circle cx={280} cy={258} r={58} fill={colors.accent} />
      <Stall x={12} y={240} color={palette.green} />
      <Stall x={139} y={240} color={palette.red} />
      <Stall x={266} y={240} color={palette.blue} />
      <Path d="M0 332h390v8Q220 420 0 385z" fill={palette.outline} />
    </Svg>
  );
}
