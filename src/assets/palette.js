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
