import type { Coordinates } from '../../../domain/geo/coordinates';
import { createPointChangeSet } from '../../../domain/model/changeSet';
import type { CoreServices } from '../../../services/coreServices';
import type { CameraControls } from './cameraControls';
import type { MapStore } from './mapState';

const NEW_POINT_NAME = 'New point';

/** A refused edit is explained in the snackbar and changes nothing. */
export interface MapEditor {
  /** Opens the sheet on the first of `pointIds`, which are at one position. */
  selectPoints(pointIds: readonly string[]): void;
  /** Steps through the points at the selected position, and wraps at either end. */
  selectNeighbour(step: 1 | -1): void;
  clearSelection(): void;
  addPoint(position: Coordinates): void;
  movePoint(pointId: string, position: Coordinates): boolean;
  deleteSelectedPoint(): void;
}

export function createMapEditor(
  store: MapStore,
  camera: CameraControls,
  { adapters, changes, library, pointEditor }: CoreServices,
): MapEditor {
  function selectPoints(pointIds: readonly string[]): void {
    camera.stopFollowing();
    store.setState({ selection: { pointIds, index: 0 } });
    const { selectedPoint } = store.getState();
    if (selectedPoint) camera.revealPosition(selectedPoint);
  }

  return {
    selectPoints,

    selectNeighbour(step) {
      const { selection } = store.getState();
      if (!selection) return;
      const { pointIds, index } = selection;
      const nextIndex = (index + step + pointIds.length) % pointIds.length;
      store.setState({ selection: { pointIds, index: nextIndex } });
    },

    clearSelection: () => store.setState({ selection: undefined }),

    addPoint(position) {
      const point = pointEditor.buildPoint({ ...roundPosition(position), name: NEW_POINT_NAME });
      if (!changes.commit(createPointChangeSet('add', { before: [], after: [point] }))) return;
      adapters.vibrator.vibrateForConfirmation();
      selectPoints([point.id]);
    },

    movePoint(pointId, position) {
      const point = library.getPoint(pointId);
      if (!point || !pointEditor.move(point, roundPosition(position))) return false;
      // The point has left the others at its old position.
      if (store.getState().selectedPoint?.id === pointId) {
        store.setState({ selection: { pointIds: [pointId], index: 0 } });
      }
      return true;
    },

    deleteSelectedPoint() {
      const { selectedPoint } = store.getState();
      if (selectedPoint) pointEditor.delete([selectedPoint]);
    },
  };
}

/** Six decimals are 11 cm: finer than a pixel at the deepest zoom, and readable in a form. */
function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}
