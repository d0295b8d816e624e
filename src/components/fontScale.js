import { clamp } from 'es-toolkit';
import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE, sizes } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/**
 * Lets the text of a bar that cannot scroll, such as a header or footer, grow only in proportion
 * to the window's width, so that it stays whole and leaves room for the content.
 */
export function BarFontScale({ children }) {
  const widthRatio = useWindowDimensions().width / sizes.narrowWindow;
  return (
    <MaxFontScaleContext value={clamp(widthRatio, 1, MAX_FONT_SCALE)}>
      {children}
    </MaxFontScaleContext>
  );
}

/** Returns the factor by which the system's text size enlarges the app's text. */
export function useFontScale() {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}

/** Returns the width of a window that holds as much text at the default text size. */
export function useScaledWidth() {
  return useWindowDimensions().width / useFontScale();
}
