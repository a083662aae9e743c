export interface Coordinates {
  readonly lat: number;
  readonly lon: number;
}

const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosines * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

/** Initial great-circle bearing, clockwise from north, 0 to <360. */
export function computeBearingDeg(from: Coordinates, to: Coordinates): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return normalizeBearingDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** The position reached after `distanceM` along the great circle that starts at `bearingDeg`. */
export function computeDestination(
  from: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLat),
    Math.cos(arc) - Math.sin(fromLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(from.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Maps any angle to 0 to <360. */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Signed shortest turn from `fromDeg` to `toDeg`, -180 to <180; positive is clockwise. */
export function computeAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeBearingDeg(toDeg - fromDeg + 180) - 180;
}

/** Maps any longitude to -180 to 180, and returns one that is in range unchanged. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon <= 180 ? lon : computeAngleDifferenceDeg(0, lon);
}
