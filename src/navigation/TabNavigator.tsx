import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { ParamList, TabRoutes } from '../components/routes';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import * as screens from './screenLoaders';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<ParamList<TabRoutes>>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Radar" getComponent={screens.loadRadarScreen} />
      <Tab.Screen name="List" getComponent={screens.loadPointListScreen} />
      <Tab.Screen name="Map" getComponent={screens.loadMapScreen} />
      <Tab.Screen name="Settings" getComponent={screens.loadSettingsScreen} />
    </Tab.Navigator>
  );
}
