/** Maps the app's theme onto those of React Native Paper and React Navigation. */
import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { fonts } from './tokens';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;

  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      surfaceVariant: colors.surfaceMuted,
      outlineVariant: colors.border,
      backdrop: colors.scrim,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border } = colors;

  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: primary },
  };
}
