import type { ParsedPoint } from '../formats/types';
import { normalizeBearingDeg } from '../geo/coordinates';
import { SPEED_LIMIT_RANGE_KMH } from '../model/point';
import type { Units } from '../model/settings';
import { convertToKmh } from '../text/units';

/** Corrections for what a file does not state. */
export interface PointAdjustments {
  /** The unit of the numbers in `speedLimitKmh`. */
  readonly speedUnits: Units;
  /** True when the file gives the direction that each camera faces, not that of the traffic. */
  readonly reverseDirections: boolean;
}

/** Returns `point` itself when no adjustment applies to it. */
export function adjustPoint(point: ParsedPoint, adjustments: PointAdjustments): ParsedPoint {
  let adjustedPoint = point;
  if (adjustments.speedUnits === 'imperial' && point.speedLimitKmh !== undefined) {
    const limitKmh = convertToKmh(point.speedLimitKmh, 'imperial');
    const speedLimitKmh = limitKmh <= SPEED_LIMIT_RANGE_KMH.max ? limitKmh : undefined;
    adjustedPoint = { ...adjustedPoint, speedLimitKmh };
  }
  if (adjustments.reverseDirections && point.directionDeg !== undefined) {
    const directionDeg = normalizeBearingDeg(point.directionDeg + 180);
    adjustedPoint = { ...adjustedPoint, directionDeg };
  }
  return adjustedPoint;
}
