export const FONTS = {
  serif: 'Fraunces_600SemiBold',
  medium: 'Nunito_500Medium',
  semibold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
} as const;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  /** Upper bound on the system font scale. Text that starts large grows less, as system text does. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  brand: { fontFamily: FONTS.serif, fontSize: 42, lineHeight: 52, maxScale: 1.2 },
  title: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 40, maxScale: 1.3 },
  compactTitle: { fontFamily: FONTS.serif, fontSize: 26, lineHeight: 32, maxScale: 1.3 },
  level: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  heading: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  subheading: { fontFamily: FONTS.serif, fontSize: 20, lineHeight: 26, maxScale: 1.5 },
  largeFigure: { fontFamily: FONTS.extraBold, fontSize: 30, lineHeight: 38, maxScale: 1.3 },
  figure: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, maxScale: 1.8 },
  button: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 24, maxScale: 1.6 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  rowTitle: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, maxScale: 2 },
  secondary: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19, maxScale: 2 },
  secondaryStrong: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 19, maxScale: 2 },
  caption: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, maxScale: 2 },
  captionStrong: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 16, maxScale: 2 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Above this font scale, side-by-side layouts stack vertically. */
export const LARGE_TEXT_SCALE = 1.25;
