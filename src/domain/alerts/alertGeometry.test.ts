import { CONE_DEG_BY_STRENGTH, STRENGTHS, UNCATEGORISED } from '../model/category';
import {
  computeEffectiveRadiusM,
  computeLargestRadiusM,
  isInCone,
  matchesTravelDirection,
} from './alertGeometry';

test.each([
  ['the radius when the warning time is off', 0, 36, 400],
  ['the radius at a low speed', 20, 10, 400],
  ['the radius at an unknown speed', 20, undefined, 400],
  ['the distance driven in the warning time', 20, 36, 720],
  ['at most 5,000 m', 40, 200, 5000],
])('the effective radius is %s', (_description, warningTimeS, speedMps, expectedM) => {
  expect(computeEffectiveRadiusM({ radiusM: 400, warningTimeS }, speedMps)).toBe(expectedM);
});

test('the largest radius ignores disabled categories', () => {
  const categories = [UNCATEGORISED, { ...UNCATEGORISED, radiusM: 3000, enabled: false }];
  expect(computeLargestRadiusM(categories, 0)).toBe(500);
});

test.each(STRENGTHS)('the cone of strength %d includes its edges, across north', (strength) => {
  const coneDeg = CONE_DEG_BY_STRENGTH[strength];
  const bearingsDeg = [coneDeg, 360 - coneDeg, coneDeg + 0.1, 359.9 - coneDeg];
  const results = bearingsDeg.map((bearing) => isInCone({ mode: 'smart', strength }, 0, bearing));
  expect(results).toEqual([true, true, false, false]);
});

test('without a heading only distance mode has a bearing in its cone', () => {
  expect(isInCone({ mode: 'smart', strength: 1 }, undefined, 0)).toBe(false);
  expect(isInCone({ mode: 'distance', strength: 1 }, undefined, 0)).toBe(true);
});

test.each([
  [{}, 180, true],
  [{ directionDeg: 350 }, 40, true],
  [{ directionDeg: 350 }, 41, false],
  [{ directionDeg: 350 }, 170, false],
  [{ directionDeg: 350 }, undefined, true],
  [{ directionDeg: 350, isBidirectional: true }, 120, true],
  [{ directionDeg: 350, isBidirectional: true }, 119, false],
])('the direction %j and heading %s match: %s', (point, headingDeg, expected) => {
  expect(matchesTravelDirection(point, headingDeg)).toBe(expected);
});
