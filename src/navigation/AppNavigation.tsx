import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useContext, useMemo, useState, type ReactElement } from 'react';
import { useServices } from '../components/hooks/useServices';
import { ModalHost } from '../components/ModalHost';
import { IncomingFileListener } from '../features/import/components/IncomingFileListener';
import { AlertOverlay } from '../features/radar/components/AlertOverlay';
import { createNavigationTheme } from '../theme/libraryThemes';
import { ThemeContext } from '../theme/theme';
import { StackNavigator } from './StackNavigator';

/** These screens are always dark and show the alert themselves. */
const DRIVING_ROUTE_NAMES: readonly (string | undefined)[] = ['Radar', 'Windscreen'];

export function AppNavigation(): ReactElement {
  const theme = useContext(ThemeContext);
  const { lifecycle } = useServices().adapters;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const [isDrivingScreen, setIsDrivingScreen] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsReady(true);
        lifecycle.hideSplashScreen();
      }}
      onStateChange={() => {
        setIsDrivingScreen(DRIVING_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name));
      }}
    >
      {/* Sheets and dialogs render in this host, so the alert banner stays above them. */}
      <ModalHost>
        <StackNavigator statusBarStyle={theme.isDark || isDrivingScreen ? 'light' : 'dark'} />
      </ModalHost>
      {!isDrivingScreen && <AlertOverlay />}
      {isReady && <IncomingFileListener />}
    </NavigationContainer>
  );
}
