import { computeDestination } from '../geo/coordinates';
import type { Fix } from '../model/fix';
import { FixFilter } from './FixFilter';

/** A fix `eastM` along the equator. */
function buildFix(timeS: number, eastM: number, fields: Partial<Fix> = {}): Fix {
  return { ...computeDestination({ lat: 0, lon: 0 }, 90, eastM), at: timeS * 1000, ...fields };
}

function filterLastFix(...fixes: Fix[]): Fix | undefined {
  const filter = new FixFilter();
  return fixes.map((fix) => filter.filterFix(fix)).pop();
}

test('a first fix without speed or heading leaves both unknown', () => {
  expect(filterLastFix(buildFix(0, 0))).toMatchObject({
    speedMps: undefined,
    headingDeg: undefined,
  });
});

test('a missing speed is derived from the previous fix', () => {
  expect(filterLastFix(buildFix(0, 0), buildFix(2, 30))?.speedMps).toBeCloseTo(15);
});

test('no speed is derived across a long gap', () => {
  expect(filterLastFix(buildFix(0, 0), buildFix(600, 30))).toMatchObject({ speedMps: undefined });
});

test('a missing heading is derived once the fixes are 10 m apart', () => {
  const fixes = [buildFix(0, 0), buildFix(1, 4), buildFix(2, 8)];
  expect(filterLastFix(...fixes)).toMatchObject({ headingDeg: undefined });
  expect(filterLastFix(...fixes, buildFix(3, 12))?.headingDeg).toBeCloseTo(90);
});

test('a reported heading of 0 is due north', () => {
  const fix = buildFix(1, 20, { speedMps: 20, headingDeg: 0 });
  expect(filterLastFix(buildFix(0, 0), fix)?.headingDeg).toBe(0);
});

test('under 5 km/h the last heading is kept', () => {
  const movingFix = buildFix(0, 0, { speedMps: 10, headingDeg: 90 });
  const standingFix = buildFix(1, 1, { speedMps: 1.3, headingDeg: 250 });
  expect(filterLastFix(movingFix, standingFix)?.headingDeg).toBe(90);
});

test.each([
  ['is as old as the last', buildFix(10, 5)],
  ['is older than the last', buildFix(9, 5)],
  ['has an accuracy worse than 100 m', buildFix(11, 5, { accuracyM: 101 })],
  ['implies over 100 m/s', buildFix(11, 101)],
  ['has no valid position', buildFix(11, 5, { lat: NaN })],
])('a fix that %s is dropped', (_description, fix) => {
  expect(filterLastFix(buildFix(10, 0), fix)).toBeUndefined();
});

test('a jump that the next fix confirms is accepted, with the speed after the jump', () => {
  const fix = filterLastFix(buildFix(0, 0), buildFix(1, 5000), buildFix(2, 5020));
  expect(fix?.speedMps).toBeCloseTo(20);
});

test('a single outlier leaves no trace in the derived speed', () => {
  const fix = filterLastFix(buildFix(0, 0), buildFix(1, 5000), buildFix(2, 40));
  expect(fix?.speedMps).toBeCloseTo(20);
});
