import type { Fix } from '../model/fix';
import { isMoving } from './speedRules';

export const FASTEST_INTERVAL_S = 1;
const FAST_BASE_INTERVAL_S = 2;
const BASE_INTERVAL_S = 5;
const SAVER_INTERVAL_S = 15;
const DESCENDING_INTERVALS_S = [SAVER_INTERVAL_S, BASE_INTERVAL_S, FAST_BASE_INTERVAL_S];
const BASE_DISTANCE_M = 50;
/** A slow vehicle can reach this speed before the next fix. */
const MIN_CLOSING_SPEED_MPS = 25;

/** The speed at which the vehicle may approach a point until the next fix, with acceleration. */
function computeClosingSpeedMps(speedMps: number): number {
  return Math.max(MIN_CLOSING_SPEED_MPS, 1.25 * speedMps + 5);
}

/** How far outside its radius a point can still shorten the sampling interval. */
export function computeLookaheadM(speedMps: number | undefined): number {
  return SAVER_INTERVAL_S * computeClosingSpeedMps(speedMps ?? 0);
}

/**
 * The longest interval that cannot carry the vehicle into an alert radius unseen.
 * `distanceToRadiusM` is `Infinity` when no point is within reach.
 */
export function computeSamplingIntervalS(
  fix: Fix,
  distanceToRadiusM: number,
  isBatterySaverOn: boolean,
): number {
  const { speedMps, headingDeg } = fix;
  if (speedMps === undefined) return FASTEST_INTERVAL_S;
  if (isMoving(fix) && headingDeg === undefined) return FASTEST_INTERVAL_S;

  const baseIntervalS = isBatterySaverOn ? SAVER_INTERVAL_S : computeBaseIntervalS(speedMps);
  const limitS = Math.min(baseIntervalS, distanceToRadiusM / computeClosingSpeedMps(speedMps));
  const intervalS = DESCENDING_INTERVALS_S.find((stepS) => stepS <= limitS) ?? FASTEST_INTERVAL_S;
  return isMoving(fix) ? intervalS : Math.max(intervalS, BASE_INTERVAL_S);
}

function computeBaseIntervalS(speedMps: number): number {
  return speedMps * BASE_INTERVAL_S > BASE_DISTANCE_M ? FAST_BASE_INTERVAL_S : BASE_INTERVAL_S;
}
