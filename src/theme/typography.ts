import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
  number: 'BarlowSemiCondensed_700Bold',
};

function defineNumberStyle(fontSize: number): TextStyle & { fontSize: number } {
  return {
    fontFamily: FONT_FAMILIES.number,
    fontVariant: ['tabular-nums'],
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
  };
}

export const TEXT_STYLES = {
  display: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 44,
    lineHeight: 53,
    letterSpacing: -0.5,
  },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 24 },
  bodyBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  secondaryBold: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 21 },
  chartLabel: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18 },
  numberSmall: defineNumberStyle(21),
  numberMedium: defineNumberStyle(30),
  numberRide: defineNumberStyle(40),
  numberLarge: defineNumberStyle(52),
  numberHero: defineNumberStyle(76),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 48;

/** Text follows the system size up to 200%. As on both platforms, text that is already large grows less. */
export function getMaxFontScale(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, Math.max(1, MAX_SCALED_FONT_SIZE / fontSize));
}
