import {
  PointerType,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  convertToWorld,
  getLiveWorldSize,
  panCamera,
  zoomCamera,
  type LiveCamera,
  type MarkerPosition,
  type Vector,
} from './liveCamera';
import { findTouchTarget, type TouchTarget } from './touchTargets';

/** A touch that moves further is a pan, and neither a tap nor a long press. */
const TOUCH_SLOP = 8;
const LONG_PRESS_DURATION_MS = 450;
const FLING_ANIMATION = { duration: 600, easing: Easing.out(Easing.cubic) };
/** A cubic ease-out starts at three times its mean speed, so this continues the finger's speed. */
const FLING_TRAVEL_S = FLING_ANIMATION.duration / 1000 / 3;

/** Each runs on the JavaScript thread. Positions are in the world. */
export interface GestureHandlers {
  readonly onStart: () => void;
  readonly onTap: (target: TouchTarget | undefined) => void;
  readonly onLongPress: (position: Vector) => void;
  /** A long press has started the drag of a marker. */
  readonly onDragStart: () => void;
  /** Must clear `camera.drag`. */
  readonly onDrop: (marker: MarkerPosition) => void;
}

/**
 * Pans, zooms and drags on the UI thread. A finger drags the selected point at once and any other
 * after a long press, so that a pan which starts on a marker does not move a point by accident.
 */
export function useMapGestures(
  camera: LiveCamera,
  targets: readonly TouchTarget[],
  { onStart, onTap, onLongPress, onDragStart, onDrop }: GestureHandlers,
): ComposedGesture {
  const touchStart = useSharedValue<Vector>({ x: 0, y: 0 });
  const draggedTarget = useSharedValue<TouchTarget | undefined>(undefined);

  const startGesture = (): void => {
    'worklet';
    camera.isUserDriven.set(true);
    scheduleOnRN(onStart);
  };

  const startDrag = (target: TouchTarget): void => {
    'worklet';
    draggedTarget.set(target);
    camera.drag.set(target);
  };

  const pan = usePanGesture({
    testID: 'map-pan',
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: ({ x, y }) => {
      touchStart.set({ x, y });
      if (!camera.isUserDriven.get()) return;
      cancelAnimation(camera.x);
      cancelAnimation(camera.y);
    },
    onActivate: ({ pointerType, numberOfPointers }) => {
      startGesture();
      const target = findTouchTarget(camera, targets, touchStart.get());
      if (!target || target.kind === 'cluster' || numberOfPointers > 1) return;
      if (target.kind === 'selectedPoint' || pointerType !== PointerType.TOUCH) startDrag(target);
    },
    onUpdate: ({ x, y, changeX, changeY }) => {
      const target = draggedTarget.get();
      if (!target) {
        panCamera(camera, { x: changeX, y: changeY });
        return;
      }
      const worldSize = getLiveWorldSize(camera);
      camera.drag.set({
        key: target.key,
        x: target.x + (x - touchStart.get().x) / worldSize,
        y: target.y + (y - touchStart.get().y) / worldSize,
      });
    },
    onDeactivate: ({ canceled, velocityX, velocityY }) => {
      if (canceled) return;
      const drag = camera.drag.get();
      if (drag && draggedTarget.get()) {
        draggedTarget.set(undefined);
        scheduleOnRN(onDrop, drag);
        return;
      }
      const travel = FLING_TRAVEL_S / getLiveWorldSize(camera);
      const restingY = Math.max(0, Math.min(1, camera.y.get() - velocityY * travel));
      camera.x.set(withTiming(camera.x.get() - velocityX * travel, FLING_ANIMATION));
      camera.y.set(withTiming(restingY, FLING_ANIMATION));
    },
    onFinalize: () => {
      // A marker whose drag ended without a drop returns to its stored position.
      if (draggedTarget.get()) camera.drag.set(undefined);
      draggedTarget.set(undefined);
    },
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onActivate: startGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      if (draggedTarget.get()) return;
      zoomCamera(camera, Math.log2(scaleChange), { x: focalX, y: focalY });
    },
  });

  const longPress = useLongPressGesture({
    testID: 'map-long-press',
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      const target = findTouchTarget(camera, targets, { x, y });
      if (!target) scheduleOnRN(onLongPress, convertToWorld(camera, { x, y }));
      if (!target || target.kind === 'cluster') return;
      startDrag(target);
      scheduleOnRN(onDragStart);
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDuration: LONG_PRESS_DURATION_MS - 1,
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      scheduleOnRN(onTap, findTouchTarget(camera, targets, { x, y }));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 3 * TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      if (findTouchTarget(camera, targets, { x, y })) return;
      startGesture();
      zoomCamera(camera, 1, { x, y });
    },
  });

  return useSimultaneousGestures(pan, pinch, longPress, tap, doubleTap);
}
