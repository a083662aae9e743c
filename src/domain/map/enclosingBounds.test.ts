import * as fc from 'fast-check';
import { isInBounds } from '../geo/bounds';
import { computeEnclosingBounds } from './enclosingBounds';

const positionArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('is undefined without positions', () => {
  expect(computeEnclosingBounds([])).toBeUndefined();
});

test('crosses the antimeridian when that box is narrower', () => {
  const positions = [
    { lat: -16, lon: -179.5 },
    { lat: -18, lon: 178 },
  ];
  expect(computeEnclosingBounds(positions)).toEqual({ s: -18, w: 178, n: -16, e: -179.5 });
});

test('contains every position', async () => {
  await fc.assert(
    fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
      const bounds = computeEnclosingBounds(positions);
      expect(positions.every((position) => bounds && isInBounds(position, bounds))).toBe(true);
    }),
  );
});
