import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext } from './components/hooks/useServices';
import { ThemeProvider } from './components/ThemeProvider';
import { AppNavigation } from './navigation/AppNavigation';
import type { Services } from './services/createServices';

export function App({ services }: { readonly services: Services }): ReactElement | null {
  const [isFontLoaded, fontError] = useFonts(MaterialCommunityIcons.font);
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => {
    void services.started.then(() => {
      setHasStarted(true);
    });
  }, [services]);

  // The splash screen stays until the settings have chosen the theme and the first screen.
  if (!hasStarted || !(isFontLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider>
            <ErrorBoundary onError={services.adapters.lifecycle.hideSplashScreen}>
              <AppNavigation />
            </ErrorBoundary>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
