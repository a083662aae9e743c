import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../components/hooks/useServices';
import { getWorldSize, unprojectPosition } from '../../../domain/map/viewport';
import type { MapSurfaceProps } from '../../../platform/MapSurface';
import { projectPosition, type LiveCamera, type MarkerPosition } from './liveCamera';

const REPORT_INTERVAL_MS = 120;
const MOVE_ANIMATION = { duration: 300 };
/** A longer move jumps, because it would only fly over tiles that are not loaded. */
const MAX_ANIMATED_LEVEL_COUNT = 3;
const MAX_ANIMATED_DISTANCE = 800;

/** A camera that moves to `cameraTarget`, and reports at intervals where gestures take it. */
export function useLiveCamera({ viewport, cameraTarget, events }: MapSurfaceProps): LiveCamera {
  const { clock } = useServices().adapters;
  const { width, height } = viewport;
  const x = useSharedValue(projectPosition(viewport).x);
  const y = useSharedValue(projectPosition(viewport).y);
  const zoom = useSharedValue(viewport.zoom);
  const drag = useSharedValue<MarkerPosition | undefined>(undefined);
  const isUserDriven = useSharedValue(false);
  const cancelReportRef = useRef<() => void>(undefined);

  useEffect(() => {
    isUserDriven.set(false);
    const target = projectPosition(cameraTarget);
    const targetX = target.x + Math.round(x.get() - target.x);
    const distance = Math.hypot(targetX - x.get(), target.y - y.get());
    const isNear =
      Math.abs(cameraTarget.zoom - zoom.get()) <= MAX_ANIMATED_LEVEL_COUNT &&
      distance * getWorldSize(Math.min(cameraTarget.zoom, zoom.get())) < MAX_ANIMATED_DISTANCE;
    const moveTo = (value: number): number => (isNear ? withTiming(value, MOVE_ANIMATION) : value);
    x.set(moveTo(targetX));
    y.set(moveTo(target.y));
    zoom.set(moveTo(cameraTarget.zoom));
  }, [cameraTarget, isUserDriven, x, y, zoom]);

  const scheduleReport = useCallback(() => {
    cancelReportRef.current ??= clock.startTimer(() => {
      cancelReportRef.current = undefined;
      if (!isUserDriven.get()) return;
      events.onCameraChange({ ...unprojectPosition(x.get(), y.get()), zoom: zoom.get() });
    }, REPORT_INTERVAL_MS);
  }, [clock, events, isUserDriven, x, y, zoom]);

  useAnimatedReaction(
    () => [isUserDriven.get(), x.get(), y.get(), zoom.get()] as const,
    ([shouldReport]) => {
      if (shouldReport) scheduleOnRN(scheduleReport);
    },
  );

  return useMemo(
    () => ({ x, y, zoom, drag, isUserDriven, width, height }),
    [drag, height, isUserDriven, width, x, y, zoom],
  );
}
