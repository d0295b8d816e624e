import { Platform } from 'react-native';

export const fontWeights = { regular: '400', medium: '500', bold: '700' };

export const typography = {
  figure: { fontSize: 34, lineHeight: 42, fontWeight: fontWeights.bold },
  total: { fontSize: 28, lineHeight: 34, fontWeight: fontWeights.bold },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: fontWeights.bold },
  title: { fontSize: 18, lineHeight: 24, fontWeight: fontWeights.bold },
  name: { fontSize: 16, lineHeight: 22, fontWeight: fontWeights.medium },
  body: { fontSize: 15, lineHeight: 21, fontWeight: fontWeights.regular },
  label: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.medium },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: fontWeights.regular },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.medium },
  code: {
    fontSize: 13,
    lineHeight: 18,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
};

/** The largest system text scale at which the keypad still fits a small phone. */
export const MAX_FONT_SCALE = 1.5;
