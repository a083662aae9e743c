import * as fc from 'fast-check';
import { generateCameras } from '../../../dev/sampleData/generateCameras';
import { createTestPoint } from '../../../test/helpers/createTestPoint';
import { isInBounds } from '../geo/bounds';
import type { Coordinates } from '../geo/coordinates';
import { SpatialGrid } from '../geo/SpatialGrid';
import type { Point } from '../model/point';
import { CellIndex } from './CellIndex';
import { formatClusterCount } from './clusters';
import {
  clusterOverlappingPoints,
  MAX_MARKER_COUNT,
  MIN_PIN_DISTANCE,
  selectMarkers,
  type Markers,
} from './markers';
import { getViewportBounds, getWorldSize, projectLatitude, projectLongitude } from './viewport';

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1366, height: 1024 };
const PARIS = { lat: 48.86, lon: 2.35 };

function createPoints(positions: readonly Coordinates[]): Point[] {
  return positions.map(createTestPoint);
}

function createIndex(points: readonly Point[]): CellIndex {
  const grid = new SpatialGrid<Point>();
  grid.add(points);
  return new CellIndex(grid);
}

function listMarkedPoints({ points, clusters }: Markers): Point[] {
  return [...points, ...clusters.flatMap((cluster) => cluster.getPoints())];
}

describe('with 100,000 points', () => {
  const points = createPoints(generateCameras(100_000));
  const index = createIndex(points);
  const zooms = Array.from({ length: 37 }, (_value, step) => 2 + step / 2);

  test.each([PHONE, TABLET])('selects at most 300 markers at every zoom on %j', (size) => {
    const markerCounts = zooms.map((zoom) => {
      const markers = selectMarkers(index, { ...PARIS, ...size, zoom });
      return markers.points.length + markers.clusters.length;
    });
    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });

  test('represents every visible point exactly once', async () => {
    const cameraArbitrary = fc.record({
      lat: fc.double({ min: 48.8, max: 48.9, noNaN: true }),
      lon: fc.double({ min: 2.3, max: 2.4, noNaN: true }),
      zoom: fc.constantFrom(...zooms),
    });
    await fc.assert(
      fc.property(cameraArbitrary, (camera) => {
        const viewport = { ...camera, ...PHONE };
        const markedPoints = listMarkedPoints(selectMarkers(index, viewport));
        const markedSet = new Set(markedPoints);
        const bounds = getViewportBounds(viewport);
        expect(markedSet.size).toBe(markedPoints.length);
        expect(
          points.filter((point) => isInBounds(point, bounds) && !markedSet.has(point)),
        ).toEqual([]);
      }),
      { numRuns: 25 },
    );
  });

  test('labels each cluster with its number of points', () => {
    const { clusters } = selectMarkers(index, { ...PARIS, ...PHONE, zoom: 6 });
    expect(clusters.length).toBeGreaterThan(5);
    expect(clusters.map(({ count }) => count)).toEqual(
      clusters.map(({ getPoints }) => getPoints().length),
    );
  });
});

describe('selectMarkers', () => {
  test.each([
    [MAX_MARKER_COUNT, MAX_MARKER_COUNT],
    [MAX_MARKER_COUNT + 1, 0],
  ])('turns %i coincident points into %i single markers', (pointCount, expectedCount) => {
    const index = createIndex(createPoints(Array.from({ length: pointCount }, () => PARIS)));
    expect(selectMarkers(index, { ...PARIS, ...PHONE, zoom: 20 }).points).toHaveLength(
      expectedCount,
    );
  });

  test.each([4, 16])('includes both sides of the antimeridian at zoom %i', (zoom) => {
    const points = createPoints([179.9999, 180, -180, -179.9999].map((lon) => ({ lat: -17, lon })));
    expect(
      selectMarkers(createIndex(points), { lat: -17, lon: 180, zoom, ...PHONE }).points,
    ).toEqual(points);
  });

  test.each([4, 16])('shows points at the poles on the edges of the map at zoom %i', (zoom) => {
    const points = createPoints([90, -90].map((lat) => ({ lat, lon: 10 })));
    for (const point of points) {
      expect(selectMarkers(createIndex(points), { ...point, zoom, ...PHONE }).points).toEqual([
        point,
      ]);
    }
  });
});

describe('clusterOverlappingPoints', () => {
  const zoom = 7;
  const points = createPoints(generateCameras(MAX_MARKER_COUNT));
  const markers = clusterOverlappingPoints({ points, clusters: [] }, zoom);

  test('keeps every point', () => {
    expect(new Set(listMarkedPoints(markers))).toEqual(new Set(points));
  });

  test('leaves no two markers overlapping', () => {
    const positions = [...markers.points, ...markers.clusters].map(({ lat, lon }) => ({
      x: projectLongitude(lon) * getWorldSize(zoom),
      y: projectLatitude(lat) * getWorldSize(zoom),
    }));
    const distances = positions.flatMap((first, index) =>
      positions.slice(0, index).map(({ x, y }) => Math.hypot(x - first.x, y - first.y)),
    );
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_PIN_DISTANCE);
  });
});

test.each([
  [999, '999'],
  [1204, '1.2k'],
  [9960, '10k'],
  [100_000, '100k'],
])('formats a cluster of %i as %s', (count, expectedText) => {
  expect(formatClusterCount(count)).toBe(expectedText);
});
