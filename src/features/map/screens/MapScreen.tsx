import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useIsVisible } from '../../../components/hooks/useIsVisible';
import { useBackHandler } from '../../../components/hooks/useBackHandler';
import type { ParamList, ScreenProps, TabRoutes } from '../../../components/routes';
import { useColors } from '../../../theme/theme';
import { MapCanvas } from '../components/MapCanvas';
import { MapControls } from '../components/MapControls';
import { useMapSession } from '../hooks/useMapSession';

export function MapScreen({ route }: ScreenProps<'Map'>): ReactElement {
  const navigation = useNavigation<BottomTabNavigationProp<ParamList<TabRoutes>, 'Map'>>();
  const colors = useColors();
  const isActive = useIsVisible();
  const session = useMapSession(isActive, route.params);
  const isSheetOpen = useStore(session, ({ selectedPoint }) => selectedPoint !== undefined);

  useBackHandler(isActive && isSheetOpen, session.editor.clearSelection);
  useEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: isSheetOpen ? 'none' : 'flex' } });
  }, [isSheetOpen, navigation]);

  return (
    <View
      testID="map-screen"
      style={[styles.screen, { backgroundColor: colors.mapBackground }]}
      onLayout={({ nativeEvent }) => session.setSize(nativeEvent.layout)}
    >
      <MapCanvas session={session} isActive={isActive} />
      <MapControls session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
