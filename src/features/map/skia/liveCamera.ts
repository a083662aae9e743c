import type { SharedValue } from 'react-native-reanimated';
import type { Coordinates } from '../../../domain/geo/coordinates';
import {
  projectLatitude,
  projectLongitude,
  TILE_SIZE,
  ZOOM_RANGE,
  type Size,
} from '../../../domain/map/viewport';

/** Web Mercator coordinates from 0 to 1, or pixels from the surface's top left corner. */
export interface Vector {
  readonly x: number;
  readonly y: number;
}

/** A marker in the world. `key` is a point's id or a cluster's key. */
export interface MarkerPosition extends Vector {
  readonly key: string;
}

/** The camera as the UI thread sees it in each frame. `x` is not wrapped at the antimeridian. */
export interface LiveCamera extends Size {
  readonly x: SharedValue<number>;
  readonly y: SharedValue<number>;
  readonly zoom: SharedValue<number>;
  /** The point marker under the finger, and its current position in the world. */
  readonly drag: SharedValue<MarkerPosition | undefined>;
  /** True from a gesture until the app next moves the camera, which needs no report. */
  readonly isUserDriven: SharedValue<boolean>;
}

export function projectPosition({ lat, lon }: Coordinates): Vector {
  return { x: projectLongitude(lon), y: projectLatitude(lat) };
}

export function getLiveWorldSize(camera: LiveCamera): number {
  'worklet';
  return TILE_SIZE * 2 ** camera.zoom.get();
}

/** The screen position of the copy of `position` that is nearest to the camera. */
export function convertToScreen(camera: LiveCamera, position: Vector): Vector {
  'worklet';
  const worldSize = getLiveWorldSize(camera);
  const offsetX = position.x - camera.x.get();
  return {
    x: camera.width / 2 + (offsetX - Math.round(offsetX)) * worldSize,
    y: camera.height / 2 + (position.y - camera.y.get()) * worldSize,
  };
}

export function convertToWorld(camera: LiveCamera, screenPosition: Vector): Vector {
  'worklet';
  const worldSize = getLiveWorldSize(camera);
  return {
    x: camera.x.get() + (screenPosition.x - camera.width / 2) / worldSize,
    y: camera.y.get() + (screenPosition.y - camera.height / 2) / worldSize,
  };
}

/** The screen position of `marker`, which follows the finger during a drag. */
export function locateMarker(camera: LiveCamera, marker: MarkerPosition): Vector {
  'worklet';
  const drag = camera.drag.get();
  return convertToScreen(camera, drag?.key === marker.key ? drag : marker);
}

/** Moves the map by a distance in pixels. */
export function panCamera(camera: LiveCamera, distance: Vector): void {
  'worklet';
  const worldSize = getLiveWorldSize(camera);
  camera.x.set(camera.x.get() - distance.x / worldSize);
  camera.y.set(Math.max(0, Math.min(1, camera.y.get() - distance.y / worldSize)));
}

/** Zooms so that the world position under the screen position `focus` stays there. */
export function zoomCamera(camera: LiveCamera, levelCount: number, focus: Vector): void {
  'worklet';
  const anchor = convertToWorld(camera, focus);
  const zoom = camera.zoom.get() + levelCount;
  camera.zoom.set(Math.max(ZOOM_RANGE.min, Math.min(ZOOM_RANGE.max, zoom)));
  const anchorOnScreen = convertToScreen(camera, anchor);
  panCamera(camera, { x: focus.x - anchorOnScreen.x, y: focus.y - anchorOnScreen.y });
}
