import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName, type FontWeight, type TextVariant } from '../theme';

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

interface TextProps extends NativeTextProps {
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
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...rest}
    />
  );
}
