import type { TextStyle } from 'react-native';

/** PostScript names, which are also the file names in assets/fonts. Never set `fontWeight`. */
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  medium: 'BricolageGrotesque-Medium',
  semibold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
  mono: 'IBMPlexMono-Regular',
  monoMedium: 'IBMPlexMono-Medium',
} as const;

export type FontName = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 56, lineHeight: 68, letterSpacing: -2.2 },
  title: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  headline: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  appBar: { fontFamily: fonts.semibold, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  name: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  preview: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  note: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  timestamp: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.54,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  code: { fontFamily: fonts.mono, fontSize: 17, lineHeight: 26 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Large type scales less than body text, so that a long word still fits a narrow screen. */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1,
  title: 1.3,
  headline: 1.5,
  appBar: 1.5,
  code: 1.6,
};
