import { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../theme';
import { palette } from './palette';

function Crate({ x, produceColor, color }) {
  return (
    <G>
      {[9, 20, 31].map(offset => (
        <Circle
          key={offset}
          cx={x + offset}
          cy={71}
          r={7}
          fill={produceColor}
        />
      ))}
      <Rect x={x} y={72} width={40} height={20} rx={3} fill={color} />
    </G>
  );
}

/** A market stall, 112 wide and 92 high, for use inside an `Svg`. */
export function Stall({ x, y, color }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M8 22h4v71H8zM100 22h4v71h-4z" fill={palette.outline} />
      <Path
        d="M12 0h66l6 28a14 10 0 0 1-28 0H28a14 10 0 0 1-28 0z"
        fill={colors.page}
      />
      <Path
        d="M34 0h22v28a14 10 0 0 1-28 0zM78 0h22l12 28a14 10 0 0 1-28 0z"
        fill={color}
      />
      <Crate x={15} produceColor={color} color={palette.woodLight} />
      <Crate x={57} produceColor={colors.accent} color={palette.woodDark} />
    </G>
  );
}
