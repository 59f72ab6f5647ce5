/** A weight is a family of its own. Android drops a custom font that is given a `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = fontFamilies;

// Lines are tall enough for Devanagari's marks above and below the letters.
export const typography = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 52 },
  hero: { fontFamily: bold, fontSize: 24, lineHeight: 34 },
  headline: { fontFamily: bold, fontSize: 20, lineHeight: 28 },
  title: { fontFamily: bold, fontSize: 18, lineHeight: 26 },
  section: { fontFamily: semibold, fontSize: 16, lineHeight: 24 },
  bodyLarge: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  row: { fontFamily: semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;
export type FontWeight = keyof typeof fontFamilies;
