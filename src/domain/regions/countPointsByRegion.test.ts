import * as fc from 'fast-check';
import { isInBounds } from '../geo/bounds';
import { completeJob } from '../jobs/job';
import { countPointsByRegion } from './countPointsByRegion';

/** Half degrees, so that points often lie exactly on an edge of a box or of a cell. */
function createHalfDegrees(maxDeg: number): fc.Arbitrary<number> {
  return fc.integer({ min: -2 * maxDeg, max: 2 * maxDeg }).map((halves) => halves / 2);
}

test('agrees with testing every point, also for boxes across the antimeridian', async () => {
  const lat = createHalfDegrees(90);
  const lon = createHalfDegrees(180);
  const points = fc.array(fc.record({ lat, lon }), { maxLength: 500, size: 'max' });
  const region = fc.tuple(lat, lat, lon, lon).map(([firstLat, secondLat, w, e]) => ({
    name: 'Region',
    s: Math.min(firstLat, secondLat),
    n: Math.max(firstLat, secondLat),
    w,
    e,
  }));

  await fc.assert(
    fc.property(points, region, (samplePoints, sampleRegion) => {
      const counts = completeJob(countPointsByRegion(samplePoints, [sampleRegion]));
      const expectedCount = samplePoints.filter((point) => isInBounds(point, sampleRegion)).length;
      expect(counts.get(sampleRegion)).toBe(expectedCount);
    }),
  );
});
