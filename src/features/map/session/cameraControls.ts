import type { Coordinates } from '../../../domain/geo/coordinates';
import { computeEnclosingBounds } from '../../../domain/map/enclosingBounds';
import {
  clampZoom,
  fitCamera,
  getScreenY,
  shiftCameraDown,
  ZOOM_RANGE,
  type Camera,
} from '../../../domain/map/viewport';
import type { DriveStore } from '../../../store/driveStore';
import type { MapStore } from './mapState';

/** About 2 km across a phone: a point's default alert radius fits on screen. */
const FOLLOW_ZOOM = 14;
const MAX_FIT_ZOOM = 15;
/** The space that the controls cover, in pixels: on each side, and with the sheet open. */
const SIDE_CLEARANCE = 64;
const TOP_CLEARANCE = 160;
const SHEET_CLEARANCE = 340;
/** Points that fit in this square at the deepest zoom still share one bubble there. */
const BUBBLE_AREA = { width: 72, height: 72 };

export interface CameraControls {
  /** Shows all of `positions`. Does nothing when there are none. */
  fitPositions(positions: readonly Coordinates[]): void;
  /** Zooms in on a cluster's positions. Returns false, without moving, when no zoom separates them. */
  expandCluster(positions: readonly Coordinates[]): boolean;
  /** Pans when `position` is under the top card or the point sheet. */
  revealPosition(position: Coordinates): void;
  zoomBy(levelCount: number): void;
  startFollowing(): void;
  stopFollowing(): void;
  /** Centres the current fix, if there is one and the map follows it. */
  followFix(): void;
}

export function createCameraControls(store: MapStore, drive: DriveStore): CameraControls {
  /** Undefined until following has centred its first fix. */
  let followZoom: number | undefined;

  function moveCamera({ lat, lon, zoom }: Camera): void {
    const cameraTarget = { lat, lon, zoom: clampZoom(zoom) };
    store.setState(({ viewport }) => ({
      cameraTarget,
      viewport: { ...viewport, ...cameraTarget },
    }));
  }

  function stopFollowing(): void {
    followZoom = undefined;
    store.setState({ isFollowing: false });
  }

  function getClearArea(): { width: number; height: number } {
    const { width, height } = store.getState().viewport;
    return {
      width: Math.max(width - 2 * SIDE_CLEARANCE, width / 2),
      height: Math.max(height - 2 * TOP_CLEARANCE, height / 3),
    };
  }

  function followFix(): void {
    const { fix } = drive.getState();
    const { isFollowing, viewport } = store.getState();
    if (!fix || !isFollowing) return;
    followZoom ??= Math.max(FOLLOW_ZOOM, Math.round(viewport.zoom));
    moveCamera({ ...fix, zoom: followZoom });
  }

  return {
    followFix,
    stopFollowing,

    startFollowing() {
      store.setState({ isFollowing: true });
      followFix();
    },

    fitPositions(positions) {
      const bounds = computeEnclosingBounds(positions);
      if (!bounds) return;
      const camera = fitCamera(bounds, getClearArea());
      moveCamera({ ...camera, zoom: Math.min(camera.zoom, MAX_FIT_ZOOM) });
    },

    expandCluster(positions) {
      const bounds = computeEnclosingBounds(positions);
      const { zoom } = store.getState().viewport;
      if (!bounds || zoom >= ZOOM_RANGE.max) return false;
      if (fitCamera(bounds, BUBBLE_AREA).zoom >= ZOOM_RANGE.max) return false;
      const camera = fitCamera(bounds, getClearArea());
      stopFollowing();
      moveCamera({ ...camera, zoom: Math.max(Math.floor(camera.zoom), Math.floor(zoom) + 1) });
      return true;
    },

    revealPosition({ lat }) {
      const { viewport } = store.getState();
      const y = getScreenY(viewport, lat);
      const lowestY = viewport.height - SHEET_CLEARANCE;
      if (y >= TOP_CLEARANCE && y <= lowestY) return;
      moveCamera(shiftCameraDown(viewport, y - (TOP_CLEARANCE + lowestY) / 2));
    },

    zoomBy(levelCount) {
      const { viewport } = store.getState();
      const zoom = clampZoom(Math.round(viewport.zoom) + levelCount);
      if (followZoom !== undefined) followZoom = zoom;
      moveCamera({ ...viewport, zoom });
    },
  };
}
