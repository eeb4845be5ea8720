import type { TextStyle } from 'react-native';

// JSON, so that app.config.ts can read the same values for the icon and launch screen.
import BACKGROUND_COLORS from './backgroundColors.json';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: BACKGROUND_COLORS.light,
  surface: '#FFFFFF',
  surfaceMuted: '#EDEAE3',
  surfaceSelected: '#FFFFFF',
  border: '#E8E4DC',
  text: '#2D2A26',
  textSecondary: '#6B655C',
  textInverse: '#FFFFFF',
  accent: '#F25555',
  accentText: '#BF3434',
  accentMuted: '#FFECEA',
  positionMarker: '#0A6CE0',
  staleMarker: '#8C867D',
  markerOutline: '#FFFFFF',
  warning: '#E08600',
  warningText: '#9A5700',
  warningMuted: '#FFF0D6',
  successText: '#1B7738',
  successMuted: '#E3F5E8',
  errorText: '#C22B22',
  backdrop: '#00000066',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;

const DARK_COLORS: Palette = {
  background: BACKGROUND_COLORS.dark,
  surface: '#1C1C1E',
  surfaceMuted: '#2C2C2E',
  surfaceSelected: '#48484A',
  border: '#38383A',
  text: '#FFFFF0',
  textSecondary: '#A6A6AB',
  textInverse: '#000000',
  accent: '#FF6B6B',
  accentText: '#FF8585',
  accentMuted: '#3A2020',
  positionMarker: '#4DA3FF',
  staleMarker: '#8E8E93',
  markerOutline: '#FFFFFF',
  warning: '#FFB340',
  warningText: '#FFB340',
  warningMuted: '#3A2A0E',
  successText: '#4CD971',
  successMuted: '#14301C',
  errorText: '#FF7A70',
  backdrop: '#000000B3',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  result: { fontFamily: FONT_FAMILIES.bold, fontSize: 40, letterSpacing: -1 },
  input: { fontFamily: FONT_FAMILIES.semibold, fontSize: 32 },
  suffix: { fontFamily: FONT_FAMILIES.medium, fontSize: 20, letterSpacing: 0 },
  fraction: { fontFamily: FONT_FAMILIES.semibold, fontSize: 22 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  value: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  paragraph: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 17 },
  tag: { fontFamily: FONT_FAMILIES.semibold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Caps the system font scale for the largest numerals, which already exceed scaled body text. */
export const MAX_NUMERAL_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const SCREEN_GUTTER = 16;
export const RADII = { card: 24, list: 20, button: 16, field: 14, tile: 12, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
export const TAB_BAR_HEIGHT = 64;
export const ANIMATION_DURATION_MS = 200;

export const SHADOWS = {
  card: '0 4px 12px #0000000A',
  floating: '0 6px 20px #0000001F',
  selectedSegment: '0 1px 3px #0000001F',
} as const;
