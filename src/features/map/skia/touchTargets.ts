import type { Markers } from '../../../domain/map/markers';
import type { Point } from '../../../domain/model/point';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import {
  convertToScreen,
  projectPosition,
  type LiveCamera,
  type MarkerPosition,
  type Vector,
} from './liveCamera';

const TOUCH_RADIUS = MIN_TARGET_SIZE / 2 + 2;

/** A marker as plain data, which the UI thread can hold. */
export interface TouchTarget extends MarkerPosition {
  readonly kind: 'selectedPoint' | 'point' | 'cluster';
}

/** The selected point comes first, because it is drawn on top. */
export function listTouchTargets(markers: Markers, selectedPoint?: Point): TouchTarget[] {
  const createPointTarget = (point: Point): TouchTarget => ({
    ...projectPosition(point),
    key: point.id,
    kind: point === selectedPoint ? 'selectedPoint' : 'point',
  });
  return [
    ...(selectedPoint ? [createPointTarget(selectedPoint)] : []),
    ...markers.points.map(createPointTarget),
    ...markers.clusters.map((cluster): TouchTarget => ({
      ...projectPosition(cluster),
      key: cluster.key,
      kind: 'cluster',
    })),
  ];
}

/** The first of `targets` that is within `TOUCH_RADIUS` of the screen position `touch`. */
export function findTouchTarget(
  camera: LiveCamera,
  targets: readonly TouchTarget[],
  touch: Vector,
): TouchTarget | undefined {
  'worklet';
  return targets.find((target) => {
    const { x, y } = convertToScreen(camera, target);
    return Math.hypot(x - touch.x, y - touch.y) <= TOUCH_RADIUS;
  });
}
