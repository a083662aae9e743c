import { SpatialGrid } from '../../domain/geo/SpatialGrid';
import { UNCATEGORISED, type Category } from '../../domain/model/category';
import type { ChangeSet, RecordChanges } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import { PointSequence } from './PointSequence';

/** The library's points and categories with their indexes, updated in place. */
export class LibraryRecords {
  readonly pointsById = new Map<string, Point>();
  readonly categoriesById = new Map<string, Category>([[UNCATEGORISED.id, UNCATEGORISED]]);
  readonly pointCountByCategoryId = new Map<string, number>();
  readonly grid = new SpatialGrid<Point>();
  readonly sequence = new PointSequence();

  apply({ points, categories }: Omit<ChangeSet, 'label'>): void {
    replaceRecords(this.categoriesById, categories);
    replaceRecords(this.pointsById, points);
    addPointCounts(this.pointCountByCategoryId, points);
    this.grid.remove(points.before);
    this.grid.add(points.after);
    this.sequence.remove(points.before);
    this.sequence.add(points.after);
  }

  /**
   * False when the library has changed, since the change set was built, in a way that affects it:
   * a record was replaced, an id or a sequence was taken, or a point would lose its category.
   */
  canApply({ points, categories }: ChangeSet): boolean {
    if (!matchesRecords(this.pointsById, points)) return false;
    if (!matchesRecords(this.categoriesById, categories)) return false;
    const slotOccupants = points.after.map((point) => this.sequence.get(point.sequence));
    if (!areAllReplaced(slotOccupants, points.before)) return false;

    const nextCategories = new Map(this.categoriesById);
    replaceRecords(nextCategories, categories);
    const nextCounts = new Map(this.pointCountByCategoryId);
    addPointCounts(nextCounts, points);
    return (
      nextCategories.has(UNCATEGORISED.id) &&
      Array.from(nextCounts).every(([id, count]) => count === 0 || nextCategories.has(id))
    );
  }
}

interface Identified {
  readonly id: string;
}

function replaceRecords<TRecord extends Identified>(
  recordsById: Map<string, TRecord>,
  { before, after }: RecordChanges<TRecord>,
): void {
  for (const record of before) recordsById.delete(record.id);
  for (const record of after) recordsById.set(record.id, record);
}

function matchesRecords<TRecord extends Identified>(
  recordsById: ReadonlyMap<string, TRecord>,
  { before, after }: RecordChanges<TRecord>,
): boolean {
  if (!before.every((record) => recordsById.get(record.id) === record)) return false;
  return areAllReplaced(
    after.map((record) => recordsById.get(record.id)),
    before,
  );
}

/** True when each existing record that a change would overwrite is listed in its `before`. */
function areAllReplaced<TRecord>(
  overwritten: readonly (TRecord | undefined)[],
  before: readonly TRecord[],
): boolean {
  // An update lists both sides in the same order, which spares building a set of 100,000 records.
  if (overwritten.every((record, index) => record === undefined || record === before[index]))
    return true;
  const beforeRecords = new Set(before);
  return overwritten.every((record) => record === undefined || beforeRecords.has(record));
}

function addPointCounts(
  counts: Map<string, number>,
  { before, after }: RecordChanges<Point>,
): void {
  for (const { categoryId } of before) counts.set(categoryId, (counts.get(categoryId) ?? 0) - 1);
  for (const { categoryId } of after) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
}
