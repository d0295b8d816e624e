import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../theme';

/** Returns the factor by which the system's text size enlarges the app's text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns the width of a window that holds as much text at the default text size. */
export function useScaledWidth() {
  return useWindowDimensions().width / useFontScale();
}
