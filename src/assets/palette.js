/** Colours that only the illustrations use. */
export const palette = {
  outline: '#16293A',
  skyMiddle: '#3E5C77',
  skyHorizon: '#F3B877',
  green: '#3FA063',
  red: '#E2603F',
  blue: '#5D8FC0',
  woodLight: '#B98A5A',
  woodDark: '#A3764A',
};

/** Each hue of the produce drawings has a base, and a highlight or shade where one is used. */
export const produceColors = {
  red: '#E8503A',
  redLight: '#F8A08E',
  redDark: '#C73A2C',
  orange: '#F7902D',
  orangeLight: '#FFC078',
  orangeDark: '#DE6F1B',
  yellow: '#FFCB3D',
  yellowLight: '#FFE699',
  yellowDark: '#E9A422',
  lime: '#A9D468',
  limeLight: '#D9EDB0',
  limeDark: '#7DBB4E',
  green: palette.green,
  greenDark: '#27794A',
  purple: '#7C4BA0',
  purpleLight: '#B48AD1',
  purpleDark: '#5C3380',
  magenta: '#B4476F',
  magentaLight: '#DE8FAB',
  magentaDark: '#8C3157',
  pink: '#FFB199',
  pinkDark: '#F67C7C',
  tan: '#DDB070',
  tanDark: '#C08E4E',
  brown: '#96633C',
  brownDark: '#70462A',
  cream: '#FFFBEF',
  creamDark: '#E6D3AE',
};

/** The backgrounds of the produce drawings. */
export const produceTints = {
  red: '#FDEBE7',
  amber: '#FFF2DC',
  green: '#E6F5E6',
  purple: '#F3EBF8',
  blue: '#D9E7F4',
};
