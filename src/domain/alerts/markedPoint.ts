import { computeDestination } from '../geo/coordinates';
import type { Fix } from '../model/fix';
import type { PointContent } from '../model/point';
import { formatClockTime } from '../text/format';
import { isMoving } from './speedRules';

/** The point for a tap at `tappedAt`: `fix` projected along its heading, forwards or back. */
export function buildMarkedPoint(fix: Fix, tappedAt: number): PointContent {
  const name = `Marked at ${formatClockTime(tappedAt)}`;
  const { lat, lon, speedMps = 0, headingDeg } = fix;
  if (headingDeg === undefined || !isMoving(fix)) return { name, lat, lon };

  const offsetM = (speedMps * (tappedAt - fix.at)) / 1000;
  const position = offsetM === 0 ? { lat, lon } : computeDestination(fix, headingDeg, offsetM);
  return { name, ...position, directionDeg: Math.round(headingDeg) % 360 };
}
