import { palette } from './palette';

export const lightColors = {
  page: palette.grey50,
  surface: palette.white,
  surfaceMuted: palette.grey100,
  border: palette.grey100,
  divider: palette.grey200,
  outline: palette.grey500,

  heading: palette.grey900,
  text: palette.grey800,
  textSecondary: palette.grey600,
  textMuted: palette.grey500,

  primary: palette.green700,
  primaryTint: palette.green50,
  /** This is readable on `primary`, and on the `main` colour of every tone. */
  onPrimary: palette.white,
  danger: palette.red700,
  warning: palette.amber800,
  info: palette.blue600,
  star: palette.amber600,

  hero: palette.green700,
  heroPanel: palette.green800,
  onHero: palette.white,
  /** Toasts and the driver's next turn have a dark background in both themes. */
  banner: palette.grey900,
  onBanner: palette.white,
  bannerAccent: palette.green400,

  pickup: palette.green700,
  stop: palette.grey700,
  dropOff: palette.orange700,
  route: palette.green700,

  pressed: 'rgba(17, 24, 39, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  page: palette.night900,
  surface: palette.night800,
  surfaceMuted: palette.night700,
  border: palette.night700,
  divider: palette.night600,
  outline: palette.grey400,

  heading: palette.grey50,
  text: palette.grey200,
  textSecondary: palette.grey300,
  textMuted: palette.grey400,

  primary: palette.green400,
  primaryTint: palette.green950,
  onPrimary: palette.night900,
  danger: palette.red300,
  warning: palette.amber400,
  info: palette.blue300,
  star: palette.amber400,

  hero: palette.green800,
  heroPanel: palette.green900,
  onHero: palette.white,
  banner: palette.night600,
  onBanner: palette.white,
  bannerAccent: palette.green400,

  pickup: palette.green400,
  stop: palette.grey300,
  dropOff: palette.orange400,
  route: palette.green400,

  pressed: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export type Tone = 'brand' | 'neutral' | 'info' | 'seats' | 'dropOff' | 'warning' | 'danger';
/** `main` is for text, icons and solid fills; `tint` is the pale ground that it reads on. */
export type Tones = Record<Tone, { main: string; tint: string }>;

export const lightTones: Tones = {
  brand: { main: lightColors.primary, tint: lightColors.primaryTint },
  neutral: { main: lightColors.textSecondary, tint: lightColors.surfaceMuted },
  info: { main: lightColors.info, tint: palette.blue50 },
  seats: { main: palette.violet600, tint: palette.violet50 },
  dropOff: { main: lightColors.dropOff, tint: palette.orange50 },
  warning: { main: lightColors.warning, tint: palette.amber50 },
  danger: { main: lightColors.danger, tint: palette.red50 },
};

export const darkTones: Tones = {
  brand: { main: darkColors.primary, tint: darkColors.primaryTint },
  neutral: { main: darkColors.textSecondary, tint: darkColors.surfaceMuted },
  info: { main: darkColors.info, tint: palette.blue950 },
  seats: { main: palette.violet300, tint: palette.violet950 },
  dropOff: { main: darkColors.dropOff, tint: palette.orange950 },
  warning: { main: darkColors.warning, tint: palette.amber950 },
  danger: { main: darkColors.danger, tint: palette.red950 },
};

/** These colours are for drawings of real things, which look the same in both themes. */
export const paints = {
  white: palette.white,
  ink: palette.grey900,
  green: palette.green500,
  orange: palette.orange400,
  blue: palette.blue500,
  silver: palette.grey300,
  steel: palette.grey500,
  glass: palette.grey800,
  trim: palette.grey600,
  headlamp: palette.amber200,
  tailLamp: palette.red500,
  taxiPlate: palette.amber400,
} as const;
