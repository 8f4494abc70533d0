export const spacing = { xs: 4, sm: 8, md: 12, base: 16, lg: 24, xl: 32 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const sizes = { control: 52, touchTarget: 48, chip: 38 } as const;

/** PostScript names, which select the same file on iOS and Android. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;
export type FontWeight = keyof typeof fonts;

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontFamily: fonts.bold, letterSpacing: -0.6 },
  title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold, letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: fonts.bold, letterSpacing: -0.3 },
  cardTitle: { fontSize: 17, lineHeight: 23, fontFamily: fonts.semibold, letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fonts.regular },
  secondary: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: fonts.semibold,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;
export type TextVariant = keyof typeof typography;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;
