export const LIGHT_COLORS = {
  background: '#FAFBFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  /** Replaces the shadow of a raised element, which a dark background hides. */
  borderRaised: 'transparent',
  text: '#0F172A',
  textMuted: '#64748B',
  textOnMuted: '#475569',
  primary: '#2563EB',
  textOnPrimary: '#FFFFFF',
  primaryText: '#2563EB',
  accent: '#DBEAFE',
  textOnAccent: '#1E3A8A',
  danger: '#DC2626',
  dangerSurface: '#FEF2F2',
  textOnDanger: '#B91C1C',
  successSurface: '#DCFCE7',
  textOnSuccess: '#15803D',
  warning: '#B45309',
  ganttTaskFill: '#93C5FD',
  ganttDoneFill: '#CBD5E1',
  toastBackground: '#0F172A',
  toastAction: '#93C5FD',
  backdrop: '#0F172A80',
  canvasBackground: '#FFFFFF',
  canvasGrid: '#CBD5E1',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#334155',
  border: '#334155',
  borderStrong: '#475569',
  borderRaised: '#64748B',
  text: '#F8FAFC',
  textMuted: '#94A3B8',
  textOnMuted: '#CBD5E1',
  primaryText: '#60A5FA',
  accent: '#1E3A8A',
  textOnAccent: '#DBEAFE',
  danger: '#F87171',
  dangerSurface: '#450A0A',
  textOnDanger: '#FCA5A5',
  successSurface: '#14532D',
  textOnSuccess: '#4ADE80',
  warning: '#FBBF24',
  ganttTaskFill: '#3B6FC4',
  ganttDoneFill: '#475569',
  toastBackground: '#334155',
  backdrop: '#020617B3',
};

export const STROKE_COLORS = {
  black: '#0F172A',
  blue: '#2563EB',
  green: '#16A34A',
  orange: '#EA580C',
  red: '#DC2626',
  purple: '#9333EA',
} as const;

export const CATEGORY_COLORS = {
  blue: '#3B82F6',
  green: '#22C55E',
  orange: '#FB923C',
  purple: '#A855F7',
  pink: '#EC4899',
  teal: '#14B8A6',
  yellow: '#EAB308',
} as const;

export const AVATAR_COLORS = [
  '#7C3AED',
  '#0E7490',
  '#C2410C',
  '#15803D',
  '#BE185D',
  '#4338CA',
] as const;

export type Tone = 'neutral' | 'accent' | 'success' | 'danger';

/** The fill and the content colour of badges and icon tiles. */
export const TONE_COLORS: Record<
  Tone,
  { fill: ColorName; content: ColorName }
> = {
  neutral: { fill: 'surfaceMuted', content: 'textOnMuted' },
  accent: { fill: 'accent', content: 'textOnAccent' },
  success: { fill: 'successSurface', content: 'textOnSuccess' },
  danger: { fill: 'dangerSurface', content: 'textOnDanger' },
};
