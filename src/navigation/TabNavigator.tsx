import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { ParamList, TabRoutes } from '../components/routes';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { MapScreen } from '../features/map/screens/MapScreen';
import { PointListScreen } from '../features/points/screens/PointListScreen';
import { RadarScreen } from '../features/radar/screens/RadarScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<ParamList<TabRoutes>>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Radar" getComponent={() => RadarScreen} />
      <Tab.Screen name="List" getComponent={() => PointListScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
