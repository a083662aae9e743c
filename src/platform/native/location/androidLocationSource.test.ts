import { Location, type Position, type PositionWatchHandle } from 'expo-location/next';
import { createFakeLifecycle } from '../../../../dev/standIns/fakeLifecycle';
import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { flushPromises } from '../../../../test/helpers/startServices';
import type { Fix } from '../../../domain/model/fix';
import type { LocationWatch } from '../../LocationSource';
import { createAndroidLocationSource } from './androidLocationSource';

jest.mock('expo-location/next', () => ({
  Location: { watchPosition: jest.fn() },
  LocationProfile: { AUTOMOTIVE_NAVIGATION: 'automotiveNavigation' },
}));

const watchPosition = jest.mocked(Location.watchPosition);
const handle = { withInterval: jest.fn(), restart: jest.fn(), dispose: jest.fn() };
const onError = jest.fn();
const clock = createSimulatedClock();
let lifecycle = createFakeLifecycle();
let fixes: Fix[];

beforeEach(() => {
  jest.resetAllMocks();
  handle.withInterval.mockReturnValue(handle);
  handle.restart.mockReturnValue(true);
  watchPosition.mockReturnValue(handle as unknown as PositionWatchHandle);
  lifecycle = createFakeLifecycle();
  fixes = [];
});

function startWatch(intervalS = 1): LocationWatch {
  const source = createAndroidLocationSource(clock, lifecycle);
  return source.watch(intervalS, (fix) => fixes.push(fix), onError);
}

function emitPosition(fields: Partial<Position> = {}): void {
  watchPosition.mock.lastCall?.[0].onPosition({
    coordinates: { latitude: 52, longitude: 4.4 },
    timestamp: clock.now(),
    horizontalAccuracy: 5,
    speed: 25,
    heading: 90,
    altitude: null,
    mslAltitude: null,
    verticalAccuracy: null,
    headingAccuracy: null,
    speedAccuracy: null,
    mocked: false,
    ...fields,
  });
}

function refuseNextWatch(): void {
  watchPosition.mockImplementationOnce(() => {
    throw new Error('Foreground location permissions are not granted');
  });
}

describe('fixes', () => {
  test('converts a position', () => {
    startWatch();
    emitPosition();
    expect(fixes).toEqual([
      { lat: 52, lon: 4.4, speedMps: 25, headingDeg: 90, accuracyM: 5, at: clock.now() },
    ]);
  });

  test('turns null into undefined', () => {
    startWatch();
    emitPosition({ speed: null, heading: null, horizontalAccuracy: null });
    expect(fixes).toEqual([{ lat: 52, lon: 4.4, at: clock.now() }]);
  });

  test('keeps a speed and a heading of 0', () => {
    startWatch();
    emitPosition({ speed: 0, heading: 0 });
    expect(fixes).toMatchObject([{ speedMps: 0, headingDeg: 0 }]);
  });

  test('drops a cached position and delivers the fresh one after it', () => {
    startWatch();
    emitPosition({ timestamp: clock.now() - 60_000 });
    emitPosition();
    expect(fixes).toMatchObject([{ at: clock.now() }]);
  });

  test('drops a repeated position', () => {
    startWatch();
    emitPosition();
    emitPosition();
    expect(fixes).toHaveLength(1);
  });

  test.each([300_000, -300_000])('uses arrival times when the clock is %i ms off', (offsetMs) => {
    startWatch();
    emitPosition({ timestamp: clock.now() - offsetMs });
    clock.advance(1000);
    emitPosition({ timestamp: clock.now() - offsetMs });
    expect(fixes).toMatchObject([{ at: clock.now() }]);
  });
});

describe('interval', () => {
  test("applies an initial interval that differs from the profile's", () => {
    startWatch(5);
    expect(handle.withInterval.mock.calls).toEqual([[5]]);
  });

  test('restarts the watcher only when the interval changes', () => {
    const watch = startWatch();
    for (const intervalS of [1, 15, 15, 2]) watch.setIntervalS(intervalS);
    expect(handle.withInterval.mock.calls).toEqual([[15], [2]]);
    expect(handle.restart).toHaveBeenCalledTimes(2);
  });

  test('does not use the disposed watcher after stop', () => {
    const watch = startWatch();
    watch.stop();
    watch.setIntervalS(5);
    expect(handle.dispose).toHaveBeenCalledTimes(1);
    expect(handle.withInterval).not.toHaveBeenCalled();
  });
});

describe('errors', () => {
  test('reports a provider error and continues', async () => {
    startWatch();
    watchPosition.mock.lastCall?.[0].onError?.({ code: 'ERR_UNEXPECTED', message: 'Failed' });
    await flushPromises();
    emitPosition();
    expect(onError).toHaveBeenCalledTimes(1);
    expect(fixes).toHaveLength(1);
  });

  test('reports a refused restart', async () => {
    handle.restart.mockReturnValue(false);
    startWatch().setIntervalS(5);
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('reports a missing permission instead of throwing', async () => {
    refuseNextWatch();
    startWatch();
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('retries a refused watch at the next foreground', () => {
    refuseNextWatch();
    startWatch();
    lifecycle.setInForeground(true);
    emitPosition();
    expect(watchPosition).toHaveBeenCalledTimes(2);
    expect(fixes).toHaveLength(1);
  });
});

test('keeps one watcher across background and foreground', () => {
  startWatch();
  lifecycle.setInForeground(false);
  lifecycle.setInForeground(true);
  expect(watchPosition).toHaveBeenCalledTimes(1);
  expect(handle.dispose).not.toHaveBeenCalled();
});

test('does not start a stopped watch again', () => {
  startWatch().stop();
  lifecycle.setInForeground(true);
  expect(watchPosition).toHaveBeenCalledTimes(1);
});
