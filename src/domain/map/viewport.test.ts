import * as fc from 'fast-check';
import { listVisibleTiles } from './tiles';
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
  test('puts London in its known tile', () => {
    const tiles = listVisibleTiles(
      { lat: 51.5074, lon: -0.1278, zoom: 10, width: 1, height: 1 },
      10,
    );
    expect(tiles).toEqual([{ z: 10, x: 511, y: 340 }]);
  });

  test('unprojects a projected position to itself', async () => {
    await fc.assert(
      fc.property(positionArbitrary, ({ lat, lon }) => {
        const position = unprojectPosition(projectLongitude(lon), projectLatitude(lat));
        expect(position.lat).toBeCloseTo(lat, 8);
        expect(position.lon).toBeCloseTo(lon, 8);
      }),
    );
  });

  test('projects the poles onto the edges of the world', () => {
    expect(projectLatitude(90)).toBeCloseTo(0, 10);
    expect(projectLatitude(-90)).toBeCloseTo(1, 10);
  });
});

describe('fitCamera', () => {
  test('recovers a viewport from its bounds across the antimeridian', () => {
    const camera = fitCamera(getViewportBounds({ lat: -17, lon: 179.9, zoom: 7, ...PHONE }), PHONE);
    expect(camera.lat).toBeCloseTo(-17, 6);
    expect(camera.lon).toBeCloseTo(179.9, 6);
    expect(camera.zoom).toBeCloseTo(7, 6);
  });
});
