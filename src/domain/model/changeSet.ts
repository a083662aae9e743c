import type { Category } from './category';
import type { Point } from './point';

/** A record only in `before` is deleted, one only in `after` is created, one in both is updated. */
export interface RecordChanges<TRecord> {
  readonly before: readonly TRecord[];
  readonly after: readonly TRecord[];
}

/** One mutation of the library: one undo entry and one storage transaction. */
export interface ChangeSet {
  /** User-facing, lower case; completes "Undo …", as in "move" or "delete". */
  readonly label: string;
  readonly points: RecordChanges<Point>;
  readonly categories: RecordChanges<Category>;
}

export const NO_CHANGES: RecordChanges<never> = { before: [], after: [] };

export function createPointChangeSet(label: string, points: RecordChanges<Point>): ChangeSet {
  return { label, points, categories: NO_CHANGES };
}

export function invertChangeSet({ label, points, categories }: ChangeSet): ChangeSet {
  return {
    label,
    points: { before: points.after, after: points.before },
    categories: { before: categories.after, after: categories.before },
  };
}
