import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.border,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.track,
      outlineVariant: colors.border,
      error: colors.dangerText,
      backdrop: colors.scrim,
      elevation: { ...baseTheme.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
    },
  };
}
