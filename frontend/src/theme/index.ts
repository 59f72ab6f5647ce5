export type { ColorName, Tone } from './colors';
export { fonts } from './fonts';
export { useNavigationTheme } from './navigation-theme';
export { ThemeProvider } from './theme-provider';
export type { Theme } from './themes';
export type { FontWeight, TextVariant } from './typography';
export { makeStyles, useTheme } from './use-theme';
