import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  page: '#FFFFFF',
  panel: '#F7F7F9',
  raised: '#FFFFFF',
  control: '#F0F0F3',
  line: '#E0E1E6',
  text: '#0B0B0D',
  muted: '#60646C',
  accent: '#2563EB',
  onAccent: '#FFFFFF',
  accentText: '#2257C7',
  accentTint: '#E5EBF8',
  good: '#15703A',
  goodTint: '#E2F4E8',
  caution: '#7A4B00',
  cautionTint: '#FFF3D6',
  destructive: '#B42318',
  destructiveTint: '#FDE8E6',
  highlight: '#FFD23F',
  /** A badge on a cover. It is the same in both schemes, like the cover. */
  badge: '#FFFFFF',
  /** Text on `highlight` and `badge`. */
  onBadge: '#111111',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  page: '#000000',
  panel: '#17181B',
  raised: '#17181B',
  control: '#212225',
  line: '#313436',
  text: '#FFFFFF',
  muted: '#B0B4BA',
  accentText: '#8AB4F8',
  accentTint: '#161D28',
  good: '#6FD694',
  goodTint: '#10261A',
  caution: '#FFD27A',
  cautionTint: '#2B2110',
  destructive: '#FF9A8F',
  destructiveTint: '#2E1412',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Foreground and background pairs. Each has a contrast ratio of at least 4.5 in both schemes. */
export const TONES = {
  neutral: { foreground: 'text', background: 'control' },
  inverse: { foreground: 'page', background: 'text' },
  primary: { foreground: 'onAccent', background: 'accent' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  good: { foreground: 'good', background: 'goodTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  destructive: { foreground: 'destructive', background: 'destructiveTint' },
  highlight: { foreground: 'onBadge', background: 'highlight' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_ASSETS = {
  'BarlowCondensed-Bold': require('../../assets/fonts/BarlowCondensed-Bold.ttf'),
  'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
};

export const TYPOGRAPHY = {
  hero: { fontFamily: 'BarlowCondensed-Bold', fontSize: 54, lineHeight: 58 },
  display: { fontFamily: 'BarlowCondensed-Bold', fontSize: 42, lineHeight: 45 },
  title: { fontFamily: 'BarlowCondensed-Bold', fontSize: 34, lineHeight: 38 },
  figure: { fontFamily: 'BarlowCondensed-Bold', fontSize: 30, lineHeight: 34 },
  heading: { fontFamily: 'BarlowCondensed-Bold', fontSize: 24, lineHeight: 28 },
  badge: { fontFamily: 'BarlowCondensed-Bold', fontSize: 17, lineHeight: 21 },
  button: { fontFamily: 'Inter-SemiBold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 19 },
  detailStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Inter-SemiBold',
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_ASSETS }>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 5, cover: 10, field: 14, panel: 20, sheet: 24, full: 999 } as const;

/** Minimum heights: a control grows with large text. */
export const MIN_HEIGHT = { control: 44, mainButton: 50, bar: 60 } as const;

export const MOTION_MS = 200;
