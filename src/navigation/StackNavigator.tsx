import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useServices } from '../components/hooks/useServices';
import type { ParamList, StackRoutes } from '../components/routes';
import { CategoriesScreen } from '../features/categories/screens/CategoriesScreen';
import { CategoryEditorScreen } from '../features/categories/screens/CategoryEditorScreen';
import { DuplicatesScreen } from '../features/duplicates/screens/DuplicatesScreen';
import { ExportScreen } from '../features/export/screens/ExportScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import { BackgroundSetupScreen } from '../features/permissions/screens/BackgroundSetupScreen';
import { PointDetailScreen } from '../features/pointDetail/screens/PointDetailScreen';
import { WindscreenScreen } from '../features/radar/screens/WindscreenScreen';
import { LicencesScreen } from '../features/settings/screens/LicencesScreen';
import { ManualScreen } from '../features/settings/screens/ManualScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { UpgradeScreen } from '../features/upgrade/screens/UpgradeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<ParamList<StackRoutes>>();

/** `getComponent`, with Metro's inline requires, evaluates a screen's module when it first opens. */
export function StackNavigator(): ReactElement {
  const { hasCompletedOnboarding } = useServices().settings.getState();
  return (
    <Stack.Navigator
      initialRouteName={hasCompletedOnboarding ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      <Stack.Screen name="Windscreen" getComponent={() => WindscreenScreen} />
      <Stack.Screen name="BackgroundSetup" getComponent={() => BackgroundSetupScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      <Stack.Screen name="PointDetail" getComponent={() => PointDetailScreen} />
      <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
      <Stack.Screen name="CategoryEditor" getComponent={() => CategoryEditorScreen} />
      <Stack.Screen name="Duplicates" getComponent={() => DuplicatesScreen} />
      <Stack.Screen name="Upgrade" getComponent={() => UpgradeScreen} />
      <Stack.Screen name="Manual" getComponent={() => ManualScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
    </Stack.Navigator>
  );
}
