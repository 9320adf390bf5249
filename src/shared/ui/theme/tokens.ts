import type { TextStyle } from 'react-native';

/** Each weight is its own family, so styles never set `fontWeight`. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const TYPOGRAPHY = {
  tabTitle: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: FONTS.bold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  cardTitle: {
    fontFamily: FONTS.bold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const SPACING = { screen: 20, card: 16, gap: 12 } as const;

export const RADII = {
  card: 16,
  input: 12,
  button: 14,
  sheet: 24,
  pill: 999,
} as const;

export const SHADOWS = {
  floatingButton: '0 6px 16px #2563EB59',
  segment: '0 1px 3px #0F172A26',
  toast: '0 8px 24px #0F172A40',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 200;

/** The font scale limit for text in bars and shapes that cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
