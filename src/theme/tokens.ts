export const LIGHT_COLORS = {
  background: '#FFFFFF',
  text: '#000000',
  textMuted: '#666666',
  textDisabled: '#A6A6A6',
  divider: '#E6E6E6',
  border: '#D4D4D4',
  onAccent: '#000000',
  scrim: 'rgba(0, 0, 0, 0.47)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#000000',
  text: '#FFFFFF',
  textMuted: '#999999',
  textDisabled: '#595959',
  divider: '#1F1F1F',
  border: '#2A2A2A',
  onAccent: '#000000',
  scrim: 'rgba(42, 42, 42, 0.72)',
};

export const FONTS = {
  display: 'CMUSerif-Roman',
  body: 'Spectral-Regular',
  label: 'IBMPlexMono-Medium',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 48, lineHeight: 56 },
  title: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 36 },
  subtitle: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 32 },
  lyric: { fontFamily: FONTS.display, fontSize: 23, lineHeight: 30 },
  button: { fontFamily: FONTS.display, fontSize: 21, lineHeight: 26 },
  heading: { fontFamily: FONTS.display, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONTS.body, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONTS.body, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: FONTS.label,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  compactLabel: {
    fontFamily: FONTS.label,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const PAGE_MARGIN = SPACING.lg;
export const TOUCH_TARGET_SIZE = 48;
export const ICON_STROKE_WIDTH = 1.25;
export const PRESSED_OPACITY = 0.55;
export const ANIMATION_DURATION_MS = 240;
