import type { Coordinates } from '../../domain/geo/coordinates';
import { mapInBatches } from '../../domain/jobs/job';
import { UNCATEGORISED, type Category } from '../../domain/model/category';
import { createPointChangeSet } from '../../domain/model/changeSet';
import type { Point, PointChanges, PointContent } from '../../domain/model/point';
import { editPoint } from '../../domain/model/pointEdits';
import { formatCount } from '../../domain/text/format';
import type { PlatformAdapters } from '../../platform/PlatformAdapters';
import type { LibraryStore } from '../../store/library/libraryStore';
import { runJob } from '../runJob';
import type { ChangeCommitter } from './changeCommitter';

/** Each method that returns a boolean commits one undoable change, and is false when refused. */
export interface PointEditor {
  /** Builds a hand-made point in Uncategorised. It is not in the library until it is committed. */
  buildPoint(content: PointContent & PointChanges): Point;
  update(point: Point, changes: PointChanges): boolean;
  move(point: Point, position: Coordinates): boolean;
  delete(points: readonly Point[]): boolean;
  setCategory(points: readonly Point[], category: Category): Promise<boolean>;
}

export function createPointEditor(
  library: LibraryStore,
  changes: ChangeCommitter,
  { clock, ids }: PlatformAdapters,
): PointEditor {
  function commitUpdate(label: string, point: Point, fields: PointChanges, text?: string): boolean {
    const updatedPoint = editPoint(point, fields, clock.now());
    const changeSet = createPointChangeSet(label, { before: [point], after: [updatedPoint] });
    return changes.commit(changeSet, text === undefined ? undefined : { text });
  }

  return {
    buildPoint: (content) => ({
      id: ids.createId(),
      sequence: library.reserveSequences(1),
      categoryId: UNCATEGORISED.id,
      enabled: true,
      source: 'manual',
      createdAt: clock.now(),
      updatedAt: clock.now(),
      ...content,
    }),

    update: (point, fields) => commitUpdate('edit', point, fields, 'Point saved'),

    move: (point, { lat, lon }) => commitUpdate('move', point, { lat, lon }),

    delete: (points) =>
      changes.commit(createPointChangeSet('delete', { before: points, after: [] }), {
        text: `Deleted ${formatCount(points.length, 'point')}`,
      }),

    async setCategory(points, { id: categoryId, name }) {
      const updatedAt = clock.now();
      const job = mapInBatches(points, (point) => editPoint(point, { categoryId }, updatedAt));
      const after = await runJob(job, clock);
      if (!after) return false;
      return changes.commit(createPointChangeSet('category change', { before: points, after }), {
        text: `Moved ${formatCount(points.length, 'point')} to ${name}`,
      });
    },
  };
}
