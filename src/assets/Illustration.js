import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors, sizes } from '../theme';
import { palette } from './palette';
import { Stall } from './Stall';

const STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
  strokeWidth: 5,
};
const DISC = <Circle cx={75} cy={75} r={72} fill={colors.controlBorder} />;
const DOME = <Path d="M40 137a72 72 0 1 1 70 0z" fill={colors.controlBorder} />;
const SUN = <Circle cx={108} cy={44} r={24} fill={colors.accent} />;
const GROUND = (
  <Rect x={5} y={136} width={140} height={4} rx={2} fill={colors.primary} />
);
const CLOUD = (
  <Path
    d="M44 108a22 22 0 0 1-2-44 31 31 0 0 1 60-3 24 24 0 0 1 4 47z"
    fill={colors.card}
  />
);

const DRAWINGS = {
  stall: (
    <G>
      {DOME}
      {SUN}
      <Stall x={19} y={44} color={palette.green} />
      {GROUND}
    </G>
  ),
  crate: (
    <G>
      {DOME}
      {SUN}
      <Circle cx={47} cy={78} r={17} fill={palette.green} />
      <Circle cx={103} cy={78} r={17} fill={palette.green} />
      <Circle cx={75} cy={73} r={19} fill={palette.red} />
      <Path
        d="M75 58v-8m-7 6 7 3 7-3"
        {...STROKE}
        strokeWidth={3}
        stroke={colors.success}
      />
      <Rect
        x={28}
        y={82}
        width={94}
        height={54}
        rx={4}
        fill={palette.woodDark}
      />
      <Rect
        x={24}
        y={80}
        width={102}
        height={24}
        rx={4}
        fill={palette.woodLight}
      />
      <Rect
        x={24}
        y={110}
        width={102}
        height={22}
        rx={4}
        fill={palette.woodLight}
      />
      <Rect
        x={61}
        y={88}
        width={28}
        height={7}
        rx={3.5}
        fill={palette.outline}
      />
      {GROUND}
    </G>
  ),
  truck: (
    <G>
      {DOME}
      {SUN}
      <Circle cx={31} cy={72} r={14} fill={palette.red} />
      <Circle cx={77} cy={72} r={14} fill={palette.red} />
      <Circle cx={54} cy={68} r={16} fill={palette.green} />
      <Rect
        x={14}
        y={74}
        width={80}
        height={40}
        rx={4}
        fill={palette.woodDark}
      />
      <Rect
        x={12}
        y={73}
        width={84}
        height={17}
        rx={4}
        fill={palette.woodLight}
      />
      <Rect
        x={12}
        y={94}
        width={84}
        height={16}
        rx={4}
        fill={palette.woodLight}
      />
      <Path d="M99 78h21l18 22v22H12v-10h87z" fill={colors.secondary} />
      <Path d="M106 85h11l12 15h-23z" fill={colors.card} />
      {[38, 114].map(x => (
        <Circle
          key={x}
          cx={x}
          cy={123}
          r={9}
          fill={colors.card}
          stroke={colors.primary}
          strokeWidth={8}
        />
      ))}
      {GROUND}
    </G>
  ),
  receipt: (
    <G>
      {DISC}
      {SUN}
      <Path
        d="M46 28h58a6 6 0 0 1 6 6v94l-12-7-11 7-12-7-12 7-11-7-12 7V34a6 6 0 0 1 6-6z"
        fill={colors.card}
      />
      <Path d="M54 48h26" {...STROKE} stroke={colors.primary} />
      <Path
        d="M54 66h42M54 80h42M54 102h10"
        {...STROKE}
        stroke={colors.chartMuted}
      />
      <Path d="M78 102h18" {...STROKE} stroke={palette.green} />
    </G>
  ),
  people: (
    <G>
      {DOME}
      <Circle cx={99} cy={66} r={15} fill={palette.skyHorizon} />
      <Path d="M72 136v-24a27 27 0 0 1 54 0v24z" fill={palette.green} />
      <Circle cx={57} cy={54} r={18} fill={colors.accent} />
      <Path d="M24 136v-26a33 33 0 0 1 66 0v26z" fill={palette.blue} />
      <Path d="M44 96h26v14l7 26H37l7-26z" fill={colors.card} />
      {GROUND}
    </G>
  ),
  search: (
    <G>
      {DISC}
      <Path
        d="m94 94 24 24"
        {...STROKE}
        strokeWidth={13}
        stroke={palette.woodLight}
      />
      <Circle
        cx={68}
        cy={68}
        r={33}
        fill={colors.card}
        stroke={colors.primary}
        strokeWidth={7}
      />
      <Path d="M49 66a19 19 0 0 1 17-17" {...STROKE} stroke={colors.accent} />
    </G>
  ),
  offline: (
    <G>
      {DISC}
      {SUN}
      {CLOUD}
      <Path
        d="m63 68 22 22m0-22L63 90"
        {...STROKE}
        strokeWidth={6}
        stroke={colors.secondary}
      />
    </G>
  ),
  synced: (
    <G>
      {DISC}
      {SUN}
      {CLOUD}
      <Path
        d="m58 80 11 11 22-24"
        {...STROKE}
        strokeWidth={6}
        stroke={palette.green}
      />
    </G>
  ),
  error: (
    <G>
      {DISC}
      <Path
        d="M75 34l42 74H33z"
        {...STROKE}
        strokeWidth={14}
        fill={colors.accent}
        stroke={colors.accent}
      />
      <Path
        d="M75 60v24m0 15v.1"
        {...STROKE}
        strokeWidth={8}
        stroke={colors.primary}
      />
    </G>
  ),
  locked: (
    <G>
      {DISC}
      <Path
        d="M55 70V54a20 20 0 0 1 40 0v16"
        {...STROKE}
        strokeWidth={9}
        stroke={colors.primary}
      />
      <Rect x={40} y={66} width={70} height={54} rx={10} fill={colors.accent} />
      <Path d="M75 86v14" {...STROKE} strokeWidth={9} stroke={colors.primary} />
    </G>
  ),
};

export function Illustration({ name, size = sizes.illustration }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 150 150" aria-hidden>
      {DRAWINGS[name]}
    </Svg>
  );
}
