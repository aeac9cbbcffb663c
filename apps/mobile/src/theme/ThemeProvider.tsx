import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Colors, type ThemeName } from './colors';

export type Appearance = 'system' | 'light' | 'dark';

interface Theme {
  readonly name: ThemeName;
  readonly isDark: boolean;
  readonly colors: Colors;
}

const themes: Record<ThemeName, Theme> = {
  dark: { name: 'dark', isDark: true, colors: palettes.dark },
  light: { name: 'light', isDark: false, colors: palettes.light },
  brand: { name: 'brand', isDark: true, colors: palettes.brand },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  readonly appearance: Appearance;
  readonly children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[appearance === 'system' ? systemThemeName : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Draws its children in the brand colours, whatever the appearance. */
export function BrandScope({ children }: { readonly children: ReactNode }): ReactElement {
  return <ThemeContext value={themes.brand}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
