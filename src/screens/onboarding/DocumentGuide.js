import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../../assets/palette';
import { colors } from '../../theme';

const LINE = {
  fill: 'none',
  stroke: colors.controlBorder,
  strokeWidth: 3.5,
  strokeLinecap: 'round',
};
const CARD = (
  <Rect x={24} y={16} width={112} height={68} rx={5} fill={colors.card} />
);

function Crates({ y }) {
  return [palette.red, palette.green, colors.accent].map((fill, index) => (
    <G key={fill} transform={`translate(${36 + index * 31} ${y})`}>
      {[5, 13, 21].map(x => (
        <Circle key={x} cx={x} r={4} fill={fill} />
      ))}
      <Rect width={26} height={11} rx={1.5} fill={palette.woodLight} />
    </G>
  ));
}

const DRAWINGS = {
  business_license: (
    <G>
      <Rect
        x={29}
        y={21}
        width={102}
        height={58}
        rx={2}
        fill="none"
        stroke={palette.skyHorizon}
      />
      <Circle cx={80} cy={29} r={4.5} fill={palette.red} />
      <Path d="M38 45h22M38 54h18M38 63h22M38 72h48M100 45h22" {...LINE} />
      <Circle
        cx={114}
        cy={65}
        r={8}
        fill="none"
        stroke={palette.red}
        strokeWidth={1.5}
      />
      <Circle cx={114} cy={65} r={2.5} fill={palette.red} />
    </G>
  ),
  id_front: (
    <G>
      <Path d="M34 29h22M34 40h34M34 51h26M34 74h92" {...LINE} />
      <Circle cx={114} cy={36} r={8} fill={colors.chartMuted} />
      <Path d="M101 62v-3a13 13 0 0 1 26 0v3z" fill={colors.chartMuted} />
    </G>
  ),
  id_back: (
    <G>
      <Circle cx={43} cy={35} r={10} fill={palette.red} />
      <Path d="m43 29 3.5 11-9.2-6.8h11.4L39.5 40z" fill={colors.accent} />
      <Path d="M70 27h48M64 37h60M46 65h68M46 74h68" {...LINE} />
    </G>
  ),
  account_proof: (
    <G>
      <Rect x={34} y={40} width={16} height={12} rx={2} fill={colors.accent} />
      <Path d="M35 28h30M35 72h16m8 0h16m8 0h16m8 0h16" {...LINE} />
    </G>
  ),
  storefront: (
    <G>
      <Rect x={48} y={20} width={64} height={11} rx={2} fill={colors.accent} />
      <Path d="M58 25.5h44" {...LINE} stroke={colors.card} />
      <Path d="M32 44v36m96-36v36" {...LINE} strokeWidth={2} />
      <Path
        d="M30 34h100v7a10 7 0 0 1-20 0 10 7 0 0 1-20 0 10 7 0 0 1-20 0 10 7 0 0 1-20 0 10 7 0 0 1-20 0z"
        fill={palette.green}
      />
      <Crates y={70} />
    </G>
  ),
  store_interior: (
    <G>
      <Path d="M32 44h96M32 76h96" {...LINE} />
      <Crates y={31} />
      <Crates y={63} />
    </G>
  ),
};

/** Shows how to frame the photo of a document `type`. */
export function DocumentGuide({ type }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 100" aria-hidden>
      <Path
        d="M17 21V9h12m102 0h12v12m0 58v12h-12M29 91H17V79"
        {...LINE}
        stroke={colors.fieldBorder}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      {CARD}
      {DRAWINGS[type]}
    </Svg>
  );
}
