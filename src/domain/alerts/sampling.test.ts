import * as fc from 'fast-check';
import type { Fix } from '../model/fix';
import { computeLookaheadM, computeSamplingIntervalS } from './sampling';

function buildFix(speedMps: number | undefined): Fix {
  return { lat: 52, lon: 4, at: 0, speedMps, headingDeg: 0 };
}

test.each([
  ['5 s in town', 10, Infinity, false, 5],
  ['2 s when 50 m passes within 5 s', 11, Infinity, false, 2],
  ['15 s with battery saver', 36, Infinity, true, 15],
  ['5 s when the radius is under 15 s away', 36, 749, true, 5],
  ['2 s when the radius is under 5 s away', 36, 249, true, 2],
  ['1 s when the radius is under 2 s away', 36, 99, true, 1],
  ['based on 25 m/s for a slow vehicle', 3, 374, true, 5],
  ['5 s when standing inside a radius', 1, 0, false, 5],
  ['1 s while the speed is unknown', undefined, Infinity, true, 1],
])('the interval is %s', (_description, speedMps, distanceToRadiusM, isSaverOn, expectedS) => {
  expect(computeSamplingIntervalS(buildFix(speedMps), distanceToRadiusM, isSaverOn)).toBe(
    expectedS,
  );
});

test('an unknown heading needs 1 s only while moving', () => {
  const intervalsS = [20, 0].map((speedMps) =>
    computeSamplingIntervalS({ ...buildFix(speedMps), headingDeg: undefined }, Infinity, true),
  );
  expect(intervalsS).toEqual([1, 15]);
});

test('a point beyond the lookahead cannot shorten the interval', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 100 }), (speedMps) => {
      const distanceM = computeLookaheadM(speedMps);
      expect(computeSamplingIntervalS(buildFix(speedMps), distanceM, true)).toBe(15);
    }),
  );
});
