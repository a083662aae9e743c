import * as fc from 'fast-check';
import { createTestPoint } from '../../../test/helpers/createTestPoint';
import * as coordinates from '../geo/coordinates';
import { computeDestination, computeDistanceM, type Coordinates } from '../geo/coordinates';
import { completeJob } from '../jobs/job';
import type { Point } from '../model/point';
import { countDuplicates, DISTANCE_EPSILON_M, findDuplicates } from './findDuplicates';

const DELFT = { lat: 52.01, lon: 4.36 };

/** Each group as sequence numbers, the kept point first. */
function findGroups(positions: readonly Coordinates[], toleranceM: number): number[][] {
  const groups = completeJob(findDuplicates(positions.map(createTestPoint), toleranceM));
  return groups.map(({ kept, duplicates }) => [kept, ...duplicates].map((point) => point.sequence));
}

function findGroupsByBruteForce(positions: readonly Coordinates[], toleranceM: number): number[][] {
  const keptPoints: Point[] = [];
  const groups = new Map<Point, number[]>();
  for (const point of positions.map(createTestPoint)) {
    const [nearest] = keptPoints
      .filter((kept) => computeDistanceM(point, kept) <= toleranceM + DISTANCE_EPSILON_M)
      .sort((first, second) => computeDistanceM(point, first) - computeDistanceM(point, second));
    if (!nearest) keptPoints.push(point);
    else groups.set(nearest, [...(groups.get(nearest) ?? [nearest.sequence]), point.sequence]);
  }
  return Array.from(groups.values());
}

function buildPositionsNorthOfDelft(distancesM: readonly number[]): Coordinates[] {
  return distancesM.map((distanceM) => computeDestination(DELFT, 0, distanceM));
}

test.each([
  ['a city', DELFT],
  ['latitude and longitude 0', { lat: 0, lon: 0 }],
  ['the antimeridian', { lat: -16.8, lon: 180 }],
  ['the north pole', { lat: 89.9999, lon: 30 }],
  ['the south pole', { lat: -89.9999, lon: -179.9 }],
])('agrees with brute force around %s', async (_name, center) => {
  const position = fc
    .tuple(fc.integer({ min: 0, max: 35 }), fc.integer({ min: 0, max: 100 }))
    .map(([bearingStep, distanceStep]) =>
      computeDestination(center, bearingStep * 10, distanceStep * 2.5),
    );
  const positions = fc.array(position, { maxLength: 150, size: 'max' });

  await fc.assert(
    fc.property(positions, fc.integer({ min: 0, max: 100 }), (sample, toleranceM) => {
      expect(findGroups(sample, toleranceM)).toEqual(findGroupsByBruteForce(sample, toleranceM));
    }),
  );
});

test('groups do not chain: 20 points 8 m apart keep 10 at a 10 m tolerance', () => {
  const positions = buildPositionsNorthOfDelft(Array.from({ length: 20 }, (_, index) => index * 8));

  expect(findGroups(positions, 10).map((group) => group.length)).toEqual(Array(10).fill(2));
});

test('the tolerance is inclusive', () => {
  expect(findGroups(buildPositionsNorthOfDelft([0, 10, -10.001]), 10)).toEqual([[0, 1]]);
});

test('a point within reach of two kept points joins the nearer one', () => {
  expect(findGroups(buildPositionsNorthOfDelft([0, 15, 9]), 10)).toEqual([[1, 2]]);
});

test('tolerance 0 matches only equal positions', () => {
  expect(findGroups(buildPositionsNorthOfDelft([0, 0.001, 0]), 0)).toEqual([[0, 2]]);
});

test.each([
  ['longitudes 180 and -180', { lat: 10, lon: 180 }, { lat: 10, lon: -180 }],
  ['two longitudes of a pole', { lat: 90, lon: 0 }, { lat: 90, lon: 123 }],
])('tolerance 0 treats %s as one position', (_name, first, second) => {
  expect(findGroups([first, second], 0)).toEqual([[0, 1]]);
});

test('an empty list has no groups', () => {
  expect(findGroups([], 10)).toEqual([]);
});

test('coincident points cost a constant number of distance computations each', () => {
  const points = Array.from({ length: 5000 }, (_, index) => createTestPoint(DELFT, index));
  const distanceSpy = jest.spyOn(coordinates, 'computeDistanceM');

  const duplicateCount = countDuplicates(completeJob(findDuplicates(points, 10)));
  const callCount = distanceSpy.mock.calls.length;
  distanceSpy.mockRestore();

  expect(duplicateCount).toBe(4999);
  expect(callCount).toBeGreaterThan(0);
  expect(callCount).toBeLessThan(2 * points.length);
});
