import { createTestPoint } from '../../../test/helpers/createTestPoint';
import type { Point } from '../model/point';
import { buildDuplicateRemoval, hasDirectionConflict } from './buildDuplicateRemoval';
import type { DuplicateGroup } from './findDuplicates';

const ANY = {};
const EAST = { directionDeg: 90 };
const WEST = { directionDeg: 270 };
const EAST_AND_WEST = { directionDeg: 90, isBidirectional: true };

function createGroup(kept: Partial<Point>, duplicate: Partial<Point>): DuplicateGroup {
  return { kept: createTestPoint(kept, 0), duplicates: [createTestPoint(duplicate, 1)] };
}

test.each([
  ['faces the opposite way', EAST, WEST],
  ['applies in any direction', EAST, ANY],
  ['also applies the opposite way', EAST, EAST_AND_WEST],
  ['crosses a two-way point', EAST_AND_WEST, { directionDeg: 0 }],
])('a duplicate that %s is a direction conflict', (_name, kept, duplicate) => {
  expect(hasDirectionConflict(createGroup(kept, duplicate))).toBe(true);
});

test.each([
  ['faces the same way', EAST, EAST],
  ['differs by a few degrees across north', { directionDeg: 357 }, { directionDeg: 2 }],
  ['faces one way of a two-way point', EAST_AND_WEST, WEST],
  ['belongs to a point without a direction', ANY, WEST],
])('a duplicate that %s is no direction conflict', (_name, kept, duplicate) => {
  expect(hasDirectionConflict(createGroup(kept, duplicate))).toBe(false);
});

test('deletes the duplicates and leaves the kept point unchanged', () => {
  const group = createGroup(EAST, EAST);

  expect(buildDuplicateRemoval([group], 5).points).toEqual({ before: group.duplicates, after: [] });
});

test('a conflict makes the kept point valid for any direction in the same change set', () => {
  const group = createGroup(EAST_AND_WEST, ANY);

  expect(buildDuplicateRemoval([group], 5).points).toEqual({
    before: [group.kept, ...group.duplicates],
    after: [createTestPoint({ updatedAt: 5, listValues: EAST_AND_WEST })],
  });
});
