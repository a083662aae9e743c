import { computeBearingDeg, computeDistanceM } from '../geo/coordinates';
import type { Category } from '../model/category';
import type { Fix } from '../model/fix';
import type { Point } from '../model/point';
import { ARMING_MARGIN_M, computeEffectiveRadiusM, isInCone } from './alertGeometry';

/** An alerting point is passed once the distance is this far above its minimum. */
const PASSED_RISE_M = 30;

/** `silent`: announced while muted, by vibration and notification only. */
export type Announcement = 'none' | 'silent' | 'audible';

/**
 * A point from its alert until it is idle again. Idle and armed points need no record, because the
 * current distance alone tells them apart.
 */
export interface PointState {
  point: Point;
  category: Category;
  phase: 'alerting' | 'passed';
  distanceM: number;
  minDistanceM: number;
  /** Never shrinks, so that braking cannot re-arm a point whose radius follows the speed. */
  largestRadiusM: number;
  announcement: Announcement;
}

export function createPointState(point: Point, category: Category, fix: Fix): PointState {
  const distanceM = computeDistanceM(fix, point);
  return {
    point,
    category,
    phase: 'alerting',
    distanceM,
    minDistanceM: distanceM,
    largestRadiusM: computeEffectiveRadiusM(category, fix.speedMps),
    announcement: 'none',
  };
}

/** Updates `state` in place. Applying the same fix again changes nothing. */
export function advancePointState(state: PointState, fix: Fix): void {
  const { point, category } = state;
  const distanceM = computeDistanceM(fix, point);
  const isRising = distanceM > state.distanceM;
  state.distanceM = distanceM;
  state.minDistanceM = Math.min(state.minDistanceM, distanceM);
  const radiusM = computeEffectiveRadiusM(category, fix.speedMps);
  state.largestRadiusM = Math.max(state.largestRadiusM, radiusM);

  // A bend takes a point out of the cone while it still gets nearer; that must not end the alert.
  if (state.phase === 'passed' || !isRising) return;
  const hasPassed =
    distanceM >= state.minDistanceM + PASSED_RISE_M ||
    !isInCone(category, fix.headingDeg, computeBearingDeg(fix, point));
  if (hasPassed) state.phase = 'passed';
}

export function isIdle({ distanceM, largestRadiusM }: PointState): boolean {
  return distanceM > largestRadiusM + ARMING_MARGIN_M;
}
