import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { createPaperTheme } from '../theme/libraryThemes';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme/theme';
import { useServices, useSetting } from './hooks/useServices';

/** Applies the theme from the settings, which follows the system by default. */
export function ThemeProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const preference = useSetting('theme');
  const { lifecycle } = useServices().adapters;
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  useEffect(() => lifecycle.setColorScheme(preference), [lifecycle, preference]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
