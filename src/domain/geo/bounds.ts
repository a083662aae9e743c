import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinates,
} from './coordinates';

/** South, west, north and east edges in degrees. `w > e` crosses the antimeridian. */
export interface Bounds {
  readonly s: number;
  readonly w: number;
  readonly n: number;
  readonly e: number;
}

/** The edges are inclusive. */
export function isInBounds({ lat, lon }: Coordinates, { s, w, n, e }: Bounds): boolean {
  if (lat < s || lat > n) return false;
  return w <= e ? lon >= w && lon <= e : lon >= w || lon <= e;
}

/** The width of the box, also across the antimeridian. */
export function computeLongitudeSpanDeg({ w, e }: Bounds): number {
  return w <= e ? e - w : e - w + 360;
}

/** The smallest box that contains the circle. One that contains a pole spans all longitudes. */
export function computeCircleBounds(center: Coordinates, radiusM: number): Bounds {
  const radiusDeg = radiusM / METERS_PER_DEGREE;
  const s = center.lat - radiusDeg;
  const n = center.lat + radiusDeg;
  if (s <= -90 || n >= 90) return { s: Math.max(s, -90), w: -180, n: Math.min(n, 90), e: 180 };

  const lonSine =
    Math.sin(radiusDeg * RADIANS_PER_DEGREE) / Math.cos(center.lat * RADIANS_PER_DEGREE);
  const lonDelta = Math.asin(lonSine) / RADIANS_PER_DEGREE;
  return { s, w: wrapLongitude(center.lon - lonDelta), n, e: wrapLongitude(center.lon + lonDelta) };
}
