import type { LatLng, Region } from 'react-native-maps';
import { wrapLongitude, type Coordinates } from '../../../domain/geo/coordinates';
import {
  clampZoom,
  fitCamera,
  getViewportBounds,
  getWorldSize,
  TILE_SIZE,
  type Camera,
  type Viewport,
} from '../../../domain/map/viewport';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

export function convertToRegion(viewport: Viewport): Region {
  const { s, n } = getViewportBounds(viewport);
  return {
    latitude: (s + n) / 2,
    longitude: viewport.lon,
    latitudeDelta: n - s,
    longitudeDelta: Math.min(360, (360 * viewport.width) / getWorldSize(viewport.zoom)),
  };
}

/** The camera of a map that is `width` pixels wide and reports `region`. */
export function convertFromRegion(region: Region, width: number): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  const zoom = Math.log2((360 * width) / (lonSpan * TILE_SIZE));
  // `latitude` is the mean of the edges, which in Mercator is not the centre of the screen.
  const s = latitude - latitudeDelta / 2;
  const n = latitude + latitudeDelta / 2;
  const { lat } = fitCamera({ s, w: longitude, n, e: longitude }, { width, height: width });
  // Rounding keeps a whole zoom whole, so that only one level of tiles is fetched for it.
  return { lat, lon: wrapLongitude(longitude), zoom: clampZoom(Math.round(zoom * 50) / 50) };
}
