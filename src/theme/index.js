export { colors, shadows, tones } from './colors';
export { radii, sizes, spacing } from './metrics';
export { fontWeights, MAX_FONT_SCALE, typography } from './typography';
