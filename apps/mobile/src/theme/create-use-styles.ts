import { StyleSheet } from 'react-native';

import { palettes, type Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds one style sheet per theme, and returns a hook that selects the current theme's. */
export function createUseStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(buildStyles(palettes.dark)),
    light: StyleSheet.create(buildStyles(palettes.light)),
    brand: StyleSheet.create(buildStyles(palettes.brand)),
  };
  return function useStyles() {
    return styleSheets[useTheme().name];
  };
}
