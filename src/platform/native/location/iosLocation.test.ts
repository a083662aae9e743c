import * as Location from 'expo-location';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';
import { createFakeLifecycle } from '../../../../dev/standIns/fakeLifecycle';
import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { flushPromises } from '../../../../test/helpers/startServices';
import { createIosLocationObject } from '../../../../test/helpers/iosLocationObject';
import type { BackgroundService } from '../../BackgroundService';
import type { LocationWatch } from '../../LocationSource';
import { createIosLocation } from './iosLocation';

jest.mock('expo-location', () => ({
  ...jest.requireActual<object>('expo-location'),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const TEXT = { title: 'Roadcue is on', body: '12 points' };
const library = jest.mocked(Location);
const clock = createSimulatedClock();
const onFix = jest.fn();
const onError = jest.fn();
let lifecycle = createFakeLifecycle();
let service: BackgroundService;
let watch: LocationWatch;
let isTaskRegistered: boolean;
let nativeCalls: string[];

beforeEach(async () => {
  jest.clearAllMocks();
  nativeCalls = [];
  // iOS has restored the task of an earlier process.
  isTaskRegistered = true;
  library.hasStartedLocationUpdatesAsync.mockImplementation(() =>
    Promise.resolve(isTaskRegistered),
  );
  library.startLocationUpdatesAsync.mockImplementation(() => setTaskRegistered(true));
  library.stopLocationUpdatesAsync.mockImplementation(() => setTaskRegistered(false));
  library.watchPositionAsync.mockImplementation(() => {
    nativeCalls.push('start watch');
    return Promise.resolve({ remove: () => nativeCalls.push('stop watch') });
  });

  lifecycle = createFakeLifecycle();
  const adapters = createIosLocation(clock, lifecycle);
  service = adapters.backgroundService;
  await flushPromises();
  watch = adapters.location.watch(1, onFix, onError);
  await flushPromises();
});

function setTaskRegistered(isRegistered: boolean): Promise<void> {
  isTaskRegistered = isRegistered;
  nativeCalls.push(isRegistered ? 'start task' : 'stop task');
  return Promise.resolve();
}

function emitForegroundLocation(): void {
  library.watchPositionAsync.mock.lastCall?.[1](createIosLocationObject(clock.now()));
}

async function runTask(body: Pick<TaskManagerTaskBody, 'data' | 'error'>): Promise<void> {
  const executeTask = jest.mocked(defineTask).mock.lastCall?.[1];
  await executeTask?.({ ...body, executionInfo: { eventId: '1', taskName: 'task' } });
}

function emitBackgroundLocations(...timestamps: number[]): Promise<void> {
  const locations = timestamps.map((timestamp) => createIosLocationObject(timestamp));
  return runTask({ data: { locations }, error: null });
}

describe('in the foreground', () => {
  test('stops the restored task and watches without one', () => {
    expect(nativeCalls).toEqual(['stop task', 'start watch']);
  });

  test('delivers a location', () => {
    emitForegroundLocation();
    expect(onFix.mock.calls).toMatchObject([[{ at: clock.now() }]]);
  });

  test('reports an error and watches again at the next foreground', async () => {
    nativeCalls = [];
    library.watchPositionAsync.mock.lastCall?.[2]?.('Cannot obtain current location');
    lifecycle.setInForeground(true);
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
    expect(nativeCalls).toEqual(['stop watch', 'start watch']);
  });

  test('keeps a working watch across background and foreground', async () => {
    lifecycle.setInForeground(false);
    lifecycle.setInForeground(true);
    await flushPromises();
    expect(library.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  test('ends the native watch on stop and delivers nothing meanwhile', async () => {
    nativeCalls = [];
    watch.stop();
    emitForegroundLocation();
    await flushPromises();
    expect(nativeCalls).toEqual(['stop watch']);
    expect(onFix).not.toHaveBeenCalled();
  });

  test('keeps the watch when the background start is refused', async () => {
    nativeCalls = [];
    library.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Services are disabled'));
    await expect(service.start(TEXT)).rejects.toThrow('Services are disabled');
    lifecycle.setInForeground(true);
    expect(await service.getStatus()).toBe('stopped');
    expect(nativeCalls).toEqual([]);
  });
});

describe('with the background service', () => {
  beforeEach(() => {
    nativeCalls = [];
    return service.start(TEXT);
  });

  test('is running', async () => {
    expect(await service.getStatus()).toBe('running');
  });

  test('shows the location indicator and never pauses', () => {
    expect(library.startLocationUpdatesAsync.mock.lastCall?.[1]).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    });
  });

  test('overlaps the two kinds of updates at each switch', async () => {
    await service.stop();
    expect(nativeCalls).toEqual(['start task', 'stop watch', 'start watch', 'stop task']);
  });

  test('delivers once a location that both kinds of updates report', async () => {
    emitForegroundLocation();
    await emitBackgroundLocations(clock.now());
    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('reports a task error and delivers the next batch', async () => {
    await runTask({ data: null, error: { code: 0, message: 'kCLErrorDomain error 0' } });
    await emitBackgroundLocations(clock.now() - 1000, clock.now());
    expect(onError).toHaveBeenCalledTimes(1);
    expect(onFix).toHaveBeenCalledTimes(2);
  });

  test('lowers the accuracy only while the interval is 15 s', async () => {
    for (const intervalS of [5, 15, 2]) {
      watch.setIntervalS(intervalS);
      await flushPromises();
    }
    const { BestForNavigation, High } = Location.Accuracy;
    const { calls } = library.startLocationUpdatesAsync.mock;
    expect(calls.map(([, options]) => options?.accuracy)).toEqual([
      BestForNavigation,
      High,
      BestForNavigation,
    ]);
  });

  test('stops the task even when the permission for the watch is gone', async () => {
    library.watchPositionAsync.mockRejectedValueOnce(new Error('Permission is denied'));
    await service.stop();
    expect(isTaskRegistered).toBe(false);
  });

  test('unregisters the task once, because a second call would reject', async () => {
    await Promise.all([service.stop(), service.stop()]);
    expect(nativeCalls.filter((call) => call === 'stop task')).toHaveLength(1);
  });
});
