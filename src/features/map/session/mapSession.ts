import { createStore } from 'zustand/vanilla';
import { NO_MARKERS, sortBySequence } from '../../../domain/map/markers';
import { ZOOM_RANGE, type Size } from '../../../domain/map/viewport';
import type { Point } from '../../../domain/model/point';
import type { MapSurfaceEvents } from '../../../platform/MapSurface';
import type { Services } from '../../../services/createServices';
import type { ReadonlyStore } from '../../../store/ReadonlyStore';
import { createCameraControls, type CameraControls } from './cameraControls';
import { createMapEditor, type MapEditor } from './mapEditor';
import type { MapState } from './mapState';
import { createMarkerSource } from './markerSource';

const WORLD_CAMERA = { lat: 30, lon: 10, zoom: ZOOM_RANGE.min };

/** The Map screen's state and actions. Both surfaces draw it and report to it. */
export interface MapSession extends ReadonlyStore<MapState> {
  readonly camera: CameraControls;
  readonly editor: MapEditor;
  readonly surfaceEvents: MapSurfaceEvents;
  /** Tracks the library, the search result and the fix until the returned function is called. */
  activate(): () => void;
  setSize(size: Size): void;
  setFiltered(isFiltered: boolean): void;
  /** Fits the filtered points while the map is filtered, and otherwise all points. */
  fitShownPoints(): void;
  /** Fits these points with the filter off, and selects the point if there is only one. */
  showPoints(pointIds: readonly string[]): void;
}

export function createMapSession(services: Services, size: Size): MapSession {
  const { drive, driving, library, search } = services;
  const store = createStore<MapState>(() => ({
    viewport: { ...WORLD_CAMERA, width: size.width, height: size.height },
    cameraTarget: WORLD_CAMERA,
    isFollowing: true,
    isFiltered: false,
    markers: NO_MARKERS,
  }));
  const camera = createCameraControls(store, drive);
  const editor = createMapEditor(store, camera, services);
  const getMarkers = createMarkerSource(library);

  function getFilteredPoints(): readonly Point[] | undefined {
    return store.getState().isFiltered ? search.getState().result?.points : undefined;
  }

  function refreshMarkers(): void {
    const { viewport, selection } = store.getState();
    const selectedId = selection?.pointIds[selection.index];
    const selectedPoint = selectedId === undefined ? undefined : library.getPoint(selectedId);
    const filteredPoints = getFilteredPoints();
    store.setState({
      selection: selectedPoint && selection,
      selectedPoint,
      markers: getMarkers({ viewport, filteredPoints, excludedPointId: selectedId }),
    });
  }

  /** Until a fix or the user has moved the camera, the map shows the whole library. */
  function refreshLibrary(): void {
    const { cameraTarget, isFollowing } = store.getState();
    const hasInitialCamera = cameraTarget === WORLD_CAMERA && isFollowing;
    if (hasInitialCamera && library.getState().status === 'ready') {
      camera.fitPositions(library.getPoints());
    }
    refreshMarkers();
  }

  function fitPoints(points: readonly Point[]): void {
    editor.clearSelection();
    camera.stopFollowing();
    camera.fitPositions(points);
  }

  store.subscribe((state, previous) => {
    const inputs = ['viewport', 'selection', 'isFiltered'] as const;
    if (inputs.some((input) => state[input] !== previous[input])) refreshMarkers();
  });
  camera.followFix();
  refreshLibrary();

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    camera,
    editor,

    surfaceEvents: {
      onGestureStart: camera.stopFollowing,
      onCameraChange: ({ lat, lon, zoom }) =>
        store.setState(({ viewport }) => ({ viewport: { ...viewport, lat, lon, zoom } })),
      onPress: editor.clearSelection,
      onLongPress: editor.addPoint,
      onPointPress(pointId) {
        if (store.getState().selectedPoint?.id !== pointId) editor.selectPoints([pointId]);
      },
      onClusterPress(points) {
        if (camera.expandCluster(points)) editor.clearSelection();
        else editor.selectPoints(sortBySequence(points).map(({ id }) => id));
      },
      onPointDrop: editor.movePoint,
    },

    activate() {
      const cleanups = [
        driving.requestFastSampling(),
        search.retainResult(),
        search.subscribe(refreshMarkers),
        library.subscribe(refreshLibrary),
        drive.subscribe((state, previous) => {
          if (state.fix !== previous.fix) camera.followFix();
        }),
      ];
      camera.followFix();
      refreshLibrary();
      return () => cleanups.forEach((cleanup) => cleanup());
    },

    setSize({ width, height }) {
      // A hidden screen may be laid out with no size.
      if (width === 0 || height === 0) return;
      store.setState(({ viewport }) => ({ viewport: { ...viewport, width, height } }));
    },

    setFiltered: (isFiltered) => store.setState({ isFiltered }),

    fitShownPoints: () => fitPoints(getFilteredPoints() ?? library.getPoints()),

    showPoints(pointIds) {
      store.setState({ isFiltered: false });
      const points = pointIds.map(library.getPoint).filter((point) => point !== undefined);
      fitPoints(points);
      if (points.length === 1) editor.selectPoints(points.map(({ id }) => id));
    },
  };
}
