import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices } from '../components/hooks/useServices';
import type { ParamList, StackRoutes } from '../components/routes';
import * as screens from './screenLoaders';
import { overrideStackRouter } from './stackRouter';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<ParamList<StackRoutes>>();

interface StackNavigatorProps {
  /** iOS takes it from the top screen, and ignores a `StatusBar` element. */
  readonly statusBarStyle: 'light' | 'dark';
}

export function StackNavigator({ statusBarStyle }: StackNavigatorProps): ReactElement {
  const { hasCompletedOnboarding } = useServices().settings.getState();
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false, statusBarStyle }}
      UNSTABLE_router={overrideStackRouter}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Onboarding" getComponent={screens.loadOnboardingScreen} />
      <Stack.Screen name="Windscreen" getComponent={screens.loadWindscreenScreen} />
      <Stack.Screen name="BackgroundSetup" getComponent={screens.loadBackgroundSetupScreen} />
      <Stack.Screen name="Import" getComponent={screens.loadImportScreen} />
      <Stack.Screen name="Export" getComponent={screens.loadExportScreen} />
      <Stack.Screen name="PointDetail" getComponent={screens.loadPointDetailScreen} />
      <Stack.Screen name="Categories" getComponent={screens.loadCategoriesScreen} />
      <Stack.Screen name="CategoryEditor" getComponent={screens.loadCategoryEditorScreen} />
      <Stack.Screen name="Duplicates" getComponent={screens.loadDuplicatesScreen} />
      <Stack.Screen name="Upgrade" getComponent={screens.loadUpgradeScreen} />
      <Stack.Screen name="Manual" getComponent={screens.loadManualScreen} />
      <Stack.Screen name="Privacy" getComponent={screens.loadPrivacyScreen} />
      <Stack.Screen name="Licences" getComponent={screens.loadLicencesScreen} />
    </Stack.Navigator>
  );
}
