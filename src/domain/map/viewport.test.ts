import * as fc from 'fast-check';
import { isInBounds } from '../geo/bounds';
import { computeEnclosingBounds } from './enclosingBounds';
import { listVisibleTiles, locateInAncestor } from './tiles';
import {
  fitCamera,
  getViewportBounds,
  projectLatitude,
  projectLongitude,
  unprojectPosition,
} from './viewport';

const PHONE = { width: 390, height: 844 };
const positionArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('projection', () => {
  it('puts London in its known tile', () => {
    const tiles = listVisibleTiles(
      { lat: 51.5074, lon: -0.1278, zoom: 10, width: 1, height: 1 },
      10,
    );
    expect(tiles).toEqual([{ z: 10, x: 511, y: 340 }]);
  });

  it('unprojects a projected position to itself', async () => {
    await fc.assert(
      fc.property(positionArbitrary, ({ lat, lon }) => {
        const position = unprojectPosition(projectLongitude(lon), projectLatitude(lat));
        expect(position.lat).toBeCloseTo(lat, 8);
        expect(position.lon).toBeCloseTo(lon, 8);
      }),
    );
  });

  it('projects the poles onto the edges of the world', () => {
    expect(projectLatitude(90)).toBeCloseTo(0, 10);
    expect(projectLatitude(-90)).toBeCloseTo(1, 10);
  });
});

describe('fitCamera', () => {
  it('recovers a viewport from its bounds across the antimeridian', () => {
    const camera = fitCamera(getViewportBounds({ lat: -17, lon: 179.9, zoom: 7, ...PHONE }), PHONE);
    expect(camera.lat).toBeCloseTo(-17, 6);
    expect(camera.lon).toBeCloseTo(179.9, 6);
    expect(camera.zoom).toBeCloseTo(7, 6);
  });
});

describe('computeEnclosingBounds', () => {
  it('is undefined without positions', () => {
    expect(computeEnclosingBounds([])).toBeUndefined();
  });

  it('crosses the antimeridian when that box is narrower', () => {
    const positions = [
      { lat: -16, lon: -179.5 },
      { lat: -18, lon: 178 },
    ];
    expect(computeEnclosingBounds(positions)).toEqual({ s: -18, w: 178, n: -16, e: -179.5 });
  });

  it('contains every position', async () => {
    await fc.assert(
      fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
        const bounds = computeEnclosingBounds(positions);
        expect(positions.every((position) => bounds && isInBounds(position, bounds))).toBe(true);
      }),
    );
  });
});

describe('tiles', () => {
  it('lists only the tiles that overlap the viewport', () => {
    const tiles = listVisibleTiles({ lat: 0, lon: 0, zoom: 3, width: 512, height: 512 }, 3);
    expect(tiles.map(({ x, y }) => `${x},${y}`)).toEqual(['3,3', '4,3', '3,4', '4,4']);
  });

  it('wraps columns at the antimeridian', () => {
    const tiles = listVisibleTiles({ lat: 20, lon: 180, zoom: 3, width: 100, height: 1 }, 3);
    expect(tiles.map(({ x }) => x)).toEqual([7, 0]);
  });

  it('lists each tile once when the viewport is larger than the world', () => {
    expect(
      listVisibleTiles({ lat: 0, lon: 0, zoom: 2, width: 3000, height: 3000 }, 2),
    ).toHaveLength(16);
  });

  it('locates a tile in its ancestor', () => {
    const part = locateInAncestor({ z: 5, x: 13, y: 7 }, { z: 3, x: 3, y: 1 });
    expect(part).toEqual({ left: 0.25, top: 0.75, size: 0.25 });
  });
});
