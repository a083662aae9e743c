import { computeAngleDifferenceDeg } from '../geo/coordinates';
import {
  CONE_DEG_BY_STRENGTH,
  DEFAULT_RADIUS_M,
  RADIUS_RANGE_M,
  type Category,
} from '../model/category';
import type { PointContent } from '../model/point';

/** A point is armed within its effective radius plus this margin, and idle beyond it. */
export const ARMING_MARGIN_M = 200;
/** Largest angle between the heading and a point's direction at which the two match. */
const DIRECTION_TOLERANCE_DEG = 50;

/** The larger of the radius and the distance driven in the warning time, up to 5,000 m. */
export function computeEffectiveRadiusM(
  { radiusM, warningTimeS }: Pick<Category, 'radiusM' | 'warningTimeS'>,
  speedMps: number | undefined,
): number {
  const warningDistanceM = (speedMps ?? 0) * warningTimeS;
  return Math.min(Math.max(radiusM, warningDistanceM), RADIUS_RANGE_M.max);
}

/** The largest effective radius of an enabled category, or the default when none is enabled. */
export function computeLargestRadiusM(
  categories: readonly Category[],
  speedMps: number | undefined,
): number {
  let largestRadiusM = 0;
  for (const category of categories) {
    if (!category.enabled) continue;
    largestRadiusM = Math.max(largestRadiusM, computeEffectiveRadiusM(category, speedMps));
  }
  return largestRadiusM > 0 ? largestRadiusM : DEFAULT_RADIUS_M;
}

/** Distance mode has no cone, so every bearing is inside. Smart mode needs a heading. */
export function isInCone(
  { mode, strength }: Pick<Category, 'mode' | 'strength'>,
  headingDeg: number | undefined,
  bearingDeg: number,
): boolean {
  if (mode === 'distance') return true;
  if (headingDeg === undefined) return false;
  const offsetDeg = Math.abs(computeAngleDifferenceDeg(headingDeg, bearingDeg));
  return offsetDeg <= CONE_DEG_BY_STRENGTH[strength];
}

/**
 * False only when the point is known to apply to other traffic: an unknown `directionDeg` or
 * `headingDeg` matches. The caller checks the category's `matchDirection` switch.
 */
export function matchesTravelDirection(
  { directionDeg, isBidirectional }: Pick<PointContent, 'directionDeg' | 'isBidirectional'>,
  headingDeg: number | undefined,
): boolean {
  if (directionDeg === undefined || headingDeg === undefined) return true;
  const offsetDeg = Math.abs(computeAngleDifferenceDeg(headingDeg, directionDeg));
  if (offsetDeg <= DIRECTION_TOLERANCE_DEG) return true;
  return isBidirectional === true && 180 - offsetDeg <= DIRECTION_TOLERANCE_DEG;
}
