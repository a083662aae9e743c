import type { LocationSource, LocationWatch } from '../../src/platform/LocationSource';
import { createSimulatedClock, type SimulatedClock } from '../standIns/simulatedClock';
import { createReplayedLocation, type ReplayedLocation } from './replayedLocation';

/** Each latitude equals the second of the drive. */
const DRIVE = [0, 1, 2, 3].map((lat) => ({ lat, lon: 0 }));

let clock: SimulatedClock;
let location: ReplayedLocation;
let watch: LocationWatch;
let latitudes: number[];
let emitRealFix: () => void;

beforeEach(() => {
  clock = createSimulatedClock();
  latitudes = [];
  const realLocation: LocationSource = {
    watch(_intervalS, onFix) {
      emitRealFix = () => onFix({ lat: 52, lon: 4, at: clock.now() });
      return { setIntervalS: jest.fn(), stop: jest.fn() };
    },
  };
  location = createReplayedLocation(realLocation, clock, DRIVE);
  watch = location.watch(1, (fix) => latitudes.push(fix.lat), jest.fn());
});

test('loops the drive without any real fix', () => {
  clock.advance(5000);
  expect(latitudes).toEqual([0, 1, 2, 3, 0, 1]);
});

test('continues on real fixes while timers are suspended', () => {
  clock.advance(0);
  clock.setTimersSuspended(true);
  clock.advance(2000);
  emitRealFix();
  expect(latitudes).toEqual([0, 2]);
});

test('keeps the requested interval', () => {
  watch.setIntervalS(2);
  clock.advance(3000);
  emitRealFix();
  expect(latitudes).toEqual([0, 2]);
});

test('restarts the drive', () => {
  clock.advance(1000);
  location.restartDrive();
  clock.advance(2000);
  expect(latitudes).toEqual([0, 1, 1, 2]);
});

test('delivers nothing after stop', () => {
  watch.stop();
  clock.advance(3000);
  expect(latitudes).toEqual([]);
});
