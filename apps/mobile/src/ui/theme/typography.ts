import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android ignores fontWeight for a font loaded at run time.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  headline: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.18 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.18 },
  subhead: { fontFamily: regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.14 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.04 },
  metadata: { fontFamily: regular, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

/** The limit of text scaling in bars and badges, which cannot scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextVariant = keyof typeof TYPOGRAPHY;

/** Titles and timestamps grow less than body text, so that they need no break inside a word. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: MAX_BAR_FONT_SCALE,
  title: 1.6,
  metadata: 1.5,
};
