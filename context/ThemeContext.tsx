import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/theme';

interface Theme {
  colorScheme: ColorScheme;
  colors: Palette;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: PALETTES.light },
  dark: { colorScheme: 'dark', colors: PALETTES.dark },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one style sheet per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
