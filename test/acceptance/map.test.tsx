import { act, fireEvent, screen } from '@testing-library/react-native';
import { addPoints } from '../../dev/sampleData/addPoints';
import { generateCameras } from '../../dev/sampleData/generateCameras';
import type { Viewport } from '../../src/domain/map/viewport';
import type { Point } from '../../src/domain/model/point';
import { READY_TIMEOUT_MS } from '../../src/features/map/hooks/useNativeSurface';
import type { NativeMapSurface } from '../../src/platform/MapSurface';
import { GoogleSurface } from '../../src/platform/native/map/GoogleSurface';
import { convertToRegion } from '../../src/platform/native/map/regions';
import { clearMapLog, mapLog } from '../helpers/reactNativeMapsMock';
import { openTab, pressControl, renderApp } from '../helpers/renderApp';
import { createTestStandIns, flushPromises, type TestContext } from '../helpers/startServices';
import { TILE_BYTES } from '../helpers/tileServer';

jest.mock('react-native-maps', () => jest.requireActual<object>('../helpers/reactNativeMapsMock'));

const DELFT = { name: 'A13 Delft', lat: 52.02578, lon: 4.36073, speedLimitKmh: 100 };
const LYON = { name: 'A7 Lyon', lat: 45.76, lon: 4.84 };
const PARIS = { lat: 48.86, lon: 2.35 };
const SCREEN_SIZE = { width: 390, height: 844 };

function renderAppWithMap(
  points: readonly Partial<Point>[],
  loadNativeSurface = (): Promise<NativeMapSurface> => Promise.resolve(GoogleSurface),
): Promise<TestContext> {
  const standIns = createTestStandIns();
  standIns.map.tileSource.drawTile = () => TILE_BYTES;
  return renderApp({
    standIns,
    tier: 'full',
    adapters: { map: { ...standIns.map, loadNativeSurface } },
    prepare: ({ services }) => addPoints(services, points),
  });
}

async function openGoogleMap(): Promise<void> {
  await openTab('Map');
  const map = await screen.findByTestId('google-map');
  await fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: SCREEN_SIZE },
  });
  await fireEvent(map, 'mapReady');
  await act(flushPromises);
}

async function startOnGoogleMap(points: readonly Partial<Point>[]): Promise<TestContext> {
  const context = await renderAppWithMap(points);
  await openGoogleMap();
  return context;
}

async function moveMap(camera: Omit<Viewport, 'width' | 'height'>): Promise<void> {
  const region = convertToRegion({ ...camera, ...SCREEN_SIZE });
  await fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', region, {});
  await act(flushPromises);
}

function createCoordinateEvent(latitude: number, longitude: number): object {
  return { nativeEvent: { coordinate: { latitude, longitude } } };
}

async function advanceClock({ standIns }: TestContext, durationMs: number): Promise<void> {
  await act(async () => {
    standIns.clock.advance(durationMs);
    await flushPromises();
  });
}

async function offerFix({ standIns }: TestContext, lat: number, lon: number): Promise<void> {
  await act(async () => {
    standIns.location.offerFix({ lat, lon, speedMps: 2, headingDeg: 90, accuracyM: 5 });
    await flushPromises();
  });
}

test('acceptance check 10: Undo returns a dragged marker to its original coordinates', async () => {
  const { services } = await startOnGoogleMap([DELFT]);
  expect(screen.getByLabelText(DELFT.name)).toHaveProp('draggable', true);
  await fireEvent(
    screen.getByLabelText(DELFT.name),
    'dragEnd',
    createCoordinateEvent(52.027, 4.362),
  );
  expect(services.library.getPoints()).toMatchObject([{ lat: 52.027, lon: 4.362 }]);
  expect(screen.getByLabelText(DELFT.name)).toHaveProp('coordinate', {
    latitude: 52.027,
    longitude: 4.362,
  });

  await pressControl('Undo move');

  expect(services.library.getPoints()).toMatchObject([DELFT]);
  expect(screen.getByLabelText(DELFT.name)).toHaveProp('coordinate', {
    latitude: DELFT.lat,
    longitude: DELFT.lon,
  });
});

