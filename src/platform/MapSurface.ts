import type { ComponentType } from 'react';
import type { Coordinates } from '../domain/geo/coordinates';
import type { Markers } from '../domain/map/markers';
import type { Camera, Viewport } from '../domain/map/viewport';
import type { Point } from '../domain/model/point';

/** What a surface reports. The object keeps its identity, so memoised markers may depend on it. */
export interface MapSurfaceEvents {
  /** The user has started to pan, zoom or drag. */
  readonly onGestureStart: () => void;
  readonly onCameraChange: (camera: Camera) => void;
  readonly onPress: () => void;
  readonly onLongPress: (position: Coordinates) => void;
  readonly onPointPress: (pointId: string) => void;
  readonly onClusterPress: (points: readonly Point[]) => void;
  /** Returns false when the move is refused; the surface then puts the marker back. */
  readonly onPointDrop: (pointId: string, position: Coordinates) => boolean;
}

/** A surface draws the tile service's tiles, the markers and the driver's position. */
export interface MapSurfaceProps {
  readonly viewport: Viewport;
  /** The surface moves to this camera each time that it is a new object. */
  readonly cameraTarget: Camera;
  readonly markers: Markers;
  /** Drawn enlarged, with its alert radius, and never clustered. It is not in `markers.points`. */
  readonly selectedPoint?: Point;
  readonly events: MapSurfaceEvents;
}

export type NativeMapSurface = ComponentType<MapSurfaceProps & { readonly onReady: () => void }>;
