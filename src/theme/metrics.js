export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { control: 8, card: 12, sheet: 16, pill: 999 };

export const sizes = {
  target: 44,
  button: 50,
  field: 50,
  key: 56,
  header: 52,
  row: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  avatarSmall: 32,
  avatar: 40,
  avatarLarge: 56,
  illustrationSmall: 96,
  illustration: 150,
  chipWidth: 220,
  chartHeight: 120,
  dialogWidth: 360,
  narrowWindow: 320,
  shortWindow: 640,
  tallWindow: 760,
};
