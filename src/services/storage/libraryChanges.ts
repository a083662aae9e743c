import type { Category } from '../../domain/model/category';
import type { ChangeSet, RecordChanges } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import type { LibraryStore } from '../../store/library/libraryStore';

/** What one transaction writes. */
export type LibraryChanges = Omit<ChangeSet, 'label'>;

export interface LibraryContent {
  readonly points: readonly Point[];
  readonly categories: readonly Category[];
}

export function getLibraryContent(library: LibraryStore): LibraryContent {
  return { points: library.getPoints(), categories: library.getState().categories };
}

export function createInsertion({ points, categories }: LibraryContent): LibraryChanges {
  return { points: { before: [], after: points }, categories: { before: [], after: categories } };
}

/** The net effect of `first` followed by `second`. */
export function combineChanges(first: LibraryChanges, second: LibraryChanges): LibraryChanges {
  return {
    points: combineRecordChanges(first.points, second.points),
    categories: combineRecordChanges(first.categories, second.categories),
  };
}

/** Records are immutable, so one that `first` adds and `second` removes is the same reference. */
function combineRecordChanges<TRecord>(
  first: RecordChanges<TRecord>,
  second: RecordChanges<TRecord>,
): RecordChanges<TRecord> {
  const remainingRecords = new Set(first.after);
  const removedRecords = second.before.filter((record) => !remainingRecords.delete(record));
  return {
    before: first.before.concat(removedRecords),
    after: Array.from(remainingRecords).concat(second.after),
  };
}
