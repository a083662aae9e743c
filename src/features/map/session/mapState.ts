import type { StoreApi } from 'zustand/vanilla';
import type { Markers } from '../../../domain/map/markers';
import type { Camera, Viewport } from '../../../domain/map/viewport';
import type { Point } from '../../../domain/model/point';

/** The point whose sheet is open, among the points at its position. */
export interface Selection {
  readonly pointIds: readonly string[];
  readonly index: number;
}

export interface MapState {
  /** What is on screen, or will be once the surface has reached `cameraTarget`. */
  readonly viewport: Viewport;
  /** The last camera that the app, and not a gesture, asked for. */
  readonly cameraTarget: Camera;
  /** While true, each fix moves the camera. */
  readonly isFollowing: boolean;
  /** "Show filtered". It has no effect while there is no search result. */
  readonly isFiltered: boolean;
  readonly markers: Markers;
  readonly selection?: Selection;
  /** The library's current record of the selected id. */
  readonly selectedPoint?: Point;
}

export type MapStore = StoreApi<MapState>;
