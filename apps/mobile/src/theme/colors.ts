const dark = {
  background: '#0D1314',
  surface: '#182122',
  /** Hairlines and tracks. */
  border: '#263132',
  /** The edge of a control that has no fill. */
  outline: '#6B7876',
  textPrimary: '#F3EEDF',
  textSecondary: '#9BA8A5',
  /** For fills only. Text and icons use `accentText`, which has enough contrast in every theme. */
  accent: '#6FD6B9',
  onAccent: '#06201F',
  onAccentSecondary: '#1D4A43',
  /** Shades an area inside an accent fill, such as a quote in an outgoing bubble. */
  accentShade: '#06201F1A',
  accentText: '#6FD6B9',
  selection: '#6FD6B966',
  successBackground: '#16332D',
  danger: '#FF8F7E',
  dangerBackground: '#2F2221',
  warning: '#E9C353',
  warningBackground: '#2E2812',
  /** Translucent, so that it works over the background and over a surface. */
  pressed: '#F3EEDF14',
  scrim: '#000000A6',
  shadow: '#00000033',
};

export type Colors = Readonly<typeof dark>;
export type ColorName = keyof Colors;

const light: Colors = {
  ...dark,
  background: '#F5F2E8',
  surface: '#FFFFFF',
  border: '#DFDBCC',
  outline: '#7F8B88',
  textPrimary: '#0A2628',
  textSecondary: '#556564',
  accentText: '#0B6B5A',
  successBackground: '#D9F2E8',
  danger: '#B3301F',
  dangerBackground: '#F8E0D9',
  warning: '#6F5200',
  warningBackground: '#F6E7B4',
  pressed: '#0A262812',
  scrim: '#0A262873',
};

const brand: Colors = {
  ...dark,
  background: '#0A2628',
  surface: '#12363A',
  border: '#24504F',
  outline: '#64817F',
  textSecondary: '#A3BAB6',
};

export const palettes = { dark, light, brand } as const;

export type ThemeName = keyof typeof palettes;
