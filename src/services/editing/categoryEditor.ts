import { filterInBatches, mapInBatches, type Job } from '../../domain/jobs/job';
import { UNCATEGORISED, type Category, type CategoryChanges } from '../../domain/model/category';
import { selectCategoryColor } from '../../domain/model/categoryRules';
import { NO_CHANGES, type RecordChanges } from '../../domain/model/changeSet';
import type { Point } from '../../domain/model/point';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { Stores } from '../coreServices';
import { runJob } from '../runJob';
import type { ChangeCommitter } from './changeCommitter';

/** Callers check a name with `validateCategoryName` first. */
export interface CategoryEditor {
  /** Builds a category with the defaults. It is not in the library until it is committed. */
  buildCategory(name: string): Category;
  /** Returns undefined when the change is refused. */
  create(name: string): Category | undefined;
  update(category: Category, changes: CategoryChanges): boolean;
  /** Moves the category's points to Uncategorised. */
  delete(category: Category): Promise<boolean>;
}

export function createCategoryEditor(
  { library, settings }: Stores,
  changes: ChangeCommitter,
  { clock, ids }: PlatformAdapters,
): CategoryEditor {
  function buildCategory(name: string): Category {
    return {
      ...UNCATEGORISED,
      id: ids.createId(),
      name: name.trim(),
      color: selectCategoryColor(library.getState().categories),
      icon: 'camera',
      radiusM: settings.getState().defaultRadiusM,
    };
  }

  /** Not through `editPoint`: the move is no edit, and Uncategorised takes over the list. */
  function* uncategorisePoints(categoryId: string): Job<RecordChanges<Point>> {
    const fields = { categoryId: UNCATEGORISED.id, updatedAt: clock.now() };
    const allPoints = library.getPoints();
    const before = yield* filterInBatches(allPoints, (point) => point.categoryId === categoryId);
    return { before, after: yield* mapInBatches(before, (point) => ({ ...point, ...fields })) };
  }

  return {
    buildCategory,

    create(name) {
      const category = buildCategory(name);
      const categories = { before: [], after: [category] };
      const isApplied = changes.commit({ label: 'new category', points: NO_CHANGES, categories });
      return isApplied ? category : undefined;
    },

    update(category, fields) {
      const categories = { before: [category], after: [{ ...category, ...fields }] };
      return changes.commit({ label: 'category edit', points: NO_CHANGES, categories });
    },

    async delete(category) {
      const points = await runJob(uncategorisePoints(category.id), clock);
      if (!points) return false;
      const categories = { before: [category], after: [] };
      return changes.commit(
        { label: 'category delete', points, categories },
        { text: `Deleted ${category.name}` },
      );
    },
  };
}