describe('the Google surface', () => {
  test('draws tiles from local files and no map of its own', async () => {
    await startOnGoogleMap([DELFT]);
    expect(screen.getByTestId('google-map').props).toMatchObject({
      provider: 'google',
      mapType: 'none',
    });
    expect(screen.getByTestId('google-tiles').props.urlTemplate).toMatch(
      /^file:.*\/\{z}\/\{x}\/\{y}$/,
    );
  });

  test('remounts its tile layer once new tiles are on disk', async () => {
    const context = await startOnGoogleMap([DELFT]);
    await advanceClock(context, 150);
    await advanceClock(context, 1000);
    expect(screen.getByTestId('google-tiles')).toHaveProp('zIndex', 1);
  });

  test('adds a point on a long press and opens its sheet', async () => {
    const { services } = await startOnGoogleMap([]);
    await fireEvent(screen.getByTestId('google-map'), 'longPress', createCoordinateEvent(30, 10));
    expect(services.library.getPoints()).toMatchObject([{ lat: 30, lon: 10 }]);
    expect(screen.getByRole('heading', { name: 'New point' })).toBeOnTheScreen();
  });

  test('shows the category, distance, limit and radius of a pressed point', async () => {
    const context = await startOnGoogleMap([DELFT]);
    await offerFix(context, DELFT.lat - 0.004, DELFT.lon);
    await fireEvent.press(screen.getByLabelText(DELFT.name));
    expect(screen.getByText('440 m away · Uncategorised')).toBeOnTheScreen();
    expect(screen.getByLabelText('Speed limit 100 km/h')).toBeOnTheScreen();
    expect(screen.getByTestId('alert-radius')).toHaveProp('radius', 500);
  });

  test('deletes the second of two points at one position', async () => {
    const { services } = await startOnGoogleMap([DELFT, { ...DELFT, name: 'Twin' }]);
    await fireEvent.press(screen.getByTestId('cluster-marker'));
    await pressControl('Next point here');
    await pressControl('Delete');
    expect(services.library.getPoints()).toMatchObject([DELFT]);
  });

  test('remounts a marker whose move is refused', async () => {
    const { services } = await startOnGoogleMap([DELFT]);
    jest.spyOn(services.library, 'apply').mockReturnValue('conflict');
    clearMapLog();
    await fireEvent(screen.getByLabelText(DELFT.name), 'dragEnd', createCoordinateEvent(52, 4));
    expect(mapLog.mountedMarkers).toEqual([DELFT.name]);
  });

  test('follows the position and shows its heading', async () => {
    const context = await startOnGoogleMap([]);
    await offerFix(context, 52, 4);
    expect(mapLog.cameraMoves.pop()).toEqual({ center: { latitude: 52, longitude: 4 }, zoom: 14 });
    expect(screen.getByTestId('position-marker')).toHaveProp('rotation', 90);
  });

  test('gives way to the Skia surface when it never becomes ready', async () => {
    const context = await renderAppWithMap([DELFT]);
    await openTab('Map');
    await screen.findByTestId('google-map');
    await advanceClock(context, READY_TIMEOUT_MS);
    expect(screen.queryByTestId('google-map')).toBeNull();
    expect(screen.getByRole('button', { name: `${DELFT.name}, Uncategorised` })).toBeOnTheScreen();
  });

  test('gives way to the Skia surface when its module fails to load', async () => {
    await renderAppWithMap([], () => Promise.reject(new Error('Native module is missing')));
    await openTab('Map');
    expect(await screen.findByTestId('skia-map')).toBeOnTheScreen();
  });
});

describe('with 100,000 points', () => {
  const cameras = generateCameras(99_999);

  test('mounts at most 300 markers at any zoom', async () => {
    await startOnGoogleMap(cameras);
    for (const zoom of [2, 5, 8, 11, 13, 15, 17]) {
      await moveMap({ lat: PARIS.lat + 0.009, lon: PARIS.lon, zoom });
      const markerCount = screen.getAllByTestId(/^(point|cluster)-marker$/).length;
      expect(markerCount).toBeLessThanOrEqual(300);
    }
  });

  test('renders only the position marker for a fix', async () => {
    const context = await startOnGoogleMap(cameras);
    await offerFix(context, PARIS.lat, PARIS.lon);
    await advanceClock(context, 1000);
    clearMapLog();
    await offerFix(context, PARIS.lat, PARIS.lon + 0.00003);
    expect(mapLog.renderedMarkers).toEqual(['My position']);
  });

  test('renders only the edited marker for a single edit', async () => {
    const { services } = await startOnGoogleMap([...cameras, { ...PARIS, name: 'Louvre' }]);
    await moveMap({ ...PARIS, zoom: 14 });
    const lastPoint = services.library.getPoints().slice(-1);
    clearMapLog();
    await act(() =>
      lastPoint.map((point) => services.pointEditor.update(point, { note: 'Moved' })),
    );
    expect(mapLog.renderedMarkers).toEqual(['Louvre']);
  });
});

describe('the screen', () => {
  test('shows and fits the result of the list', async () => {
    const { services } = await renderAppWithMap([DELFT, LYON]);
    await openTab('List');
    await act(async () => {
      services.search.setQuery('lat < 50');
      await flushPromises();
    });
    await pressControl(/on map/);
    await openGoogleMap();
    expect(screen.getByRole('switch', { name: 'Show filtered' })).toBeChecked();
    expect(screen.getByTestId('point-marker')).toHaveProp('accessibilityLabel', LYON.name);
    expect(mapLog.cameraMoves.pop()?.center?.latitude).toBeCloseTo(LYON.lat);
  });

  test('shows markers and the banner offline without cached tiles', async () => {
    const { standIns } = await renderAppWithMap([DELFT]);
    await act(() => standIns.network.setOnline(false));
    await openGoogleMap();
    expect(screen.getByText('Offline. No saved map for this area.')).toBeOnTheScreen();
    expect(screen.getByLabelText(DELFT.name)).toBeOnTheScreen();
  });

  test('works with location denied, and offers Settings when asked to follow', async () => {
    const { standIns } = await renderAppWithMap([DELFT]);
    await act(async () => {
      standIns.permissions.setStatus({ location: 'denied' });
      await flushPromises();
    });
    await openGoogleMap();
    expect(screen.getByLabelText(DELFT.name)).toBeOnTheScreen();
    await pressControl('Follow my position');
    await pressControl('Open Settings');
    expect(standIns.permissions.openedSettingsPages).toEqual(['app']);
  });

  test('requests no tile before it opens or while it is hidden', async () => {
    const context = await renderAppWithMap([DELFT]);
    const { requestedTiles } = context.standIns.map.tileSource;
    expect(requestedTiles).toEqual([]);
    await openGoogleMap();
    await openTab('Home');
    requestedTiles.length = 0;
    await offerFix(context, LYON.lat, LYON.lon);
    expect(requestedTiles).toEqual([]);
  });
});
