import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, inset: 14, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radius = { input: 12, button: 14, card: 16, hero: 20, sheet: 24, pill: 999 } as const;

export const touchSize = { standard: 48, underway: 56 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const MOTION_DURATION_MS = 250;
export const SCRIM_COLOR = 'rgba(0, 0, 0, 0.55)';
export const HERO_SHADE_COLOR = 'rgba(0, 0, 0, 0.26)';
export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.18)';

// Android ignores fontWeight for a font loaded at run time, so each weight is its own family.
export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
} as const;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof fontFamily,
): TextStyle {
  return { fontSize, lineHeight, fontFamily: fontFamily[weight] };
}

function createFigureStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    ...createTextStyle(fontSize, lineHeight, 'extrabold'),
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.03 * fontSize,
  };
}

export const typography = {
  display: { ...createTextStyle(38, 44, 'extrabold'), letterSpacing: -1 },
  title: { ...createTextStyle(30, 36, 'extrabold'), letterSpacing: -0.6 },
  heading: { ...createTextStyle(22, 28, 'extrabold'), letterSpacing: -0.4 },
  section: createTextStyle(17, 22, 'bold'),
  lead: createTextStyle(17, 24, 'regular'),
  input: createTextStyle(16, 22, 'regular'),
  body: createTextStyle(15, 21, 'regular'),
  bodyStrong: createTextStyle(15, 21, 'semibold'),
  caption: createTextStyle(13, 18, 'regular'),
  captionStrong: createTextStyle(13, 18, 'semibold'),
  label: createTextStyle(11, 14, 'bold'),
  overline: { ...createTextStyle(11, 14, 'bold'), letterSpacing: 0.6, textTransform: 'uppercase' },
  figure: createFigureStyle(22, 28),
  figureLarge: createFigureStyle(44, 50),
  figureHero: createFigureStyle(56, 62),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
