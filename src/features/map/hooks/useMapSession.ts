import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useDrive, useServices } from '../../../components/hooks/useServices';
import type { ParamList, TabRoutes } from '../../../components/routes';
import { createMapSession, type MapSession } from '../session/mapSession';

/** Faster than walking. */
const DRIVING_SPEED_MPS = 3;

/** The screen's session. It runs while `isActive`, and carries out "Show on map" requests. */
export function useMapSession(isActive: boolean, request: TabRoutes['Map']): MapSession {
  const services = useServices();
  const navigation = useNavigation<NavigationProp<ParamList<TabRoutes>, 'Map'>>();
  const frame = useSafeAreaFrame();
  const [session] = useState(() => createMapSession(services, frame));

  useEffect(() => (isActive ? session.activate() : undefined), [isActive, session]);

  useEffect(() => {
    if (!request?.fit && !request?.fitPointIds) return;
    if (request.fitPointIds) {
      session.showPoints(request.fitPointIds);
    } else {
      session.setFiltered(true);
      session.fitShownPoints();
    }
    navigation.setParams({ fit: undefined, fitPointIds: undefined });
  }, [navigation, request, session]);

  const { lifecycle } = services.adapters;
  const isFollowing = useStore(session, (state) => state.isFollowing);
  const isDriving = useDrive(({ fix }) => isActive && (fix?.speedMps ?? 0) >= DRIVING_SPEED_MPS);
  useEffect(
    () => (isFollowing && isDriving ? lifecycle.keepScreenAwake() : undefined),
    [isDriving, isFollowing, lifecycle],
  );

  return session;
}
