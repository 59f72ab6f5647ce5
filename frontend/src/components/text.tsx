import type { Language } from '@humraah/contract';
import type { ReactElement, ReactNode } from 'react';
import { type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useLanguage } from '@/i18n';
import { useTheme, type ColorName, type FontWeight, type TextVariant } from '@/theme';

/** Text follows the phone's size setting up to double. */
export const MAX_FONT_SCALE = 2;

const DEFAULT_COLORS: Record<TextVariant, ColorName> = {
  display: 'heading',
  hero: 'heading',
  headline: 'heading',
  title: 'heading',
  section: 'heading',
  row: 'heading',
  bodyLarge: 'text',
  label: 'text',
  body: 'text',
  caption: 'textMuted',
  badge: 'textSecondary',
};

// Inter has no Devanagari, so Hindi is set in the phone's own typeface. It goes unnamed because
// Android draws a named family in regular or bold only.
const IS_SET_IN_INTER: Record<Language, boolean> = { en: true, hi: false };
const SYSTEM_FACES = {
  Inter_400Regular: { fontWeight: '400' },
  Inter_500Medium: { fontWeight: '500' },
  Inter_600SemiBold: { fontWeight: '600' },
  Inter_700Bold: { fontWeight: '700' },
} satisfies Record<string, TextStyle>;

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant],
  weight,
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors, typography, fontFamilies } = useTheme();
  const { fontFamily: variantFamily, ...size } = typography[variant];
  const fontFamily = weight ? fontFamilies[weight] : variantFamily;
  const face = IS_SET_IN_INTER[useLanguage()] ? { fontFamily } : SYSTEM_FACES[fontFamily];
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[size, { color: colors[color], textAlign: align }, face, style]}
      {...rest}
    />
  );
}
