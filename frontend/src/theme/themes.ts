import { darkColors, darkTones, lightColors, lightTones, paints } from './colors';
import type { Colors, Tones } from './colors';
import { radii, shadows, sizes, spacing } from './metrics';
import { fontFamilies, typography } from './typography';

const shared = { paints, spacing, radii, sizes, shadows, typography, fontFamilies };

export type Theme = typeof shared & { isDark: boolean; colors: Colors; tones: Tones };

export const lightTheme: Theme = {
  ...shared,
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};
export const darkTheme: Theme = { ...shared, isDark: true, colors: darkColors, tones: darkTones };
