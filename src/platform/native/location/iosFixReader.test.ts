import { createSimulatedClock } from '../../../../dev/standIns/simulatedClock';
import { createIosLocationObject } from '../../../../test/helpers/iosLocationObject';
import { createIosFixReader } from './iosFixReader';

const NOW = 1_800_000_000_000;
let readFixes = createIosFixReader(createSimulatedClock(NOW));

beforeEach(() => {
  readFixes = createIosFixReader(createSimulatedClock(NOW));
});

/** Reads one batch and returns the ages of the resulting fixes. */
function readAgesMs(agesMs: number[], intervalS = 1): number[] {
  const locations = agesMs.map((ageMs) => createIosLocationObject(NOW - ageMs));
  return readFixes(locations, intervalS).map((fix) => NOW - fix.at);
}

test('converts a location', () => {
  expect(readFixes([createIosLocationObject(NOW)], 1)).toEqual([
    { lat: 52, lon: 4.4, speedMps: 25, headingDeg: 90, accuracyM: 5, at: NOW },
  ]);
});

test.each([-1, null])('turns a speed and a heading of %s into undefined', (value) => {
  const location = createIosLocationObject(NOW, { speed: value, heading: value });
  expect(readFixes([location], 1)).toEqual([{ lat: 52, lon: 4.4, accuracyM: 5, at: NOW }]);
});

test('keeps a speed and a heading of 0', () => {
  const location = createIosLocationObject(NOW, { speed: 0, heading: 0 });
  expect(readFixes([location], 1)).toMatchObject([{ speedMps: 0, headingDeg: 0 }]);
});

test('drops a location with a negative accuracy', () => {
  expect(readFixes([createIosLocationObject(NOW, { accuracy: -1 })], 1)).toEqual([]);
});

test('sorts a batch by time', () => {
  expect(readAgesMs([0, 2000, 1000])).toEqual([2000, 1000, 0]);
});

test('drops a cached location', () => {
  expect(readAgesMs([60_000, 0])).toEqual([0]);
});

test('drops locations that an earlier batch has overtaken', () => {
  readAgesMs([1000]);
  expect(readAgesMs([2000, 1000, 0])).toEqual([0]);
});

test('skips locations that come sooner than the interval', () => {
  expect(readAgesMs([5000, 4000, 3000, 2000, 1000, 0], 5)).toEqual([5000, 0]);
});

test('accepts a location that comes slightly early', () => {
  expect(readAgesMs([4980, 0], 5)).toEqual([4980, 0]);
});

test('continues after the clock was set back', () => {
  readAgesMs([-3_600_000]);
  expect(readAgesMs([0])).toEqual([0]);
});
