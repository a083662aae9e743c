import * as fc from 'fast-check';
import { isInBounds } from './bounds';
import { computeDestination, computeDistanceM, type Coordinates } from './coordinates';
import { SpatialGrid } from './SpatialGrid';

const createRange = (min: number, max: number): fc.Arbitrary<number> =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const latitudes = fc.oneof(createRange(-90, 90), createRange(89, 90));
const longitudes = fc.oneof(createRange(-180, 180), fc.constantFrom(-180, -179.99, 179.99, 180));
const positions = fc.record({ lat: latitudes, lon: longitudes });
const offsets = fc.array(fc.tuple(createRange(0, 360), createRange(0, 12_000)), {
  minLength: 50,
  maxLength: 200,
});

function createGrid(items: readonly Coordinates[]): SpatialGrid<Coordinates> {
  const grid = new SpatialGrid<Coordinates>();
  grid.add(items);
  return grid;
}

test('a radius search agrees with brute force, near the poles and the antimeridian too', async () => {
  await fc.assert(
    fc.property(positions, offsets, createRange(50, 8000), (center, itemOffsets, radiusM) => {
      const items = itemOffsets.map(([bearingDeg, distanceM]) =>
        computeDestination(center, bearingDeg, distanceM),
      );
      const expected = items.filter((item) => computeDistanceM(center, item) <= radiusM);

      const found = createGrid(items).findWithinRadius(center, radiusM);

      expect(found.sort((a, b) => items.indexOf(a) - items.indexOf(b))).toEqual(expected);
    }),
  );
});

test('a box search agrees with brute force, across the antimeridian too', async () => {
  await fc.assert(
    fc.property(
      fc.array(positions, { minLength: 50 }),
      positions,
      positions,
      (items, first, second) => {
        const bounds = {
          s: Math.min(first.lat, second.lat),
          n: Math.max(first.lat, second.lat),
          w: first.lon,
          e: second.lon,
        };

        const found = createGrid(items).findInBounds(bounds);

        const expected = items.filter((item) => isInBounds(item, bounds));
        expect(found.sort((a, b) => items.indexOf(a) - items.indexOf(b))).toEqual(expected);
      },
    ),
  );
});

test('removing an item keeps another item at the same position', () => {
  const removed = { lat: 52, lon: 4, name: 'removed' };
  const kept = { lat: 52, lon: 4, name: 'kept' };
  const grid = createGrid([removed, kept]);

  grid.remove([removed]);

  expect(grid.findWithinRadius(kept, 10)).toEqual([kept]);
});
