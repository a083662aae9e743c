import { SpatialGrid } from '../../domain/geo/SpatialGrid';
import { UNCATEGORISED, type Category } from '../../domain/model/category';
import type { ChangeSet, RecordChanges } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import { PointSequence } from './PointSequence';

/** Removing one point from the grid costs about as much as adding this many. */
const GRID_REMOVAL_COST = 4;

/** The library's points and categories with their indexes, updated in place. */
export class LibraryRecords {
  readonly pointsById = new Map<string, Point>();
  readonly categoriesById = new Map<string, Category>([[UNCATEGORISED.id, UNCATEGORISED]]);
  readonly pointCountByCategoryId = new Map<string, number>();
  readonly sequence = new PointSequence();
  grid = new SpatialGrid<Point>();

  apply({ points, categories }: Omit<ChangeSet, 'label'>): void {
    replaceRecords(this.categoriesById, categories);
    replaceRecords(this.pointsById, points);
    updatePointCounts(this.pointCountByCategoryId, points);
    this.sequence.remove(points.before);
    this.sequence.add(points.after);
    this.updateGrid(points);
  }

  /**
   * False when the library has changed, since the change set was built, in a way that affects it:
   * a record was replaced, an id or a sequence was taken, or a point would lose its category.
   */
  canApply({ points, categories }: ChangeSet): boolean {
    if (!this.matchesPoints(points) || !this.matchesCategories(categories)) return false;

    const nextCategories = new Map(this.categoriesById);
    replaceRecords(nextCategories, categories);
    const nextCounts = new Map(this.pointCountByCategoryId);
    updatePointCounts(nextCounts, points);
    return (
      nextCategories.has(UNCATEGORISED.id) &&
      Array.from(nextCounts).every(([id, count]) => count === 0 || nextCategories.has(id))
    );
  }

  private updateGrid({ before, after }: RecordChanges<Point>): void {
    const untouchedCount = this.pointsById.size - after.length;
    if (before.length * GRID_REMOVAL_COST > untouchedCount) {
      this.grid = new SpatialGrid();
      this.grid.add(this.sequence.toArray());
    } else {
      this.grid.remove(before);
      this.grid.add(after);
    }
  }

  /** Looks points up by sequence where it can, because a lookup by id hashes the whole id. */
  private matchesPoints({ before, after }: RecordChanges<Point>): boolean {
    const { sequence, pointsById } = this;
    if (!before.every((point) => sequence.get(point.sequence) === point)) return false;
    if (before.length === pointsById.size) return true;
    const slotOccupants = after.map((point) => sequence.get(point.sequence));
    const idOwners = after.map(({ id }, index) =>
      slotOccupants[index]?.id === id ? undefined : pointsById.get(id),
    );
    return areAllReplaced(slotOccupants, before) && areAllReplaced(idOwners, before);
  }

  private matchesCategories({ before, after }: RecordChanges<Category>): boolean {
    const findIdOwner = ({ id }: Category): Category | undefined => this.categoriesById.get(id);
    return (
      before.every((category) => findIdOwner(category) === category) &&
      areAllReplaced(after.map(findIdOwner), before)
    );
  }
}

function replaceRecords<TRecord extends { readonly id: string }>(
  recordsById: Map<string, TRecord>,
  { before, after }: RecordChanges<TRecord>,
): void {
  // An update lists both sides in the same order, and overwriting an entry is the cheapest change.
  const removedRecords = before.filter(({ id }, index) => after[index]?.id !== id);
  if (removedRecords.length === recordsById.size) recordsById.clear();
  else for (const record of removedRecords) recordsById.delete(record.id);
  for (const record of after) recordsById.set(record.id, record);
}

/** True when each existing record that a change would overwrite is listed in its `before`. */
function areAllReplaced<TRecord>(
  overwritten: readonly (TRecord | undefined)[],
  before: readonly TRecord[],
): boolean {
  // An update lists both sides in the same order, which avoids building a set of 100,000 records.
  if (overwritten.every((record, index) => record === undefined || record === before[index]))
    return true;
  const beforeRecords = new Set(before);
  return overwritten.every((record) => record === undefined || beforeRecords.has(record));
}

function updatePointCounts(
  counts: Map<string, number>,
  { before, after }: RecordChanges<Point>,
): void {
  addPointCounts(counts, before, -1);
  addPointCounts(counts, after, 1);
}

/** Writes once for each run of points that share a category. */
function addPointCounts(counts: Map<string, number>, points: readonly Point[], sign: 1 | -1): void {
  let runStartIndex = 0;
  let nextIndex = 0;
  for (const { categoryId } of points) {
    if (points[++nextIndex]?.categoryId === categoryId) continue;
    counts.set(categoryId, (counts.get(categoryId) ?? 0) + sign * (nextIndex - runStartIndex));
    runStartIndex = nextIndex;
  }
}
