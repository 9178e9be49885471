import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../styles/themes';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
