import * as fc from 'fast-check';
import { computeDistanceM } from '../geo/coordinates';
import { completeJob } from '../jobs/job';
import { truncatePoints } from './truncatePoints';

const ORIGIN = { lat: 52, lon: 4 };
// Whole degrees in a small range give many ties.
const positionArbitrary = fc.record({
  lat: fc.integer({ min: 48, max: 56 }),
  lon: fc.integer({ min: 0, max: 8 }),
});

test('keeps the same points as a stable sort by distance, in their original order', async () => {
  const property = fc.property(
    fc.array(positionArbitrary, { maxLength: 80, size: 'max' }),
    fc.nat(90),
    (positions, maxCount) => {
      const points = positions.map((position, index) => ({ ...position, index }));
      const expected = [...points]
        .sort((first, second) => computeDistanceM(ORIGIN, first) - computeDistanceM(ORIGIN, second))
        .slice(0, maxCount)
        .sort((first, second) => first.index - second.index);

      expect(completeJob(truncatePoints(points, maxCount, ORIGIN))).toEqual(expected);
    },
  );
  await fc.assert(property);
});

test('keeps the first points when there is no origin', () => {
  const points = [{ lat: 0, lon: 0 }, { lat: 1, lon: 1 }, ORIGIN];

  expect(completeJob(truncatePoints(points, 2, undefined))).toEqual(points.slice(0, 2));
});

test.each([
  ['sorted through the origin', (index: number) => ({ lat: 52, lon: index / 25_000 })],
  ['all coincident', () => ({ lat: 50, lon: 5 })],
])('takes a linear number of batches when the points are %s', (_, createPosition) => {
  const points = Array.from({ length: 200_000 }, (__, index) => createPosition(index));
  const batchCountPerPass = 100;

  const batchCount = Array.from(truncatePoints(points, 100_000, ORIGIN)).length;

  expect(batchCount).toBeLessThan(60 * batchCountPerPass);
});
