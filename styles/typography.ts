import type { TextStyle } from 'react-native';

export const MAX_FONT_SCALE = 2;

export const fontWeights = {
  light: '300',
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
} as const;

export const typography = {
  timerLarge: {
    fontSize: 72,
    lineHeight: 80,
    fontWeight: fontWeights.light,
    fontVariant: ['tabular-nums'],
  },
  timerSmall: {
    fontSize: 48,
    lineHeight: 54,
    fontWeight: fontWeights.light,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: {
    fontSize: 32,
    lineHeight: 40,
    fontWeight: fontWeights.bold,
    letterSpacing: -0.5,
  },
  codeDigit: { fontSize: 24, lineHeight: 30, fontWeight: fontWeights.semibold },
  title: { fontSize: 20, lineHeight: 26, fontWeight: fontWeights.bold },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: fontWeights.semibold },
  body: { fontSize: 16, lineHeight: 22, fontWeight: fontWeights.regular },
  subhead: { fontSize: 14, lineHeight: 20, fontWeight: fontWeights.regular },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: fontWeights.medium },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontWeights;
