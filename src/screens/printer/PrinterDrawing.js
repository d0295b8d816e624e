import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../assets/palette';
import { colors } from '../../theme';

export function PrinterDrawing({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 150 150" aria-hidden>
      <Circle cx={75} cy={75} r={72} fill={colors.controlBorder} />
      <Circle cx={110} cy={42} r={22} fill={colors.accent} />
      <Rect
        x={30}
        y={72}
        width={90}
        height={52}
        rx={14}
        fill={colors.primary}
      />
      <Rect x={41} y={82} width={68} height={9} rx={4} fill={palette.outline} />
      <Path d="M48 87V24l9 5 9-5 9 5 9-5 9 5 9-5v63z" fill={colors.card} />
      <G fill="none" strokeLinecap="round" strokeWidth={4}>
        <Path d="M65 41h20" stroke={colors.primary} />
        <Path d="M58 53h34M58 63h34M58 75h9" stroke={colors.chartMuted} />
        <Path d="M79 75h13" stroke={palette.green} />
        <Path d="M44 108h20" stroke={colors.secondary} />
      </G>
      <Circle cx={104} cy={108} r={4} fill={palette.green} />
    </Svg>
  );
}
