import type { Bounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';

/** One bucket per degree of longitude, and a last one for longitude 180. */
const BUCKET_COUNT = 361;

/**
 * The narrowest box around `positions`, or undefined when there are none. The box leaves out the
 * widest gap in longitude, so it crosses the antimeridian when that is narrower.
 */
export function computeEnclosingBounds(positions: readonly Coordinates[]): Bounds | undefined {
  const buckets = new Array<{ w: number; e: number } | undefined>(BUCKET_COUNT).fill(undefined);
  let s = 90;
  let n = -90;
  for (const { lat, lon } of positions) {
    if (lat < s) s = lat;
    if (lat > n) n = lat;
    const bucket = (buckets[Math.floor(lon + 180)] ??= { w: lon, e: lon });
    if (lon < bucket.w) bucket.w = lon;
    if (lon > bucket.e) bucket.e = lon;
  }

  const ranges = buckets.filter((bucket) => bucket !== undefined);
  let previousRange = ranges[ranges.length - 1];
  if (!previousRange) return undefined;

  let bounds: Bounds | undefined;
  let widestGap = -1;
  for (const [index, range] of ranges.entries()) {
    const gap = range.w - previousRange.e + (index === 0 ? 360 : 0);
    if (gap > widestGap) {
      widestGap = gap;
      bounds = { s, w: range.w, n, e: previousRange.e };
    }
    previousRange = range;
  }
  return bounds;
}
