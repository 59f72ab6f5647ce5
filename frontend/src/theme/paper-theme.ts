import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  type ProviderProps,
} from 'react-native-paper';
import type { Theme } from './themes';

/** Every colour is listed, so that none of Paper's own can show through. */
export function toPaperTheme({
  isDark,
  colors,
  tones,
  fontFamilies,
}: Theme): ProviderProps['theme'] {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: {
      ...configureFonts({
        config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
      }),
      // Our Text chooses the typeface, and for Hindi it must be able to name none.
      default: {},
    },
    colors: {
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.textSecondary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      tertiary: colors.dropOff,
      onTertiary: colors.onPrimary,
      tertiaryContainer: tones.dropOff.tint,
      onTertiaryContainer: colors.dropOff,
      error: colors.danger,
      onError: colors.onPrimary,
      errorContainer: tones.danger.tint,
      onErrorContainer: colors.danger,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surfaceMuted,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.banner,
      inverseOnSurface: colors.onBanner,
      inversePrimary: colors.bannerAccent,
      shadow: colors.scrim,
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    } satisfies MD3Theme['colors'],
  };
}
