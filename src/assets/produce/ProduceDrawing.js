import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { produceTints } from '../palette';
import { AROMATIC_DRAWINGS } from './aromatics';
import { BEAN_DRAWINGS } from './beans';
import { FRUIT_DRAWINGS } from './fruit';
import { LEAFY_GREEN_DRAWINGS } from './leafyGreens';
import { ROOT_DRAWINGS } from './roots';
import { VEGETABLE_DRAWINGS } from './vegetables';

const DRAWINGS = {
  ...VEGETABLE_DRAWINGS,
  ...LEAFY_GREEN_DRAWINGS,
  ...ROOT_DRAWINGS,
  ...BEAN_DRAWINGS,
  ...AROMATIC_DRAWINGS,
  ...FRUIT_DRAWINGS,
};

export function getProduceTint(produceKey) {
  return produceTints[DRAWINGS[produceKey].tint];
}

export const ProduceDrawing = memo(({ produceKey, size }) => {
  const { layers, rotationDegrees = 0 } = DRAWINGS[produceKey];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <G transform={`rotate(${rotationDegrees} 24 24)`}>
        {layers.map((layer, index) => (
          <Path key={index} {...layer} />
        ))}
      </G>
    </Svg>
  );
});
