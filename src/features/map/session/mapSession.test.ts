import { addPoints } from '../../../../dev/sampleData/addPoints';
import {
  flushPromises,
  startServices,
  type TestStandIns,
} from '../../../../test/helpers/startServices';
import { isInBounds } from '../../../domain/geo/bounds';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { getScreenY, getViewportBounds } from '../../../domain/map/viewport';
import type { Point } from '../../../domain/model/point';
import type { Services } from '../../../services/createServices';
import { createMapSession, type MapSession } from './mapSession';

const DELFT = { name: 'Delft', lat: 52.01, lon: 4.36 };
const LYON = { name: 'Lyon', lat: 45.76, lon: 4.84 };

let services: Services;
let standIns: TestStandIns;
let session: MapSession;
let deactivate: () => void;

beforeEach(async () => {
  ({ services, standIns } = await startServices());
});

function openMap(fieldsList: readonly Partial<Point>[] = []): string[] {
  const points = addPoints(services, fieldsList);
  session = createMapSession(services, { width: 390, height: 844 });
  deactivate = session.activate();
  return points.map(({ id }) => id);
}

function offerFix({ lat, lon }: Coordinates): void {
  standIns.clock.advance(1000);
  standIns.location.offerFix({ lat, lon, speedMps: 0, accuracyM: 5 });
}

function listMarkerNames(): string[] {
  return session.getState().markers.points.map(({ name }) => name);
}

function isVisible(position: Coordinates): boolean {
  return isInBounds(position, getViewportBounds(session.getState().viewport));
}

describe('the camera', () => {
  test('opens on all points without a fix', () => {
    openMap([DELFT, LYON]);
    expect([DELFT, LYON].map(isVisible)).toEqual([true, true]);
  });

  test('opens on the fix when there is one', () => {
    offerFix(DELFT);
    openMap([LYON]);
    expect(session.getState().cameraTarget).toEqual({ lat: 52.01, lon: 4.36, zoom: 14 });
  });

  test('fits the points once they have loaded', () => {
    addPoints(services, [LYON]);
    services.library.setStatus('loading');
    session = createMapSession(services, { width: 390, height: 844 });
    session.activate();
    services.library.setStatus('ready');
    expect(session.getState().cameraTarget.lat).toBeCloseTo(LYON.lat);
  });

  test('follows fixes at the zoom that the user chose', () => {
    openMap();
    offerFix(DELFT);
    session.camera.zoomBy(-2);
    offerFix({ lat: 52.0102, lon: 4.36 });
    expect(session.getState().cameraTarget).toEqual({ lat: 52.0102, lon: 4.36, zoom: 12 });
  });

  test('stops following after a gesture', () => {
    openMap();
    offerFix(DELFT);
    session.surfaceEvents.onGestureStart();
    offerFix({ lat: 52.0102, lon: 4.36 });
    expect(session.getState().cameraTarget.lat).toBe(DELFT.lat);
  });

  test('fits a selection across the antimeridian', () => {
    const ids = openMap([{ lat: -17, lon: 179.5 }, { lat: -17, lon: -179.7 }, DELFT]);
    session.showPoints(ids.slice(0, 2));
    expect(session.getState().cameraTarget.lon).toBeCloseTo(179.9);
    expect(listMarkerNames()).toHaveLength(2);
  });

  test('moves a selected point out from under the sheet', () => {
    const [, lyonId = ''] = openMap([DELFT, LYON]);
    session.surfaceEvents.onPointPress(lyonId);
    expect(getScreenY(session.getState().viewport, LYON.lat)).toBeLessThan(844 / 2);
  });
});

describe('the markers', () => {
  test('are restricted to the search result by "Show filtered"', async () => {
    openMap([DELFT, LYON]);
    services.search.setQuery('lat > 50');
    await flushPromises();
    session.setFiltered(true);
    expect(listMarkerNames()).toEqual(['Delft']);
  });

  test('follow an edit while they are filtered', async () => {
    const [, lyonId = ''] = openMap([DELFT, LYON]);
    services.search.setQuery('lat > 50');
    session.setFiltered(true);
    session.surfaceEvents.onPointDrop(lyonId, { lat: 51, lon: 4.5 });
    await flushPromises();
    expect(listMarkerNames()).toEqual(['Delft', 'Lyon']);
  });

  test('keep their identity through a fix that pans the map a little', () => {
    openMap([DELFT]);
    offerFix(DELFT);
    const { markers } = session.getState();
    offerFix({ lat: 52.0102, lon: 4.36 });
    expect(session.getState().markers).toBe(markers);
  });
});

test('does no work while it is inactive', () => {
  openMap([DELFT]);
  deactivate();
  const state = session.getState();
  offerFix(LYON);
  addPoints(services, [LYON]);
  expect(session.getState()).toBe(state);
});

describe('a press on a cluster', () => {
  test('zooms in on its points', () => {
    openMap([DELFT, { ...DELFT, lat: 52.02 }, LYON]);
    session.surfaceEvents.onClusterPress(services.library.getPoints().slice(0, 2));
    expect(session.getState().cameraTarget.zoom).toBe(15);
  });

  test('reaches each point when they share one position', () => {
    openMap(['A', 'B', 'C'].map((name) => ({ ...DELFT, name })));
    session.surfaceEvents.onClusterPress(services.library.getPoints());
    const names = Array.from({ length: 4 }, () => {
      const name = session.getState().selectedPoint?.name;
      session.editor.selectNeighbour(1);
      return name;
    });
    expect(names).toEqual(['A', 'B', 'C', 'A']);
  });
});

describe('editing', () => {
  test('adds and selects a point on a long press', () => {
    openMap();
    session.surfaceEvents.onLongPress({ lat: 52.123456789, lon: 4.5 });
    expect(session.getState().selectedPoint).toMatchObject({
      lat: 52.123457,
      lon: 4.5,
      source: 'manual',
    });
  });

  test('says why a point is refused at the tier limit', () => {
    openMap(Array.from({ length: 500 }, () => DELFT));
    session.surfaceEvents.onLongPress(LYON);
    expect(services.snackbar.getState().message?.text).toBe('The free version holds 500 points.');
  });

  test('closes the sheet when an undo removes its point', () => {
    openMap();
    session.surfaceEvents.onLongPress(LYON);
    services.changes.undo();
    expect(session.getState().selection).toBeUndefined();
  });

  test('deletes one of several points at a position on a double tap of Delete', () => {
    openMap([DELFT, DELFT]);
    session.surfaceEvents.onClusterPress(services.library.getPoints());
    session.editor.deleteSelectedPoint();
    session.editor.deleteSelectedPoint();
    expect(services.library.getState().pointCount).toBe(1);
  });

  test('refuses to move a point that no longer exists', () => {
    const [pointId = ''] = openMap([DELFT]);
    services.pointEditor.delete(services.library.getPoints());
    expect(session.surfaceEvents.onPointDrop(pointId, LYON)).toBe(false);
  });
});
