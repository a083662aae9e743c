import type { Fix } from '../model/fix';
import type { PointContent } from '../model/point';
import { KMH_PER_MPS } from '../text/units';

/** Below this speed a receiver's heading is noise, and the vehicle counts as standing. */
const MOVING_SPEED_KMH = 5;

/** An unknown speed counts as 0. */
export function reachesSpeed({ speedMps = 0 }: Pick<Fix, 'speedMps'>, speedKmh: number): boolean {
  return speedMps >= speedKmh / KMH_PER_MPS;
}

export function isMoving(fix: Pick<Fix, 'speedMps'>): boolean {
  return reachesSpeed(fix, MOVING_SPEED_KMH);
}

export function isOverLimit(
  { speedMps = 0 }: Pick<Fix, 'speedMps'>,
  { speedLimitKmh }: Pick<PointContent, 'speedLimitKmh'>,
  toleranceKmh: number,
): boolean {
  return speedLimitKmh !== undefined && speedMps > (speedLimitKmh + toleranceKmh) / KMH_PER_MPS;
}
