import { computeLongitudeSpanDeg, type Bounds } from '../geo/bounds';
import {
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinates,
} from '../geo/coordinates';

/** The width of the world at zoom 0, in density-independent pixels. */
export const TILE_SIZE = 256;
export const ZOOM_RANGE = { min: 2, max: 20 } as const;
/** Web Mercator ends here, which makes the world square. */
const MAX_LATITUDE = 85.0511287798066;

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** The position at the centre of the map, and a fractional zoom. North is always up. */
export interface Camera extends Coordinates {
  readonly zoom: number;
}

export interface Viewport extends Camera, Size {}

/** The Web Mercator x of `lon`, from 0 in the west to 1 in the east. */
export function projectLongitude(lon: number): number {
  return (lon + 180) / 360;
}

/** The Web Mercator y of `lat`, from 0 in the north to 1 in the south. */
export function projectLatitude(lat: number): number {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
}

export function unprojectLatitude(y: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;
}

/** The inverse of the projection. `x` wraps around the world and `y` is clamped to it. */
export function unprojectPosition(x: number, y: number): Coordinates {
  return { lat: unprojectLatitude(Math.max(0, Math.min(1, y))), lon: wrapLongitude(x * 360 - 180) };
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  return Math.max(ZOOM_RANGE.min, Math.min(ZOOM_RANGE.max, zoom));
}

/** The length of `distanceM` at `lat`, as a fraction of the world's width. */
export function projectDistance(distanceM: number, lat: number): number {
  return distanceM / (360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** The camera moved down the screen by `offset` pixels. */
export function shiftCameraDown({ lat, lon, zoom }: Camera, offset: number): Camera {
  const y = projectLatitude(lat) + offset / getWorldSize(zoom);
  return { lat: unprojectPosition(0, y).lat, lon, zoom };
}

/** The distance from the top of the viewport to `lat`, in pixels. */
export function getScreenY(viewport: Viewport, lat: number): number {
  const offset = projectLatitude(lat) - projectLatitude(viewport.lat);
  return viewport.height / 2 + offset * getWorldSize(viewport.zoom);
}

export function getViewportBounds({ lat, lon, zoom, width, height }: Viewport): Bounds {
  const halfLonSpan = (180 * width) / getWorldSize(zoom);
  const isWholeWorld = halfLonSpan >= 180;
  return {
    s: shiftCameraDown({ lat, lon, zoom }, height / 2).lat,
    w: isWholeWorld ? -180 : wrapLongitude(lon - halfLonSpan),
    n: shiftCameraDown({ lat, lon, zoom }, -height / 2).lat,
    e: isWholeWorld ? 180 : wrapLongitude(lon + halfLonSpan),
  };
}

/** The camera at which `bounds` fills `size`. Its zoom is not clamped: Infinity for one position. */
export function fitCamera(bounds: Bounds, { width, height }: Size): Camera {
  const { s, w, n } = bounds;
  const xSpan = computeLongitudeSpanDeg(bounds) / 360;
  const top = projectLatitude(n);
  const ySpan = projectLatitude(s) - top;
  return {
    ...unprojectPosition(projectLongitude(w) + xSpan / 2, top + ySpan / 2),
    zoom: Math.log2(Math.min(width / xSpan, height / ySpan) / TILE_SIZE),
  };
}
