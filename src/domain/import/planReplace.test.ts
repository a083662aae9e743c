import * as fc from 'fast-check';
import { createTestPoint } from '../../../test/helpers/createTestPoint';
import type { ParsedPoint } from '../formats/types';
import { completeJob } from '../jobs/job';
import { UNCATEGORISED } from '../model/category';
import type { Point } from '../model/point';
import type { ImportPlan } from './importPlan';
import { planReplace } from './planReplace';

const CAMERA: ParsedPoint = { lat: 52, lon: 4, name: 'Camera', source: 'txt' };

function buildPlan(
  existing: readonly Point[],
  file: readonly ParsedPoint[],
  pointLimit = 500,
): ImportPlan {
  const library = { points: existing, categories: [UNCATEGORISED], pointLimit };
  return completeJob(planReplace(file, UNCATEGORISED, { library }));
}

test('leaves the category with exactly the points of the file', async () => {
  const listArbitrary = fc.array(
    fc
      .record({ lat: fc.nat(3), name: fc.constantFrom('A', 'B') })
      .map((fields) => ({ ...CAMERA, ...fields })),
    { maxLength: 40, size: 'max' },
  );
  const describeList = (points: readonly ParsedPoint[]): string[] =>
    points.map(({ lat, name }) => `${lat}${name}`).sort();
  const property = fc.property(listArbitrary, listArbitrary, (oldList, newList) => {
    const existing = oldList.map(createTestPoint);

    const { deletedPoints, updates, newPoints } = buildPlan(existing, newList);

    const replacedPoints = [...deletedPoints, ...updates.map(({ before }) => before)];
    const keptPoints = existing.filter((point) => !replacedPoints.includes(point));
    const outcome = [...keptPoints, ...updates.map(({ content }) => content), ...newPoints];
    expect(describeList(outcome)).toEqual(describeList(newList));
  });
  await fc.assert(property);
});

test('a new camera does not take the identity of another at the same position', () => {
  const northbound = { ...CAMERA, directionDeg: 0 };
  const southbound = { ...CAMERA, directionDeg: 180 };

  const { newPoints, updates } = buildPlan([createTestPoint(northbound)], [southbound, northbound]);

  expect({ newPoints, updates }).toEqual({ newPoints: [southbound], updates: [] });
});

test('a position rounded to five decimals is unchanged', () => {
  const { counts } = buildPlan([createTestPoint({ lat: 52.000002 })], [CAMERA]);

  expect(counts).toMatchObject({ added: 0, removed: 0, unchanged: 1 });
});

test('does not double a hand-made point that the file also lists', () => {
  expect(buildPlan([createTestPoint({ source: 'manual' })], [CAMERA]).newPoints).toEqual([]);
});

test('reuses the slots of the replaced points in a library over its limit', () => {
  const existing = [1, 2, 3].map((lat, index) => createTestPoint({ lat }, index));
  const file = [4, 5, 6, 7].map((lat) => ({ ...CAMERA, lat }));

  expect(buildPlan(existing, file, 2).counts).toMatchObject({ added: 3, removed: 3, overLimit: 1 });
});
