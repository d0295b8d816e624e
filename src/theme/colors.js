export const colors = {
  primary: '#233E55',
  primaryHighlight: '#3B5A75',
  secondary: '#5D768B',
  accent: '#FFB547',
  page: '#F6F8FA',
  card: '#FFFFFF',
  tint: '#ECF1F7',
  cardBorder: '#E5E7EB',
  controlBorder: '#D9E4EE',
  fieldBorder: '#7392AA',
  text: '#242424',
  textSecondary: '#595A5C',
  textInverse: '#FFFFFF',
  placeholder: '#6F757C',
  success: '#168035',
  info: '#145DA0',
  warning: '#B54708',
  error: '#A8141C',
  neutral: '#4A6276',
  orange: '#D95700',
  chartMuted: '#9DB7CC',
  track: 'rgba(36, 36, 36, 0.1)',
  scrim: 'rgba(12, 22, 31, 0.5)',
};

/** Foreground and background pairs for badges, notices and panels. */
export const tones = {
  success: { foreground: colors.success, background: '#ECFDF5' },
  info: { foreground: colors.info, background: '#EBF2FF' },
  warning: { foreground: colors.warning, background: '#FFF3E3' },
  error: { foreground: colors.error, background: '#FDE9EA' },
  neutral: { foreground: colors.neutral, background: colors.tint },
};

export const shadows = {
  card: '0 1px 2px rgba(22, 41, 58, 0.05)',
  raised: '0 3px 8px rgba(22, 41, 58, 0.1)',
  floating: '0 4px 12px rgba(22, 41, 58, 0.3)',
};
