import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './use-theme';

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors, fontFamilies } = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.surface,
        text: colors.heading,
        border: colors.divider,
        notification: colors.danger,
      },
      fonts: {
        regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
        medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
        bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
        heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      },
    }),
    [isDark, colors, fontFamilies],
  );
}
