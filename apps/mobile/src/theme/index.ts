export { palettes, type ColorName } from './colors';
export { createUseStyles } from './create-use-styles';
export { DOUBLE_TAP_INTERVAL_MS, radius, sizes, spacing } from './metrics';
export { BrandScope, ThemeProvider, useTheme, type Appearance } from './ThemeProvider';
export {
  fonts,
  MAX_FONT_SCALE,
  maxFontScales,
  typography,
  type FontName,
  type TextVariant,
} from './typography';
export { useDuration } from './useDuration';
export { useFontScale } from './useFontScale';
export { useLargeText } from './useLargeText';
