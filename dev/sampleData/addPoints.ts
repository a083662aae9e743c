import type { Category, CategoryChanges } from '../../src/domain/model/category';
import { createPointChangeSet, NO_CHANGES, type ChangeSet } from '../../src/domain/model/changeSet';
import type { Point } from '../../src/domain/model/point';
import type { CoreServices } from '../../src/services/coreServices';

/** Adds points as if they had been imported earlier, without an undo entry. */
export function addPoints(services: CoreServices, fieldsList: readonly Partial<Point>[]): Point[] {
  const defaults = { lat: 52, lon: 4, name: 'Camera', source: 'txt' } as const;
  const points = fieldsList.map((fields) =>
    services.pointEditor.buildPoint({ ...defaults, ...fields }),
  );
  applyWithoutHistory(services, createPointChangeSet('import', { before: [], after: points }));
  return points;
}

/** Adds a category without an undo entry. */
export function addCategory(
  services: CoreServices,
  name: string,
  fields: CategoryChanges = {},
): Category {
  const category = { ...services.categoryEditor.buildCategory(name), ...fields };
  const categories = { before: [], after: [category] };
  applyWithoutHistory(services, { label: 'new category', points: NO_CHANGES, categories });
  return category;
}

function applyWithoutHistory({ library }: CoreServices, changeSet: ChangeSet): void {
  const result = library.apply(changeSet);
  if (result !== 'applied') throw new Error(`Library refused the sample data: result=${result}`);
  library.clearHistory();
}
