import * as fc from 'fast-check';
import { computeDestination, computeDistanceM } from './coordinates';
import { findNearest } from './findNearest';
import { SpatialGrid } from './SpatialGrid';

const CENTER = { lat: 52, lon: 4 };

test('agrees with sorting every eligible item by distance', async () => {
  const item = fc
    .tuple(fc.nat(359), fc.nat(12_000), fc.boolean())
    .map(([bearingDeg, distanceM, enabled]) => ({
      ...computeDestination(CENTER, bearingDeg, distanceM),
      enabled,
    }));
  const limits = fc.record({
    maxDistanceM: fc.nat(10_000),
    maxCount: fc.integer({ min: 1, max: 30 }),
  });

  await fc.assert(
    fc.property(fc.array(item, { minLength: 50, maxLength: 200 }), limits, (items, query) => {
      const grid = new SpatialGrid<(typeof items)[number]>();
      grid.add(items);
      const expectedDistancesM = items
        .filter(({ enabled }) => enabled)
        .map((position) => computeDistanceM(CENTER, position))
        .filter((distanceM) => distanceM <= query.maxDistanceM)
        .sort((first, second) => first - second)
        .slice(0, query.maxCount);

      const found = findNearest(grid, CENTER, { ...query, isEligible: ({ enabled }) => enabled });

      expect(found.map(({ distanceM }) => distanceM)).toEqual(expectedDistancesM);
    }),
  );
});
